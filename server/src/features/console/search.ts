import type { Permission } from '@resident/domain/core/roles';
import type { Matches } from '@resident/domain/features/console/contract';
import { mostMatches, withoutPrefix } from '@resident/domain/features/console/rules';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { actorCan, type Ask, statement } from '../../core/access/statement';
import { findRequests } from '../maintenance/surface';
import { findParcels } from '../packages/surface';
import { findPeople, findUnits } from '../portfolio/surface';

function matchesFor<Match>(permission: Permission, found: Expression<Match[]>): RawBuilder<Match[]> {
  return sql`case when ${actorCan(permission)} then ${found} else '[]' end`;
}

/** Each role finds only what it could open. */
export function search(ask: Ask, typed: string, now: Date): Promise<Matches> {
  const words = withoutPrefix(typed);
  const matches = statement({}, (eb) =>
    jsonBuildObject({
      units: matchesFor('directory.read', findUnits(typed, mostMatches)),
      people: matchesFor('directory.read', findPeople(words, mostMatches)),
      requests: matchesFor('requests.work', findRequests(eb, words, mostMatches)),
      packages: matchesFor('packages.work', findParcels(eb, words, now, mostMatches)),
    }),
  );
  return ask(matches, {});
}

import type { PostSummary } from '@resident/domain/features/updates/contract';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Scope } from '../../core/access/statement';
import { addressedToActor, summaries } from './queries';

export { carryReadMarks } from './transfer';

const pinStep = sql.lit(1_000_000_000_000);

/** The newest three, pinned or not: pins must not keep news off Home. */
export function latestPostsCard(eb: Scope): RawBuilder<PostSummary[]> {
  const latest = addressedToActor((position) => sql`${position} % ${pinStep}`, pinStep, sql.lit(3));
  return jsonArrayFrom(summaries(eb, latest));
}

import { Refusal } from '@resident/domain/core/refusal';
import type { Standing } from '@resident/domain/core/roles';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { type Ask, type Claim, statement } from './statement';
import type { Caller } from './tokens';

/** A person acting through one of their memberships. */
export interface Actor extends Caller {
  membershipId: string;
  buildingId: string;
  /** Null for staff. */
  tenancyId: string | null;
  standing: Standing;
  timezone: string;
}

const membership = statement({}, (eb) =>
  jsonBuildObject({
    membershipId: eb.ref('actor.membershipId'),
    buildingId: eb.ref('actor.buildingId'),
    tenancyId: eb.ref('actor.tenancyId'),
    standing: eb.ref('actor.standing'),
    timezone: eb
      .selectFrom('buildings')
      .select('timezone')
      .whereRef('id', '=', 'actor.buildingId')
      .$asScalar(),
  }),
);

const isAdmin = statement({}, (eb) =>
  eb.selectFrom('users').select('isAdmin').whereRef('id', '=', 'actor.userId').$asScalar(),
);

export async function resolveMember(ask: Ask, caller: Caller): Promise<Actor> {
  return { ...caller, ...(await ask(membership, {})) };
}

/** Checks the claim against live data, and says who is acting. */
export async function resolveActor(ask: Ask, { caller, access }: Claim): Promise<Actor | Caller> {
  if (access !== 'user' && access !== 'admin') return resolveMember(ask, caller);
  const admin = await ask(isAdmin, {});
  if (access === 'admin' && !admin) throw new Refusal(403, 'errors.forbidden');
  return caller;
}

import { Refusal } from '@resident/domain/core/refusal';
import type { Standing } from '@resident/domain/core/roles';
import { type RawBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { type Ask, type Claim, type Scope, statement } from './statement';
import type { Caller } from './tokens';

interface Member {
  membershipId: string;
  buildingId: string;
  /** Null for staff. */
  tenancyId: string | null;
  standing: Standing;
  timezone: string;
}

/** A person acting through one of their memberships. */
export interface Actor extends Caller, Member {}

export type Identity = Member & { isAdmin: boolean | null };

/** In a statement: what `actorOf` needs. Within a membership, being an admin adds nothing. */
export function identity(eb: Scope): RawBuilder<Identity> {
  return jsonBuildObject({
    membershipId: eb.ref('actor.membershipId'),
    buildingId: eb.ref('actor.buildingId'),
    tenancyId: eb.ref('actor.tenancyId'),
    standing: eb.ref('actor.standing'),
    timezone: sql<string>`(select timezone from buildings where id = actor."buildingId")`,
    isAdmin: sql<boolean | null>`case when actor."membershipId" is null
      then (select "isAdmin" from users where id = actor."userId") end`,
  });
}

export function actorOf({ isAdmin, ...member }: Identity, { caller, access }: Claim): Actor | Caller {
  if (access === 'admin' && !isAdmin) throw new Refusal(403, 'errors.forbidden');
  const { userId, sessionId } = caller;
  return access === 'user' || access === 'admin' ? caller : { userId, sessionId, ...member };
}

const whoActs = statement({}, identity);

export async function resolveMember(ask: Ask, caller: Caller): Promise<Actor> {
  return { ...caller, ...(await ask(whoActs, {})) };
}

/** Checks the claim against live data, and says who is acting. */
export async function resolveActor(ask: Ask, claim: Claim): Promise<Actor | Caller> {
  return actorOf(await ask(whoActs, {}), claim);
}

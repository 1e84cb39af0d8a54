import { later } from '@resident/domain/core/calendar';
import type { RosterPlan } from '@resident/domain/features/imports/roster-plan';
import { inviteCodeLength, inviteLifetime } from '@resident/domain/features/portfolio/rules';
import { sql } from 'kysely';
import { randomCode } from '../../core/access/attempts';
import { recordsOf } from '../../core/database/deferred';
import { anyOf, inBatches } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { announceUnits } from './access-changes';
import { holdBuildingInUse } from './tenancies';

type Homes = Pick<RosterPlan, 'units' | 'tenancies' | 'invites'>;

/** Rows to a statement, so that none comes near the database's time limit. */
const batchSize = 5000;

async function addInvites({ db, now }: Work, buildingId: string, invites: Homes['invites']): Promise<void> {
  // Among thousands of codes one may be taken already. That invite gets another.
  let waiting = invites;
  while (waiting.length > 0) {
    const coded = waiting.map((invite, index) => ({ ...invite, index, code: randomCode(inviteCodeLength) }));
    const distinct = [...new Map(coded.map((invite) => [invite.code, invite])).values()];
    const { rows } = await sql<{ inviteCode: string }>`
      insert into memberships ("buildingId", role, status, "inviteExpiresAt", "createdAt",
        "tenancyId", "inviteName", "inviteEmail", "inviteCode")
      select ${buildingId}::uuid, 'resident', 'invited', ${later(now, inviteLifetime)}::timestamptz, ${now}::timestamptz, given.*
      from ${recordsOf(distinct)} as given ("tenancyId" uuid, name text, email text, code text)
      on conflict ("inviteCode") do nothing returning "inviteCode"`.execute(db);
    const used = new Set(rows.map(({ inviteCode }) => inviteCode));
    const added = new Set(distinct.filter(({ code }) => used.has(code)).map(({ index }) => index));
    waiting = waiting.filter((_, index) => !added.has(index));
  }
}

/** Adds units, tenancies and invites that the caller has checked under its locks. No email is sent. */
export async function addHomes(work: Work, buildingId: string, homes: Homes): Promise<void> {
  await holdBuildingInUse(work, buildingId);
  for (const units of inBatches(homes.units, batchSize)) {
    await sql`
      insert into units ("buildingId", id, label, floor)
      select ${buildingId}::uuid, given.*
      from ${recordsOf(units)} as given (id uuid, label text, floor int)`.execute(work.db);
  }
  for (const tenancies of inBatches(homes.tenancies, batchSize)) {
    await sql`
      insert into tenancies ("buildingId", id, "unitId", "startsOn", "leaseEndsOn")
      select ${buildingId}::uuid, given.*
      from ${recordsOf(tenancies)}
        as given (id uuid, "unitId" uuid, "startsOn" date, "leaseEndsOn" date)`.execute(work.db);
  }
  // A roster that houses someone in a retired unit puts it back in use.
  await work.db
    .updateTable('units')
    .set({ isRetired: false })
    .where((eb) => eb.and({ buildingId, isRetired: true }))
    .where('id', '=', anyOf(homes.tenancies.map(({ unitId }) => unitId)))
    .execute();
  for (const invites of inBatches(homes.invites, batchSize)) await addInvites(work, buildingId, invites);
  announceUnits(work, buildingId);
}

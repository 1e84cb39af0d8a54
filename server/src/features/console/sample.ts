import { sql } from 'kysely';
import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';

/** The entries that the other samples' history would have left, had people made it. */
export async function sampleConsole({ db }: Work, cast: Cast): Promise<void> {
  for (const account of ['manager', 'birch-manager']) {
    const { buildingId, membershipId } = cast(account);
    await sql`
      insert into audit_entries ("buildingId", "userId", action, "subjectId", details, at)
      select ${buildingId}::uuid, (select "userId" from memberships where id = doer), action, id, details, at from (
        select ${membershipId}::uuid as doer, 'ledger.payment' as action, "chargeId" as id, "createdAt" as at,
          jsonb_build_object('entryId', id, 'amountCents', "amountCents", 'method', method) as details
        from ledger_entries e where "buildingId" = ${buildingId} and method = 'cheque' and note is null
        union all
        select "loggedBy", 'package.released', id, "collectedAt", jsonb_build_object('releasedTo', "releasedTo", 'reason', reason)
        from packages where "buildingId" = ${buildingId} and "releasedTo" is not null
        union all
        select id, 'invite.redeemed', id, "createdAt", '{}' from memberships
        where "buildingId" = ${buildingId} and role = 'resident' and "userId" is not null
      ) history order by at`.execute(db);
  }
  // Schedules are made all at once here, and would fill the log's first pages.
  await sql`
    update audit_entries e set at = s."firstDueDate" - interval '21 days' + interval '17 hours'
    from rent_schedules s where s.id = e."subjectId"`.execute(db);
}

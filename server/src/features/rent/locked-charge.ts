import { found } from '@resident/domain/core/refusal';
import { stateOf, totalOf } from '@resident/domain/features/rent/rules';
import type { Insertable, Selectable } from 'kysely';
import type { Work } from '../../core/work';
import type { Tables } from '../../schema/tables';

type Charge = Selectable<Tables['charges']>;
export type LockedCharge = Charge & { timezone: string; locale: string; unitLabel: string };

/** Every change to a charge, its entries or its attempts starts here, so they happen one at a time. */
export async function lockCharge(
  { db }: Work,
  chargeId: string,
  scope: { buildingId?: string } = {},
): Promise<LockedCharge> {
  const charge = await db
    .selectFrom('charges as c')
    .innerJoin('buildings as b', 'b.id', 'c.buildingId')
    .innerJoin('tenancies as t', 't.id', 'c.tenancyId')
    .innerJoin('units as u', 'u.id', 't.unitId')
    .selectAll('c')
    .select(['b.timezone', 'b.locale', 'u.label as unitLabel'])
    .where((eb) => eb.and({ 'c.id': chargeId, 'c.buildingId': scope.buildingId }))
    .forNoKeyUpdate('c')
    .executeTakeFirst();
  return found(charge, 'chargeId');
}

type NewEntry = Omit<
  Insertable<Tables['ledger_entries']>,
  'buildingId' | 'tenancyId' | 'chargeId' | 'createdAt'
>;

/** Adds and audits an entry. `restate` must follow. */
export async function addEntry(
  work: Work,
  { id: chargeId, buildingId, tenancyId }: Charge,
  entry: NewEntry,
  by: { userId: string } | null,
): Promise<string> {
  const { id } = await work.db
    .insertInto('ledger_entries')
    .values({ ...entry, chargeId, buildingId, tenancyId, createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const details = { entryId: id, amountCents: entry.amountCents, method: entry.method };
  await work.audit({ by, buildingId, action: `ledger.${entry.kind}`, subjectId: chargeId, details });
  return id;
}

export async function announceLedger(
  work: Work,
  { buildingId, tenancyId }: { buildingId: string; tenancyId: string },
): Promise<void> {
  work.announce({ tenancyId }, 'charges');
  work.announce({ staffOf: buildingId, permission: 'rent.manage' }, 'charges');
  // A household that has moved out no longer hears its tenancy's hints.
  const leavers = await work.db
    .selectFrom('memberships')
    .select('userId')
    .where((eb) => eb.and({ tenancyId, status: 'former' }))
    .$narrowType<{ userId: string }>()
    .execute();
  for (const { userId } of leavers) work.announce({ userId }, 'charges');
}

/**
 * Works a locked charge out afresh from its entries and attempts. An open page is withdrawn if it no longer asks
 * for what is open, or with `withdrawPage`; `closePages` then has the provider close it.
 */
export async function restate(
  work: Work,
  charge: LockedCharge,
  { withdrawPage = false } = {},
): Promise<{ charge: LockedCharge; withdrawn: string[] }> {
  const { db, now } = work;
  const entries = await db
    .selectFrom('ledger_entries')
    .select(['method', 'amountCents'])
    .where('chargeId', '=', charge.id)
    .execute();
  const attempts = await db
    .selectFrom('payment_attempts')
    .select(['id', 'status', 'amountCents', 'submittedAt'])
    .where('chargeId', '=', charge.id)
    .execute();

  const open = charge.amountCents - totalOf(entries);
  const page = attempts.find(({ status }) => status === 'open');
  const debiting = attempts.some(({ status }) => status === 'debiting');
  const stale = page && (withdrawPage || debiting || page.amountCents !== open) ? page : undefined;
  if (stale) {
    stale.status = 'closing';
    await db
      .updateTable('payment_attempts')
      .set({ status: 'closing', checkAt: now })
      .where('id', '=', stale.id)
      .execute();
  }

  const state = stateOf({ ...charge, entries, attempts }, charge.timezone, now);
  const saved = await db
    .updateTable('charges')
    .set({ ...state, paidAt: state.status === 'paid' ? (charge.paidAt ?? now) : null })
    .where('id', '=', charge.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceLedger(work, charge);
  return { charge: { ...charge, ...saved }, withdrawn: stale ? [stale.id] : [] };
}

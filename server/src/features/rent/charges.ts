import { randomUUID } from 'node:crypto';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { Refusal } from '@resident/domain/core/refusal';
import type { AuditAction } from '@resident/domain/features/console/audit';
import { canVoid, reminderDays, unpaidStatus } from '@resident/domain/features/rent/rules';
import { sql } from 'kysely';
import type { Db } from '../../core/database/database';
import { recordsOf } from '../../core/database/deferred';
import { anyOf } from '../../core/database/sql';
import type { ActorWork } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { closePages } from './settle';

/** Whose books are written, and by whom: null for the system or the command line. */
export interface Bookkeeper {
  buildingId: string;
  by: { userId: string } | null;
}

export function keeperOf({ actor }: ActorWork): Bookkeeper {
  return { buildingId: actor.buildingId, by: actor };
}

export interface NewCharge {
  tenancyId: string;
  description: string;
  /** As `2027-01`. */
  period: string;
  dueDate: string;
  amountCents: number;
  importId?: string | null;
  scheduleId?: string;
}

/** One audit entry for each subject, in one statement. */
export async function auditAll(
  { db, now }: Work,
  { buildingId, by }: Bookkeeper,
  action: AuditAction,
  subjectIds: string[],
  details: Record<string, unknown> = {},
): Promise<void> {
  await sql`
    insert into audit_entries ("buildingId", "userId", action, "subjectId", details, at)
    select ${buildingId}::uuid, ${by?.userId ?? null}::uuid, ${action}::text, id,
      ${JSON.stringify(details)}::jsonb, ${now}::timestamptz
    from unnest(${subjectIds}::uuid[]) id`.execute(db);
}

export function announceBooks(work: Work, buildingId: string): void {
  work.announce({ buildingId, permission: 'rent.read' }, 'charges');
}

/** Gives the new ids, in order. The lock keeps the building's currency from changing meanwhile. */
export async function insertCharges(work: Work, keeper: Bookkeeper, charges: NewCharge[]): Promise<string[]> {
  const { db, now } = work;
  const { timezone, currency } = await db
    .selectFrom('buildings')
    .select(['timezone', 'currency'])
    .where('id', '=', keeper.buildingId)
    .forKeyShare()
    .executeTakeFirstOrThrow();
  const today = dateIn(timezone, now);
  const remindBy = addDays(today, reminderDays);
  const rows = charges.map((charge) => {
    const status = unpaidStatus(charge.dueDate, today);
    // A charge added by hand is announced, and close to its date that is reminder enough.
    const reminded = !charge.importId && !charge.scheduleId && charge.dueDate <= remindBy;
    // Entering last year's books must not send a year of notices.
    const lastNotice = status === 'overdue' ? status : reminded ? 'reminder' : 'none';
    return { ...charge, id: randomUUID(), status, lastNotice };
  });
  await sql`
    insert into charges ("buildingId", currency, "createdAt", id, "tenancyId", description, period, "dueDate",
      "amountCents", "importId", "scheduleId", status, "lastNotice")
    select ${keeper.buildingId}::uuid, ${currency}::text, ${now}::timestamptz, given.*
    from ${recordsOf(rows)} as given (id uuid, "tenancyId" uuid, description text,
      period text, "dueDate" date, "amountCents" bigint, "importId" uuid, "scheduleId" uuid, status text,
      "lastNotice" text)`.execute(db);
  const ids = rows.map(({ id }) => id);
  await auditAll(work, keeper, 'charge.created', ids);
  return ids;
}

/** Voids those on which nothing is paid or on its way. The rest are `kept`; those void already are neither. */
export async function voidUnpaid(
  work: Work,
  keeper: Bookkeeper,
  chargeIds: string[],
  reason: string,
): Promise<{ voided: string[]; kept: string[] }> {
  const { db, now } = work;
  const charges = await db
    .selectFrom('charges')
    .select(['id', 'status', 'pending', 'paidCents'])
    .where('id', '=', anyOf(chargeIds))
    .where('buildingId', '=', keeper.buildingId)
    .where('status', '<>', 'void')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const voided = charges.filter(canVoid).map(({ id }) => id);
  await db
    .updateTable('charges')
    .set({ status: 'void', pending: null, paidAt: null, voidReason: reason })
    .where('id', '=', anyOf(voided))
    .execute();
  const pages = await db
    .updateTable('payment_attempts')
    .set({ status: 'closing', checkAt: now })
    .where('chargeId', '=', anyOf(voided))
    .where('status', '=', 'open')
    .returning('id')
    .execute();
  await closePages(
    work,
    pages.map(({ id }) => id),
  );
  await auditAll(work, keeper, 'charge.voided', voided, { reason });
  return { voided, kept: charges.filter((charge) => !canVoid(charge)).map(({ id }) => id) };
}

/** Amounts are kept in the building's currency, so it is fixed once there are any. */
export async function guardCurrency(db: Db, buildingId: string, currency: string): Promise<void> {
  const changing = await db
    .selectFrom('buildings')
    .select('id')
    .where('id', '=', buildingId)
    .where('currency', '<>', currency)
    .forUpdate()
    .executeTakeFirst();
  for (const table of changing ? (['charges', 'rent_schedules'] as const) : []) {
    const used = db.selectFrom(table).select('id').where('buildingId', '=', buildingId).limit(1);
    if (await used.executeTakeFirst())
      throw new Refusal(409, 'rent.errors.currency_in_use', { field: 'currency' });
  }
}

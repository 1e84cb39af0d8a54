import { found, notFound, Refusal } from '@resident/domain/core/refusal';
import type { AuditAction } from '@resident/domain/features/console/audit';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { ActorWork } from '../../core/http/handler';
import { notify } from '../notifications/surface';
import { wrongCode } from './codes';
import { announceParcel, releaseNotice, returnNotice, type Subject } from './notices';

type Held = Subject & { carrier: string };

type Outcome =
  | { status: 'collected'; collectedAt: Date; releasedTo?: string; reason?: string }
  | { status: 'returned'; returnedAt: Date; reason: string | null };

/** Holds waiting packages of one household, in id order so that two desks cannot deadlock. */
export async function lockWaiting(
  { db, actor }: ActorWork,
  packageId: string,
  alsoIds: string[] = [],
): Promise<{ first: Held; all: Held[] }> {
  const ids = new Set([packageId, ...alsoIds]);
  const all = await db
    .selectFrom('packages')
    .select(['id', 'buildingId', 'tenancyId', 'carrier', 'status'])
    .where('id', '=', anyOf([...ids]))
    .where('buildingId', '=', actor.buildingId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const first = found(
    all.find(({ id }) => id === packageId),
    'packageId',
  );
  if (all.filter(({ tenancyId }) => tenancyId === first.tenancyId).length < ids.size)
    throw notFound('alsoIds');
  for (const { status } of all) {
    if (status !== 'waiting') throw new Refusal(409, `packages.errors.already_${status}`);
  }
  return { first, all };
}

async function close(work: ActorWork, parcels: Held[], outcome: Outcome, action: AuditAction): Promise<void> {
  const { db, actor } = work;
  await db
    .updateTable('packages')
    .set({ ...outcome, pickupCode: null, remindAt: null, sequence: sql`default` })
    .where('id', '=', anyOf(parcels.map(({ id }) => id)))
    .execute();
  for (const parcel of parcels) {
    await work.audit({
      by: actor,
      buildingId: actor.buildingId,
      action,
      subjectId: parcel.id,
      details: outcome,
    });
    announceParcel(work, parcel);
  }
}

export async function collect(
  work: ActorWork,
  packageId: string,
  { pickupCode, alsoIds }: { pickupCode: string; alsoIds: string[] },
): Promise<void> {
  const { first, all } = await lockWaiting(work, packageId, alsoIds);
  const holder = await work.db
    .selectFrom('packages')
    .select('id')
    .where((eb) => eb.and({ pickupCode, tenancyId: first.tenancyId }))
    .executeTakeFirst();
  if (!holder) throw wrongCode();
  await close(work, all, { status: 'collected', collectedAt: work.now }, 'package.collected');
}

export async function release(
  work: ActorWork,
  packageId: string,
  { name, reason, alsoIds }: { name: string; reason: string; alsoIds: string[] },
): Promise<void> {
  const { first, all } = await lockWaiting(work, packageId, alsoIds);
  await close(
    work,
    all,
    { status: 'collected', collectedAt: work.now, releasedTo: name, reason },
    'package.released',
  );
  await notify(work, releaseNotice(first, { name, reason }, all.length));
}

export async function markReturned(work: ActorWork, packageId: string, reason: string | null): Promise<void> {
  const { first } = await lockWaiting(work, packageId);
  await close(work, [first], { status: 'returned', returnedAt: work.now, reason }, 'package.returned');
  await notify(work, returnNotice(first));
}

import { Refusal } from '@resident/domain/core/refusal';
import type { Address, NewParcel } from '@resident/domain/features/packages/contract';
import { reminderDue } from '@resident/domain/features/packages/rules';
import { attachFiles } from '../../core/files/attachments';
import type { ActorWork } from '../../core/http/handler';
import { notify, withdrawNotifications } from '../notifications/surface';
import { findPlace } from '../portfolio/surface';
import { freshCode } from './codes';
import { lockWaiting } from './departures';
import { parcelPhotos } from './files';
import { announceParcel, arrivalNotice, mistakeNotice, waitingColumns } from './notices';

async function householdAt({ db, actor }: ActorWork, address: Address): Promise<string> {
  const place = await findPlace(db, actor, address);
  if (!place?.tenancyId) throw new Refusal(409, 'packages.errors.unit_vacant', { field: 'unitId' });
  return place.tenancyId;
}

/** Resolves to the new package's id. */
export async function logParcel(work: ActorWork, body: NewParcel): Promise<string> {
  const { db, actor, now } = work;
  const { unitId, ...details } = body;
  const parcel = await db
    .insertInto('packages')
    .values({
      ...details,
      buildingId: actor.buildingId,
      tenancyId: await householdAt(work, body),
      status: 'waiting',
      pickupCode: freshCode(actor.buildingId),
      arrivedAt: now,
      remindAt: reminderDue(now),
      loggedBy: actor.membershipId,
    })
    .returning(waitingColumns)
    .$narrowType<{ pickupCode: string }>()
    .executeTakeFirstOrThrow();
  const keys = body.photoKey === null ? [] : [body.photoKey];
  await attachFiles(work, parcelPhotos, parcel.id, { keys, field: 'photoKey' });
  await notify(work, arrivalNotice(parcel));
  announceParcel(work, parcel);
  return parcel.id;
}

export async function correctHousehold(work: ActorWork, packageId: string, address: Address): Promise<void> {
  const { db, actor, now } = work;
  const { buildingId } = actor;
  const tenancyId = await householdAt(work, address);
  const { first: mistaken } = await lockWaiting(work, packageId);
  if (mistaken.tenancyId === tenancyId) {
    throw new Refusal(409, 'packages.errors.same_household', { field: 'unitId' });
  }

  const parcel = await db
    .updateTable('packages')
    .set({
      tenancyId,
      addressee: address.addressee,
      pickupCode: freshCode(buildingId),
      remindAt: reminderDue(now),
    })
    .where('id', '=', packageId)
    .returning(waitingColumns)
    .$narrowType<{ pickupCode: string }>()
    .executeTakeFirstOrThrow();
  await work.audit({
    by: actor,
    buildingId,
    action: 'package.corrected',
    subjectId: packageId,
    details: { from: mistaken.tenancyId, to: tenancyId },
  });
  await withdrawNotifications(work, { type: 'package', id: packageId });
  await notify(work, mistakeNotice(mistaken));
  await notify(work, arrivalNotice(parcel));
  work.announce({ tenancyId: mistaken.tenancyId }, 'packages');
  announceParcel(work, parcel);
}

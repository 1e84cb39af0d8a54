import type { Work } from '../../core/work';
import type { Notification } from '../notifications/surface';

export interface Subject {
  id: string;
  buildingId: string;
  tenancyId: string;
}

export interface Waiting extends Subject {
  location: string;
  pickupCode: string;
}

export const waitingColumns = ['id', 'buildingId', 'tenancyId', 'location', 'pickupCode'] as const;

export function announceParcel({ announce }: Work, { id, buildingId, tenancyId }: Subject): void {
  announce({ staffOf: buildingId, permission: 'packages.work' }, 'packages', id);
  announce({ tenancyId }, 'packages', id);
}

function about({ id, buildingId, tenancyId }: Subject, say: Notification['say']): Notification {
  const to = { tenancyIds: [tenancyId] };
  return { buildingId, to, category: 'packages', type: 'package', id, path: `packages/${id}`, say };
}

/** A push shows on a locked screen, so the code goes by email alone. */
function withCode(parcel: Waiting, say: Notification['say']): Notification {
  return about(parcel, (t) => ({
    ...say(t),
    mailOnly: t('packages.notice.code', { code: parcel.pickupCode }),
  }));
}

export function arrivalNotice(parcel: Waiting): Notification {
  return withCode(parcel, (t) => ({
    title: t('packages.notice.arrived'),
    body: t('packages.notice.pickupAt', { location: parcel.location }),
  }));
}

export function reminderNotice(parcel: Waiting, count: number): Notification {
  return withCode(parcel, (t) => ({
    title: t('packages.notice.reminder', { count }),
    body: t('packages.notice.pickupAt', { location: parcel.location }),
  }));
}

export function newCodeNotice(parcel: Waiting): Notification {
  return withCode(parcel, (t) => ({
    title: t('packages.notice.newCodes'),
    body: t('packages.notice.newCodesWhy'),
  }));
}

export function releaseNotice(
  parcel: Subject,
  release: { name: string; reason: string },
  count: number,
): Notification {
  return about(parcel, (t) => ({
    title: t('packages.notice.released', { count }),
    body: t('packages.notice.releasedTo', release),
  }));
}

export function returnNotice(parcel: Subject & { carrier: string }): Notification {
  return about(parcel, (t) => ({
    title: t('packages.notice.returned'),
    body: t('packages.notice.returnedFrom', { carrier: parcel.carrier }),
  }));
}

/** Saves the first household a walk to the desk. It leads to their list, since the package is not theirs to see. */
export function mistakeNotice(parcel: Subject & { carrier: string }): Notification {
  const notice = about(parcel, (t) => ({
    title: t('packages.notice.mistake'),
    body: t('packages.notice.mistakeFrom', { carrier: parcel.carrier }),
  }));
  return { ...notice, type: 'packages', id: parcel.tenancyId, path: 'packages' };
}

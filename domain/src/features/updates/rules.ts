import { DateTime } from 'luxon';
import { DAY, later } from '../../core/calendar';
import { Refusal } from '../../core/refusal';

export const postCategories = ['notice', 'maintenance', 'event'] as const;
export type PostCategory = (typeof postCategories)[number];

export const audiences = ['building', 'floors', 'units'] as const;
export type Audience = (typeof audiences)[number];

export const postStatuses = ['published', 'scheduled', 'withdrawn'] as const;
export type PostStatus = (typeof postStatuses)[number];

export const mostAttachments = 5;
export const defaultPinDays = 7;

interface Selection {
  audience: Audience;
  floors: number[];
  unitIds: string[];
  otherBuildingIds?: string[];
}

/** An empty selection never means everyone, and a selection is never quietly widened to the building. */
export function checkAudience({ audience, floors, unitIds, otherBuildingIds = [] }: Selection): void {
  if (audience === 'floors' && floors.length === 0) {
    throw new Refusal(400, 'updates.errors.no_floors', { field: 'floors' });
  }
  if (audience === 'units' && unitIds.length === 0) {
    throw new Refusal(400, 'updates.errors.no_units', { field: 'unitIds' });
  }
  const unused = {
    floors: audience !== 'floors' && floors.length > 0,
    unitIds: audience !== 'units' && unitIds.length > 0,
    otherBuildingIds: audience !== 'building' && otherBuildingIds.length > 0,
  };
  const [field] = Object.entries(unused).find(([, isUnused]) => isUnused) ?? [];
  if (field !== undefined) throw new Refusal(400, 'updates.errors.audience_mismatch', { field });
}

interface AskedTimes {
  startsAt: string | null;
  endsAt: string | null;
  publishAt: string | null;
  pinned: boolean;
  pinnedUntil: string | null;
}

export interface Times {
  startsAt: Date | null;
  endsAt: Date | null;
  /** Null for at once. */
  publishAt: Date | null;
  /** Null for no pin. Every pin lapses. */
  pinnedUntil: Date | null;
}

/** A post's moments. One that names no offset is on the building's clock. */
export function timesOf(asked: AskedTimes, timezone: string, now: Date): Times {
  const momentOf = (text: string | null): Date | null =>
    text === null ? null : DateTime.fromISO(text, { zone: timezone }).toJSDate();
  const startsAt = momentOf(asked.startsAt);
  const endsAt = momentOf(asked.endsAt);
  const publishAt = momentOf(asked.publishAt);

  if (!startsAt !== !endsAt) {
    throw new Refusal(400, 'updates.errors.half_window', { field: startsAt ? 'endsAt' : 'startsAt' });
  }
  if (startsAt && endsAt && endsAt <= startsAt) {
    throw new Refusal(400, 'updates.errors.ends_too_soon', { field: 'endsAt' });
  }
  if (publishAt && publishAt <= now)
    throw new Refusal(400, 'updates.errors.time_passed', { field: 'publishAt' });
  if (!asked.pinned) return { startsAt, endsAt, publishAt, pinnedUntil: null };

  const shownFrom = publishAt ?? now;
  const usualEnd = endsAt && endsAt > shownFrom ? endsAt : later(shownFrom, defaultPinDays * DAY);
  const pinnedUntil = momentOf(asked.pinnedUntil) ?? usualEnd;
  if (pinnedUntil <= shownFrom)
    throw new Refusal(400, 'updates.errors.pin_too_short', { field: 'pinnedUntil' });
  return { startsAt, endsAt, publishAt, pinnedUntil };
}

export function canChange({ status }: { status: PostStatus }): boolean {
  return status !== 'withdrawn';
}

export function awaitsAcknowledgement(post: { urgent: boolean; acknowledged: boolean }): boolean {
  return post.urgent && !post.acknowledged;
}

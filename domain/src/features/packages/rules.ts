import { DAY, later, MINUTE } from '../../core/calendar';
import type { AttemptLimit } from '../../core/codes';

export const packageStatuses = ['waiting', 'collected', 'returned'] as const;
export type PackageStatus = (typeof packageStatuses)[number];

export const pickupCodeLength = 6;
export const staleDays = 14;

/** Wrong codes that one member of staff may enter. Right ones are not counted. */
export const pickupGuesses: AttemptLimit = { name: 'pickup-guesses', most: 10, windowMs: 10 * MINUTE };

/** A package that arrived by this moment and still waits is flagged for the desk. */
export function staleSince(now: Date): Date {
  return later(now, -staleDays * DAY);
}

/** When a household that is told of a package now is reminded of it. */
export function reminderDue(now: Date): Date {
  return later(now, 3 * DAY);
}

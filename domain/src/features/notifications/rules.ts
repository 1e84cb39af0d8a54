import { DAY, HOUR, MINUTE } from '../../core/calendar';

export const categories = [
  'updates',
  'requests',
  'moveIn',
  'packages',
  'bookings',
  'rent',
  'community',
  'office',
] as const;
export type Category = (typeof categories)[number];

export const deliveryTimes = {
  /** How long email waits for a push to get through. It outlasts one of Apple's 15-minute pauses. */
  mailStandby: 30 * MINUTE,
  /** After this a delivery is given up, and the inbox alone has the notification. */
  giveUp: 3 * DAY,
};

/** The wait after a failure: from seconds up to an hour, and never less than the service asked for. */
export function retryWait(attempts: number, askedMs = 0): number {
  return Math.max(askedMs, Math.min(HOUR, 5000 * 2 ** (attempts - 1)));
}

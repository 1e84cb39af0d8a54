import { DAY, HOUR, MINUTE } from '../../core/calendar';
import { can, type Permission, type Standing } from '../../core/roles';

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

export const channels = ['push', 'email'] as const;

const concerns: Record<Category, Permission[]> = {
  updates: ['posts.receive'],
  requests: ['requests.read'],
  moveIn: ['moveIn.own', 'moveIn.manage'],
  packages: ['packages.own'],
  bookings: ['home.read'],
  rent: ['rent.read'],
  community: ['community.use'],
  office: ['office.write'],
};

/** The categories worth offering to someone whose memberships have these standings. */
export function categoriesFor(standings: Standing[]): Category[] {
  return categories.filter((category) =>
    concerns[category].some((permission) => standings.some((standing) => can(standing, permission))),
  );
}

/** Counting stops here, so that it costs the same however much was left unread. */
export const mostUnread = 99;

export const deliveryTimes = {
  /** How long email waits for a push to get through. It outlasts one of Apple's 15-minute pauses. */
  mailStandby: 30 * MINUTE,
  /** After this a delivery is given up, and the inbox alone has the notification. */
  giveUp: 3 * DAY,
  /** How long after its notification a delivery that was given up is shown to admins. */
  keptAsFailed: 10 * DAY,
  keptInInbox: 180 * DAY,
};

/** The wait after a failure: from seconds up to an hour, and never less than the service asked for. */
export function retryWait(attempts: number, askedMs = 0): number {
  return Math.max(Math.min(askedMs, DAY), Math.min(HOUR, 5000 * 2 ** (attempts - 1)));
}

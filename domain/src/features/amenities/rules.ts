import { addDays, DAY, dateIn, HOUR, later, momentAt, timeIn } from '../../core/calendar';
import { Refusal } from '../../core/refusal';
import { isStaff, type Standing } from '../../core/roles';
import { overlaps, placesLeft, slotObstacle, slotObstacles, slotRefusal, type Span } from '../../core/slots';
import { type Schedule, slotStartingAt } from './hours';

export const daysAhead = 30;
export const cancelHoursBefore = 2;
export const mostAmenities = 100;
export const mostClosures = 50;

export const obstacles = [...slotObstacles, 'yours', 'closed', 'too_far', 'unit_limit'] as const;
export type Obstacle = (typeof obstacles)[number];

/** All that decides whether one person can book at one amenity. */
export interface Situation {
  capacity: number;
  maxActivePerUnit: number;
  closures: readonly Span[];
  /** Everyone's confirmed bookings. */
  holds: readonly Span[];
  /** The household's confirmed bookings that have not ended. `own` marks the person's. */
  household: readonly (Span & { own: boolean })[];
}

export function judgeSlot(
  slot: Span,
  { capacity, maxActivePerUnit, closures, holds, household }: Situation,
  now: Date,
): { placesLeft: number; obstacle: Obstacle | null } {
  const left = placesLeft(slot, capacity, holds);
  const general = slotObstacle({ startsAt: slot.startsAt, placesLeft: left }, now);
  const obstacle = (): Obstacle | null => {
    if (general === 'past') return general;
    if (household.some((held) => held.own && overlaps(held, slot))) return 'yours';
    if (closures.some((closure) => overlaps(closure, slot))) return 'closed';
    if (Date.parse(slot.startsAt) > now.getTime() + daysAhead * DAY) return 'too_far';
    if (general) return general;
    const future = household.filter((held) => Date.parse(held.startsAt) > now.getTime());
    return future.length >= maxActivePerUnit ? 'unit_limit' : null;
  };
  return { placesLeft: left, obstacle: obstacle() };
}

export function bookingRefusal(obstacle: Obstacle, maxActivePerUnit: number): Refusal {
  const field = 'startsAt';
  if (obstacle === 'past' || obstacle === 'full') return slotRefusal(obstacle, field);
  const values = { count: maxActivePerUnit, days: daysAhead };
  return new Refusal(409, `amenities.errors.${obstacle}`, { field, values });
}

export function cancelDeadline({ startsAt }: Span): Date {
  return later(new Date(startsAt), -cancelHoursBefore * HOUR);
}

/** Staff can cancel until a booking ends. */
export function canCancel(booking: Span & { status: string }, standing: Standing, now: Date): boolean {
  if (booking.status !== 'confirmed') return false;
  return isStaff(standing) ? now < new Date(booking.endsAt) : now <= cancelDeadline(booking);
}

/** An hour before cancelling closes, or the evening before if that is at night. Null once it has passed. */
export function reminderTime(booking: Span, timezone: string, now: Date): Date | null {
  const usual = later(cancelDeadline(booking), -HOUR);
  const time = timeIn(timezone, usual);
  const due =
    time >= '08:00' && time <= '20:00'
      ? usual
      : momentAt(timezone, addDays(dateIn(timezone, usual), time < '08:00' ? -1 : 0), '20:00');
  return due > now ? due : null;
}

/** Why a booking would not be offered under other settings. */
export const misfits = ['closed', 'times', 'capacity'] as const;
export type Misfit = (typeof misfits)[number];

type Settings = Schedule & { capacity: number; active: boolean };

function misfitsUnder(settings: Settings, bookings: readonly Span[]): (Misfit | null)[] {
  const slotEnds = new Map<string, string | undefined>();
  const fitting: Span[] = [];
  return bookings.map((booking) => {
    const { startsAt, endsAt } = booking;
    if (!settings.active) return 'closed';
    if (!slotEnds.has(startsAt)) slotEnds.set(startsAt, slotStartingAt(settings, startsAt)?.endsAt);
    if (slotEnds.get(startsAt) !== endsAt) return 'times';
    if (placesLeft(booking, settings.capacity, fitting) === 0) return 'capacity';
    fitting.push(booking);
    return null;
  });
}

/** The bookings that a change newly puts out of step. Given oldest first, so the earliest keep their places. */
export function affectedBy<Booking extends Span>(
  { before, after }: { before: Settings; after: Settings },
  bookings: readonly Booking[],
): (Booking & { misfit: Misfit })[] {
  const [were, are] = [misfitsUnder(before, bookings), misfitsUnder(after, bookings)];
  return bookings.flatMap((booking, index) => {
    const misfit = are[index];
    return misfit && misfit !== were[index] ? [{ ...booking, misfit }] : [];
  });
}

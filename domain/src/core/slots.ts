import { Refusal } from './refusal';

/** From one moment up to another, both as the API writes them, so that they compare as text. */
export interface Span {
  startsAt: string;
  endsAt: string;
}

/** Why nobody can take a slot. Each has a label under `slots.obstacle`. */
export const slotObstacles = ['past', 'full'] as const;
export type SlotObstacle = (typeof slotObstacles)[number];

export function overlaps(one: Span, other: Span): boolean {
  return one.startsAt < other.endsAt && other.startsAt < one.endsAt;
}

/** The places free for the whole of `slot`. Holds made under other times count wherever they overlap it. */
export function placesLeft(slot: Span, capacity: number, holds: readonly Span[]): number {
  const during = holds.filter((hold) => overlaps(hold, slot));
  // It is busiest just as some hold begins.
  const crowds = Array.from(
    new Set(during.map((hold) => hold.startsAt)),
    (moment) => during.filter((hold) => hold.startsAt <= moment && moment < hold.endsAt).length,
  );
  return Math.max(0, capacity - Math.max(0, ...crowds));
}

export function slotObstacle(slot: { startsAt: string; placesLeft: number }, now: Date): SlotObstacle | null {
  if (slot.startsAt <= now.toISOString()) return 'past';
  return slot.placesLeft > 0 ? null : 'full';
}

/**
 * The answer to someone who asks for a slot that cannot be taken. To decide the last place, lock the row that
 * holds the capacity, then read the holds in a later statement: one that waited for the lock sees old holds.
 */
export function slotRefusal(obstacle: SlotObstacle, field: string): Refusal {
  return new Refusal(409, obstacle === 'full' ? 'slots.errors.slot_filled' : 'slots.errors.slot_past', {
    field,
  });
}

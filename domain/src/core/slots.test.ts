import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR } from './calendar';
import { placesLeft, slotObstacle } from './slots';

const span = ([from, until]: number[]) => ({
  startsAt: new Date(from * HOUR).toISOString(),
  endsAt: new Date(until * HOUR).toISOString(),
});
const hours = fc
  .tuple(fc.nat(12), fc.integer({ min: 1, max: 4 }))
  .map(([from, length]) => [from, from + length]);

test('the places left are those free in the busiest hour of the slot', () => {
  const property = fc.property(
    hours,
    fc.integer({ min: 1, max: 5 }),
    fc.array(hours),
    (slot, capacity, holds) => {
      let free = capacity;
      for (let hour = slot[0]; hour < slot[1]; hour++)
        free = Math.min(
          free,
          capacity - holds.filter(([from, until]) => from <= hour && hour < until).length,
        );
      expect(placesLeft(span(slot), capacity, holds.map(span))).toBe(Math.max(0, free));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a slot is past from the moment that it starts, whether or not it is full', () => {
  const { startsAt } = span([1, 2]);
  expect(slotObstacle({ startsAt, placesLeft: 1 }, new Date(HOUR - 1))).toBeNull();
  expect(slotObstacle({ startsAt, placesLeft: 0 }, new Date(HOUR - 1))).toBe('full');
  expect(slotObstacle({ startsAt, placesLeft: 0 }, new Date(HOUR))).toBe('past');
});

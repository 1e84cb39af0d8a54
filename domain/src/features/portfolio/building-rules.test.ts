import fc from 'fast-check';
import { expect, test } from 'vitest';
import { momentAt } from '../../core/calendar';
import { Refusal } from '../../core/refusal';
import { adminApi } from './admin-contract';
import { canonicalTimezone, unitsOfPlan } from './rules';

fc.configureGlobal({ seed: 1, numRuns: 100 });

const labels = (doors: string, firstFloor = 1, lastFloor = firstFloor) =>
  unitsOfPlan({ firstFloor, lastFloor, doors }).map(({ label }) => label);

test.each([
  ['A-C', ['1A', '1B', '1C']],
  ['a to c', ['1A', '1B', '1C']],
  ['A, B; d – e, B', ['1A', '1B', '1D', '1E']],
  ['1-2, 2, 02, 10', ['101', '102', '110']],
  ['1, 99-100', ['1001', '1099', '1100']],
  ['L R PH', ['1L', '1R', '1PH']],
])('doors %j', (doors, expected) => {
  expect(labels(doors)).toEqual(expected);
});

test.each(['', ',', 'C-A', '9-1', 'A-3', 'A-', 'AA-AC', '1-1000', 'A-B-C'])(
  'doors %j are unclear',
  (doors) => {
    expect(() => labels(doors)).toThrow('doors_unclear');
  },
);

test('a plan makes at most 5,000 units', () => {
  expect(labels('A-Y', 1, 200)).toHaveLength(5000);
  expect(() => labels('A-Z', 1, 200)).toThrow('too_many_units');
});

test('every floor gets every numbered door, and no two units share a label', () => {
  const plan = [
    fc.integer({ min: -3, max: 3 }),
    fc.integer({ min: 1, max: 25 }),
    fc.integer({ min: 1, max: 150 }),
  ] as const;
  fc.assert(
    fc.property(...plan, (firstFloor, floors, doors) => {
      expect(new Set(labels(`1-${doors}`, firstFloor, firstFloor + floors - 1)).size).toBe(floors * doors);
    }),
  );
});

test('anything typed gives a refusal, or units that the API accepts unchanged', () => {
  const typed = fc
    .array(fc.constantFrom(...'AaCZß0129-–,; ', ' to ', '99', '\n'))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(typed, fc.integer({ min: -20, max: 199 }), (doors, firstFloor) => {
      let units;
      try {
        units = unitsOfPlan({ firstFloor, lastFloor: firstFloor + 1, doors });
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        return;
      }
      expect(adminApi.addUnits.body.parse({ units })).toEqual({ units });
    }),
    { numRuns: 500 },
  );
});

test('any zone is recognised in lower case and with spaces', () => {
  const zones = Intl.supportedValuesOf('timeZone').filter((zone) => !zone.startsWith('Etc/'));
  fc.assert(
    fc.property(fc.constantFrom(...zones), (zone) => {
      expect(canonicalTimezone(zone.toLowerCase().replaceAll('_', ' '))).toBe(zone);
    }),
  );
});

test.each([
  ['Asia/Kolkata', 'Asia/Calcutta', '2027-07-01T06:30:00.000Z'],
  ['Europe/Kyiv', 'Europe/Kiev', '2027-07-01T09:00:00.000Z'],
])('%s and %s are stored under one name, with the right clock', (name, olderName, noon) => {
  const zone = canonicalTimezone(name)!;
  expect(canonicalTimezone(olderName)).toBe(zone);
  expect(momentAt(zone, '2027-07-01', '12:00').toISOString()).toBe(noon);
});

test.each(['EST', '+05:00', 'UTC-5', 'Etc/GMT+5', 'Mars/Olympus', ''])(
  "%j is not a building's zone",
  (typed) => {
    expect(canonicalTimezone(typed)).toBeNull();
  },
);

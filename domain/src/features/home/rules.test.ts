import fc from 'fast-check';
import { expect, test } from 'vitest';
import { momentAt } from '../../core/calendar';
import { partOfDay } from './rules';

const greetings = [
  ['04:59', 'evening'],
  ['05:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
] as const;

test("the greeting follows the building's clock in every zone", () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(zone, fc.constantFrom('2027-03-14', '2027-07-01', '2027-11-07'), (timezone, date) => {
      for (const [time, part] of greetings)
        expect(partOfDay(timezone, momentAt(timezone, date, time))).toBe(part);
    }),
    { seed: 1 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dateIn, HOUR, later, MINUTE, momentAt } from './calendar';
import { formatsFor } from './format';
import { translator } from './text';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const formats = (timezone: string, locale = 'en-GB') => formatsFor({ timezone, locale }, translator('en'));
const zone = fc.oneof(
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  fc.constantFrom(
    'America/New_York',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ),
);
const date = fc.oneof(
  fc.integer({ min: 0, max: 730 }).map((days) => addDays('2027-01-01', days)),
  fc.constantFrom('2027-03-14', '2027-09-05', '2027-10-03', '2027-11-07', '2027-12-31', '2028-02-29'),
);
// Clocks change at night, so these times exist on every day.
const time = fc
  .tuple(fc.integer({ min: 10, max: 21 }), fc.integer({ min: 10, max: 59 }))
  .map((parts) => parts.join(':'));

test("a time set on the building's clock reads back the same, on the same day", () => {
  fc.assert(
    fc.property(zone, date, time, (timezone, day, clock) => {
      const moment = momentAt(timezone, day, clock);
      expect([dateIn(timezone, moment), formats(timezone).time(moment)]).toEqual([day, clock]);
    }),
  );
});

test("today, yesterday and tomorrow turn at the building's midnight", () => {
  fc.assert(
    fc.property(zone, date, time, (timezone, day, clock) => {
      const [start, end] = [day, addDays(day, 1)].map((each) => momentAt(timezone, each, '00:00'));
      const moments = [later(start!, -1), start!, later(end!, -1), end!];
      const words = moments.map((moment) => formats(timezone).day(moment, momentAt(timezone, day, clock)));
      expect(words).toEqual(['Yesterday', 'Today', 'Today', 'Tomorrow']);
    }),
  );
});

test('a calendar date is the same day in every zone', () => {
  fc.assert(
    fc.property(zone, date, (timezone, day) => {
      expect(formats(timezone, 'en-US').date(day)).toMatch(
        new RegExp(` ${Number(day.slice(8))}, ${day.slice(0, 4)}$`),
      );
    }),
  );
});

test("the year is shown when it is another one on the building's calendar", () => {
  const [moment, now] = ['2028-01-01T02:00:00Z', new Date('2028-01-20T12:00:00Z')];
  expect(formats('America/Los_Angeles', 'en-US').day(moment, now)).toBe('Dec 31, 2027');
  expect(formats('Asia/Tokyo', 'en-US').day(moment, now)).toBe('Sat, Jan 1');
});

test.each([
  [-HOUR, 'just now'],
  [MINUTE - 1, 'just now'],
  [HOUR - 1, '59 min ago'],
  [HOUR, '1 h ago'],
  [24 * HOUR, '1 day ago'],
  [48 * HOUR, '2 days ago'],
])('%i ms back is %j', (span, words) => {
  const now = new Date('2027-03-15T12:00:00Z');
  expect(formats('America/New_York').ago(later(now, -span), now)).toBe(words);
});

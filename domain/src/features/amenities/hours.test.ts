import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, MINUTE, timeIn } from '../../core/calendar';
import { overlaps } from '../../core/slots';
import { openingDateOf, slotsOn, slotStartingAt, spanOfDays } from './hours';

const timezone = 'America/New_York';
const open = (openTime, closeTime, more = {}) => ({
  timezone,
  openTime,
  closeTime,
  slotMinutes: 60,
  weekdayHours: [],
  ...more,
});
const clock = (moment, zone = timezone) => timeIn(zone, new Date(moment));
const starts = (schedule, date) => slotsOn(schedule, date).map(({ startsAt }) => clock(startsAt));

test('all day has 23, 24 or 25 hours, as the clocks decide', () => {
  const counts = ['2027-03-14', '2027-06-01', '2027-11-07'].map(
    (date) => starts(open('00:00', '00:00'), date).length,
  );
  expect(counts).toEqual([23, 24, 25]);
});

test('slots after midnight belong to the opening date, and a short remainder is no slot', () => {
  const night = open('22:00', '02:30');
  expect(starts(night, '2027-06-04')).toEqual(['22:00', '23:00', '00:00', '01:00']);
  expect(slotsOn(night, '2027-06-04').at(-1).startsAt).toBe('2027-06-05T05:00:00.000Z');
  expect(openingDateOf(night, new Date('2027-06-05T05:00Z'))).toBe('2027-06-04');
});

test('a weekday has its own hours or none, and a night ends where the next day opens', () => {
  const weekdayHours = [
    { weekday: 5, closed: false, openTime: '23:00', closeTime: '11:00' },
    { weekday: 6, closed: false, openTime: '01:00', closeTime: '02:00' },
    { weekday: 7, closed: true, openTime: '09:00', closeTime: '11:00' },
  ];
  const week = ['04', '05', '06', '07'].map((day) =>
    starts(open('09:00', '11:00', { weekdayHours }), `2027-06-${day}`),
  );
  expect(week).toEqual([['23:00', '00:00'], ['01:00'], [], ['09:00', '10:00']]);
});

test('a closure with times on one day may run into the next morning', () => {
  const closure = { firstDay: '2027-06-04', lastDay: '2027-06-04', fromTime: '23:00', untilTime: '01:00' };
  expect(spanOfDays(open('22:00', '02:00'), closure)).toEqual({
    startsAt: '2027-06-05T03:00:00.000Z',
    endsAt: '2027-06-05T05:00:00.000Z',
  });
});

test('a closure until midnight takes in its last day', () => {
  const closure = { firstDay: '2027-06-04', lastDay: '2027-06-05', fromTime: '18:00', untilTime: '00:00' };
  expect(spanOfDays(open('18:00', '00:00'), closure).endsAt).toBe('2027-06-06T04:00:00.000Z');
});

describe('in any zone, around any change of the clocks', () => {
  const changes = [
    ['America/New_York', '2027-03-14'],
    ['America/New_York', '2027-11-07'],
    ['Europe/London', '2027-03-28'],
    ['Europe/Berlin', '2027-10-31'],
    // These change at midnight, and by half an hour.
    ['America/Santiago', '2027-09-05'],
    ['America/Santiago', '2027-04-04'],
    ['America/Havana', '2027-11-07'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['Australia/Lord_Howe', '2027-04-04'],
  ];
  const place = fc.oneof(
    fc.constantFrom(...changes),
    fc.tuple(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.nat(730).map((days) => addDays('2027-01-01', days)),
    ),
  );
  const time = fc
    .oneof(fc.nat(95), fc.nat(14))
    .map((quarters) => new Date(quarters * 15 * MINUTE).toISOString().slice(11, 16));
  const day = fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    closed: fc.boolean(),
    openTime: time,
    closeTime: time,
  });
  const settings = fc.record({
    openTime: time,
    closeTime: time,
    slotMinutes: fc.integer({ min: 30, max: 240 }),
    weekdayHours: fc.uniqueArray(day, { selector: ({ weekday }) => weekday, maxLength: 7 }),
  });

  function always(check) {
    const property = fc.property(place, settings, ([zone, date], given) => {
      const schedule = { ...given, timezone: zone };
      const days = [-1, 0, 1].map((step) => addDays(date, step));
      check(
        schedule,
        days.map((each) => ({ date: each, slots: slotsOn(schedule, each) })),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 250 });
  }

  test('slots keep their length, follow without a gap, and never overlap those of another date', () => {
    always(({ slotMinutes }, days) => {
      for (const { slots } of days)
        expect(slots.slice(1).map(({ startsAt }) => startsAt)).toEqual(
          slots.slice(0, -1).map(({ endsAt }) => endsAt),
        );
      days
        .flatMap(({ slots }) => slots)
        .forEach(({ startsAt, endsAt }, index, all) => {
          expect(Date.parse(endsAt) - Date.parse(startsAt)).toBe(slotMinutes * MINUTE);
          expect(startsAt >= (all[index - 1]?.endsAt ?? '')).toBe(true);
        });
    });
  });

  test('every listed slot is accepted, and a start one minute off is not', () => {
    always((schedule, days) => {
      for (const slot of days.flatMap(({ slots }) => slots)) {
        expect(slotStartingAt(schedule, slot.startsAt)).toEqual(slot);
        expect(
          slotStartingAt(schedule, new Date(Date.parse(slot.startsAt) + MINUTE).toISOString()),
        ).toBeUndefined();
      }
    });
  });

  test('closing a date closes all its slots and no others', () => {
    always((schedule, days) => {
      const { date: closed } = days[1];
      const closure = spanOfDays(schedule, {
        firstDay: closed,
        lastDay: closed,
        fromTime: null,
        untilTime: null,
      });
      for (const { date, slots } of days)
        expect(slots.filter((slot) => overlaps(slot, closure))).toEqual(date === closed ? slots : []);
    });
  });

  test('daytime hours read the same on the wall every day', () => {
    always((schedule, days) => {
      const daytime = open('09:00', '12:00', { timezone: schedule.timezone });
      for (const { date } of days) {
        const wall = slotsOn(daytime, date).map(({ startsAt }) => clock(startsAt, schedule.timezone));
        expect(wall).toEqual(['09:00', '10:00', '11:00']);
      }
    });
  });
});

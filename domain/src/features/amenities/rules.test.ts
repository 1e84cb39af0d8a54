import { expect, test } from 'vitest';
import { DAY, HOUR, later } from '../../core/calendar';
import { canCancel, judgeSlot, reminderTime } from './rules';

const hourFrom = (start) => ({
  startsAt: new Date(start).toISOString(),
  endsAt: later(new Date(start), HOUR).toISOString(),
});
const slot = hourFrom('2027-06-04T18:00-04:00');
const before = (milliseconds) => later(new Date(slot.startsAt), -milliseconds);
const empty = { capacity: 1, maxActivePerUnit: 1, closures: [], holds: [], household: [] };

test('a slot opens exactly 30 days ahead', () => {
  expect(judgeSlot(slot, empty, before(30 * DAY)).obstacle).toBeNull();
  expect(judgeSlot(slot, empty, before(30 * DAY + 1)).obstacle).toBe('too_far');
});

test('a booking stops counting toward the limit when it begins', () => {
  const situation = { ...empty, household: [{ ...hourFrom(before(3 * HOUR)), own: true }] };
  expect(judgeSlot(slot, situation, before(3 * HOUR + 1)).obstacle).toBe('unit_limit');
  expect(judgeSlot(slot, situation, before(3 * HOUR)).obstacle).toBeNull();
});

test('residents cancel up to exactly 2 hours before, and staff until the end', () => {
  const booking = { ...slot, status: 'confirmed' };
  expect([2 * HOUR, 2 * HOUR - 1].map((ms) => canCancel(booking, 'resident', before(ms)))).toEqual([
    true,
    false,
  ]);
  expect([1 - HOUR, -HOUR].map((ms) => canCancel(booking, 'desk', before(ms)))).toEqual([true, false]);
});

test.each([
  ['2027-06-04T18:00-04:00', '2027-06-04T15:00-04:00'],
  ['2027-06-04T07:00-04:00', '2027-06-03T20:00-04:00'],
  ['2027-06-05T01:00-04:00', '2027-06-04T20:00-04:00'],
])('a booking at %s is recalled at %s, never at night', (start, due) => {
  const remind = (now) => reminderTime(hourFrom(start), 'America/New_York', new Date(now));
  expect(remind('2027-06-01')).toEqual(new Date(due));
  expect(remind(due)).toBeNull();
});

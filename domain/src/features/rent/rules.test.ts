import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../core/calendar';
import { type AttemptStatus, stateOf } from './rules';
import { addMonths, amountOn, dueDateAfter, periodOf } from './schedule-rules';

const zone = 'America/Los_Angeles';
const unpaid = { amountCents: 1500, dueDate: '2027-03-01', voidReason: null, entries: [], attempts: [] };

test("a charge is overdue from the building's midnight", () => {
  const at = (moment: string) => stateOf(unpaid, zone, new Date(moment)).status;
  expect([at('2027-03-02T07:59:59Z'), at('2027-03-02T08:00Z')]).toEqual(['due', 'overdue']);
});

test.each<[AttemptStatus, string | null, string | null]>([
  ['open', null, 'page'],
  ['closing', null, null],
  ['debiting', '2027-03-02T07:00Z', 'debit'],
  ['debiting', '2027-03-02T09:00Z', 'late_debit'],
  ['failed', '2027-03-01T09:00Z', null],
])('an attempt that is %s since %s leaves %s pending', (status, since, pending) => {
  const attempts = [{ status, submittedAt: since === null ? null : new Date(since) }];
  expect(stateOf({ ...unpaid, attempts }, zone, new Date('2027-03-05')).pending).toBe(pending);
});

test('a schedule falls due once in every month, on its day wherever the month has it', () => {
  fc.assert(
    fc.property(fc.nat(3000), (offset) => {
      const first = addDays('2027-01-01', offset);
      let date = first;
      for (let month = 1; month <= 30; month += 1) {
        date = dueDateAfter(date, first);
        expect(periodOf(date)).toBe(addMonths(periodOf(first), month));
        if (date.slice(8) === first.slice(8)) continue;
        expect([date.slice(8) < first.slice(8), addDays(date, 1).slice(8)]).toEqual([true, '01']);
      }
    }),
    { seed: 5 },
  );
});

test('a rent change applies from its own day', () => {
  const amounts = [
    { startsOn: '2027-01-01', amountCents: 1500 },
    { startsOn: '2027-06-01', amountCents: 1600 },
  ];
  expect(['2027-05-31', '2027-06-01'].map((date) => amountOn(date, amounts))).toEqual([1500, 1600]);
});

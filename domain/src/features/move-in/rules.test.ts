import fc from 'fast-check';
import { expect, test } from 'vitest';
import { awaitsResident, blockerOf, plannedSlots, progressOf, stepStatuses } from './rules';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const lists = fc.array(fc.record({ required: fc.boolean(), status: fc.constantFrom(...stepStatuses) }));

test('the step named as next is never blocked, so nobody is stuck', () => {
  fc.assert(
    fc.property(lists, (steps) => {
      const { next, finished } = progressOf(steps);
      if (next) expect(blockerOf({ steps, moveInComplete: false }, next)).toBeUndefined();
      else expect(finished || steps.length === 0 || steps.some((s) => s.status === 'submitted')).toBe(true);
    }),
  );
});

test('of the required steps that wait for the resident, only the first is open', () => {
  fc.assert(
    fc.property(lists, (steps) => {
      const waiting = steps.filter(({ required, status }) => required && awaitsResident(status));
      const open = waiting.filter((step) => !blockerOf({ steps, moveInComplete: false }, step));
      expect(open).toEqual(waiting.slice(0, 1));
    }),
  );
});

test('an optional step holds up neither the next step nor the finish', () => {
  const optional = { required: false, status: 'pending' } as const;
  const required = { required: true, status: 'pending' } as const;
  expect(blockerOf({ steps: [optional, required], moveInComplete: false }, required)).toBeUndefined();
  expect(progressOf([optional, { required: true, status: 'waived' }]).finished).toBe(true);
  expect(progressOf([{ required: true, status: 'submitted' }]).finished).toBe(false);
  expect(progressOf([]).finished).toBe(false);
});

test("planned times keep to the building's clock across a clock change", () => {
  const plan = { firstDate: '2027-11-06', lastDate: '2027-11-07', startTime: '09:00', endTime: '12:00' };
  expect(plannedSlots(plan, 'America/New_York').map(({ startsAt }) => startsAt)).toEqual([
    '2027-11-06T13:00:00.000Z',
    '2027-11-07T14:00:00.000Z',
  ]);
  expect(() => plannedSlots({ ...plan, endTime: '09:00' }, 'UTC')).toThrow('times_reversed');
  expect(() => plannedSlots({ ...plan, lastDate: '2027-11-05' }, 'UTC')).toThrow('dates_reversed');
  expect(() => plannedSlots({ ...plan, lastDate: '2199-01-01' }, 'UTC')).toThrow('too_many_slots');
});

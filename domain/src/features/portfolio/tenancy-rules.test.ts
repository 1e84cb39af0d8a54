import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../core/calendar';
import { Refusal } from '../../core/refusal';
import { checkNewTenancy, phaseOf } from './rules';
import { canMoveBackIn } from './turnover-rules';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const date = fc.integer({ min: 0, max: 40 }).map((days) => addDays('2027-12-15', days));

/** A unit after a manager has tried any starts and move-outs. */
const unit = fc.array(fc.oneof(date, fc.nat()), { maxLength: 12 }).map((acts) => {
  const stays: { startsOn: string; movedOutOn: string | null }[] = [];
  for (const act of acts) {
    if (typeof act === 'number') {
      const stay = stays[act % stays.length];
      if (stay) stay.movedOutOn ??= '2028-01-01';
      continue;
    }
    try {
      checkNewTenancy({ startsOn: act, leaseEndsOn: null }, stays);
      stays.push({ startsOn: act, movedOutOn: null });
    } catch (error) {
      expect(error).toBeInstanceOf(Refusal);
    }
  }
  return stays;
});

test('the first household still there is current from its start; a second always waits; there is no third', () => {
  fc.assert(
    fc.property(unit, date, (stays, today) => {
      const [first, second, third] = stays.filter(({ movedOutOn }) => movedOutOn === null);
      if (first) expect(phaseOf(first, stays, today)).toBe(first.startsOn <= today ? 'current' : 'upcoming');
      if (second) expect(phaseOf(second, stays, today)).toBe('upcoming');
      expect(third).toBeUndefined();
    }),
  );
});

test('only a move-out ends a tenancy, never the passing of time', () => {
  fc.assert(
    fc.property(unit, fc.oneof(date, fc.constant('2199-01-01')), (stays, today) => {
      for (const stay of stays)
        expect(phaseOf(stay, stays, today) === 'ended').toBe(stay.movedOutOn !== null);
    }),
  );
});

test('past households never stand in the way of a new one', () => {
  fc.assert(
    fc.property(unit, date, (stays, startsOn) => {
      const past = stays.map((stay) => ({ ...stay, movedOutOn: '2028-01-01' }));
      expect(() => checkNewTenancy({ startsOn, leaseEndsOn: startsOn }, past)).not.toThrow();
    }),
  );
});

test('a household that moves back in never displaces one that came after it, nor overfills the unit', () => {
  fc.assert(
    fc.property(unit, date, (stays, today) => {
      for (const stay of stays.filter(({ movedOutOn }) => movedOutOn !== null)) {
        const others = stays.filter((other) => other !== stay);
        if (!canMoveBackIn(stay, others, today)) continue;
        const after = [...others, { ...stay, movedOutOn: null }];
        const starts = after.filter(({ movedOutOn }) => movedOutOn === null).map(({ startsOn }) => startsOn);
        expect(starts.length).toBeLessThanOrEqual(2);
        expect(new Set(starts).size).toBe(starts.length);
        for (const later of others.filter(({ startsOn }) => startsOn > stay.startsOn))
          expect(phaseOf(later, after, today)).toBe(phaseOf(later, others, today));
      }
    }),
  );
});

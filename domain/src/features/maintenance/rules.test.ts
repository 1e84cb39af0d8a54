import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  canFollowUp,
  canRate,
  isOpen,
  nextStatuses,
  openStatuses,
  type RequestStatus,
  requestStatuses,
} from './rules';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const stepsOf = (standing) =>
  requestStatuses.flatMap((from) => nextStatuses(from, standing).map((to) => `${from} > ${to}`)).sort();

test('each role has exactly its own steps', () => {
  for (const standing of ['manager', 'maintenance']) {
    expect(stepsOf(standing)).toEqual([
      'in_progress > on_hold',
      'in_progress > resolved',
      'on_hold > in_progress',
      'on_hold > resolved',
      'submitted > cancelled',
      'submitted > in_progress',
    ]);
  }
  expect(stepsOf('resident')).toEqual(['submitted > cancelled']);
  expect([stepsOf('desk'), stepsOf('former')]).toEqual([[], []]);
});

test('whoever acts in whatever order, a request is cancelled before work starts or resolved after, and then rests', () => {
  const standing = fc.constantFrom('resident', 'former', 'manager', 'desk', 'maintenance');
  fc.assert(
    fc.property(fc.array(fc.tuple(standing, fc.nat()), { maxLength: 30, size: 'max' }), (acts) => {
      const history: RequestStatus[] = ['submitted'];
      for (const [who, pick] of acts) {
        const options = nextStatuses(history.at(-1)!, who);
        if (options.length > 0) history.push(options[pick % options.length]!);
      }
      expect(history.join(' ')).toMatch(
        /^submitted( cancelled| in_progress( on_hold in_progress)*( on_hold)?( resolved)?)?$/,
      );
    }),
  );
});

test('the open statuses are those with a next step', () => {
  expect(requestStatuses.filter(isOpen)).toEqual(openStatuses);
});

test('only a resolved request is rated or followed up, and once', () => {
  expect(requestStatuses.filter((status) => canRate({ status, rating: null }))).toEqual(['resolved']);
  expect(requestStatuses.filter((status) => canFollowUp({ status, followUp: null }))).toEqual(['resolved']);
  expect(canRate({ status: 'resolved', rating: 1 })).toBe(false);
  expect(canFollowUp({ status: 'resolved', followUp: {} })).toBe(false);
});

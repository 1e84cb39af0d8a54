import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../core/calendar';
import { type Rotation, rotate } from './rules';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const fresh: Rotation = { generation: 1, parent: null, rotatedAt: new Date(0) };
const gap = fc.oneof(fc.integer({ min: 0, max: 2 * MINUTE }), fc.integer({ min: 0, max: 30 * DAY }));
const exchanges = fc.array(fc.record({ gap, lost: fc.boolean() }), { maxLength: 30 });

/** One honest phone. `spent` are the tokens whose successor it has since presented. */
function play(steps: { gap: number; lost: boolean }[]) {
  let [session, held, time] = [fresh, 1, 0];
  const presented = new Set<number>();
  for (const step of steps) {
    time += step.gap;
    presented.add(held);
    session = rotate(session, held, new Date(time))!;
    expect(session).not.toBeNull();
    if (!step.lost) held = session.generation;
  }
  return { session, held, time, spent: [...presented].slice(0, -1) };
}

test('an honest phone stays signed in and gets a newer token, whichever replies are lost', () => {
  fc.assert(
    fc.property(exchanges, gap, (steps, wait) => {
      const { session, held, time } = play(steps);
      expect(rotate(session, held, new Date(time + wait))?.generation).toBeGreaterThan(held);
    }),
  );
});

test('a token whose successor was used, or that was never issued, is refused', () => {
  fc.assert(
    fc.property(exchanges, gap, (steps, wait) => {
      const { session, time, spent } = play(steps);
      for (const token of [...spent, 0, session.generation + 1])
        expect(rotate(session, token, new Date(time + wait))).toBeNull();
    }),
  );
});

test('exchanges of one token within a minute share their successor', () => {
  fc.assert(
    fc.property(exchanges, fc.integer({ min: 0, max: MINUTE - 1 }), (steps, wait) => {
      const { session, held, time } = play(steps);
      const first = rotate(session, held, new Date(time + DAY))!;
      expect(rotate(first, held, new Date(time + DAY + wait))).toEqual(first);
    }),
  );
});

test('two holders of one token are found out by the time each has refreshed twice', () => {
  const turns = fc.shuffledSubarray([0, 0, 1, 1], { minLength: 4 });
  fc.assert(
    fc.property(exchanges, turns, fc.integer({ min: MINUTE, max: DAY }), (steps, order, wait) => {
      const start = play(steps);
      const held = [start.held, start.held];
      let session: Rotation | null = start.session;
      for (const [turn, holder] of order.entries()) {
        session &&= rotate(session, held[holder]!, new Date(start.time + (turn + 1) * wait));
        held[holder] = session?.generation ?? 0;
      }
      expect(session).toBeNull();
    }),
  );
});

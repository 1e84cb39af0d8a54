import fc from 'fast-check';
import { expect, test } from 'vitest';
import { audiences, checkAudience, timesOf } from './rules';

const now = new Date('2027-03-10T15:00:00Z');
const none = { startsAt: null, endsAt: null, publishAt: null, pinned: false, pinnedUntil: null };
const inNewYork = (asked: Partial<Parameters<typeof timesOf>[0]>) =>
  timesOf({ ...none, ...asked }, 'America/New_York', now);

test('only the selection that the audience names is accepted, and never an empty one', () => {
  const ids = fc.array(fc.uuid(), { maxLength: 1 });
  const floors = fc.array(fc.integer(), { maxLength: 1 });
  const selections = fc.record({
    audience: fc.constantFrom(...audiences),
    floors,
    unitIds: ids,
    otherBuildingIds: ids,
  });
  const accepted = ['building 000', 'building 001', 'floors 100', 'units 010'];
  fc.assert(
    fc.property(selections, (selection) => {
      const { audience, floors, unitIds, otherBuildingIds } = selection;
      const shape = `${audience} ${floors.length}${unitIds.length}${otherBuildingIds.length}`;
      if (accepted.includes(shape)) expect(() => checkAudience(selection)).not.toThrow();
      else expect(() => checkAudience(selection)).toThrow(/^updates\.errors/);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test("a window across a clock change is on the building's clock, unless it names an offset", () => {
  expect(inNewYork({ startsAt: '2027-03-13T09:00', endsAt: '2027-03-14T09:00' })).toMatchObject({
    startsAt: new Date('2027-03-13T14:00Z'),
    endsAt: new Date('2027-03-14T13:00Z'),
  });
  expect(inNewYork({ publishAt: '2027-03-13T09:00:00Z' }).publishAt).toEqual(new Date('2027-03-13T09:00Z'));
});

test.each([
  [{}, '2027-03-17T15:00Z'],
  [{ startsAt: '2027-03-11T09:00', endsAt: '2027-03-11T12:00' }, '2027-03-11T17:00Z'],
  [{ startsAt: '2027-03-01T09:00', endsAt: '2027-03-01T12:00' }, '2027-03-17T15:00Z'],
  [{ publishAt: '2027-04-01T08:00' }, '2027-04-08T12:00Z'],
  [{ pinnedUntil: '2027-06-01T08:00' }, '2027-06-01T12:00Z'],
])('a pin with %o lapses at %s', (asked, lapses) => {
  expect(inNewYork({ ...asked, pinned: true }).pinnedUntil).toEqual(new Date(lapses));
});

test.each([
  [{ startsAt: '2027-03-11T09:00' }, 'half_window'],
  [{ endsAt: '2027-03-11T09:00' }, 'half_window'],
  [{ startsAt: '2027-03-11T09:00', endsAt: '2027-03-11T09:00' }, 'ends_too_soon'],
  [{ publishAt: '2027-03-10T09:59' }, 'time_passed'],
  [{ publishAt: '2027-03-12T09:00', pinned: true, pinnedUntil: '2027-03-11T09:00' }, 'pin_too_short'],
])('%o is refused as %s', (asked, code) => {
  expect(() => inNewYork(asked)).toThrow(code);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listedWordIn, mergeMessages, postingBar, type PostingFacts } from './rules';

const seeded = { seed: 6, numRuns: 200 };

test.each([
  ['Try CRYPTO!', 'crypto'],
  ['cryptó', 'crypto'],
  ['ｃｒｙｐｔｏ', 'crypto'],
  ['cry\u200bpto', 'crypto'],
  ['by wire-\ntransfer only', 'Wire transfer'],
  ['crypto🚀🚀', 'crypto'],
  ['$crypto', 'crypto'],
  ['for you🖕🏽', '🖕'],
  ['快来买比特币吧', '比特币'],
  ['what an a$$', 'a$$'],
  ['a cryptogram', undefined],
  ['wire the transfer', undefined],
  ['?!', undefined],
])('the word list, given %j, finds %s', (text, word) => {
  expect(listedWordIn(text, ['.*', 'crypto', 'Wire transfer', '🖕', '比特币', 'a$$'])).toBe(word);
});

const now = new Date('2027-03-01T12:00:00Z');
const free: PostingFacts = {
  kind: 'dm',
  open: true,
  blocking: false,
  rulesAccepted: true,
  suspendedUntil: null,
};

test.each<[Partial<PostingFacts>, string | null]>([
  [{}, null],
  [{ rulesAccepted: false }, 'rules_not_accepted'],
  [{ suspendedUntil: '2027-03-01T12:00:01Z', rulesAccepted: false }, 'suspended'],
  [{ suspendedUntil: '2027-03-01T12:00:00Z' }, null],
  [{ blocking: true }, 'blocking'],
  [{ kind: 'office', suspendedUntil: '2028-01-01T00:00:00Z', rulesAccepted: false }, null],
  [{ kind: 'office', open: false }, 'closed'],
])('writing with %j is barred by %s', (facts, bar) => {
  expect(postingBar({ ...free, ...facts }, now)).toBe(bar);
});

test('messages heard twice and out of order merge to the latest revision of each, newest first', () => {
  const histories = fc.array(fc.nat(3), { maxLength: 12 }).chain((revisions) => {
    const all = revisions.flatMap((last, position) =>
      Array.from({ length: last + 1 }, (_, revision) => ({ id: `m${position}`, position, revision })),
    );
    return fc.tuple(
      fc.constant(revisions),
      fc.shuffledSubarray([...all, ...all], { minLength: 2 * all.length }),
    );
  });
  fc.assert(
    fc.property(histories, ([revisions, heard]) => {
      expect(mergeMessages(heard)).toEqual(
        revisions.map((revision, position) => ({ id: `m${position}`, position, revision })).reverse(),
      );
    }),
    seeded,
  );
});

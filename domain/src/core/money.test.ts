import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, largestAmount, parseMoney, plainMoney } from './money';

const dollars = { currency: 'USD', locale: 'en-US' };
const euros = { currency: 'EUR', locale: 'de-DE' };
const yen = { currency: 'JPY', locale: 'en-US' };
const dinars = { currency: 'KWD', locale: 'en-US' };

test('amounts are written with the decimals of their currency', () => {
  expect(formatMoney(150_000, dollars)).toBe('$1,500.00');
  expect(formatMoney(150_000, yen)).toBe('¥150,000');
  expect([dollars, yen, dinars].map(({ currency }) => plainMoney(-1005, currency))).toEqual([
    '-10.05',
    '-1005',
    '-1.005',
  ]);
});

test.each([
  ['1500', dollars, 150_000],
  [' $1,024.10', dollars, 102_410],
  ['1,500', dollars, 150_000],
  ['19,99', dollars, 1999],
  ['.5', dollars, 50],
  ['1.500', dollars, null],
  ['12.345', dollars, null],
  ['1,5,0', dollars, null],
  ['-5', dollars, null],
  ['1e3', dollars, null],
  ['', dollars, null],
  ['1.500', euros, 150_000],
  ['1.500,5 €', euros, 150_050],
  ['1,500', euros, null],
  ['85,000', yen, 85_000],
  ['85.5', yen, null],
  ['1.500', dinars, 1500],
])('typed %j in %j is %s', (typed, coinage, cents) => {
  expect(parseMoney(typed, coinage)).toBe(cents);
});

test('an amount put in a field is read back as itself', () => {
  const place = fc.record({
    currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
    locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN'),
  });
  const amount = fc.oneof(fc.integer({ min: 0, max: 999_999 }), fc.integer({ min: 0, max: largestAmount }));
  fc.assert(
    fc.property(amount, place, (cents, coinage) => {
      expect(parseMoney(plainMoney(cents, coinage.currency), coinage)).toBe(cents);
    }),
    { seed: 5, numRuns: 500 },
  );
});

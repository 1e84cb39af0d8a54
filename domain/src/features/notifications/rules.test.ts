import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../core/calendar';
import { isWebPushAddress } from '../../core/push';
import { categories, categoriesFor, retryWait } from './rules';

test('waits never shrink, stay within an hour, and obey the service for up to a day', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), fc.nat(DAY), (attempts, asked) => {
      expect(retryWait(attempts + 1)).toBeGreaterThanOrEqual(retryWait(attempts));
      expect(retryWait(attempts)).toBeLessThanOrEqual(HOUR);
      expect(retryWait(attempts, asked)).toBeGreaterThanOrEqual(asked);
    }),
    { seed: 3 },
  );
  expect([retryWait(1), retryWait(2), retryWait(1, Infinity)]).toEqual([5000, 10_000, DAY]);
});

test('people are offered the categories that can reach them', () => {
  expect(categoriesFor(['resident'])).toEqual(categories);
  expect(categoriesFor(['former'])).toEqual(['rent']);
  expect(categoriesFor(['former', 'maintenance'])).toEqual(['requests', 'rent']);
  expect(categoriesFor(['manager'])).toEqual(['requests', 'moveIn', 'rent', 'community', 'office']);
  expect(categoriesFor([])).toEqual([]);
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/abc', true],
  ['https://wns2-by3p.notify.windows.com/w/?token=abc', true],
  ['https://web.push.apple.com/abc', true],
  ['http://fcm.googleapis.com/abc', false],
  ['https://fcm.googleapis.com:8443/abc', false],
  ['https://fcm.googleapis.com.example.com/abc', false],
  ['https://fcm.googleapis.com@example.com/abc', false],
  ['https://example.com/.push.apple.com/abc', false],
  ['https://example.com#.push.apple.com/abc', false],
])('%s is a Web Push address: %s', (address, allowed) => {
  expect(isWebPushAddress(address)).toBe(allowed);
});

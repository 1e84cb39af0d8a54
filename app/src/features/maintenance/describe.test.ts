import { expect, test } from '@jest/globals';
import { headline } from './describe';

test.each([
  ['No heat in the bedroom. The radiator is cold.', 'No heat in the bedroom'],
  ['Hello. The tap\nleaks.', 'Hello. The tap leaks'],
  ['The pipe drips about 1.5 litres a day', 'The pipe drips about 1.5 litres a day'],
  [
    'The oven door hinge is bent, so the door always stays ajar',
    'The oven door hinge is bent, so the door always…',
  ],
  ['💧'.repeat(60), `${'💧'.repeat(48)}…`],
])('%j is listed as %j', (description, expected) => {
  expect(headline({ description })).toBe(expected);
});

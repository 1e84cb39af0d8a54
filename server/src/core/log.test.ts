import { pino } from 'pino';
import { expect, test } from 'vitest';
import { logOptions } from './log';

test('an error is logged without the row or recipients that a library hung on it', () => {
  const lines = [];
  const cause = Object.assign(new Error('violates check constraint'), {
    code: '23514',
    detail: 'Failing row contains (my door code is 4471)',
    rejected: ['maya@example.com'],
  });
  pino(logOptions, { write: (line) => lines.push(line) }).error(
    { err: new Error('Failed', { cause }) },
    'Oh',
  );
  expect(JSON.parse(lines[0]).err.cause).toMatchObject({
    message: 'violates check constraint',
    code: '23514',
  });
  expect(lines[0]).not.toMatch(/door code|maya/);
});

test("a mail server's refusal is logged without the address that it quotes", () => {
  const lines = [];
  const err = new Error('550 5.1.1 <maya+home@example.com>: Recipient address rejected');
  pino(logOptions, { write: (line) => lines.push(line) }).warn({ err }, 'Oh');
  expect(JSON.parse(lines[0]).err).toMatchObject({
    message: '550 5.1.1 <[address]>: Recipient address rejected',
    stack: expect.stringContaining('node_modules/@vitest/'),
  });
  expect(lines[0]).not.toMatch(/maya|example\.com/);
});

test('a job that failed in several places logs each reason', () => {
  const lines = [];
  const err = new AggregateError([new Error('One'), new Error('Two')], 'Failed');
  pino(logOptions, { write: (line) => lines.push(line) }).warn({ err }, 'Oh');
  expect(JSON.parse(lines[0]).err.errors).toMatchObject([{ message: 'One' }, { message: 'Two' }]);
});

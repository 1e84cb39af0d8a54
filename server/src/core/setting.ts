import * as z from 'zod';

/** A setting with one message for every way in which it can be wrong. The value is never repeated. */
export function setting(expected: string, isValid: (value: string) => boolean): z.ZodString {
  return z.string(`is not set. It must be ${expected}.`).refine(isValid, `must be ${expected}.`);
}

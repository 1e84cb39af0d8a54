import type * as z from 'zod';
import { type Phrase, Refusal } from './refusal';
import { isTextKey } from './text';

const mostFieldsNamed = 20;

function describe(issue: z.core.$ZodIssue): Phrase {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return { key: 'fields.required' };
  if (isTextKey(issue.message)) return { key: issue.message };
  switch (issue.code) {
    case 'too_small': {
      const values = { limit: Number(issue.minimum) };
      if (issue.origin === 'string') return { key: 'fields.tooShort', values };
      return { key: issue.origin === 'array' ? 'fields.tooFew' : 'fields.tooSmall', values };
    }
    case 'too_big': {
      const values = { limit: Number(issue.maximum) };
      if (issue.origin === 'string') return { key: 'fields.tooLong', values };
      return { key: issue.origin === 'array' ? 'fields.tooMany' : 'fields.tooBig', values };
    }
    case 'invalid_value':
      return { key: 'fields.choice' };
    case 'invalid_type':
      return {
        key: issue.expected === 'number' || issue.expected === 'int' ? 'fields.number' : 'fields.invalid',
      };
    default:
      return { key: 'fields.invalid' };
  }
}

/** Parses `input`, or throws a refusal that names each field at fault. Forms and the server both use it. */
export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const fields = new Map<string, Phrase>();
  for (const issue of result.error.issues) {
    const name = issue.path.join('.') || 'body';
    if (!fields.has(name)) fields.set(name, describe(issue));
    if (fields.size === mostFieldsNamed) break;
  }
  throw new Refusal(400, 'errors.invalid', { fields: Object.fromEntries(fields) });
}

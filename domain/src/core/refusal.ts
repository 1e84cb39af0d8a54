import * as z from 'zod';
import type { TextKey, TextValues, Translate } from './text';

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export interface Phrase {
  key: TextKey;
  values?: TextValues;
}

interface Details {
  values?: TextValues;
  /** The input at fault, so that a form shows the message beside it. */
  field?: string;
  fields?: Record<string, Phrase>;
}

/** An expected "no". The last part of its catalogue key is the `code` that programs see. */
export class Refusal extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503,
    readonly key: TextKey,
    readonly details: Details = {},
  ) {
    super(key);
  }

  toBody(t: Translate): ErrorBody {
    const { values, field, fields = field && { [field]: { key: this.key, values } } } = this.details;
    const named = Object.entries(fields || {}).map(
      ([name, { key, values }]) => [name, t(key, values)] as const,
    );
    return {
      code: this.key.slice(this.key.lastIndexOf('.') + 1),
      message: t(this.key, values),
      ...(named.length > 0 && { fields: Object.fromEntries(named) }),
    };
  }
}

/** A missing row and someone else's row get this same answer. */
export function notFound(field: string): Refusal {
  return new Refusal(404, 'errors.not_found', { field });
}

export function found<Row>(row: Row | null | undefined, field: string): Row {
  if (row === null || row === undefined) throw notFound(field);
  return row;
}

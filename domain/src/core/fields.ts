import * as z from 'zod';
import type { TextKey } from './text';

/** Names a catalogue entry as a check's message. */
export function says(key: TextKey): { error: string } {
  return { error: key };
}

export const id = z.uuid().toLowerCase();

// PostgreSQL stores neither NUL nor half a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/u;
const invisible = /^[\s\p{Cc}\p{Cf}]*$/u;
const storable = z
  .string()
  .refine((value) => !unstorable.test(value), says('fields.characters'))
  .overwrite((value) => (invisible.test(value) ? '' : value));

// Later checks never meet huge text, on which a pattern that backtracks would hold up the server.
const thenStop = { abort: true };

/** Text that may span lines. */
export function paragraph(min: number, max: number): z.ZodString {
  return storable.trim().min(min).max(max, thenStop);
}

/** Text on one line: pasted line breaks and runs of spaces become one space. */
export function line(min: number, max: number): z.ZodString {
  return storable
    .overwrite((value) => value.replace(/[\s\p{Cc}]+/gu, ' '))
    .trim()
    .min(min)
    .max(max, thenStop);
}

/** A field of an edit: left out it keeps its value, and null or blank clears it. */
export function clearable<Value, Input>(
  field: z.ZodType<Value, Input>,
): z.ZodOptional<z.ZodType<Value | null, Input | '' | null>> {
  const blankToNull = (value: Input | '' | null): unknown =>
    typeof value === 'string' && value.trim() === '' ? null : value;
  return z.preprocess(blankToNull, field.nullable()).optional();
}

/** A field that may be left out, null or blank, all of which mean "none". */
export function optional<Value, Input>(
  field: z.ZodType<Value, Input>,
): z.ZodDefault<ReturnType<typeof clearable<Value, Input>>> {
  return clearable(field).default(null as never);
}

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, thenStop)
  .check(z.regex(z.regexes.html5Email, says('fields.email')))
  .refine((value) => /@.+\./.test(value), says('fields.email'));

export const phone = line(1, 32).refine(
  (value) => /^\+?[\d\s().\-–/]+((x|ext\.?) ?\d+)?$/i.test(value) && value.replace(/\D/g, '').length >= 3,
  says('fields.phone'),
);

/** A day on the building's calendar, as `2027-01-31`. */
export const calendarDate = z.iso
  .date(says('fields.date'))
  .refine((value) => value >= '1900' && value < '2200', says('fields.date'));

/** A time on the building's clock, as `14:30`. */
export const clockTime = z.iso.time({ precision: -1, ...says('fields.time') });

/** A moment, as the API answers it: UTC with milliseconds. */
export const instant = z.iso.datetime({ precision: 3 });

export const done = z.object({ ok: z.boolean() });

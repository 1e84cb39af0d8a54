import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { calendarDate, id, instant, line, optional } from '../../core/fields';
import { page, pageQuery } from '../../core/page';
import { fields, importKinds } from './columns';

export const importOptions = z.object({
  kind: z.enum(importKinds),
  /** Overrides what the headings suggest. A blank column leaves the field out. */
  columns: z
    .array(z.object({ field: z.enum(fields), column: line(0, 120) }))
    .max(fields.length)
    .default([]),
  /** For charges with no due date of their own. For a roster, when its rents are first due. */
  due: optional(calendarDate),
  answers: z
    .array(z.object({ key: line(1, 160), value: line(1, 120) }))
    .max(5000)
    .default([]),
});
export type ImportOptions = z.output<typeof importOptions>;

const question = z.object({
  key: z.string(),
  line: z.int(),
  message: z.string(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
  answer: z.string().nullable(),
});
export type Question = z.infer<typeof question>;

const chargeRow = z.object({
  line: z.int(),
  unit: z.string(),
  description: z.string(),
  period: z.string(),
  dueDate: calendarDate,
  amountCents: z.int(),
  flag: z.enum(['imported', 'charged', 'scheduled', 'twin', 'turnover', 'unitAbove']).nullable(),
});
export type ChargeRow = z.infer<typeof chargeRow>;

const rosterRow = z.object({
  line: z.int(),
  unit: z.string(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  rentCents: z.int().nullable(),
  flag: z.enum(['known', 'roommate', 'newUnit']).nullable(),
});
export type RosterRow = z.infer<typeof rosterRow>;

/** What an import adds. The total is of its charges, or of a roster's monthly rents. */
const tally = z.object({
  charges: z.int(),
  units: z.int(),
  tenancies: z.int(),
  invites: z.int(),
  schedules: z.int(),
  totalCents: z.int(),
});
export type Tally = z.infer<typeof tally>;

const preview = z.object({
  fileName: z.string(),
  headings: z.array(z.string()),
  columns: z.array(z.object({ field: z.enum(fields), column: z.string() })),
  /** Whether the option `due` bears on this file. */
  takesDue: z.boolean(),
  /** Each list stops at a few hundred, flagged rows first; `counts` has their full lengths. */
  rows: z.array(z.union([chargeRow, rosterRow])),
  skipped: z.array(z.object({ line: z.int(), reason: z.string() })),
  problems: z.array(z.object({ line: z.int(), message: z.string() })),
  questions: z.array(question),
  counts: z.object({ rows: z.int(), skipped: z.int(), problems: z.int(), unanswered: z.int() }),
  adds: tally,
});
export type Preview = z.infer<typeof preview>;

const pastImport = z.object({
  id,
  kind: z.enum(importKinds),
  fileName: z.string(),
  added: tally,
  /** Null for the command line. */
  byName: z.string().nullable(),
  createdAt: instant,
  undoneAt: instant.nullable(),
});
export type PastImport = z.infer<typeof pastImport>;

const managing = { method: 'POST', access: 'rent.manage' } as const;

export const importsApi = {
  upload: endpoint({
    ...managing,
    summary: 'Upload a CSV or .xlsx file, which its uploader can preview and import for a day',
    path: `${M}/import-drafts`,
    upload: true,
    output: z.object({ id }),
  }),
  preview: endpoint({
    ...managing,
    summary: 'Say what importing a file would add, skip and ask. Nothing is stored.',
    path: `${M}/import-drafts/{draftId}/preview`,
    body: importOptions,
    output: preview,
  }),
  run: endpoint({
    ...managing,
    summary: 'Import a file, all or nothing. What an earlier import added is not added again.',
    path: `${M}/import-drafts/{draftId}/import`,
    body: importOptions,
    output: z.object({ id: id.nullable(), added: tally }),
    topics: ['imports', 'charges', 'units'],
  }),
  list: endpoint({
    summary: "The building's imports, newest first",
    method: 'GET',
    path: `${M}/imports`,
    access: 'rent.manage',
    query: pageQuery,
    output: page(pastImport),
    topics: ['imports'],
  }),
  undo: endpoint({
    ...managing,
    summary: 'Void every charge of an import, unless one has a payment',
    path: `${M}/imports/{importId}/undo`,
    output: z.object({ voided: z.int() }),
    topics: ['imports', 'charges'],
  }),
};

import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { calendarDate, clockTime, done, id, instant, line, optional, paragraph } from '../../core/fields';
import { storedFile } from '../../core/files';
import { page, pageQuery } from '../../core/page';
import { stepStatuses, stepTypes } from './rules';

const step = z.object({
  id,
  title: z.string(),
  body: z.string(),
  type: z.enum(stepTypes),
  required: z.boolean(),
});
export type Step = z.infer<typeof step>;

/** Once a step is submitted, its title and body are the words that the resident saw. */
const checklistStep = step.extend({
  status: z.enum(stepStatuses),
  /** Changes whenever the manager rewords the step. */
  version: z.int(),
  submissionId: id.nullable(),
  value: z.string().nullable(),
  file: storedFile.nullable(),
  rejectReason: z.string().nullable(),
  submittedAt: instant.nullable(),
  slot: z.object({ id, startsAt: instant, endsAt: instant }).nullable(),
});
export type ChecklistStep = z.infer<typeof checklistStep>;

const checklist = z.object({ moveInComplete: z.boolean(), steps: z.array(checklistStep) });
export type Checklist = z.infer<typeof checklist>;

/** Empty once the move-in is complete. */
export const moveInCard = z.array(checklistStep.pick({ title: true, required: true, status: true }));
export type MoveInCard = z.infer<typeof moveInCard>;

const slot = z.object({
  id,
  startsAt: instant,
  endsAt: instant,
  placesLeft: z.int(),
  /** Empty for a resident. */
  unitLabels: z.array(z.string()),
});
export type Slot = z.infer<typeof slot>;

const person = z.object({ id, name: z.string(), unitLabel: z.string(), startsOn: z.iso.date() });
const moveInSummary = person.extend({ done: z.int(), total: z.int(), toReview: z.int() });
export type MoveInSummary = z.infer<typeof moveInSummary>;

const moveIn = checklist.extend({ ...person.shape, hasLeft: z.boolean() });
export type MoveIn = z.infer<typeof moveIn>;

export const moveInFilters = ['review', 'open', 'finished', 'left'] as const;
export type MoveInFilter = (typeof moveInFilters)[number];

const wording = z.object({ title: line(1, 120), body: paragraph(0, 10_000), required: z.boolean() });

const ownStep = `${M}/move-in/steps/{stepId}` as const;
const steps = `${M}/move-in-steps` as const;
const oneStep = `${steps}/{stepId}` as const;
const moveIns = `${M}/move-ins` as const;
const submission = `${M}/move-in-submissions/{submissionId}` as const;

const topics = ['moveIn'] as const;
const own = { access: 'moveIn.own', output: checklist, topics } as const;
const read = { method: 'GET', access: 'moveIn.manage', topics } as const;
const action = { method: 'POST', access: 'moveIn.manage', output: done, topics } as const;

export const moveInApi = {
  checklist: endpoint({ ...own, summary: "One's own move-in steps", method: 'GET', path: `${M}/move-in` }),
  submit: endpoint({
    ...own,
    summary:
      'Submit a step: text for an info step, a file for an upload, the version read for an acknowledgement',
    method: 'POST',
    path: `${ownStep}/submission`,
    body: z.object({
      value: optional(paragraph(1, 2000)),
      fileKey: optional(id),
      version: optional(z.int().min(1).max(1_000_000)),
    }),
  }),
  pickSlot: endpoint({
    ...own,
    summary: "Pick or change the household's time for a slot step",
    method: 'POST',
    path: `${ownStep}/slot`,
    body: z.object({ slotId: id }),
  }),
  slots: endpoint({
    ...read,
    summary:
      "The times of a slot step that have not ended. Residents get those from their tenancy's first day.",
    path: `${oneStep}/slots`,
    access: 'moveIn.read',
    output: z.object({ items: z.array(slot) }),
  }),

  steps: endpoint({
    ...read,
    summary: "The building's steps, in order",
    path: steps,
    output: z.object({ items: z.array(step) }),
  }),
  addStep: endpoint({
    ...action,
    summary: 'Add a step at the end',
    path: steps,
    body: wording.extend({ type: z.enum(stepTypes) }),
    output: z.object({ id }),
  }),
  addStarterSteps: endpoint({
    ...action,
    summary: 'Fill an empty list with the starter steps',
    path: `${steps}/starter`,
  }),
  editStep: endpoint({
    ...action,
    summary: 'Reword a step. What was already submitted keeps its words.',
    method: 'PUT',
    path: oneStep,
    body: wording,
  }),
  moveStep: endpoint({
    ...action,
    summary: 'Move a step one place earlier or later',
    path: `${oneStep}/move`,
    body: z.object({ direction: z.enum(['earlier', 'later']) }),
  }),
  removeStep: endpoint({
    ...action,
    summary: 'Take a step off the list. What was submitted stays on record, and coming times are cancelled.',
    method: 'DELETE',
    path: oneStep,
  }),
  addSlots: endpoint({
    ...action,
    summary: "Offer a time on each day of a range, on the building's clock",
    path: `${oneStep}/slots`,
    body: z.object({
      firstDate: calendarDate,
      lastDate: optional(calendarDate),
      startTime: clockTime,
      endTime: clockTime,
      capacity: z.int().min(1).max(100),
    }),
  }),
  removeSlot: endpoint({
    ...action,
    summary: 'Withdraw a time. Households that held it are asked to pick another.',
    method: 'DELETE',
    path: `${M}/move-in-slots/{slotId}`,
  }),

  list: endpoint({
    ...read,
    summary: "Residents' move-ins: those to review with the longest wait first, the others by unit",
    path: moveIns,
    query: pageQuery.extend({ status: z.enum(moveInFilters).default('review') }),
    output: page(moveInSummary),
  }),
  counts: endpoint({
    ...read,
    summary: 'How many residents have a step to review',
    path: `${M}/move-in-counts`,
    output: z.object({ review: z.int() }),
  }),
  get: endpoint({
    ...read,
    summary: "One resident's move-in",
    path: `${moveIns}/{memberId}`,
    output: moveIn,
  }),
  approve: endpoint({ ...action, summary: 'Approve a submitted step', path: `${submission}/approve` }),
  reject: endpoint({
    ...action,
    summary: 'Send a submitted step back, with a reason',
    path: `${submission}/reject`,
    body: z.object({ reason: paragraph(1, 500) }),
  }),
  waive: endpoint({
    ...action,
    summary: 'Excuse one resident from a step',
    path: `${moveIns}/{memberId}/steps/{stepId}/waive`,
  }),
  markMovedIn: endpoint({
    ...action,
    summary: 'Finish a move-in without its remaining steps',
    path: `${moveIns}/{memberId}/finish`,
  }),
  markAllMovedIn: endpoint({
    ...action,
    summary: 'The same for every resident, joined or invited, whose tenancy started on or before a date',
    path: `${moveIns}/finish`,
    body: z.object({ startedBy: calendarDate }),
    output: z.object({ count: z.int() }),
  }),
};

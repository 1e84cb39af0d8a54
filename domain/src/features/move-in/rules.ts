import { addDays, DAY, momentAt } from '../../core/calendar';
import { Refusal } from '../../core/refusal';
import type { Span } from '../../core/slots';

export const stepTypes = ['acknowledge', 'upload', 'info', 'slot'] as const;
export const stepStatuses = ['pending', 'submitted', 'approved', 'rejected', 'waived'] as const;
export type StepType = (typeof stepTypes)[number];
export type StepStatus = (typeof stepStatuses)[number];

export const mostSteps = 30;
const mostComingSlots = 200;
export const daysKeptAfterMoveOut = 90;

/** The list that a building can start from. Its words are under `moveIn.starter`. */
export const starterSteps = [
  { name: 'rules', type: 'acknowledge', required: true },
  { name: 'contact', type: 'info', required: true },
  { name: 'identity', type: 'upload', required: true },
  { name: 'insurance', type: 'upload', required: true },
  { name: 'time', type: 'slot', required: false },
  { name: 'pets', type: 'info', required: false },
] as const;

interface Standing {
  required: boolean;
  status: StepStatus;
}

export function isDone(status: StepStatus): boolean {
  return status === 'approved' || status === 'waived';
}

export function awaitsResident(status: StepStatus): boolean {
  return status === 'pending' || status === 'rejected';
}

/** The earlier required step that must be submitted before `step` can be. */
export function blockerOf<Step extends Standing>(
  { steps, moveInComplete }: { steps: readonly Step[]; moveInComplete: boolean },
  step: Step,
): Step | undefined {
  if (moveInComplete || !awaitsResident(step.status)) return undefined;
  return steps
    .slice(0, steps.indexOf(step))
    .find(({ required, status }) => required && awaitsResident(status));
}

export interface Progress<Step> {
  done: number;
  total: number;
  finished: boolean;
  /** Absent while everything that counts is with the office. */
  next: Step | undefined;
}

/** The required steps count; in a list with none, they all do. An empty list finishes nobody. */
export function progressOf<Step extends Standing>(steps: readonly Step[]): Progress<Step> {
  const required = steps.filter((step) => step.required);
  const counted = required.length > 0 ? required : steps;
  const done = counted.filter(({ status }) => isDone(status)).length;
  return {
    done,
    total: counted.length,
    finished: done > 0 && done === counted.length,
    next: counted.find(({ status }) => awaitsResident(status)),
  };
}

/** A household may pick a time, and change it until that time begins. */
export function canPickSlot(step: { status: StepStatus; slot: Span | null }, now: Date): boolean {
  return step.slot ? step.slot.startsAt > now.toISOString() : awaitsResident(step.status);
}

interface SlotPlan {
  firstDate: string;
  lastDate: string | null;
  startTime: string;
  endTime: string;
}

/** One slot a day, on the building's clock. */
export function plannedSlots(
  { firstDate, lastDate, startTime, endTime }: SlotPlan,
  timezone: string,
): Span[] {
  const days = (Date.parse(lastDate ?? firstDate) - Date.parse(firstDate)) / DAY + 1;
  if (days < 1) throw new Refusal(422, 'moveIn.errors.dates_reversed', { field: 'lastDate' });
  checkSlotCount(days);
  const slots = Array.from({ length: days }, (_, day) => ({
    startsAt: momentAt(timezone, addDays(firstDate, day), startTime).toISOString(),
    endsAt: momentAt(timezone, addDays(firstDate, day), endTime).toISOString(),
  }));
  if (slots.some(({ startsAt, endsAt }) => endsAt <= startsAt)) {
    throw new Refusal(422, 'moveIn.errors.times_reversed', { field: 'endTime' });
  }
  return slots;
}

export function checkSlotCount(count: number): void {
  if (count <= mostComingSlots) return;
  throw new Refusal(422, 'moveIn.errors.too_many_slots', {
    field: 'lastDate',
    values: { limit: mostComingSlots },
  });
}

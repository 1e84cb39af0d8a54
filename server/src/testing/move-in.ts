import assert from 'node:assert/strict';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { type ChecklistStep, moveInApi as api } from '@resident/domain/features/move-in/contract';
import type { StepType } from '@resident/domain/features/move-in/rules';
import type { Client } from './client';
import type { TestBuilding } from './people';

/** Adds a required step, and gives its path parameters. */
export async function addStep(
  manager: Client,
  type: StepType,
  fields: { title?: string; body?: string; required?: boolean } = {},
): Promise<{ stepId: string }> {
  const { id } = await manager.call(api.addStep, {
    body: { type, title: type, body: '', required: true, ...fields },
  });
  return { stepId: id };
}

/** Offers a morning some days ahead, later than any offered so far, and gives its id. */
export async function addSlot(
  { world, timezone }: TestBuilding,
  manager: Client,
  params: { stepId: string },
  { inDays = 3, capacity = 1 } = {},
): Promise<{ slotId: string }> {
  const firstDate = addDays(dateIn(timezone, world.now()), inDays);
  await manager.call(api.addSlots, {
    params,
    body: { firstDate, startTime: '09:00', endTime: '12:00', capacity },
  });
  const slot = (await manager.call(api.slots, { params })).items.at(-1);
  assert(slot);
  return { slotId: slot.id };
}

export async function stepOf(resident: Client, { stepId }: { stepId: string }): Promise<ChecklistStep> {
  const step = (await resident.call(api.checklist)).steps.find(({ id }) => id === stepId);
  assert(step);
  return step;
}

/** Submits a step, and gives the path parameters of its review. */
export async function submitStep(
  resident: Client,
  params: { stepId: string },
  body: { value?: string; fileKey?: string; version?: number } = { value: 'An answer' },
): Promise<{ submissionId: string }> {
  const { steps } = await resident.call(api.submit, { params, body });
  const submissionId = steps.find(({ id }) => id === params.stepId)?.submissionId;
  assert(submissionId);
  return { submissionId };
}

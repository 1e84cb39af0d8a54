import type { BodyOf } from '@resident/domain/core/endpoint';
import { found, Refusal } from '@resident/domain/core/refusal';
import { slotObstacle, slotRefusal } from '@resident/domain/core/slots';
import { type ChecklistStep, moveInApi } from '@resident/domain/features/move-in/contract';
import { awaitsResident, blockerOf, canPickSlot } from '@resident/domain/features/move-in/rules';
import { attachFiles } from '../../core/files/attachments';
import { type ActorWork, type Handler, quickRead } from '../../core/http/handler';
import { holdTenancy } from '../portfolio/surface';
import { documents } from './files';
import { tellBooked, tellSubmitted } from './notices';
import { announceToManagers, recordFinishes, replaceSubmission, writeInTurn } from './progress';
import { ownChecklist, slotList } from './queries';

/** The actor's step, unless an earlier one must come first. */
async function reachStep({ ask }: ActorWork, stepId: string): Promise<ChecklistStep> {
  const checklist = await ask(ownChecklist, {});
  const step = found(
    checklist.steps.find(({ id }) => id === stepId),
    'stepId',
  );
  const blocker = blockerOf(checklist, step);
  if (blocker) throw new Refusal(409, 'moveIn.errors.step_blocked', { values: { title: blocker.title } });
  return step;
}

const answerFields = { acknowledge: 'version', upload: 'fileKey', info: 'value' } as const;

function checkAnswer(step: ChecklistStep, answer: BodyOf<typeof moveInApi.submit>): void {
  if (step.type === 'slot') throw new Refusal(422, 'moveIn.errors.wrong_step_type');
  if (!awaitsResident(step.status)) throw new Refusal(409, 'moveIn.errors.step_closed');
  const expected = answerFields[step.type];
  if (answer[expected] === null) throw new Refusal(400, 'fields.required', { field: expected });
  const stray = Object.values(answerFields).find((field) => field !== expected && answer[field] !== null);
  if (stray) throw new Refusal(422, 'moveIn.errors.wrong_step_type', { field: stray });
  if (step.type === 'acknowledge' && answer.version !== step.version) {
    throw new Refusal(409, 'moveIn.errors.step_reworded');
  }
}

export const handlers: Handler[] = [
  quickRead(moveInApi.checklist, ({ ask }) => ask(ownChecklist, {})),

  quickRead(moveInApi.slots, async ({ ask, params: { stepId }, now }) =>
    found(await ask(slotList, { stepId, now }), 'stepId'),
  ),

  writeInTurn(moveInApi.submit, async (work, { params, body }) => {
    const { actor, now } = work;
    const { value, fileKey } = body;
    const step = await reachStep(work, params.stepId);
    checkAnswer(step, body);
    await attachFiles(work, documents, actor.membershipId, {
      keys: fileKey ? [fileKey] : [],
      field: 'fileKey',
    });
    await replaceSubmission(work, actor.membershipId, step, {
      status: 'submitted',
      value,
      fileKey,
      submittedAt: now,
    });
    await tellSubmitted(work, step.title);
    work.announce({ userId: actor.userId }, 'moveIn');
    announceToManagers(work, actor.buildingId);
    return work.ask(ownChecklist, {});
  }),

  writeInTurn(moveInApi.pickSlot, async (work, { params: { stepId }, body: { slotId } }) => {
    const { db, actor, ask, now } = work;
    const { buildingId } = actor;
    const { tenancyId } = await holdTenancy(db, actor, found(actor.tenancyId, 'membershipId'));
    const step = await reachStep(work, stepId);
    const offered = found(await ask(slotList, { stepId, now }), 'stepId').items;
    const slot = found(
      offered.find(({ id }) => id === slotId),
      'slotId',
    );
    if (step.slot?.id === slotId) return ask(ownChecklist, {});
    if (!canPickSlot(step, now))
      throw new Refusal(409, `moveIn.errors.${step.slot ? 'slot_begun' : 'step_closed'}`);
    const obstacle = slotObstacle(slot, now);
    if (obstacle) throw slotRefusal(obstacle, 'slotId');

    await db
      .insertInto('move_in_bookings')
      .values({ tenancyId, stepId, slotId })
      .onConflict((conflict) => conflict.columns(['tenancyId', 'stepId']).doUpdateSet({ slotId }))
      .execute();
    await recordFinishes(work, { buildingId, tenancyId });
    await tellBooked(work, tenancyId, step, slot.startsAt);
    work.announce({ tenancyId }, 'moveIn');
    announceToManagers(work, buildingId);
    return ask(ownChecklist, {});
  }),
];

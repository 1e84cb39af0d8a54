import { randomUUID } from 'node:crypto';
import { found, Refusal } from '@resident/domain/core/refusal';
import { overlaps, slotRefusal } from '@resident/domain/core/slots';
import { moveInApi } from '@resident/domain/features/move-in/contract';
import { checkSlotCount, mostSteps, plannedSlots } from '@resident/domain/features/move-in/rules';
import { sql } from 'kysely';
import { buildingTranslator } from '../../core/building-text';
import { type ActorWork, type Handler, quickRead } from '../../core/http/handler';
import { tellCancelled } from './notices';
import { announceToBuilding, recordFinishes, writeInTurn } from './progress';
import { slotList, stepList, stepOfBuilding } from './queries';
import { appendSteps, starterList } from './steps';

/** Finishes are recorded before a change, so that it reopens none, and after, since it may bring some. */
async function changeSteps(
  work: ActorWork,
  action: 'step_added' | 'starter_added' | 'step_edited' | 'step_removed' | 'slot_withdrawn',
  subjectId: string,
  change: () => Promise<unknown>,
): Promise<{ ok: boolean }> {
  const { buildingId } = work.actor;
  await recordFinishes(work, { buildingId });
  await change();
  await recordFinishes(work, { buildingId });
  await work.audit({ by: work.actor, buildingId, action: `move_in.${action}`, subjectId });
  announceToBuilding(work);
  return { ok: true };
}

export const stepHandlers: Handler[] = [
  quickRead(moveInApi.steps, async ({ ask }) => ({ items: await ask(stepList, {}) })),

  writeInTurn(moveInApi.addStep, async (work, { body }) => {
    if ((await work.ask(stepList, {})).length >= mostSteps) {
      throw new Refusal(409, 'moveIn.errors.too_many_steps', { values: { limit: mostSteps } });
    }
    const id = randomUUID();
    await changeSteps(work, 'step_added', id, () =>
      appendSteps(work, work.actor.buildingId, [{ ...body, id }]),
    );
    return { id };
  }),

  writeInTurn(moveInApi.addStarterSteps, async (work) => {
    if ((await work.ask(stepList, {})).length > 0) throw new Refusal(409, 'moveIn.errors.has_steps');
    const { buildingId } = work.actor;
    const t = await buildingTranslator(work.db, buildingId);
    return changeSteps(work, 'starter_added', buildingId, () =>
      appendSteps(work, buildingId, starterList(t)),
    );
  }),

  writeInTurn(moveInApi.editStep, async (work, { params, body }) => {
    const step = found(await work.ask(stepOfBuilding, params), 'stepId');
    const reworded = step.title !== body.title || step.body !== body.body;
    return changeSteps(work, 'step_edited', step.id, () =>
      work.db
        .updateTable('move_in_steps')
        .set((eb) => ({ ...body, version: eb('version', '+', reworded ? 1 : 0) }))
        .where('id', '=', step.id)
        .execute(),
    );
  }),

  writeInTurn(moveInApi.moveStep, async (work, { params, body }) => {
    const step = found(await work.ask(stepOfBuilding, params), 'stepId');
    const order = (await work.ask(stepList, {})).map(({ id }) => id);
    const neighbourId = order[order.indexOf(step.id) + (body.direction === 'earlier' ? -1 : 1)];
    if (neighbourId === undefined) return { ok: true };
    const pair = [step.id, neighbourId];
    await sql`
      update move_in_steps s set position = other.position from move_in_steps other
      where s.id = any(${pair}) and other.id = any(${pair}) and other.id <> s.id`.execute(work.db);
    announceToBuilding(work);
    return { ok: true };
  }),

  writeInTurn(moveInApi.removeStep, async (work, { params }) => {
    const { db } = work;
    const { id } = found(await work.ask(stepOfBuilding, params), 'stepId');
    return changeSteps(work, 'step_removed', id, async () => {
      await tellCancelled(work, { 's.id': id });
      await db.deleteFrom('move_in_slots').where('stepId', '=', id).execute();
      await db.updateTable('move_in_steps').set({ removed: true }).where('id', '=', id).execute();
    });
  }),

  writeInTurn(moveInApi.addSlots, async (work, { params, body }) => {
    const { db, actor, ask, now } = work;
    const { id: stepId, type } = found(await ask(stepOfBuilding, params), 'stepId');
    if (type !== 'slot') throw new Refusal(422, 'moveIn.errors.wrong_step_type');
    const planned = plannedSlots(body, actor.timezone);
    const offered = found(await ask(slotList, { stepId, now }), 'stepId').items;
    checkSlotCount(offered.length + planned.length);
    if (planned.some(({ startsAt }) => new Date(startsAt) <= now)) throw slotRefusal('past', 'firstDate');
    if (planned.some((slot) => offered.some((other) => overlaps(slot, other)))) {
      throw new Refusal(409, 'moveIn.errors.slots_overlap', { field: 'startTime' });
    }
    const rows = planned.map(({ startsAt, endsAt }) => ({
      stepId,
      capacity: body.capacity,
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
    }));
    await db.insertInto('move_in_slots').values(rows).execute();
    announceToBuilding(work);
    return { ok: true };
  }),

  writeInTurn(moveInApi.removeSlot, async (work, { params: { slotId } }) => {
    const { db, actor, now } = work;
    const slot = await db
      .selectFrom('move_in_slots as slot')
      .innerJoin('move_in_steps as s', 's.id', 'slot.stepId')
      .select('slot.id')
      .where((eb) => eb.and({ 'slot.id': slotId, 's.buildingId': actor.buildingId }))
      .where('slot.endsAt', '>', now)
      .executeTakeFirst();
    found(slot, 'slotId');
    return changeSteps(work, 'slot_withdrawn', slotId, async () => {
      await tellCancelled(work, { 'slot.id': slotId });
      await db.deleteFrom('move_in_slots').where('id', '=', slotId).execute();
    });
  }),
];

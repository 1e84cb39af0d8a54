import { addDays, dateIn } from '@resident/domain/core/calendar';
import { filesApi } from '@resident/domain/core/files';
import { moveInApi as api } from '@resident/domain/features/move-in/contract';
import type { StepType } from '@resident/domain/features/move-in/rules';
import { pdf } from '../images';
import { addSlot, addStep, submitStep } from '../move-in';
import { type FeatureScenes, scene } from '../scene';
import { managers, type Part, residents, type Stage } from '../stage';

const involved = [...residents, ...managers] as const;
const ownerAndManagers = ['resident', ...managers] as const;
const everyManager = [...managers, 'otherManager'] as const;
const wording = { title: 'Keys', body: 'Sign for your keys.', required: false };

/** Takes the steps off the lists, which have a limit. */
async function clearSteps({ world, cast }: Stage): Promise<void> {
  const buildings = world.db
    .selectFrom('memberships')
    .select('buildingId')
    .where('id', 'in', [cast.manager.membershipId, cast.otherManager.membershipId]);
  await world.db
    .updateTable('move_in_steps')
    .set({ removed: true })
    .where('buildingId', 'in', buildings)
    .execute();
}

/** Optional, so that it shows also to someone who has finished. */
async function freshStep(stage: Stage, type: StepType): Promise<{ stepId: string }> {
  await clearSteps(stage);
  const params = await addStep(stage.cast.manager, type, { required: false });
  stage.hide(params.stepId, involved);
  return params;
}

/** Late enough for the next tenant too. */
async function freshSlot(stage: Stage): Promise<{ stepId: string; slotId: string }> {
  const step = await freshStep(stage, 'slot');
  return { ...step, ...(await addSlot(stage.building, stage.cast.manager, step, { inDays: 31 })) };
}

async function submitted(stage: Stage): Promise<{ submissionId: string }> {
  const value = stage.marker('move-in answer', ownerAndManagers);
  return submitStep(stage.cast.resident, await freshStep(stage, 'info'), { value });
}

async function uploaded(stage: Stage, part: Part): Promise<string> {
  return stage.hide((await stage.cast[part].upload(pdf, 'policy.pdf')).key, [part, ...managers]);
}

export const moveIn: FeatureScenes = {
  async furnish(stage) {
    await submitted(stage);
    const step = await freshStep(stage, 'info');
    for (const part of ['previousTenant', 'removedMember'] as const) {
      await submitStep(stage.cast[part], step, {
        value: stage.hide(`Answer of ${part}`, [part, ...managers]),
      });
    }
  },
  scenes: [
    scene(api.checklist, { allowed: residents }),
    scene(api.submit, {
      allowed: residents,
      hints: ownerAndManagers,
      prepare: async (stage, caller) => ({
        params: await freshStep(stage, 'upload'),
        body: { fileKey: await uploaded(stage, caller) },
      }),
    }),
    scene(api.pickSlot, {
      allowed: residents,
      hints: ownerAndManagers,
      async prepare(stage) {
        const { stepId, slotId } = await freshSlot(stage);
        return { params: { stepId }, body: { slotId } };
      },
    }),
    scene(api.slots, { allowed: involved, prepare: async (stage) => ({ params: await freshSlot(stage) }) }),
    scene(filesApi.download, {
      about: 'of a moveIn. document',
      allowed: ownerAndManagers,
      async prepare(stage) {
        const fileKey = await uploaded(stage, 'resident');
        await submitStep(stage.cast.resident, await freshStep(stage, 'upload'), { fileKey });
        return { params: { fileKey } };
      },
    }),

    scene(api.steps, { allowed: everyManager }),
    scene(api.addStep, {
      allowed: everyManager,
      hints: involved,
      prepare: () => ({ body: { ...wording, type: 'info' as const } }),
    }),
    scene(api.addStarterSteps, {
      allowed: everyManager,
      hints: involved,
      prepare: (stage) => clearSteps(stage).then(() => ({})),
    }),
    scene(api.editStep, {
      allowed: managers,
      hints: involved,
      prepare: async (stage) => ({ params: await freshStep(stage, 'info'), body: wording }),
    }),
    scene(api.moveStep, {
      allowed: managers,
      hints: involved,
      async prepare(stage) {
        const params = await freshStep(stage, 'info');
        await addStep(stage.cast.manager, 'info');
        return { params, body: { direction: 'later' as const } };
      },
    }),
    scene(api.removeStep, {
      allowed: managers,
      hints: involved,
      prepare: async (stage) => ({ params: await freshStep(stage, 'info') }),
    }),
    scene(api.addSlots, {
      allowed: managers,
      hints: involved,
      async prepare(stage) {
        const firstDate = addDays(dateIn(stage.building.timezone, stage.world.now()), 2);
        const body = { firstDate, startTime: '09:00', endTime: '12:00', capacity: 2 };
        return { params: await freshStep(stage, 'slot'), body };
      },
    }),
    scene(api.removeSlot, {
      allowed: managers,
      hints: involved,
      prepare: async (stage) => ({ params: await freshSlot(stage) }),
    }),

    scene(api.list, { allowed: everyManager }),
    scene(api.counts, { allowed: everyManager }),
    scene(api.get, {
      allowed: managers,
      prepare: ({ cast }) => ({ params: { memberId: cast.resident.membershipId } }),
    }),
    scene(api.approve, {
      allowed: managers,
      hints: ownerAndManagers,
      prepare: async (stage) => ({ params: await submitted(stage) }),
    }),
    scene(api.reject, {
      allowed: managers,
      hints: ownerAndManagers,
      prepare: async (stage) => ({ params: await submitted(stage), body: { reason: 'Add a number.' } }),
    }),
    scene(api.waive, {
      allowed: managers,
      hints: ownerAndManagers,
      prepare: async (stage) => ({
        params: { ...(await freshStep(stage, 'info')), memberId: stage.cast.resident.membershipId },
      }),
    }),
    scene(api.markMovedIn, {
      allowed: managers,
      hints: ownerAndManagers,
      async prepare({ world, cast }) {
        const memberId = cast.resident.membershipId;
        await world.db.deleteFrom('finished_move_ins').where('memberId', '=', memberId).execute();
        return { params: { memberId } };
      },
    }),
    scene(api.markAllMovedIn, {
      allowed: everyManager,
      hints: involved,
      prepare: () => ({ body: { startedBy: '2020-01-01' } }),
    }),
  ],
};

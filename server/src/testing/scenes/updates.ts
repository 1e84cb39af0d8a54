import { filesApi } from '@resident/domain/core/files';
import { updatesApi as api } from '@resident/domain/features/updates/contract';
import { jpeg } from '../images';
import { addBuilding } from '../people';
import { type FeatureScenes, scene } from '../scene';
import { managers, residents, staff, type Stage } from '../stage';

type Target = { params: { postId: string } };

const readers = [...residents, ...staff] as const;
const listers = [...readers, 'otherManager'] as const;
const involved = ['resident', ...managers] as const;
const content = {
  category: 'maintenance',
  title: 'Water off',
  body: 'We are replacing a valve.',
  startsAt: '2190-05-04T09:00',
  endsAt: '2190-05-04T12:00',
} as const;
const tomorrow = { publishAt: '2190-05-03T09:00' };

function to4B({ cast }: Stage): { audience: 'units'; unitIds: string[] } {
  return { audience: 'units', unitIds: [cast.resident.unitId] };
}

/** An urgent notice to the household in 4B. */
async function posted(stage: Stage, attachmentKeys: string[] = []): Promise<Target> {
  const title = stage.marker('notice to one home', involved);
  const body = { ...content, ...to4B(stage), title, urgent: true, attachmentKeys };
  return {
    params: { postId: stage.hide((await stage.cast.manager.call(api.create, { body })).id, involved) },
  };
}

async function scheduled(stage: Stage): Promise<Target> {
  const title = stage.marker('scheduled notice', managers);
  const body = { ...content, ...tomorrow, title, audience: 'building' } as const;
  return {
    params: { postId: stage.hide((await stage.cast.manager.call(api.create, { body })).id, managers) },
  };
}

const aPost = (stage: Stage): Promise<Target> => posted(stage);

export const updates: FeatureScenes = {
  async furnish(stage) {
    const title = stage.marker('notice to the previous tenant', managers);
    await stage.cast.manager.call(api.create, { body: { ...content, ...to4B(stage), title } });
    await scheduled(stage);
  },
  scenes: [
    scene(api.list, { allowed: listers }),
    scene(api.list, {
      about: 'scheduled',
      allowed: listers,
      prepare: () => ({ query: { status: 'scheduled' as const } }),
    }),
    scene(api.get, { allowed: involved, prepare: aPost }),
    scene(api.get, { about: 'scheduled', allowed: managers, prepare: scheduled }),
    scene(api.calendar, { allowed: involved, prepare: aPost }),
    scene(api.markRead, { allowed: ['resident'], hints: involved, prepare: aPost }),
    scene(api.acknowledge, { allowed: ['resident'], hints: involved, prepare: aPost }),
    scene(api.create, {
      allowed: managers,
      hints: involved,
      prepare: (stage) => ({ body: { ...content, ...to4B(stage) } }),
    }),
    scene(api.create, {
      about: 'for later',
      allowed: managers,
      hints: managers,
      prepare: (stage) => ({ body: { ...content, ...to4B(stage), ...tomorrow } }),
    }),
    scene(api.edit, {
      allowed: managers,
      hints: involved,
      prepare: async (stage) => ({
        ...(await posted(stage)),
        body: { ...content, title: stage.marker('notice to one home', involved) },
      }),
    }),
    scene(api.create, {
      about: 'in several buildings',
      allowed: ['manager'],
      hints: readers,
      async prepare({ cast, world }) {
        const { id: buildingId } = await addBuilding(world);
        const seat = { buildingId, userId: cast.manager.userId, role: 'manager', status: 'active' } as const;
        await world.db
          .insertInto('memberships')
          .values({ ...seat, createdAt: world.now() })
          .execute();
        const otherBuildingIds = [buildingId];
        const attachmentKeys = [(await cast.manager.upload(await jpeg())).key];
        return { body: { ...content, audience: 'building' as const, otherBuildingIds, attachmentKeys } };
      },
    }),
    scene(api.edit, {
      about: 'of a scheduled post',
      allowed: ['manager'],
      hints: managers,
      async prepare(stage) {
        const attachmentKeys = [(await stage.cast.manager.upload(await jpeg())).key];
        return {
          ...(await scheduled(stage)),
          body: { ...content, ...to4B(stage), ...tomorrow, attachmentKeys },
        };
      },
    }),
    scene(api.withdraw, { allowed: managers, hints: involved, prepare: aPost }),
    scene(api.withdrawEverywhere, { allowed: managers, hints: involved, prepare: aPost }),
    scene(api.reach, { allowed: [...managers, 'otherManager'] }),
    scene(api.readership, { allowed: managers, prepare: aPost }),
    scene(api.homes, { allowed: managers, prepare: aPost }),
    scene(filesApi.download, {
      about: 'of the attachment of a notice to one home',
      allowed: involved,
      async prepare(stage) {
        const fileKey = stage.hide((await stage.cast.manager.upload(await jpeg())).key, involved);
        await posted(stage, [fileKey]);
        return { params: { fileKey } };
      },
    }),
  ],
};

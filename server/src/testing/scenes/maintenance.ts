import { filesApi } from '@resident/domain/core/files';
import { maintenanceApi as api, requestFilters } from '@resident/domain/features/maintenance/contract';
import { jpeg } from '../images';
import { type FeatureScenes, type Scene, scene } from '../scene';
import { type Part, repairers, residents, staff, type Stage } from '../stage';

type Target = { params: { requestId: string } };

const involved = ['resident', ...repairers] as const;
const working = { allowed: repairers, hints: involved };
const visit = { date: '2190-05-04', time: '10:30' };
const repair = {
  category: 'plumbing',
  location: 'Kitchen',
  description: 'The tap leaks at the base.',
  entryPermitted: true,
} as const;

async function photo(stage: Stage, by: Part, knownTo: readonly Part[]): Promise<string> {
  return stage.hide((await stage.cast[by].upload(await jpeg())).key, knownTo);
}

/** A request of the household in 4B, with a note that the household must never see. */
async function reported(stage: Stage, by: Part = 'resident', photoKeys: string[] = []): Promise<Target> {
  // Someone who has left still gets their own words in the download of their data.
  const description = stage.marker(`repair by ${by}`, [...involved, by]);
  const body = { ...repair, description, photoKeys };
  const params = { requestId: stage.hide((await stage.cast[by].call(api.create, { body })).id, involved) };
  await stage.cast.manager.call(api.note, { params, body: { text: stage.marker('staff note', repairers) } });
  return { params };
}

async function resolved(stage: Stage): Promise<Target> {
  const target = await reported(stage);
  for (const status of ['in_progress', 'resolved'] as const)
    await stage.cast.manager.call(api.setStatus, { ...target, body: { status } });
  return target;
}

function withBody<const Body>(
  body: Body,
  make = reported,
): (stage: Stage) => Promise<Target & { body: Body }> {
  return async (stage) => ({ ...(await make(stage)), body });
}

function downloads(
  what: string,
  allowed: Scene['allowed'],
  attach: (stage: Stage, photoKeys: string[]) => Promise<unknown>,
): Scene[] {
  return (['full', 'thumbnail'] as const).map((size) =>
    scene(filesApi.download, {
      about: `of the photo of ${what}, ${size}`,
      allowed,
      async prepare(stage) {
        const fileKey = await photo(stage, allowed[0], allowed);
        await attach(stage, [fileKey]);
        return { params: { fileKey }, query: { size } };
      },
    }),
  );
}

export const maintenance: FeatureScenes = {
  async furnish(stage) {
    const { previousTenant, manager } = stage.cast;
    await reported(stage, 'removedMember');
    await resolved(stage);
    const before = {
      ...repair,
      description: stage.marker('repair of the previous tenant', [...repairers, 'previousTenant']),
    };
    stage.hide((await previousTenant.call(api.create, { body: before })).id, repairers);
    const common = { ...repair, description: stage.marker('repair in a common area', repairers) };
    stage.hide((await manager.call(api.create, { body: common })).id, repairers);
  },
  scenes: [
    ...requestFilters.map((status) =>
      scene(api.list, {
        about: status,
        allowed: [...residents, ...repairers, 'otherManager'],
        prepare: () => ({ query: { status, limit: 100 } }),
      }),
    ),
    scene(api.get, { allowed: involved, prepare: (stage) => reported(stage) }),
    scene(api.get, {
      about: 'of one that a member reported before their removal',
      allowed: involved,
      async prepare({ world, cast }) {
        const { id } = await world.db
          .selectFrom('requests')
          .select('id')
          .where('createdBy', '=', cast.removedMember.membershipId)
          .executeTakeFirstOrThrow();
        return { params: { requestId: id } };
      },
    }),
    scene(api.counts, { allowed: [...repairers, 'otherManager'] }),
    scene(api.assignees, { allowed: [...repairers, 'otherManager'] }),

    scene(api.create, {
      allowed: [...residents, ...staff, 'otherManager'],
      hints: involved,
      prepare: () => ({ body: repair }),
    }),
    scene(api.create, {
      about: 'for a named household',
      allowed: [...staff, 'resident'],
      hints: involved,
      prepare: ({ cast: { resident } }) => ({
        body: { ...repair, unitId: resident.unitId, tenancyId: resident.tenancyId },
      }),
    }),
    scene(api.create, {
      about: "with the resident's upload",
      allowed: ['resident'],
      hints: involved,
      prepare: async (stage) => ({
        body: { ...repair, photoKeys: [await photo(stage, 'resident', involved)] },
      }),
    }),
    scene(api.create, {
      about: 'as a follow-up',
      allowed: involved,
      hints: involved,
      prepare: async (stage) => ({
        body: { ...repair, followsId: (await resolved(stage)).params.requestId },
      }),
    }),

    scene(api.comment, { allowed: involved, hints: involved, prepare: withBody({ text: 'Any news?' }) }),
    scene(api.comment, {
      about: "with the resident's upload",
      allowed: ['resident'],
      hints: involved,
      prepare: async (stage) => ({
        ...(await reported(stage)),
        body: { text: 'It got worse.', photoKeys: [await photo(stage, 'resident', involved)] },
      }),
    }),
    scene(api.note, {
      allowed: repairers,
      hints: repairers,
      prepare: async (stage, caller) => ({
        ...(await reported(stage)),
        body: {
          text: stage.marker('staff note', repairers),
          photoKeys: [await photo(stage, caller, repairers)],
        },
      }),
    }),
    scene(api.cancel, { allowed: ['resident'], hints: involved, prepare: (stage) => reported(stage) }),
    scene(api.rate, { allowed: ['resident'], hints: involved, prepare: withBody({ rating: 4 }, resolved) }),
    scene(api.setStatus, { ...working, prepare: withBody({ status: 'in_progress' }) }),
    scene(api.assign, {
      ...working,
      prepare: (stage) => withBody({ assigneeId: stage.cast.maintenance.membershipId })(stage),
    }),
    scene(api.scheduleVisit, { ...working, prepare: withBody(visit) }),
    scene(api.cancelVisit, {
      ...working,
      async prepare(stage) {
        const target = await reported(stage);
        await stage.cast.manager.call(api.scheduleVisit, { ...target, body: visit });
        return target;
      },
    }),

    ...downloads('a request', involved, (stage, photoKeys) => reported(stage, 'resident', photoKeys)),
    ...downloads('a comment', involved, async (stage, photoKeys) =>
      stage.cast.resident.call(api.comment, {
        ...(await reported(stage)),
        body: { text: 'Look.', photoKeys },
      }),
    ),
    ...downloads('a staff note', repairers, async (stage, photoKeys) =>
      stage.cast.manager.call(api.note, { ...(await reported(stage)), body: { text: 'Look.', photoKeys } }),
    ),
  ],
};

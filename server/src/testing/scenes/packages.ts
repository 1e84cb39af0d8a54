import { filesApi } from '@resident/domain/core/files';
import { packageFilters, packagesApi as api } from '@resident/domain/features/packages/contract';
import { jpeg } from '../images';
import { type Delivered, deliver } from '../packages';
import { type FeatureScenes, scene } from '../scene';
import { managers, type Part, residents, type Stage } from '../stage';

const deskStaff = ['desk', ...managers] as const;
const involved = ['resident', ...deskStaff] as const;
const working = { allowed: deskStaff, hints: involved };

async function photo(stage: Stage, by: Part): Promise<string> {
  return stage.hide((await stage.cast[by].upload(await jpeg())).key, involved);
}

/** A package for the household in 4B, whose code nobody else may ever be shown. */
async function delivered(stage: Stage, photoKey?: string): Promise<Delivered> {
  const { desk, resident } = stage.cast;
  const parcel = await deliver(desk, resident, { addressee: stage.marker('addressee', involved), photoKey });
  stage.hide(parcel.id, involved);
  // In quotes, since six letters may turn up inside any token by chance.
  stage.hide(`"${parcel.pickupCode}"`, ['resident']);
  return parcel;
}

export const packages: FeatureScenes = {
  async furnish(stage) {
    const { desk, previousTenant } = stage.cast;
    await delivered(stage);
    const addressee = stage.marker('addressee in the previous household', deskStaff);
    const before = await deliver(desk, previousTenant, { addressee });
    stage.hide(before.id, deskStaff);
    stage.hide(`"${before.pickupCode}"`, []);
  },
  scenes: [
    ...packageFilters.map((status) =>
      scene(api.list, {
        about: status,
        allowed: [...residents, ...deskStaff, 'otherManager'],
        prepare: () => ({ query: { status } }),
      }),
    ),
    scene(api.list, {
      about: 'searched',
      allowed: [...residents, ...deskStaff, 'otherManager'],
      prepare: () => ({ query: { search: '4b' } }),
    }),
    scene(api.get, {
      allowed: involved,
      prepare: async (stage) => ({ params: (await delivered(stage)).params }),
    }),
    scene(api.counts, { allowed: [...deskStaff, 'otherManager'] }),
    scene(api.recipients, { allowed: [...deskStaff, 'otherManager'] }),
    scene(api.log, {
      ...working,
      async prepare(stage, caller) {
        const { unitId, tenancyId } = stage.cast.resident;
        return {
          body: {
            unitId,
            tenancyId,
            carrier: 'UPS',
            location: 'Shelf C',
            photoKey: await photo(stage, caller),
          },
        };
      },
    }),
    scene(api.collect, {
      ...working,
      async prepare(stage) {
        const { params, pickupCode } = await delivered(stage);
        return { params, body: { pickupCode, alsoIds: [(await delivered(stage)).id] } };
      },
    }),
    scene(api.lookUp, {
      allowed: deskStaff,
      prepare: async (stage) => ({ body: { pickupCode: (await delivered(stage)).pickupCode } }),
    }),
    scene(api.release, {
      ...working,
      prepare: async (stage) => ({
        params: (await delivered(stage)).params,
        body: { name: 'Sam', reason: 'Showed ID', alsoIds: [(await delivered(stage)).id] },
      }),
    }),
    scene(api.correct, {
      allowed: deskStaff,
      hints: [...involved, 'neighbour'],
      async prepare({ cast: { desk, neighbour, resident } }) {
        const { params } = await deliver(desk, neighbour);
        return { params, body: { unitId: resident.unitId, tenancyId: resident.tenancyId } };
      },
    }),
    scene(api.markReturned, {
      ...working,
      prepare: async (stage) => ({ params: (await delivered(stage)).params, body: {} }),
    }),
    scene(filesApi.download, {
      about: 'of the photo of a package',
      allowed: involved,
      async prepare(stage) {
        const fileKey = await photo(stage, 'desk');
        await delivered(stage, fileKey);
        return { params: { fileKey } };
      },
    }),
  ],
};

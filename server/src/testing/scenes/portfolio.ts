import { portfolioApi as api } from '@resident/domain/features/portfolio/contract';
import type { Resident } from '../people';
import { type FeatureScenes, scene } from '../scene';
import { inBuilding, managers, staff, type Stage, unique } from '../stage';

const managing = { allowed: managers, hints: staff };
const anyManager = [...managers, 'otherManager'] as const;

function newHousehold({ building }: Stage): Promise<Resident> {
  return building.resident(`9-${unique()}`);
}

async function aTenancy(stage: Stage): Promise<{ params: { tenancyId: string } }> {
  return { params: { tenancyId: (await newHousehold(stage)).tenancyId } };
}

async function aUnit({ building }: Stage): Promise<{ params: { unitId: string } }> {
  return { params: { unitId: await building.unit(`9-${unique()}`) } };
}

async function openInvite(stage: Stage): Promise<{ params: { inviteId: string } }> {
  const { manager, resident } = stage.cast;
  const { id, inviteCode } = await manager.call(api.invite, {
    params: { tenancyId: resident.tenancyId },
    body: { email: `${unique()}@example.com` },
  });
  stage.marker('invite code', managers, inviteCode);
  stage.hide(inviteCode, managers);
  return { params: { inviteId: stage.hide(id, managers) } };
}

export const portfolio: FeatureScenes = {
  async furnish(stage) {
    const { resident, previousTenant } = stage.cast;
    // Those who were removed find it in the download of their data.
    stage.marker('building', [...inBuilding, 'removedMember', 'removedManager'], stage.building.name);
    stage.marker('previous tenant', ['previousTenant', ...managers], previousTenant.email);
    stage.hide(resident.tenancyId, ['resident', ...staff]);
    await openInvite(stage);
  },
  scenes: [
    scene(api.redeemInvite, {
      about: "bound to the neighbour's address",
      allowed: ['neighbour'],
      hints: ['neighbour', ...staff],
      async prepare(stage) {
        const { manager, neighbour } = stage.cast;
        const { inviteCode } = await manager.call(api.invite, {
          params: { tenancyId: (await newHousehold(stage)).tenancyId },
          body: { email: neighbour.email },
        });
        return { body: { inviteCode } };
      },
    }),
    scene(api.getSetup, { allowed: anyManager }),
    scene(api.hideSetup, { allowed: anyManager, hints: staff }),
    scene(api.listUnits, { allowed: [...staff, 'otherManager'] }),
    scene(api.listUnits, {
      about: 'searched',
      allowed: [...staff, 'otherManager'],
      prepare: () => ({ query: { search: 'resident' } }),
    }),
    scene(api.getUnit, {
      allowed: [...managers, 'desk'],
      prepare: ({ cast }) => ({ params: { unitId: cast.resident.unitId } }),
    }),
    scene(api.startTenancy, {
      ...managing,
      prepare: async ({ building }) => ({
        body: { unitId: await building.unit(`9-${unique()}`), startsOn: '2027-01-01' },
      }),
    }),
    scene(api.endTenancy, {
      ...managing,
      prepare: aTenancy,
    }),
    scene(api.getActivity, {
      allowed: [...managers, 'desk'],
      prepare: ({ cast }) => ({ params: { tenancyId: cast.resident.tenancyId } }),
    }),
    scene(api.getActivity, {
      about: 'of a former household',
      allowed: managers,
      prepare: ({ cast }) => ({ params: { tenancyId: cast.previousTenant.tenancyId } }),
    }),
    scene(api.previewMoveOut, {
      allowed: managers,
      prepare: ({ cast }) => ({
        params: { tenancyId: cast.resident.tenancyId },
        query: { lastDay: '2099-01-31' },
      }),
    }),
    scene(api.saveTenancy, {
      ...managing,
      prepare: async (stage) => ({ ...(await aTenancy(stage)), body: { startsOn: '2020-01-01' } }),
    }),
    scene(api.setMoveOut, {
      ...managing,
      prepare: async (stage) => ({ ...(await aTenancy(stage)), body: { lastDay: '2099-01-31' } }),
    }),
    scene(api.cancelMoveOut, {
      ...managing,
      async prepare(stage) {
        const given = await aTenancy(stage);
        await stage.cast.manager.call(api.setMoveOut, { ...given, body: { lastDay: '2099-01-31' } });
        return given;
      },
    }),
    scene(api.transfer, {
      ...managing,
      prepare: async (stage) => ({
        ...(await aTenancy(stage)),
        body: { ...(await aUnit(stage)).params, startsOn: '2099-02-01' },
      }),
    }),
    scene(api.saveUnit, {
      ...managing,
      prepare: async (stage) => ({ ...(await aUnit(stage)), body: { label: unique(), floor: 9 } }),
    }),
    scene(api.retireUnit, { ...managing, prepare: aUnit }),
    scene(api.restoreUnit, { ...managing, prepare: aUnit }),
    scene(api.listInvites, { allowed: anyManager }),
    scene(api.countInvites, { allowed: anyManager }),
    scene(api.inviteLetters, {
      allowed: anyManager,
      prepare: () => ({ query: { who: 'everyone' as const } }),
    }),
    scene(api.emailInvites, { allowed: anyManager, hints: staff }),
    scene(api.renewInvites, { allowed: anyManager, hints: staff }),
    scene(api.invite, {
      ...managing,
      prepare: ({ cast }) => ({
        params: { tenancyId: cast.resident.tenancyId },
        body: { name: 'Sam Reyes', email: `${unique()}@example.com` },
      }),
    }),
    scene(api.resendInvite, { ...managing, prepare: openInvite }),
    scene(api.revokeInvite, { ...managing, prepare: openInvite }),
    scene(api.removeMember, {
      allowed: managers,
      hints: [...staff, 'resident'],
      prepare: async ({ building, cast }) => ({
        params: { memberId: (await building.roommate(cast.resident)).membershipId },
      }),
    }),
  ],
};

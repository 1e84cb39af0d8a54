import { adminApi as api } from '@resident/domain/features/portfolio/admin-contract';
import { addAdminPerson, addBuilding } from '../people';
import { type FeatureScenes, scene } from '../scene';
import { inBuilding, staff, type Stage, unique } from '../stage';

const allowed = ['admin'] as const;

async function anotherBuilding({ world }: Stage): Promise<{ params: { buildingId: string } }> {
  return { params: { buildingId: (await addBuilding(world)).id } };
}

export const admin: FeatureScenes = {
  scenes: [
    scene(api.listBuildings, { allowed }),
    scene(api.getBuilding, { allowed, prepare: ({ building }) => ({ params: { buildingId: building.id } }) }),
    scene(api.createBuilding, {
      allowed,
      hints: ['admin'],
      prepare: () => ({ body: { name: `Court ${unique()}`, timezone: 'Europe/Paris' } }),
    }),
    scene(api.saveBuilding, {
      allowed,
      hints: inBuilding,
      prepare: ({ building: { id, name, timezone } }) => ({
        params: { buildingId: id },
        body: { name, timezone, address: unique() },
      }),
    }),
    scene(api.archiveBuilding, { allowed, hints: ['admin'], prepare: anotherBuilding }),
    scene(api.restoreBuilding, { allowed, hints: ['admin'], prepare: anotherBuilding }),
    scene(api.listAdmins, { allowed }),
    scene(api.addAdmin, {
      allowed,
      hints: ['admin'],
      prepare: () => ({ body: { email: `${unique()}@example.com` } }),
    }),
    scene(api.removeAdmin, {
      allowed,
      hints: ['admin'],
      prepare: async ({ world }) => ({ params: { userId: (await addAdminPerson(world)).userId } }),
    }),
    scene(api.addUnits, {
      allowed,
      hints: staff,
      prepare: ({ building }) => ({
        params: { buildingId: building.id },
        body: { units: [{ label: unique(), floor: 30 }] },
      }),
    }),
    scene(api.addStaff, {
      allowed,
      hints: ['admin'],
      prepare: ({ building }) => ({
        params: { buildingId: building.id },
        body: { email: `${unique()}@example.com`, role: 'desk' as const },
      }),
    }),
    scene(api.removeStaff, {
      allowed,
      hints: ['admin'],
      prepare: async ({ building }) => ({
        params: { buildingId: building.id, staffId: (await building.staff('desk')).membershipId },
      }),
    }),
  ],
};

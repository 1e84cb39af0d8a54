import { adminApi as api } from '@resident/domain/features/portfolio/admin-contract';
import { type FeatureScenes, scene } from '../scene';
import { inBuilding, staff, unique } from '../stage';

const allowed = ['admin'] as const;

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

import { officeApi as api } from '@resident/domain/features/office/contract';
import { inside } from '../community';
import { type FeatureScenes, scene } from '../scene';
import { inBuilding, managers, residents, unique } from '../stage';
import { officeChat } from './community';

const anyManager = [...managers, 'otherManager'] as const;

export const office: FeatureScenes = {
  async furnish(stage) {
    await officeChat(stage);
  },
  scenes: [
    scene(api.list, { allowed: [...residents, ...anyManager] }),
    scene(api.count, { allowed: anyManager }),
    scene(api.residents, { allowed: anyManager }),
    scene(api.saveContacts, {
      allowed: anyManager,
      hints: inBuilding,
      prepare: () => ({
        body: { officeHours: unique(), officePhone: null, officeEmail: null, emergencyPhone: '911' },
      }),
    }),
    scene(api.open, {
      allowed: [...managers, 'resident'],
      prepare: ({ cast }) => ({ body: { residentId: cast.resident.membershipId } }),
    }),
    scene(api.markAnswered, {
      allowed: managers,
      hints: ['resident', ...managers],
      prepare: async (stage) => inside(await officeChat(stage)),
    }),
  ],
};

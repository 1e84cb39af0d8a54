import { randomBytes } from 'node:crypto';
import { notificationsApi as api } from '@resident/domain/features/notifications/contract';
import { tell } from '../notifications';
import { type FeatureScenes, scene } from '../scene';
import { inBuilding, signedIn } from '../stage';
import { browserSubscription } from '../push/web-push-server';

const members = [...inBuilding, 'otherManager'] as const;

export const notifications: FeatureScenes = {
  async furnish(stage) {
    const { resident, previousTenant } = stage.cast;
    const title = stage.marker('notification', ['resident']);
    const to = { tenancyIds: [resident.tenancyId] };
    await tell(stage.building, { to, say: () => ({ title, body: '' }) });
    // Nobody may read this one once its household has moved out.
    const body = stage.hide('For a household that is leaving', []);
    await tell(stage.building, {
      to: { tenancyIds: [previousTenant.tenancyId] },
      say: () => ({ title: '', body }),
    });
    await stage.world.runJobs();
  },
  scenes: [
    scene(api.list, { allowed: members }),
    scene(api.unread, { allowed: members }),
    scene(api.markRead, {
      allowed: members,
      hints: ['resident'],
      prepare: () => ({ body: { subjectId: 'item' } }),
    }),
    scene(api.preferences, { allowed: signedIn }),
    scene(api.setPreference, {
      allowed: signedIn,
      hints: ['resident'],
      prepare: () => ({ body: { category: 'rent' as const, channel: 'email' as const, on: false } }),
    }),
    scene(api.pushOptions, { allowed: signedIn }),
    scene(api.registerDevice, {
      allowed: signedIn,
      prepare: () => ({
        body: {
          platform: 'web' as const,
          token: `https://web.push.apple.com/${randomBytes(16).toString('hex')}`,
          keys: browserSubscription().keys,
        },
      }),
    }),
    scene(api.removeDevice, { allowed: signedIn }),
  ],
};

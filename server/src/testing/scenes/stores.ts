import { storesApi } from '@resident/domain/features/stores/contract';
import { type FeatureScenes, scene } from '../scene';
import { everyone } from '../stage';

export const stores: FeatureScenes = {
  scenes: [
    scene(storesApi.phoneBuilds, { allowed: everyone }),
    scene(storesApi.published, { allowed: everyone }),
    scene(storesApi.pages, { allowed: ['admin'] }),
    scene(storesApi.savePages, {
      allowed: ['admin'],
      prepare: () => ({
        body: { privacy: 'We keep little.', terms: 'Be kind.', contact: 'Ask the office.' },
      }),
    }),
  ],
};

import { filesApi as api } from '@resident/domain/core/files';
import { formWith } from '../client';
import { jpeg } from '../images';
import { type FeatureScenes, scene } from '../scene';
import { residents, staff } from '../stage';

/** A feature that attaches files adds a download scene for each thing that they hang on. */
export const files: FeatureScenes = {
  scenes: [
    scene(api.upload, {
      allowed: [...residents, ...staff, 'otherManager'],
      prepare: async () => ({ body: formWith(await jpeg()) }),
    }),
    scene(api.download, {
      about: 'of an upload that is not attached yet',
      allowed: ['resident'],
      async prepare(stage) {
        const { key } = await stage.cast.resident.upload(await jpeg());
        return { params: { fileKey: stage.hide(key, ['resident']) } };
      },
    }),
  ],
};

import { filesApi } from '@resident/domain/core/files';
import { documentsApi as api } from '@resident/domain/features/documents/contract';
import { pdf } from '../images';
import { type FeatureScenes, scene } from '../scene';
import { managers, residents, staff, type Stage } from '../stage';

const household = ['resident', ...managers] as const;
const present = [...residents, ...staff] as const;

async function shelve(
  { cast }: Stage,
  title: string,
  tenancyId?: string,
): Promise<{ documentId: string; fileKey: string }> {
  const { key: fileKey } = await cast.manager.upload(pdf, 'paper.pdf');
  const { id } = await cast.manager.call(api.add, { body: { title, fileKey, tenancyId } });
  return { documentId: id, fileKey };
}

export const documents: FeatureScenes = {
  async furnish(stage) {
    const { resident, previousTenant } = stage.cast;
    await shelve(stage, stage.marker('house rules', present));
    await shelve(stage, stage.marker('lease', household), resident.tenancyId);
    await shelve(stage, stage.marker('earlier lease', managers), previousTenant.tenancyId);
  },
  scenes: [
    scene(api.list, { allowed: [...present, 'otherManager'] }),
    scene(api.ofTenancy, {
      allowed: managers,
      prepare: ({ cast }) => ({ params: { tenancyId: cast.previousTenant.tenancyId } }),
    }),
    scene(api.add, {
      allowed: managers,
      hints: household,
      async prepare({ cast }, caller) {
        const { key: fileKey } = await cast[caller].upload(pdf, 'lease.pdf');
        return { body: { title: 'Lease', fileKey, tenancyId: cast.resident.tenancyId } };
      },
    }),
    scene(api.remove, {
      allowed: managers,
      hints: present,
      prepare: async (stage) => ({ params: { documentId: (await shelve(stage, 'Old rules')).documentId } }),
    }),
    scene(filesApi.download, {
      about: "a household's document",
      allowed: household,
      prepare: async (stage) => ({
        params: { fileKey: (await shelve(stage, 'Lease', stage.cast.resident.tenancyId)).fileKey },
      }),
    }),
    scene(filesApi.download, {
      about: "the building's document",
      allowed: present,
      prepare: async (stage) => ({ params: { fileKey: (await shelve(stage, 'Rules')).fileKey } }),
    }),
  ],
};

import { addDays, dateIn } from '@resident/domain/core/calendar';
import { importsApi as api } from '@resident/domain/features/imports/contract';
import { formWith } from '../client';
import { type FeatureScenes, scene } from '../scene';
import { draft } from '../imports';
import { managers, residents, staff, type Stage, unique } from '../stage';

const ledgerReaders = [...managers, ...residents, 'previousTenant'] as const;

function chargeDraft({ cast, world, building }: Stage): ReturnType<typeof draft> {
  const due = addDays(dateIn(building.timezone, world.now()), 400);
  const answers = [{ key: 'repeats', value: 'add' }];
  return draft(cast.manager, `unit,description,amount\n5A,Key ${unique()},5.00`, { due, answers });
}

export const imports: FeatureScenes = {
  async furnish(stage) {
    const { manager } = stage.cast;
    const body = formWith(
      Buffer.from(`unit,floor\n8-${unique()},8`),
      stage.marker('imported file', managers),
    );
    const { id: draftId } = await manager.call(api.upload, { body });
    await manager.call(api.run, { params: { draftId }, body: { kind: 'roster' } });
  },
  scenes: [
    scene(api.upload, {
      allowed: [...managers, 'otherManager'],
      prepare: () => ({ body: formWith(Buffer.from('unit,amount\n4B,5.00'), 'march.csv') }),
    }),
    scene(api.preview, { allowed: ['manager'], prepare: chargeDraft }),
    scene(api.run, { about: 'of charges', allowed: ['manager'], hints: ledgerReaders, prepare: chargeDraft }),
    scene(api.run, {
      about: 'of a roster',
      allowed: ['manager'],
      hints: staff,
      prepare: ({ cast }) => draft(cast.manager, `unit,name\n8-${unique()},Sam Reyes`, { kind: 'roster' }),
    }),
    scene(api.list, { allowed: [...managers, 'otherManager'] }),
    scene(api.undo, {
      allowed: managers,
      hints: ledgerReaders,
      async prepare(stage) {
        const { id } = await stage.cast.manager.call(api.run, await chargeDraft(stage));
        return { params: { importId: id ?? '' } };
      },
    }),
  ],
};

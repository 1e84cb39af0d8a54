import { addDays, dateIn } from '@resident/domain/core/calendar';
import { translator } from '@resident/domain/core/text';
import { importOptions } from '@resident/domain/features/imports/contract';
import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';
import { applyPlan } from './apply';
import { planImport } from './plan';
import { readSheets } from './read-sheets';

const file = `Unit,Description,Amount
3D,Storage locker,45.00
8F,Storage locker,45.00
14A,Bicycle room key,20.00`;

/** One earlier import, which can still be undone. */
export async function sampleImports(work: Work, cast: Cast): Promise<void> {
  const { db, now } = work;
  const { buildingId, timezone } = cast('manager');
  const request = {
    buildingId,
    fileName: 'storage.csv',
    sheets: await readSheets(Buffer.from(file)),
    options: importOptions.parse({
      kind: 'charges',
      due: addDays(dateIn(timezone, now), 20),
      answers: [{ key: 'repeats', value: 'add' }],
    }),
    now,
    t: translator('en'),
  };
  await applyPlan(work, null, request, await planImport(db, request, { lock: true }));
}

import { HOUR, later } from '@resident/domain/core/calendar';
import { anyOf } from '../database/sql';
import type { Job } from '../jobs/job';
import type { Services } from '../services';
import type { Work } from '../work';
import { thumbnailName } from './attachments';

/** Removes bytes that no file's row names. */
export const eraseFile: Job<{ key: string }> = {
  name: 'erase-file',
  async run({ db, fileStore }, { key }) {
    if (await db.selectFrom('files').select('key').where('key', '=', key).executeTakeFirst()) return;
    for (const name of [key, thumbnailName(key)]) await fileStore.remove(name);
  },
};

/** For bytes about to be stored, whose upload may yet fail or prove to be a repeat. */
export function eraseUnlessRecorded({ db, queue }: Services, key: string): Promise<void> {
  // The queue keeps real time.
  return queue.insert(db, eraseFile, [{ key }], later(new Date(), HOUR));
}

/** Nobody can open these files once the transaction commits. Their bytes follow in a job, so a rollback loses none. */
export async function discardFiles({ db, enqueue }: Work, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await db.deleteFrom('files').where('key', '=', anyOf(keys)).execute();
  await enqueue(
    eraseFile,
    keys.map((key) => ({ key })),
  );
}

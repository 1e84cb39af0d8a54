import { anyOf } from '../database/sql';
import type { Job } from '../jobs/job';
import type { Work } from '../work';
import { thumbnailName } from './attachments';

export const eraseFile: Job<{ key: string }> = {
  name: 'erase-file',
  async run({ fileStore }, { key }) {
    for (const name of [key, thumbnailName(key)]) await fileStore.remove(name);
  },
};

/** Nobody can open these files once the transaction commits. Their bytes follow in a job, so a rollback loses none. */
export async function discardFiles({ db, enqueue }: Work, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await db.deleteFrom('files').where('key', '=', anyOf(keys)).execute();
  await enqueue(
    eraseFile,
    keys.map((key) => ({ key })),
  );
}

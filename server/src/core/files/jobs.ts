import { DAY, later } from '@resident/domain/core/calendar';
import type { Job } from '../jobs/job';
import { thumbnailName } from './attachments';

// A draft may hold an upload's key for a while before it is sent.
const unusedLifetime = 30 * DAY;

export const dropUnusedUploads: Job<object> = {
  name: 'drop-unused-uploads',
  cron: '43 3 * * *',
  concurrency: 1,
  async run({ db, clock, fileStore }) {
    // Rows go first, so that nothing can attach a file whose bytes are gone.
    const dropped = await db
      .deleteFrom('files')
      .where('ownerId', 'is', null)
      .where('createdAt', '<', later(clock(), -unusedLifetime))
      .returning('key')
      .execute();
    for (const name of dropped.flatMap(({ key }) => [key, thumbnailName(key)])) await fileStore.remove(name);
  },
};

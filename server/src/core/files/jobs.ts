import { DAY, later } from '@resident/domain/core/calendar';
import type { Job } from '../jobs/job';
import { inTransaction } from '../work';
import { discardFiles } from './discard';

// A draft may hold an upload's key for a while before it is sent.
const unusedLifetime = 30 * DAY;

export const dropUnusedUploads: Job<object> = {
  name: 'drop-unused-uploads',
  cron: '43 3 * * *',
  concurrency: 1,
  run: (services) =>
    inTransaction(services, async (work) => {
      const unused = await work.db
        .selectFrom('files')
        .select('key')
        .where('ownerId', 'is', null)
        .where('createdAt', '<', later(work.now, -unusedLifetime))
        .forUpdate()
        .execute();
      await discardFiles(
        work,
        unused.map(({ key }) => key),
      );
    }),
};

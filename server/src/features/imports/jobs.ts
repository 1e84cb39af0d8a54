import { DAY, later } from '@resident/domain/core/calendar';
import type { Job } from '../../core/jobs/job';

export const dropOldDrafts: Job<object> = {
  name: 'drop-import-drafts',
  cron: '17 * * * *',
  concurrency: 1,
  async run({ db, clock }) {
    await db.deleteFrom('import_drafts').where('createdAt', '<', later(clock(), -DAY)).execute();
  },
};

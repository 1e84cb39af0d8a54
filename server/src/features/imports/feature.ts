import { DAY, later } from '@resident/domain/core/calendar';
import type { Feature } from '../../core/feature';
import type { Job } from '../../core/jobs/job';
import { handlers } from './handlers';

const dropOldDrafts: Job<object> = {
  name: 'drop-import-drafts',
  cron: '17 * * * *',
  concurrency: 1,
  async run({ db, clock }) {
    await db.deleteFrom('import_drafts').where('createdAt', '<', later(clock(), -DAY)).execute();
  },
};

export const imports: Feature = { handlers, jobs: [dropOldDrafts] };

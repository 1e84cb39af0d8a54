import { anyOf } from '../../core/database/sql';
import { discardFiles } from '../../core/files/discard';
import type { Job } from '../../core/jobs/job';
import { inTransaction } from '../../core/work';
import { keysOf } from './files';

/** Documents and typed answers go. Which steps were done, and the words acknowledged, stay. */
export const eraseMoveInDocuments: Job<object> = {
  name: 'erase-move-in-documents',
  cron: '23 4 * * *',
  concurrency: 1,
  run: (services) =>
    inTransaction(services, async (work) => {
      const due = await work.db
        .selectFrom('move_in_submissions as sub')
        .innerJoin('memberships as m', 'm.id', 'sub.memberId')
        .select(['sub.id', 'sub.fileKey'])
        .where('sub.eraseAt', '<=', work.now)
        .where('m.status', '<>', 'active')
        .execute();
      await work.db
        .updateTable('move_in_submissions')
        .set({ value: null, fileKey: null, rejectReason: null, eraseAt: null })
        .where('id', '=', anyOf(due.map(({ id }) => id)))
        .execute();
      await discardFiles(work, keysOf(due));
    }),
};

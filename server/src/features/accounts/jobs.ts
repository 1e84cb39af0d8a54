import { DAY, later } from '@resident/domain/core/calendar';
import type { Job } from '../../core/jobs/job';
import { inTransaction } from '../../core/work';

// Long enough for a phone to come back from a weekend offline and repeat its last write.
const idempotencyKeyLifetime = 7 * DAY;

export const forgetExpired: Job<object> = {
  name: 'forget-expired',
  cron: '17 * * * *',
  concurrency: 1,
  async run(services) {
    const { db } = services;
    const now = services.clock();
    await db.deleteFrom('sign_in_codes').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
    await db
      .deleteFrom('idempotency_keys')
      .where('createdAt', '<=', later(now, -idempotencyKeyLifetime))
      .execute();
    await inTransaction(services, async (work) => {
      const ended = await work.db
        .deleteFrom('sessions')
        .where('expiresAt', '<=', now)
        .returning('id')
        .execute();
      for (const { id } of ended) work.revoke({ sessionId: id });
    });
  },
};

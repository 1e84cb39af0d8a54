import { DAY, later, MINUTE } from '@resident/domain/core/calendar';
import type { Job } from '../../core/jobs/job';
import { settle } from './settle';

/** Asks about attempts whose time has come, in case their webhooks never did. */
export const reconcile: Job<object> = {
  name: 'reconcile-payments',
  cron: '* * * * *',
  concurrency: 1,
  async run(services) {
    const { db, payments, log } = services;
    if (!payments) return;
    const now = services.clock();
    // Moved on first, so that those that keep failing let the others have their turn.
    const due = await db
      .updateTable('payment_attempts')
      .set({ checkAt: later(now, 5 * MINUTE) })
      .where(
        'id',
        'in',
        db
          .selectFrom('payment_attempts')
          .select('id')
          .where('checkAt', '<=', now)
          .orderBy('checkAt')
          .limit(100)
          .forNoKeyUpdate()
          .skipLocked(),
      )
      .returning('id')
      .execute();
    for (const { id } of due) {
      await settle(services, id).catch((error: unknown) => {
        log.warn({ err: error, attemptId: id }, 'A payment could not be checked');
      });
    }
  },
};

export const dropOldEvents: Job<object> = {
  name: 'drop-old-payment-events',
  cron: '40 3 * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('payment_events')
      .where('processedAt', '<', later(clock(), -90 * DAY))
      .execute();
  },
};

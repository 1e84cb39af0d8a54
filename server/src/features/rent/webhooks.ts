import { Refusal } from '@resident/domain/core/refusal';
import type { FastifyInstance } from 'fastify';
import type { Job } from '../../core/jobs/job';
import { webhookPath } from '../../core/payments';
import type { Services } from '../../core/services';
import { inTransaction } from '../../core/work';
import { providerOf, settle } from './settle';

export const processEvent: Job<{ eventId: string }> = {
  name: 'process-payment-event',
  async run(services, { eventId }) {
    const { db } = services;
    const event = await db
      .selectFrom('payment_events')
      .selectAll()
      .where('id', '=', eventId)
      .executeTakeFirstOrThrow();
    const sessionId =
      event.paymentId === null
        ? event.sessionId
        : await providerOf(services).sessionOfPayment(event.paymentId);
    // The operator's account may also take payments that are none of ours.
    const attempt = await db
      .selectFrom('payment_attempts')
      .select('id')
      .where('sessionId', '=', sessionId)
      .executeTakeFirst();
    if (attempt) await settle(services, attempt.id);
    await db
      .updateTable('payment_events')
      .set({ processedAt: services.clock() })
      .where('id', '=', eventId)
      .execute();
  },
};

export function mountWebhook(app: FastifyInstance, services: Services): void {
  const { payments } = services;
  if (!payments) return;
  // The signature covers the very bytes that were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });
  app.post<{ Body: Buffer | undefined }>(webhookPath, async ({ body = Buffer.alloc(0), headers }) => {
    const event = await payments.readWebhook(body, headers, services.clock());
    if (event === 'forged') throw new Refusal(400, 'rent.errors.bad_signature');
    if (event === null) return { ok: true };
    await inTransaction(services, async ({ db, now, enqueue }) => {
      const fresh = await db
        .insertInto('payment_events')
        .values({ ...event, receivedAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id as eventId')
        .execute();
      await enqueue(processEvent, fresh);
    });
    return { ok: true };
  });
}

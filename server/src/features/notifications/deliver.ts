import { type PushPlatform, pushPlatforms } from '@resident/domain/core/push';
import type { Sweep } from '../../core/jobs/sweep';
import { withoutAddresses } from '../../core/log';
import { MailRejected } from '../../core/mail/mailer';
import type { PushOutcome } from '../../core/push/sender';
import { reasonOf } from '../../core/reason';
import type { Services } from '../../core/services';
import { inTransaction } from '../../core/work';
import { backlogOf } from './backlog';
import { type Attempt, type Channel, claimDeliveries, type Delivery, settleDeliveries } from './deliveries';
import { mailOf, titleWithBuilding } from './mail';

type Send = (services: Services, delivery: Delivery) => Promise<PushOutcome>;

const sendByMail: Send = async (services, delivery) => {
  await services.mailer.send(mailOf(services, delivery));
  return { result: 'sent' };
};

function sendByPush(platform: PushPlatform): Send {
  return async ({ push }, delivery) => {
    const { to, token, keys, urgent, type, subjectId, wording, path, notificationId } = delivery;
    const title = delivery.inSeveralBuildings ? titleWithBuilding(delivery) : wording.title;
    const payload = { type, id: subjectId, title, body: wording.body, path };
    const sending = push.transports[platform]?.({
      to,
      token,
      keys,
      urgent,
      payload,
      collapseId: `n${notificationId}`,
    });
    return (await sending) ?? { result: 'refused', reason: 'This platform is no longer set up' };
  };
}

async function attempt(services: Services, send: Send, delivery: Delivery): Promise<Attempt> {
  if (!delivery.wanted) return { delivery, outcome: { result: 'unwanted' } };
  if (delivery.finalError !== null)
    return { delivery, outcome: { result: 'refused', reason: delivery.finalError } };
  const outcome = await send(services, delivery).catch((error: unknown): PushOutcome => ({
    result: error instanceof MailRejected ? 'refused' : 'retry',
    reason: reasonOf(error),
  }));
  return { delivery, outcome };
}

/** One line for each reason, since an outage fails a whole batch alike. */
function logFailures({ log }: Services, channel: Channel, attempts: Attempt[]): void {
  const reasons = attempts.flatMap(({ outcome }) =>
    'reason' in outcome ? withoutAddresses(outcome.reason) : [],
  );
  for (const reason of new Set(reasons)) {
    const count = reasons.filter((each) => each === reason).length;
    log.warn({ channel, reason, count }, 'Notifications were not delivered');
  }
}

/** Each channel is swept by itself, so that a service that hangs holds up no other. */
function sweepOf(channel: Channel, send: Send, limit: number): Sweep {
  return {
    name: `deliver-${channel}`,
    backlog: backlogOf(channel),
    async run(services, early) {
      const batch = await claimDeliveries(services, { channel, limit, early });
      if (batch.length === 0) return false;
      const attempts = await Promise.all(batch.map((delivery) => attempt(services, send, delivery)));
      logFailures(services, channel, attempts);
      await inTransaction(services, (work) => settleDeliveries(work, attempts));
      return true;
    },
  };
}

export const deliverySweeps: Sweep[] = [
  ...pushPlatforms.map((platform) => sweepOf(platform, sendByPush(platform), 200)),
  // Mail servers allow few connections at once.
  sweepOf('email', sendByMail, 8),
];

import type { Feature } from '../../core/feature';
import type { PersonalData } from '../../core/lifecycle';
import { chargeHandlers } from './charge-handlers';
import { handlers } from './handlers';
import { reactions } from './lifecycle';
import { reportHandlers } from './report-handlers';
import { settleAttempt } from './settle';
import { sweepRent } from './sweep';
import { tenancyHandlers } from './tenancy-handlers';
import { dropOldEvents, mountWebhook, processEvent, reconcile } from './webhooks';

const personalData: PersonalData = async (db, userId) => {
  const own = db
    .selectFrom('memberships')
    .select('tenancyId')
    .where('userId', '=', userId)
    .where('status', 'in', ['active', 'former']);
  return {
    charges: await db
      .selectFrom('charges')
      .select(['id', 'description', 'period', 'dueDate', 'amountCents', 'openCents', 'currency', 'status'])
      .where('tenancyId', 'in', own)
      .orderBy('dueDate')
      .execute(),
    payments: await db
      .selectFrom('ledger_entries')
      .select(['chargeId', 'kind', 'method', 'amountCents', 'on', 'payerName', 'note'])
      .where('tenancyId', 'in', own)
      .orderBy('number')
      .execute(),
  };
};

export const rent: Feature = {
  handlers: [...handlers, ...chargeHandlers, ...tenancyHandlers, ...reportHandlers],
  jobs: [processEvent, settleAttempt, reconcile, sweepRent, dropOldEvents],
  on: reactions,
  personalData,
  routes: mountWebhook,
};

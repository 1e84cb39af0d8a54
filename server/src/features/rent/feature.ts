import type { Feature } from '../../core/feature';
import { chargeHandlers } from './charge-handlers';
import { handlers } from './handlers';
import { sweepRent } from './jobs';
import { reactions } from './lifecycle';
import { dropOldEvents, reconcile } from './payment-jobs';
import { personalData } from './personal-data';
import { reportHandlers } from './report-handlers';
import { settleAttempt } from './settle';
import { tenancyHandlers } from './tenancy-handlers';
import { mountWebhook, processEvent } from './webhooks';

export const rent: Feature = {
  handlers: [...handlers, ...chargeHandlers, ...tenancyHandlers, ...reportHandlers],
  jobs: [processEvent, settleAttempt, reconcile, sweepRent, dropOldEvents],
  on: reactions,
  personalData,
  routes: mountWebhook,
};

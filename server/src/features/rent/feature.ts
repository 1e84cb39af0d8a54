import type { Feature } from '../../core/feature';
import { chargeHandlers } from './charge-handlers';
import { handlers } from './handlers';
import { reactions } from './lifecycle';
import { personalData } from './personal-data';
import { reportHandlers } from './report-handlers';
import { settleAttempt } from './settle';
import { sweepRent } from './sweep';
import { tenancyHandlers } from './tenancy-handlers';
import { dropOldEvents, mountWebhook, processEvent, reconcile } from './webhooks';

export const rent: Feature = {
  handlers: [...handlers, ...chargeHandlers, ...tenancyHandlers, ...reportHandlers],
  jobs: [processEvent, settleAttempt, reconcile, sweepRent, dropOldEvents],
  on: reactions,
  personalData,
  routes: mountWebhook,
};

import type { Feature } from '../../core/feature';
import { deliverySweeps } from './deliver';
import { reactions } from './lifecycle';
import { handOut } from './hand-out';
import { handlers } from './handlers';
import { forgetOldNotifications } from './jobs';
import { personalData } from './personal-data';
import { mountUnsubscribe } from './unsubscribe';

export const notifications: Feature = {
  handlers,
  jobs: [forgetOldNotifications],
  sweeps: [handOut, ...deliverySweeps],
  routes: mountUnsubscribe,
  on: reactions,
  personalData,
};

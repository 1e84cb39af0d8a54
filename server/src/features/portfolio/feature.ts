import type { Feature } from '../../core/feature';
import { adminHandlers } from './admin-handlers';
import { archiveHandlers } from './archive-handlers';
import { handlers } from './handlers';
import { inviteHandlers } from './invite-handlers';
import { runMoveOuts } from './jobs';
import { reactions } from './lifecycle';
import { onboardingHandlers } from './onboarding-handlers';
import { personalData } from './personal-data';
import { setupHandlers } from './setup-handlers';
import { staffHandlers } from './staff-handlers';
import { turnoverHandlers } from './turnover-handlers';
import { unitHandlers } from './unit-handlers';

export const portfolio: Feature = {
  handlers: [
    handlers,
    inviteHandlers,
    onboardingHandlers,
    setupHandlers,
    turnoverHandlers,
    unitHandlers,
    adminHandlers,
    staffHandlers,
    archiveHandlers,
  ].flat(),
  jobs: [runMoveOuts],
  on: reactions,
  personalData,
};

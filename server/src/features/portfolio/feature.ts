import type { Feature } from '../../core/feature';
import { adminHandlers } from './admin-handlers';
import { handlers } from './handlers';
import { inviteHandlers } from './invite-handlers';
import { accountDeleted, personalData } from './own-data';
import { setupHandlers } from './setup-handlers';

export const portfolio: Feature = {
  handlers: [...handlers, ...inviteHandlers, ...setupHandlers, ...adminHandlers],
  on: { accountDeleted },
  personalData,
};

import type { Feature } from '../../core/feature';
import { adminHandlers } from './admin-handlers';
import { handlers } from './handlers';
import { inviteHandlers } from './invite-handlers';
import { accountDeleted, personalData } from './own-data';

export const portfolio: Feature = {
  handlers: [...handlers, ...inviteHandlers, ...adminHandlers],
  on: { accountDeleted },
  personalData,
};

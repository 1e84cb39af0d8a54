import type { Feature } from '../../core/feature';
import { roomGuard } from './conversations';
import { handlers } from './handlers';
import { moderationHandlers } from './moderation-handlers';
import { tellAbsent } from './notices';
import { forgetNeighbour, neighbourData } from './own-data';
import { safetyHandlers } from './safety-handlers';

export const community: Feature = {
  handlers: [...handlers, ...safetyHandlers, ...moderationHandlers],
  jobs: [tellAbsent],
  rooms: { thread: roomGuard('thread'), dm: roomGuard('dm') },
  on: { accountDeleted: forgetNeighbour },
  personalData: neighbourData,
};

import type { Feature } from '../../core/feature';
import { roomGuard } from './conversations';
import { handlers } from './handlers';
import { reactions } from './lifecycle';
import { moderationHandlers } from './moderation-handlers';
import { tellAbsent } from './notices';
import { personalData } from './personal-data';
import { safetyHandlers } from './safety-handlers';

export const community: Feature = {
  handlers: [...handlers, ...safetyHandlers, ...moderationHandlers],
  jobs: [tellAbsent],
  rooms: { thread: roomGuard('thread'), dm: roomGuard('dm') },
  on: reactions,
  personalData,
};

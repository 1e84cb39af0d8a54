import type { Reactions } from '../../core/lifecycle';
import { eraseMessages } from '../community/surface';

export const reactions: Reactions = {
  accountDeleted: (work, { userId }) => eraseMessages(work, userId, ['office']),
};

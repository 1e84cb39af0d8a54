import { deferred } from '../../core/deferred';
import { screen } from '../../core/sections';
import { Loading } from '../../ui/Loading';

// Deferred, because the shell loads this file first.
export const conversationScreen = screen(
  'Conversation',
  ':conversationId',
  () => import('./chat/ConversationScreen'),
);
export const ConversationPane = deferred(
  async () => (await import('./chat/ConversationPane')).ConversationPane,
  <Loading />,
);
export const PrivateRow = deferred(async () => (await import('./PrivateRow')).PrivateRow);
export const BlockedPeople = deferred(async () => (await import('./BlockedPeople')).BlockedPeople);

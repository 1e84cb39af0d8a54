import { lazy } from 'react';
import { screen } from '../../core/sections';

// Lazy, because the shell loads this file first.
export const conversationScreen = screen(
  'Conversation',
  ':conversationId',
  () => import('./chat/ConversationScreen'),
);
export const ConversationPane = lazy(async () => ({
  default: (await import('./chat/ConversationPane')).ConversationPane,
}));
export const PrivateRow = lazy(async () => ({ default: (await import('./PrivateRow')).PrivateRow }));
export const BlockedPeople = lazy(async () => ({ default: (await import('./BlockedPeople')).BlockedPeople }));

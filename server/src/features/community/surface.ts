// The messaging code, as far as the office builds on it.
export { announceLists, lockedConversation, openPrivate, roomGuard, showConversation } from './conversations';
export { eraseMessages } from './lifecycle';
export { messagesBy } from './personal-data';
export { personDetail, privateSummaries } from './queries';
export { appendMessage } from './store';

export { openReviews } from './moderation-queries';
export { carryConversations } from './transfer';

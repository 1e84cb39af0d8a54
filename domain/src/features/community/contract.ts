import * as z from 'zod';
import { API, endpoint, M } from '../../core/endpoint';
import { done, id, instant, line } from '../../core/fields';
import { page, pageQuery } from '../../core/page';
import { moderationApi } from './moderation-contract';
import { threadTopics } from './rules';
import { conversation, message, newMessage, person, privateSummary, reason, threadSummary } from './shapes';

const standing = z.object({
  /** Null while the building uses the standard rules. */
  houseRules: z.string().nullable(),
  rulesAccepted: z.boolean(),
  suspendedUntil: instant.nullable(),
  suspensionReason: z.string().nullable(),
  /** Direct conversations with something unread. */
  unreadDms: z.int(),
});

const one = `${M}/conversations/{conversationId}`;
const reading = { method: 'GET', access: 'community.use' } as const;
const writing = { method: 'POST', access: 'community.use' } as const;
const listing = { ...reading, query: pageQuery, output: page(message), topics: ['messages'] } as const;
const sending = { ...writing, body: newMessage, output: message } as const;
const reporting = { ...writing, body: z.object({ reason }), output: done } as const;

const boardApi = {
  standing: endpoint({
    ...reading,
    summary: 'The house rules, whether one may post, and how many direct conversations are unread',
    path: `${M}/community`,
    output: standing,
    topics: ['conversations', 'moderation'],
  }),
  acceptRules: endpoint({
    ...writing,
    summary: 'Accept the house rules, which comes before a first post',
    path: `${M}/community/accept-rules`,
    output: done,
    topics: ['moderation'],
  }),
  threads: endpoint({
    ...reading,
    summary: "The building's board, by latest activity. A search covers titles and messages.",
    path: `${M}/threads`,
    query: pageQuery.extend({ topic: z.enum(threadTopics).optional(), search: line(0, 80).optional() }),
    output: page(threadSummary),
    topics: ['threads'],
  }),
  startThread: endpoint({
    ...writing,
    summary: 'Start a thread. The body is its first message.',
    path: `${M}/threads`,
    body: z.object({
      title: line(1, 120),
      body: newMessage.shape.body,
      topic: z.enum(threadTopics).default('general'),
    }),
    output: conversation,
    topics: ['threads'],
  }),
  threadMessages: endpoint({
    ...listing,
    summary: "A thread's messages, newest first",
    path: `${M}/threads/{threadId}/messages`,
  }),
  reply: endpoint({ ...sending, summary: 'Reply in a thread', path: `${M}/threads/{threadId}/messages` }),
  dms: endpoint({
    ...reading,
    summary: "One's direct conversations, by latest activity",
    path: `${M}/dms`,
    access: 'community.dm',
    query: pageQuery,
    output: page(privateSummary),
    topics: ['conversations'],
  }),
  startDm: endpoint({
    ...writing,
    summary: 'Find or start the direct conversation with a neighbour',
    path: `${M}/dms`,
    access: 'community.dm',
    body: z.object({ personId: id }),
    output: conversation,
  }),
};

/** For threads, direct conversations and those with the office alike. */
const conversationApi = {
  conversation: endpoint({
    ...reading,
    summary: 'One conversation',
    path: one,
    output: conversation,
    topics: ['messages', 'office'],
  }),
  messages: endpoint({
    ...listing,
    summary: "A conversation's messages, newest first",
    path: `${one}/messages`,
  }),
  send: endpoint({ ...sending, summary: 'Write in a conversation', path: `${one}/messages` }),
  markRead: endpoint({
    ...writing,
    summary: 'Say how far one has read',
    path: `${one}/read`,
    body: z.object({ position: z.int32().min(1) }),
    output: done,
  }),
  mute: endpoint({
    ...writing,
    summary: "Stop or resume a conversation's notifications",
    method: 'PUT',
    path: `${one}/mute`,
    body: z.object({ muted: z.boolean() }),
    output: done,
    topics: ['messages'],
  }),
  deleteMessage: endpoint({
    ...writing,
    summary: "Delete one's own message. A thread goes with its first message.",
    method: 'DELETE',
    path: `${M}/messages/{messageId}`,
    output: done,
    topics: ['messages', 'threads', 'conversations', 'office'],
  }),
};

const safetyApi = {
  reportMessage: endpoint({
    ...reporting,
    summary: 'Report a message, or a thread by its first message',
    path: `${M}/messages/{messageId}/report`,
  }),
  reportDm: endpoint({
    ...reporting,
    summary: "Report a direct conversation, which shows the managers the other person's latest messages",
    path: `${M}/dms/{conversationId}/report`,
    access: 'community.dm',
  }),
  reportPerson: endpoint({
    ...reporting,
    summary: 'Report a neighbour',
    path: `${M}/people/{personId}/report`,
  }),
  person: endpoint({
    ...reading,
    summary: "Someone's name and floor, and their phone number if they share it",
    path: `${M}/people/{personId}`,
    output: person.extend({ phone: z.string().nullable(), present: z.boolean(), blockId: id.nullable() }),
    topics: ['messages'],
  }),
  block: endpoint({
    ...writing,
    summary: 'Block a neighbour, who is not told',
    path: `${M}/people/{personId}/block`,
    access: 'community.dm',
    output: done,
    topics: ['messages', 'threads', 'conversations'],
  }),
  blocks: endpoint({
    summary: "The people whom one has blocked, each with every id that they write under in one's buildings",
    method: 'GET',
    path: `${API}/me/blocks`,
    access: 'user',
    output: z.object({ items: z.array(z.object({ id, personIds: z.array(id), name: z.string() })) }),
    topics: ['messages'],
  }),
  unblock: endpoint({
    summary: 'Lift a block',
    method: 'DELETE',
    path: `${API}/me/blocks/{blockId}`,
    access: 'user',
    output: done,
    topics: ['messages', 'threads', 'conversations'],
  }),
};

export const communityApi = { ...boardApi, ...conversationApi, ...safetyApi, ...moderationApi };

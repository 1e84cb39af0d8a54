import * as z from 'zod';
import { id, instant, line, optional, paragraph } from '../../core/fields';
import { conversationKinds, longestMessage, messageStates, threadTopics } from './rules';

/** All that a neighbour learns of someone. Their id is that of their membership. */
const author = {
  authorId: id,
  authorName: z.string(),
  /** Null for staff, and only for staff. */
  authorFloor: z.int().nullable(),
};

export const message = z.object({
  id,
  /** Its place in the conversation. A thread opens with 1. */
  position: z.int(),
  /** Rises with each change of state. */
  revision: z.int(),
  ...author,
  /** Empty unless the message is visible or one's own. */
  body: z.string(),
  state: z.enum(messageStates),
  /** For its author alone. */
  removalReason: z.string().nullable(),
  clientKey: z.string().nullable(),
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

export const newMessage = z.object({
  body: paragraph(1, longestMessage),
  /** Comes back on the message, so that the sender can tell it from the copy that it shows meanwhile. */
  clientKey: optional(line(1, 64)),
});

export const threadSummary = z.object({
  id,
  title: z.string(),
  topic: z.enum(threadTopics),
  /** Only its author is shown a thread that is not visible. */
  state: z.enum(messageStates),
  ...author,
  preview: z.string(),
  replyCount: z.int(),
  /** 0 for a thread that one has not joined. */
  unread: z.int(),
  activeAt: instant,
});
export type ThreadSummary = z.infer<typeof threadSummary>;

export const person = z.object({ id, name: z.string(), floor: z.int().nullable() });
export type Person = z.infer<typeof person>;

export const privateSummary = z.object({
  id,
  /** The other neighbour, or the resident who is talking with the office. */
  person,
  preview: z.string(),
  unread: z.int(),
  activeAt: instant,
});
export type PrivateSummary = z.infer<typeof privateSummary>;

export const conversation = z.object({
  id,
  kind: z.enum(conversationKinds),
  title: z.string().nullable(),
  topic: z.enum(threadTopics).nullable(),
  state: z.enum(messageStates),
  /** A thread's author, the other neighbour, or the resident who is talking with the office. */
  person,
  /** Whether it takes new messages. */
  open: z.boolean(),
  /** Whether one has written in it. */
  joined: z.boolean(),
  muted: z.boolean(),
  /** Set when one has blocked the other neighbour. */
  blockId: id.nullable(),
  /** For the office, where the resident who is talking with it lives. */
  unit: z.object({ id, label: z.string() }).nullable(),
  /** The office has yet to answer. */
  waiting: z.boolean(),
});
export type Conversation = z.infer<typeof conversation>;

export const reason = paragraph(1, 500);

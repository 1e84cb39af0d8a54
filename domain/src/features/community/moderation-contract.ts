import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { done, id, instant, line, optional, paragraph } from '../../core/fields';
import { page, pageQuery } from '../../core/page';
import { reviewSubjects } from './rules';
import { person, reason } from './shapes';

const quote = z.object({ id, authorName: z.string(), body: z.string(), createdAt: instant });
export type Quote = z.infer<typeof quote>;

const reviewSummary = z.object({
  id,
  subject: z.enum(reviewSubjects),
  /** Whose words or conduct it concerns. */
  person,
  /** The thread's, if it happened on the board. */
  title: z.string().nullable(),
  /** The listed word that held it back. */
  heldFor: z.string().nullable(),
  /** Whether neighbours cannot see it while it waits. */
  hidden: z.boolean(),
  reportCount: z.int(),
  createdAt: instant,
});
export type ReviewSummary = z.infer<typeof reviewSummary>;

const review = reviewSummary.extend({
  /** The messages at issue, as they were when reported. */
  evidence: z.array(quote),
  /** The messages before it on the board. Always empty for a direct conversation. */
  context: z.array(quote),
  reports: z.array(z.object({ id, reporterName: z.string(), reason: z.string() })),
  suspendedUntil: instant.nullable(),
});
export type Review = z.infer<typeof review>;

const settings = z.object({
  houseRules: z.string().nullable(),
  heldWords: z.array(z.string()),
  suspended: z.array(z.object({ person, until: instant })),
});
export type CommunitySettings = z.infer<typeof settings>;

const reading = { method: 'GET', access: 'community.moderate', topics: ['moderation'] } as const;
const acting = { ...reading, method: 'POST', output: done } as const;

export const moderationApi = {
  reviews: endpoint({
    ...reading,
    summary: 'What waits for review, oldest first',
    path: `${M}/reviews`,
    query: pageQuery,
    output: page(reviewSummary),
  }),
  reviewCount: endpoint({
    ...reading,
    summary: 'How much waits for review',
    path: `${M}/reviews/count`,
    output: z.object({ open: z.int() }),
  }),
  review: endpoint({
    ...reading,
    summary: 'One open review, with its context',
    path: `${M}/reviews/{reviewId}`,
    output: review,
  }),
  restore: endpoint({
    ...acting,
    summary: 'Close a review with nothing removed. Further reports do not hide a restored message.',
    path: `${M}/reviews/{reviewId}/restore`,
  }),
  remove: endpoint({
    ...acting,
    summary: 'Remove what was reported, with a reason that its author sees',
    path: `${M}/reviews/{reviewId}/remove`,
    body: z.object({ reason }),
  }),
  removeMessage: endpoint({
    ...acting,
    summary: 'Remove a message from the board, or a thread by its first, whether or not it was reported',
    path: `${M}/messages/{messageId}/remove`,
    body: z.object({ reason }),
    topics: ['moderation', 'messages', 'threads'],
  }),
  suspend: endpoint({
    ...acting,
    summary: "Suspend a resident's posting on the board and to neighbours",
    method: 'PUT',
    path: `${M}/people/{personId}/suspension`,
    body: z.object({ days: z.int().min(1).max(365), reason }),
  }),
  liftSuspension: endpoint({
    ...acting,
    summary: 'End a suspension early',
    method: 'DELETE',
    path: `${M}/people/{personId}/suspension`,
  }),
  settings: endpoint({
    ...reading,
    summary: 'The house rules, the word list and who is suspended',
    path: `${M}/community/settings`,
    output: settings,
  }),
  saveSettings: endpoint({
    ...acting,
    summary: 'Set the house rules, blank for the standard ones, and the words that hold a post for review',
    method: 'PUT',
    path: `${M}/community/settings`,
    body: z.object({ houseRules: optional(paragraph(1, 4000)), heldWords: z.array(line(1, 60)).max(500) }),
  }),
};

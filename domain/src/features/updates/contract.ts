import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { done, id, instant, line, optional, paragraph, says } from '../../core/fields';
import { storedFile } from '../../core/files';
import { page, pageQuery } from '../../core/page';
import { audiences, mostAttachments, postCategories, postStatuses } from './rules';

export const postSummary = z.object({
  id,
  category: z.enum(postCategories),
  title: z.string(),
  body: z.string(),
  audience: z.enum(audiences),
  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
  /** When it went out, or will. */
  publishAt: instant,
  pinned: z.boolean(),
  urgent: z.boolean(),
  /** By the caller. */
  read: z.boolean(),
  acknowledged: z.boolean(),
});
export type PostSummary = z.infer<typeof postSummary>;

const chosenUnit = z.object({ id, label: z.string(), occupied: z.boolean() });
export type ChosenUnit = z.infer<typeof chosenUnit>;

const postDetail = postSummary.extend({
  status: z.enum(postStatuses),
  pinnedUntil: instant.nullable(),
  editedAt: instant.nullable(),
  authorName: z.string(),
  attachments: z.array(storedFile),
  /** The selection is for managers. Anyone else gets empty lists. */
  floors: z.array(z.int()),
  units: z.array(chosenUnit),
  /** Its copies that still stand in the caller's other buildings. */
  otherCopies: z.int(),
});
export type PostDetail = z.infer<typeof postDetail>;

/** `2027-01-31T14:30` on the building's clock, or a moment with its offset. */
const moment = z
  .string()
  .max(40, { abort: true })
  .check(z.iso.datetime({ local: true, offset: true, ...says('updates.errors.moment') }))
  .refine((value) => value >= '2000' && value < '2200', says('updates.errors.moment'));

function setOf<Item>(
  item: z.ZodType<Item, Item>,
  most: number,
): z.ZodDefault<z.ZodArray<z.ZodType<Item, Item>>> {
  return z
    .array(item)
    .max(most)
    .overwrite((items) => [...new Set(items)])
    .default([]);
}

const draft = z.object({
  category: z.enum(postCategories),
  title: line(1, 120),
  body: paragraph(1, 5000),
  attachmentKeys: setOf(id, mostAttachments),
  startsAt: optional(moment),
  endsAt: optional(moment),
  pinned: z.boolean().default(false),
  /** By default the window's end, or else a week on. */
  pinnedUntil: optional(moment),
  audience: z.enum(audiences),
  floors: setOf(z.int32(), 200),
  unitIds: setOf(id, 1000),
  urgent: z.boolean().default(false),
  publishAt: optional(moment),
});

const newPost = draft.extend({ otherBuildingIds: setOf(id, 100) });
export type NewPost = z.output<typeof newPost>;

const editedPost = draft.extend({
  audience: draft.shape.audience.optional(),
  /** Notifies its readers again, and makes it unread. */
  tellAgain: z.boolean().default(false),
});
export type EditedPost = z.output<typeof editedPost>;

const reach = z.object({
  floors: z.array(z.object({ floor: z.int(), homes: z.int() })),
  /** The other buildings that the caller manages. */
  otherBuildings: z.array(z.object({ id, name: z.string(), homes: z.int() })),
});
export type Reach = z.infer<typeof reach>;

/** A home is `done` once one of its people has read the post, or confirmed an urgent one. */
export const homeFilters = ['waiting', 'unreachable', 'done'] as const;
export type HomeFilter = (typeof homeFilters)[number];

const addressedHome = z.object({
  /** The tenancy's. */
  id,
  unitLabel: z.string(),
  people: z.array(z.object({ name: z.string(), phone: z.string().nullable() })),
  read: z.boolean(),
  acknowledged: z.boolean(),
  reachable: z.boolean(),
});
export type AddressedHome = z.infer<typeof addressedHome>;

const post = `${M}/posts/{postId}` as const;
const topics = ['posts'] as const;

export const updatesApi = {
  list: endpoint({
    summary: 'The posts meant for the caller: pinned first, then newest. Only managers get other statuses.',
    method: 'GET',
    path: `${M}/posts`,
    access: 'posts.read',
    query: pageQuery.extend({ status: z.enum(postStatuses).default('published') }),
    output: page(postSummary),
    topics,
  }),
  get: endpoint({
    summary: 'One post',
    method: 'GET',
    path: post,
    access: 'posts.read',
    output: postDetail,
    topics,
  }),
  calendar: endpoint({
    summary: "A post's window as a calendar file",
    method: 'GET',
    path: `${post}/calendar`,
    access: 'posts.read',
    output: 'file',
  }),
  markRead: endpoint({
    summary: 'Mark a post read',
    method: 'POST',
    path: `${post}/read`,
    access: 'posts.receive',
    output: done,
    topics,
  }),
  acknowledge: endpoint({
    summary: 'Confirm having seen an urgent post',
    method: 'POST',
    path: `${post}/acknowledge`,
    access: 'posts.receive',
    output: done,
    topics,
  }),
  create: endpoint({
    summary: 'Publish or schedule a post. Each other building gets a copy of its own.',
    method: 'POST',
    path: `${M}/posts`,
    access: 'posts.write',
    body: newPost,
    output: postDetail,
    topics,
  }),
  edit: endpoint({
    summary:
      "Replace a post's content. With `audience`, which only a scheduled post takes, also its selection, urgency and time.",
    method: 'PUT',
    path: post,
    access: 'posts.write',
    body: editedPost,
    output: postDetail,
    topics,
  }),
  withdraw: endpoint({
    summary: 'Take a post back, with its notifications',
    method: 'POST',
    path: `${post}/withdraw`,
    access: 'posts.write',
    output: postDetail,
    topics,
  }),
  withdrawEverywhere: endpoint({
    summary: 'The same, and for its copies in every building that the caller manages',
    method: 'POST',
    path: `${post}/withdraw-everywhere`,
    access: 'posts.write',
    output: postDetail,
    topics,
  }),
  reach: endpoint({
    summary: 'How many homes each floor, and each other building of the caller, has today',
    method: 'GET',
    path: `${M}/post-reach`,
    access: 'posts.write',
    output: reach,
    topics: ['units', 'me'],
  }),
  readership: endpoint({
    summary: "How many of a post's homes have seen it, have not, and of those cannot be reached",
    method: 'GET',
    path: `${post}/readership`,
    access: 'posts.write',
    output: z.object({ done: z.int(), waiting: z.int(), unreachable: z.int() }),
    topics: ['posts', 'postReads', 'units'],
  }),
  homes: endpoint({
    summary: 'Those homes, floor by floor',
    method: 'GET',
    path: `${post}/homes`,
    access: 'posts.write',
    query: pageQuery.extend({ filter: z.enum(homeFilters).default('waiting') }),
    output: page(addressedHome),
    topics: ['posts', 'postReads', 'units'],
  }),
};

import * as z from 'zod';
import { API, endpoint, M } from '../../core/endpoint';
import { done, instant, line, says } from '../../core/fields';
import { page, pageQuery } from '../../core/page';
import { isWebPushAddress, pushPlatforms } from '../../core/push';
import { categories, channels } from './rules';

const inboxItem = z.object({
  id: z.string(),
  category: z.enum(categories),
  /** The kind of item that it is about, and that item's id. */
  type: z.string(),
  subjectId: z.string(),
  /** The item's URL under the membership. */
  path: z.string(),
  title: z.string(),
  body: z.string(),
  urgent: z.boolean(),
  read: z.boolean(),
  createdAt: instant,
});
export type InboxItem = z.infer<typeof inboxItem>;

const setting = z.object({ category: z.enum(categories), channel: z.enum(channels) });

const tokenShapes = {
  ios: (token: string) => /^[\da-f]{64,}$/i.test(token),
  android: (token: string) => /^[\w:.-]{20,}$/.test(token),
  web: isWebPushAddress,
};

const device = z
  .object({
    platform: z.enum(pushPlatforms),
    /** For the web, the subscription's endpoint. */
    token: z
      .string()
      .max(2000, { abort: true })
      .regex(/^[!-~]+$/),
    /** For the web alone: the subscription's keys, in base64url. */
    keys: z
      .object({ p256dh: z.string().regex(/^B[\w-]{86}$/), auth: z.string().regex(/^[\w-]{22}$/) })
      .optional(),
  })
  .refine(({ platform, token }) => tokenShapes[platform](token), {
    path: ['token'],
    ...says('notifications.errors.device'),
  })
  .refine(({ platform, keys }) => (platform === 'web') === (keys !== undefined), {
    path: ['keys'],
    ...says('notifications.errors.device'),
  });

const topics = ['notifications'] as const;

export const notificationsApi = {
  list: endpoint({
    summary: 'The inbox, newest first',
    method: 'GET',
    path: `${M}/notifications`,
    access: 'notifications.read',
    query: pageQuery,
    output: page(inboxItem),
    topics,
  }),
  unread: endpoint({
    summary: 'How many notifications are unread, up to 99, and the items that they are about',
    method: 'GET',
    path: `${M}/notifications/unread`,
    access: 'notifications.read',
    output: z.object({ count: z.int(), subjectIds: z.array(z.string()) }),
    topics,
  }),
  markRead: endpoint({
    summary: 'Mark the notifications about one item as read, or all of them',
    method: 'POST',
    path: `${M}/notifications/read`,
    access: 'notifications.read',
    body: z.object({ subjectId: line(1, 100).optional() }),
    output: done,
    topics,
  }),
  preferences: endpoint({
    summary: 'What you have turned off. Everything else is on',
    method: 'GET',
    path: `${API}/me/notification-preferences`,
    access: 'user',
    output: z.object({ off: z.array(setting) }),
    topics,
  }),
  setPreference: endpoint({
    summary: 'Turn one channel of one category on or off',
    method: 'PUT',
    path: `${API}/me/notification-preferences`,
    access: 'user',
    body: setting.extend({ on: z.boolean() }),
    output: done,
    topics,
  }),
  pushOptions: endpoint({
    summary: 'The platforms that this server can push to',
    method: 'GET',
    path: `${API}/push`,
    access: 'user',
    output: z.object({ platforms: z.array(z.enum(pushPlatforms)), webPushKey: z.string().nullable() }),
  }),
  registerDevice: endpoint({
    summary: 'Send pushes to this device for as long as this sign-in lasts',
    method: 'PUT',
    path: `${API}/me/device`,
    access: 'user',
    body: device,
    output: done,
  }),
  removeDevice: endpoint({
    summary: "Stop sending pushes to this sign-in's device",
    method: 'DELETE',
    path: `${API}/me/device`,
    access: 'user',
    output: done,
  }),
};

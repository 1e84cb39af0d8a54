import { holdersOf, isStaff, type Permission } from '@resident/domain/core/roles';
import { languages, type Translate, translator } from '@resident/domain/core/text';
import type { Category } from '@resident/domain/features/notifications/rules';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { deferred } from '../../core/database/deferred';
import { anyOf } from '../../core/database/sql';
import type { Services } from '../../core/services';
import type { Work } from '../../core/work';
import type { Wording } from '../../schema/notifications';
import { handOut } from './hand-out';
import { announceInboxes } from './inbox';
import { devicesOf, muted } from './reach';

export type Recipients =
  /** With `former`, also a household that has moved out. */
  | { tenancyIds: string[]; former?: true }
  | { membershipIds: string[] }
  /** The building's staff who hold it. */
  | { permission: Permission }
  | 'residents';

export interface Notification {
  buildingId: string;
  to: Recipients;
  /** The user who caused it. */
  except?: string;
  category: Category;
  /** The kind of item and its id, as the push carries them. */
  type: string;
  id: string;
  /** The item's URL under `/m/{membershipId}/`. */
  path: string;
  say: (t: Translate) => Wording;
  /** Goes by push and by email, whatever the recipient's preferences. */
  urgent?: boolean;
  /** A second notification with this key is dropped. */
  once?: string;
}

function audienceOf({ to, category }: Notification): object {
  if (to === 'residents') return { allResidents: true };
  if ('permission' in to) return { staffRoles: holdersOf(to.permission).filter(isStaff) };
  if ('tenancyIds' in to) return { tenancyIds: to.tenancyIds, reachesFormer: to.former };
  return { membershipIds: to.membershipIds, reachesFormer: category === 'rent' };
}

function textsOf({ say }: Pick<Notification, 'say'>): Record<string, Wording> {
  return Object.fromEntries(languages.map((each) => [each, say(translator(each))]));
}

function rowOf(notification: Notification): object {
  const { buildingId, except, category, type, id, path, urgent, once } = notification;
  const texts = textsOf(notification);
  return { buildingId, except, category, type, id, path, texts, urgent, once, ...audienceOf(notification) };
}

const insertNotifications = deferred<object>(
  (records, now) => sql`
  insert into notifications ("buildingId", "tenancyIds", "membershipIds", "staffRoles", "allResidents",
    "reachesFormer", "exceptUserId", category, type, "subjectId", path, texts, urgent, once, "createdAt")
  select "buildingId", "tenancyIds", "membershipIds", "staffRoles", "allResidents" is true,
    "reachesFormer" is true, "except", category, type, id, path, texts, urgent is true, once, ${now}
  from ${records} as given (
    "buildingId" uuid, "tenancyIds" uuid[], "membershipIds" uuid[], "staffRoles" text[],
    "allResidents" boolean, "reachesFormer" boolean, "except" uuid, category text, type text, id text,
    path text, texts jsonb, urgent boolean, once text)
  on conflict (once) where once is not null do nothing`,
);

/** No statement of its own, however many notifications and recipients. Jobs do the rest once the caller commits. */
export async function notifyAll(work: Work, notifications: Notification[]): Promise<void> {
  if (notifications.length === 0) return;
  await work.defer(insertNotifications, notifications.map(rowOf));
  work.wake(handOut);
}

export function notify(work: Work, notification: Notification): Promise<void> {
  return notifyAll(work, [notification]);
}

/** Corrects what an item's inbox entries and unsent deliveries say. Nobody is told again. */
export async function rewordNotifications(
  work: Work,
  item: Pick<Notification, 'type' | 'id' | 'say'>,
): Promise<void> {
  const reworded = await work.db
    .updateTable('notifications')
    .set({ texts: JSON.stringify(textsOf(item)) })
    .where((eb) => eb.and({ type: item.type, subjectId: item.id }))
    .returning(['id', 'buildingId', 'allResidents'])
    .execute();
  const narrow = reworded.filter(({ allResidents }) => !allResidents);
  const entries = await work.db
    .selectFrom('inbox_entries as e')
    .innerJoin('memberships as m', 'm.id', 'e.membershipId')
    .select(['e.notificationId', 'm.userId'])
    .where('e.notificationId', '=', anyOf(narrow.map(({ id }) => id)))
    .execute();
  announceInboxes(work, reworded, entries);
}

/** Removes an item's inbox entries and unsent deliveries. Its `once` keys stay spent. */
export async function withdrawNotifications(work: Work, item: { type: string; id: string }): Promise<void> {
  await work.flush();
  // This waits for a hand-out that is under way, so the next statement sees its entries.
  const withdrawn = await work.db
    .updateTable('notifications')
    .set({ pending: false, texts: '{}' })
    .where((eb) => eb.and({ type: item.type, subjectId: item.id }))
    .returning(['id', 'buildingId', 'allResidents'])
    .execute();
  if (withdrawn.length === 0) return;
  const entries = await work.db
    .deleteFrom('inbox_entries as e')
    .using('memberships as m')
    .whereRef('m.id', '=', 'e.membershipId')
    .where('e.notificationId', '=', anyOf(withdrawn.map(({ id }) => id)))
    .returning(['e.notificationId', 'm.userId'])
    .execute();
  announceInboxes(work, withdrawn, entries);
}

/** In a query: whether a push or an email about an item can reach a member. One that was given up has not. */
export function isReachable(
  { push }: Pick<Services, 'push'>,
  member: Record<'id' | 'userId', Expression<string | null>>,
  { id, category, urgent }: Pick<Notification, 'id' | 'category' | 'urgent'>,
): RawBuilder<boolean> {
  const wants = (channel: 'push' | 'email'): RawBuilder<boolean> =>
    urgent ? sql`true` : sql`not ${muted(member.userId, sql.lit(category), channel)}`;
  const givenUp = sql`
    select from deliveries d join notifications about on about.id = d."notificationId"
    where d."membershipId" = ${member.id} and about."subjectId" = ${id} and d."dueAt" is null`;
  return sql`((${wants('email')} and not exists (${givenUp} and d.channel = 'email'))
    or (${wants('push')} and exists (${devicesOf(push, member.userId)} and not exists (${givenUp} and d."deviceId" = device.id))))`;
}

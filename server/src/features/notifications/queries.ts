import { mostUnread } from '@resident/domain/features/notifications/rules';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { statement } from '../../core/access/statement';
import { iso } from '../../core/database/sql';

// A move-out clears the inbox, but a hand-out that was under way may still add to it.
const stillTheirs = sql<boolean>`(actor.standing <> 'former' or n."reachesFormer")`;

export const inboxPage = statement(
  { before: 'int8', rows: 'int8', language: 'text' },
  (eb, { before, rows, language }) =>
    jsonArrayFrom(
      eb
        .selectFrom('inbox_entries as e')
        .innerJoin('notifications as n', 'n.id', 'e.notificationId')
        .select(['n.id as cursor', 'n.category', 'n.type', 'n.subjectId', 'n.path', 'n.urgent', 'e.read'])
        .select((entry) => [
          sql<string>`n.id::text`.as('id'),
          sql<string>`coalesce(n.texts -> ${language}, n.texts -> 'en') ->> 'title'`.as('title'),
          sql<string>`left(coalesce(n.texts -> ${language}, n.texts -> 'en') ->> 'body', 400)`.as('body'),
          iso(entry.ref('n.createdAt')).as('createdAt'),
        ])
        .whereRef('e.membershipId', '=', 'actor.membershipId')
        .where('e.notificationId', '<', before)
        .where(stillTheirs)
        .orderBy('e.notificationId', 'desc')
        .limit(rows),
    ),
);

export const unreadSummary = statement(
  {},
  () => sql<{ count: number; subjectIds: string[] }>`(
    select json_build_object('count', count(*), 'subjectIds', coalesce(json_agg(distinct "subjectId"), '[]')) from (
      select n."subjectId" from inbox_entries e join notifications n on n.id = e."notificationId"
      where e."membershipId" = actor."membershipId" and not e.read and ${stillTheirs}
      order by e."notificationId" desc limit ${sql.lit(mostUnread)}
    ) unread)`,
);

export const turnedOff = statement({}, (eb) =>
  jsonArrayFrom(
    eb
      .selectFrom('notification_mutes')
      .select(['category', 'channel'])
      .whereRef('notification_mutes.userId', '=', 'actor.userId'),
  ),
);

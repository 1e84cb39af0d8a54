import { pushPlatforms } from '@resident/domain/core/push';
import { notificationsApi as api } from '@resident/domain/features/notifications/contract';
import { sql } from 'kysely';
import { toPage, windowOf } from '../../core/database/paging';
import { lockName } from '../../core/database/sql';
import { checked, type Handler, quickRead, write } from '../../core/http/handler';
import { setPreference } from './preferences';
import { inboxPage, turnedOff, unreadSummary } from './queries';

export const handlers: Handler[] = [
  quickRead(api.list, async ({ ask, query, t: { language } }) =>
    toPage(await ask(inboxPage, { ...windowOf(query), language }), query.limit),
  ),

  quickRead(api.unread, ({ ask }) => ask(unreadSummary, {})),

  write(api.markRead, async ({ db, actor, announce }, { body: { subjectId } }) => {
    const unread = db
      .updateTable('inbox_entries')
      .set({ read: true })
      .where('membershipId', '=', actor.membershipId)
      .where(sql<boolean>`not read`);
    const about = db
      .selectFrom('notifications')
      .select('id')
      .where('subjectId', '=', subjectId ?? '');
    await (subjectId === undefined ? unread : unread.where('notificationId', 'in', about)).execute();
    announce({ userId: actor.userId }, 'notifications');
    return { ok: true };
  }),

  quickRead(api.preferences, async ({ ask }) => ({ off: await ask(turnedOff, {}) })),

  write(api.setPreference, async (work, { body: { on, ...setting } }) => {
    await setPreference(work, { ...setting, userId: work.actor.userId }, on);
    return { ok: true };
  }),

  checked(api.pushOptions, ({ services: { push } }) =>
    Promise.resolve({
      platforms: pushPlatforms.filter((platform) => platform in push.transports),
      webPushKey: push.webPushKey ?? null,
    }),
  ),

  write(
    api.registerDevice,
    async ({ db, actor: { sessionId }, now }, { body: { platform, token, keys } }) => {
      await lockName(db, token);
      // A phone that changed hands stops getting the last person's pushes, even if their sign-out never arrived.
      await db
        .deleteFrom('devices')
        .where((eb) =>
          eb.or([
            eb('token', '=', token).and('sessionId', '<>', sessionId),
            eb('sessionId', '=', sessionId).and('platform', '<>', platform),
          ]),
        )
        .execute();
      const device = { platform, token, keys, registeredAt: now };
      await db
        .insertInto('devices')
        .values({ ...device, sessionId })
        .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(device))
        .execute();
      return { ok: true };
    },
  ),

  write(api.removeDevice, async ({ db, actor }) => {
    await db.deleteFrom('devices').where('sessionId', '=', actor.sessionId).execute();
    return { ok: true };
  }),
];

import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = async (db, userId) => ({
  notificationsTurnedOff: await db
    .selectFrom('notification_mutes')
    .select(['category', 'channel'])
    .where('userId', '=', userId)
    .execute(),
  devices: await db
    .selectFrom('devices as d')
    .innerJoin('sessions as s', 's.id', 'd.sessionId')
    .select(['d.platform', 'd.registeredAt'])
    .where('s.userId', '=', userId)
    .execute(),
});

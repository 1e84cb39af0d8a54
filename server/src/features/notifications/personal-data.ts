import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = (db, userId) => ({
  notificationsTurnedOff: jsonArrayFrom(
    db.selectFrom('notification_mutes').select(['category', 'channel']).where('userId', '=', userId),
  ),
  devices: jsonArrayFrom(
    db
      .selectFrom('devices as d')
      .innerJoin('sessions as s', 's.id', 'd.sessionId')
      .select(['d.platform', 'd.registeredAt'])
      .where('s.userId', '=', userId),
  ),
});

import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = (db, userId) => ({
  profile: jsonObjectFrom(
    db
      .selectFrom('users')
      .select(['name', 'email', 'phone', 'phoneVisible', 'language', 'isAdmin', 'createdAt'])
      .where('id', '=', userId),
  ),
  signIns: jsonArrayFrom(
    db
      .selectFrom('sessions')
      .select(['rotatedAt as lastUsedAt', 'expiresAt'])
      .where('userId', '=', userId)
      .orderBy('rotatedAt'),
  ),
  uploads: jsonArrayFrom(
    db
      .selectFrom('files as f')
      .innerJoin('memberships as m', 'm.id', 'f.uploaderId')
      .select(['f.name', 'f.contentType', 'f.size', 'f.createdAt'])
      .where('m.userId', '=', userId)
      .orderBy('f.createdAt'),
  ),
});

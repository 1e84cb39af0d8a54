import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = async (db, userId) => ({
  profile: await db
    .selectFrom('users')
    .select(['name', 'email', 'phone', 'phoneVisible', 'language', 'isAdmin', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirst(),
  signIns: await db
    .selectFrom('sessions')
    .select(['rotatedAt as lastUsedAt', 'expiresAt'])
    .where('userId', '=', userId)
    .orderBy('rotatedAt')
    .execute(),
  uploads: await db
    .selectFrom('files as f')
    .innerJoin('memberships as m', 'm.id', 'f.uploaderId')
    .select(['f.name', 'f.contentType', 'f.size', 'f.createdAt'])
    .where('m.userId', '=', userId)
    .orderBy('f.createdAt')
    .execute(),
});

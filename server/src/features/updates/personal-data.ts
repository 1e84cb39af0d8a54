import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = (db, userId) => ({
  updatesRead: jsonArrayFrom(
    db
      .selectFrom('post_reads as r')
      .innerJoin('memberships as m', 'm.id', 'r.membershipId')
      .innerJoin('posts as p', 'p.id', 'r.postId')
      .select(['p.title', 'r.readAt', 'r.acknowledgedAt'])
      .where('m.userId', '=', userId)
      .orderBy('r.readAt'),
  ),
});

import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = (db, userId) => ({
  moveInSteps: jsonArrayFrom(
    db
      .selectFrom('move_in_submissions as sub')
      .innerJoin('memberships as m', 'm.id', 'sub.memberId')
      .leftJoin('files as f', 'f.key', 'sub.fileKey')
      .select(['sub.title', 'sub.body', 'sub.status', 'sub.value', 'f.name as fileName'])
      .select(['sub.rejectReason', 'sub.submittedAt'])
      .where('m.userId', '=', userId)
      .orderBy('sub.sequence'),
  ),
});

import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';

/** What the person wrote as a resident. What staff write at work is about other people's homes. */
export const personalData: PersonalData = (db, userId) => {
  const own = db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ userId, role: 'resident' }));
  const households = own.clearSelect().select('tenancyId');
  return {
    repairRequests: jsonArrayFrom(
      db
        .selectFrom('requests')
        .select([
          'number',
          'category',
          'location',
          'description',
          'entryPermitted',
          'preferredTime',
          'createdAt',
        ])
        .where('tenancyId', 'in', households)
        .where('createdBy', 'in', own)
        .orderBy('createdAt'),
    ),
    repairComments: jsonArrayFrom(
      db
        .selectFrom('request_events as e')
        .innerJoin('requests as r', 'r.id', 'e.requestId')
        .select(['r.number as request', 'e.text', 'e.at'])
        .select((eb) => eb.case().when('e.type', '=', 'rating').then(eb.ref('r.rating')).end().as('rating'))
        .where('r.tenancyId', 'in', households)
        .where('e.authorId', 'in', own)
        .where('e.type', 'in', ['comment', 'rating'])
        .orderBy('e.sequence'),
    ),
  };
};

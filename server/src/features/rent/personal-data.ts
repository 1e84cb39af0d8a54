import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = (db, userId) => {
  const own = db
    .selectFrom('memberships')
    .select('tenancyId')
    .where('userId', '=', userId)
    .where('status', 'in', ['active', 'former']);
  return {
    charges: jsonArrayFrom(
      db
        .selectFrom('charges')
        .select(['id', 'description', 'period', 'dueDate', 'amountCents', 'openCents', 'currency', 'status'])
        .where('tenancyId', 'in', own)
        .orderBy('dueDate'),
    ),
    payments: jsonArrayFrom(
      db
        .selectFrom('ledger_entries')
        .select(['chargeId', 'kind', 'method', 'amountCents', 'on', 'payerName', 'note'])
        .where('tenancyId', 'in', own)
        .orderBy('number'),
    ),
  };
};

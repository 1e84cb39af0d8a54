import type { PersonalData } from '../../core/lifecycle';

export const personalData: PersonalData = async (db, userId) => {
  const own = db
    .selectFrom('memberships')
    .select('tenancyId')
    .where('userId', '=', userId)
    .where('status', 'in', ['active', 'former']);
  return {
    charges: await db
      .selectFrom('charges')
      .select(['id', 'description', 'period', 'dueDate', 'amountCents', 'openCents', 'currency', 'status'])
      .where('tenancyId', 'in', own)
      .orderBy('dueDate')
      .execute(),
    payments: await db
      .selectFrom('ledger_entries')
      .select(['chargeId', 'kind', 'method', 'amountCents', 'on', 'payerName', 'note'])
      .where('tenancyId', 'in', own)
      .orderBy('number')
      .execute(),
  };
};

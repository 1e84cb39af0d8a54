import { dateIn } from '@resident/domain/core/calendar';
import { translator } from '@resident/domain/core/text';
import type { Feature } from '../../core/feature';
import type { PersonalData, Reactions } from '../../core/lifecycle';
import { chargeHandlers } from './charge-handlers';
import { handlers } from './handlers';
import { announceLedger } from './locked-charge';
import { reportHandlers } from './report-handlers';
import { issueCharges, stopSchedules, voidIssued } from './schedules';
import { settleAttempt } from './settle';
import { sweepRent } from './sweep';
import { tenancyHandlers } from './tenancy-handlers';
import { dropOldEvents, mountWebhook, processEvent, reconcile } from './webhooks';

/** Rent that was due by the last day is charged, and unpaid rent that was issued ahead is taken back. */
const movedOut: Reactions['movedOut'] = async (work, { buildingId, tenancyId }) => {
  const schedules = await work.db
    .selectFrom('rent_schedules as s')
    .innerJoin('buildings as b', 'b.id', 's.buildingId')
    .select(['s.id', 'b.timezone', 'b.locale'])
    .where('s.tenancyId', '=', tenancyId)
    .execute();
  const [building] = schedules;
  if (!building) return;
  const [keeper, ids] = [{ buildingId, by: null }, schedules.map(({ id }) => id)];
  const lastDay = dateIn(building.timezone, work.now);
  await issueCharges(work, keeper, ids, lastDay);
  await stopSchedules(work, keeper, ids);
  await voidIssued(work, keeper, ids, {
    dueAfter: lastDay,
    reason: translator(building.locale)('rent.movedOutReason'),
  });
  await announceLedger(work, { buildingId, tenancyId });
};

const personalData: PersonalData = async (db, userId) => {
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

export const rent: Feature = {
  handlers: [...handlers, ...chargeHandlers, ...tenancyHandlers, ...reportHandlers],
  jobs: [processEvent, settleAttempt, reconcile, sweepRent, dropOldEvents],
  on: { movedOut },
  personalData,
  routes: mountWebhook,
};

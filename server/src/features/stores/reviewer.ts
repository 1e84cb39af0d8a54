import { addDays, dateIn } from '@resident/domain/core/calendar';
import { translator } from '@resident/domain/core/text';
import { pickupCodeLength } from '@resident/domain/features/packages/rules';
import { reviewerEmail } from '@resident/domain/features/stores/rules';
import { sql } from 'kysely';
import { randomCode } from '../../core/access/attempts';
import type { Services } from '../../core/services';
import { inTransaction, type Work } from '../../core/work';
import { addSampleBuilding, sampleBuildingId as buildingId, sampleManagerId } from './sample-building';

const t = translator('en');

/** A household of its own each time, so that a reviewer who deleted the account can start again. */
async function moveIn({ db, now }: Work, userId: string): Promise<void> {
  const today = dateIn('UTC', now);
  const { id: unitId } = await db
    .insertInto('units')
    .values({
      buildingId,
      floor: 1,
      label: sql<string>`(select (101 + count(*))::text from units where "buildingId" = ${buildingId})`,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: tenancyId } = await db
    .insertInto('tenancies')
    .values({ buildingId, unitId, startsOn: addDays(today, -90) })
    .returning('id')
    .executeTakeFirstOrThrow();
  const home = { buildingId, tenancyId };
  await db
    .insertInto('memberships')
    .values({ ...home, userId, role: 'resident', status: 'active', createdAt: now })
    .execute();

  const parcel = {
    carrier: 'UPS',
    location: t('stores.sample.shelf'),
    pickupCode: randomCode(pickupCodeLength),
  };
  await db
    .insertInto('packages')
    .values({ ...home, ...parcel, status: 'waiting', arrivedAt: now, loggedBy: sampleManagerId })
    .execute();
  const dueDate = addDays(today, 14);
  const charge = { description: t('stores.sample.charge'), amountCents: 150_000, currency: 'USD', dueDate };
  await db
    .insertInto('charges')
    .values({
      ...home,
      ...charge,
      period: dueDate.slice(0, 7),
      status: 'due',
      lastNotice: 'none',
      createdAt: now,
    })
    .execute();
  // Pay would reach the operator's real payment account.
  await db
    .insertInto('payment_holds')
    .values({ tenancyId, reason: t('stores.sample.hold') })
    .execute();
}

/** The reviewer's account, with a home in the sample building. What is missing is made. */
export async function seatReviewer(work: Work): Promise<string> {
  const { db, now } = work;
  // Its row stays locked, so two sign-ins at once make one home.
  const { id: userId } = await db
    .insertInto('users')
    .values({ email: reviewerEmail, name: t('stores.sample.reviewer'), createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: reviewerEmail }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await addSampleBuilding(work);
  const home = await db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ userId, status: 'active' }))
    .executeTakeFirst();
  if (!home) await moveIn(work, userId);
  return userId;
}

/** With the setting gone, whoever had signed in with it is signed out. */
export async function closeReview(services: Services): Promise<void> {
  if (services.phones?.REVIEWER_CODE) return;
  await inTransaction(services, async ({ db, revoke }) => {
    const [ended] = await db
      .deleteFrom('sessions')
      .where('userId', 'in', db.selectFrom('users').select('id').where('email', '=', reviewerEmail))
      .returning('userId')
      .execute();
    if (ended) revoke(ended);
  });
}

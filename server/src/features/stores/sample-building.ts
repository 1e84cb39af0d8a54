import { randomUUID } from 'node:crypto';
import { dateIn } from '@resident/domain/core/calendar';
import { translator } from '@resident/domain/core/text';
import type { Work } from '../../core/work';
import { appendMessage } from '../community/surface';
import { lockPortfolio, seatAdmins } from '../portfolio/surface';

const t = translator('en');

// Fixed, so that the building is found again whatever an admin has renamed it.
export const sampleBuildingId = '5a3b1e00-0000-4000-8000-000000000001';
export const sampleManagerId = '5a3b1e00-0000-4000-8000-000000000002';
const buildingId = sampleBuildingId;

/** Without an @, nobody can ever sign in as it. */
async function addExtra({ db, now }: Work, name: string): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('users')
    .values({ id, email: `sample-${id}`, name, createdAt: now })
    .execute();
  return id;
}

/** Reviewers must be able to try reporting and blocking someone. */
async function addNeighbour(work: Work): Promise<void> {
  const { db, now } = work;
  const [unitId, tenancyId, authorId, threadId] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const authorName = t('stores.sample.neighbour');
  const userId = await addExtra(work, authorName);
  const author = { authorId, userId, authorFloor: 1 };
  await db.insertInto('units').values({ id: unitId, buildingId, label: '101', floor: 1 }).execute();
  await db
    .insertInto('tenancies')
    .values({ id: tenancyId, buildingId, unitId, startsOn: dateIn('UTC', now) })
    .execute();
  await db
    .insertInto('memberships')
    .values({
      id: authorId,
      buildingId,
      tenancyId,
      userId,
      role: 'resident',
      status: 'active',
      createdAt: now,
    })
    .execute();
  const thread = { kind: 'thread', topic: 'question', title: t('stores.sample.threadTitle') } as const;
  await db
    .insertInto('conversations')
    .values({ ...author, ...thread, id: threadId, buildingId, activeAt: now })
    .execute();
  const draft = { body: t('stores.sample.threadBody'), clientKey: null, held: false };
  await appendMessage(work, threadId, { ...author, authorName }, draft);
}

async function addOffice(work: Work): Promise<void> {
  const { db, now } = work;
  const userId = await addExtra(work, t('stores.sample.manager'));
  await db
    .insertInto('memberships')
    .values({ id: sampleManagerId, buildingId, userId, role: 'manager', status: 'active', createdAt: now })
    .execute();
  await db
    .insertInto('posts')
    .values({
      buildingId,
      authorId: sampleManagerId,
      status: 'published',
      audience: 'building',
      category: 'notice',
      title: t('stores.sample.postTitle'),
      body: t('stores.sample.postBody'),
      urgent: false,
      publishAt: now,
    })
    .execute();
  await db
    .insertInto('amenities')
    .values({
      buildingId,
      name: t('stores.sample.amenity'),
      rules: t('stores.sample.amenityRules'),
      openTime: '09:00',
      closeTime: '21:00',
      weekdayHours: '[]',
      slotMinutes: 120,
      capacity: 2,
      maxActivePerUnit: 2,
      active: true,
    })
    .execute();
}

/** The one building that the stores' reviewers see. It is made once. */
export async function addSampleBuilding(work: Work): Promise<void> {
  await lockPortfolio(work);
  const added = await work.db
    .insertInto('buildings')
    .values({
      id: buildingId,
      name: t('stores.sample.building'),
      timezone: 'America/Los_Angeles',
      currency: 'USD',
      locale: 'en-US',
      hasAmenities: true,
      isSample: true,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) return;
  await addOffice(work);
  await addNeighbour(work);
  await seatAdmins(work);
}

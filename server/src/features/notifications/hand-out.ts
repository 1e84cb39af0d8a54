import { DAY, later } from '@resident/domain/core/calendar';
import { deliveryTimes } from '@resident/domain/features/notifications/rules';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { Sweep } from '../../core/jobs/sweep';
import { inTransaction, type Work } from '../../core/work';
import { deliverySweeps } from './deliver';
import { announceInboxes } from './inbox';
import { devicesOf, mayHear, muted } from './reach';

const batchSize = 200;
const isWide = sql<boolean>`("allResidents" or coalesce(cardinality("tenancyIds"), cardinality("membershipIds"), 0) > 20)`;

/** Many small notifications, but one large one at most, so that a batch stays quick. */
async function claimBatch({
  db,
}: Work): Promise<{ id: number; buildingId: string; allResidents: boolean }[]> {
  const waiting = await db
    .selectFrom('notifications')
    .select(['id', 'buildingId', 'allResidents', isWide.as('wide')])
    .where(sql<boolean>`pending`)
    .orderBy('id')
    .limit(batchSize)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  const firstWide = waiting.find(({ wide }) => wide);
  return waiting.filter((each) => !each.wide || each === firstWide);
}

async function fillInboxes(
  { db }: Work,
  ids: number[],
): Promise<{ notificationId: number; userId: string }[]> {
  const { rows } = await sql<{ notificationId: number; userId: string }>`
    with recipients as (
      select n.id as "notificationId", m.id as "membershipId", m."userId"
      from notifications n, lateral (
        select * from memberships where "tenancyId" = any(n."tenancyIds")
        union all
        select * from memberships where id = any(n."membershipIds")
        union all
        select * from memberships
        where "buildingId" = n."buildingId" and role = any(n."staffRoles") and status = 'active' and "tenancyId" is null
        union all
        select member.* from tenancies stay join memberships member on member."tenancyId" = stay.id
        where n."allResidents" and stay."buildingId" = n."buildingId" and stay."movedOutOn" is null
      ) m
      where n.id = ${anyOf(ids)} and m."buildingId" = n."buildingId" and ${mayHear}
        and m."userId" is distinct from n."exceptUserId"
    ), added as (
      insert into inbox_entries ("membershipId", "notificationId")
      select "membershipId", "notificationId" from recipients
    ), done as (
      update notifications set pending = false where id = ${anyOf(ids)}
    )
    select "notificationId", "userId" from recipients`.execute(db);
  return rows;
}

/**
 * Admins sit in every building. Where it has a manager of its own, what is routine and for its staff at large
 * stays in their inbox.
 */
const leftToManagers = sql<boolean>`(
  m.role = 'manager' and not n.urgent and (n."staffRoles" is not null or n.category = 'office')
  and (select "isAdmin" from users where id = m."userId")
  and exists (
    select from memberships own join users u on u.id = own."userId"
    where own."buildingId" = m."buildingId" and own.role = 'manager' and own.status = 'active'
      and own."tenancyId" is null and not u."isAdmin"))`;

/** A person with two memberships in the audience has it in both inboxes, but is sent it once. */
async function planDeliveries({ db, now, services }: Work, ids: number[]): Promise<void> {
  const [userId, category] = [sql.ref('m.userId'), sql.ref('n.category')];
  const aheadOfTheQueue = later(now, -DAY);
  await sql`
    with people as materialized (
      select distinct on (n.id, m."userId") n.id as "notificationId", m.id as "membershipId", m."userId", n.urgent,
        n.urgent or not ${muted(userId, category, 'push')} as "wantsPush",
        n.urgent or not ${muted(userId, category, 'email')} as "wantsMail"
      from notifications n
      join inbox_entries e on e."notificationId" = n.id
      join memberships m on m.id = e."membershipId"
      where n.id = ${anyOf(ids)} and not ${leftToManagers}
      order by n.id, m."userId", m."createdAt"
    )
    insert into deliveries ("membershipId", "notificationId", channel, "deviceId", standby, "dueAt")
    select p."membershipId", p."notificationId", way.channel, way."deviceId", way.standby,
      case when way.standby then ${later(now, deliveryTimes.mailStandby)}::timestamptz
        when p.urgent then ${aheadOfTheQueue}::timestamptz else ${now}::timestamptz end
    from people p, lateral (
      with own as (${devicesOf(services.push, sql.ref('p.userId'))} and p."wantsPush")
      select platform as channel, id as "deviceId", false as standby from own
      union all
      select 'email', null, not p.urgent and exists (select from own) where p."wantsMail"
    ) way`.execute(db);
}

/** Turns each new notification into inbox entries and deliveries. */
export const handOut: Sweep = {
  name: 'hand-out-notifications',
  run: (services) =>
    inTransaction(services, async (work) => {
      const batch = await claimBatch(work);
      if (batch.length === 0) return false;
      const ids = batch.map(({ id }) => id);
      announceInboxes(work, batch, await fillInboxes(work, ids));
      await planDeliveries(work, ids);
      for (const sweep of deliverySweeps) work.wake(sweep);
      return true;
    }),
};

import { later, MINUTE } from '@resident/domain/core/calendar';
import type { Language } from '@resident/domain/core/text';
import { type Category, deliveryTimes, retryWait } from '@resident/domain/features/notifications/rules';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { Push, PushOutcome } from '../../core/push/sender';
import type { Services } from '../../core/services';
import type { Work } from '../../core/work';
import type { NotificationsTables, Wording } from '../../schema/notifications';
import { mayHear, muted } from './reach';

export type Channel = NotificationsTables['deliveries']['channel'];

export interface Delivery extends Pick<Push, 'to' | 'token' | 'keys' | 'urgent'> {
  id: number;
  notificationId: number;
  deviceId: string | null;
  attempts: number;
  /** False once the person has lost access or turned the channel off. */
  wanted: boolean;
  /** Why it failed, once its time for retries is over. */
  finalError: string | null;
  userId: string;
  language: Language;
  building: string;
  inSeveralBuildings: boolean;
  category: Category;
  type: string;
  subjectId: string;
  path: string;
  wording: Wording;
}

export interface Attempt {
  delivery: Delivery;
  outcome: PushOutcome | { result: 'unwanted' };
}

// Longer than a batch can take. If the process dies meanwhile, the deliveries fall due again.
const lease = 2 * MINUTE;

export async function claimDeliveries(
  { db, clock }: Services,
  { channel, limit, early }: { channel: Channel; limit: number; early: boolean },
): Promise<Delivery[]> {
  const now = clock();
  const isMuted = muted(sql.ref('u.id'), sql.ref('n.category'), channel === 'email' ? 'email' : 'push');
  const { rows } = await sql<Delivery>`
    with claimed as (
      update deliveries set "dueAt" = ${later(now, lease)}, attempts = attempts + 1
      where id = any(array(
        select id from deliveries
        where channel = ${channel} and ${early ? sql`("dueAt" <= ${now} or (attempts > 0 and "dueAt" > ${now}))` : sql`"dueAt" <= ${now}`}
        order by "dueAt" limit ${sql.lit(limit)} for update skip locked))
      returning *
    )
    select c.id, c."notificationId", c."deviceId", c.attempts, d.token, d.keys,
      u.id as "userId", u.email as "to", u.language, b.name as building,
      n.category, n.type, n."subjectId", n.urgent, '/m/' || m.id || '/' || n.path as path,
      coalesce(n.texts -> u.language, n.texts -> 'en') as wording,
      exists (
        select from memberships other
        where other."userId" = u.id and other."buildingId" <> b.id and other.status = 'active') as "inSeveralBuildings",
      ${mayHear} and (n.urgent or not ${isMuted}) as wanted,
      case when c.attempts > 1 and n."createdAt" <= ${later(now, -deliveryTimes.giveUp)} then c."lastError" end as "finalError"
    from claimed c
    join notifications n on n.id = c."notificationId"
    join buildings b on b.id = n."buildingId"
    join memberships m on m.id = c."membershipId"
    join users u on u.id = m."userId"
    left join devices d on d.id = c."deviceId"
    order by c."notificationId"`.execute(db);
  return rows;
}

function idsOf(attempts: Attempt[]): number[] {
  return attempts.map(({ delivery }) => delivery.id);
}

/** One that was refused for good has no next time. */
async function recordFailures({ db, now }: Work, attempts: Attempt[]): Promise<void> {
  const dueAts = attempts.map(({ delivery, outcome }) =>
    outcome.result === 'retry' ? later(now, retryWait(delivery.attempts, outcome.afterMs)) : null,
  );
  const reasons = attempts.map(({ outcome }) => ('reason' in outcome ? outcome.reason : null));
  await sql`
    update deliveries set "dueAt" = given."dueAt", "lastError" = given.reason
    from unnest(${idsOf(attempts)}::int8[], ${dueAts}::timestamptz[], ${reasons}::text[]) given (id, "dueAt", reason)
    where deliveries.id = given.id`.execute(db);
}

/** A push that got through also ends the email that stood by for it. */
async function finish({ db }: Work, attempts: Attempt[]): Promise<void> {
  await sql`
    with done as (delete from deliveries where id = ${anyOf(idsOf(attempts))} returning *)
    delete from deliveries mail using done
    where mail.standby and done.channel <> 'email'
      and mail."membershipId" = done."membershipId" and mail."notificationId" = done."notificationId"`.execute(
    db,
  );
}

/** When a person's last push has failed for good, their email need wait no longer. */
async function hastenMail({ db, now }: Work, attempts: Attempt[]): Promise<void> {
  const ids = idsOf(attempts);
  await sql`
    update deliveries mail set "dueAt" = ${now} from deliveries failed
    where failed.id = ${anyOf(ids)} and failed.channel <> 'email' and mail.standby and mail.attempts = 0
      and mail."membershipId" = failed."membershipId" and mail."notificationId" = failed."notificationId"
      and not exists (
        select from deliveries other
        where other."membershipId" = mail."membershipId" and other."notificationId" = mail."notificationId"
          and other.channel <> 'email' and other."dueAt" is not null and other.id <> all(${ids}))`.execute(
    db,
  );
}

async function drop({ db }: Work, attempts: Attempt[]): Promise<void> {
  await db
    .deleteFrom('deliveries')
    .where('id', '=', anyOf(idsOf(attempts)))
    .execute();
}

async function forgetDevices({ db, now }: Work, attempts: Attempt[]): Promise<void> {
  const ids = attempts.map(({ delivery }) => delivery.deviceId);
  const deaths = attempts.map(({ outcome }) => ('since' in outcome ? outcome.since : null) ?? now);
  await sql`
    delete from devices using unnest(${ids}::uuid[], ${deaths}::timestamptz[]) dead (id, since)
    where devices.id = dead.id and devices."registeredAt" <= dead.since`.execute(db);
}

export async function settleDeliveries(work: Work, attempts: Attempt[]): Promise<void> {
  const steps = [
    [finish, ['sent']],
    [hastenMail, ['refused', 'gone', 'unwanted']],
    [recordFailures, ['retry', 'refused']],
    [drop, ['gone', 'unwanted']],
    [forgetDevices, ['gone']],
  ] as const;
  for (const [settle, results] of steps) {
    const matching = attempts.filter(({ outcome }) => results.some((result) => result === outcome.result));
    if (matching.length > 0) await settle(work, matching);
  }
}

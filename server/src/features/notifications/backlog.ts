import { sql } from 'kysely';
import { iso } from '../../core/database/sql';
import type { Backlog, SweepBacklog } from '../../core/jobs/sweep';
import type { Channel } from './deliveries';

export function backlogOf(channel: Channel): SweepBacklog {
  return {
    async read(db, now) {
      const failing = sql`filter (where d."lastError" is not null)`;
      return db
        .selectFrom('deliveries as d')
        .innerJoin('notifications as n', 'n.id', 'd.notificationId')
        .select([
          sql<number>`count(*) filter (where d.attempts = 0 and d."dueAt" <= ${now})`.as('due'),
          sql<number>`count(d."dueAt") ${failing}`.as('retrying'),
          sql<number>`count(*) filter (where d."dueAt" is null)`.as('givenUp'),
          iso(sql<Date | null>`min(n."createdAt") ${failing}`).as('since'),
          sql<Backlog['lastError']>`(array_agg(d."lastError" order by d.id desc) ${failing})[1]`.as(
            'lastError',
          ),
        ])
        .where('d.channel', '=', channel)
        .executeTakeFirstOrThrow();
    },
    async retryNow(db, now) {
      const { numUpdatedRows } = await db
        .updateTable('deliveries')
        .set({ dueAt: now, attempts: sql`case when "dueAt" is null then 0 else attempts end` })
        .where('channel', '=', channel)
        .where('lastError', 'is not', null)
        .executeTakeFirst();
      return Number(numUpdatedRows);
    },
  };
}

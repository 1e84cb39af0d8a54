import { dateIn } from '@resident/domain/core/calendar';
import { consoleApi, type RepairRecord } from '@resident/domain/features/console/contract';
import { type Period, periodsUpTo } from '@resident/domain/features/console/rules';
import { periodOf } from '@resident/domain/features/rent/schedule-rules';
import { sql } from 'kysely';
import { statement } from '../../core/access/statement';
import { checked, type Handler } from '../../core/http/handler';
import { repairRecord, repairsSince } from '../maintenance/surface';
import { collectedByPeriod } from '../rent/surface';

const repairTrend = statement(
  { periods: 'text', from: 'date', until: 'date' },
  (_, { periods, from, until }) =>
    sql<{ periods: (Period & RepairRecord)[]; overall: RepairRecord }>`(
    with repairs as materialized (${repairsSince(from)})
    select json_build_object(
      'overall', ${repairRecord({ from, until })},
      'periods', json_agg(to_jsonb(period) || ${repairRecord({ from: sql`period."from"`, until: sql`period.until` })} order by period."from"))
    from json_to_recordset(${periods}::json) period ("from" date, until date))`,
);

export const trendHandlers: Handler[] = [
  checked(consoleApi.repairTrend, ({ ask, actor, now, query }) => {
    const periods = periodsUpTo(dateIn(actor.timezone, now), query);
    const [from = null, until = null] = [periods[0]?.from, periods.at(-1)?.until];
    return ask(repairTrend, { periods: JSON.stringify(periods), from, until });
  }),

  checked(consoleApi.rentTrend, async ({ db, actor, now, query }) => {
    const months = periodsUpTo(dateIn(actor.timezone, now), { ...query, by: 'month' });
    const totals = await collectedByPeriod(
      db,
      actor.buildingId,
      months.map(({ from }) => periodOf(from)),
    );
    return {
      periods: months.map((month) => {
        const { chargedCents = 0, collectedCents = 0 } =
          totals.find(({ period }) => period === periodOf(month.from)) ?? {};
        return { ...month, chargedCents, collectedCents };
      }),
    };
  }),
];

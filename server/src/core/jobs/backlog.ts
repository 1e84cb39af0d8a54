import type { TroubledJob } from '@resident/domain/features/operations/contract';
import { sql } from 'kysely';
import { iso } from '../database/sql';
import type { Services } from '../services';
import type { Work } from '../work';
import { type Backlog, sweepsOf } from './sweep';

async function sweepBacklogs(services: Services): Promise<(Backlog & { name: string })[]> {
  const backlogs = [];
  for (const { name, backlog } of sweepsOf(services))
    if (backlog) backlogs.push({ name, ...(await backlog.read(services.db, services.clock())) });
  return backlogs;
}

// pg-boss can list jobs only one queue at a time, and all of them. These read its table.

export async function countJobs(
  services: Services,
): Promise<{ job: string; state: string; count: number }[]> {
  const { rows } = await sql<{ job: string; state: string; count: number }>`
    select name as job, case state when 'created' then 'due' when 'retry' then 'retrying' else 'failed' end as state,
      count(*)
    from pgboss.job
    where state in ('retry', 'failed') or (state = 'created' and start_after <= now())
    group by 1, 2`.execute(services.db);
  const swept = (await sweepBacklogs(services)).flatMap(({ name, due, retrying, givenUp }) =>
    Object.entries({ due, retrying, failed: givenUp }).map(([state, count]) => ({ job: name, state, count })),
  );
  return [...rows, ...swept];
}

/** Jobs whose last try failed, by kind, with the newest failure of each. What a job carries stays out. */
export async function troubledJobs(services: Services): Promise<TroubledJob[]> {
  const { rows } = await sql<TroubledJob>`
    select name,
      count(*) filter (where state = 'retry') as retrying,
      count(*) filter (where state = 'failed') as "givenUp",
      ${iso(sql<Date>`min(created_on)`)} as since,
      (array_agg(coalesce(output ->> 'message', output -> 'value' ->> 'message', '') order by started_on desc nulls last))[1] as "lastError"
    from pgboss.job
    where state in ('retry', 'failed')
    group by name
    order by name`.execute(services.db);
  const swept = (await sweepBacklogs(services)).flatMap(({ name, retrying, givenUp, since, lastError }) =>
    since === null ? [] : { name, retrying, givenUp, since, lastError: lastError ?? '' },
  );
  return [...swept, ...rows];
}

/** Gives every troubled job of a kind another try at once, and says how many there were. */
export async function retryNow({ db, now, services }: Work, name: string): Promise<number> {
  const backlog = sweepsOf(services).find((sweep) => sweep.name === name)?.backlog;
  if (backlog) return backlog.retryNow(db, now);
  const { numAffectedRows } = await sql`
    update pgboss.job
    set state = 'retry', start_after = now(), completed_on = null,
      retry_limit = greatest(retry_limit, retry_count + 1), keep_until = greatest(keep_until, now() + interval '1 day')
    where name = ${name} and state in ('retry', 'failed')`.execute(db);
  return Number(numAffectedRows);
}

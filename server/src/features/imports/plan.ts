import { randomUUID } from 'node:crypto';
import { dateIn } from '@resident/domain/core/calendar';
import type { Translate } from '@resident/domain/core/text';
import { type PlannedCharge, readCharges } from '@resident/domain/features/imports/charge-rows';
import type { ImportOptions, Tally } from '@resident/domain/features/imports/contract';
import { Findings, isWorthRemembering, Unreadable } from '@resident/domain/features/imports/findings';
import { isRent, withoutRepeats } from '@resident/domain/features/imports/repeats';
import { planRoster, type RosterPlan } from '@resident/domain/features/imports/roster-plan';
import { readEntries } from '@resident/domain/features/imports/roster-rows';
import type { Sheet } from '@resident/domain/features/imports/sheet';
import { findTable, type Reading, type Table } from '@resident/domain/features/imports/table';
import { periodOf } from '@resident/domain/features/rent/schedule-rules';
import type { Db } from '../../core/database/database';
import type { Habits } from '../../schema/imports';
import { billedFrom, billedIn } from '../rent/surface';
import { getHabits, getPortfolio } from './queries';

/** One file to import into one building, from the app or the command line. */
export interface ImportRequest {
  buildingId: string;
  fileName: string;
  sheets: Sheet[];
  options: ImportOptions;
  now: Date;
  t: Translate;
}

export interface Plan {
  table: Table | undefined;
  findings: Findings;
  /** Every row that was read, those that add nothing too. */
  rows: PlannedCharge[] | RosterPlan['rows'];
  charges: PlannedCharge[];
  roster: Omit<RosterPlan, 'rows'>;
  habits: Habits;
}

type Contents = Pick<Plan, 'rows' | 'charges' | 'roster'>;

const nothing: Contents = {
  rows: [],
  charges: [],
  roster: { units: [], tenancies: [], invites: [], schedules: [] },
};

async function readContents(
  db: Db,
  buildingId: string,
  table: Table,
  reading: Reading,
  lock: boolean,
): Promise<Contents> {
  const { kind, due } = reading.options;
  const portfolio = await getPortfolio(db, buildingId, lock);
  if (kind === 'charges') {
    const rows = readCharges(table, portfolio, reading);
    const billed = await billedIn(db, buildingId, [...new Set(rows.map(({ period }) => period))]);
    return { ...nothing, rows, charges: withoutRepeats(rows, billed, reading) };
  }
  const billed = due === null ? [] : await billedFrom(db, buildingId, periodOf(due));
  const paying = new Set(
    billed.filter(({ description }) => isRent(description)).map(({ tenancyId }) => tenancyId),
  );
  const entries = readEntries(table, portfolio, reading);
  const { rows, ...roster } = planRoster(entries, { ...reading, paying, newId: randomUUID });
  return { ...nothing, rows, roster };
}

function habitsAfter(before: Habits, { options, findings }: Reading): Habits {
  const answered = [...findings.questions.values()].flatMap(({ name, answer }) =>
    answer !== null && isWorthRemembering(name) ? [{ key: name, value: answer }] : [],
  );
  const chosen = [...before.columns, ...options.columns];
  return {
    answers: [...new Map([...before.answers, ...answered].map((each) => [each.key, each])).values()],
    columns: [...new Map(chosen.map((each) => [each.field, each])).values()],
  };
}

/** What the import would do now. With `lock`, that stays true until the transaction ends. */
export async function planImport(db: Db, request: ImportRequest, { lock }: { lock: boolean }): Promise<Plan> {
  const { buildingId, sheets, options, now, t } = request;
  const building = await db
    .selectFrom('buildings')
    .select(['name', 'currency', 'locale', 'timezone'])
    .where('id', '=', buildingId)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow();
  const habits = await getHabits(db, buildingId, options.kind);
  const findings = new Findings(options.answers, habits.answers);
  const reading = { options, findings, t, building, today: dateIn(building.timezone, now) };

  const table = findTable(sheets, habits.columns, reading);
  const contents = table ? await readContents(db, buildingId, table, reading, lock) : nothing;
  if (table?.body.length === 0) findings.report(table.header.line, new Unreadable('noRows'));
  return { table, findings, ...contents, habits: habitsAfter(habits, reading) };
}

export function tallyOf({ charges, roster }: Plan): Tally {
  const { units, tenancies, invites, schedules } = roster;
  return {
    charges: charges.length,
    units: units.length,
    tenancies: tenancies.length,
    invites: invites.length,
    schedules: schedules.length,
    totalCents: [...charges, ...schedules].reduce((sum, { amountCents }) => sum + amountCents, 0),
  };
}

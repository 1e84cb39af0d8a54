import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { limits } from '@resident/domain/core/limits';
import type { Coinage } from '@resident/domain/core/money';
import { Refusal } from '@resident/domain/core/refusal';
import { translator } from '@resident/domain/core/text';
import type { ImportKind } from '@resident/domain/features/imports/columns';
import { repeatsQuestion } from '@resident/domain/features/imports/repeats';
import type { Sheet } from '@resident/domain/features/imports/sheet';
import { demoSettings, readSettings } from '../core/config';
import type { Db } from '../core/database/database';
import { OperatorError } from '../core/operator-error';
import type { Services } from '../core/services';
import { inTransaction } from '../core/work';
import { ensureSample } from '../demo/sample';
import { applyPlan } from '../features/imports/apply';
import { type ImportRequest, planImport } from '../features/imports/plan';
import { previewOf } from '../features/imports/preview';
import { readSheets } from '../features/imports/read-sheets';
import { closeServices } from '../server';
import { commandServices } from './command-services';
import { connectPostgres, openFolderDatabase } from './databases';
import { type ImportFlags, optionsFrom } from './import-flags';
import { asJson, asText, type Outcome, problemsOf } from './import-report';
import { claimForDemo, migrateInstalled } from './installation';
import { terminalLog } from './terminal-log';

const t = translator('en');

async function readSheetsAt(file: string): Promise<Sheet[]> {
  // npm runs a script in the checkout, and says here where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const cannotRead = ({ code = '' }: NodeJS.ErrnoException): never => {
    throw new OperatorError(`Cannot read ${file} (${code}).`);
  };
  const { size } = await stat(path).catch(cannotRead);
  if (size > limits.uploadBytes) throw new Refusal(413, 'errors.file_too_large');
  return readSheets(await readFile(path).catch(cannotRead));
}

async function openPortfolio(): Promise<Services> {
  const { DATABASE_URL, DATA_DIR, LOG_LEVEL } = readSettings(demoSettings);
  const log = terminalLog(LOG_LEVEL);
  const database = await (DATABASE_URL ? connectPostgres(DATABASE_URL, log) : openFolderDatabase(DATA_DIR));
  await (DATABASE_URL ? migrateInstalled(database) : claimForDemo(database));
  const services = await commandServices(database, log, DATA_DIR);
  if (!DATABASE_URL) await ensureSample(services);
  return services;
}

async function findBuilding(db: Db, typed: string): Promise<Coinage & { id: string }> {
  const all = await db
    .selectFrom('buildings')
    .select(['id', 'name', 'currency', 'locale'])
    .orderBy('name')
    .execute();
  const building = all.find(({ name }) => name.toLowerCase() === typed.trim().toLowerCase());
  if (building) return building;
  const names = all.map(({ name }) => name).join(', ');
  throw new OperatorError(
    `There is no building called ${JSON.stringify(typed)}. There are: ${names || 'none'}.`,
  );
}

function carryOut(services: Services, request: ImportRequest, dryRun: boolean): Promise<Outcome> {
  return inTransaction(services, async (work) => {
    const plan = await planImport(work.db, request, { lock: !dryRun });
    const preview = previewOf(plan, request.fileName, t);
    const open = preview.questions.filter(
      ({ key, answer }) => answer === null && !(dryRun && key === repeatsQuestion),
    );
    const problems = problemsOf(preview.problems, open);
    const applies = !dryRun && problems.length === 0;
    if (applies) await applyPlan(work, null, request, plan);
    return { rows: preview.rows, skipped: preview.skipped, problems, adds: preview.adds, applied: applies };
  });
}

/** Exits with 1 when there is a problem, in which case nothing was stored. */
export async function importFile(kind: ImportKind, file: string, flags: ImportFlags): Promise<void> {
  const options = optionsFrom(kind, flags);
  let services: Services | undefined;
  try {
    const sheets = await readSheetsAt(file);
    services = await openPortfolio();
    const building = await findBuilding(services.db, flags.building);
    const request = {
      buildingId: building.id,
      fileName: basename(file),
      sheets,
      options,
      now: services.clock(),
      t,
    };
    const outcome = await carryOut(services, request, flags.dryRun);
    console.log(flags.json ? asJson(outcome) : asText(outcome, building, t));
    if (outcome.problems.length > 0) process.exitCode = 1;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { message } = error.toBody(t);
    if (!flags.json) throw new OperatorError(message);
    console.log(asJson({ rows: [], skipped: [], problems: [{ line: 1, message }] }));
    process.exitCode = 1;
  } finally {
    // Closing the embedded database resets the exit code.
    const { exitCode } = process;
    if (services) await closeServices(services);
    process.exitCode = exitCode;
  }
}

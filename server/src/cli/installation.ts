import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { type Database, type Db, kyselyOn } from '../core/database/database';
import { migrate } from '../core/database/migrate';
import { OperatorError } from '../core/operator-error';
import type { Tables } from '../schema/tables';

type Mode = Tables['installation']['mode'];

const refusals: Record<Mode, string> = {
  demo: 'DATABASE_URL holds a real portfolio, which the demo would open to anyone. Use "resident serve", or another database.',
  serve: 'DATABASE_URL holds the demo and its sample accounts. Use "resident demo", or an empty database.',
};

export async function isInstalled(db: Db): Promise<boolean> {
  const { rows } = await sql`select from pg_class where oid = to_regclass('installation')`.execute(db);
  return rows.length > 0;
}

/** For a command that works on either mode's data, and so must not decide an empty database's. */
export async function migrateInstalled(database: Database): Promise<void> {
  if (!(await isInstalled(kyselyOn(database.patientPool)))) {
    throw new OperatorError('DATABASE_URL holds no portfolio yet. Run "resident serve" and add a building.');
  }
  await migrate(database);
}

export async function refuseOtherMode(database: Database, mode: Mode): Promise<void> {
  const db = kyselyOn(database.patientPool);
  if (!(await isInstalled(db))) return;
  const other = await db.selectFrom('installation').select('mode').where('mode', '<>', mode).execute();
  if (other.length > 0) throw new OperatorError(refusals[mode]);
}

/** Migrates a database and marks it as this mode's for good. The other mode's is left untouched. */
async function claim(database: Database, installation: Tables['installation']): Promise<Db> {
  const db = kyselyOn(database.patientPool);
  await refuseOtherMode(database, installation.mode);
  await migrate(database);
  await db
    .insertInto('installation')
    .values(installation)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // The other mode may have started on the same empty database meanwhile.
  await refuseOtherMode(database, installation.mode);
  return db;
}

export async function claimForServe(database: Database): Promise<void> {
  await claim(database, { mode: 'serve', demoSecret: null });
}

/** Gives the demo's secret, which is kept with its data so that sign-ins survive a restart. */
export async function claimForDemo(database: Database): Promise<string> {
  const db = await claim(database, { mode: 'demo', demoSecret: randomBytes(32).toString('hex') });
  const { demoSecret } = await db
    .selectFrom('installation')
    .select('demoSecret')
    .$narrowType<{ demoSecret: string }>()
    .executeTakeFirstOrThrow();
  return demoSecret;
}

import { type Kysely, type Migration, Migrator, sql } from 'kysely';
import { migrations } from '../../../migrations/list';
import { OperatorError } from '../operator-error';
import { type Database, kyselyOn } from './database';

function asMigration(script: string): Migration {
  return {
    async up(db: Kysely<unknown>) {
      await sql.raw(script).execute(db);
    },
  };
}

/** The migrations that the database lacks. One that a newer release has migrated is refused. */
export async function pendingMigrations(database: Database): Promise<string[]> {
  const db = kyselyOn(database.patientPool);
  const ledger = await sql`select from pg_class where oid = to_regclass('kysely_migration')`.execute(db);
  const { rows } =
    ledger.rows.length === 0
      ? { rows: [] }
      : await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  const unknown = rows.find(({ name }) => !(name in migrations));
  if (unknown) {
    throw new OperatorError(
      `The database was migrated by a newer release of Resident (${unknown.name}). Run that release or a later one.`,
    );
  }
  return Object.keys(migrations).filter((name) => !rows.some((row) => row.name === name));
}

/** Kysely's migrator holds a lock, so several processes may start together. */
export async function migrate(database: Database): Promise<void> {
  if ((await pendingMigrations(database)).length === 0) return;
  const listed = Object.fromEntries(
    Object.entries(migrations).map(([name, script]) => [name, asMigration(script)]),
  );
  const migrator = new Migrator({
    db: kyselyOn(database.patientPool),
    provider: { getMigrations: () => Promise.resolve(listed) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
}

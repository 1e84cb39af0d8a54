import { type Kysely, type Migration, Migrator, sql } from 'kysely';
import { migrations } from '../../../migrations/list';
import { type Database, kyselyOn } from './database';

function asMigration(script: string): Migration {
  return {
    async up(db: Kysely<unknown>) {
      await sql.raw(script).execute(db);
    },
  };
}

/** Kysely's migrator holds a lock, so several processes may start together. */
export async function migrate(database: Database): Promise<void> {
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

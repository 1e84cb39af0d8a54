import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { homeApi } from '@resident/domain/features/home/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { migrate } from '@resident/server/core/database/migrate';
import { openPostgres } from '@resident/server/core/database/postgres';
import { postgresPrograms } from '@resident/server/testing/cluster';
import { cleanUpCommands, resident, signInAt } from '@resident/server/testing/command';
import { rowsOf, serveSettings } from '@resident/server/testing/serving';
import { pino } from 'pino';
import { afterEach, expect, test } from 'vitest';
import { keptFor, versions } from '../../server/releases/kept';

afterEach(cleanUpCommands);

async function migrated({ DATABASE_URL }) {
  const database = openPostgres(DATABASE_URL, pino({ level: 'silent' }));
  await migrate(database).finally(database.close);
  return { DATABASE_URL };
}

function schemaOf(database) {
  return rowsOf(
    database,
    `select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as part
       from information_schema.columns where table_schema = 'public'
     union all select indexdef from pg_indexes where schemaname = 'public'
     union all select conname || ' ' || contype::text from pg_constraint where connamespace = 'public'::regnamespace
     order by 1`,
  );
}

test.each(versions)('a database of version %s migrates whole to the newest schema', async (version) => {
  const { DATABASE_URL } = await serveSettings();
  const old = { DATABASE_URL };
  const restore = ['--no-owner', '--exit-on-error', '--dbname', DATABASE_URL, keptFor(version).dump];
  execFileSync(join(postgresPrograms(), 'pg_restore'), restore);
  const tables = await rowsOf(
    old,
    `select table_name as name, string_agg(quote_ident(column_name), ',' order by column_name) as columns
     from information_schema.columns where table_schema = 'public' and table_name not like 'kysely%' group by 1`,
  );
  const digests = tables.map(
    ({ name, columns }) =>
      `select '${name}' as name, count(*), md5(string_agg(t::text, '' order by t::text)) from (select ${columns} from ${name}) t`,
  );
  const contents = () => rowsOf(old, `${digests.join(' union all ')} order by name`);
  const before = await contents();
  expect(before.find(({ name }) => name === 'units').count).toBe('224');

  await migrated(old);
  expect(await contents()).toEqual(before);
  // This fails when a released migration has been edited.
  expect(await schemaOf(old)).toEqual(await schemaOf(await migrated(await serveSettings())));

  const maya = await signInAt(await resident(['demo'], old).ready(), '4b@example.com');
  expect((await maya.call(homeApi.get)).rent).not.toBeNull();
  expect((await maya.call(maintenanceApi.list)).items).toHaveLength(3);
});

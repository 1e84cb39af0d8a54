import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { filesApi } from '@resident/domain/core/files';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { afterEach, expect, test } from 'vitest';
import { Client } from '@resident/server/testing/client';
import { postgresPrograms } from '@resident/server/testing/cluster';
import { built, cleanUpCommands, newFolder, resident, signInAt } from '@resident/server/testing/command';
import { rowsOf, serveSettings } from '@resident/server/testing/serving';
import { linesAfter } from './guide';

afterEach(cleanUpCommands);

function followGuide(heading, cwd, settings) {
  const PATH = postgresPrograms() + delimiter + process.env.PATH;
  execFileSync('sh', ['-ec', linesAfter(`\n${heading}\n`)], { cwd, env: { PATH, ...settings } });
}

async function contentsOf(settings) {
  const tables = await rowsOf(
    settings,
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const digests = tables.map(
    ({ name }) =>
      `select '${name}' as name, count(*), md5(string_agg(t::text, '' order by t::text)) from ${name} t`,
  );
  const counters = "select sequencename::text, last_value, '' from pg_sequences";
  return rowsOf(settings, `${[...digests, counters].join(' union all ')} order by name`);
}

/** As the guide has it, the database belongs to a user with no other rights. */
async function emptyServer(username) {
  const settings = await serveSettings();
  const url = Object.assign(new URL(settings.DATABASE_URL), { username });
  await rowsOf(settings, `create role ${username} login`);
  await rowsOf(settings, `alter database "${url.pathname.slice(1)}" owner to ${username}`);
  return { DATABASE_URL: url.href, DATA_DIR: join(newFolder(), 'data') };
}

test('a backup restores into an empty server with every row, file and sign-in', async () => {
  // The sample portfolio has rows for every feature.
  const [original, restored] = [await emptyServer('first'), await emptyServer('second')];
  const first = resident(['demo'], original, built);
  const maya = await signInAt(await first.ready(), '4b@example.com');
  const requests = await maya.call(maintenanceApi.list);
  await first.stop();

  const backups = newFolder();
  followGuide('### Back up', backups, original);
  expect(readdirSync(backups).map((name) => statSync(join(backups, name)).mode & 0o777)).toEqual([
    0o600, 0o600,
  ]);
  followGuide('### Restore', backups, restored);

  const contents = await contentsOf(restored);
  expect(contents).toEqual(await contentsOf(original));
  expect(contents.find(({ name }) => name === 'public.units').count).toBe('224');
  expect(await rowsOf(restored, 'select distinct "ownerKind" from files')).toEqual(
    expect.arrayContaining(['request', 'post', 'document', 'move-in'].map((ownerKind) => ({ ownerKind }))),
  );
  execFileSync('diff', ['-r', join(original.DATA_DIR, 'files'), join(restored.DATA_DIR, 'files')]);

  const { accessToken, membershipId } = maya;
  const again = Object.assign(new Client(await resident(['demo'], restored, built).ready()), {
    accessToken,
    membershipId,
  });
  expect(await again.call(maintenanceApi.list)).toEqual(requests);
  const [{ key, size }] = await rowsOf(
    restored,
    `select key, size from files where "uploaderId" = '${membershipId}' and "ownerKind" = 'request'`,
  );
  const photo = await again.send(filesApi.download, { params: { fileKey: key } });
  expect((await photo.arrayBuffer()).byteLength).toBe(size);
});

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { filesApi } from '@resident/domain/core/files';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { afterEach, expect, test } from 'vitest';
import { Client } from '@resident/server/testing/client';
import { postgresPrograms } from '@resident/server/testing/cluster';
import { cleanUpCommands, newFolder, resident, signInAt } from '@resident/server/testing/command';
import { rowsOf, serveSettings } from '@resident/server/testing/serving';

afterEach(cleanUpCommands);

/** Runs the commands that the guide gives under a heading. */
function followGuide(heading, cwd, settings) {
  const guide = readFileSync(join(import.meta.dirname, '../../docs/deploying.md'), 'utf8');
  const [, commands] = /```sh\n(.+?)```/s.exec(guide.slice(guide.indexOf(`\n${heading}\n`)));
  const PATH = postgresPrograms() + delimiter + process.env.PATH;
  execFileSync('sh', ['-ec', commands], { cwd, env: { PATH, ...settings } });
}

async function contentsOf(settings) {
  const tables = await rowsOf(
    settings,
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')",
  );
  const digests = tables.map(
    ({ name }) =>
      `select '${name}' as name, count(*), md5(string_agg(t::text, '' order by t::text)) from ${name} t`,
  );
  return rowsOf(settings, `${digests.join(' union all ')} order by name`);
}

async function emptyServer() {
  return { DATABASE_URL: (await serveSettings()).DATABASE_URL, DATA_DIR: newFolder() };
}

test('a backup restores into an empty server with every row, file and sign-in', async () => {
  // The sample portfolio has rows for every feature.
  const [original, restored] = [await emptyServer(), await emptyServer()];
  const first = resident(['demo'], original);
  const maya = await signInAt(await first.ready(), '4b@example.com');
  const requests = await maya.call(maintenanceApi.list);
  await first.stop();

  const backups = newFolder();
  followGuide('### Back up', backups, original);
  followGuide('### Restore', backups, restored);

  const contents = await contentsOf(restored);
  expect(contents).toEqual(await contentsOf(original));
  expect(contents.find(({ name }) => name === 'public.units').count).toBe('224');
  execFileSync('diff', ['-r', join(original.DATA_DIR, 'files'), join(restored.DATA_DIR, 'files')]);

  const { accessToken, membershipId } = maya;
  const again = Object.assign(new Client(await resident(['demo'], restored).ready()), {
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

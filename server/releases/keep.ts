// Keeps this version's OpenAPI document, and a dump of the sample portfolio as this version stores it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { openApiDocument } from '../src/core/http/openapi';
import { postgresPrograms, startCluster } from '../src/testing/cluster';
import { cleanUpCommands, resident } from '../src/testing/command';
import { createDatabase } from '../src/testing/databases';
import { keptFor } from './kept';

const { folder, openApi, dump } = keptFor(manifest.version);
mkdirSync(folder, { recursive: true });
writeFileSync(openApi, `${JSON.stringify(openApiDocument())}\n`);

const cluster = await startCluster();
try {
  const DATABASE_URL = await createDatabase(cluster.url, 'sample');
  const demo = resident(['demo'], { DATABASE_URL });
  await demo.ready();
  await demo.stop();
  execFileSync(join(postgresPrograms(), 'pg_dump'), [
    '--format=custom',
    '--no-owner',
    '--file',
    dump,
    DATABASE_URL,
  ]);
} finally {
  await cleanUpCommands();
  cluster.stop();
}

import { pino } from 'pino';
import { migrate } from '../core/database/migrate';
import { openPostgres } from '../core/database/postgres';
import { startCluster } from './cluster';
import { createDatabase, templateName } from './databases';

/** Starts a throwaway cluster and migrates the template from which each test file clones its database. */
export default async function setup(): Promise<() => void> {
  const cluster = await startCluster(['fsync=off', 'max_connections=300']);
  try {
    const template = openPostgres(await createDatabase(cluster.url, templateName), pino({ level: 'silent' }));
    await migrate(template).finally(template.close);
  } catch (error) {
    cluster.stop();
    throw error;
  }
  process.env.TEST_CLUSTER_URL = cluster.url;
  return cluster.stop;
}

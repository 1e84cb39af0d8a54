import type { FastifyInstance } from 'fastify';
import { type Database, queryOnce } from '../database/database';

export function mountHealth(app: FastifyInstance, database: Database): void {
  // Restarting a process does not mend its database, so liveness asks nothing of it.
  app.get('/livez', () => ({ ok: true }));
  app.get('/healthz', async () => {
    await queryOnce(database.pool, 'select 1');
    return { ok: true };
  });
}

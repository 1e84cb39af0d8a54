import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { answerError } from './http/errors';
import { mountHealth } from './http/health';
import { countJobs } from './jobs/backlog';
import type { Services } from './services';

function watchRequests(registry: Registry, app: FastifyInstance): void {
  const registers = [registry];
  const durations = new Histogram({
    name: 'resident_request_seconds',
    help: 'Time taken to answer, by route',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    durations.observe({ method, route: routeOptions.url ?? 'unknown', status }, elapsedTime / 1000);
    done();
  });
  const connections = new Gauge({
    name: 'resident_connections',
    help: 'Open connections, live sockets included',
    registers,
  });
  app.server.on('connection', (socket) => {
    connections.inc();
    socket.once('close', () => connections.dec());
  });
}

function watchJobs(registry: Registry, services: Services): void {
  new Gauge({
    name: 'resident_jobs',
    help: 'Jobs that are due, are being retried or have given up, across all processes',
    labelNames: ['job', 'state'],
    registers: [registry],
    async collect() {
      this.reset();
      // The process's own figures matter most while the database is down.
      const counts = await countJobs(services).catch((error: unknown) => {
        services.log.warn({ err: error }, 'Jobs could not be counted');
        return [];
      });
      for (const { count, ...labels } of counts) this.set(labels, count);
    },
  });
}

interface Monitor {
  /** Metrics and health checks, for a port of their own that the public cannot reach. */
  server: FastifyInstance;
  observe: (app: FastifyInstance) => void;
}

export function createMonitor(services: Services): Monitor {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  watchJobs(registry, services);

  const server = fastify({ forceCloseConnections: true }).setErrorHandler(answerError);
  mountHealth(server, services.database);
  server.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  return { server, observe: (app) => watchRequests(registry, app) };
}

import type { FastifyInstance } from 'fastify';

/**
 * Logs changes and refusals; reads that succeed are logged at
 * `debug`. A line holds the route's pattern and never the URL, where searches and tokens travel.
 */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    log[level]({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'Answered');
    done();
  });
}

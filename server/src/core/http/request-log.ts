import type { FastifyInstance } from 'fastify';

/**
 * Gives every answer its request's id, and logs changes and refusals; reads that succeed are logged at
 * `debug`. A line holds the route's pattern and never the URL, where searches and tokens travel.
 */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    log[level]({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'Answered');
    done();
  });
}

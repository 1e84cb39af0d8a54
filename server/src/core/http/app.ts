import { randomUUID } from 'node:crypto';
import { maxHeaderSize } from 'node:http';
import multipart from '@fastify/multipart';
import { API } from '@resident/domain/core/endpoint';
import { limits } from '@resident/domain/core/limits';
import { Refusal } from '@resident/domain/core/refusal';
import { endpoints } from '@resident/domain/endpoints';
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Feature } from '../feature';
import { fileHandlers } from '../files/handlers';
import { mountLive } from '../live/socket';
import type { Services } from '../services';
import { answerError } from './errors';
import { mountHealth } from './health';
import { mount } from './mount';
import { openApiDocument } from './openapi';
import { logRequests } from './request-log';
import { mountWeb } from './web';

export interface HttpOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  /** The addresses of proxies whose forwarding headers are believed. */
  trustProxy?: string;
  logsRequests?: boolean;
  /** Adds hooks that see every route. */
  observe?: (app: FastifyInstance) => void;
}

/** Many clients label a POST as JSON even when it has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text: string, done) => {
    void parseJson(request, text || '{}', done);
  });
}

export async function createApp(
  services: Services,
  features: Feature[],
  options: HttpOptions,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: limits.jsonBytes,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: answerError,
    // Any length that fits in a request reaches validation, which names the parameter.
    routerOptions: { maxParamLength: maxHeaderSize },
    forceCloseConnections: 'idle',
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('x-request-id', request.id);
    done();
  });
  if (options.logsRequests) logRequests(app);
  options.observe?.(app);
  acceptEmptyJson(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'errors.not_found');
  });

  const handlers = [
    ...fileHandlers(features.flatMap((feature) => feature.fileOwners ?? [])),
    ...features.flatMap((feature) => feature.handlers),
  ];
  for (const [name, endpoint] of endpoints) {
    if (!handlers.some((handler) => handler.endpoint === endpoint)) throw new Error(`${name} has no handler`);
  }
  for (const handler of handlers) if (!handler.endpoint.upload) mount(app, services, handler);

  let document: object | undefined;
  app.get(`${API}/openapi.json`, () => (document ??= openApiDocument()));
  mountHealth(app, services.database);

  // Each plugin has a scope of its own, so that its hooks cost the other routes nothing.
  await app.register(async (scope) => {
    await scope.register(multipart, { limits: { fileSize: limits.uploadBytes, files: 1, fields: 10 } });
    for (const handler of handlers) if (handler.endpoint.upload) mount(scope, services, handler);
  });
  const rooms = new Map(features.flatMap((feature) => Object.entries(feature.rooms ?? {})));
  await app.register((scope) => mountLive(scope, services, rooms));
  for (const { routes } of features) {
    if (!routes) continue;
    await app.register((scope, _options, done) => {
      routes(scope, services);
      done();
    });
  }
  const { webRoot } = options;
  if (webRoot) await app.register((scope) => mountWeb(scope, webRoot, services.publicUrl));
  return app;
}

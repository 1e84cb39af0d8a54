import { fillPath, parameterNames } from '@resident/domain/core/endpoint';
import { id } from '@resident/domain/core/fields';
import { type Language, languageAmong, type Translate, translator } from '@resident/domain/core/text';
import { validate } from '@resident/domain/core/validation';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Services } from '../services';
import type { FileAnswer, Handler } from './handler';

/** Browsers list their languages in order of preference. A script may name none. */
export function languageAskedBy({ headers }: FastifyRequest): Language | undefined {
  return languageAmong(headers['accept-language']?.split(',') ?? []);
}

export function translatorFor(request: FastifyRequest): Translate {
  return translator(languageAskedBy(request) ?? 'en');
}

function sendFile(reply: FastifyReply, { bytes, contentType, name }: FileAnswer): Buffer | string {
  const encoded = encodeURIComponent(name.toWellFormed()).replace(/['()*]/g, '_');
  reply.headers({
    'content-type': contentType,
    'content-disposition': `attachment; filename*=UTF-8''${encoded}`,
    'content-security-policy': "default-src 'none'; sandbox",
  });
  return bytes;
}

/** Turns a declared endpoint and its handler into a route: token, then input, then the handler's access check. */
export function mount(app: FastifyInstance, services: Services, { endpoint, run }: Handler): void {
  const { access } = endpoint;
  const paramsSchema = z.object(Object.fromEntries(parameterNames(endpoint.path).map((name) => [name, id])));

  app.route({
    method: endpoint.method,
    url: fillPath(endpoint.path, (name) => `:${name}`),
    async handler(request, reply) {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      const now = services.clock();
      const token = request.headers.authorization?.replace(/^bearer /i, '') ?? '';
      const signedIn =
        access === 'public' ? undefined : { access, caller: services.tokens.verify(token, now) };

      const params = validate(paramsSchema, request.params);
      const query = endpoint.query && validate(endpoint.query, request.query);
      const body = endpoint.body && validate(endpoint.body, request.body ?? {});

      const call = { params, query, body, now, t: translatorFor(request), services, request, reply };
      const answer = await run(call as never, signedIn && { membershipId: params.membershipId, ...signedIn });
      return endpoint.output === 'file' ? sendFile(reply, answer as FileAnswer) : answer;
    },
  });
}

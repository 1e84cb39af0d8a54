import { Refusal } from '@resident/domain/core/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Unavailable } from '../unavailable';
import { translatorFor } from './mount';

interface HttpError {
  statusCode?: number;
  code?: unknown;
  expose?: boolean;
}

function asRefusal(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Unavailable) return new Refusal(503, 'errors.unavailable');
  const { statusCode = 500, code, expose } = Object(error) as HttpError;
  // Fastify and its plugins mark what they could not read with a 4xx status. So do the clients of outside
  // services, but their failures are ours and must reach the log.
  const aboutRequest = expose === true || String(code).startsWith('FST_') || request.raw.readableAborted;
  if (!aboutRequest) return new Refusal(500, 'errors.internal');
  if (code === 'FST_ERR_BAD_URL')
    return new Refusal(400, 'errors.invalid', { fields: { url: { key: 'fields.invalid' } } });
  if (statusCode === 413) return new Refusal(413, 'errors.body_too_large', { field: 'body' });
  if (statusCode === 415) return new Refusal(415, 'errors.malformed', { field: 'body' });
  if (statusCode === 403 || statusCode === 404) return new Refusal(404, 'errors.not_found');
  if (statusCode >= 400 && statusCode < 500) return new Refusal(400, 'errors.malformed', { field: 'body' });
  return new Refusal(500, 'errors.internal');
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  if (refusal.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  void reply
    .status(refusal.status)
    .type('application/json')
    .send(refusal.toBody(translatorFor(request)));
}

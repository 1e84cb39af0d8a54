import type { Arguments, BodyInput, Endpoint, ParamsOf, QueryInput } from '@resident/domain/core/endpoint';
import { urlOf } from '@resident/domain/core/endpoint';
import { errorBody, type ErrorBody, Refusal } from '@resident/domain/core/refusal';
import { onlineManager } from '@tanstack/react-query';
import { serverUrl } from '../platform/server';
import { t } from '../ui/translate';

export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is 0 when the server was not reached. */
  constructor(
    readonly status: number,
    { code, message, fields = {} }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }

  /** The server said no, so asking again unchanged will not help. */
  get refused(): boolean {
    return this.status >= 400 && this.status < 500;
  }
}

/** A rule that refuses in the app reads the same as one that refuses on the server. */
export function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const refusal = error instanceof Refusal ? error : new Refusal(500, 'errors.internal');
  return new ApiError(refusal.status, refusal.toBody(t));
}

export function unreachable(): ApiError {
  onlineManager.setOnline(false);
  return new ApiError(0, { code: 'network', message: t('errors.network') });
}

/** A proxy's error page is not our JSON. */
export function failure(status: number, body: unknown): ApiError {
  return new ApiError(
    status,
    errorBody.safeParse(body).data ?? { code: 'unavailable', message: t('errors.unavailable') },
  );
}

export interface Given<E extends Endpoint> {
  params?: Partial<ParamsOf<E>>;
  query?: QueryInput<E>;
  body?: BodyInput<E>;
  idempotencyKey?: string;
}

type AnyGiven = Arguments & { body?: unknown; idempotencyKey?: string };

const giveUpAfterMs = 30_000;

/** One HTTP exchange. It resolves only on success. */
export async function send<E extends Endpoint>(
  endpoint: E,
  given: Given<E>,
  token?: string,
): Promise<Response> {
  const { params, query, body, idempotencyKey }: AnyGiven = given;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), giveUpAfterMs);
  const response = await fetch(serverUrl + urlOf(endpoint, { params, query }), {
    method: endpoint.method,
    headers: {
      'accept-language': t.language,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
    signal: abort.signal,
  })
    .catch(() => Promise.reject(unreachable()))
    .finally(() => clearTimeout(timer));
  if (!response.ok) throw failure(response.status, await response.json().catch(() => undefined));
  return response;
}

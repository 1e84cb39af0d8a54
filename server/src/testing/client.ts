import assert from 'node:assert/strict';
import {
  type BodyInput,
  type Endpoint,
  type OutputOf,
  type ParamsOf,
  type QueryInput,
  urlOf,
} from '@resident/domain/core/endpoint';
import { filesApi, type StoredFile } from '@resident/domain/core/files';
import { errorBody, type ErrorBody } from '@resident/domain/core/refusal';

export interface Given<E extends Endpoint> {
  params?: Partial<ParamsOf<E>>;
  query?: QueryInput<E>;
  body?: BodyInput<E> | FormData;
  headers?: Record<string, string>;
}

export function formWith(bytes: Buffer, name = 'photo.jpg', type = 'image/jpeg'): FormData {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)], { type }), name);
  return form;
}

/** Calls the API over HTTP as one person, through one of their memberships. */
export class Client {
  constructor(
    readonly url: string,
    public accessToken?: string,
    public membershipId?: string,
  ) {}

  send<E extends Endpoint>(endpoint: E, { params, query, body, headers }: Given<E> = {}): Promise<Response> {
    const json = body !== undefined && !(body instanceof FormData);
    const path = urlOf(endpoint, {
      params: { membershipId: this.membershipId, ...params },
      query,
    });
    return fetch(this.url + path, {
      method: endpoint.method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
    });
  }

  /** Expects success, and an answer that matches the contract with no field to spare. */
  async call<E extends Endpoint>(endpoint: E, given?: Given<E>): Promise<OutputOf<E>> {
    const response = await this.send(endpoint, given);
    const answer: unknown = JSON.parse(await response.text());
    assert.equal(response.status, 200, `${endpoint.method} ${endpoint.path}: ${JSON.stringify(answer)}`);
    assert(endpoint.output !== 'file');
    assert.deepEqual(answer, JSON.parse(JSON.stringify(endpoint.output.parse(answer))));
    return answer as OutputOf<E>;
  }

  /** Expects a refusal. */
  async refused<E extends Endpoint>(endpoint: E, given?: Given<E>): Promise<ErrorBody & { status: number }> {
    const response = await this.send(endpoint, given);
    assert(!response.ok, `${endpoint.method} ${endpoint.path} was not refused`);
    return { status: response.status, ...errorBody.parse(await response.json()) };
  }

  upload(bytes: Buffer, name?: string): Promise<StoredFile> {
    return this.call(filesApi.upload, { body: formWith(bytes, name) });
  }
}

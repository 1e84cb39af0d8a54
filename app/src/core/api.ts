import { type Endpoint, type OutputOf, urlOf } from '@resident/domain/core/endpoint';
import { filesApi, type StoredFile } from '@resident/domain/core/files';
import { randomId } from '../platform/ids';
import type { PickedFile } from '../platform/picker-types';
import { serverUrl } from '../platform/server';
import { t } from '../ui/translate';
import { failure, type Given, send, unreachable } from './http';
import { withToken } from './session';

export async function call<E extends Endpoint>(endpoint: E, given: Given<E> = {}): Promise<OutputOf<E>> {
  const keyed = endpoint.method === 'GET' ? given : { idempotencyKey: randomId(), ...given };
  const response = await (endpoint.access === 'public'
    ? send(endpoint, given)
    : withToken((token) => send(endpoint, keyed, token)));
  return (await response.json().catch(() => Promise.reject(unreachable()))) as OutputOf<E>;
}

export async function download<E extends Endpoint>(endpoint: E, given: Given<E>): Promise<Blob> {
  return (await withToken((token) => send(endpoint, given, token))).blob();
}

/** `onProgress` gets a fraction from 0 to 1, which `fetch` cannot report. */
export function uploadTo<E extends Endpoint & { upload: true }>(
  endpoint: E,
  membershipId: string,
  file: PickedFile['content'],
  onProgress?: (fraction: number) => void,
): Promise<OutputOf<E>> {
  return withToken(
    (token) =>
      new Promise((resolve, reject) => {
        const form = new FormData();
        form.append('file', file as Blob);
        const request = new XMLHttpRequest();
        request.open('POST', serverUrl + urlOf(endpoint, { params: { membershipId } }));
        request.setRequestHeader('authorization', `Bearer ${token}`);
        request.setRequestHeader('accept-language', t.language);
        request.setRequestHeader('idempotency-key', randomId());
        request.responseType = 'json';
        request.upload.onprogress = ({ loaded, total }) => onProgress?.(total > 0 ? loaded / total : 0);
        request.onerror = () => reject(unreachable());
        request.onload = () => {
          if (request.status === 200) resolve(request.response as OutputOf<E>);
          else reject(failure(request.status, request.response));
        };
        request.send(form);
      }),
  );
}

export function upload(
  membershipId: string,
  file: PickedFile['content'],
  onProgress: (fraction: number) => void,
): Promise<StoredFile> {
  return uploadTo(filesApi.upload, membershipId, file, onProgress);
}

import { AwsClient } from 'aws4fetch';
import { type FileStore, storeFailed } from './store';

export interface Bucket {
  /** The bucket's address, which may end in a folder. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const answerWithinMs = 15_000;

export function s3Store({ url, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function send(method: string, name: string, body?: Buffer): Promise<Buffer> {
    const response = await client.fetch(`${url.replace(/\/$/, '')}/${name}`, {
      method,
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(answerWithinMs),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    const code = /<Code>(\w+)</.exec(bytes.toString())?.[1] ?? response.statusText;
    throw new Error(`${method} was answered with ${response.status} ${code}`);
  }

  return {
    async put(name, bytes) {
      await send('PUT', name, bytes).catch(storeFailed);
    },
    get: (name) => send('GET', name).catch(storeFailed),
    async remove(name) {
      await send('DELETE', name).catch(storeFailed);
    },
  };
}

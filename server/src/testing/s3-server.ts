import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { vi } from 'vitest';
import type { Bucket } from '../core/files/s3-store';
import { freePort } from './ports';
import { condaProgram } from './programs';

/** SeaweedFS on loopback, with one private bucket. */
export async function startS3(): Promise<{ bucket: Bucket; stop: () => Promise<void> }> {
  const folder = mkdtempSync(join(tmpdir(), 'resident-s3-'));
  const keys = { accessKeyId: 'resident', secretAccessKey: 'a secret that only tests use' };
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [{ name: 'resident', credentials, actions: ['Admin', 'Read', 'Write'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const port = await freePort();
  const flags = [`-s3.port=${port}`, `-s3.port.grpc=${await freePort()}`, '-s3.port.iceberg=0'];
  for (const part of ['master', 'volume', 'filer'])
    flags.push(`-${part}.port=${await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  const local = ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-master.peers=none'];
  const small = ['-dir=.', '-master.volumeSizeLimitMB=16', '-volume.minFreeSpace=0'];
  const weed = spawn(
    condaProgram('seaweedfs', 'weed'),
    ['server', '-s3', '-s3.config=s3.json', ...local, ...small, ...flags],
    { cwd: folder, stdio: 'ignore' },
  );
  const closed = once(weed, 'close');
  const stop = async (): Promise<void> => {
    weed.kill('SIGKILL');
    await closed;
    rmSync(folder, { recursive: true });
  };

  const bucket = { url: `http://127.0.0.1:${port}/resident`, region: 'us-east-1', ...keys };
  const client = new AwsClient({ ...bucket, service: 's3', retries: 0 });
  const create = async (): Promise<void> => {
    const { ok, status } = await client.fetch(bucket.url, { method: 'PUT' });
    if (!ok) throw new Error(`SeaweedFS answered ${status}`);
  };
  await vi.waitFor(create, { timeout: 90_000, interval: 250 }).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { bucket, stop };
}

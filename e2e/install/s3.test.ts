import { filesApi } from '@resident/domain/core/files';
import { pino } from 'pino';
import { afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { s3Store } from '@resident/server/core/files/s3-store';
import { formWith } from '@resident/server/testing/client';
import { built, cleanUpCommands, resident } from '@resident/server/testing/command';
import { jpeg } from '@resident/server/testing/images';
import { addBuilding } from '@resident/server/testing/people';
import { startS3 } from '@resident/server/testing/s3-server';
import { serveSettings } from '@resident/server/testing/serving';
import { startWorld } from '@resident/server/testing/world';

let s3;
beforeAll(async () => {
  s3 = await startS3();
  return s3.stop;
});
afterEach(cleanUpCommands);

test('bytes come back as they went in, stay private, and can be removed twice', async () => {
  const store = s3Store(s3.bucket);
  const bytes = Buffer.from(Array.from({ length: 300_000 }, (_, index) => index % 251));
  await store.put('a.thumbnail', bytes);
  expect((await store.get('a.thumbnail')).equals(bytes)).toBe(true);
  expect((await fetch(`${s3.bucket.url}/a.thumbnail`)).status).toBe(403);
  await store.remove('a.thumbnail');
  await store.remove('a.thumbnail');
  await expect(store.get('a.thumbnail')).rejects.toThrow('The file store failed');
});

test('an upload is served from the bucket; while the bucket refuses, nothing is recorded', async () => {
  const world = await startWorld({ fileStore: s3Store(s3.bucket), log: pino({ level: 'silent' }) });
  onTestFinished(world.close);
  const maya = await (await addBuilding(world)).resident('4B');
  const { key, size } = await maya.upload(await jpeg());
  const download = await maya.send(filesApi.download, { params: { fileKey: key } });
  expect((await download.arrayBuffer()).byteLength).toBe(size);

  world.services.fileStore = s3Store({ ...s3.bucket, secretAccessKey: 'wrong' });
  expect(await maya.refused(filesApi.upload, { body: formWith(await jpeg()) })).toMatchObject({
    status: 503,
  });
  expect(await world.db.selectFrom('files').select('key').execute()).toEqual([{ key }]);
});

test('the doctor tells a working bucket from a wrong key', async () => {
  const { url, accessKeyId, secretAccessKey } = s3.bucket;
  const settings = { ...(await serveSettings()), S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId };
  const examine = async (S3_SECRET_ACCESS_KEY) =>
    (await resident(['doctor'], { ...settings, S3_SECRET_ACCESS_KEY }, built).ended).stdout;
  expect(await examine(secretAccessKey)).toMatch(/^ok +Files/m);
  expect(await examine('wrong')).toMatch(/^FAILED +Files.+403 SignatureDoesNotMatch/m);
});

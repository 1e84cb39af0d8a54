import { setTimeout as sleep } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { DAY } from '@resident/domain/core/calendar';
import { urlOf } from '@resident/domain/core/endpoint';
import { filesApi as api } from '@resident/domain/core/files';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { formWith } from '../../testing/client';
import { jpeg, pdf } from '../../testing/images';
import { addBuilding } from '../../testing/people';
import { everythingStored } from '../../testing/stored';
import { startWorld } from '../../testing/world';
import { dropUnusedUploads } from './jobs';

const world = await startWorld();
afterAll(world.close);
const maya = await (await addBuilding(world)).resident('4B');

const MB = 1024 * 1024;
const photo = await jpeg(640, 480);
const blank = (width: number, height: number, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });
const png = await blank(20, 20).png().toBuffer();
const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\x08meta', 'latin1');
const pdfOf = (size: number) => Buffer.concat([pdf], size);

function pngClaiming(width: number, height: number) {
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

async function download(fileKey: string, size: 'full' | 'thumbnail' = 'full') {
  const response = await maya.send(api.download, { params: { fileKey }, query: { size } });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

test.each([
  ['HEIC', heic, 415, 'file_heic'],
  ['a web page', Buffer.from('<html><script>alert(1)</script>'), 415, 'file_type'],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'file_type'],
  ['GIF', await blank(9, 9).gif().toBuffer(), 415, 'file_type'],
  ['nothing', Buffer.alloc(0), 400, 'file_missing'],
  ['half a JPEG', photo.subarray(0, photo.length / 2), 422, 'file_damaged'],
  ['half a PNG', png.subarray(0, png.length - 30), 422, 'file_damaged'],
  ["text after a JPEG's first bytes", Buffer.concat([photo.subarray(0, 4), pdf]), 422, 'file_damaged'],
  ['one row over 100 megapixels', pngClaiming(10_000, 10_001), 413, 'file_too_many_pixels'],
  ['one byte over 10 MB', pdfOf(10 * MB + 1), 413, 'file_too_large'],
  ['30 MB', pdfOf(30 * MB), 413, 'file_too_large'],
])('%s labelled JPEG is refused with the cause, and nothing is kept', async (_, bytes, status, code) => {
  const before = await everythingStored(world);
  const refusal = await maya.refused(api.upload, { body: formWith(bytes) });
  expect(refusal).toMatchObject({ status, code, fields: { file: refusal.message } });
  expect(await everythingStored(world)).toEqual(before);
});

test.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b--\r\n'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--b--',
  ],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF',
  ],
])('a body with no whole file is refused: %s %j', async (type, body) => {
  const response = await fetch(`${world.url}/api/v1/memberships/${maya.membershipId}/files`, {
    method: 'POST',
    headers: { authorization: `Bearer ${maya.accessToken ?? ''}`, 'content-type': type },
    body,
  });
  expect([response.status, await response.json()]).toMatchObject([400, { code: 'file_missing' }]);
});

test('a sideways JPEG with GPS data comes back upright, with no location', async () => {
  const leftHalf = { input: await blank(40, 40, 'black').png().toBuffer(), left: 0, top: 0 };
  const sideways = await blank(80, 40)
    .composite([leftHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 44/1 54/1', GPSMapDatum: 'WGS-84' } })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('WGS-84')).toBe(true);

  const { key } = await maya.upload(sideways);
  for (const size of ['full', 'thumbnail'] as const) {
    const { bytes } = await download(key, size);
    const { width, height, exif, orientation } = await sharp(bytes).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 40, height: 80 });
    expect(bytes.includes('WGS-84')).toBe(false);
    const pixels = await sharp(bytes).greyscale().raw().toBuffer();
    expect(pixels.at(0)).toBeLessThan(30);
    expect(pixels.at(-1)).toBeGreaterThan(225);
  }
});

test('a file whose excess arrives after a pause at exactly 10 MB is refused, not cut short', async () => {
  async function* pieces() {
    yield Buffer.from('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
    yield pdfOf(10 * MB);
    await sleep(300);
    yield Buffer.from('more\r\n--edge--\r\n');
  }
  const response = await fetch(
    world.url + urlOf(api.upload, { params: { membershipId: maya.membershipId } }),
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${maya.accessToken}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
      body: pieces(),
      duplex: 'half',
    },
  );
  expect(await response.json()).toMatchObject({ code: 'file_too_large' });
});

test('exactly 10 MB and exactly 100 megapixels are accepted', async () => {
  const largest = pdfOf(10 * MB);
  expect((await download((await maya.upload(largest)).key)).bytes.equals(largest)).toBe(true);
  const { key } = await maya.upload(await blank(10_000, 10_000).jpeg({ optimiseCoding: false }).toBuffer());
  expect(await sharp((await download(key, 'thumbnail')).bytes).metadata()).toMatchObject({ width: 400 });
});

test.each([
  ['Lease 2027.PDF', 'Lease 2027.PDF'],
  ['договор 🏠.pdf', 'договор 🏠.pdf'],
  ['../../outside.pdf', 'outside.pdf'],
  ['lease.html', 'lease.html.pdf'],
  ['lease\u202efdp.exe', 'leasefdp.exe.pdf'],
  ['a\0b.pdf', 'ab.pdf'],
  ['\u200b', 'file.pdf'],
  [`${'🏠'.repeat(500)}a.pdf`, `${'🏠'.repeat(115)}a.pdf`],
])('a PDF labelled JPEG is typed by its bytes and given a safe name (%#)', async (given, name) => {
  const file = await maya.upload(pdf, given);
  expect(file).toMatchObject({ name, contentType: 'application/pdf' });
  expect(Object.fromEntries((await download(file.key)).headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent(name)}`,
    'x-content-type-options': 'nosniff',
  });
});

test('an upload that nothing has used for 30 days is dropped, bytes and all, even if the store is down at first', async () => {
  const [used, unused] = [await maya.upload(photo), await maya.upload(photo)];
  await maya.call(maintenanceApi.create, {
    body: {
      category: 'other',
      location: 'Hall',
      description: 'The door sticks.',
      entryPermitted: true,
      photoKeys: [used.key],
    },
  });
  world.travel(31 * DAY);
  const recent = await maya.upload(photo);
  vi.spyOn(world.services.fileStore, 'remove').mockRejectedValueOnce(new Error('Down'));
  await dropUnusedUploads.run(world.services, {});
  await world.runJobs();
  await world.runJobs();

  const answers = await Promise.all([used, unused, recent].map(({ key }) => download(key)));
  expect(answers.map(({ status }) => status)).toEqual([200, 404, 200]);
  await expect(world.services.fileStore.get(unused.key)).rejects.toMatchObject({ cause: { code: 'ENOENT' } });
});

test('a store that hangs on more uploads than there are connections holds up nothing else', async () => {
  const waiting = [];
  const put = vi.spyOn(world.services.fileStore, 'put');
  put.mockImplementation(() => new Promise((resolve) => waiting.push(resolve)));
  const uploads = Array.from({ length: 12 }, () => maya.upload(pdf));
  await expect.poll(() => waiting, { timeout: 20_000 }).toHaveLength(12);
  await maya.call(maintenanceApi.list);
  put.mockRestore();
  for (const finish of waiting) finish();
  await Promise.all(uploads);
});

test('the bytes of a repeated upload are not kept twice', async () => {
  const put = vi.spyOn(world.services.fileStore, 'put');
  const send = () => maya.call(api.upload, { body: formWith(pdf), headers: { 'idempotency-key': 'again' } });
  const { key } = await send();
  await send();
  await world.runJobs();
  const [spare] = put.mock.calls[1];
  put.mockRestore();
  await expect(world.services.fileStore.get(spare)).rejects.toMatchObject({ cause: { code: 'ENOENT' } });
  expect((await download(key)).status).toBe(200);
});

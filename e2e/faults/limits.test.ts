import { readFileSync } from 'node:fs';
import { crc32, deflateSync } from 'node:zlib';
import { filesApi } from '@resident/domain/core/files';
import { importsApi } from '@resident/domain/features/imports/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { Client, formWith } from '@resident/server/testing/client';
import { built, cleanUpCommands, resident } from '@resident/server/testing/command';
import { pdf } from '@resident/server/testing/images';
import { addBuilding } from '@resident/server/testing/people';
import { leak } from '@resident/server/testing/maintenance';
import { serveSettings } from '@resident/server/testing/serving';
import { listen } from '@resident/server/testing/socket';
import { startWorld } from '@resident/server/testing/world';
import { strToU8, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

const MB = 2 ** 20;
const settings = await serveSettings();
const backstage = await startWorld({ secret: settings.SECRET });
const server = resident(
  ['serve'],
  { ...settings, DATABASE_URL: backstage.databaseUrl, NODE_OPTIONS: '--max-old-space-size=160' },
  built,
);
const { accessToken, membershipId } = await (await addBuilding(backstage)).staff('manager');
const manager = new Client(await server.ready(), accessToken, membershipId);
afterAll(() => cleanUpCommands().then(backstage.close));

/** Processor time, unlike the clock's, does not depend on what else the machine is doing. */
function secondsWorked() {
  const fields = readFileSync(`/proc/${server.pid}/stat`, 'utf8').split(' ');
  return (Number(fields[13]) + Number(fields[14])) / 100;
}

function peakMegabytes() {
  return Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))[1]) / 1024;
}

/** A whole, valid PNG of 900 megapixels. */
function imageBomb() {
  const side = 30_000;
  const number = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (name, ...parts) => {
    const named = Buffer.concat([Buffer.from(name), ...parts]);
    return Buffer.concat([number(named.length - 4), named, number(crc32(named))]);
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', number(side), number(side), Buffer.from([1, 0, 0, 0, 0])),
    chunk('IDAT', deflateSync(Buffer.alloc(side * (side / 8 + 1)))),
    chunk('IEND'),
  ]);
}

const workbook = (sheet) =>
  Buffer.from(
    zipSync({ '[Content_Types].xml': strToU8('<Types/>'), 'xl/worksheets/sheet1.xml': sheet }, { level: 1 }),
  );
const zipBomb = workbook(Buffer.alloc(400 * MB, ' '));

function understated(zip) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(100, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

const upload = (bytes) => () => [filesApi.upload, { body: formWith(bytes) }];
const spreadsheet = (bytes) => () => [importsApi.upload, { body: formWith(Buffer.from(bytes), 'rent.xlsx') }];

test.each([
  ['JSON', () => [maintenanceApi.create, { body: { ...leak, description: 'a'.repeat(MB) } }], /1 MB/],
  ['an upload', upload(Buffer.concat([pdf], 10 * MB + 1)), /10 MB/],
  ['an image bomb', upload(imageBomb()), /100 megapixels/],
  ['an import', spreadsheet(`unit,amount\n${'4B,1.00\n'.repeat(1_000_000)}`), /50,000/],
  ['a zip bomb', spreadsheet(zipBomb), /too large once unpacked/],
  ['a zip bomb that understates its size', spreadsheet(understated(zipBomb)), /cannot be opened/],
  [
    'a workbook with one far cell',
    spreadsheet(workbook(strToU8('<sheetData><row><c r="XFD1048576"/></row></sheetData>'))),
    /too large/,
  ],
  ['a page', () => [maintenanceApi.list, { query: { limit: 101 } }], /100 or less/],
])('%s past its limit is refused by name, within a second of work and 300 MB', async (_, call, named) => {
  const before = secondsWorked();
  expect(JSON.stringify(await manager.refused(...call()))).toMatch(named);
  expect(secondsWorked() - before).toBeLessThan(1);
  expect(peakMegabytes()).toBeLessThan(300);
});

test('a socket frame past its limit closes that socket, and the server goes on', async () => {
  const { socket, closed } = await listen(manager);
  socket.send('a'.repeat(64 * 1024 + 1));
  expect(await closed).toBe(1009);
  expect((await manager.call(maintenanceApi.list)).items).toEqual([]);
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { Client } from '../testing/client';
import { cleanUpCommands, demoOutbox, main, newFolder, resident, signInAt } from '../testing/command';
import { freePort } from '../testing/ports';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

const DATA_DIR = newFolder();
let demo, url;
beforeAll(async () => {
  demo = resident(['demo'], { DATA_DIR, HOST: '0.0.0.0' });
  url = await demo.ready();
});
afterAll(cleanUpCommands);

test('the demo stays on this computer, whatever HOST says', () => {
  expect(new URL(url).hostname).toBe('127.0.0.1');
});

test('every account on the sign-in screen signs in', async () => {
  const { sampleAccounts } = await new Client(url).call(accountsApi.signInOptions);
  const roles = [];
  for (const { email } of sampleAccounts) {
    const { memberships } = await (await signInAt(url, email)).call(accountsApi.me);
    roles.push(memberships.map(({ role }) => role).join());
  }
  expect(roles).toEqual(['resident', 'resident', 'manager', 'desk', 'maintenance', 'manager,manager', '']);
});

test('the outbox answers only to local names', async () => {
  await signInAt(url, '5a@example.com');
  expect((await demoOutbox(url)).mail.at(-1)).toMatchObject({ to: '5a@example.com' });
  const statusFor = async (host) => {
    const [response] = await once(get(`${url}/local/outbox`, { headers: { host } }), 'response');
    return response.resume().statusCode;
  };
  expect(await statusFor('localhost:3000')).toBe(200);
  expect(await statusFor('localhost.example.com')).toBe(404);
});

test('a busy port gets one line, before any data is made', async () => {
  const [folder, { port }] = [newFolder(), new URL(url)];
  expect(await resident(['demo'], { PORT: port, DATA_DIR: folder }).ended).toEqual({
    code: 1,
    stdout: '',
    stderr: `Port ${port} is in use. Stop what is using it, or set PORT to another.\n`,
  });
  expect(readdirSync(folder)).toEqual([]);
});

test('a busy folder gets one line', async () => {
  const { code, stderr } = await resident(['demo'], { DATA_DIR }).ended;
  expect(code).toBe(1);
  expect(stderr).toMatch(/^.+ is in use by process \d+\..+DATA_DIR.+\n$/);
});

test('a folder that cannot be written gets one line', async () => {
  const file = join(newFolder(), 'file');
  writeFileSync(file, '');
  const { code, stderr } = await resident(['demo'], { DATA_DIR: file }).ended;
  expect(code).toBe(1);
  expect(stderr).toMatch(/^Cannot write to .+\n$/);
});

test('an unreachable database gets one line, without its password', async () => {
  const DATABASE_URL = `postgres://resident:hunter2@127.0.0.1:${await freePort()}/resident`;
  const { code, stderr } = await resident(['demo'], { DATABASE_URL }).ended;
  expect(code).toBe(1);
  expect(stderr).toMatch(/^Cannot reach the database in DATABASE_URL: .+\n$/);
  expect(stderr).not.toContain('hunter2');
});

test.each([
  ['SIGINT', 0],
  ['SIGKILL', null],
])('data and sign-ins survive %s and a restart', async (signal, exitCode) => {
  const maya = await signInAt(url, '4b@example.com');
  const body = { category: 'other', location: 'Hall', description: 'The door squeaks', entryPermitted: true };
  const { id } = await maya.call(maintenanceApi.create, { body });
  const before = await maya.call(maintenanceApi.list);
  expect(before.items.map((item) => item.id)).toContain(id);
  expect((await demo.stop(signal)).code).toBe(exitCode);

  demo = resident(['demo'], { DATA_DIR });
  url = await demo.ready();
  expect(await new Client(url, maya.accessToken, maya.membershipId).call(maintenanceApi.list)).toEqual(
    before,
  );
});

test('stopping npm stops the demo, even if its shell keeps the signal', async () => {
  await demo.stop();
  const shell = spawn('/bin/sh', ['-c', '"$0" --import tsx "$1" demo; exit', process.execPath, main], {
    env: { DATA_DIR, PORT: '0', npm_lifecycle_event: 'start' },
  });
  await once(shell.stdout, 'data');
  expect(readdirSync(join(DATA_DIR, 'lock'))).toHaveLength(1);
  shell.kill();
  await expect.poll(() => readdirSync(join(DATA_DIR, 'lock'))).toEqual([]);
});

import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { livePath } from '@resident/domain/core/live';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { Client } from '@resident/server/testing/client';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { readSettings, serveSettings as definition } from '@resident/server/core/config';
import { built, cleanUpCommands, newFolder, resident } from '@resident/server/testing/command';
import { freePort } from '@resident/server/testing/ports';
import { condaProgram, debianProgram } from '@resident/server/testing/programs';
import { rowsOf, serveSettings } from '@resident/server/testing/serving';
import { linesAfter } from './guide';

const deploy = join(import.meta.dirname, '../../deploy');
afterEach(cleanUpCommands);

function compose(fill) {
  const folder = join(newFolder(), 'deploy');
  cpSync(deploy, folder, { recursive: true });
  writeFileSync(join(folder, '.env'), fill(readFileSync(join(folder, '.env.example'), 'utf8')));
  const program = condaProgram('docker-compose', 'docker-compose');
  return spawnSync(program, ['config', '--format', 'json'], { cwd: folder, env: {}, encoding: 'utf8' });
}

test('Compose accepts its file, and gives the server settings that the server accepts', () => {
  const keyFile = '{\n  "private_key": "one\\ntwo $three #four"\n}';
  const { server, database, proxy } = JSON.parse(
    compose((example) => example.replace(/=$/gm, `=${'ab'.repeat(32)}`) + `KEY_FILE='${keyFile}'\n`).stdout,
  ).services;
  expect(readSettings(definition, server.environment)).toMatchObject({
    PUBLIC_URL: 'https://residents.example.com',
    MAIL_FROM: 'Resident <office@example.com>',
  });
  // `config` doubles each dollar sign, so that its output can be read again.
  expect(server.environment.KEY_FILE.replace('$$', '$')).toBe(keyFile);
  expect(existsSync(join(deploy, '..', server.build.dockerfile))).toBe(true);
  expect([server.ports, database.ports]).toEqual([undefined, undefined]);
  expect([server, database, proxy].map(({ logging }) => logging.driver)).toEqual(['local', 'local', 'local']);
  expect(proxy.ports.map(({ published }) => published)).toEqual(['80', '443']);
});

test('Compose refuses to start with no database password', () => {
  expect(compose((example) => example).stderr).toContain('POSTGRES_PASSWORD');
});

test("the guide's settings for systemd lack only a secret", () => {
  const script = `set -a\n${linesAfter('Put the settings in')}\n"$0" -p 'JSON.stringify(process.env)'`;
  const given = JSON.parse(execFileSync('/bin/sh', ['-ec', script, process.execPath], { env: {} }));
  expect(() => readSettings(definition, given)).toThrow(/^SECRET is not set[^\n]+$/);
  expect(readFileSync(join(deploy, 'resident.service'), 'utf8')).toContain(`DATA_DIR=${given.DATA_DIR}\n`);
});

test('systemd finds no fault in the unit', () => {
  const program = debianProgram('systemd', 'systemd-analyze');
  const { status, stderr } = spawnSync(program, ['verify', join(deploy, 'resident.service')], {
    encoding: 'utf8',
  });
  expect(stderr).not.toContain('resident.service');
  expect(status).toBe(0);
});

test("Caddy passes requests and live sockets to the server, with the caller's own address", async () => {
  const front = `127.0.0.1:${await freePort()}`;
  const settings = { ...(await serveSettings()), PUBLIC_URL: `http://${front}`, TRUST_PROXY: 'loopback' };
  await resident(['serve'], settings, built).ready();

  const caddy = debianProgram('caddy', 'caddy');
  const env = { HOME: newFolder(), DOMAIN: `http://${front}`, UPSTREAM: `127.0.0.1:${settings.PORT}` };
  const config = JSON.parse(execFileSync(caddy, ['adapt', '--config', join(deploy, 'Caddyfile')], { env }));
  config.admin = { disabled: true };
  config.apps.http.servers.srv0.listen = [front];
  writeFileSync(join(env.HOME, 'caddy.json'), JSON.stringify(config));
  const proxy = spawn(caddy, ['run', '--config', join(env.HOME, 'caddy.json')], { env, stdio: 'ignore' });
  onTestFinished(() => void proxy.kill());

  await expect.poll(async () => (await fetch(`http://${front}/healthz`)).json()).toEqual({ ok: true });
  const socket = new WebSocket(`ws://${front}${livePath}`, { origin: settings.PUBLIC_URL });
  await expect.poll(() => socket.readyState).toBe(WebSocket.OPEN);
  socket.close();

  const guess = (url) =>
    new Client(url).send(accountsApi.signIn, {
      body: { email: 'dana@example.com', code: '000000' },
      headers: { 'x-forwarded-for': '203.0.113.9' },
    });
  const counted = async () => JSON.stringify(await rowsOf(settings, 'select subject from attempts'));
  await guess(`http://${front}`);
  expect(await counted()).toContain('127.0.0.1');
  expect(await counted()).not.toContain('203.0.113.9');
  // From loopback the header is a trusted proxy's word.
  await guess(`http://${env.UPSTREAM}`);
  expect(await counted()).toContain('203.0.113.9');
});

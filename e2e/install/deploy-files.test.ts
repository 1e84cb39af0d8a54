import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { livePath } from '@resident/domain/core/live';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { readSettings, serveSettings as definition } from '@resident/server/core/config';
import { cleanUpCommands, newFolder, resident } from '@resident/server/testing/command';
import { freePort } from '@resident/server/testing/ports';
import { condaProgram, debianProgram } from '@resident/server/testing/programs';
import { serveSettings } from '@resident/server/testing/serving';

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
  const { server, database, proxy } = JSON.parse(
    compose((example) => example.replace(/=$/gm, `=${'ab'.repeat(32)}`)).stdout,
  ).services;
  expect(readSettings(definition, server.environment)).toMatchObject({
    PUBLIC_URL: 'https://residents.example.com',
    MAIL_FROM: 'Resident <office@example.com>',
  });
  expect(existsSync(join(deploy, '..', server.build.dockerfile))).toBe(true);
  expect([server.ports, database.ports]).toEqual([undefined, undefined]);
  expect(proxy.ports.map(({ published }) => published)).toEqual(['80', '443']);
});

test('Compose refuses to start with no database password', () => {
  expect(compose((example) => example).stderr).toContain('POSTGRES_PASSWORD');
});

test('systemd finds no fault in the unit', () => {
  const program = debianProgram('systemd', 'systemd-analyze');
  const { status, stderr } = spawnSync(program, ['verify', join(deploy, 'resident.service')], {
    encoding: 'utf8',
  });
  expect(stderr).not.toContain('resident.service');
  expect(status).toBe(0);
});

test('Caddy passes requests and live sockets to the server', async () => {
  const front = `127.0.0.1:${await freePort()}`;
  const settings = { ...(await serveSettings()), PUBLIC_URL: `http://${front}`, TRUST_PROXY: 'loopback' };
  await resident(['serve'], settings).ready();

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
});

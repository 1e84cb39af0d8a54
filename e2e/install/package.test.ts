import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { filesApi } from '@resident/domain/core/files';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { cleanUpCommands, resident, signInAt } from '@resident/server/testing/command';
import { jpeg } from '@resident/server/testing/images';
import { startMailServer } from '@resident/server/testing/mail-server';
import { condaProgram } from '@resident/server/testing/programs';
import { serveSettings } from '@resident/server/testing/serving';

const checkout = join(import.meta.dirname, '../..');
const outside = mkdtempSync(join(tmpdir(), 'resident-install-'));
// As in an operator's shell: nothing of the npm script that runs this suite, but its registry.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local_prefix)|NODE_ENV)/.test(name),
  ),
);

async function run(cwd, program, ...args) {
  return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 24 })).stdout;
}

const sources = {
  async tarball() {
    const name = await run(checkout, 'npm', 'pack', '--silent', '--pack-destination', outside);
    return join(outside, name.trim());
  },
  async 'git URL'() {
    // A repository of the files as they are now, committed or not.
    const repository = join(outside, 'repository');
    const listed = await run(checkout, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
    for (const file of listed.split('\0').filter(Boolean))
      cpSync(join(checkout, file), join(repository, file));
    await run(repository, 'git', 'init', '--quiet');
    await run(repository, 'git', 'add', '.');
    await run(
      repository,
      'git',
      '-c',
      'user.name=Test',
      '-c',
      'user.email=test@example.com',
      'commit',
      '-qm',
      'All',
    );
    return `git+file://${repository}`;
  },
};

afterEach(cleanUpCommands);
afterAll(() => rmSync(outside, { recursive: true }));

describe.each(Object.keys(sources))('installed from a %s', (kind) => {
  const folder = join(outside, kind);
  const command = join(folder, 'node_modules/.bin/resident');

  beforeAll(async () => {
    mkdirSync(folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    await run(folder, 'npm', 'install', '--no-audit', '--no-fund', await sources[kind]());
  });

  test('it brings no phone toolchain', () => {
    const installed = readdirSync(join(folder, 'node_modules'));
    expect(installed).toContain('resident');
    expect(installed.filter((name) => /react|metro|hermes|firebase|babel/.test(name))).toEqual([]);
  });

  test.each(['20.20', '24'])('the demo and a real server run on Node %s', async (version) => {
    const node = condaProgram(`nodejs=${version}`, 'node');
    expect(await run(folder, node, '--version')).toContain(`v${version}.`);
    const launcher = [node, command];

    const demo = await resident(['demo'], {}, launcher).ready();
    const page = await (await fetch(demo)).text();
    const script = await fetch(new URL(/<script[^>]+src="([^"]+)"/.exec(page)[1], demo));
    expect(script.headers.get('content-type')).toContain('javascript');
    const maya = await signInAt(demo, '4b@example.com');
    const { key } = await maya.upload(await jpeg());
    expect((await maya.send(filesApi.download, { params: { fileKey: key } })).status).toBe(200);

    const settings = await serveSettings();
    const mail = await startMailServer(Number(new URL(settings.SMTP_URL).port));
    onTestFinished(mail.close);
    expect((await resident(['admin', 'add', 'dana@example.com'], settings, launcher).ended).code).toBe(0);
    const server = resident(['serve'], settings, launcher);
    const dana = await signInAt(
      await server.ready(),
      'dana@example.com',
      async () => mail.received.at(-1).mail.text,
    );
    expect(await dana.call(accountsApi.me)).toMatchObject({ isAdmin: true });
    expect((await server.stop()).code).toBe(0);
  });
});

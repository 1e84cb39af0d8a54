import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { filesApi } from '@resident/domain/core/files';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { cleanUpCommands, resident, signInAt } from '@resident/server/testing/command';
import { jpeg } from '@resident/server/testing/images';
import { startMailServer } from '@resident/server/testing/mail-server';
import { condaProgram } from '@resident/server/testing/programs';
import { serveSettings } from '@resident/server/testing/serving';

const checkout = join(import.meta.dirname, '../..');
const outside = mkdtempSync(join(tmpdir(), 'resident-install-'));
// As in an operator's shell: nothing of the npm script that runs this suite, but its registry.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_(package|lifecycle|config_local_prefix)|NODE_ENV)/.test(name),
    ),
  ),
  // These also reach the install that npm runs in its clone of a git URL.
  npm_config_prefer_offline: 'true',
  npm_config_audit: 'false',
  npm_config_fund: 'false',
};

async function run(cwd, program, ...args) {
  return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 24 })).stdout;
}

/** Globally, as the guide and the Dockerfile do. */
async function installTarball() {
  const name = await run(checkout, 'npm', 'pack', '--silent', '--pack-destination', outside);
  const prefix = join(outside, 'global');
  await run(outside, 'npm', 'install', '--global', '--prefix', prefix, `./${name.trim()}`);
  const root = join(prefix, 'lib/node_modules/resident');
  return { root, command: join(prefix, 'bin/resident'), packages: join(root, 'node_modules') };
}

async function installGitUrl() {
  // A repository of the files as they are now, committed or not.
  const repository = join(outside, 'repository');
  const listed = await run(checkout, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
  for (const file of listed.split('\0').filter(Boolean)) cpSync(join(checkout, file), join(repository, file));
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  await run(repository, 'git', 'init', '--quiet');
  await run(repository, 'git', 'add', '.');
  await run(repository, 'git', ...author, 'commit', '-qm', 'All');

  const folder = join(outside, 'local');
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', `git+file://${repository}`);
  const packages = join(folder, 'node_modules');
  return { root: join(packages, 'resident'), command: join(packages, '.bin/resident'), packages };
}

// Both start now, since a git URL is built from nothing, which takes longer than all the rest.
const installs = [
  { source: 'tarball', installing: installTarball(), versions: ['20.20', '24'] },
  { source: 'git URL', installing: installGitUrl(), versions: ['24', '20.20'] },
];
const installed = Promise.allSettled(installs.map(({ installing }) => installing));

afterEach(cleanUpCommands);
afterAll(() => installed.then(() => rmSync(outside, { recursive: true })));

describe.each(installs)('installed from a $source', ({ source, installing, versions }) => {
  // The first Node makes the sample, and the second opens it again.
  const DATA_DIR = join(outside, `${source} data`);

  test("it brings no phone toolchain, and none of an operator's own files from deploy/", async () => {
    const { root, packages } = await installing;
    expect(readdirSync(packages)).toContain('sharp');
    expect(readdirSync(packages).filter((name) => /react|metro|hermes|firebase|babel/.test(name))).toEqual(
      [],
    );
    expect(readdirSync(join(root, 'deploy'))).toEqual(['Caddyfile', 'resident.service']);
  });

  test.each(versions)('the demo and a real server run on Node %s', async (version) => {
    const { command } = await installing;
    const node = condaProgram(`nodejs=${version}`, 'node');
    expect(await run(outside, node, '--version')).toContain(`v${version}.`);
    const launcher = [node, command];

    const running = resident(['demo'], { DATA_DIR }, launcher);
    const demo = await running.ready();
    const page = await (await fetch(demo)).text();
    const script = await fetch(new URL(/<script[^>]+src="([^"]+)"/.exec(page)[1], demo));
    expect(script.headers.get('content-type')).toContain('javascript');
    const maya = await signInAt(demo, '4b@example.com');
    const { key } = await maya.upload(await jpeg());
    expect((await maya.send(filesApi.download, { params: { fileKey: key } })).status).toBe(200);
    expect((await running.stop()).code).toBe(0);

    const settings = await serveSettings();
    const mail = await startMailServer(Number(new URL(settings.SMTP_URL).port), {
      disabledCommands: ['STARTTLS'],
    });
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

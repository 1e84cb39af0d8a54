import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import type { Outbox } from '../demo/outbox';
import { Client } from './client';

type Settings = Record<string, string | undefined>;

interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

interface Running {
  /** The address that it printed. Rejects if it ends first. */
  ready: () => Promise<string>;
  pid: number | undefined;
  ended: Promise<Outcome>;
  stop: (signal?: NodeJS.Signals) => Promise<Outcome>;
}

export const main = join(import.meta.dirname, '../cli/main.ts');
const started: Running[] = [];
const folders: string[] = [];

export function newFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'resident-data-'));
  folders.push(folder);
  return folder;
}

const fromSource = [process.execPath, '--import', 'tsx', main];
export const built = [process.execPath, join(import.meta.dirname, '../../../dist/resident.js')];

/** Starts the real command with these settings and none from the test's own environment. */
export function resident(args: string[], settings: Settings = {}, launcher = fromSource): Running {
  const env = { PORT: '0', DATA_DIR: newFolder(), ...settings };
  const [program = '', ...first] = launcher;
  const child = spawn(program, [...first, ...args], { env });
  const output = { stdout: '', stderr: '' };
  child.stderr.on('data', (chunk: Buffer) => (output.stderr += chunk.toString()));
  const address = new Promise<string>((resolve) => {
    child.stdout.on('data', (chunk: Buffer) => {
      output.stdout += chunk.toString();
      const url = /ready at ([^\s"]+)/.exec(output.stdout)?.[1];
      if (url) resolve(url);
    });
  });
  const ended = once(child, 'close').then(() => ({ code: child.exitCode, ...output }));
  const running: Running = {
    ready: () => Promise.race([address, ended.then(({ stderr }) => assert.fail(`It ended: ${stderr}`))]),
    pid: child.pid,
    ended,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
  started.push(running);
  return running;
}

export async function cleanUpCommands(): Promise<void> {
  await Promise.all(started.splice(0).map((running) => running.stop('SIGKILL')));
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true });
}

export async function demoOutbox(url: string): Promise<Outbox> {
  return (await (await fetch(`${url}/local/outbox`)).json()) as Outbox;
}

/** The demo's workers send other mail meanwhile. */
async function demoCodeMail(url: string, email: string): Promise<string | undefined> {
  const { mail } = await demoOutbox(url);
  return mail.findLast(({ to, subject }) => to === email && subject.includes('sign-in code'))?.text;
}

/** Signs in with the code in the last mail, and acts through the person's first membership. */
export async function signInAt(
  url: string,
  email: string,
  lastMail = (): Promise<string | undefined> => demoCodeMail(url, email),
): Promise<Client> {
  const client = new Client(url);
  await client.call(accountsApi.requestCode, { body: { email } });
  const code = (await lastMail())?.match(/\b\d{6}\b/)?.[0] ?? '';
  client.accessToken = (await client.call(accountsApi.signIn, { body: { email, code } })).accessToken;
  client.membershipId = (await client.call(accountsApi.me)).memberships[0]?.id;
  return client;
}

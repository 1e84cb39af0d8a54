import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { Client } from './client';
import type { World } from './world';

export function newEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Asks for a sign-in code and reads it from the outbox. */
export async function mailedCode(world: World, email: string): Promise<string> {
  await world.anonymous.call(accountsApi.requestCode, { body: { email } });
  const code = world.outbox.mail.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
  assert(code, `No code was mailed to ${email}`);
  return code;
}

/** Signs in as a phone does. */
export async function signIn(world: World, email = newEmail()): Promise<Client & { refreshToken: string }> {
  const body = { email, code: await mailedCode(world, email) };
  const { accessToken, refreshToken } = await world.anonymous.call(accountsApi.signIn, { body });
  assert(refreshToken);
  return Object.assign(new Client(world.url, accessToken), { refreshToken });
}

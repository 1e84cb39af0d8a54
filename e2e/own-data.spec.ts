import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import type { World } from '@resident/server/testing/world';
import { keptOnDevice } from './support/device';
import { test } from './support/fixtures';
import { button, field, openProfile, text } from './support/steps';

async function enterMailedCode(page: Page, world: World, email: string) {
  await button(page, 'Email me a code').click();
  await expect(text(page, `We sent a code to ${email}`)).toBeVisible();
  const mail = world.outbox.mail.findLast(({ to }) => to === email);
  await field(page, 'Code').fill(/code is (\d{6})/.exec(mail?.text ?? '')?.[1] ?? '');
}

test('a resident changes their email, downloads their data and deletes the account @phone', async ({
  world,
  building,
  openAs,
}) => {
  const resident = await building.resident('4B', { name: 'Maya Chen' });
  const email = `maya-${building.id}@example.com`;
  const page = await openAs(resident);
  await openProfile(page);
  await button(page, 'Change email').click();
  await field(page, 'New email').fill(email);
  await enterMailedCode(page, world, email);
  await field(page, 'Code').press('Enter');
  await expect(text(page, `Signed in as ${email}`)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { name: 'Maya Chen', email },
    memberships: [{ unit: '4B' }],
  });

  await button(page, 'Delete account').click();
  await expect(text(page, 'The rent ledger, with your name on your payments')).toBeVisible();
  await enterMailedCode(page, world, email);
  await button(page, 'Delete my account for good').click();
  await expect(text(page, 'Welcome home')).toBeVisible();
  await expect.poll(() => keptOnDevice(page)).not.toContain('Maya');
  expect((await resident.refused(accountsApi.me)).status).toBe(401);
});

test('the deletion page works from its own address, with no sign-in @desk', async ({
  world,
  building,
  page,
}) => {
  const resident = await building.resident('4B');
  await page.goto('/delete-account');
  await expect(text(page, 'Your move-in uploads and answers')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await field(page, 'Email').fill(resident.email);
  await enterMailedCode(page, world, resident.email);
  await button(page, 'Delete my account for good').click();
  await expect(text(page, 'Your account was deleted')).toBeVisible();
  expect((await resident.refused(accountsApi.me)).status).toBe(401);
});

test('a sign-out after a visit to the deletion page leads to sign-in @desk', async ({ building, openAs }) => {
  const page = await openAs(await building.resident('4B'));
  await page.goto('/delete-account');
  await button(page, 'Back').click();
  await openProfile(page);
  await button(page, 'Sign out').click();
  await expect(text(page, 'Welcome home')).toBeVisible();
});

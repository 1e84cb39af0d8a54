import { expect } from '@playwright/test';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { test } from './support/fixtures';
import { button, field, goTo, signIn, text } from './support/steps';

test('a link survives a sign-in that has lapsed', async ({ world, building, openAs }) => {
  const resident = await building.resident('4B');
  const page = await openAs(resident);
  await goTo(page, 'Requests');
  await expect(text(page, 'No requests yet')).toBeVisible();
  await page.context().clearCookies();
  await page.reload();
  await signIn(page, world, resident.email);
  await expect(text(page, 'No requests yet')).toBeVisible();
});

test('a tab waiting at sign-in follows the tab that signs in', async ({ world, building, page }) => {
  const resident = await building.resident('4B', { name: 'Maya Chen' });
  const waiting = await page.context().newPage();
  await waiting.goto(world.url);
  await expect(field(waiting, 'Email')).toBeVisible();
  await page.goto(world.url);
  await signIn(page, world, resident.email);
  await expect(text(waiting, /Good \w+, Maya/)).toBeVisible();
});

test('moving out shows at once, and leaves a way to other residences', async ({ building, openAs }) => {
  const [resident, manager] = [await building.resident('4B'), await building.staff('manager')];
  const page = await openAs(resident);
  await expect(text(page, 'Report a repair')).toBeVisible();
  await manager.call(portfolioApi.endTenancy, { params: { tenancyId: resident.tenancyId } });
  await expect(text(page, /You have moved out/)).toBeVisible();
  await button(page, 'Switch residence or role').click();
  await expect(text(page, 'Choose where to go')).toBeVisible();
});

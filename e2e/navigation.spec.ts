import { expect } from '@playwright/test';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { test } from './support/fixtures';
import { button, field, goTo, openProfile, signIn, text } from './support/steps';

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

test('unsaved changes are not lost to Back or Escape without a question @phone', async ({
  building,
  openAs,
}) => {
  const page = await openAs(await building.resident('4B', { name: 'Maya Chen' }));
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });
  await openProfile(page);
  await field(page, 'Phone (optional)').fill('212 555 0142');
  await page.goBack();
  await question.getByRole('button', { name: 'Keep editing' }).click();
  await expect(field(page, 'Phone (optional)')).toHaveValue('212 555 0142');
  await expect(page).toHaveURL(/profile$/);
  await button(page, 'Back').click();
  await question.getByRole('button', { name: 'Discard' }).click();

  await openProfile(page);
  await expect(field(page, 'Phone (optional)')).toHaveValue('');
  await field(page, 'Phone (optional)').fill('212 555 0142');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/more$/);

  const office = await openAs(await building.staff('manager'));
  await goTo(office, 'Residents');
  await button(office, /^Unit 4B/).click();
  await button(office, 'Edit unit').click();
  const label = office.getByRole('dialog').getByRole('textbox').first();
  await label.fill('4B East');
  await office.keyboard.press('Escape');
  await button(office, 'Keep editing').click();
  await expect(label).toHaveValue('4B East');
  await button(office, 'Close').click();
  await button(office, 'Discard').click();
  await expect(office.getByRole('dialog')).toBeHidden();
});

test('a section with no tab of its own has a way back @phone', async ({ building, openAs }) => {
  const page = await openAs(await building.resident('4B'));
  await goTo(page, 'Packages');
  await expect(text(page, 'No packages waiting')).toBeVisible();
  const address = page.url();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/more$/);
  await page.goto(address);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/more$/);
  await expect(button(page, 'Back')).toBeHidden();
});

test('a tab keeps its place while another is open, and a second press leads back to its start', async ({
  building,
  openAs,
}) => {
  const page = await openAs(await building.resident('4B'));
  await goTo(page, 'Requests');
  await button(page, 'New request').click();
  await expect(page).toHaveURL(/requests\/new$/);
  await goTo(page, 'Updates');
  await expect(page.getByRole('main')).toHaveCount(1);
  await goTo(page, 'Requests');
  await expect(page).toHaveURL(/requests\/new$/);
  await goTo(page, 'Requests');
  await expect(text(page, 'No requests yet')).toBeVisible();
  await expect(page).toHaveURL(/requests$/);
});

import { once } from 'node:events';
import { expect, type Page } from '@playwright/test';
import { MINUTE } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { lifetimes } from '@resident/domain/features/accounts/rules';
import { goOffline, inList, keptOnDevice, savedOnDevice } from './support/device';
import { test } from './support/fixtures';
import { reportRepair } from './support/requests';
import { button, field, goTo, openProfile, signIn, signOut, text } from './support/steps';

async function openSecondTab(first: Page): Promise<Page> {
  const second = await first.context().newPage();
  await second.goto(first.url());
  return second;
}

test('two tabs whose token has expired both stay signed in', async ({ world, building, openAs }) => {
  const resident = await building.resident('4B');
  const first = await openAs(resident);
  const tabs = [first, await openSecondTab(first)];
  for (const tab of tabs) {
    await goTo(tab, 'Requests');
    await expect(text(tab, 'No requests yet')).toBeVisible();
  }

  // Twice, because a mishandled rotation only shows at the next refresh.
  for (const problem of ['The tap drips all night', 'The sink drains slowly']) {
    const refreshes = tabs.map((tab) => tab.waitForResponse('**/auth/refresh'));
    world.travel(lifetimes.accessToken + MINUTE);
    await reportRepair(resident, problem);
    for (const refresh of await Promise.all(refreshes)) expect(refresh.status()).toBe(200);
    for (const tab of tabs) await expect(text(tab, problem)).toBeVisible();
  }
});

test('a refresh that cannot reach the server signs nobody out @installed', async ({
  world,
  building,
  openAs,
}) => {
  const resident = await building.resident('4B');
  await reportRepair(resident, 'The tap drips all night');
  const page = await openAs(resident);
  await savedOnDevice(page, 'The tap drips all night');

  const { server } = world.app;
  world.travel(lifetimes.accessToken + MINUTE);
  server.close().closeAllConnections();
  try {
    const failed = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/auth/refresh'));
    await page.reload();
    await failed;
    await expect(text(page, 'Offline – showing saved data')).toBeVisible();
    await expect(text(page, 'The tap drips all night')).toBeVisible();
  } finally {
    await once(server.listen(Number(new URL(world.url).port), '127.0.0.1'), 'listening');
  }

  await reportRepair(resident, 'The sink drains slowly');
  await expect(text(page, 'The sink drains slowly')).toBeVisible();
});

test('signing out leaves nothing for the next person @installed', async ({ world, building, openAs }) => {
  const first = await building.resident('4B', { name: 'Ada Quill' });
  const next = await building.resident('5A');
  await reportRepair(first, 'The tap drips all night');
  await reportRepair(next, 'The sink drains slowly');
  const traces = new RegExp(`tap drips|Quill|${first.email}|${first.userId}|${first.membershipId}`);

  const page = await openAs(first);
  await savedOnDevice(page, 'The tap drips all night');
  const otherTab = await openSecondTab(page);
  await expect(text(otherTab, 'The tap drips all night')).toBeVisible();
  await signOut(page);
  await expect(field(otherTab, 'Email')).toBeVisible();
  await otherTab.close();
  await expect.poll(() => keptOnDevice(page)).not.toMatch(traces);
  expect(await page.context().cookies()).toEqual([]);

  await signIn(page, world, next.email);
  await goTo(page, 'Requests');
  await expect(button(page, 'New request')).toBeVisible();
  await goOffline(page, inList('The sink drains slowly'));
  await page.reload();
  await expect(text(page, 'The sink drains slowly')).toBeVisible();
  expect(await page.content()).not.toMatch(traces);
  expect(await keptOnDevice(page)).not.toMatch(traces);
});

test('a sign-out while offline reaches the server later, also after a reload @desk', async ({
  building,
  openAs,
}) => {
  const page = await openAs(await building.resident('4B'));
  await openProfile(page);
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.route('**/api/v1/auth/**', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expect.poll(() => keptOnDevice(page)).toContain('unfinished-sign-out');
  expect(await page.context().cookies()).toHaveLength(1);

  await page.reload();
  await page.unrouteAll();
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test("a browser saves a manager's own home, but no staff data @installed", async ({
  world,
  building,
  openAs,
}) => {
  await reportRepair(await building.resident('4B', { name: 'Ada Quill' }), 'The tap drips all night');
  const manager = await building.resident('9A');
  await world.db
    .insertInto('memberships')
    .values({
      buildingId: building.id,
      userId: manager.userId,
      role: 'manager',
      status: 'active',
      createdAt: world.now(),
    })
    .execute();

  const page = await openAs(manager);
  await button(page, /Manager/).click();
  await goTo(page, 'Residents');
  await expect(text(page, 'Ada Quill')).toBeVisible();
  await goTo(page, 'Maintenance');
  await text(page, 'The tap drips all night').click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Ada Quill');

  // Once this later change is saved, everything before it has had its chance.
  await manager.call(accountsApi.saveProfile, { body: { name: 'Saved Last' } });
  await savedOnDevice(page, 'Saved Last');
  expect(await keptOnDevice(page)).not.toMatch(/tap drips|Quill/);
});

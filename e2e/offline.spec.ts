import { expect } from '@playwright/test';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { deliver } from '@resident/server/testing/packages';
import { goOffline, inList, keptOnDevice, savedOnDevice } from './support/device';
import { test } from './support/fixtures';
import { reportRepair } from './support/requests';
import { button, goTo, text } from './support/steps';

test('the app starts offline, twice, with saved data @installed', async ({ building, openAs }) => {
  const resident = await building.resident('4B');
  await reportRepair(resident, 'The tap drips all night');
  const page = await openAs(resident);
  await goTo(page, 'Requests');
  await expect(button(page, 'New request')).toBeEnabled();
  await goOffline(page, inList('The tap drips all night'));

  for (const start of ['first start', 'second start'])
    await test.step(start, async () => {
      await page.reload();
      await expect(text(page, 'Offline – showing saved data')).toBeVisible();
      await expect(text(page, 'The tap drips all night')).toBeVisible();
      await expect(button(page, 'New request')).toBeDisabled();
      await expect(text(page, 'Emergency line: 212 555 0199')).toBeVisible();
    });

  await reportRepair(resident, 'The sink drains slowly');
  await page.context().setOffline(false);
  await expect(text(page, 'The sink drains slowly')).toBeVisible();
  await expect(button(page, 'New request')).toBeEnabled();
});

test('sections that were never opened can be read offline, and stay unread @installed', async ({
  building,
  openAs,
}) => {
  const [resident, manager] = [await building.resident('4B'), await building.staff('manager')];
  const { pickupCode } = await deliver(manager, resident);
  await manager.call(updatesApi.create, {
    body: { category: 'notice', title: 'Water off', body: 'Until noon.', audience: 'building' },
  });
  const page = await openAs(resident);
  await goOffline(page, inList('Until noon'), inList(pickupCode));

  await goTo(page, 'Updates');
  await expect(text(page, 'Until noon.')).toBeVisible();
  await goTo(page, 'Packages');
  await expect(text(page, pickupCode)).toBeVisible();
  expect((await resident.call(updatesApi.list)).items).toMatchObject([{ read: false }]);
});

test("the cached app never answers for the server's own addresses @installed", async ({
  building,
  openAs,
}) => {
  const page = await openAs(await building.resident('4B'));
  await savedOnDevice(page, building.name);
  expect((await page.goto('/any/screen'))?.fromServiceWorker()).toBe(true);
  for (const path of ['/healthz', '/api/v1/openapi.json', '/local/outbox'])
    expect((await page.goto(path))?.headers()['content-type']).toContain('application/json');
  expect(await keptOnDevice(page)).not.toMatch(/"http[^"]*\/(api\/|local\/|healthz)/);
});

test('a stalled database shows saved data with a retry @installed', async ({ world, building, openAs }) => {
  const resident = await building.resident('4B');
  await reportRepair(resident, 'The tap drips all night');
  const page = await openAs(resident);
  await goTo(page, 'Requests');
  await savedOnDevice(page, inList('The tap drips all night'));

  // The embedded database has one connection, so holding it stalls every query.
  const held = await world.services.database.patientPool.connect();
  try {
    await page.reload();
    await expect(text(page, "Couldn't refresh – showing saved data")).toBeVisible();
    await expect(text(page, 'The tap drips all night')).toBeVisible();
    await button(page, 'Try again').click();
  } finally {
    held.release();
  }
  await expect(text(page, "Couldn't refresh")).toBeHidden();
  await expect(text(page, 'The tap drips all night')).toBeVisible();
});

import { expect, type Locator, type Page } from '@playwright/test';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { addDevice } from '@resident/server/testing/notifications';
import { codeOf, deliver } from '@resident/server/testing/packages';
import { audit } from './support/accessibility';
import { codesIn, denyCamera, holdUpToCamera } from './support/camera';
import { goOffline } from './support/device';
import { test } from './support/fixtures';
import { button, field, goTo, text } from './support/steps';

/** As a person or a keyboard-style scanner does: into whatever has the focus, then Enter. */
async function enter(page: Page, words: string) {
  await page.keyboard.type(words);
  await page.keyboard.press('Enter');
}

async function tabTo(page: Page, target: Locator, key = 'Tab') {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 40; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press(key);
  }
  await expect(target).toBeFocused();
}

test('9. a package is logged, the resident is told, and only the code on their screen collects it @phone @installed', async ({
  building,
  openAs,
  world,
}) => {
  const maya = await building.resident('4B', { name: 'Maya Chen' });
  await addDevice(world, maya);
  const [resident, manager] = await Promise.all([openAs(maya), openAs(await building.staff('manager'))]);
  const wasmLoads: string[] = [];
  manager
    .context()
    .on('request', (request) => request.url().endsWith('.wasm') && wasmLoads.push(request.url()));

  await goTo(manager, 'Packages');
  await button(manager, 'Log packages').click();
  await manager.getByRole('radio', { name: 'UPS', exact: true }).click();
  await field(manager, 'Location').fill('Mailroom, shelf C');
  await field(manager, 'Unit, name or barcode').fill('4b');
  await button(manager, /Unit 4B/).click();
  await expect
    .poll(() => world.outbox.push.filter(({ to }) => to === maya.email))
    .toMatchObject([{ title: 'Package arrived', body: 'Pickup at Mailroom, shelf C' }]);

  // The resident has seen only Home, and has no signal in the mailroom.
  await resident.emulateMedia({ colorScheme: 'dark' });
  await goOffline(resident, 'pickupCode');
  await resident.reload();
  await button(resident, /1 package waiting/).click();
  await expect(resident.getByRole('img', { name: 'Pickup code as a QR code' })).toBeVisible();
  await expect(text(resident, 'Offline – showing saved data')).toBeVisible();
  const screenshot = await resident.screenshot();
  const [parcel] = (await maya.call(packagesApi.list)).items;
  expect(await codesIn(screenshot)).toEqual([parcel?.pickupCode]);
  await audit(resident, 'a package');
  await resident.context().setOffline(false);

  await button(manager, 'Back').click();
  await button(manager, 'Hand over').click();
  await denyCamera(manager);
  await button(manager, 'Scan with the camera').click();
  await expect(text(manager, 'Resident may not use the camera')).toBeVisible();
  await button(manager, 'Type it instead').click();
  await expect(field(manager, 'Pickup code')).toBeFocused();
  await enter(manager, '000000');
  await expect(text(manager, 'That pickup code is not right')).toBeVisible();
  expect(wasmLoads).toEqual([]);

  await holdUpToCamera(manager, screenshot);
  await button(manager, 'Scan with the camera').click();
  await button(manager, 'Hand over 1 package').click();
  await expect(text(manager, '1 package handed over to 4B')).toBeVisible();
  expect(new Set(wasmLoads.map((url) => new URL(url).origin))).toEqual(new Set([world.url]));
  await expect(text(resident, /^Collected: Today/)).toBeVisible();

  await resident.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await resident.goto(`/m/${maya.membershipId}/packages`);
  await expect(text(resident, 'arrivals will appear only in the app')).toBeVisible();
});

test('the desk takes a delivery and hands it over with the keyboard alone @desk', async ({
  building,
  openAs,
}) => {
  const maya = await building.resident('4B', { name: 'Maya Chen' });
  await building.resident('5A', { name: 'José Ruiz' });
  await building.resident('7D', { name: 'Wei Park' });
  const incoming = await building.resident('7D', { name: 'Ida Berg', startsOn: '2190-01-01' });
  const desk = await building.staff('desk');
  const page = await openAs(desk);
  const entry = field(page, 'Unit, name or barcode');

  await tabTo(page, page.getByRole('navigation').getByRole('button', { name: /Packages/ }));
  await page.keyboard.press('Enter');
  await tabTo(page, button(page, 'Log packages'));
  await page.keyboard.press('Enter');
  await expect(entry).toBeFocused();
  await tabTo(page, field(page, 'Location'), 'Shift+Tab');
  await enter(page, 'Shelf A');

  // Nothing here waits for the server.
  for (const words of ['1Z84E2A70312345678', '4b', 'jose', 'TBA304817265930', 'maya'])
    await enter(page, words);
  await enter(page, '1Z84E2A70312345678');
  await expect(text(page, 'Scanned twice: this number is already logged for 4B.')).toBeVisible();
  await enter(page, '7d');
  await expect(text(page, 'Choose the household')).toBeVisible();
  await audit(page, 'logging packages');
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(text(page, 'Logged just now (4)')).toBeVisible();

  const { items } = await desk.call(packagesApi.list);
  expect(
    items
      .map(({ unitLabel, carrier, addressee, location }) => [unitLabel, carrier, addressee, location])
      .sort(),
  ).toEqual([
    ['4B', 'Amazon', 'Maya Chen', 'Shelf A'],
    ['4B', 'UPS', null, 'Shelf A'],
    ['5A', 'UPS', 'José Ruiz', 'Shelf A'],
    ['7D', 'UPS', null, 'Shelf A'],
  ]);
  expect((await incoming.call(packagesApi.list)).items).toHaveLength(1);

  await tabTo(page, button(page, 'Back'), 'Shift+Tab');
  await page.keyboard.press('Enter');
  await tabTo(page, button(page, 'Hand over'));
  await page.keyboard.press('Enter');
  await expect(field(page, 'Pickup code')).toBeFocused();
  await enter(page, await codeOf(maya, items.find(({ unitLabel }) => unitLabel === '4B')?.id ?? ''));
  await expect(button(page, 'Hand over 2 packages')).toBeVisible();
  await audit(page, 'handing over');
  await page.keyboard.press('Enter');
  await expect(text(page, '2 packages handed over to 4B')).toBeVisible();
  expect(await desk.call(packagesApi.counts)).toMatchObject({ waiting: 2 });
});

test('a lost reply logs nothing twice; the desk corrects the unit and releases without a code @desk', async ({
  building,
  openAs,
}) => {
  await building.resident('4B');
  const omar = await building.resident('5A', { name: 'Omar Haddad' });
  const desk = await building.staff('desk');
  await deliver(desk, omar);
  const page = await openAs(desk);
  await goTo(page, 'Packages');
  await button(page, 'Log packages').click();
  await page.getByRole('radio', { name: 'DHL' }).click();
  await page
    .context()
    .route('**/packages', (route) => route.fetch().then(() => route.fulfill({ status: 502 })), { times: 1 });
  await field(page, 'Unit, name or barcode').focus();
  await enter(page, '4b');
  await button(page, 'Try again').click();

  await button(page, /4B.*Logged/).click();
  await button(page, 'Correct the unit').click();
  await expect(field(page, 'Right unit or name')).toBeFocused();
  await enter(page, 'omar');
  await expect(text(page, 'Moved to 5A')).toBeVisible();
  await button(page, 'Release without a code').click();
  await field(page, 'Who is taking it?').fill('Omar Haddad');
  await field(page, 'Reason').fill('Showed ID');
  await page.getByRole('switch', { name: "Also the household's other package" }).click();
  await button(page, 'Release').click();
  await expect(text(page, 'Released to Omar Haddad without a code')).toBeVisible();
  expect((await desk.call(packagesApi.list)).items).toMatchObject([
    { unitLabel: '5A', status: 'collected' },
    { unitLabel: '5A', status: 'collected' },
  ]);
});

import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { addAmenity, dayAhead } from '@resident/server/testing/amenities';
import { addAdminPerson } from '@resident/server/testing/people';
import { test } from './support/fixtures';
import { button, field, goTo, text } from './support/steps';

async function openInTwoDays(page: Page, amenity: RegExp): Promise<void> {
  await goTo(page, 'Amenities');
  await button(page, amenity).click();
  await page.getByRole('radio').nth(2).click();
}

const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('10. Booking race: one is confirmed and the other sees "Slot just filled"', async ({
  building,
  openAs,
}) => {
  await addAmenity(await building.staff('manager'), { closeTime: '10:00' });
  const pages = [await openAs(await building.resident('4B')), await openAs(await building.resident('5A'))];
  for (const page of pages) {
    await openInTwoDays(page, /^Rooftop/);
    await button(page, /^9:00–10:00\sAM, Open$/).click();
  }
  await Promise.all(pages.map((page) => button(page, 'Confirm booking').click()));
  for (const page of pages) await expect(text(page, /^(Confirmed|Slot just filled)$/)).toBeVisible();
  const lost = await Promise.all(pages.map((page) => text(page, 'Slot just filled').isVisible()));
  expect(lost.toSorted()).toEqual([false, true]);
  const [winner, loser] = [pages[lost.indexOf(false)], pages[lost.indexOf(true)]];
  await button(loser, 'Choose another time').click();
  await expect(button(loser, /Full$/)).toBeDisabled();

  const [download] = await Promise.all([
    winner.waitForEvent('download'),
    button(winner, 'Add to calendar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Rooftop');
  await button(winner, 'Cancel booking').click();
  await inSheet(winner, 'Cancel booking').click();
  await expect(text(winner, /^Canceled$/)).toBeVisible();
  await expect(button(loser, /Open$/)).toBeEnabled();
});

test('11. Hidden amenities: no entry while there are none, or the setting is off', async ({
  world,
  building,
  openAs,
}) => {
  const page = await openAs(await building.resident('4B'));
  const entry = text(page, /^Amenities$/);
  await goTo(page, 'More');
  await expect(button(page, /Profile/)).toBeVisible();
  await expect(entry).toBeHidden();
  await addAmenity(await building.staff('manager'));
  await expect(entry).toBeVisible();

  const { id: buildingId, name, timezone } = building;
  const admin = await addAdminPerson(world);
  await admin.call(adminApi.saveBuilding, {
    params: { buildingId },
    body: { name, timezone, hasAmenities: false },
  });
  await expect(entry).toBeHidden();
  await expect(button(page, /Profile/)).toBeVisible();
});

test('a manager adds an amenity, books it for a resident, changes it and cancels @desk', async ({
  building,
  openAs,
}) => {
  const resident = await building.resident('4B', { name: 'Maya Chen' });
  const page = await openAs(await building.staff('manager'));
  await goTo(page, 'Amenities');
  await button(page, 'Add amenity').click();
  await field(page, 'Name').fill('Lounge');
  await button(page, 'Add amenity').click();
  await page.getByRole('radio').nth(2).click();
  for (const slot of [/^9:00–10:00\sAM/, /^10:00–11:00\sAM/]) {
    await button(page, slot).click();
    await field(page, 'Home').fill('4b');
    await button(page, /Maya Chen/).click();
    await page.getByRole('radio', { name: 'Maya Chen' }).click();
    await button(page, 'Confirm booking').click();
    await expect(text(page, '4B · Maya Chen')).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Edit').click();
  await page.getByLabel('Opens', { exact: true }).fill('10:00');
  await button(page, 'Save').click();
  await expect(text(page, 'This affects 1 booking')).toBeVisible();
  await button(page, 'Save and keep them').click();

  await button(page, 'Add closure').click();
  await page.getByLabel('First day', { exact: true }).fill(dayAhead(building, 2));
  await page.getByRole('switch', { name: 'Whole days' }).click();
  await field(page, 'Reason').fill('Painting');
  await button(page, 'Save closure').click();
  await button(page, 'Save and cancel them').click();
  await expect(text(page, /^Closed .*: Painting$/)).toBeVisible();
  // The live hint can bring the closure before the answer closes its sheet.
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Back').click();
  for (let day = 0; day < 2; day++) await button(page, 'Next day').click();
  await button(page, /^9:00–10:00\sAM.*Maya Chen/).click();
  await button(page, 'Cancel booking').click();
  await inSheet(page, 'Cancel booking').click();
  await expect(text(page, 'This is required')).toBeVisible();
  await field(page, 'Reason').fill('Private event');
  await inSheet(page, 'Cancel booking').click();
  await expect(text(page, 'Reason: Private event')).toBeVisible();
  const { items } = await resident.call(amenitiesApi.bookings, { query: { period: 'earlier' } });
  expect(items.map(({ cancelReason }) => cancelReason)).toEqual(['Painting', 'Private event']);
});

import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { deliver } from '@resident/server/testing/packages';
import { advance, report } from '@resident/server/testing/maintenance';
import { audit } from './support/accessibility';
import { test } from './support/fixtures';
import { button, goTo, text } from './support/steps';

test("a manager's round: Today, its lists, search by keyboard and the audit log @desk", async ({
  building,
  openAs,
}) => {
  const [manager, desk] = [await building.staff('manager'), await building.staff('desk', 'Theo Desk')];
  const jose = await building.resident('4B', { name: 'José Núñez' });
  const ada = await building.resident('12C', { name: 'Ada Quill' });
  await advance(manager, await report(jose, { description: 'The blind is stuck.' }), 'resolved');
  const parcel = await deliver(desk, ada, { trackingRef: '1Z999AA10123456784' });
  const page = await openAs(manager);
  await expect(text(page, 'Nothing is waiting for you')).toBeVisible();

  await test.step('a figure arrives live, and leads to a list that keeps its state and exports it', async () => {
    await report(jose, { description: 'The tap drips.' });
    await report(ada, { description: '=No heat at all.', urgent: true });
    await expect(button(page, /No heat at all/)).toBeVisible();
    await audit(page, 'today');
    await button(page, '2 requests to assign').click();
    await expect(page.getByRole('radio', { name: 'Unassigned 2' })).toBeChecked();
    await button(page, 'Sort and dates').click();
    await page.getByRole('radio', { name: 'Unit' }).click();
    await button(page, 'Done').click();
    await expect(page).toHaveURL(/sort=unit/);
    await page.reload();
    await expect(button(page, /^(4B|12C)/)).toHaveText([/^4B.*drips/, /^12C.*No heat/]);

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /Updated\r\n1002,4B,.*\r\n1003,12C,.*,'=No heat at all\.,.*\r\n$/,
    );
  });

  await test.step("a chart's bar shows its requests, and the next figure leaves none of that filter behind", async () => {
    await goTo(page, 'Today');
    await button(page, /: 1 resolved/).click();
    await expect(button(page, /^(4B|12C)/)).toHaveText([/blind is stuck/]);
    await goTo(page, 'Today');
    await button(page, /^Open requests/).click();
    await expect(page).toHaveURL(/maintenance\?status=open$/);
  });

  await test.step('the shortcut works from inside a field, and Enter opens the best match', async () => {
    const search = page.getByRole('searchbox', { name: 'Search this building' });
    await page.getByRole('searchbox').click();
    await page.keyboard.press('Control+k');
    await expect(search).toBeFocused();
    await page.keyboard.type('nunez');
    await expect(button(page, /José Núñez/)).toBeVisible();
    await audit(page, 'search');
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL(new RegExp(`residents/${jose.unitId}`));

    await page.keyboard.press('Control+k');
    await expect(search).toBeFocused();
    await page.keyboard.type('1Z999AA10123456784\n');
    await expect(page).toHaveURL(new RegExp(`package-desk/${parcel.id}`));
  });

  await test.step('a release without a code reaches the open audit log', async () => {
    await goTo(page, 'Audit log');
    await expect(text(page, 'No entries here')).toBeVisible();
    await desk.call(packagesApi.release, {
      params: parcel.params,
      body: { name: 'Her aunt', reason: 'Showed ID' },
    });
    await expect(
      button(page, /Theo Desk.*Released a package without a code.*12C.*Her aunt.*Showed ID/),
    ).toBeVisible();
    await audit(page, 'audit log');
  });
});

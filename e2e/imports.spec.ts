import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { button, goTo, text } from './support/steps';

async function choose(page: Page, label: string, name: string, content: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a manager imports residents, then their charges, and undoes those', async ({
  world,
  building,
  openAs,
}) => {
  const page = await openAs(await building.staff('manager'));
  const radio = (name: RegExp) => page.getByRole('radio', { name });
  const statuses = async () =>
    (
      await world.db.selectFrom('charges').select('status').where('buildingId', '=', building.id).execute()
    ).map(({ status }) => status);

  await goTo(page, 'Import');
  await radio(/^Residents/).click();
  await choose(
    page,
    'Choose a file',
    'roster.csv',
    'Unit,Name,Email\n4B,Maya Chen,maya@example.com\n5A,Sam Reyes,',
  );
  await expect(text(page, '2 units, 2 households, 2 invites')).toBeVisible();
  await button(page, 'Import residents').click();
  await expect(text(page, 'Earlier imports')).toBeVisible();
  await expect(text(page, 'roster.csv')).toBeVisible();

  const march = 'Unit;Betrag fällig;Due\n4B;1.500,00;01.03.2099\n5A;1.024,10;01.03.2099';
  await radio(/^Charges/).click();
  await choose(page, 'Choose a file', 'march.csv', march.replace('5A', '41B'));
  await expect(text(page, 'No column was recognized as Amount')).toBeVisible();
  await button(page, 'Columns').click();
  await button(page, /^Amount/).click();
  await radio(/Betrag fällig/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(text(page, 'has no unit “41B”')).toBeVisible();
  await expect(button(page, 'Import charges')).toBeDisabled();

  await choose(page, 'Choose another file', 'march.csv', march);
  await expect(text(page, 'Answer the question to go on.')).toBeVisible();
  await radio(/Day first: Mar 1, 2099/).click();
  await expect(text(page, '2 charges · $2,524.10')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await button(page, 'Import charges').click();
  await expect.poll(statuses).toEqual(['due', 'due']);

  await button(page, 'Undo import').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo import' }).click();
  await expect(text(page, /^Undone$/)).toBeVisible();
  expect(await statuses()).toEqual(['void', 'void']);
});

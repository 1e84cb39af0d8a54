import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { moveInApi } from '@resident/domain/features/move-in/contract';
import { jpeg, pdf } from '@resident/server/testing/images';
import { addStep, submitStep } from '@resident/server/testing/move-in';
import { test } from './support/fixtures';
import { button, field, goTo, text } from './support/steps';

test('2. Move-in gating: step 2 opens once step 1 is submitted @phone', async ({ building, openAs }) => {
  const manager = await building.staff('manager');
  await addStep(manager, 'acknowledge', { title: 'House rules', body: 'No parties after ten.' });
  await addStep(manager, 'upload', { title: 'Insurance' });
  const page = await openAs(await building.resident('4B'));
  await button(page, /Finish moving in/).click();

  await button(page, /^Insurance/).click();
  await expect(page.getByRole('status').filter({ hasText: 'First submit “House rules”' })).toBeVisible();
  await expect(button(page, 'Submit')).toHaveCount(0);
  await button(page, 'Back').click();

  await button(page, /^House rules/).click();
  await expect(button(page, 'Submit')).toBeDisabled();
  await page.getByRole('switch', { name: 'I have read this and agree' }).click();
  await button(page, 'Submit').click();
  await expect(button(page, /^House rules.*In review/)).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await button(page, /^Insurance/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Add|Attach)/).click();
  await (await chooser).setFiles({ name: 'policy.pdf', mimeType: 'application/pdf', buffer: pdf });
  await expect(text(page, /^PDF/)).toBeVisible();
  await button(page, 'Submit').click();
  await expect(text(page, 'The office is reviewing what you sent')).toBeVisible();
});

test('3. Move-in completion: the last approval takes the card off Home @desk', async ({
  building,
  openAs,
}) => {
  const [manager, resident] = [await building.staff('manager'), await building.resident('4B')];
  const photo = await addStep(manager, 'upload', { title: 'Photo ID' });
  const contact = await addStep(manager, 'info', { title: 'Contact' });
  await submitStep(resident, photo, { fileKey: (await resident.upload(await jpeg(), 'id.jpg')).key });
  await submitStep(resident, contact, { value: 'My sister' });
  const [page, office] = await Promise.all([openAs(resident), openAs(manager)]);
  await expect(button(page, /Finish moving in.*0 of 2/)).toBeVisible();

  await goTo(office, 'Move-ins');
  await button(office, /^4B/).click();
  const review = office.getByRole('group', { name: 'Photo ID' });
  await expect(review.getByRole('button', { name: 'id.jpg' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  expect((await new AxeBuilder({ page: office }).analyze()).violations).toEqual([]);
  await review.getByRole('button', { name: 'Approve' }).click();
  await office.getByRole('group', { name: 'Contact' }).getByRole('button', { name: 'Reject' }).click();
  await field(office, 'Reason').fill('Add her number');
  await button(office, 'Send back').click();

  await button(page, /1 of 2.*Needs another look: Contact/).click();
  await button(page, /Add her number/).click();
  await expect(field(page, 'Your answer')).toHaveValue('My sister');
  await field(page, 'Your answer').fill('My sister, 212 555 0177');
  await button(page, 'Submit').click();
  await expect(text(office, 'My sister, 212 555 0177')).toBeVisible();
  await goTo(page, 'Home');
  await expect(button(page, /Finish moving in/)).toBeVisible();
  await button(office, 'Approve').click();
  await expect(button(page, /Finish moving in/)).toHaveCount(0);
  await expect(text(office, 'Nothing to review')).toBeVisible();
});

test('a manager starts from the starter list, reorders it and offers times @desk', async ({
  world,
  building,
  openAs,
}) => {
  const manager = await building.staff('manager');
  const office = await openAs(manager);
  await goTo(office, 'Move-ins');
  await button(office, 'Edit steps').click();
  await button(office, 'Use the starter list').click();
  await button(office, 'Move Add an emergency contact up').click();
  await expect(button(office, 'Move Add an emergency contact up')).toBeDisabled();

  await button(office, 'Add a step').click();
  await office.getByRole('radio', { name: /^Pick a time/ }).click();
  await field(office, 'Title').fill('Collect your keys');
  await button(office, 'Save').click();
  await button(office, 'Add times').click();
  await office.getByLabel('First day').fill(addDays(dateIn(building.timezone, world.now()), 1));
  await button(office, 'Offer these times').click();
  await expect(text(office, /^Tomorrow, 9:00.AM – 12:00.PM/)).toBeVisible();
  const titles = (await manager.call(moveInApi.steps)).items.map(({ title }) => title);
  expect([titles[0], titles.at(-1)]).toEqual(['Add an emergency contact', 'Collect your keys']);
});

import { expect } from '@playwright/test';
import { dateIn } from '@resident/domain/core/calendar';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { jpeg } from '@resident/server/testing/images';
import { addDevice } from '@resident/server/testing/notifications';
import { addPerson } from '@resident/server/testing/people';
import { test } from './support/fixtures';
import { reportRepair } from './support/requests';
import { button, field, goTo, text } from './support/steps';

test('1. Invite code: it opens Home for that unit, and only once', async ({ world, building, openAs }) => {
  const manager = await building.staff('manager');
  const tenancy = await manager.call(portfolioApi.startTenancy, {
    body: { unitId: await building.unit('7C'), startsOn: dateIn(building.timezone, world.now()) },
  });
  const { inviteCode } = await manager.call(portfolioApi.invite, {
    params: { tenancyId: tenancy.id },
    body: {},
  });

  const page = await openAs({ email: `new-${building.id}@example.com` });
  await field(page, 'Full name').fill('Nora Field');
  await button(page, 'Continue').click();
  await expect(text(page, 'No residence linked – ask your manager for an invite code')).toBeVisible();
  await field(page, 'Invite code').fill(` ${inviteCode.toLowerCase()}`);
  await button(page, 'Join').click();
  await expect(page.getByRole('heading', { name: /^Good \w+, Nora$/ })).toBeVisible();
  await expect(text(page, new RegExp(`${building.name}.*7C|7C.*${building.name}`))).toBeVisible();

  const latecomer = await openAs(await addPerson(world));
  await field(latecomer, 'Invite code').fill(inviteCode);
  await button(latecomer, 'Join').click();
  await expect(text(latecomer, 'Code not valid')).toBeVisible();
});

test('5. Request validation and tracking: both sides follow it live', async ({ building, world, openAs }) => {
  const resident = await building.resident('4B');
  await addDevice(world, resident);
  const office = await openAs(await building.staff('manager'));
  await goTo(office, 'Maintenance');
  await expect(text(office, 'No requests here')).toBeVisible();

  const page = await openAs(resident);
  await goTo(page, 'Requests');
  await button(page, 'New request').click();
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await field(page, 'Where is it?').fill('Kitchen');
  await field(page, 'What is wrong?').fill('Drips');
  await button(page, 'Send request').click();
  await expect(text(page, 'Enter at least 10 characters')).toBeVisible();
  expect((await resident.call(maintenanceApi.list)).items).toEqual([]);

  await field(page, 'What is wrong?').fill('The tap drips all night');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles({ name: 'tap.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
  await expect(button(page, 'Remove Photo 1')).toBeVisible();
  await button(page, 'Send request').click();
  const timeline = page.getByRole('list', { name: 'Timeline' });
  await expect(timeline.getByRole('listitem')).toHaveText([/^Submitted/]);

  await text(office, 'The tap drips all night').click();
  for (const side of [page, office])
    await expect(button(side, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await button(office, 'Start work').click();
  await expect(timeline.getByRole('listitem')).toHaveText([/^Submitted/, /^In progress/]);
  await expect
    .poll(() => world.outbox.push.filter(({ to }) => to === resident.email))
    .toMatchObject([{ type: 'request', title: 'Request 1001: In progress' }]);

  await field(page, 'Add a comment').fill('It is getting worse');
  await button(page, 'Send').click();
  await expect(office.getByRole('list', { name: 'Timeline' })).toContainText('It is getting worse');
});

test('6. Cancel limit: a request in progress has no cancel option', async ({ building, openAs }) => {
  const resident = await building.resident('4B');
  const manager = await building.staff('manager');
  const { id: requestId } = await reportRepair(resident, 'The sink drains slowly');
  const page = await openAs(resident);
  await text(page, 'The sink drains slowly').click();
  await expect(button(page, 'Cancel request')).toBeVisible();

  await manager.call(maintenanceApi.setStatus, { params: { requestId }, body: { status: 'in_progress' } });
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('In progress');
  await expect(button(page, 'Cancel request')).toHaveCount(0);
});

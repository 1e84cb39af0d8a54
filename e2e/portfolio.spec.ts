import { expect, type Page } from '@playwright/test';
import { turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import { addAdminPerson } from '@resident/server/testing/people';
import { test } from './support/fixtures';
import { reportRepair } from './support/requests';
import { button, field, goTo, inSheet, text } from './support/steps';

async function confirm(page: Page, name: string): Promise<void> {
  await button(page, name).click();
  await inSheet(page, name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openUnit(page: Page, label: string): Promise<void> {
  await goTo(page, 'Residents');
  await button(page, new RegExp(`^Unit ${label}`)).click();
}

test('an admin adds a building, its units and its staff', async ({ world, building, openAs }) => {
  const page = await openAs(await addAdminPerson(world));
  const name = `Cedar ${building.name}`;
  await page.goto('/admin/buildings');
  await button(page, 'Add a building').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Time zone').fill('Chicago');
  await button(page, 'Add building').click();
  await expect(field(page, 'Time zone')).toHaveAccessibleDescription(/Enter a time zone/);
  await field(page, 'Time zone').fill('america/chicago');
  await button(page, 'Add building').click();
  await expect(text(page, /^America\/Chicago$/)).toBeVisible();

  await button(page, 'Add units').click();
  await field(page, 'To floor').fill('3');
  await field(page, 'Doors on each floor').fill('D-A');
  await inSheet(page, 'Add units').click();
  await expect(field(page, 'Doors on each floor')).toHaveAccessibleDescription(/like A-J or 1-12/);
  await field(page, 'Doors on each floor').fill('a-d');
  await expect(text(page, '12 units, from 1A to 3D')).toBeVisible();
  await inSheet(page, 'Add units').click();
  await expect(text(page, /^12 units$/)).toBeVisible();

  const email = `desk-${building.id}@example.com`;
  await button(page, 'Add staff').click();
  await field(page, 'Email').fill(email);
  await page.getByRole('radio', { name: /Front desk/ }).press('Space');
  await inSheet(page, 'Add staff').click();
  await expect(text(page, email)).toBeVisible();
  await expect
    .poll(() => world.outbox.mail.find(({ to }) => to === email)?.text)
    .toContain(`${name} (Front desk)`);
  await confirm(page, `Remove ${email}`);
  await expect(text(page, email)).toBeHidden();

  await button(page, 'Edit').click();
  await field(page, 'Address').fill('9 Cedar Row');
  await button(page, 'Save').click();
  await expect(text(page, /^9 Cedar Row$/)).toBeVisible();
});

test('a manager starts a tenancy, invites someone and revokes it', async ({ world, building, openAs }) => {
  await building.unit('7C');
  const page = await openAs(await building.staff('manager'));
  await openUnit(page, '7C');
  await button(page, 'Start a tenancy').click();
  await page.getByLabel('Lease ends on').fill('2001-01-01');
  await inSheet(page, 'Start tenancy').click();
  await expect(page.getByLabel('Lease ends on')).toHaveAccessibleDescription(/cannot end before/);
  await page.getByLabel('Lease ends on').fill('');
  await inSheet(page, 'Start tenancy').click();
  await expect(text(page, 'Nobody invited yet')).toBeVisible();

  const email = `ada-${building.id}@example.com`;
  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill('Ada Quill');
  await field(page, 'Email').fill(email);
  await inSheet(page, 'Create invite').click();
  const mails = (): string[] => world.outbox.mail.filter(({ to }) => to === email).map((mail) => mail.text);
  await expect.poll(() => mails().length).toBe(1);
  const code = /invite code is (\w{8})/.exec(mails().join())?.[1] ?? 'no code was mailed';
  await expect(text(page, code)).toBeVisible();

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/join?code=${code}`);
  await button(page, 'Resend').click();
  await expect.poll(() => mails().length).toBe(2);
  await confirm(page, 'Revoke');
  await expect(text(page, code)).toBeHidden();
});

test('a manager removes one person, takes back a move-out, transfers the household and retires the unit', async ({
  building,
  openAs,
}) => {
  await building.unit('7C');
  const [ada, manager] = [
    await building.resident('4B', { name: 'Ada Quill' }),
    await building.staff('manager'),
  ];
  await building.roommate(ada, 'Ben Marsh');
  const page = await openAs(manager);
  await openUnit(page, '4B');

  await button(page, 'Remove Ben Marsh').click();
  await expect(page.getByRole('dialog', { name: 'Remove Ben Marsh from this household?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Remove Ben Marsh')).toBeFocused();

  await confirm(page, 'Remove Ben Marsh');
  await expect(text(page, 'Ben Marsh')).toBeHidden();
  await button(page, 'Schedule move-out').click();
  await button(page, 'Move out now').click();
  await page
    .getByRole('dialog', { name: 'Move this household out now?' })
    .getByRole('button', { name: 'Move out now' })
    .click();
  await expect(text(page, /^Moved out$/)).toBeVisible();
  await expect(button(page, 'Start a tenancy')).toBeVisible();

  await button(page, 'Correct move-out').click();
  await page.getByLabel('Last day').fill('2099-01-31');
  await inSheet(page, 'Save').click();
  await expect(text(page, 'Leaving Jan 31, 2099')).toBeVisible();
  await button(page, 'Change move-out').click();
  await button(page, 'Cancel move-out').click();
  await page
    .getByRole('dialog', { name: 'Let this household stay?' })
    .getByRole('button', { name: 'Cancel move-out' })
    .click();

  const hers = await openAs(ada);
  await expect(text(hers, 'Report a repair')).toBeVisible();
  await button(page, 'Transfer').click();
  await field(page, 'New unit').fill('7C');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Unit 7C/ })
    .click();
  await inSheet(page, 'Transfer household').click();
  await expect(page.getByRole('heading', { name: 'Unit 7C' })).toBeVisible();
  await expect(text(page, 'No monthly rent is set')).toBeVisible();
  await page.goto(`/m/${manager.membershipId}/residents/${ada.unitId}`);
  await expect(button(page, 'Transferred to unit 7C')).toBeVisible();
  await button(hers, /^Go to .* 7C$/).click();
  await expect(text(hers, 'Report a repair')).toBeVisible();
  await button(page, 'Edit unit').click();
  await field(page, 'Name').fill('7c');
  await inSheet(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription('Another unit has this name.');
  await button(page, 'Retire unit').click();
  await page
    .getByRole('dialog', { name: 'Retire this unit?' })
    .getByRole('button', { name: 'Retire unit' })
    .click();
  await expect(button(page, 'Put back in use')).toBeVisible();
});

test("a repair loses its leave to enter with its household, and the next one's tenancy can be called off", async ({
  building,
  openAs,
}) => {
  const [ada, manager] = [await building.resident('4B'), await building.staff('manager')];
  const { id } = await reportRepair(ada, 'The kitchen tap leaks');
  await building.resident('4B', { name: 'Noor Haddad', startsOn: '2099-01-01' });
  const page = await openAs(manager);
  await page.goto(`/m/${manager.membershipId}/maintenance/${id}`);
  await expect(text(page, 'Entry permitted')).toBeVisible();
  await manager.call(turnoverApi.endTenancy, { params: { tenancyId: ada.tenancyId } });
  await expect(text(page, 'This household has moved out')).toBeVisible();
  await expect(text(page, 'Entry permitted')).toBeHidden();

  await button(page, 'Open unit 4B').click();
  await confirm(page, 'Call off tenancy');
  await expect(button(page, 'Start a tenancy')).toBeVisible();
});

test('the desk finds a resident and can change nothing', async ({ building, openAs }) => {
  const ada = await building.resident('4B', { name: 'Ada Quill' });
  await building.resident('5A', { name: 'Ben Marsh' });
  const page = await openAs(await building.staff('desk'));
  await goTo(page, 'Residents');
  await expect(button(page, /^Unit 5A/)).toBeVisible();
  await page.getByRole('searchbox').pressSequentially('quill');
  await expect(button(page, /^Unit 5A/)).toBeHidden();
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('quill');

  await button(page, /^Unit 4B/).click();
  await expect(text(page, ada.email)).toBeVisible();
  await expect(button(page, /Invite|Remove|tenancy|move-out|Edit|Balance|document/)).toHaveCount(0);
});

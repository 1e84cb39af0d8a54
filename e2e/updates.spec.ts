import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { goOffline, inList } from './support/device';
import { test } from './support/fixtures';
import { button, field, goTo, text } from './support/steps';

test('4. Unit targeting: 4B sees its notice and gets a push, and 5A does not', async ({
  world,
  building,
  openAs,
}) => {
  const [resident, neighbour] = [await building.resident('4B'), await building.resident('5A')];
  for (const { sessionId } of [resident, neighbour]) {
    await world.db
      .insertInto('devices')
      .values({ sessionId, platform: 'ios', token: sessionId, registeredAt: world.now() })
      .execute();
  }
  const [office, page, upstairs] = await Promise.all([
    openAs(await building.staff('manager')),
    openAs(resident),
    openAs(neighbour),
  ]);
  await goTo(page, 'Updates');
  await expect(text(page, 'No updates yet')).toBeVisible();

  await goTo(office, 'Updates');
  await button(office, 'Post an update').click();
  await office.getByRole('radio', { name: 'Whole building' }).click();
  await expect(text(office, 'Reaches 2 homes')).toBeVisible();
  await office.getByRole('radio', { name: 'Chosen units' }).click();
  await field(office, 'Title').fill('Leak above you');
  await field(office, 'Message').fill('<b>Move</b> your things.\nSee https://example.com/leaks.');
  const chooser = office.waitForEvent('filechooser');
  await button(office, 'Add photo or PDF').click();
  const pdf = Buffer.from('%PDF-1.4\n%%EOF\n');
  await (await chooser).setFiles({ name: 'plan.pdf', mimeType: 'application/pdf', buffer: pdf });
  await office.getByRole('switch', { name: 'Urgent' }).click();
  await office.getByRole('switch', { name: 'Has a date and time' }).click();
  const window = {
    'Start date': '2190-01-12',
    'Start time': '09:00',
    'End date': '2190-01-12',
    'End time': '12:00',
  };
  for (const [label, value] of Object.entries(window)) await office.getByLabel(label).fill(value);
  await button(office, 'Publish').click();
  await expect(text(office, 'Choose at least one unit.')).toBeVisible();
  await field(office, 'Units').fill('4b');
  await button(office, /^Unit 4B/).click();
  await expect(text(office, 'Reaches 1 home')).toBeVisible();
  await button(office, 'Publish').click();
  await expect(text(office, '0 of 1 home has confirmed')).toBeVisible();

  await text(page, 'Leak above you').click();
  await expect(page.getByRole('link', { name: 'https://example.com/leaks' })).toHaveAttribute(
    'href',
    'https://example.com/leaks',
  );
  expect(await page.getByRole('main').innerText()).toContain('<b>Move</b> your things.\nSee');
  async function downloadBy(name: string | RegExp) {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFile(await download.path(), 'utf8');
  }
  expect(await downloadBy(/^plan\.pdf/)).toBe(pdf.toString());
  expect(await downloadBy('Add to calendar')).toContain('DTSTART:21900112T140000Z');
  await button(page, "I've seen this").click();
  await expect(text(office, '1 of 1 home has confirmed')).toBeVisible();
  await office.goto(office.url().replace(/\/posts.*/, '/posts'));
  await button(office, /^Leak above you.*Chosen units/).click();

  const pushesTo = ({ email }: { email: string }) => world.outbox.push.filter(({ to }) => to === email);
  await expect
    .poll(() => pushesTo(resident))
    .toMatchObject([{ type: 'post', title: 'Urgent: Leak above you' }]);
  expect(pushesTo(neighbour)).toEqual([]);
  await goTo(upstairs, 'Updates');
  await expect(text(upstairs, 'No updates yet')).toBeVisible();

  await button(office, 'Edit').click();
  await field(office, 'Title').fill('Leak fixed');
  await button(office, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Leak fixed' })).toBeVisible();
  await expect(text(page, /9:00\sAM – 12:00\sPM/)).toBeVisible();
  await button(office, 'Withdraw').click();
  await office.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(text(page, "We couldn't find that")).toBeVisible();
});

test('12. Offline: saved posts show, also after two restarts, and New request is disabled @phone @installed', async ({
  building,
  openAs,
}) => {
  const resident = await building.resident('4B');
  const manager = await building.staff('manager');
  const body = {
    category: 'notice',
    title: 'Lift service',
    body: 'Take the stairs.',
    audience: 'building',
  } as const;
  const { id: postId } = await manager.call(updatesApi.create, { body });
  const page = await openAs(resident);
  await goTo(page, 'Updates');
  await expect(text(page, 'Take the stairs.')).toBeVisible();
  await goOffline(page, inList('Lift service'));

  for (const restarts of [0, 1, 2])
    await test.step(`after ${restarts} restarts`, async () => {
      if (restarts > 0) await page.reload();
      await goTo(page, 'Requests');
      await expect(button(page, 'New request')).toBeDisabled();
      await goTo(page, 'Updates');
      await expect(text(page, 'Offline – showing saved data')).toBeVisible();
      await expect(button(page, /^Lift service/)).toBeVisible();
    });

  await button(page, /^Lift service/).click();
  await expect(page.getByRole('heading', { name: 'Lift service' })).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await resident.call(updatesApi.get, { params: { postId } })).read)
    .toBe(true);
});

import { expect, type Page } from '@playwright/test';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { tell } from '@resident/server/testing/notifications';
import { addBuilding } from '@resident/server/testing/people';
import { savedOnDevice } from './support/device';
import { test } from './support/fixtures';
import { reportRepair } from './support/requests';
import { button, openProfile, signIn, text } from './support/steps';

/** Hands the service worker a push, as the browser's push service would. */
async function deliverPush(page: Page, payload: object): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const registered = new Promise<string>((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    }),
  );
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: new URL(page.url()).origin,
    registrationId: await registered,
    data: JSON.stringify(payload),
  });
}

test('the bell, the inbox, the link in an email and the settings @phone @installed', async ({
  building,
  world,
  page,
}) => {
  const [resident, manager] = [await building.resident('4B'), await building.staff('manager')];
  const { id: requestId } = await reportRepair(resident, 'The sink drains slowly');
  await manager.call(maintenanceApi.comment, {
    params: { requestId },
    body: { text: 'We will come at ten' },
  });
  const mail = () => world.outbox.mail.find(({ to }) => to === resident.email);
  await expect.poll(mail).toBeDefined();

  await page.goto(/Resident: (\S+)/.exec(mail()?.text ?? '')?.[1] ?? '');
  await signIn(page, world, resident.email);
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('We will come at ten');

  await page.getByRole('navigation').getByText('Home').click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  await expect.poll(async () => (await resident.call(notificationsApi.unread)).count).toBe(0);
  await manager.call(maintenanceApi.comment, { params: { requestId }, body: { text: 'Make that eleven' } });
  await tell(building);
  await button(page, 'Notifications, 2 unread').click();
  await text(page, 'Make that eleven').click();
  await expect(page).toHaveURL(new RegExp(`/requests/${requestId}$`));
  await page.getByRole('navigation').getByText('Home').click();
  await button(page, 'Notifications, 1 unread').click();
  await button(page, 'Mark all as read').click();
  await expect(button(page, 'Mark all as read')).toBeHidden();

  await savedOnDevice(page);
  const link = await page.context().newPage();
  await link.goto(mail()?.unsubscribeUrl ?? '');
  await button(link, 'Unsubscribe').click();
  await expect(text(link, 'You will get no more emails')).toBeVisible();
  await link.close();

  await openProfile(page);
  await button(page, /^Notification settings/).click();
  const repairs = page.getByRole('group', { name: 'Repair requests' });
  await expect(repairs.getByRole('switch', { name: 'Email' })).not.toBeChecked();
  await repairs.getByRole('switch', { name: 'Push' }).click();
  await expect.poll(async () => (await resident.call(notificationsApi.preferences)).off).toHaveLength(2);
});

test('a push is shown, and a tap on it opens its item in the other residence @desk @installed', async ({
  building,
  world,
  openAs,
}) => {
  const resident = await building.resident('4B');
  const tenant = await (await addBuilding(world)).resident('7C');
  const { id } = await reportRepair(tenant, 'The radiator knocks');
  const page = await openAs(resident);
  await world.db
    .updateTable('memberships')
    .set({ userId: resident.userId })
    .where('id', '=', tenant.membershipId)
    .execute();
  await page.context().grantPermissions(['notifications']);
  await savedOnDevice(page);
  await page.reload();
  await expect(text(page, `${building.name} · 4B`)).toBeVisible();

  const path = `/m/${tenant.membershipId}/requests/${id}`;
  await deliverPush(page, { type: 'request', id, title: 'In progress', body: 'On our way', path, tag: 'n1' });
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title, body, tag }) => [
        title,
        body,
        tag,
      ]),
    );
  await expect.poll(shown).toEqual([['In progress', 'On our way', 'n1']]);

  // No test can reach the system's tray, so the worker is given the event that a tap there makes.
  await page.context().serviceWorkers()[0]?.evaluate(`registration.getNotifications().then(([notification]) =>
    dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil: (work) => work.catch(() => {}) })))`);
  await expect(text(page, 'The radiator knocks')).toBeVisible();
  await expect(page).toHaveURL(path);
  await expect(page.getByRole('navigation')).toContainText('7C');
  await expect.poll(shown).toEqual([]);
});

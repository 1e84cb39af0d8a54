import { expect, jest, test } from '@jest/globals';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { addBuilding, devicesOf, sentPushes } from '../support/backstage';
import { setFlightMode } from '../support/device';
import { press, signIn } from '../support/phone';
import { phonePush } from '../support/push';

async function homeWithRepair() {
  const { asManager, resident } = await addBuilding();
  const { id: requestId } = await asManager(maintenanceApi.create, {
    body: {
      category: 'hvac',
      location: 'Bedroom',
      description: 'The radiator knocks at night',
      entryPermitted: true,
      tenancyId: resident.tenancyId,
    },
  });
  await sentPushes(resident.email);
  phonePush.hasCredentials = true;
  return { asManager, resident, requestId };
}

test('a resident turns on push, gets one, reads it in the inbox, and signs out', async () => {
  const { asManager, resident, requestId } = await homeWithRepair();
  await signIn(resident.email);
  await press('Turn on');
  await waitFor(async () => {
    await asManager(maintenanceApi.comment, {
      params: { requestId },
      body: { text: 'We will bleed it today' },
    });
    expect(await sentPushes(resident.email)).toMatchObject([{ type: 'request', id: requestId }]);
  });
  expect(screen.queryByText('Turn on')).toBeNull();

  await press(/^Notifications, \d+ unread/);
  await press(/Request 1001: Submitted/);
  await screen.findByText('Timeline');
  await press('Home');
  await screen.findByRole('button', { name: 'Notifications' });

  await press('More');
  await press(/Profile/);
  await press('Sign out');
  await waitFor(() => expect(phonePush.registered).toBe(false));
});

test('a phone that was signed out offline gets no more pushes, even if the app was ended meanwhile', async () => {
  const { resident } = await addBuilding();
  Object.assign(phonePush, { hasCredentials: true, permission: 1 });
  await signIn(resident.email);
  await waitFor(async () => expect(await devicesOf(resident.email)).toHaveLength(1));
  await press(/^More/);
  await press(/Profile/);
  setFlightMode(true);
  await press('Sign out');
  await screen.findByLabelText('Email');
  await cleanup();

  // Loaded afresh, it knows only what the phone has kept.
  const kept = ['react-native-keychain', '@react-native-async-storage/async-storage'];
  const modules = kept.map((name) => jest.requireMock(name));
  setFlightMode(false);
  await jest.isolateModulesAsync(async () => {
    kept.forEach((name, at) => jest.doMock(name, () => modules[at]));
    await (await import('../../src/core/session')).finishSignOut();
  });
  expect(await devicesOf(resident.email)).toEqual([]);
});

test('a tap that starts the app opens its item after sign-in, and a refusal is explained', async () => {
  const { resident, requestId } = await homeWithRepair();
  phonePush.startedBy = {
    data: { id: requestId, path: `/m/${resident.membershipId}/requests/${requestId}` },
  };
  phonePush.answer = 0;
  await signIn(resident.email);
  await screen.findByText('Timeline');

  await press('Home');
  await press('Turn on');
  await press('Notifications');
  await press('Notification settings');
  await screen.findByText('Notifications are off on this device.');
  await screen.findByRole('button', { name: 'Open settings' });
});

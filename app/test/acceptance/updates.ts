import { expect, test } from '@jest/globals';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { storage } from '../../src/platform/storage';
import { addBuilding, sentPushes } from '../support/backstage';
import { setFlightMode } from '../support/device';
import { closeApp, press, restartApp, signIn } from '../support/phone';

const notice = { category: 'notice', title: 'Leak above you', body: 'Move your things.' } as const;

test('4. Unit targeting: 4B sees its notice and gets a push, and 5A does not', async () => {
  const { resident, neighbour, asManager } = await addBuilding({ devices: true });
  await signIn(resident.email);
  await press(/^Updates/);
  await screen.findByText('No updates yet');
  const { id } = await asManager(updatesApi.create, {
    body: { ...notice, audience: 'units', unitIds: [resident.unitId] },
  });
  await screen.findByText('Leak above you');
  expect(await sentPushes(resident.email)).toMatchObject([{ type: 'post', id }]);

  await closeApp();
  await signIn(neighbour.email);
  await press(/^Updates/);
  await screen.findByText('No updates yet');
  expect(await sentPushes(neighbour.email)).toEqual([]);
});

test('12. Offline: saved posts show, also after a restart, and New request is disabled', async () => {
  const { resident, asManager } = await addBuilding();
  await asManager(updatesApi.create, { body: { ...notice, audience: 'building' } });
  await signIn(resident.email);
  await press(/^Updates/);
  await waitFor(async () =>
    expect(await storage.getItem('resident.cache')).toMatch(/"pages":\[\{"items":\[\{/),
  );

  setFlightMode(true);
  await restartApp();
  await press(/^Updates/);
  await screen.findByText('Offline – showing saved data');
  await screen.findByText('Leak above you');
  await press(/^Requests/);
  expect(await screen.findByRole('button', { name: 'New request' })).toBeDisabled();

  setFlightMode(false);
  await press('New request');
  await screen.findByLabelText('What is wrong?');
  setFlightMode(true);
  await screen.findByText('You can send a new request once you reconnect.');
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  setFlightMode(false);
  await screen.findByRole('button', { name: 'Send request', disabled: false });
});

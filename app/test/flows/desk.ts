import { expect, test } from '@jest/globals';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { addBuilding } from '../support/backstage';
import { press, signIn, type } from '../support/phone';

async function sendRepair(location: string) {
  await press('Plumbing', 'radio');
  await type('Where is it?', location);
  await type('What is wrong?', 'Water is pooling on the floor');
  await press('Send request');
}

test('the desk logs a repair for a home, then on a fresh form one for a common area', async () => {
  const { desk, asManager } = await addBuilding();
  await signIn(desk.email);
  await press(/^Log a repair/);

  await sendRepair('Bathroom');
  await screen.findByText('This is required');
  await type('Home', '4b');
  await press(/Sam Okafor/);
  await press('Send request');
  await screen.findByText('Request 1001 sent');
  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue('');

  await press('Common area', 'radio');
  await sendRepair('Lobby');
  await screen.findByText('Request 1002 sent');
  expect((await asManager(maintenanceApi.list)).items).toMatchObject([
    { location: 'Lobby', unitLabel: null },
    { location: 'Bathroom', unitLabel: '4B' },
  ]);
});

test('a confirmation inside a form shares its native modal, and they close together', async () => {
  const { manager } = await addBuilding();
  const modals = () => screen.container.queryAll(({ type }) => type === 'Modal');
  await signIn(manager.email);
  await press(/^Residents/);
  await press(/^Unit 4B/);
  await press('Schedule move-out');
  await press('Move out now');
  await screen.findByText('Move this household out now?');
  expect(modals()).toHaveLength(1);

  await fireEvent(modals()[0], 'requestClose');
  expect(screen.queryByText('Move this household out now?')).toBeNull();
  await press('Move out now');
  await screen.findByText('Move this household out now?');
  await press('Move out now');
  await screen.findByText('Vacant');
  expect(modals()).toHaveLength(0);
});

import { expect, test } from '@jest/globals';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { deliver } from '@resident/server/testing/packages';
import { screen } from '@testing-library/react-native';
import { addBuilding, sentPushes } from '../support/backstage';
import { closeApp, press, signIn, type } from '../support/phone';

test('9. Package flow: the resident is told, and only the code on their screen collects it', async () => {
  const { resident, manager, desk } = await addBuilding({ devices: true });
  await signIn(resident.email);
  await screen.findByText('Report a repair');
  const { params } = await deliver(manager, resident);
  await press(/1 package waiting/);
  await screen.findByLabelText('Pickup code as a QR code');
  const pickupCode = String(screen.getByLabelText(/^Pickup code( \w){6}$/).props.children);
  expect(await sentPushes(resident.email)).toMatchObject([
    { title: 'Package arrived', body: 'Pickup at Shelf C' },
  ]);

  await closeApp();
  await signIn(desk.email);
  await press(/^Packages(?! waiting)/);
  await press('Hand over');
  await type('Pickup code', '000000');
  await press('Find packages');
  await screen.findByText(/That pickup code is not right/);
  await type('Pickup code', pickupCode);
  await press('Find packages');
  await press('Hand over 1 package');
  await screen.findByText(/^1 package handed over to/);
  expect(await resident.call(packagesApi.get, { params })).toMatchObject({ status: 'collected' });
});

import { expect, test } from '@jest/globals';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { deliver } from '@resident/server/testing/packages';
import { fireEvent, screen } from '@testing-library/react-native';
import { addBuilding } from '../support/backstage';
import { cameraPermission } from '../support/camera';
import { press, signIn, type } from '../support/phone';

test('a package that is collected loses its code at once, and is found under Collected', async () => {
  const { resident, manager } = await addBuilding();
  const { params, pickupCode } = await deliver(manager, resident);
  await signIn(resident.email);
  await press(/1 package waiting/);
  await screen.findByText(pickupCode);

  await manager.call(packagesApi.collect, { params, body: { pickupCode } });
  await screen.findByText(/^Collected: Today/);
  expect(screen.queryByText(pickupCode)).toBeNull();
  await press('Back');
  await screen.findByText('No packages waiting');
  await press('Collected', 'radio');
  await screen.findByRole('button', { name: /UPS.*Collected: Today/s });
});

test('the desk is offered typing when the camera is denied, and scans a label once it is allowed', async () => {
  const { desk, asManager } = await addBuilding();
  await signIn(desk.email);
  await fireEvent.press(await screen.findByText('Packages'));
  await press('Log packages');
  await type('Location', 'Shelf A');

  cameraPermission.mockResolvedValue(false);
  await press('Scan with the camera');
  await screen.findByRole('button', { name: 'Open settings' });
  expect(screen.queryByTestId('camera')).toBeNull();
  await press('Type it instead');

  cameraPermission.mockResolvedValue(true);
  await press('Scan with the camera');
  await fireEvent(await screen.findByTestId('camera'), 'readCode', {
    nativeEvent: { codeStringValue: 'TBA304817265930' },
  });
  await type('Unit, name or barcode', 'okafor');
  await press(/Unit 4B/);
  await screen.findByText('Logged');
  expect((await asManager(packagesApi.list)).items).toMatchObject([
    {
      unitLabel: '4B',
      addressee: 'Sam Okafor',
      carrier: 'Amazon',
      trackingRef: 'TBA304817265930',
      location: 'Shelf A',
    },
  ]);
});

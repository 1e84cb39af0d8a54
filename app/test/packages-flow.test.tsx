import { expect, jest, test } from '@jest/globals';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { addBuilding } from './support/backstage';
import { cameraPermission } from './support/camera';
import { press, signIn, type } from './support/phone';

jest.mock('react-native-camera-kit', () => jest.requireActual('./support/camera'));

test('a resident sees a package arrive on Home, shows its code, and finds it under Collected', async () => {
  const { resident, asManager } = await addBuilding();
  await signIn(resident.email);
  await screen.findByText('Report a repair');

  const [home] = (await asManager(packagesApi.recipients)).households;
  const body = { unitId: home?.unitId ?? '', carrier: 'UPS', location: 'Shelf C' };
  const { id: packageId } = await asManager(packagesApi.log, { body });
  await press(/1 package waiting/);
  await screen.findByLabelText('Pickup code as a QR code');
  const pickupCode = String(screen.getByLabelText(/^Pickup code( \w){6}$/).props.children);

  await asManager(packagesApi.collect, { params: { packageId }, body: { pickupCode } });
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

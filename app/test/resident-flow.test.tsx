import { existsSync, writeFileSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { pick } from '@react-native-documents/picker';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { addBuilding } from './support/backstage';
import { press, signIn, type } from './support/phone';
import { temporaryPhoto } from './support/photos';

async function describeLeak(description = 'The kitchen tap leaks at the base') {
  await press(/^Requests/);
  await press('New request');
  await press('Plumbing', 'radio');
  await type('Where is it?', 'Kitchen');
  await type('What is wrong?', description);
}

async function takePhoto(path: string) {
  jest.mocked(ImagePicker.openCamera).mockResolvedValueOnce({ path, mime: 'image/jpeg' } as never);
  await press('Add photo');
  await press('Take a photo');
}

async function onlyRequest({ asManager }: Awaited<ReturnType<typeof addBuilding>>) {
  await screen.findByText('Request 1001');
  const { items } = await asManager(maintenanceApi.list);
  expect(items).toHaveLength(1);
  return asManager(maintenanceApi.get, { params: { requestId: items[0]?.id } });
}

test('a new resident joins, reports a repair with a photo, watches it being fixed and rates it', async () => {
  const building = await addBuilding();
  const { asManager, resident } = building;
  const { inviteCode } = await asManager(portfolioApi.invite, {
    params: { tenancyId: resident.tenancyId },
    body: {},
  });

  await signIn('maya@example.com');
  await type('Full name', 'Maya Lindqvist');
  await press('Continue');
  await type('Invite code', inviteCode.toLowerCase());
  await press('Join');
  await screen.findByText(/, Maya$/);

  await describeLeak('Leaks');
  await press('Send request');
  await screen.findByText('Enter at least 10 characters');
  expect((await asManager(maintenanceApi.list)).items).toEqual([]);

  await type('What is wrong?', 'The kitchen tap leaks at the base');
  const photo = temporaryPhoto('tap.jpg');
  await takePhoto(photo);
  await screen.findByLabelText('Photo 1');
  await waitFor(() => expect(existsSync(photo)).toBe(false));
  await press('Send request');

  const request = await onlyRequest(building);
  const params = { requestId: request.id };
  expect(request).toMatchObject({ status: 'submitted', unitLabel: '4B', photoKeys: [expect.any(String)] });
  expect(screen.getByRole('button', { name: 'Cancel request' })).toBeOnTheScreen();

  await asManager(maintenanceApi.note, { params, body: { text: 'Bill the plumber for this' } });
  await asManager(maintenanceApi.setStatus, { params, body: { status: 'in_progress', text: 'On our way' } });
  const timeline = within(screen.getByLabelText('Timeline'));
  await timeline.findByText('On our way');
  expect(timeline.getByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  expect(screen.queryByText('Bill the plumber for this')).toBeNull();
  expect(screen.queryByText('How was the repair?', { includeHiddenElements: true })).toBeNull();

  await type('Add a comment', 'Thank you, I am at home');
  await press('Send');
  await timeline.findByText('Maya Lindqvist commented');

  await asManager(maintenanceApi.setStatus, { params, body: { status: 'resolved' } });
  await press('4 stars', 'radio');
  await press('Send rating');
  await screen.findByText('Rated 4 of 5');
  expect((await asManager(maintenanceApi.get, { params })).rating).toBe(4);

  await press('Not fixed?');
  await type('What is wrong?', 'It drips again this morning');
  await press('Send request');
  await screen.findByText('Request 1002');
  expect((await asManager(maintenanceApi.get, { params })).followUp?.number).toBe(1002);
});

test('a denied camera offers the settings and a file instead', async () => {
  const building = await addBuilding();
  await signIn(building.resident.email);
  await describeLeak();

  jest.mocked(ImagePicker.openCamera).mockRejectedValueOnce({ code: 'E_NO_CAMERA_PERMISSION' });
  await press('Add photo');
  await press('Take a photo');
  await screen.findByText(/may not use the camera/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  const uri = `file://${temporaryPhoto('saved.jpg')}`;
  jest.mocked(pick).mockResolvedValueOnce([{ uri, name: 'saved.jpg', type: 'image/jpeg' }] as never);
  await press('Attach a file');
  await screen.findByLabelText('Photo 1');
  await press('Send request');
  expect((await onlyRequest(building)).photoKeys).toHaveLength(1);
});

test('a photo that fails holds the request back until it is retried or removed', async () => {
  const building = await addBuilding();
  await signIn(building.resident.email);
  await describeLeak();

  const [retried, removed] = [temporaryPhoto('retried.jpg'), temporaryPhoto('removed.jpg')];
  for (const path of [retried, removed]) {
    writeFileSync(path, 'not a picture');
    await takePhoto(path);
  }
  await screen.findByRole('button', { name: 'Upload Photo 2 again' });
  expect(screen.getByText('Only JPEG and PNG photos can be added here.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();

  await press('Remove Photo 2');
  await waitFor(() => expect(existsSync(removed)).toBe(false));
  temporaryPhoto('retried.jpg');
  await press('Upload Photo 1 again');
  await press('Send request');
  expect((await onlyRequest(building)).photoKeys).toHaveLength(1);
});

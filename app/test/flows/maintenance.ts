import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, jest, test } from '@jest/globals';
import { pick } from '@react-native-documents/picker';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import Share from 'react-native-share';
import { t } from '../../src/ui/translate';
import { addBuilding } from '../support/backstage';
import { press, signIn } from '../support/phone';
import { temporaryPhoto } from '../support/photos';
import { describeLeak, onlyRequest, takePhoto } from '../support/maintenance';

test('a denied camera offers the settings and a file instead, and the photo can be shared later', async () => {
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

  await press(/Photo 1/);
  await press('Share Photo 1.jpg');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const { url, type } = jest.mocked(Share.open).mock.lastCall[0];
  expect([type, readFileSync(fileURLToPath(url)).toString('hex', 0, 2)]).toEqual(['image/jpeg', 'ffd8']);

  jest.mocked(Share.open).mockRejectedValueOnce(new Error('No app can take it'));
  await press('Share Photo 1.jpg');
  let around = await screen.findByText(t('files.shareFailed'));
  while (around && around.type !== 'Modal') around = around.parent;
  expect(around?.props['aria-label']).toBe('Photo 1 of 1');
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

import { existsSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { pick } from '@react-native-documents/picker';
import { waitFor } from '@testing-library/react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { pickFiles } from '../../src/platform/pickers';
import { temporaryPhoto } from '../support/photos';

test('backing out of any picker picks nothing', async () => {
  jest.mocked(ImagePicker.openPicker).mockRejectedValueOnce({ code: 'E_PICKER_CANCELLED' });
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickFiles('library', 5, 'photos')).toEqual([]);
  expect(await pickFiles('file', 5, 'photos')).toEqual([]);
});

test('a denied library is a result, and a broken camera a failure', async () => {
  jest.mocked(ImagePicker.openPicker).mockRejectedValueOnce({ code: 'E_NO_LIBRARY_PERMISSION' });
  jest.mocked(ImagePicker.openCamera).mockRejectedValueOnce({ code: 'E_CAMERA_IS_NOT_AVAILABLE' });
  expect(await pickFiles('library', 5, 'photos')).toBe('denied');
  await expect(pickFiles('camera', 5, 'photos')).rejects.toMatchObject({ code: 'E_CAMERA_IS_NOT_AVAILABLE' });
});

test('the copy of a document is removed, also when its name has a space', async () => {
  const path = temporaryPhoto('under the sink.jpg');
  jest
    .mocked(pick)
    .mockResolvedValueOnce([{ uri: encodeURI(`file://${path}`), name: null, type: null }] as never);
  const picked = await pickFiles('file', 1, 'photos');
  expect(existsSync(path)).toBe(true);
  if (picked !== 'denied') picked[0]?.release();
  await waitFor(() => expect(existsSync(path)).toBe(false));
});

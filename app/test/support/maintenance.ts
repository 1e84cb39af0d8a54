import { expect, jest } from '@jest/globals';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { screen } from '@testing-library/react-native';
import ImagePicker from 'react-native-image-crop-picker';
import type { addBuilding } from './backstage';
import { press, type } from './phone';

export async function describeLeak(description = 'The kitchen tap leaks at the base') {
  await press(/^Requests/);
  await press('New request');
  await press('Plumbing', 'radio');
  await type('Where is it?', 'Kitchen');
  await type('What is wrong?', description);
}

export async function takePhoto(path: string) {
  jest.mocked(ImagePicker.openCamera).mockResolvedValueOnce({ path, mime: 'image/jpeg' } as never);
  await press('Add photo');
  await press('Take a photo');
}

export async function onlyRequest({ asManager }: Awaited<ReturnType<typeof addBuilding>>) {
  await screen.findByText('Request 1001');
  const { items } = await asManager(maintenanceApi.list);
  expect(items).toHaveLength(1);
  return asManager(maintenanceApi.get, { params: { requestId: items[0]?.id } });
}

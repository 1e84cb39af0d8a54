import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, jest, test } from '@jest/globals';
import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { forgetSession } from '../../src/core/session';
import { saveFile } from '../../src/platform/documents';
import { addBuilding } from '../support/backstage';
import { press, signIn } from '../support/phone';

test('a resident opens an urgent notice from Home, follows its link, adds it to the calendar and confirms', async () => {
  const { resident, asManager } = await addBuilding();
  await signIn(resident.email);
  const { id: postId } = await asManager(updatesApi.create, {
    body: {
      category: 'maintenance',
      title: 'Gas off',
      body: 'Details (www.example.com/gas), not file:///etc/hosts',
      audience: 'building',
      urgent: true,
      startsAt: '2190-01-12T09:00',
      endsAt: '2190-01-12T12:00',
    },
  });
  const homes = async (filter: 'done' | 'waiting') =>
    (await asManager(updatesApi.readership, { params: { postId } }))[filter];

  await press(/Gas off/);
  await press('www.example.com/gas', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.com/gas');
  expect(screen.queryByRole('link', { name: /^file:/ })).toBeNull();

  await press('Add to calendar');
  await waitFor(() => expect(viewDocument).toHaveBeenCalled());
  const { uri, mimeType } = jest.mocked(viewDocument).mock.calls[0]?.[0] as { uri: string; mimeType: string };
  expect(mimeType).toBe('text/calendar');
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toContain('SUMMARY:Gas off');

  expect(await homes('waiting')).toBe(2);
  await press("I've seen this");
  await screen.findByText('You confirmed that you have seen this.');
  expect(await homes('done')).toBe(1);

  await forgetSession();
  expect(existsSync(fileURLToPath(uri))).toBe(false);
});

test('a saved file stays in its folder whatever its name, and backing out is no failure', async () => {
  jest.mocked(saveDocuments).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  await saveFile(new Blob(['a,b'], { type: 'text/csv' }), '../rent #1.csv');
  const [uri = ''] = jest.mocked(saveDocuments).mock.calls[0]?.[0].sourceUris ?? [];
  expect(fileURLToPath(uri)).toMatch(/\/documents\/\.\._rent _1\.csv$/);
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('a,b');

  jest.mocked(saveDocuments).mockResolvedValueOnce([{ uri, name: null, error: 'Disk full' }]);
  await expect(saveFile(new Blob(['a,b']), 'rent.csv')).rejects.toThrow('Disk full');
});

// The paths on which Android differs from an iPhone.
import { existsSync, readdirSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { report } from '@resident/server/testing/maintenance';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, PermissionsAndroid } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { forgetSession } from '../src/core/session';
import { openFile } from '../src/platform/documents';
import { pickFiles } from '../src/platform/pickers';
import { installed } from '../src/platform/version';
import { addBuilding, devicesOf } from './support/backstage';
import { setFlightMode } from './support/device';
import { fileSystem } from './support/documents';
import { press, recreateScreen, signIn, startApp } from './support/phone';
import { notifyKit, phonePush, pushEvents } from './support/push';

jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
);
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

test('push: channels are made, the token is renewed, and one that arrives in front is shown and opens', async () => {
  const { resident } = await addBuilding();
  const { requestId: id } = await report(resident);
  // Android says "denied" before it has asked.
  Object.assign(phonePush, { hasCredentials: true, permission: 0, fcmToken: `first-${id}` });
  await signIn(resident.email);
  await press('Turn on');
  const registered = async (token: string) =>
    expect(await devicesOf(resident.email)).toEqual([{ platform: 'android', token }]);
  await waitFor(() => registered(`first-${id}`));
  expect(notifyKit.default.createChannels.mock.lastCall[0]).toHaveLength(2);

  phonePush.fcmToken = `second-${id}`;
  pushEvents.emit('token');
  await waitFor(() => registered(`second-${id}`));

  const data = { id, path: `/m/${resident.membershipId}/requests/${id}` };
  pushEvents.emit('message', {
    notification: {
      title: 'Pets <25 lb> only',
      body: '<b>Tom & Co\nLobby',
      android: { channelId: 'urgent' },
    },
    data,
  });
  const [shown] = notifyKit.default.displayNotification.mock.lastCall;
  expect(shown).toMatchObject({
    title: 'Pets &#60;25 lb> only',
    body: '&#60;b>Tom &#38; Co<br>Lobby',
    android: { channelId: 'urgent', smallIcon: 'ic_notification' },
  });
  pushEvents.emit('foreground', { type: notifyKit.EventType.PRESS, detail: { notification: shown } });
  await screen.findByText('Timeline');

  await press(/^More/);
  await press(/Profile/);
  await press('Sign out');
  await waitFor(() => expect(phonePush.fcmToken).toBeNull());
  expect(await devicesOf(resident.email)).toEqual([]);
});

test('push that was refused is explained on Packages', async () => {
  Object.assign(phonePush, { hasCredentials: true, permission: 0, answer: 0 });
  await signIn((await addBuilding()).resident.email);
  await press('Turn on');
  await press(/^More/);
  await press(/^Packages(?! waiting)/);
  await screen.findByText(/only in the app/);
});

test('Back closes a sheet, then leaves the screen, then the tab', async () => {
  await signIn((await addBuilding()).resident.email);
  await press(/^Requests/);
  await press('New request');
  await press('Add photo');
  // A native modal takes the key for itself.
  await screen.findByText('Take a photo');
  await fireEvent(screen.container.queryAll(({ type }) => type === 'Modal')[0], 'requestClose');
  await waitFor(() => expect(screen.queryByText('Take a photo')).toBeNull());
  DeviceEventEmitter.emit('hardwareBackPress');
  await waitFor(() => expect(screen.queryByLabelText('What is wrong?')).toBeNull());
  DeviceEventEmitter.emit('hardwareBackPress');
  await screen.findByRole('heading', { name: /, Sam$/ });
});

test('saved data outlasts a screen that Android ends and makes again', async () => {
  const { resident } = await addBuilding();
  await report(resident);
  await signIn(resident.email);
  await screen.findByText(/The tap leaks/);
  setFlightMode(true);
  await recreateScreen();
  await screen.findByText(/The tap leaks/);
});

test("the scanner asks for Android's camera permission", async () => {
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  await signIn((await addBuilding()).desk.email);
  await press(/^Packages(?! waiting)/);
  await press('Log packages');
  await press('Scan with the camera');
  await screen.findByRole('button', { name: 'Open settings' });
  await press('Type it instead');

  request.mockResolvedValue('granted');
  await press('Scan with the camera');
  await screen.findByTestId('camera');
  expect(request).toHaveBeenLastCalledWith('android.permission.CAMERA');
});

test('files are picked by MIME type, and one that no app can open is saved instead', async () => {
  jest.mocked(pick).mockResolvedValueOnce([] as never);
  await pickFiles('file', 1, 'attachments');
  expect(jest.mocked(pick).mock.lastCall[0].type).toEqual(['image/jpeg', 'image/png', 'application/pdf']);

  jest.mocked(viewDocument).mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  jest.mocked(saveDocuments).mockResolvedValueOnce([{ uri: '', name: null, error: null }]);
  await openFile(new Blob(['%PDF'], { type: 'application/pdf' }), 'lease.pdf');
  expect(saveDocuments).toHaveBeenCalledWith(expect.objectContaining({ fileName: 'lease.pdf' }));
});

test("the camera's original goes at once, and a photo that was never sent goes at sign-out", async () => {
  const pictures = `${fileSystem.ExternalDirectoryPath}/Pictures`;
  await fileSystem.mkdir(pictures);
  for (const name of ['original.jpg', 'smaller.jpg'])
    await fileSystem.writeFile(`${pictures}/${name}`, '', 'utf8');
  const taken = { path: `file://${pictures}/smaller.jpg`, filename: 'original.jpg', mime: 'image/jpeg' };
  jest.mocked(ImagePicker.openCamera).mockResolvedValueOnce(taken as never);

  expect(await pickFiles('camera', 1, 'photos')).toMatchObject([{ uri: taken.path }]);
  expect(readdirSync(pictures)).toEqual(['smaller.jpg']);
  await forgetSession();
  expect(existsSync(pictures)).toBe(false);
});

test("a build older than the server's minimum leads only to Google Play", async () => {
  jest.replaceProperty(installed, 'build', 0);
  await startApp();
  await press('Get the update');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/apps/details?id=com.example.resident',
  );
  expect(screen.queryByLabelText('Email')).toBeNull();
});

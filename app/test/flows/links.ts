import { expect, jest, test } from '@jest/globals';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { report } from '@resident/server/testing/maintenance';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { serverUrl } from '../../src/platform/server';
import { addBuilding } from '../support/backstage';
import { openLink, startByLink } from '../support/device';
import { enterCode, press, restartApp, signIn, startApp } from '../support/phone';

test('a link that starts the app leads to its screen after sign-in, and the next person is not sent there', async () => {
  const { resident } = await addBuilding();
  const { requestId: id } = await report(resident);
  startByLink(`${serverUrl}/m/${resident.membershipId}/requests/${id}`);
  await signIn(resident.email);
  await screen.findByText('Timeline');

  await press(/^More/);
  await press(/Profile/);
  await press('Sign out');
  await enterCode(resident.email);
  await screen.findByText('Report a repair');
  expect(screen.queryByText('Timeline', { includeHiddenElements: true })).toBeNull();
});

test('an invite that is opened at the sign-in screen is filled in afterwards', async () => {
  const { resident, neighbour, asManager } = await addBuilding();
  const params = { tenancyId: resident.tenancyId };
  const { inviteCode } = await asManager(portfolioApi.invite, { params, body: {} });
  await startApp();
  await screen.findByLabelText('Email');
  openLink(`${serverUrl}/join?code=${inviteCode}`);
  await enterCode(neighbour.email);
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(inviteCode);
});

test('the privacy policy opens in the browser from the sign-in screen', async () => {
  await startApp();
  await press('Privacy policy', 'link');
  expect(await (await fetch(jest.mocked(Linking.openURL).mock.lastCall[0])).text()).toContain(
    'We keep little.',
  );
  expect(screen.queryByText('Terms of use')).toBeNull();
});

test('a keychain that cannot be read leads to sign-in, not to a blank screen', async () => {
  await signIn((await addBuilding()).resident.email);
  await screen.findByText('Report a repair');
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('The key is gone'));
  await restartApp();
  await screen.findByRole('button', { name: 'Email me a code' });
});

test("a stranger who uses up an address's codes does not keep its owner from entering the last", async () => {
  const { resident, neighbour } = await addBuilding();
  for (let turn = 0; turn < 5; turn++)
    await neighbour.call(accountsApi.requestCode, { body: { email: resident.email } });
  await signIn(resident.email);
  await screen.findByText('Report a repair');
});

import { afterEach, beforeEach } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { queryClient } from '../../src/core/cache';
import { forgetSession, useSession } from '../../src/core/session';
import { useDevice } from '../../src/features/notifications/device';
import { App } from '../../src/shell/App';
import { signInCode } from './backstage';
import './device';
import { resetPush } from './push';

const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });

// A real server answers when it likes, so updates cannot all be wrapped in `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterEach(async () => {
  await closeApp();
  resetPush();
  useDevice.setState({}, true);
  onlineManager.setOnline(true);
});

export async function startApp() {
  await render(<App />);
}

/** Leaves the phone as if the app had just been installed. */
export async function closeApp() {
  await cleanup();
  await forgetSession();
  queryClient.clear();
}

/** Android ends a screen that is left by Back, or when the text size changes, while the code runs on. */
export async function recreateScreen() {
  await cleanup();
  await startApp();
}

/** As when the system ends the app: only the keychain and the saved data last. */
export async function restartApp() {
  await cleanup();
  useSession.setState({ status: 'loading' });
  queryClient.clear();
  await startApp();
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export async function type(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From the sign-in screen, with the mailed code. */
export async function enterCode(email: string) {
  await type('Email', email);
  await press('Email me a code');
  await screen.findByText('Check your email');
  await type('Code', await signInCode(email));
  await press('Sign in');
}

export async function signIn(email: string) {
  await startApp();
  await enterCode(email);
}

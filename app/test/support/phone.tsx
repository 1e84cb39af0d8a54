import { afterEach, beforeEach } from '@jest/globals';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { queryClient } from '../../src/core/cache';
import { forgetSession } from '../../src/core/session';
import { App } from '../../src/shell/App';
import { signInCode } from './backstage';

const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });

// A real server answers when it likes, so updates cannot all be wrapped in `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterEach(async () => {
  await cleanup();
  await forgetSession();
  queryClient.clear();
});

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export async function type(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Starts the app and signs in with the mailed code. */
export async function signIn(email: string) {
  await render(<App />);
  await type('Email', email);
  await press('Email me a code');
  await screen.findByText('Check your email');
  await type('Code', await signInCode(email));
  await press('Sign in');
}

// What the phone's system tells an app, sent through React Native's own stand-ins.
import { EventEmitter } from 'node:events';
import { afterEach, jest } from '@jest/globals';
import { addEventListener } from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { radio } from './network';

const system = new EventEmitter();

function subscribe(name: string, listener: (event: never) => void) {
  system.on(name, listener);
  return { remove: () => void system.off(name, listener) };
}

jest.mocked(AppState.addEventListener).mockImplementation(subscribe);
jest.mocked(Linking.addEventListener).mockImplementation(subscribe as never);
jest.mocked(Linking.openURL).mockResolvedValue(undefined);
jest.mocked(addEventListener).mockImplementation((listener) => subscribe('network', listener).remove);

export function moveApp(to: 'active' | 'background') {
  system.emit('change', to);
}

export function openLink(url: string) {
  system.emit('url', { url });
}

/** The system goes on giving this as the app's first link for as long as the app runs. */
export function startByLink(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

export function setFlightMode(on: boolean) {
  radio.on = !on;
  system.emit('network', { isConnected: !on });
}

afterEach(() => {
  startByLink(null);
  setFlightMode(false);
});

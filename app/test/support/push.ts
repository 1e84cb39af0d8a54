// Stands in for the phone's side of push. A build has no credentials until a test gives it some.
import { EventEmitter } from 'node:events';
import { jest } from '@jest/globals';

const asInstalled = {
  hasCredentials: false,
  /** As notify-kit counts: -1 not asked, 0 denied, 1 allowed. */
  permission: -1,
  answer: 1,
  registered: false,
  fcmToken: null as string | null,
  startedBy: null as { data: Record<string, string> } | null,
};
export const phonePush = { ...asInstalled };

export function resetPush() {
  Object.assign(phonePush, asInstalled);
}

export const pushEvents = new EventEmitter();

function subscribe(name: string, listener: (event: unknown) => void) {
  pushEvents.on(name, listener);
  return () => pushEvents.off(name, listener);
}
const hearing = (name: string) => (_messaging: object, listener: () => void) => subscribe(name, listener);
const done = () => Promise.resolve();

export const firebaseApp = { getApps: () => (phonePush.hasCredentials ? [{}] : []) };

export const firebaseMessaging = {
  getMessaging: () => ({}),
  registerDeviceForRemoteMessages: () => Promise.resolve((phonePush.registered = true)),
  unregisterDeviceForRemoteMessages: () => Promise.resolve((phonePush.registered = false)),
  getAPNSToken: () => Promise.resolve('AB12'.repeat(16)),
  getToken: () => Promise.resolve(phonePush.fcmToken),
  deleteToken: () => Promise.resolve((phonePush.fcmToken = null)),
  getInitialNotification: () => Promise.resolve(phonePush.startedBy),
  onMessage: hearing('message'),
  onNotificationOpenedApp: hearing('opened'),
  onTokenRefresh: hearing('token'),
};

export const notifyKit = {
  __esModule: true,
  AndroidImportance: {},
  EventType: { PRESS: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0 },
  default: {
    getNotificationSettings: () => Promise.resolve({ authorizationStatus: phonePush.permission }),
    requestPermission: () => Promise.resolve((phonePush.permission = phonePush.answer)),
    createChannels: jest.fn<(channels: object[]) => Promise<void>>(done),
    displayNotification: jest.fn<(notification: object) => Promise<void>>(done),
    cancelAllNotifications: done,
    getInitialNotification: done,
    onForegroundEvent: (listener: () => void) => subscribe('foreground', listener),
  },
};

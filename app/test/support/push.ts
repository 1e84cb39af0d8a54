// Stands in for the phone's side of push. A build has no credentials until a test gives it some.
type Message = { data: Record<string, string> };

export const phonePush = {
  hasCredentials: false,
  /** As notify-kit counts: -1 not asked, 0 denied, 1 allowed. */
  permission: -1,
  answer: 1,
  registered: false,
  startedBy: null as Message | null,
};

const subscribe = () => () => undefined;
const done = () => Promise.resolve();

export const firebaseApp = { getApps: () => (phonePush.hasCredentials ? [{}] : []) };

export const firebaseMessaging = {
  getMessaging: () => ({}),
  registerDeviceForRemoteMessages: () => Promise.resolve((phonePush.registered = true)),
  unregisterDeviceForRemoteMessages: () => Promise.resolve((phonePush.registered = false)),
  getAPNSToken: () => Promise.resolve('AB12'.repeat(16)),
  getInitialNotification: () => Promise.resolve(phonePush.startedBy),
  onMessage: subscribe,
  onNotificationOpenedApp: subscribe,
  onTokenRefresh: subscribe,
};

export const notifyKit = {
  __esModule: true,
  AndroidImportance: {},
  EventType: {},
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0 },
  default: {
    getNotificationSettings: () => Promise.resolve({ authorizationStatus: phonePush.permission }),
    requestPermission: () => Promise.resolve((phonePush.permission = phonePush.answer)),
    createChannels: done,
    cancelAllNotifications: done,
    getInitialNotification: done,
    onForegroundEvent: subscribe,
  },
};

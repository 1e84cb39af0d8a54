/* eslint-disable @typescript-eslint/no-deprecated -- the server addresses FCM by token, which still works */
import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getAPNSToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  registerDeviceForRemoteMessages,
  type RemoteMessage,
  setBackgroundMessageHandler,
  unregisterDeviceForRemoteMessages,
} from '@react-native-firebase/messaging';
import { androidChannels } from '@resident/domain/core/push';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
} from 'react-native-notify-kit';
import settings from '../../app.json';
import type { DevicePush } from './push-types';
import { storage } from './storage';

const isIos = Platform.OS === 'ios';
// Android reports "denied" before it has asked, too.
const askedKey = 'resident.push-asked';

/** A build without Firebase's settings file has no app, and so no push. */
function hasCredentials(): boolean {
  return getApps().length > 0;
}

let onPress: ((event: Event) => void) | undefined;

// Android may start the bundle with no screen, so these cannot wait for one.
if (hasCredentials()) {
  setBackgroundMessageHandler(getMessaging(), () => Promise.resolve());
  notifee.onBackgroundEvent((event) => Promise.resolve(onPress?.(event)));
  void notifee.setNotificationConfig({ ios: { handleRemoteNotifications: false } });
}

/** Android reads a notification's words as HTML. */
function asPlainText(words: string | undefined): string | undefined {
  return isIos ? words : words?.replace(/[&<]/g, (sign) => `&#${sign.charCodeAt(0)};`).replace(/\n/g, '<br>');
}

/** The system shows a push only while the app is not in front. */
function show({ messageId, notification, data }: RemoteMessage): Promise<string> {
  const channelId = notification?.android?.channelId ?? androidChannels.ordinary;
  return notifee.displayNotification({
    id: messageId,
    title: asPlainText(notification?.title),
    body: asPlainText(notification?.body),
    data,
    ios: { sound: 'default' },
    // Android draws only an icon's outline here, which for the default, the launcher's, is a blank disc.
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: settings.accent.light,
      pressAction: { id: 'default' },
    },
  });
}

export const devicePush: DevicePush = {
  platform: isIos ? 'ios' : 'android',

  async permission() {
    if (!hasCredentials()) return 'unsupported';
    const { authorizationStatus: status } = await notifee.getNotificationSettings();
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (status !== AuthorizationStatus.DENIED) return 'granted';
    return isIos || (await storage.getItem(askedKey)) !== null ? 'denied' : 'unasked';
  },

  async askPermission() {
    await storage.setItem(askedKey, 'true');
    await notifee.requestPermission();
  },

  openSettings: () => Linking.openSettings(),

  async register({ channelNames }) {
    await notifee.createChannels([
      { id: androidChannels.ordinary, name: channelNames.ordinary, sound: 'default' },
      {
        id: androidChannels.urgent,
        name: channelNames.urgent,
        sound: 'default',
        importance: AndroidImportance.HIGH,
      },
    ]);
    await registerDeviceForRemoteMessages(getMessaging());
    // The server speaks to Apple directly, so an iPhone gives Apple's token and not Firebase's.
    const token = await (isIos ? getAPNSToken : getToken)(getMessaging());
    return token ? { token } : null;
  },

  async unregister() {
    if (!hasCredentials()) return;
    await notifee.cancelAllNotifications();
    await (isIos ? unregisterDeviceForRemoteMessages : deleteToken)(getMessaging());
  },

  listen({ onTap, onNewAddress }) {
    if (!hasCredentials()) return () => undefined;
    const messaging = getMessaging();
    const tapped = (tappedOn?: { data?: Record<string, unknown> } | null): void => {
      const { id, path } = tappedOn?.data ?? {};
      if (typeof id === 'string' && typeof path === 'string') onTap({ id, path });
    };
    onPress = ({ type, detail }) => {
      if (type === EventType.PRESS) tapped(detail.notification);
    };
    void getInitialNotification(messaging).then(tapped);
    void notifee.getInitialNotification().then((initial) => tapped(initial?.notification));
    const stops = [
      onMessage(messaging, show),
      onNotificationOpenedApp(messaging, tapped),
      notifee.onForegroundEvent(onPress),
      onTokenRefresh(messaging, onNewAddress),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  },
};

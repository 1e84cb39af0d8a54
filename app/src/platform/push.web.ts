import type { DevicePush, PushAddress, Tap } from './push-types';

// Safari on an iPhone has these only once the app is on the Home Screen.
const supported = 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

function keyOf({ options }: PushSubscription): string {
  const bytes = new Uint8Array(options.applicationServerKey ?? new ArrayBuffer(0));
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

export const devicePush: DevicePush = {
  platform: 'web',

  permission() {
    if (!supported) return Promise.resolve('unsupported');
    return Promise.resolve(Notification.permission === 'default' ? 'unasked' : Notification.permission);
  },

  askPermission: () => Notification.requestPermission(),

  async register({ webPushKey }) {
    if (webPushKey === null) return null;
    const { pushManager } = await navigator.serviceWorker.ready;
    const existing = await pushManager.getSubscription();
    // A browser refuses a new key while it holds a subscription under the old one.
    if (existing && keyOf(existing) !== webPushKey) await existing.unsubscribe();
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey: webPushKey,
    });
    return { token: subscription.endpoint, keys: subscription.toJSON().keys as PushAddress['keys'] };
  },

  async unregister() {
    const worker = supported ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
    await (await worker?.pushManager.getSubscription())?.unsubscribe();
  },

  /** With no tab open, the service worker opens the item's URL instead. */
  listen({ onTap }) {
    if (!supported) return () => undefined;
    const onMessage = ({ data }: MessageEvent<{ tap?: Tap } | null>): void => {
      if (data?.tap) onTap(data.tap);
    };
    navigator.serviceWorker.addEventListener('message', onMessage);
    return () => navigator.serviceWorker.removeEventListener('message', onMessage);
  },
};

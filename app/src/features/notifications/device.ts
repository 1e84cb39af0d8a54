import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { call } from '../../core/api';
import { useOnline } from '../../core/online';
import { useSession } from '../../core/session';
import { devicePush } from '../../platform/push';
import type { PushPermission, Tap } from '../../platform/push-types';
import { toast } from '../../ui/toast';
import { t, useLanguage } from '../../ui/translate';

interface Device {
  permission?: PushPermission;
  /** Whether the server can push to this kind of device. */
  offered?: boolean;
  /** Waits here until someone is signed in. */
  tap?: Tap;
}

export const useDevice = create<Device>(() => ({}));

// Each step waits for the last, so that one person's sign-out cannot undo the next one's registration.
let lastStep: Promise<unknown> = Promise.resolve();

function inTurn(step: () => Promise<void>): Promise<void> {
  const result = lastStep.then(step);
  // A step that fails is made good the next time the app comes to the front.
  lastStep = result.catch(() => undefined);
  return result;
}

/** Tells the server this device's address, or that it has none, so that email takes over. */
async function syncDevice(): Promise<void> {
  const before = useDevice.getState().permission;
  const permission = await devicePush.permission();
  useDevice.setState({ permission });
  if (permission === 'unsupported' || useSession.getState().status !== 'signedIn') return;
  if (permission !== 'granted' && permission === before && useDevice.getState().offered !== undefined) return;

  const { platform } = devicePush;
  const { platforms, webPushKey } = await call(notificationsApi.pushOptions);
  const offered = platform === 'web' ? webPushKey !== null : platforms.includes(platform);
  useDevice.setState({ offered });
  if (!offered) return;
  const channelNames = {
    ordinary: t('notifications.androidChannels.ordinary'),
    urgent: t('notifications.androidChannels.urgent'),
  };
  const address = permission === 'granted' && (await devicePush.register({ webPushKey, channelNames }));
  await (address
    ? call(notificationsApi.registerDevice, { body: { platform, ...address } })
    : call(notificationsApi.removeDevice));
}

export function turnOnPush(): void {
  devicePush
    .askPermission()
    .then(() => inTurn(syncDevice))
    .catch(() => toast(t('notifications.device.failed')));
}

/** Keeps this device registered for as long as someone is signed in, and catches taps even before. */
export function usePushDevice(): void {
  const signedIn = useSession().status === 'signedIn';
  const online = useOnline();
  // Android's channels are named in it.
  const language = useLanguage();

  useEffect(() => {
    const sync = (): void => void inTurn(syncDevice);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && sync());
    const stops = [
      () => foreground.remove(),
      devicePush.listen({ onTap: (tap) => useDevice.setState({ tap }), onNewAddress: sync }),
      useSession.subscribe(({ status }, before) => {
        if (before.status === 'signedIn' && status === 'signedOut') void inTurn(devicePush.unregister);
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, []);

  useEffect(() => {
    if (signedIn) void inTurn(syncDevice);
  }, [signedIn, online, language]);
}

import type { PushPayload, PushPlatform } from '@resident/domain/core/push';

export type PushPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';
export type Tap = Pick<PushPayload, 'id' | 'path'>;

export interface PushAddress {
  token: string;
  keys?: { p256dh: string; auth: string };
}

interface PushSetup {
  webPushKey: string | null;
  /** What Android's settings call each channel. */
  channelNames: { ordinary: string; urgent: string };
}

export interface DevicePush {
  platform: PushPlatform;
  permission: () => Promise<PushPermission>;
  /** Call it from a tap: browsers ignore it otherwise. */
  askPermission: () => Promise<unknown>;
  /** A browser offers no way there. */
  openSettings?: () => Promise<void>;
  register: (setup: PushSetup) => Promise<PushAddress | null>;
  /** Gives up the address, and clears what is on show. */
  unregister: () => Promise<void>;
  /** Reports taps, the one that started the app too. Returns the way to stop. */
  listen: (listener: { onTap: (tap: Tap) => void; onNewAddress: () => void }) => () => void;
}

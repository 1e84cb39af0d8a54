import type { PushPayload, PushPlatform } from '@resident/domain/core/push';

export interface Push {
  /** The address of the device's owner. No push service is told it. */
  to: string;
  /** For the web, the subscription's endpoint. */
  token: string;
  keys: { p256dh: string; auth: string } | null;
  payload: PushPayload;
  urgent: boolean;
  /** A repeat under the same id replaces the first on the device. */
  collapseId: string;
}

export type PushOutcome =
  | { result: 'sent' }
  /** The token is dead, unless it was registered again after `since`. */
  | { result: 'gone'; since?: Date }
  /** Trying again will not help, but the fault may be ours, so the token stays. */
  | { result: 'refused'; reason: string }
  | { result: 'retry'; reason: string; afterMs?: number };

/** A transport that throws is tried again. */
export type PushTransport = (push: Push) => Promise<PushOutcome>;

export interface PushSender {
  /** A platform that is not set up has none, and its people get email. */
  transports: Partial<Record<PushPlatform, PushTransport>>;
  /** What a browser subscribes with. */
  webPushKey?: string;
}

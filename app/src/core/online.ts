import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchNetwork } from '../platform/network';
import { serverUrl } from '../platform/server';

const probeEveryMs = 3000;

/** Online means that the server answers. The device's own word is only a prompt to find out. */
export function watchConnection(): () => void {
  const probe = (): void => {
    if (onlineManager.isOnline()) return;
    fetch(`${serverUrl}/healthz`).then(
      () => onlineManager.setOnline(true),
      () => undefined,
    );
  };
  const timer = setInterval(probe, probeEveryMs);
  const unwatch = watchNetwork((connected) => {
    if (connected) probe();
    else onlineManager.setOnline(false);
  });
  return () => {
    clearInterval(timer);
    unwatch();
  };
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

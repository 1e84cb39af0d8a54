import { create } from 'zustand';

export const installed = undefined;

const lookEveryMs = 30 * 60_000;
const useOffer = create<{ reload?: () => void }>(() => ({}));

export function useNewVersion(): (() => void) | undefined {
  return useOffer().reload;
}

const reload = (): void => location.reload();
let reloadsUntil = 0;

/** A browser may take minutes to retire a busy worker. After `withinMs`, the reload is only offered. */
function switchTo(worker: ServiceWorker, withinMs = Infinity): void {
  reloadsUntil = Date.now() + withinMs;
  worker.postMessage({ type: 'SKIP_WAITING' });
}

function watch(registration: ServiceWorkerRegistration): void {
  const { serviceWorker } = navigator;
  // The first worker to take charge of a page replaces nothing.
  let controlled = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (Date.now() < reloadsUntil) reload();
    else if (controlled) {
      // The screens that this page has yet to load are gone.
      useOffer.setState({ reload });
      addEventListener('vite:preloadError', reload);
    }
    controlled = true;
  });

  function offerOnceFetched(): void {
    const worker = registration.installing;
    worker?.addEventListener('statechange', () => {
      if (worker.state === 'installed' && controlled) useOffer.setState({ reload: () => switchTo(worker) });
    });
  }
  offerOnceFetched();
  registration.addEventListener('updatefound', offerOnceFetched);
  // The page has only just loaded, so nothing is lost.
  if (registration.waiting && controlled) switchTo(registration.waiting, 3000);

  // A browser looks only when a page loads, and a desk's tab or an installed app may never load again.
  const look = (): void => void registration.update().catch(() => undefined);
  setInterval(look, lookEveryMs);
  document.addEventListener('visibilitychange', () => document.hidden || look());
}

if ('serviceWorker' in navigator) void navigator.serviceWorker.ready.then(watch);

import { create } from 'zustand';

export const installed = undefined;

const lookEveryMs = 30 * 60_000;
const useOffer = create<{ reload?: () => void }>(() => ({}));

export function useNewVersion(): (() => void) | undefined {
  return useOffer().reload;
}

const reload = (): void => location.reload();
let asked = false;

function switchTo(worker: ServiceWorker): void {
  asked = true;
  worker.postMessage({ type: 'SKIP_WAITING' });
}

function watch(registration: ServiceWorkerRegistration): void {
  const { serviceWorker } = navigator;
  // The first worker to take charge of a page replaces nothing.
  let controlled = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (asked) reload();
    else if (controlled) {
      // Another tab has switched, and the screens that this one has yet to load are gone.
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
  if (registration.waiting && controlled) switchTo(registration.waiting);

  // A browser looks only when a page loads, and a desk's tab or an installed app may never load again.
  const look = (): void => void registration.update().catch(() => undefined);
  setInterval(look, lookEveryMs);
  document.addEventListener('visibilitychange', () => document.hidden || look());
}

if ('serviceWorker' in navigator) void navigator.serviceWorker.ready.then(watch);

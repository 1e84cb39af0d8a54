// Loaded by the service worker. Every push must be shown, or Safari ends the subscription.
import type { PushPayload } from '@resident/domain/core/push';

declare const self: ServiceWorkerGlobalScope;

async function open(tap: Pick<PushPayload, 'id' | 'path'>): Promise<void> {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  tab?.postMessage({ tap });
  await (tab ? tab.focus() : self.clients.openWindow(tap.path));
}

self.addEventListener('push', (event) => {
  const { title, body, tag, id, path } = event.data?.json() as PushPayload & { tag: string };
  event.waitUntil(
    self.registration.showNotification(title, { body, tag, icon: '/icon-192.png', data: { id, path } }),
  );
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as PushPayload));
});

import { expect, type Page } from '@playwright/test';

/** Everything that the browser keeps for the app, as text. */
export async function keptOnDevice(page: Page): Promise<string> {
  const stored = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return { sessionStorage: Object.entries(sessionStorage), cached: requests.flat().map(({ url }) => url) };
  });
  return JSON.stringify([stored, rest]);
}

/** These words among a list's saved pages, and not only on Home. */
export function inList(words: string): RegExp {
  return new RegExp(`"pages((?!pageParams).)*${words}`);
}

/** Waits until the app itself and these words are saved. */
export async function savedOnDevice(page: Page, ...saved: (string | RegExp)[]): Promise<void> {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  for (const words of saved) await expect.poll(() => keptOnDevice(page)).toMatch(words);
}

export async function goOffline(page: Page, ...saved: (string | RegExp)[]): Promise<void> {
  await savedOnDevice(page, ...saved);
  await page.context().setOffline(true);
}

import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Shot } from './pictures';

const devices: Record<Shot['device'], BrowserContextOptions> = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  desk: { viewport: { width: 1280, height: 844 } },
};

// A screen asks for its data after its code has come, so one quiet moment is not enough.
const quietMs = 800;

interface Visit {
  page: Page;
  /** Where the account's residence is: `/m/…`. */
  residence: string;
  settle: () => Promise<void>;
}

/** Gives a function that waits until the page has had no request under way for a while. */
function watchRequests(page: Page): () => Promise<void> {
  let events = 0;
  const open = new Set<unknown>();
  page.on('request', (request) => (events++, open.add(request)));
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  return async () => {
    let seen: number;
    do {
      seen = events;
      await page.waitForTimeout(quietMs);
    } while (open.size > 0 || events > seen);
  };
}

async function signIn(browser: Browser, baseURL: string, { account, device }: Shot): Promise<Visit> {
  const page = await browser.newPage({
    ...devices[device],
    baseURL,
    locale: 'en-US',
    deviceScaleFactor: 1.25,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const settle = watchRequests(page);
  await page.goto('/');
  const offer = page.getByText(`${account}@example.com`, { exact: true });
  await offer.click();
  await offer.waitFor({ state: 'hidden' });
  await settle();
  return { page, settle, residence: /\/m\/[^/]+/.exec(page.url())?.[0] ?? '' };
}

/** Takes shots of the demo at this address as PNGs, signing each account in once. */
export function cameraAt(browser: Browser, baseURL: string): (shot: Shot) => Promise<Buffer> {
  const visits = new Map<string, Visit>();
  return async (shot) => {
    const visitor = `${shot.account} ${shot.device}`;
    const visit = visits.get(visitor) ?? (await signIn(browser, baseURL, shot));
    visits.set(visitor, visit);

    const { page, residence, settle } = visit;
    await page.goto(shot.path.startsWith('/') ? shot.path : `${residence}/${shot.path}`);
    await settle();
    for (const words of shot.taps) {
      await page.getByRole('button').getByText(words).first().click();
      await settle();
    }
    await page.mouse.move(0, 0);
    return page.screenshot({ animations: 'disabled' });
  };
}

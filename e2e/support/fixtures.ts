import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';
import { addBuilding, type TestBuilding } from '@resident/server/testing/people';
import { startWorld, type World } from '@resident/server/testing/world';
import { savedOnDevice } from './device';
import { signIn } from './steps';

interface Fixtures {
  building: TestBuilding;
  /** Opens the app in a browser of its own, and signs this address in with an emailed code. */
  openAs: (person: { email: string }) => Promise<Page>;
}

/** Collects uncaught errors, and whatever the content security policy blocked. */
function watchFaults(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
  context.on('console', (message) => {
    // The browser logs every refused or offline request, and tests cause those on purpose.
    const expected = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (message.type() === 'error' && !expected) faults.push(message.text());
  });
}

/** Each worker runs the real server on a database of its own, and each test has its own building. */
export const test = base.extend<Fixtures, { world: World }>({
  world: [
    async ({ browserName: _ }, provide) => {
      const world = await startWorld({ webRoot: process.env.TEST_WEB_ROOT, workers: true });
      await provide(world);
      await world.close();
    },
    { scope: 'worker', timeout: 60_000 },
  ],
  // Installing the app fetches every screen, so only the tests that are about it do.
  serviceWorkers: ({ browserName: _ }, provide, { tags }) =>
    provide(tags.includes('@installed') ? 'allow' : 'block'),
  baseURL: ({ world }, provide) => provide(world.url),
  async context({ context }, provide) {
    const faults: string[] = [];
    watchFaults(context, faults);
    await provide(context);
    expect(faults, 'errors in the page').toEqual([]);
  },
  async building({ world }, provide) {
    await provide(await addBuilding(world));
    world.travel(new Date());
  },
  async openAs({ browser, serviceWorkers, world }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async ({ email }) => {
      const context = await browser.newContext();
      contexts.push(context);
      watchFaults(context, faults);
      const page = await context.newPage();
      await page.goto('/');
      await signIn(page, world, email);
      // A page that is still loading when the service worker takes over is never claimed by it.
      if (serviceWorkers === 'allow') await savedOnDevice(page);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(faults, 'errors in the page').toEqual([]);
  },
});

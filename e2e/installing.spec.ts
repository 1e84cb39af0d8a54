import { appendFile, cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { addAdminPerson } from '@resident/server/testing/people';
import { startWorld } from '@resident/server/testing/world';
import { audit } from './support/accessibility';
import { savedOnDevice } from './support/device';
import { test } from './support/fixtures';
import { button, field, text } from './support/steps';

test('the web app can be installed, and an open tab takes a new version when asked @desk @installed', async ({
  page,
}) => {
  // A release of its own, which the other tests' browsers never see.
  const webRoot = await mkdtemp(join(tmpdir(), 'resident-release-'));
  await cp(process.env.TEST_WEB_ROOT ?? '', webRoot, { recursive: true });
  for (const name of await readdir(webRoot)) if (name.startsWith('sw.js.')) await rm(join(webRoot, name));
  const world = await startWorld({ webRoot });
  const release = async () => {
    await appendFile(join(webRoot, 'sw.js'), '\n// a new release');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(text(page, 'A new version is ready.')).toBeVisible();
  };
  const isWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null).catch(() => true);

  try {
    await page.goto(world.url);
    await savedOnDevice(page);
    const browser = await page.context().newCDPSession(page);
    const { errors, data = '' } = await browser.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    const { icons, ...manifest } = JSON.parse(data);
    expect(manifest).toMatchObject({ name: 'Resident', display: 'standalone', start_url: '/' });
    expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
    for (const { src } of icons)
      expect((await page.request.get(world.url + src)).headers()['content-type']).toBe('image/png');
    await expect(text(page, 'A new version is ready.')).toBeHidden();

    await field(page, 'Email').fill('half@typed');
    await release();
    await expect(field(page, 'Email')).toHaveValue('half@typed');
    await audit(page, 'the offer of a new version');
    await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
    expect(await isWaiting()).toBe(false);

    await expect(field(page, 'Email')).toBeVisible();
    await release();
    // A worker that is serving a page load may take minutes to give way, so only the asking is checked.
    await page.addInitScript(() => {
      if (!('ServiceWorker' in window)) return;
      ServiceWorker.prototype.postMessage = (message) => void Object.assign(window, { asked: message });
    });
    await page.reload();
    await expect.poll(() => page.evaluate('window.asked')).toEqual({ type: 'SKIP_WAITING' });
  } finally {
    await page.goto('about:blank');
    await world.close();
    await rm(webRoot, { recursive: true });
  }
});

test('an admin publishes the pages, and anyone reaches them from sign-in @phone @installed', async ({
  world,
  openAs,
  page,
}) => {
  const admin = await openAs(await addAdminPerson(world));
  await button(admin, 'Privacy, terms and contact').click();
  await field(admin, 'Privacy policy').fill('# What we keep\nYour <b>name</b> and email.');
  await field(admin, 'Contact us').fill('Call 212 555 0100.');
  await button(admin, 'Publish').click();
  await expect(admin.getByRole('link')).toHaveText(['Privacy policy', 'Contact us']);
  await audit(admin, 'the public pages');

  await page.goto('/m/someone/rent/charges/one?from=payment');
  await expect(text(page, 'If you started this payment in the phone app')).toBeVisible();
  await savedOnDevice(page);
  const [policy] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Privacy policy' }).click(),
  ]);
  await expect(policy.getByRole('heading')).toHaveText(['Privacy policy', 'What we keep']);
  await expect(text(policy, 'Your <b>name</b> and email.')).toBeVisible();
});

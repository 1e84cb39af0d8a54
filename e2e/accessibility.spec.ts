import { expect, type Page } from '@playwright/test';
import { loadLanguage, translator } from '@resident/domain/core/text';
import { ensureSample } from '@resident/server/demo/sample';
import { signIn } from '@resident/server/testing/sign-in';
import { startWorld, type World } from '@resident/server/testing/world';
import { audit } from './support/accessibility';
import { test as base } from './support/fixtures';
import { checkLayout } from './support/layout';
import { button, field, openProfile, text } from './support/steps';
import { addressOf, declaredPaths, visitorOf } from './support/tour';
import { goOffline } from './support/device';

const test = base.extend<{ demo: World }>({
  demo: [
    async ({ browserName: _ }, provide) => {
      const world = await startWorld({ webRoot: process.env.TEST_WEB_ROOT });
      await ensureSample(world.services);
      await world.runJobs();
      await provide(world);
      await world.close();
    },
    { timeout: 120_000 },
  ],
});

const painted = (page: Page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

/** axe in both schemes, and the layout with ordinary text and with the browser's font size doubled. */
async function inspect(page: Page, screen: string) {
  await audit(page, screen);
  await checkLayout(page, screen, 16);
  await page.emulateMedia({ colorScheme: 'dark' });
  await painted(page);
  await audit(page, `${screen} in the dark`, ['color-contrast', 'link-in-text-block']);

  const title = page.getByRole('heading', { level: 1 }).first();
  const titleSize = () => title.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
  const usual = await titleSize();
  const setRem = (size: string) =>
    page.evaluate((size) => (document.documentElement.style.fontSize = size), size);
  await setRem('200%');
  await expect.poll(titleSize, { intervals: [20] }).toBeGreaterThan(usual);
  await checkLayout(page, `${screen} with 200% text`, 8);
  await setRem('');
  await page.emulateMedia({ colorScheme: 'light' });
  await painted(page);
}

test.describe('in Spanish, which is the longer', () => {
  test.use({ locale: 'es-MX', baseURL: undefined });

  test('every screen meets WCAG 2.2 AA, at 320 px and with 200% text', async ({
    demo: world,
    page,
    context,
    isMobile,
  }) => {
    test.setTimeout(600_000);
    await loadLanguage('es');
    const t = translator('es');
    if (isMobile) await page.setViewportSize({ width: 320, height: 640 });

    let asking = 0;
    page.on('request', () => asking++);
    page.on('requestfinished', () => asking--);
    page.on('requestfailed', () => asking--);
    const refused: string[] = [];
    page.on('response', (answer) => answer.ok() || answer.status() === 304 || refused.push(answer.url()));
    const settled = async () => {
      await expect.poll(async () => (await painted(page), asking), { intervals: [20] }).toBe(0);
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    };

    async function enter(account: string) {
      const email = `${account}@example.com`;
      await settled();
      await context.clearCookies();
      await page.evaluate(() => localStorage.clear());
      await page.goto(world.url);
      await field(page, t('accounts.email')).fill(email);
      await button(page, t('accounts.sendCode')).click();
      await field(page, t('accounts.code')).waitFor();
      const code = /sesión es (\d{6})/.exec(world.outbox.mail.at(-1).text)[1];
      if (account === 'admin') await inspect(page, 'the code');
      await field(page, t('accounts.code')).fill(code);
      await button(page, t('accounts.signIn')).click();
      await expect(field(page, t('accounts.code'))).toBeHidden();
      await settled();
      return signIn(world, email);
    }

    await page.goto(world.url);
    await button(page, t('accounts.sendCode')).click();
    await expect(text(page, t('fields.required'))).toBeVisible();
    await inspect(page, 'sign-in');

    let visitor = await enter('admin');
    const paths = await declaredPaths(page);
    expect(paths).toContain('/m/:membershipId/rent/charges/:chargeId');
    for (const account of new Set(['admin', ...paths.map(visitorOf)])) {
      if (account !== 'admin') visitor = await enter(account);
      for (const path of paths.filter((each) => visitorOf(each) === account)) {
        const address = await addressOf(world, visitor, path);
        // Going back loads no page, which would take as long as all the checks.
        await page.evaluate((address) => {
          history.replaceState(null, '', address);
          dispatchEvent(new PopStateEvent('popstate'));
        }, address);
        await settled();
        expect.soft(new URL(page.url()).pathname, `${path} needs a visitor in support/tour.ts`).toBe(address);
        expect.soft(refused.splice(0), path).toEqual([]);
        await expect(text(page, t('navigation.crashed'))).toBeHidden();
        await inspect(page, path);
      }
    }
  });
});

test('a repair is reported and cancelled with the keyboard alone @desk', async ({ building, openAs }) => {
  const page = await openAs(await building.resident('4B'));
  const { keyboard } = page;
  async function tabTo(target) {
    await target.waitFor();
    const focused = () => target.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 40 && !(await focused()); presses++) await keyboard.press('Tab');
    await expect(target).toBeFocused();
    await expect(target).not.toHaveCSS('outline-style', 'none');
  }
  const press = async (target, key = 'Enter') => tabTo(target).then(() => keyboard.press(key));

  await press(button(page, /^Report a repair/));
  await press(button(page, 'Send request'));
  await expect(text(page, /Choose one|This is required/)).toBeVisible();
  await inspect(page, 'a form with errors');
  await press(page.getByRole('radio', { name: 'Plumbing' }), 'Space');
  await tabTo(field(page, 'Where is it?'));
  await keyboard.type('Kitchen');
  await tabTo(field(page, 'What is wrong?'));
  await keyboard.type('The tap drips all night');
  await press(button(page, 'Send request'));

  await press(button(page, 'Cancel request'));
  await expect(button(page, 'Keep it')).toBeVisible();
  await audit(page, 'a confirmation');
  await keyboard.press('Escape');
  await expect(button(page, 'Cancel request')).toBeFocused();
  await keyboard.press('Enter');
  await press(page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }));
  await expect(text(page, /^Canceled$/)).toBeVisible();
});

test('a chosen language shows at once, lasts offline and ends with the sign-in @phone @installed', async ({
  building,
  openAs,
}) => {
  const page = await openAs(await building.resident('4B'));
  const spanishFetched = () =>
    page.evaluate(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('catalogue.es')),
    );
  await openProfile(page);
  expect(await spanishFetched()).toBe(false);
  await field(page, 'Full name').fill('Not saved yet');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(field(page, 'Nombre completo')).toHaveValue('Not saved yet');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  expect(await spanishFetched()).toBe(true);
  await button(page, 'Atrás').click();
  await button(page, 'Descartar').click();
  await page.getByRole('navigation').getByText('Inicio').click();
  await expect(text(page, 'Pedir una reparación')).toBeVisible();

  await goOffline(page, '\\"language\\":\\"es');
  await page.reload();
  await expect(text(page, 'Sin conexión – se muestran datos guardados')).toBeVisible();
  await page.context().setOffline(false);
  await page.goto('/profile');
  await button(page, 'Cerrar sesión').click();
  await expect(button(page, 'Email me a code')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

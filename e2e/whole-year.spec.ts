import { readFile } from 'node:fs/promises';
import { type Browser, test as base, expect, type Page } from '@playwright/test';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { jpeg, pdf } from '@resident/server/testing/images';
import { codesIn } from './support/camera';
import { type Site, withEmptySite } from './support/site';
import { attach, button, field, goTo, inSheet, signIn, text } from './support/steps';

const test = base.extend<{ site: Site }>({
  site: ({ browserName: _ }, provide) => withEmptySite('admin@example.com', provide),
  baseURL: ({ site }, provide) => provide(site.url),
  serviceWorkers: 'block',
});

/** 200 units. Nobody on the top floor has an address. */
function roster(): Buffer {
  const rows = Array.from({ length: 200 }, (_, index) => {
    const floor = Math.floor(index / 10) + 1;
    const unit = `${floor}${'ABCDEFGHIJ'.charAt(index % 10)}`;
    const [name, email] = unit === '4B' ? ['Maya Chen', 'maya'] : [`Tenant ${unit}`, unit];
    return `${unit},${name},${floor === 20 ? '' : `${email}@example.com`},2024-01-15,"$1,475.00"`;
  });
  return Buffer.from(['Unit,Name,Email,Move-in date,Rent', ...rows].join('\r\n'));
}

/** Follows the link in an invite, and notes everything that the browser asks of the API and is told. */
async function joinFromEmail(browser: Browser, site: Site, email: string, name: string) {
  const link = () => site.outbox.mail.find(({ to }) => to === email)?.text.match(/http\S+/)?.[0];
  await expect.poll(link, { timeout: 90_000 }).toContain('/join?code=');
  const page = await (await browser.newContext()).newPage();
  const seen = { urls: new Set<string>(), answers: [] as string[], authorization: '' };
  page.on('response', async (response) => {
    if (!response.url().includes('/api/v1/')) return;
    seen.urls.add(response.url());
    seen.authorization = response.request().headers().authorization ?? seen.authorization;
    seen.answers.push(await response.text().catch(() => ''));
  });
  await page.goto(link() ?? '');
  await signIn(page, site, email);
  await field(page, 'Full name').fill(name);
  await button(page, 'Continue').click();
  await button(page, 'Join').click();
  await expect(text(page, /Cedar Row.*4B|4B.*Cedar Row/)).toBeVisible();
  const membershipId = /\/m\/([^/]+)/.exec(page.url())?.[1] ?? '';
  const statusOf = async (url: string) =>
    (await fetch(url, { headers: { authorization: seen.authorization } })).status;
  return { page, seen, membershipId, statusOf };
}

async function open4B(office: Page): Promise<void> {
  await office.goto(office.url().replace(/(\/m\/[^/]+).*/, '$1/residents?search=4B'));
  await button(office, /^Unit 4B/).click();
}

test('from an empty server to the next tenant, who sees nothing of the last @desk', async ({
  browser,
  site,
  page: office,
}) => {
  test.setTimeout(300_000);
  const today = dateIn('America/Chicago', new Date());
  const invited = () => site.outbox.mail.filter(({ subject }) => subject === 'Your invite to Cedar Row');

  await test.step('the admin adds a building and its roster', async () => {
    await office.goto('/');
    await signIn(office, site, 'admin@example.com');
    await field(office, 'Full name').fill('Dana Ortiz');
    await button(office, 'Continue').click();
    await button(office, 'Add a building').click();
    await field(office, 'Name').fill('Cedar Row');
    await field(office, 'Time zone').fill('America/Chicago');
    await button(office, 'Add building').click();
    await button(office, /^Set up this building/).click();
    await expect(text(office, '1 of 6 steps done')).toBeVisible();
    await button(office, /^Import the residents/).click();
    await attach(office, 'Choose a file', 'roster.csv', roster());
    await office.getByLabel('Charge monthly rent from').fill(today);
    await expect(text(office, '200 units, 200 households, 200 invites, 200 rent schedules')).toBeVisible();
    await button(office, 'Import residents').click();
    await expect(text(office, 'Earlier imports')).toBeVisible();
  });

  await test.step('invites go out by letter, and by email when the admin says so', async () => {
    await goTo(office, 'Residents');
    await expect(text(office, '3 of 6 steps done')).toBeVisible();
    await button(office, 'Back').click();
    await button(office, 'Not joined yet').click();
    await button(office, 'Invite letters').click();
    const download = office.waitForEvent('download');
    await button(office, 'People with no email (10)').click();
    const paper = await browser.newPage();
    await paper.setContent(await readFile(await (await download).path(), 'utf8'));
    await expect(paper.locator('section')).toHaveCount(10);
    const letter = paper.locator('section', { hasText: 'Tenant 20A' });
    const code = await letter.locator('h2').innerText();
    expect(await codesIn(await letter.screenshot())).toEqual([`${site.url}/join?code=${code}`]);
    await paper.close();
    await inSheet(office, 'Close').click();

    expect(invited()).toEqual([]);
    await button(office, 'Email 190 people').click();
  });

  const maya = await joinFromEmail(browser, site, 'maya@example.com', 'Maya Chen');

  await test.step('Maya reports a repair, gets a package and her lease, and pays a month', async () => {
    const { page } = maya;
    await goTo(page, 'Requests');
    await button(page, 'New request').first().click();
    await page.getByRole('radio', { name: 'Plumbing' }).click();
    await field(page, 'Where').fill('Kitchen');
    await field(page, 'What is wrong?').fill('The tap drips all night');
    await attach(page, 'Add photo', 'tap.jpg', await jpeg());
    await expect(button(page, 'Remove Photo 1')).toBeVisible();
    await button(page, 'Send request').click();
    await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 64);

    await goTo(office, 'Packages');
    await button(office, 'Log packages').click();
    await office.getByRole('radio', { name: 'UPS', exact: true }).click();
    await field(office, 'Location').fill('Shelf Quince');
    await field(office, 'Unit, name or barcode').fill('maya');
    await button(office, /Unit 4B/).click();
    await expect(button(office, /4B.*Logged/)).toBeVisible();

    await open4B(office);
    await expect(text(office, 'The tap drips all night')).toBeVisible();
    await expect(text(office, 'Shelf Quince')).toBeVisible();
    await button(office, 'Add a document').click();
    await field(office, 'Title').fill('Signed lease');
    await attach(office, 'Add photo or PDF', 'lease.pdf', pdf);
    await expect(text(office, /^PDF/)).toBeVisible();
    await inSheet(office, 'Add document').click();
    await goTo(page, 'Documents');
    const lease = page.waitForEvent('download');
    await button(page, /^Signed lease/).click();
    expect(await readFile(await (await lease).path())).toEqual(pdf);

    await goTo(page, 'Rent');
    await expect(text(page, '$1,475.00')).toBeVisible();
    await button(office, /^Balance \$1,475\.00/).click();
    await button(office, /^Rent.*\$1,475\.00.*(Due|Overdue)$/).click();
    await button(office, 'Record payment').click();
    await field(office, 'Check number').fill('204');
    await inSheet(office, 'Record payment').click();
    await expect(button(page, /^Rent.*Paid/)).toBeVisible();
    await goTo(page, 'Notifications');
    for (const words of ['Signed lease', 'Shelf Quince']) await expect(text(page, words)).toBeVisible();
  });
  const files = [...maya.seen.urls].filter((url) => /\/files\/[\w-]{36}/.test(url));
  expect(files.length).toBeGreaterThanOrEqual(2);
  for (const url of files) expect(await maya.statusOf(url)).toBe(200);

  await test.step('her move-out is scheduled, the next tenant is invited, and she leaves early', async () => {
    await open4B(office);
    await button(office, 'Schedule move-out').click();
    await office.getByLabel('Last day').fill(addDays(today, 5));
    for (const effect of [/^1 person loses access/, /^1 monthly charge stops/, /^1 package is flagged/])
      await expect(text(office, effect)).toBeVisible();
    await inSheet(office, 'Schedule move-out').click();
    await expect(text(maya.page, 'Your last day in this home is')).toBeVisible();

    await button(office, 'Start the next tenancy').click();
    await expect(office.getByLabel('Starts on')).toHaveValue(addDays(today, 6));
    await office.getByLabel('Starts on').fill(today);
    await inSheet(office, 'Start tenancy').click();
    await expect(text(office, 'Next household')).toBeVisible();
    await button(office, 'Invite someone').last().click();
    await field(office, 'Email').fill('noor@example.com');
    await inSheet(office, 'Create invite').click();

    await button(office, 'Change move-out').click();
    await button(office, 'Move out now').click();
    await office
      .getByRole('dialog', { name: 'Move this household out now?' })
      .getByRole('button', { name: 'Move out now' })
      .click();
    await expect(text(office, 'Earlier tenancies')).toBeVisible();
  });

  await test.step('she keeps her ledger and nothing else', async () => {
    await expect(maya.page.getByRole('navigation').getByText('Documents')).toBeHidden();
    await maya.page.getByRole('navigation').getByText('Rent', { exact: true }).click();
    await text(maya.page, 'Payment history').click();
    await expect(button(maya.page, /Maya Chen.*\$1,475\.00/)).toBeVisible();
    for (const url of files) expect(await maya.statusOf(url)).toBe(403);
  });

  await test.step('Noor finds no trace of her on any screen, in any answer, file or email', async () => {
    const noor = await joinFromEmail(browser, site, 'noor@example.com', 'Noor Aziz');
    const bare = {
      Requests: 'No requests yet',
      Rent: 'No rent charges recorded',
      Packages: 'No packages waiting',
      Documents: 'No documents yet',
      Notifications: 'Nothing here yet',
    };
    for (const [section, words] of Object.entries(bare)) {
      await goTo(noor.page, section);
      await expect(text(noor.page, words)).toBeVisible();
    }

    // Every read that Maya's screens made, asked again as Noor.
    for (const url of maya.seen.urls) {
      if (!url.includes(maya.membershipId)) continue;
      expect(await noor.statusOf(url), url).toBeGreaterThanOrEqual(400);
      const answer = await fetch(url.replace(maya.membershipId, noor.membershipId), {
        headers: { authorization: noor.seen.authorization },
      });
      noor.seen.answers.push(await answer.text());
    }
    for (const url of files)
      expect(await noor.statusOf(url.replace(maya.membershipId, noor.membershipId))).toBe(404);

    const mail = site.outbox.mail.filter(({ to }) => to === 'noor@example.com');
    const shown = [...noor.seen.answers, JSON.stringify(mail)].join();
    for (const trace of ['Maya Chen', 'maya@', 'tap drips', 'Shelf Quince', 'Signed lease', ':147500']) {
      expect(maya.seen.answers.join()).toContain(trace);
      expect(shown).not.toContain(trace);
    }
    await Promise.all([maya, noor].map(({ page }) => page.context().close()));
  });

  await expect.poll(() => new Set(invited().map(({ to }) => to)).size).toBe(191);
  expect(invited()).toHaveLength(191);
});

import { setTimeout as sleep } from 'node:timers/promises';
import { chromium } from '@playwright/test';
import { filesApi } from '@resident/domain/core/files';
import { findChromium } from '@resident/server/testing/chromium';
import { Client } from '@resident/server/testing/client';
import { report } from '@resident/server/testing/maintenance';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { signIn, text } from '../support/steps';
import { picker, seed, short } from './chance';
import { capacity, gatherPeople, startLoad } from './load';
import { startSite } from './site';

let site, people, page, acknowledged, trouble;
const afterwards = [];
const column = async (query) => (await site.rows(query)).map((row) => Object.values(row)[0]).sort();

const unfinished = `
  select (select count(*) from notifications where pending) + (select count(*) from deliveries)
    + (select count(*) from payment_events where "processedAt" is null)`;

async function weatherStorm() {
  const pick = picker(0);
  const kills = Array.from({ length: short ? 4 : 20 }, () => () => pick(site.servers).crash());
  const left = [...kills, ...Object.values(site.faults)];
  const { stop, refusals } = await startLoad(site, people);
  while (left.length > 0) {
    await sleep(pick([500, 1000, 1500]));
    await left.splice(pick([...left.keys()]), 1)[0](refusals);
  }
  ({ acknowledged, trouble } = await stop());

  const caughtUp = async () => {
    // A delivery that a killed process had claimed waits two minutes.
    if (short) await site.rows('update deliveries set "dueAt" = now() where attempts > 0');
    expect(await column(unfinished)).toEqual(['0']);
  };
  await vi.waitFor(caughtUp, { timeout: 420_000, interval: 2000 });
  const counts = Object.entries(acknowledged).map(([kind, each]) => `${each.length} ${kind}`);
  console.log(
    `Seed ${seed}: ${counts.join(', ')}; retried ${trouble.unreachable} unanswered and ${trouble.busy} busy`,
  );
}

beforeAll(async () => {
  site = await startSite();
  afterwards.push(site.close);
  people = await gatherPeople(site);
  const browser = await chromium.launch({ executablePath: findChromium() });
  afterwards.push(() => browser.close());
  page = await browser.newPage();
  await page.goto(site.servers[0].url);
  const mailbox = {
    get mail() {
      return site.mail();
    },
  };
  await signIn(page, { outbox: mailbox }, people.residents.at(-1).email);
  await text(page, 'Report a repair').waitFor();
  await page.evaluate('window.neverReloaded = true');
  await weatherStorm();
});
afterAll(() => Promise.all(afterwards.map((close) => close())));

test('the faults were felt, and each was answered with a 503 or not at all', () => {
  expect(trouble.unreachable).toBeGreaterThan(0);
  expect(trouble.busy).toBeGreaterThan(0);
  expect(trouble.broken).toEqual([]);
});

test.each([
  ['requests', 'select description from requests'],
  ['packages', 'select location from packages'],
  ['messages', "select body from messages where body like 'mark %'"],
  ['charges', 'select description from charges'],
  ['cheques', "select note from ledger_entries where method = 'cheque'"],
  ['pages', 'select a."sessionId" from ledger_entries e join payment_attempts a on a.id = e."attemptId"'],
])('every acknowledged write exists exactly once: %s', async (kind, query) => {
  expect(acknowledged[kind].length).toBeGreaterThan(0);
  expect(await column(query)).toEqual(acknowledged[kind].toSorted());
});

test('every photo can be read from either server', async () => {
  for (const [index, { resident, key, size }] of acknowledged.photos.entries()) {
    const client = new Client(site.servers[index % 2].url, resident.accessToken, resident.membershipId);
    const photo = await client.send(filesApi.download, { params: { fileKey: key } });
    expect((await photo.arrayBuffer()).byteLength).toBe(size);
  }
});

test('bookings are as acknowledged, and no slot is overbooked', async () => {
  const byId = acknowledged.bookings.toSorted((one, other) => (one.id < other.id ? -1 : 1));
  expect(await site.rows('select id, status from bookings order by id')).toEqual(byId);
  const taken = await column(
    `select count(*)::int from bookings where status = 'confirmed' group by "startsAt"`,
  );
  expect(Math.max(...taken)).toBe(capacity);
});

test('every ledger adds up, to what the provider took', async () => {
  const charges = await site.rows(`
    select distinct status, "paidCents"::int, "excessCents"::int,
      (select sum("amountCents")::int from ledger_entries where "chargeId" = c.id) as entered
    from charges c`);
  expect(charges).toEqual([{ status: 'paid', paidCents: 150_000, excessCents: 0, entered: 150_000 }]);
  const taken = [...site.stripe.account.payments.values()].reduce((sum, { amount }) => sum + amount, 0);
  expect(await column(`select sum("amountCents")::int from ledger_entries where method = 'card'`)).toEqual([
    taken,
  ]);
});

test('every notification reached its person, by push or else by email', async () => {
  const entries = await site.rows(`
    select e."membershipId", n.id, n.type, n.path from inbox_entries e join notifications n on n.id = e."notificationId"`);
  expect(entries.filter(({ type }) => type === 'package')).toHaveLength(acknowledged.packages.length);

  const pushed = new Set(site.push.received.map(({ token, message }) => `${token} ${message.data.path}`));
  const mail = site.mail();
  const everyone = [people.manager, ...people.residents];
  const missed = entries.filter(({ membershipId, path }) => {
    const { token, email } = everyone.find((person) => person.membershipId === membershipId);
    const link = `/m/${membershipId}/${path}`;
    return token
      ? !pushed.has(`${token} ${link}`)
      : !mail.some(({ to, text }) => to === email && text.includes(link));
  });
  expect(missed).toEqual([]);
});

test('a browser that was open throughout follows the next change, with no reload or sign-in', async () => {
  const { accessToken, membershipId } = people.residents.at(-1);
  await report(new Client(site.servers[1].url, accessToken, membershipId), {
    description: 'Calm after the storm',
  });
  await text(page, 'Calm after the storm').waitFor({ timeout: 60_000 });
  expect(await page.evaluate('window.neverReloaded')).toBe(true);
});

test("both servers stop cleanly, and no log holds a token or anyone's words", async () => {
  for (const server of site.servers) {
    const { code, stdout } = await server.stop();
    expect(code).toBe(0);
    expect([...server.logs, stdout].join('')).not.toMatch(/mark [\da-f]{8}|eyJ|@example\.com/);
  }
});

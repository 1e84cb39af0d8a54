import { expect } from '@playwright/test';
import { addNeighbour, startThread } from '@resident/server/testing/community';
import { sql } from 'kysely';
import { test } from './support/fixtures';
import { reportRepair } from './support/requests';
import { button, goTo, text } from './support/steps';

test("a resident's Home needs at most 300 kB of scripts @phone", async ({ building, openAs }) => {
  const page = await openAs(await building.resident('4B'));
  const html = await (await page.request.get('/')).text();
  const named = Array.from(html.matchAll(/"(\/[^"]+\.js)"/g), ([, path = '']) => path);
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !named.includes(pathname),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(button(page, /Report a repair/)).toBeVisible();

  const served = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((total, { encodedBodySize }) => total + encodedBodySize, 0),
  );
  expect(served).toBeGreaterThan(100_000);
  expect(served).toBeLessThanOrEqual(300_000);
});

test('a list scrolled through 600 items keeps few rows mounted, and saves only its start @phone', async ({
  building,
  openAs,
  world,
}) => {
  const maya = await building.resident('4B');
  const { id } = await reportRepair(maya, 'The oldest repair');
  const copied = sql.raw(`"buildingId", "unitId", "tenancyId", category, location, "photoKeys",
    "entryPermitted", urgent, status, "createdBy", "createdAt", "updatedAt"`);
  await sql`insert into requests (${copied}, number, description)
    select ${copied}, number + n, 'Repair ' || n from requests, generate_series(1, 599) n where id = ${id}`.execute(
    world.db,
  );
  const page = await openAs(maya);
  await goTo(page, 'Requests');
  const first = await text(page, 'Repair 599').elementHandle();

  const mostMounted = await first!.evaluate(async (row) => {
    let list = row.parentElement!;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
    let most = 0;
    while (!list.textContent.includes('The oldest repair')) {
      list.scrollTop = list.scrollHeight;
      await new Promise((resolve) => setTimeout(resolve, 20));
      most = Math.max(most, list.querySelectorAll('[role=button]').length);
    }
    return most;
  });
  expect(mostMounted).toBeLessThan(150);

  const pagesAsked: string[] = [];
  await page.reload();
  page.on('request', (request) => request.url().includes('/requests') && pagesAsked.push(request.url()));
  await expect(text(page, 'Repair 599')).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(new Set(pagesAsked).size).toBeLessThanOrEqual(5);
});

test('a thread scrolled back through 600 messages keeps few mounted @phone', async ({
  building,
  openAs,
  world,
}) => {
  const maya = await addNeighbour(building, '4B');
  const { id } = await startThread(maya, 'Counting', 'The first line');
  const copied = sql.raw('"conversationId", "authorId", "userId", state, published, "createdAt"');
  await sql`insert into messages (${copied}, position, body)
    select ${copied}, position + n, 'Line ' || n from messages, generate_series(1, 599) n
    where "conversationId" = ${id}`.execute(world.db);
  await world.db.updateTable('conversations').set({ lastPosition: 600 }).where('id', '=', id).execute();
  const page = await openAs(maya);
  await page.goto(`/m/${maya.membershipId}/community/threads/${id}`);
  await expect(text(page, 'Line 599')).toBeInViewport();

  const log = page.getByRole('log');
  await log.evaluate(async (scroller) => {
    while (!scroller.textContent.includes('The first line')) {
      scroller.scrollBy({ top: -scroller.clientHeight });
      await new Promise(requestAnimationFrame);
    }
  });
  await expect.poll(() => log.getByText(/^Line \d+$/).count()).toBeLessThan(400);
  await button(page, 'Go to the latest').click();
  await expect(text(page, 'Line 599')).toBeInViewport();
});

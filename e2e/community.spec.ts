import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import { communityApi } from '@resident/domain/features/community/contract';
import { officeApi } from '@resident/domain/features/office/contract';
import { turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import { addNeighbour, messagesOf, say, startThread } from '@resident/server/testing/community';
import { goOffline } from './support/device';
import { test } from './support/fixtures';
import { button, field, goTo, openProfile, text } from './support/steps';

const log = (page: Page) => page.getByRole('log', { name: 'Messages' });
const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true });

async function send(page: Page, words: string) {
  await page.getByRole('textbox', { name: /^Write a/ }).fill(words);
  await button(page, 'Send').click();
}

async function report(page: Page, author: string) {
  await button(page, new RegExp(`message from ${author}`))
    .last()
    .click();
  await button(page, 'Report message').click();
  await field(page, 'What is wrong?').fill('This is an insult.');
  await button(page, 'Send report').click();
}

test('two residents talk live, one blocks the other, three reports hide a reply and a manager reviews it @desk', async ({
  building,
  openAs,
}) => {
  const [maya, omar] = [
    await building.resident('4B', { name: 'Maya Chen' }),
    await addNeighbour(building, '7D', 'Omar Aziz'),
  ];
  const [hers, his, office] = await Promise.all([maya, omar, await building.staff('manager')].map(openAs));
  if (!hers || !his || !office) throw new Error('A browser did not open');
  for (const page of [hers, his]) await goTo(page, 'Community');

  await button(hers, 'New thread').click();
  await field(hers, 'Title').fill('Bikes on the stairs');
  await field(hers, 'Message').fill('Whose are they?');
  await button(hers, 'Read the house rules').click();
  await button(hers, 'I agree').click();
  await button(hers, 'Post').click();
  await text(his, 'Bikes on the stairs').click();
  await field(his, 'Write a reply').fill('Mine, <b>nosy</b>');
  await his.keyboard.press('Enter');
  await expect(log(hers)).toContainText('Mine, <b>nosy</b>');

  await button(his, 'Maya Chen, Floor 4').click();
  await button(his, 'Send a direct message').click();
  await send(his, 'Leave my bikes alone');
  await report(hers, 'Omar Aziz');
  await button(hers, 'Back').click();
  await button(hers, /Direct messages.*1 new/).click();
  await text(hers, 'Leave my bikes alone').click();
  await send(hers, 'Please stop');
  await expect(log(his)).toContainText('Please stop');
  await button(hers, 'Conversation options').click();
  await button(hers, 'Block').click();
  await inSheet(hers, 'Block').click();
  await expect(text(hers, 'You blocked this person')).toBeVisible();
  await send(his, 'Are you there?');
  await expect(text(his, 'Sending…')).toBeHidden();
  await expect(log(hers)).not.toContainText('Leave my bikes alone');

  const [thread = { id: '' }] = (await omar.call(communityApi.threads)).items;
  const messageId = (await messagesOf(omar, thread))[1]?.id;
  await button(his, 'Back').click();
  for (const unit of ['1A', '2A'])
    await (
      await building.resident(unit)
    ).call(communityApi.reportMessage, { params: { messageId }, body: { reason: 'Rude' } });
  await expect(log(his)).toContainText('hidden until a manager reviews it');

  await goTo(office, 'Moderation');
  await button(office, /Message by Omar Aziz.*3 reports/).click();
  await expect(text(office, 'Whose are they?')).toBeVisible();
  await button(office, 'Remove').click();
  await field(office, 'Reason').fill('No name-calling.');
  await inSheet(office, 'Remove').click();
  await expect(text(office, 'Nothing to review')).toBeVisible();
  await expect(log(his)).toContainText('Removed by a manager: No name-calling.');

  await goTo(office, 'Inbox');
  await button(office, 'Hours and contacts').click();
  await field(office, 'Office hours').fill('Daily, 8 to 8');
  await button(office, 'Save').click();
  await goTo(his, 'Office and contacts');
  await expect(text(his, 'Daily, 8 to 8')).toBeVisible();
  await button(his, 'Message the office').click();
  await send(his, 'I am sorry.');
  await button(office, /Omar Aziz.*Needs a reply/).click();
  await send(office, 'Thank you, Omar.');
  await expect(log(his)).toContainText('Thank you, Omar.');

  await goTo(office, 'Community');
  await text(office, 'Bikes on the stairs').click();
  await button(office, /Options for the message from Maya Chen/).click();
  await button(office, 'Remove thread').click();
  await field(office, 'Reason').fill('Settled.');
  await inSheet(office, 'Remove').click();
  await expect(text(office, 'No threads yet')).toBeVisible();

  await openProfile(hers);
  await button(hers, 'Unblock').click();
  await expect(text(hers, 'Blocked people')).toBeHidden();
});

test('a cut socket polls and recovers with nothing missing, and a retried message is sent once @phone @installed', async ({
  building,
  openAs,
  world,
}) => {
  const [maya, omar, lena] = [
    await addNeighbour(building, '4B'),
    await addNeighbour(building, '7D'),
    await addNeighbour(building, '9A'),
  ];
  const thread = await startThread(omar, 'Counting', 'Line 0');
  let written = 0;
  const write = async (count: number) => {
    for (let left = count; left > 0; left--) await say(left % 2 ? omar : lena, thread, `Line ${++written}`);
  };
  await write(44);

  const page = await openAs(maya);
  const lines = async () =>
    (
      await log(page)
        .getByText(/^Line \d+$/)
        .allTextContents()
    ).map((line) => Number(line.slice(5)));
  const expectEveryLine = () =>
    expect.poll(lines).toEqual(Array.from({ length: written + 1 }, (_, index) => index));
  let cut = false;
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/live$/, (socket) =>
    cut ? socket.close() : void sockets.push(socket.connectToServer()),
  );
  await page.clock.install();
  await page.goto(`/m/${maya.membershipId}/community/threads/${thread.id}`);
  await expect(text(page, 'Line 44')).toBeInViewport();
  expect(await lines()).toHaveLength(40);
  await log(page).evaluate((scroller) => scroller.scrollTo({ top: -scroller.scrollHeight }));
  await expectEveryLine();
  await button(page, 'Go to the latest').click();

  cut = true;
  for (const socket of sockets) await socket.close();
  await expect(text(page, 'Reconnecting…')).toBeVisible();
  await write(2);
  await page.clock.runFor(15_000);
  await expectEveryLine();
  await write(2);
  cut = false;
  await page.clock.resume();
  await page.evaluate(() => ['offline', 'online'].forEach((name) => dispatchEvent(new Event(name))));
  await expect(text(page, 'Reconnecting…')).toBeHidden();
  await write(1);
  await expectEveryLine();

  // The server saves the message, but neither its answer nor the socket says so.
  for (const socket of sockets) socket.onMessage(() => undefined);
  await page.route('**/messages', (route) => route.fetch().then(() => route.fulfill({ status: 502 })), {
    times: 1,
  });
  await send(page, 'Only once');
  await button(page, 'Try again').click();
  await expect(button(page, 'Try again')).toBeHidden();
  await expect(text(page, 'Sending…')).toBeHidden();
  await expect(log(page).getByText('Only once')).toHaveCount(1);
  expect((await messagesOf(omar, thread)).filter(({ body }) => body === 'Only once')).toHaveLength(1);

  await button(page, /^Options for the message/)
    .last()
    .click();
  await button(page, 'Delete message').click();
  await inSheet(page, 'Delete message').click();
  await expect(log(page)).toContainText('Message deleted');
  await expect(log(page)).not.toContainText('Only once');

  await world.db
    .updateTable('buildings')
    .set({ officeHours: 'Weekdays, 9 to 5' })
    .where('id', '=', building.id)
    .execute();
  await page.goto(`/m/${maya.membershipId}/office`);
  await goOffline(page, 'Weekdays, 9 to 5');
  await page.reload();
  for (const words of ['Weekdays, 9 to 5', '212 555 0199']) await expect(text(page, words)).toBeVisible();
});

test('the office is told why it cannot answer someone who has moved out @desk', async ({
  building,
  openAs,
}) => {
  const [maya, manager] = [await building.resident('4B'), await building.staff('manager')];
  const { id } = await maya.call(officeApi.open, { body: {} });
  await manager.call(turnoverApi.endTenancy, { params: { tenancyId: maya.tenancyId } });
  const page = await openAs(manager);
  await page.goto(`/m/${manager.membershipId}/inbox/${id}`);
  await expect(text(page, 'This person no longer lives here')).toBeVisible();
});

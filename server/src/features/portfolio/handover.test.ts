import { accountsApi } from '@resident/domain/features/accounts/contract';
import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { communityApi } from '@resident/domain/features/community/contract';
import { officeApi } from '@resident/domain/features/office/contract';
import { packagesApi } from '@resident/domain/features/packages/contract';
import { portfolioApi as api } from '@resident/domain/features/portfolio/contract';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAmenity, timeAhead } from '../../testing/amenities';
import { addNeighbour, messagesOf, say, startDm, startThread } from '../../testing/community';
import { codeOf, deliver } from '../../testing/packages';
import { addBuilding } from '../../testing/people';
import { startWorld } from '../../testing/world';
import { runMoveOuts } from './jobs';

const world = await startWorld();
afterAll(world.close);
beforeEach(() => world.travel('2027-03-20T20:00:00Z'));

async function passTo(moment: string) {
  world.travel(moment);
  await runMoveOuts.run(world.services, {});
}

/** Makes a person's calls come from their home in this unit. */
async function enter(person, label: string) {
  const { memberships } = await person.call(accountsApi.me);
  person.membershipId = memberships.find(
    ({ unit, status }) => unit.label === label && status === 'active',
  ).id;
}

/** Maya of 4B has a package, a booking, a confirmed notice and each kind of conversation. */
async function settledIn() {
  const building = await addBuilding(world);
  const manager = await building.staff('manager');
  const [maya, omar] = [
    await addNeighbour(building, '4B', 'Maya'),
    await addNeighbour(building, '9A', 'Omar'),
  ];
  const parcel = await deliver(manager, maya);
  const code = await codeOf(maya, parcel.id);
  const { id: amenityId } = await addAmenity(manager, { capacity: 3 });
  const slot = { amenityId, startsAt: timeAhead(building, 10, '09:00') };
  const booking = await maya.call(amenitiesApi.book, { body: slot });
  const post = await manager.call(updatesApi.create, {
    body: { category: 'notice', title: 'Gas', body: 'Off at noon', audience: 'building', urgent: true },
  });
  await maya.call(updatesApi.acknowledge, { params: { postId: post.id } });
  const [thread, dm] = [await startThread(maya), await startDm(omar, maya)];
  const office = await maya.call(officeApi.open, { body: {} });
  await say(omar, dm, 'Hello');
  await say(maya, office, 'A question');

  return {
    ...{ building, manager, maya, omar, slot, dm, office },
    transfer: async (tenancyId: string, label: string, startsOn: string) =>
      manager.call(api.transfer, {
        params: { tenancyId },
        body: { unitId: await building.unit(label), startsOn },
      }),
    async expectAllIn(unitLabel: string) {
      await enter(maya, unitLabel);
      expect(await codeOf(maya, parcel.id)).toBe(code);
      expect((await manager.call(packagesApi.list)).items).toMatchObject([{ unitLabel, flag: null }]);
      expect((await maya.call(amenitiesApi.bookings)).items).toMatchObject([
        { id: booking.id, unitLabel, status: 'confirmed' },
      ]);
      expect((await maya.call(updatesApi.list)).items).toMatchObject([{ acknowledged: true }]);
      expect((await maya.call(communityApi.dms)).items).toMatchObject([{ id: dm.id, unread: 1 }]);
      expect((await manager.call(officeApi.list)).items).toMatchObject([{ unitLabel, waiting: true }]);
      await say(manager, office, 'An answer');
      expect(await messagesOf(maya, office)).toHaveLength(2);
      await say(omar, dm, 'Still here?');
      const [opening] = await messagesOf(omar, thread);
      expect(opening?.authorId).toBe(maya.membershipId);
      await maya.call(communityApi.deleteMessage, { params: { messageId: opening!.id } });
    },
  };
}

test.each(['2027-03-20', '2027-03-25'])(
  'a transfer for %s takes along packages, bookings, read marks and conversations',
  async (startsOn) => {
    const { maya, transfer, expectAllIn } = await settledIn();
    await transfer(maya.tenancyId, '7C', startsOn);
    await passTo('2027-03-25T12:00:00Z');
    await expectAllIn('7C');
  },
);

test('they reach the last home of a household whose transfer was changed', async () => {
  const { maya, transfer, expectAllIn } = await settledIn();
  const { id } = await transfer(maya.tenancyId, '7C', '2027-03-25');
  await transfer(id, '8D', '2027-03-25');
  await passTo('2027-03-25T12:00:00Z');
  await expectAllIn('8D');
});

test('they come back when the transfer is canceled, also from a third unit', async () => {
  const { manager, maya, transfer, expectAllIn } = await settledIn();
  const { id } = await transfer(maya.tenancyId, '7C', '2027-03-20');
  await passTo('2027-03-22T12:00:00Z');
  await transfer(id, '8D', '2027-03-22');
  await manager.call(api.cancelMoveOut, { params: { tenancyId: maya.tenancyId } });
  await expectAllIn('4B');
});

test('what was begun again from the new home stays, and does not stop the move', async () => {
  const { manager, maya, omar, slot, transfer } = await settledIn();
  await transfer(maya.tenancyId, '7C', '2027-03-25');
  await enter(maya, '7C');
  const [dm, office] = [await startDm(maya, omar), await maya.call(officeApi.open, { body: {} })];
  for (const conversation of [dm, office]) await say(maya, conversation, 'From 7C');
  const { id } = await maya.call(amenitiesApi.book, { body: slot });

  await passTo('2027-03-25T12:00:00Z');
  expect((await maya.call(communityApi.dms)).items).toMatchObject([{ id: dm.id }]);
  expect((await maya.call(officeApi.list)).items).toMatchObject([{ id: office.id }]);
  const { items } = await manager.call(amenitiesApi.bookings);
  expect(items.filter(({ status }) => status === 'confirmed')).toMatchObject([{ id }]);
});

test("someone who stays behind loses their booking, and a roommate's conversation with them closes", async () => {
  const { building, manager, maya, slot, transfer } = await settledIn();
  const leo = await building.roommate(maya, 'Leo');
  const { id: bookingId } = await manager.call(amenitiesApi.book, {
    body: { ...slot, tenancyId: maya.tenancyId, residentId: leo.membershipId },
  });
  const dm = await startDm(maya, leo);
  await transfer(maya.tenancyId, '7C', '2027-03-25');
  await enter(leo, '7C');
  await manager.call(api.removeMember, { params: { memberId: leo.membershipId } });

  await passTo('2027-03-25T12:00:00Z');
  await enter(maya, '7C');
  expect((await manager.call(amenitiesApi.booking, { params: { bookingId } })).status).toBe('cancelled');
  expect((await maya.call(communityApi.conversation, { params: { conversationId: dm.id } })).open).toBe(
    false,
  );
});

test('a block follows a neighbour to their new home', async () => {
  const { maya, omar, dm, transfer } = await settledIn();
  await omar.call(communityApi.block, { params: { personId: maya.membershipId } });
  await transfer(maya.tenancyId, '7C', '2027-03-20');
  await enter(maya, '7C');
  const thread = await startThread(omar, 'His');
  const { authorId } = await say(maya, thread, 'From 7C');
  await say(maya, dm, 'From 7C');

  expect((await omar.call(communityApi.blocks)).items[0]?.personIds).toContain(authorId);
  expect((await omar.call(communityApi.threads)).items).toMatchObject([{ title: 'His', unread: 0 }]);
  expect((await omar.call(communityApi.dms)).items).toEqual([]);
});

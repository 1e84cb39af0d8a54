import { DAY, timeIn } from '@resident/domain/core/calendar';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { amenitiesApi as api } from '@resident/domain/features/amenities/contract';
import { mostAmenities, mostClosures } from '@resident/domain/features/amenities/rules';
import { homeApi } from '@resident/domain/features/home/contract';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { tellFeatures } from '../../core/lifecycle';
import { inTransaction } from '../../core/work';
import { addAmenity, rooftop } from '../../testing/amenities';
import { addDevice, sentTo } from '../../testing/notifications';
import { addAdminPerson, addBuilding } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { startWorld } from '../../testing/world';
import { personalDataFile } from '../accounts/download';
import { remindOfBookings } from './jobs';

const world = await startWorld();
afterAll(world.close);
beforeEach(() => world.travel('2027-11-01T08:00-04:00'));

const date = '2027-11-03';
const at = (time, day = date) => new Date(`${day}T${time}-04:00`).toISOString();

async function setUp(settings = {}) {
  const building = await addBuilding(world);
  const manager = await building.staff('manager');
  const [maya, omar] = [await building.resident('4B', { name: 'Maya' }), await building.resident('5A')];
  await addDevice(world, maya);
  const { id: amenityId } = await addAmenity(manager, settings);
  const params = { amenityId };
  const slots = async (person, day = date) =>
    (await person.call(api.slots, { params, query: { date: day } })).items;
  return {
    ...{ building, manager, maya, omar, params, slots },
    slot: (time, day?) => ({ body: { amenityId, startsAt: at(time, day) } }),
    obstacles: async (person, day?) => (await slots(person, day)).map(({ obstacle }) => obstacle),
  };
}

const pushes = async (person) =>
  (await sentTo(world, person)).push.map(({ title, body }) => `${title}: ${body}`.replace(/\s/g, ' '));
const upcoming = async (person) => (await person.call(api.bookings)).items.map(({ startsAt }) => startsAt);

describe('slots', () => {
  test("keep the building's times when its clocks go back", async () => {
    const { maya, slots, building } = await setUp();
    for (const [day, first] of [
      ['2027-11-06', '13:00'],
      ['2027-11-07', '14:00'],
    ]) {
      const items = await slots(maya, day);
      expect(items.map(({ startsAt }) => timeIn(building.timezone, new Date(startsAt)))).toEqual([
        '09:00',
        '10:00',
        '11:00',
      ]);
      expect(items[0]).toMatchObject({ startsAt: `${day}T${first}:00.000Z`, bookable: true });
    }
  });

  test('from 18:00 to 00:00 are six, the last ending at midnight', async () => {
    const { maya, slots } = await setUp({ openTime: '18:00', closeTime: '00:00' });
    const items = await slots(maya);
    expect(items).toHaveLength(6);
    expect(items.at(-1).endsAt).toBe(at('00:00', '2027-11-04'));
  });

  test('after midnight stay with their opening date, for residents and in the day view', async () => {
    const { maya, omar, manager, params, slot, obstacles } = await setUp({
      openTime: '23:00',
      closeTime: '02:00',
    });
    const { id } = await maya.call(api.book, slot('01:00', '2027-11-04'));
    expect(await obstacles(omar)).toEqual([null, null, 'full']);
    expect((await manager.call(api.day, { query: { date } })).items).toMatchObject([{ id, unitLabel: '4B' }]);
    expect((await manager.call(api.day, { query: { date: '2027-11-04' } })).items).toEqual([]);
    world.travel(at('00:30', '2027-11-04'));
    expect(await maya.call(api.get, { params })).toMatchObject({ today: date });
  });
});

describe('booking', () => {
  test('refuses what the list rules out, and says why', async () => {
    const { maya, omar, slot, obstacles } = await setUp();
    const code = async (person, ...when) => (await person.refused(api.book, slot(...when))).code;
    await maya.call(api.book, slot('09:00'));
    expect(await omar.refused(api.book, slot('09:00'))).toMatchObject({
      status: 409,
      message: 'Slot just filled',
    });
    expect(await code(maya, '09:00')).toBe('yours');
    for (const time of ['08:00', '09:30', '10:00:00.001', '12:00'])
      expect(await code(maya, time)).toBe('not_a_slot');
    expect(await code(maya, '09:00', '2027-10-31')).toBe('slot_past');
    expect(await code(maya, '10:00', '2027-12-01')).toBe('too_far');
    await maya.call(api.book, slot('10:00'));
    expect(await code(maya, '11:00')).toBe('unit_limit');
    expect(await obstacles(maya)).toEqual(['yours', 'yours', 'unit_limit']);
    expect(await obstacles(omar)).toEqual(['full', 'full', null]);
  });

  test('shares the limit within a household, for each amenity apart, with one place a person', async () => {
    const { building, manager, maya, slot } = await setUp({ capacity: 3 });
    const roommate = await building.roommate(maya);
    await maya.call(api.book, slot('09:00'));
    expect(await maya.refused(api.book, slot('09:00'))).toMatchObject({ code: 'yours' });
    await roommate.call(api.book, slot('09:00'));
    expect(await roommate.refused(api.book, slot('10:00'))).toMatchObject({ code: 'unit_limit' });
    const lounge = await addAmenity(manager, { name: 'Lounge' });
    await maya.call(api.book, { body: { amenityId: lounge.id, startsAt: `${date}T10:00:00-04:00` } });
  });

  test('gives one booking to ten units at once, and to one unit on two slots at once', async () => {
    const { building, maya, slot } = await setUp({ maxActivePerUnit: 1 });
    const ten = await atOnce(10, (index) => building.resident(`${10 + index}C`));
    expect(tally(await atOnce(10, (index) => ten[index].send(api.book, slot('09:00'))))).toEqual({
      200: 1,
      409: 9,
    });
    expect(tally(await atOnce(2, (index) => maya.send(api.book, slot(`1${index}:00`))))).toEqual({
      200: 1,
      409: 1,
    });
  });

  test('by the desk needs a household, keeps the rules and tells the resident', async () => {
    const { building, maya, omar, slot } = await setUp();
    const desk = await building.staff('desk');
    const body = { ...slot('09:00').body, tenancyId: maya.tenancyId };
    expect((await desk.refused(api.book, slot('09:00'))).fields).toHaveProperty('tenancyId');
    expect(await desk.refused(api.book, { body: { ...body, residentId: omar.membershipId } })).toMatchObject({
      status: 404,
    });
    const booking = await desk.call(api.book, { body });
    expect(await desk.refused(api.book, { body })).toMatchObject({ code: 'slot_filled' });
    expect(await maya.call(homeApi.get)).toMatchObject({ nextBooking: booking });
    expect(await pushes(maya)).toEqual(['Rooftop is booked for you: Wed, Nov 3, 9:00 AM']);
  });

  test('is hidden and refused while the building has amenities off, which cancels what was booked', async () => {
    const { building, maya, omar, slot } = await setUp();
    const { id: bookingId } = await maya.call(api.book, slot('09:00'));
    const elsewhere = await setUp();
    await elsewhere.maya.call(api.book, elsewhere.slot('09:00'));
    const admin = await addAdminPerson(world);
    const { id: buildingId, name, timezone } = building;
    const switchOff = () =>
      admin.call(adminApi.saveBuilding, {
        params: { buildingId },
        body: { name, timezone, hasAmenities: false },
      });
    await Promise.all([switchOff(), omar.send(api.book, slot('11:00'))]);
    await switchOff();

    expect(await maya.call(api.booking, { params: { bookingId } })).toMatchObject({ status: 'cancelled' });
    expect([await upcoming(omar), await upcoming(elsewhere.maya)]).toEqual([[], [at('09:00')]]);
    expect(await pushes(maya)).toEqual([
      'Rooftop booking canceled: Wed, Nov 3, 9:00 AM. Reason: This amenity can no longer be booked',
    ]);
    expect((await maya.call(notificationsApi.list)).items).toMatchObject([{ path: 'notifications' }]);
    expect((await maya.call(api.list)).items).toEqual([]);
    expect(await maya.refused(api.book, slot('10:00'))).toMatchObject({ code: 'switched_off' });
    expect(await maya.call(homeApi.get)).toMatchObject({ nextBooking: null });
  });

  test('lists page in order, and gives a calendar file in which the rules stay text', async () => {
    const { maya, slot } = await setUp({ maxActivePerUnit: 3, rules: 'No glass\nEND:VEVENT' });
    for (const time of ['10:00', '09:00', '11:00']) await maya.call(api.book, slot(time));
    const paged = async (period) => {
      const first = await maya.call(api.bookings, { query: { period, limit: 2 } });
      const rest = await maya.call(api.bookings, { query: { period, cursor: first.nextCursor } });
      return [...first.items, ...rest.items];
    };
    const bookings = await paged('upcoming');
    expect(bookings.map(({ startsAt }) => startsAt)).toEqual([at('09:00'), at('10:00'), at('11:00')]);
    const file = await (await maya.send(api.calendar, { params: { bookingId: bookings[0].id } })).text();
    expect(file).toContain('DTSTART:20271103T130000Z\r\nDTEND:20271103T140000Z');
    expect(file.match(/^END:VEVENT/gm)).toHaveLength(1);
    world.travel(3 * DAY);
    expect(await paged('earlier')).toEqual(bookings.toReversed());
    expect(await upcoming(maya)).toEqual([]);
  });

  test('is recalled once, and not when cancelled', async () => {
    const { maya, slot } = await setUp();
    await maya.call(api.book, slot('09:00'));
    const { id: bookingId } = await maya.call(api.book, slot('10:00'));
    await maya.call(api.cancel, { params: { bookingId }, body: {} });
    const remindAt = async (time) => {
      world.travel(at(time, '2027-11-02'));
      await remindOfBookings.run(world.services, {});
      return pushes(maya);
    };
    expect(await remindAt('19:55')).toEqual([]);
    for (const time of ['20:00', '20:05'])
      expect(await remindAt(time)).toEqual(['Coming up: Rooftop: Wed, Nov 3, 9:00 AM']);
  });
});

describe('cancelling', () => {
  test('frees the place; within 2 hours only staff can, with a reason that the resident gets', async () => {
    const { manager, maya, omar, slot, obstacles } = await setUp();
    const [soon, later] = [
      await maya.call(api.book, slot('09:00')),
      await maya.call(api.book, slot('10:00')),
    ];
    const cancel = ({ id }, reason?) => ({ params: { bookingId: id }, body: { reason } });
    world.travel(at('07:30'));
    await maya.call(api.cancel, cancel(later));
    expect(await maya.refused(api.cancel, cancel(later))).toMatchObject({ code: 'booking_over' });
    expect(await maya.refused(api.cancel, cancel(soon))).toMatchObject({ code: 'too_late_to_cancel' });
    expect((await manager.refused(api.cancel, cancel(soon, ' '))).fields).toHaveProperty('reason');
    await manager.call(api.cancel, cancel(soon, 'High wind'));
    expect(await obstacles(omar)).toEqual([null, null, null]);
    expect(await pushes(maya)).toEqual(['Rooftop booking canceled: Wed, Nov 3, 9:00 AM. Reason: High wind']);
  });

  test('follows a removal, a deleted account and a move-out, for future bookings alone', async () => {
    const { building, manager, maya, omar, slot } = await setUp({ maxActivePerUnit: 5 });
    const [removed, deleted] = [await building.roommate(maya), await building.roommate(maya)];
    await maya.call(api.book, slot('09:00', '2027-11-01'));
    await removed.call(api.book, slot('09:00'));
    await deleted.call(api.book, slot('10:00'));
    await maya.call(api.book, slot('11:00'));
    await omar.call(api.book, slot('09:00', '2027-11-04'));
    const [begun, neighbours] = [at('09:00', '2027-11-01'), at('09:00', '2027-11-04')];
    world.travel(at('09:30', '2027-11-01'));

    await manager.call(portfolioApi.removeMember, { params: { memberId: removed.membershipId } });
    expect(await upcoming(maya)).toEqual([begun, at('10:00'), at('11:00')]);
    expect(
      JSON.parse(await personalDataFile(world.services, deleted.userId, world.services.clock())),
    ).toMatchObject({
      bookings: [{ amenityName: 'Rooftop' }],
    });
    await inTransaction(world.services, (work) => tellFeatures(work, 'accountDeleted', deleted));
    expect(await upcoming(maya)).toEqual([begun, at('11:00')]);
    await manager.call(portfolioApi.endTenancy, { params: { tenancyId: maya.tenancyId } });
    expect(await upcoming(manager)).toEqual([begun, neighbours]);
  });
});

describe('the editor', () => {
  test('cannot overbook by shifting the slots, and tells the affected once', async () => {
    const { manager, maya, omar, params, slot, obstacles } = await setUp();
    const { id } = await maya.call(api.book, slot('10:00'));
    expect(
      (await manager.call(api.previewChange, { params, body: { ...rooftop, closeTime: '13:00' } })).items,
    ).toEqual([]);
    const body = { ...rooftop, openTime: '09:30', closeTime: '12:30' };
    expect((await manager.call(api.previewChange, { params, body })).items).toMatchObject([
      { id, misfit: 'times' },
    ]);
    for (const rules of ['One', 'Two']) await manager.call(api.save, { params, body: { ...body, rules } });
    expect(await obstacles(omar)).toEqual(['full', 'full', null]);
    expect(await omar.refused(api.book, slot('10:30'))).toMatchObject({ code: 'slot_filled' });
    expect(await pushes(maya)).toEqual([expect.stringContaining('Wed, Nov 3, 10:00 AM still stands')]);
  });

  test('on request cancels the newest bookings over a lower capacity, and all when switched off', async () => {
    const { manager, maya, omar, params, slot } = await setUp({ capacity: 2 });
    for (const person of [omar, maya]) await person.call(api.book, slot('09:00'));
    await manager.call(api.save, { params, body: { ...rooftop, cancelAffected: true } });
    expect([await upcoming(omar), await upcoming(maya)]).toEqual([[at('09:00')], []]);
    expect(await pushes(maya)).toEqual([expect.stringContaining('There are now fewer places')]);

    await manager.call(api.save, { params, body: { ...rooftop, active: false } });
    expect(await upcoming(omar)).toEqual([]);
    expect(await maya.call(accountsApi.me)).toMatchObject({ memberships: [{ hasActiveAmenity: false }] });
    expect(await maya.refused(api.book, slot('09:00'))).toMatchObject({ status: 404 });
    expect((await manager.call(api.list)).items).toMatchObject([{ active: false }]);
  });

  test('refuses hours that hold no slot', async () => {
    const { manager } = await setUp();
    const { fields } = await manager.refused(api.create, { body: { ...rooftop, slotMinutes: 240 } });
    expect(fields).toEqual({ slotMinutes: 'A slot is longer than the opening hours' });
  });

  test('closes part of a day, cancelling what is in the way, and opens it again', async () => {
    const { manager, maya, omar, params, slot, obstacles } = await setUp();
    await omar.call(api.book, slot('09:00'));
    const { id } = await maya.call(api.book, slot('10:00'));
    const body = { firstDay: date, lastDay: date, fromTime: '10:30', reason: 'Roof repairs' };
    expect((await manager.call(api.previewClosure, { params, body })).items).toMatchObject([{ id }]);
    const closure = await manager.call(api.close, { params, body });
    expect(await obstacles(maya)).toEqual(['full', 'closed', 'closed']);
    expect(await maya.refused(api.book, slot('11:00'))).toMatchObject({ code: 'closed' });
    expect(await pushes(maya)).toEqual([expect.stringContaining('Reason: Roof repairs')]);
    await manager.call(api.reopen, { params: { closureId: closure.id } });
    expect(await obstacles(maya)).toEqual(['full', null, null]);
    const over = { ...body, firstDay: '2027-10-30', lastDay: '2027-10-31' };
    expect(await manager.refused(api.close, { params, body: over })).toMatchObject({ code: 'closure_over' });
  });
});

describe('limits', () => {
  test('a building takes its last amenity and no more', async () => {
    const { manager } = await setUp();
    for (let count = 1; count < mostAmenities; count++) await addAmenity(manager);
    expect((await manager.refused(api.create, { body: rooftop })).code).toBe('too_many_amenities');
  });

  test('only closures that are still to come count', async () => {
    const { manager, params } = await setUp();
    const on = (day) => ({ params, body: { firstDay: day, lastDay: day, reason: 'Repairs' } });
    await manager.call(api.close, on('2027-11-01'));
    for (let count = 1; count < mostClosures; count++) await manager.call(api.close, on(date));
    expect((await manager.refused(api.close, on(date))).code).toBe('too_many_closures');
    world.travel(DAY);
    await manager.call(api.close, on(date));
  });
});

import { DAY, HOUR, MINUTE } from '@resident/domain/core/calendar';
import { filesApi } from '@resident/domain/core/files';
import { homeApi } from '@resident/domain/features/home/contract';
import { type PackageFilter, packagesApi as api } from '@resident/domain/features/packages/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { pino } from 'pino';
import { afterAll, describe, expect, test } from 'vitest';
import { tellFeatures } from '../../core/lifecycle';
import { inTransaction } from '../../core/work';
import { emptyOutbox, outboxMailer } from '../../demo/outbox';
import type { Client } from '../../testing/client';
import { jpeg } from '../../testing/images';
import { addDevice, sentTo } from '../../testing/notifications';
import { codeOf, deliver } from '../../testing/packages';
import { addBuilding } from '../../testing/people';
import { atOnce, tally } from '../../testing/races';
import { startWorld } from '../../testing/world';
import { remindOfPackages } from './jobs';
import { personalDataFile } from '../accounts/download';

// The stand-in mailer logs what it sends, so it gets a log of its own.
const logged: string[] = [];
const { mail } = emptyOutbox();
const world = await startWorld({
  log: pino({ level: 'trace' }, { write: (line) => logged.push(line) }),
  mailer: outboxMailer({ mail, push: [] }, pino({ enabled: false })),
});
world.outbox.mail = mail;
afterAll(world.close);

/** Maya has a phone. Her roommate has none, and hears by email. */
async function house() {
  const building = await addBuilding(world);
  const maya = await building.resident('4B', { name: 'Maya Chen' });
  await addDevice(world, maya);
  return {
    building,
    maya,
    roommate: await building.roommate(maya, 'Jordan Ellis'),
    neighbour: await building.resident('5A', { name: 'Omar Haddad' }),
    desk: await building.staff('desk'),
    manager: await building.staff('manager'),
  };
}

async function listed(client: Client, status: PackageFilter = 'all', search?: string) {
  return (await client.call(api.list, { query: { status, search } })).items.map(({ id }) => id);
}

function auditOf(subjectId: string) {
  return world.db.selectFrom('audit_entries').selectAll().where('subjectId', '=', subjectId).execute();
}

describe('logging', () => {
  test('tells the household by push, or by email with the code, and shows on Home', async () => {
    const { desk, maya, roommate, neighbour } = await house();
    const { id } = await desk.call(api.log, {
      body: { unitId: maya.unitId, carrier: 'UPS', location: 'mailroom shelf C' },
    });
    const code = await codeOf(maya, id);

    expect(code).toMatch(/^[A-Z2-9]{6}$/);
    expect(await sentTo(world, maya)).toEqual({
      mail: [],
      push: [
        { to: maya.email, type: 'package', id, title: 'Package arrived', body: 'Pickup at mailroom shelf C' },
      ],
    });
    expect((await sentTo(world, roommate)).mail).toMatchObject([{ text: expect.stringContaining(code) }]);
    expect(await sentTo(world, neighbour)).toEqual({ mail: [], push: [] });
    expect((await maya.call(homeApi.get)).packages).toEqual([
      { id, carrier: 'UPS', location: 'mailroom shelf C' },
    ]);
  });

  test('never guesses between two households, and refuses a vacant unit', async () => {
    const { building, desk, maya } = await house();
    const incoming = await building.resident('4B', { name: 'Ida Berg', startsOn: '2190-01-01' });
    const log = (unitId: string) =>
      desk.refused(api.log, { body: { unitId, carrier: 'UPS', location: 'Shelf' } });

    expect(await log(maya.unitId)).toMatchObject({ code: 'household_unclear' });
    expect(await log(await building.unit('20A'))).toMatchObject({ code: 'unit_vacant' });
    expect((await desk.call(api.recipients)).households).toMatchObject([
      { unitLabel: '4B', phase: 'current', names: ['Maya Chen', 'Jordan Ellis'] },
      { unitLabel: '4B', phase: 'upcoming', names: ['Ida Berg'] },
      { unitLabel: '5A', phase: 'current' },
    ]);
    const { id } = await deliver(desk, incoming);
    expect([await listed(incoming), await listed(maya)]).toEqual([[id], []]);
  });

  test('takes a tracking number twice, and staff find packages by number, unit or name', async () => {
    const { desk, maya, neighbour } = await house();
    const first = await deliver(desk, maya, { trackingRef: 'tba 3048 1726 5930' });
    const second = await deliver(desk, neighbour, { trackingRef: 'TBA304817265930' });

    expect(await listed(desk, 'all', 'TBA304817 265930')).toEqual([second.id, first.id]);
    expect(await listed(desk, 'waiting', '4b')).toEqual([first.id]);
    expect(await listed(desk, 'waiting', 'haddad')).toEqual([second.id]);
    expect(await listed(desk, 'collected', '4b')).toEqual([]);
    expect(await listed(desk, 'all', first.pickupCode)).toEqual([]);
  });
});

describe('handing over', () => {
  test("one code covers the household's packages and nobody else's, and dies with its package", async () => {
    const { desk, maya, neighbour } = await house();
    const [one, two, three] = [
      await deliver(desk, maya),
      await deliver(desk, maya),
      await deliver(desk, maya),
    ];
    const next = await deliver(desk, neighbour);
    const pickupCode = ` ${two.pickupCode.toLowerCase()} `;

    const { items } = await desk.call(api.lookUp, { body: { pickupCode } });
    expect(items.map(({ id }) => id)).toEqual([one.id, two.id, three.id]);
    expect(await desk.refused(api.collect, { params: next.params, body: { pickupCode } })).toMatchObject({
      code: 'wrong_code',
    });
    expect(
      await desk.refused(api.collect, { params: one.params, body: { pickupCode, alsoIds: [next.id] } }),
    ).toMatchObject({ status: 404 });

    await desk.call(api.collect, { params: one.params, body: { pickupCode, alsoIds: [two.id] } });
    expect(await listed(desk, 'waiting')).toEqual([next.id, three.id]);
    expect((await maya.call(api.list, { query: { status: 'closed' } })).items).toMatchObject([
      { status: 'collected', pickupCode: null },
      { status: 'collected', pickupCode: null },
    ]);
    expect(await desk.refused(api.collect, { params: three.params, body: { pickupCode } })).toMatchObject({
      code: 'wrong_code',
    });
  });

  test('ten wrong codes stop that person for a while, however fast they come, and right ones cost nothing', async () => {
    const { desk, manager, maya } = await house();
    const { params, pickupCode } = await deliver(desk, maya);
    const [right, wrong] = [{ body: { pickupCode } }, { body: { pickupCode: '000000' } }];
    for (let turn = 0; turn < 12; turn++) await desk.call(api.lookUp, right);

    const guesses = await atOnce(14, (index) =>
      index % 2 ? desk.send(api.lookUp, wrong) : desk.send(api.collect, { params, ...wrong }),
    );
    expect(tally(guesses)).toEqual({ 403: 10, 429: 4 });
    expect(await desk.refused(api.collect, { params, ...right })).toMatchObject({ status: 429 });
    await manager.call(api.lookUp, right);
    world.travel(11 * MINUTE);
    expect(await desk.call(api.collect, { params, ...right })).toMatchObject({ status: 'collected' });
  });

  test('two desks collecting one package record it once', async () => {
    const { desk, manager, maya } = await house();
    for (let round = 0; round < 8; round++) {
      const { id, params, pickupCode } = await deliver(desk, maya);
      const answers = await Promise.all(
        [desk, manager].map((each) => each.send(api.collect, { params, body: { pickupCode } })),
      );
      expect(tally(answers)).toEqual({ 200: 1, 409: 1 });
      expect(await auditOf(id)).toMatchObject([{ action: 'package.collected' }]);
    }
  });

  test('without a code it needs a name and a reason, is audited, and the household is told', async () => {
    const { desk, maya } = await house();
    const [{ id, params }, other] = [await deliver(desk, maya), await deliver(desk, maya)];
    const { fields } = await desk.refused(api.release, { params, body: { name: ' ', reason: '' } });
    expect(Object.keys(fields ?? {})).toEqual(['name', 'reason']);

    await desk.call(api.release, {
      params,
      body: { name: 'Lin Chen', reason: 'Showed ID', alsoIds: [other.id] },
    });
    const release = { releasedTo: 'Lin Chen', reason: 'Showed ID' };
    for (const each of [id, other.id]) {
      expect(await auditOf(each)).toMatchObject([
        { action: 'package.released', userId: desk.userId, details: release },
      ]);
    }
    expect(await maya.call(api.get, { params })).toMatchObject({ status: 'collected', ...release });
    expect((await sentTo(world, maya)).push).toContainEqual(
      expect.objectContaining({
        title: '2 packages released without a code',
        body: 'Handed to Lin Chen. Reason: Showed ID',
      }),
    );
  });

  test('a returned package cannot be collected', async () => {
    const { desk, maya } = await house();
    const { id, params, pickupCode } = await deliver(desk, maya);
    await desk.call(api.markReturned, { params, body: { reason: 'Refused' } });

    expect(await desk.refused(api.collect, { params, body: { pickupCode } })).toMatchObject({
      code: 'already_returned',
    });
    expect([
      await listed(desk, 'returned'),
      await listed(desk, 'collected'),
      await listed(maya, 'closed'),
    ]).toEqual([[id], [], [id]]);
    expect((await sentTo(world, maya)).push.map(({ title }) => title)).toContain(
      'Package returned to sender',
    );
  });
});

test('a corrected package leaves the first household with its photo, its notices and its code', async () => {
  const { desk, maya, neighbour } = await house();
  const { key: fileKey } = await desk.upload(await jpeg());
  const { id, params, pickupCode } = await deliver(desk, maya, { photoKey: fileKey, addressee: 'Maya Chen' });
  expect(await desk.refused(api.correct, { params, body: { unitId: maya.unitId } })).toMatchObject({
    code: 'same_household',
  });
  await desk.call(api.correct, { params, body: { unitId: neighbour.unitId } });

  expect(await maya.refused(api.get, { params })).toMatchObject({ status: 404 });
  expect(await maya.refused(filesApi.download, { params: { fileKey } })).toMatchObject({ status: 404 });
  expect((await sentTo(world, maya)).push).toMatchObject([{ title: 'That package was not yours' }]);
  expect(await desk.refused(api.collect, { params, body: { pickupCode } })).toMatchObject({
    code: 'wrong_code',
  });
  expect(await neighbour.call(api.get, { params })).toMatchObject({ addressee: null, photoKey: fileKey });
  expect((await sentTo(world, neighbour)).mail).toMatchObject([
    { text: expect.stringContaining(await codeOf(neighbour, id)) },
  ]);
});

test('removing a member changes every code, and only those who stay learn a new one', async () => {
  const { building, desk, manager, maya, roommate } = await house();
  const leaver = await building.roommate(maya);
  const parcels = [await deliver(desk, maya), await deliver(desk, maya)];
  await world.runJobs();
  await manager.call(portfolioApi.removeMember, { params: { memberId: leaver.membershipId } });

  for (const { pickupCode } of parcels) await desk.refused(api.lookUp, { body: { pickupCode } });
  expect((await sentTo(world, leaver)).mail).toHaveLength(2);
  const pickupCode =
    /code is (\w{6})/.exec((await sentTo(world, roommate)).mail.at(-1)?.text ?? '')?.[1] ?? '';
  expect((await desk.call(api.lookUp, { body: { pickupCode } })).items).toHaveLength(2);
});

test("a deleted account's name leaves the household's packages", async () => {
  const { desk, maya, roommate } = await house();
  for (const { name } of [maya, roommate]) await deliver(desk, maya, { addressee: name });
  await inTransaction(world.services, (work) => tellFeatures(work, 'accountDeleted', roommate));
  expect((await maya.call(api.list)).items.map(({ addressee }) => addressee)).toEqual([null, 'Maya Chen']);
});

test('a household is reminded once after three days, and the desk gets flags after 14 or a move-out', async () => {
  const { desk, manager, maya, neighbour } = await house();
  const [one, two, taken] = [await deliver(desk, maya), await deliver(desk, maya), await deliver(desk, maya)];
  await desk.call(api.collect, { params: taken.params, body: { pickupCode: taken.pickupCode } });
  const abandoned = await deliver(desk, neighbour);
  await world.runJobs();
  await manager.call(portfolioApi.endTenancy, { params: { tenancyId: neighbour.tenancyId } });
  const remindersAfter = async (milliseconds: number) => {
    world.travel(milliseconds);
    await remindOfPackages.run(world.services, {});
    return (await sentTo(world, maya)).push
      .map(({ title }) => title)
      .filter((title) => title.includes('still'));
  };
  const flags = async () =>
    (await desk.call(api.list, { query: { status: 'flagged' } })).items.map(({ id, flag }) => [id, flag]);

  expect(await remindersAfter(3 * DAY - HOUR)).toEqual([]);
  expect(await remindersAfter(2 * HOUR)).toEqual(['2 packages are still waiting']);
  expect(await remindersAfter(11 * DAY - 2 * HOUR)).toHaveLength(1);
  expect((await sentTo(world, neighbour)).mail).toHaveLength(1);
  expect(await flags()).toEqual([[abandoned.id, 'movedOut']]);
  world.travel(2 * HOUR);
  expect(await flags()).toEqual([
    [abandoned.id, 'movedOut'],
    [two.id, 'stale'],
    [one.id, 'stale'],
  ]);
  expect(await desk.call(api.counts)).toEqual({ waiting: 3, flagged: 3 });
});

test('a code never reaches staff, a push, the log, the audit log, a stored answer or a data download', async () => {
  const { desk, maya, neighbour } = await house();
  const keyed = (key: string) => ({ headers: { 'idempotency-key': key } });
  const body = { unitId: neighbour.unitId, carrier: 'UPS', location: 'Shelf' };
  const answers: unknown[] = [];
  const parcel = await desk.call(api.log, { body, ...keyed('log') });
  const params = { packageId: parcel.id };
  const mistaken = await codeOf(neighbour, parcel.id);
  answers.push(
    parcel,
    await desk.call(api.correct, { params, body: { unitId: maya.unitId }, ...keyed('correct') }),
  );
  const pickupCode = await codeOf(maya, parcel.id);
  answers.push(
    await desk.call(api.list),
    await desk.call(api.get, { params }),
    await personalDataFile(world.services, maya.userId, world.services.clock()),
  );
  answers.push(
    await desk.refused(api.collect, { params, body: { pickupCode: mistaken }, ...keyed('wrong') }),
  );
  answers.push(await desk.call(api.lookUp, { body: { pickupCode }, ...keyed('look') }));
  const collection = { params, body: { pickupCode }, ...keyed('collect') };
  expect(await desk.call(api.collect, collection)).toEqual(await desk.call(api.collect, collection));

  const stored = await world.db
    .selectFrom('idempotency_keys')
    .selectAll()
    .where('userId', '=', desk.userId)
    .execute();
  const places = [answers, stored, await auditOf(parcel.id), (await sentTo(world, maya)).push].map((each) =>
    JSON.stringify(each),
  );
  for (const place of places) expect(place).toContain(parcel.id);
  for (const place of [...places, logged.join()])
    expect(place).not.toMatch(new RegExp(`${mistaken}|${pickupCode}`));
});

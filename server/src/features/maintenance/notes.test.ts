import { MINUTE } from '@resident/domain/core/calendar';
import { filesApi } from '@resident/domain/core/files';
import { homeApi } from '@resident/domain/features/home/contract';
import { maintenanceApi as api } from '@resident/domain/features/maintenance/contract';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { afterAll, expect, test } from 'vitest';
import { watchHints } from '../../testing/hints';
import { jpeg } from '../../testing/images';
import { advance, report } from '../../testing/maintenance';
import { addAdminPerson, addBuilding } from '../../testing/people';
import { startWorld } from '../../testing/world';

const world = await startWorld();
afterAll(world.close);

const building = await addBuilding(world);
const [manager, sam] = [await building.staff('manager'), await building.staff('maintenance')];
const text = 'Probably their own fault';

test("a note changes not one byte of the household's screens, and sends it nothing", async () => {
  const maya = await building.resident('1A');
  const params = await report(maya);
  await report(maya);
  const screens = () =>
    Promise.all(
      [api.get, api.list, homeApi.get].map(async (endpoint) =>
        (await maya.send(endpoint, { params })).text(),
      ),
    );
  const before = await screens();
  const [mayaHints, managerHints] = [await watchHints(world, maya), await watchHints(world, manager)];
  await Promise.all([mayaHints(), managerHints()]);

  world.travel(MINUTE);
  await sam.call(api.note, { params, body: { text, photoKeys: [(await sam.upload(await jpeg())).key] } });
  await world.runJobs();

  expect(await screens()).toEqual(before);
  expect(await mayaHints()).toEqual([]);
  expect([...world.outbox.mail, ...world.outbox.push].filter(({ to }) => to === maya.email)).toEqual([]);
  expect(await managerHints()).toContainEqual({ topic: 'requests', id: params.requestId });
  expect((await manager.call(api.get, { params })).events.at(-1)).toMatchObject({ type: 'note', text });
});

test("a note's photo is as missing to the household as one that never existed", async () => {
  const maya = await building.resident('2A');
  const params = await report(maya);
  const [hidden, shown] = [await sam.upload(await jpeg()), await sam.upload(await jpeg())];
  await sam.call(api.note, { params, body: { text, photoKeys: [hidden.key] } });
  await sam.call(api.comment, { params, body: { text: 'This part', photoKeys: [shown.key] } });

  const missing = await maya.refused(filesApi.download, { params: { fileKey: building.id } });
  for (const size of ['full', 'thumbnail'] as const) {
    const given = (fileKey: string) => ({ params: { fileKey }, query: { size } });
    expect(await maya.refused(filesApi.download, given(hidden.key))).toEqual(missing);
    expect((await manager.send(filesApi.download, given(hidden.key))).status).toBe(200);
    expect((await maya.send(filesApi.download, given(shown.key))).status).toBe(200);
  }
  for (const author of [maya, sam])
    expect(
      (await author.refused(api.comment, { params, body: { text: 'See', photoKeys: [hidden.key] } })).code,
    ).toBe('file_gone');
});

test("the answers to a resident's own actions leave notes out", async () => {
  const maya = await building.resident('3A');
  const [fixed, dropped] = [await report(maya), await report(maya)];
  for (const params of [fixed, dropped]) await sam.call(api.note, { params, body: { text } });
  await advance(sam, fixed, 'resolved');
  const answers = [
    await maya.call(api.comment, { params: fixed, body: { text: 'Thanks' } }),
    await maya.call(api.rate, { params: fixed, body: { rating: 5 } }),
    await maya.call(api.cancel, { params: dropped }),
  ];
  expect(JSON.stringify(answers)).not.toMatch(/"note"|own fault/);
});

test('someone who is both staff and resident sees notes only as staff', async () => {
  const maya = await building.resident('4A');
  const { id: membershipId } = await (
    await addAdminPerson(world)
  ).call(adminApi.addStaff, {
    params: { buildingId: building.id },
    body: { email: maya.email, role: 'maintenance' },
  });
  const params = await report(maya);
  await manager.call(api.note, { params, body: { text } });
  expect((await maya.call(api.get, { params })).events).toHaveLength(1);
  expect((await maya.call(api.get, { params: { ...params, membershipId } })).events).toHaveLength(2);
});

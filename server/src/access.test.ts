import { M } from '@resident/domain/core/endpoint';
import { endpoints } from '@resident/domain/endpoints';
import { afterAll, describe, expect, test } from 'vitest';
import { namedScenes, scenesOf, setStage } from './testing/all-scenes';
import { takeFrames } from './testing/hints';
import { idInputsOf, idsIn, valueAt, withValue } from './testing/samples';
import { perform, type Sample, type Scene } from './testing/scene';
import { listen } from './testing/socket';
import { everyone, inBuilding, type Part, signedIn } from './testing/stage';
import { everythingStored } from './testing/stored';
import { startWorld } from './testing/world';

const world = await startWorld();
afterAll(world.close);
const stage = await setStage(world);
const elsewhere = await setStage(world);
const { cast } = stage;
const listeners = await Promise.all(
  signedIn.map(async (part) => ({ part, userId: cast[part].userId, live: await listen(cast[part]) })),
);

/** Every answer passes through here, so each is searched for what its caller must not see. */
async function read(part: Part, response: Response) {
  const text = JSON.stringify([...response.headers]) + (await response.text());
  expect(stage.leaks(part, text), `shown to ${part}`).toEqual([]);
  return text;
}

async function expectRefusal(part: Part, response: Response, how: string) {
  const text = await read(part, response);
  const statuses = part === 'signedOut' || part === 'endedSignIn' ? [401] : [403, 404];
  expect(statuses, `${part}, ${how}: ${text}`).toContain(response.status);
}

async function expectSuccess(part: Part, { endpoint }: Scene, sample: Sample) {
  const response = await perform(await stage.onAnotherDevice(part), endpoint, sample);
  const text = await read(part, response);
  expect(response.status, `${part}: ${text}`).toBe(200);
  return text;
}

/** Who has had a hint since the last time. */
async function hinted() {
  const frames = await takeFrames(world, listeners);
  return listeners.flatMap(({ part }, index) => {
    expect(stage.leaks(part, JSON.stringify(frames[index])), `hinted to ${part}`).toEqual([]);
    return frames[index]?.some(({ type }) => type === 'hint') ? [part] : [];
  });
}

test.each([...endpoints])('%s has scenes, which fill every id that it takes', async (_, endpoint) => {
  expect(scenesOf(endpoint), 'Add a scene under testing/scenes').not.toEqual([]);
  const unfilled = new Set(idInputsOf(endpoint).map(({ name }) => name));
  for (const { prepare, allowed } of scenesOf(endpoint)) {
    for (const { name } of idsIn(endpoint, await prepare(elsewhere, allowed[0]))) unfilled.delete(name);
  }
  expect([...unfilled]).toEqual([]);
});

test('each marker is shown to someone who may see it, so its absence elsewhere means something', async () => {
  let shown = '';
  for (const [, scene] of namedScenes.filter(([, { endpoint }]) => endpoint.method === 'GET')) {
    for (const part of scene.allowed)
      shown += await expectSuccess(part, scene, await scene.prepare(stage, part));
  }
  expect([...stage.markers].filter(([, marker]) => !shown.includes(marker))).toEqual([]);
});

describe.each(namedScenes)('%s', (_, scene) => {
  const { endpoint, allowed, prepare } = scene;
  const [owner, ...alsoAllowed] = allowed;
  const underMembership = endpoint.path.startsWith(M);

  test('is refused to outsiders without a trace, and the same call then works for its owner', async () => {
    const sample = await prepare(stage, owner);
    const victims = new Set([cast[owner], cast.resident, cast.manager].map((victim) => victim.membershipId));
    await hinted();
    const before = await everythingStored(world);

    for (const part of everyone) {
      const client = cast[part];
      if (!allowed.includes(part) && (client.membershipId || !underMembership)) {
        await expectRefusal(part, await perform(client, endpoint, sample), 'as themselves');
      }
      for (const membershipId of underMembership ? victims : []) {
        if (!membershipId || membershipId === client.membershipId) continue;
        const borrowed = { ...sample, params: { ...sample.params, membershipId } };
        await expectRefusal(part, await perform(client, endpoint, borrowed), "through another's membership");
      }
    }
    expect(await everythingStored(world)).toEqual(before);
    expect(await hinted()).toEqual([]);

    await expectSuccess(owner, scene, sample);
    expect(new Set(await hinted())).toEqual(new Set(scene.hints));
  });

  if (alsoAllowed.length > 0) {
    test(`works for ${alsoAllowed.join(', ')}, showing each only their own`, async () => {
      for (const part of alsoAllowed) await expectSuccess(part, scene, await prepare(stage, part));
      await hinted();
    });
  }

  // With one id, the outsiders above have tried it already.
  if (idInputsOf(endpoint).length > 1) {
    test("refuses one id of this building slipped into another building's own call", async () => {
      const ours = await prepare(stage, owner);
      const ids = idsIn(endpoint, ours);
      for (const part of ids.length > 0 ? allowed : []) {
        const theirs = await prepare(elsewhere, part);
        const before = await everythingStored(world);
        for (const input of ids) {
          const mixed = withValue(theirs, input, valueAt(ours, input));
          const response = await perform(elsewhere.cast[part], endpoint, mixed);
          await expectRefusal('otherManager', response, `their ${part} with our ${input.name}`);
        }
        expect(await everythingStored(world)).toEqual(before);
      }
      expect((await perform(elsewhere.cast[owner], endpoint, await prepare(elsewhere, owner))).status).toBe(
        200,
      );
    });
  }
});

describe('the live socket', () => {
  const members: readonly Part[] = [...inBuilding, 'otherManager'];

  test.each(['signedOut', 'endedSignIn'] as const)('closes on %s', async (part) => {
    await expect(listen(cast[part])).rejects.toThrow('closed with 4401');
  });

  test.each(signedIn)('lets %s join their own standing membership and no other', async (part) => {
    const live = await listen(cast[part]);
    for (const other of signedIn) {
      const { membershipId } = cast[other];
      if (!membershipId) continue;
      const { type } = await live.ask({ type: 'join', membershipId });
      expect(type, other).toBe(other === part && members.includes(part) ? 'joined' : 'refused');
    }
  });

  test.each(members)('does not let %s name the rooms that carry hints', async (part) => {
    const live = await listen(cast[part]);
    const { tenancyId, userId } = cast.resident;
    const subjects = { tenancy: tenancyId, user: userId, manager: stage.building.id, constructor: userId };
    for (const [kind, id] of Object.entries(subjects)) {
      for (const room of [`${kind}:${id}`, `${kind}.${id}`]) {
        const answer = await live.ask({ type: 'join', membershipId: cast[part].membershipId ?? '', room });
        expect(answer).toMatchObject({ type: 'refused', room });
      }
    }
  });
});

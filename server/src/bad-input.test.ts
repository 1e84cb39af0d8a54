import { randomUUID } from 'node:crypto';
import { type Endpoint, urlOf } from '@resident/domain/core/endpoint';
import { errorBody } from '@resident/domain/core/refusal';
import { endpoints } from '@resident/domain/endpoints';
import { afterAll, expect, test } from 'vitest';
import { namedScenes, scenesOf, setStage } from './testing/all-scenes';
import { badBodies, badShapes, badValues } from './testing/bad-values';
import type { Client } from './testing/client';
import { idsIn, inputsOf, withValue } from './testing/samples';
import { perform, type Sample } from './testing/scene';
import { everythingStored } from './testing/stored';
import { startWorld } from './testing/world';

const world = await startWorld();
afterAll(world.close);
const stage = await setStage(world);

/** A fault in an item, such as `photoKeys.0`, may be laid to its list. */
async function expectNamed(response: Response, name: string, status: number, what: string) {
  const text = await response.text();
  const context = `${name}, ${what}: ${text.slice(0, 300)}`;
  expect.soft(response.status, context).toBe(status);
  const { fields = {} } = errorBody.safeParse(JSON.parse(text)).data ?? {};
  const named = Object.keys(fields).some(
    (field) => `${name}.`.startsWith(`${field}.`) || field.startsWith(`${name}.`),
  );
  expect.soft(named, context).toBe(true);
}

function sendRaw(
  client: Client,
  endpoint: Endpoint,
  sample: Sample,
  suffix: string,
  body?: string | Buffer,
  type?: string,
) {
  const params = { membershipId: client.membershipId, ...sample.params };
  return fetch(client.url + urlOf(endpoint, { params }) + suffix, {
    method: endpoint.method,
    headers: {
      authorization: `Bearer ${client.accessToken ?? ''}`,
      'content-type': type ?? 'application/json',
    },
    body: typeof body === 'object' ? new Uint8Array(body) : body,
  });
}

test.each([...endpoints])('%s refuses bad input by name, and writes nothing', async (_, endpoint) => {
  const [scene] = scenesOf(endpoint);
  if (!scene) throw new Error('Add a scene under testing/scenes');
  const sample = await scene.prepare(stage, scene.allowed[0]);
  const client = await stage.onAnotherDevice(scene.allowed[0]);
  const before = await everythingStored(world);

  for (const input of inputsOf(endpoint)) {
    const { name, place } = input;
    for (const [what, value] of Object.entries(badValues(input))) {
      await expectNamed(await perform(client, endpoint, withValue(sample, input, value)), name, 400, what);
    }
    if (place === 'query') {
      await expectNamed(await sendRaw(client, endpoint, sample, `?${name}=1&${name}=2`), name, 400, 'twice');
    }
  }
  if (endpoint.method !== 'GET') {
    for (const { what, text, type, status } of badBodies) {
      await expectNamed(await sendRaw(client, endpoint, sample, '', text, type), 'body', status, what);
    }
  }
  for (const [what, body] of Object.entries(endpoint.body ? badShapes : {})) {
    await expectNamed(await perform(client, endpoint, { ...sample, body }), 'body', 400, what);
  }
  if (endpoint.method !== 'GET' && endpoint.access !== 'public') {
    const headers = { 'idempotency-key': 'k'.repeat(4000) };
    await expectNamed(
      await perform(client, endpoint, { ...sample, headers }),
      'Idempotency-Key',
      400,
      'huge',
    );
  }
  if (endpoint.path.endsWith('}')) {
    await expectNamed(await sendRaw(client, endpoint, sample, '%ED%A0%80'), 'url', 400, 'a broken escape');
  }

  expect(await everythingStored(world)).toEqual(before);
  // So each refusal above was owed to the one thing that had been changed.
  expect((await perform(client, endpoint, sample)).status).toBe(200);
});

const withIds = namedScenes.filter(([, { endpoint }]) =>
  inputsOf(endpoint).some(({ schema }) => schema.format === 'uuid'),
);

test.each(withIds)('%s names an id that no longer exists, and writes nothing', async (_, scene) => {
  const { endpoint, allowed, prepare } = scene;
  const membership = inputsOf(endpoint).filter(({ name }) => name === 'membershipId');
  for (const part of allowed) {
    const sample = await prepare(stage, part);
    const before = await everythingStored(world);
    for (const input of [...membership, ...idsIn(endpoint, sample)]) {
      const response = await perform(stage.cast[part], endpoint, withValue(sample, input, randomUUID()));
      await expectNamed(response, input.name, 404, `stale, from ${part}`);
    }
    expect(await everythingStored(world)).toEqual(before);
  }
});

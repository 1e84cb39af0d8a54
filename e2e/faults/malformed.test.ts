import { clientFrame, closeCodes } from '@resident/domain/core/live';
import { endpoints } from '@resident/domain/endpoints';
import { webhookPath } from '@resident/server/core/payments';
import { scenesOf, setStage } from '@resident/server/testing/all-scenes';
import { inputsOf, withValue } from '@resident/server/testing/samples';
import { perform } from '@resident/server/testing/scene';
import { listen } from '@resident/server/testing/socket';
import { startWorld } from '@resident/server/testing/world';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { seed, short } from './chance';

const world = await startWorld();
afterAll(world.close);
let stage = await setStage(world);
const numRuns = short ? 4 : 30;
let nextSeed = seed * 10_000;

const anything = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });
const edges = {
  date: ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-29', '1900-01-01'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '1970-01-01T00:00:00Z',
    '2027-03-14T07:30:00.123456789Z',
  ],
};

/** Values at the edges of what a schema allows, which get past validation and reach the database. */
function nearTo({
  type,
  format,
  enum: choices,
  minimum = -(2 ** 53),
  maximum = 2 ** 53,
  maxLength = 300,
  maxItems = 3,
}) {
  if (choices ?? edges[format]) return fc.constantFrom(...(choices ?? edges[format]));
  if (format === 'uuid') return fc.uuid();
  if (type === 'integer' || type === 'number') return fc.constantFrom(minimum, maximum, 0, -1, 2 ** 31, 0.5);
  if (type === 'array') return fc.array(fc.oneof(fc.uuid(), anything), { maxLength: Math.min(maxItems, 3) });
  if (type !== 'string') return fc.boolean();
  const awkward = fc.constantFrom(
    '%_\\',
    "'",
    '\u0000',
    '\u202e',
    '{{x}} $t(appName)',
    'a:* & !',
    '0000-13',
    'ß',
  );
  return fc.oneof(
    fc.string({ unit: 'binary' }),
    awkward,
    awkward.map((text) => text.padEnd(Math.min(maxLength, 4000), '界')),
  );
}

test.each([...endpoints])('%s never answers malformed input with a 500', async (_, endpoint) => {
  const [{ allowed, prepare }] = scenesOf(endpoint);
  const ready = async () => [await stage.onAnotherDevice(allowed[0]), await prepare(stage, allowed[0])];
  // An earlier call that succeeded may have switched a feature off, or signed the cast out.
  const fresh = () =>
    ready().catch(async () => {
      stage = await setStage(world);
      return ready();
    });
  let [client, sample] = await fresh();
  for (const input of inputsOf(endpoint).filter(({ name }) => name !== 'membershipId')) {
    for (const value of fc.sample(fc.oneof(nearTo(input.schema), nearTo(input.schema), anything), {
      seed: nextSeed++,
      numRuns,
    })) {
      const inUrl = input.place !== 'body' && typeof value === 'object';
      const response = await perform(
        client,
        endpoint,
        withValue(sample, input, inUrl ? JSON.stringify(value) : value),
      );
      const answer = await response.text();
      expect
        .soft(response.status, `${input.name} = ${JSON.stringify(value).slice(0, 80)}: ${answer}`)
        .toBeLessThan(500);
      // A call that succeeds may use up what it acted on.
      if (response.ok && endpoint.method !== 'GET') [client, sample] = await fresh();
    }
  }
});

test('the routes outside the API never answer malformed input with a 500', async () => {
  const segment = fc.oneof(fc.uuid(), fc.webSegment(), fc.constantFrom('rent', '%00', '%ED%A0%80', '..%2f'));
  const call = fc.record({
    path: fc.oneof(
      fc.constantFrom(webhookPath, '/privacy', '/.well-known/assetlinks.json'),
      fc.tuple(fc.constant('/unsubscribe'), segment, segment, segment).map((parts) => parts.join('/')),
      fc.webPath(),
    ),
    body: fc.option(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), { freq: 3 }),
    type: fc.constantFrom('application/json', 'multipart/form-data', 'text/plain', 'x'),
    signature: fc.string(),
  });
  for (const { path, body, type, signature } of fc.sample(call, { seed, numRuns: numRuns * 50 })) {
    const headers = { 'content-type': type, 'stripe-signature': signature };
    const response = await fetch(world.url + path, { method: body === null ? 'GET' : 'POST', body, headers });
    expect.soft(response.status, `${path}: ${await response.text()}`).toBeLessThan(500);
  }
});

test('the socket refuses or hangs up on each malformed frame, and goes on serving', async () => {
  const client = await stage.onAnotherDevice('manager');
  const room = fc.oneof(
    anything,
    fc.tuple(fc.constantFrom('thread', 'dm', '__proto__'), fc.string()).map((parts) => parts.join('.')),
  );
  const frame = fc.oneof(
    anything,
    fc.record({ type: fc.constant('join'), membershipId: fc.constant(client.membershipId), room }),
  );
  for (const sent of fc.sample(frame, { seed, numRuns: numRuns * 10 })) {
    const { ask, closed, socket } = await listen(client);
    const outcome = await ask(sent).then(
      ({ type }) => type,
      () => closed,
    );
    expect(outcome, JSON.stringify(sent)).toBe(
      clientFrame.safeParse(sent).success ? 'refused' : closeCodes.badFrame,
    );
    socket.close();
  }
});

import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openApiDocument } from '../src/core/http/openapi';
import { breakingChanges } from './breaking-changes';
import { keptFor, versions } from './kept';

const text = JSON.stringify(openApiDocument());

test.each(versions)('a phone app of version %s still works', (version) => {
  const released = JSON.parse(readFileSync(keptFor(version).openApi, 'utf8'));
  expect(breakingChanges(released, JSON.parse(text))).toEqual([]);
});

function afterChanging(change) {
  const changed = JSON.parse(text);
  const requests = changed.paths['/api/v1/memberships/{membershipId}/requests'];
  change({
    requests,
    body: requests.post.requestBody.content['application/json'].schema,
    item: requests.get.responses[200].content['application/json'].schema.properties.items.items,
  });
  return breakingChanges(JSON.parse(text), changed);
}

test.each([
  ['it is gone', ({ requests }) => delete requests.get],
  ['fewer people', ({ requests }) => (requests.get.description = 'For: manager.')],
  [
    'query.floor: the server needs it',
    ({ requests }) =>
      requests.get.parameters.push({ name: 'floor', in: 'query', required: true, schema: {} }),
  ],
  ['floor: the server needs it', ({ body }) => body.required.push('floor')],
  ['location: the server no longer reads it', ({ body }) => delete body.properties.location],
  ['description: its maxLength is stricter', ({ body }) => (body.properties.description.maxLength = 50)],
  ['category: its values changed', ({ body }) => body.properties.category.enum.pop()],
  ['status: its values changed', ({ item }) => item.properties.status.enum.push('lost')],
  ['id: the phone needs it', ({ item }) => (item.required = item.required.filter((name) => name !== 'id'))],
  ['id: the phone does not expect null', ({ item }) => (item.properties.id.type = ['string', 'null'])],
])('a breaking change is named: %s', (words, change) => {
  expect(afterChanging(change)).toEqual([expect.stringContaining(words)]);
});

test('additions and looser limits break nothing', () => {
  const changes = afterChanging(({ requests, body, item }) => {
    requests.put = requests.post;
    requests.get.description = 'For anyone signed in.';
    body.properties.floor = item.properties.floor = { type: 'integer' };
    item.required.push('floor');
    body.properties.category.enum.push('garden');
    body.properties.description.maxLength += 1;
  });
  expect(changes).toEqual([]);
});

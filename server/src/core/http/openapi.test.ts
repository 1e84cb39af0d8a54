import { parameterNames } from '@resident/domain/core/endpoint';
import { endpoints } from '@resident/domain/endpoints';
import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../testing/world';

interface Operation {
  operationId: string;
  security: unknown[];
  parameters: { name: string; in: string }[];
  requestBody?: unknown;
}

const world = await startWorld();
afterAll(world.close);
const response = await fetch(`${world.url}/api/v1/openapi.json`);
const { paths } = (await response.json()) as { paths: Record<string, Record<string, Operation>> };

test('the document lists every endpoint and nothing else, with no sign-in', () => {
  const listed = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(listed.map(({ operationId }) => operationId).sort()).toEqual([...endpoints.keys()].sort());
});

test.each([...endpoints])(
  '%s is described with its inputs',
  (_, { path, method, access, query, body, upload }) => {
    const operation = paths[path]?.[method.toLowerCase()];
    const inputs = operation?.parameters.filter((input) => input.in !== 'header').map(({ name }) => name);
    expect(inputs).toEqual([...parameterNames(path), ...Object.keys(query?.shape ?? {})]);
    expect(operation?.security).toHaveLength(access === 'public' ? 0 : 1);
    expect(Boolean(operation?.requestBody)).toBe(Boolean(body ?? upload));
  },
);

import { type Endpoint, parameterNames } from '@resident/domain/core/endpoint';
import * as z from 'zod';
import type { Sample } from './scene';

type Schema = z.core.JSONSchema.BaseSchema;

/** One input of an endpoint. `name` is what a refusal calls it, such as `units.0.label`. */
export interface Input {
  place: 'params' | 'query' | 'body';
  name: string;
  schema: Schema;
}

function inside(place: Input['place'], schema: Schema, path: string[]): Input[] {
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.entries(children).flatMap(([key, child]) => {
    const { anyOf = [child as Schema] } = child as Schema;
    return anyOf
      .filter(({ type }) => type !== 'null')
      .flatMap((option) => [
        { place, name: [...path, key].join('.'), schema: option },
        ...inside(place, option, [...path, key]),
      ]);
  });
}

/** Every input that the contract declares, at any depth. */
export function inputsOf(endpoint: Endpoint): Input[] {
  const id: Schema = { type: 'string', format: 'uuid' };
  return [
    ...parameterNames(endpoint.path).map((name): Input => ({ place: 'params', name, schema: id })),
    ...(['query', 'body'] as const).flatMap((place) => {
      const declared = endpoint[place];
      return declared ? inside(place, z.toJSONSchema(declared, { io: 'input' }), []) : [];
    }),
  ];
}

export function valueAt(sample: Sample, { place, name }: Input): unknown {
  const step = (node: unknown, key: string): unknown => (node as Record<string, unknown> | undefined)?.[key];
  return name.split('.').reduce(step, sample[place]);
}

function replace(node: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(key === '0' ? [] : {}, node) as Record<string, unknown>;
  return Object.assign(copy, { [key]: replace(copy[key], rest, value) });
}

export function withValue(sample: Sample, { place, name }: Input, value: unknown): Sample {
  return { ...sample, [place]: replace(sample[place], name.split('.'), value) };
}

/** The inputs that name a row, the caller's membership aside. */
export function idInputsOf(endpoint: Endpoint): Input[] {
  return inputsOf(endpoint).filter(({ name, schema }) => schema.format === 'uuid' && name !== 'membershipId');
}

export function idsIn(endpoint: Endpoint, sample: Sample): Input[] {
  return idInputsOf(endpoint).filter((input) => typeof valueAt(sample, input) === 'string');
}

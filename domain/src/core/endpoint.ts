import type * as z from 'zod';
import type { Topic } from './live';
import type { Permission } from './roles';

export const API = '/api/v1';
/** Paths under a membership: the caller acts as that resident or member of staff. */
export const M = '/api/v1/memberships/{membershipId}';

/** Anyone, anyone signed in, the operator's admins, or a membership whose role holds the permission. */
export type Access = 'public' | 'user' | 'admin' | Permission;

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Every `{parameter}` is a UUID. */
  path: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart, with one part named `file`. */
  upload?: true;
  /** `file` answers with bytes, not JSON. */
  output: z.ZodType | 'file';
  /** For a read, the data it shows; for a write, the data it changes. The app refetches by these. */
  topics?: readonly Topic[];
}

export function endpoint<const Declared extends Endpoint>(declared: Declared): Declared {
  return declared;
}

type ParameterNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParameterNames<Rest>
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParameterNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: infer S } ? z.output<S> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer S } ? z.output<S> : undefined;
export type QueryInput<E extends Endpoint> = E extends { query: infer S } ? z.input<S> : undefined;
export type BodyInput<E extends Endpoint> = E extends { body: infer S } ? z.input<S> : undefined;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

const parameter = /\{(\w+)\}/g;

export function parameterNames(path: string): string[] {
  return Array.from(path.matchAll(parameter), ([, name = '']) => name);
}

export function fillPath(path: string, valueOf: (name: string) => string): string {
  return path.replace(parameter, (_, name: string) => valueOf(name));
}

export interface Arguments {
  params?: Record<string, string | undefined>;
  query?: object;
}

export function urlOf({ path }: Endpoint, { params = {}, query = {} }: Arguments): string {
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return fillPath(path, (name) => encodeURIComponent(params[name] ?? '')) + (search && `?${search}`);
}

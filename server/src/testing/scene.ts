import type { Endpoint } from '@resident/domain/core/endpoint';
import type { Client, Given } from './client';
import type { Part, Stage } from './stage';

export interface Sample {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

interface Directions<Made> {
  /** Tells an endpoint's scenes apart. */
  about?: string;
  /** For whom this very call succeeds, its owner first. Everyone else must be refused. */
  allowed: readonly [Part, ...Part[]];
  /** Who gets a live hint when the owner makes the call. Nobody else may. */
  hints?: readonly Part[];
  /** Makes fresh rows for one successful call, and gives its arguments. */
  prepare?: (stage: Stage, caller: Part) => Made | Promise<Made>;
}

/** One valid call. The access and bad-input tests derive all their cases from these. */
export interface Scene extends Required<Directions<Sample>> {
  endpoint: Endpoint;
}

export interface FeatureScenes {
  /** Fills the building with private rows, before anyone moves out or is removed. */
  furnish?: (stage: Stage) => Promise<void>;
  scenes: Scene[];
}

export function scene<E extends Endpoint>(endpoint: E, directions: Directions<Given<E>>): Scene {
  const { about = '', allowed, hints = [], prepare = () => ({}) } = directions;
  return { endpoint, about, allowed, hints, prepare: prepare as Scene['prepare'] };
}

export function perform(client: Client, endpoint: Endpoint, sample: Sample): Promise<Response> {
  return client.send(endpoint, sample as Given<Endpoint>);
}

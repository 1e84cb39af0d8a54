import { randomUUID } from 'node:crypto';
import type { ServerFrame, Topic } from '@resident/domain/core/live';
import { expect } from 'vitest';
import { inTransaction } from '../core/work';
import type { Person } from './people';
import { listen, type Listening } from './socket';
import type { World } from './world';

/**
 * Each listener's frames since the last call. Frames arrive in commit order, so once a marker has come
 * through, an empty list proves that nothing was sent.
 */
export async function takeFrames(
  world: World,
  listeners: { userId: string; live: Listening }[],
): Promise<ServerFrame[][]> {
  const marker = randomUUID();
  const isMarker = (frame: ServerFrame): boolean => frame.type === 'hint' && frame.id === marker;
  await inTransaction(world.services, ({ announce }) => {
    for (const { userId } of listeners) announce({ userId }, 'me', marker);
    return Promise.resolve();
  });
  await expect
    .poll(() => listeners.every(({ live }) => live.frames.some(isMarker)), { interval: 5 })
    .toBe(true);
  return listeners.map(({ live }) => live.frames.splice(0).filter((frame) => !isMarker(frame)));
}

/** Listens as `person`. Each call of the result gives the hints since the call before. */
export async function watchHints(
  world: World,
  person: Person,
): Promise<() => Promise<{ topic: Topic; id?: string }[]>> {
  const listener = { userId: person.userId, live: await listen(person) };
  return async () => {
    const frames = (await takeFrames(world, [listener])).flat();
    return frames.flatMap((frame) => (frame.type === 'hint' ? [{ topic: frame.topic, id: frame.id }] : []));
  };
}

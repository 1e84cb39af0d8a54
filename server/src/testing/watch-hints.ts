import type { Topic } from '@resident/domain/core/live';
import { takeFrames } from './hints';
import type { Person } from './people';
import { listen } from './socket';
import type { World } from './world';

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

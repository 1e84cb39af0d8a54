import { found, Refusal } from '@resident/domain/core/refusal';
import type { Acting } from '../../core/http/handler';
import { personDetail } from './queries';

interface Neighbour {
  id: string;
  userId: string;
  floor: number;
  present: boolean;
}

/** Someone else who lives in the actor's building, or did. */
export async function findNeighbour(
  { ask, actor }: Acting,
  personId: string,
  field = 'personId',
): Promise<Neighbour> {
  const { id, userId, floor, present } = found(await ask(personDetail, { personId }), field);
  if (floor === null || userId === actor.userId)
    throw new Refusal(409, 'community.errors.not_a_neighbour', { field });
  return { id, userId, floor, present };
}

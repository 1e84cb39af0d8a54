import type { MoveInCard } from '@resident/domain/features/move-in/contract';
import { type RawBuilder, sql } from 'kysely';
import { hasFinished, ofActor, standings } from './checklists';

export function moveInCard(): RawBuilder<MoveInCard> {
  return sql`case when ${hasFinished(ofActor)} then '[]'::json else ${standings(ofActor)} end`;
}

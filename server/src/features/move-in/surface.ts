import type { MoveInCard } from '@resident/domain/features/move-in/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { hasFinished, ofActor, standings } from './checklists';

export { moveInsToReview } from './queries';

export function moveInCard(): RawBuilder<MoveInCard> {
  return sql`case when ${hasFinished(ofActor)} then '[]'::json else ${standings(ofActor)} end`;
}

export function hasMoveInSteps(buildingId: Expression<string>): RawBuilder<boolean> {
  return sql`exists (select from move_in_steps where "buildingId" = ${buildingId} and not removed)`;
}

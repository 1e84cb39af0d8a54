import type { Quote } from '@resident/domain/features/community/moderation-contract';
import { type Insertable, sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { Work } from '../../core/work';
import type { Tables } from '../../schema/tables';
import { withdrawNotifications } from '../notifications/surface';
import { tellModerators } from './notices';

export type NewReview = Omit<Insertable<Tables['reviews']>, 'evidence' | 'createdAt'> & { evidence: Quote[] };

export function quoteOf({ id, authorName, body, createdAt }: Quote): Quote {
  return { id, authorName, body, createdAt };
}

export function announceQueue({ announce }: Work, buildingId: string): void {
  announce({ staffOf: buildingId, permission: 'community.moderate' }, 'moderation');
}

/** Finds or opens the review of a subject. Evidence that it does not hold yet is added. */
export async function openReview(work: Work, { evidence, ...review }: NewReview): Promise<string> {
  const { buildingId } = review;
  const { id } = await work.db
    .insertInto('reviews')
    .values({ ...review, evidence: JSON.stringify(evidence), createdAt: work.now })
    .onConflict((conflict) =>
      conflict.columns(['subjectId', 'personId']).doUpdateSet({
        evidence: sql`reviews.evidence || (
          select coalesce(jsonb_agg(quote), '[]') from jsonb_array_elements(excluded.evidence) quote
          where not reviews.evidence @> jsonb_build_array(jsonb_build_object('id', quote->'id')))`,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await tellModerators(work, buildingId, id);
  announceQueue(work, buildingId);
  return id;
}

/** Files one person's report, and resolves to how many different people have reported the subject. */
export async function fileReport(
  work: Work,
  review: NewReview,
  report: { userId: string; reason: string },
): Promise<number> {
  const reviewId = await openReview(work, review);
  await work.db
    .insertInto('reports')
    .values({ ...report, reviewId, createdAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await work.db.selectFrom('reports').select('id').where('reviewId', '=', reviewId).execute()).length;
}

/** A held post that its author takes back was seen by nobody, so it needs no review. A reported one still does. */
export async function dropHolds(work: Work, messageIds: string[]): Promise<void> {
  const dropped = await work.db
    .deleteFrom('reviews')
    .where('subjectId', '=', anyOf(messageIds))
    .where('heldFor', 'is not', null)
    .returning(['id', 'buildingId'])
    .execute();
  for (const { id, buildingId } of dropped) {
    await withdrawNotifications(work, { type: 'review', id });
    announceQueue(work, buildingId);
  }
}

import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import type { Sweep } from '../../core/jobs/sweep';
import { inTransaction } from '../../core/work';
import type { Tables } from '../../schema/tables';
import { announcePost, goingOut, release, withHomes } from './publish';

const batchSize = 50;

function isDue(now: Date): (eb: ExpressionBuilder<Tables, 'posts'>) => Expression<SqlBool> {
  return (eb) =>
    eb.or([
      eb('status', '=', sql.lit('scheduled')).and('publishAt', '<=', now),
      eb('pinnedUntil', '<=', now),
    ]);
}

/** Sends scheduled posts and lets pins lapse. It reads the posts themselves, so an edit leaves no stale job. */
export const postClockwork: Sweep = {
  name: 'post-clockwork',
  async run(services) {
    const any = await services.db
      .selectFrom('posts')
      .select('id')
      .where(isDue(services.clock()))
      .limit(1)
      .execute();
    if (any.length === 0) return false;

    return inTransaction(services, async (work) => {
      const { db, now } = work;
      const due = await db
        .selectFrom('posts')
        .select(['id', 'status'])
        .where(isDue(now))
        .orderBy('publishAt')
        .limit(batchSize)
        .forUpdate()
        .skipLocked()
        .execute();
      for (const { id } of due.filter(({ status }) => status === 'scheduled')) {
        await release(
          work,
          await db.updateTable('posts').set(goingOut(now)).where('id', '=', id).returningAll().execute(),
        );
      }
      const lapsed = await db
        .updateTable('posts')
        .set({ pinnedUntil: null })
        .where('id', '=', anyOf(due.map(({ id }) => id)))
        .where('pinnedUntil', '<=', now)
        .returningAll()
        .execute();
      for (const post of lapsed) announcePost(work, await withHomes(work, post));
      return due.length > 0;
    });
  },
};

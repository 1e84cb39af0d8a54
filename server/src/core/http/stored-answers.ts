import { sql } from 'kysely';
import type { Db } from '../database/database';

/**
 * An answer that is kept for a repeat may quote what has since been deleted. This erases those that hold one
 * of `values` whole, for everyone unless `userId` is given. Their keys stay spent.
 */
export async function eraseAnswers(db: Db, values: string[], userId?: string): Promise<void> {
  const quoted = values.filter((value) => value !== '').map((value) => JSON.stringify(value));
  await db
    .updateTable('idempotency_keys')
    .set({ answer: null })
    .$if(userId !== undefined, (own) => own.where('userId', '=', userId ?? null))
    .where(
      sql<boolean>`exists (select from unnest(${quoted}::text[]) value where strpos(answer::text, value) > 0)`,
    )
    .execute();
}

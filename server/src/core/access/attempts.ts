import { randomInt } from 'node:crypto';
import { later, MINUTE } from '@resident/domain/core/calendar';
import { type AttemptLimit, codeAlphabet } from '@resident/domain/core/codes';
import { Refusal } from '@resident/domain/core/refusal';
import { sql } from 'kysely';
import type { Db } from '../database/database';

export function randomCode(length: number, alphabet: string = codeAlphabet): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/**
 * Counts one try, and refuses past the limit. Call it before judging the try and outside any transaction,
 * so that neither parallel tries nor a rollback escape the count.
 */
export async function spendAttempt(db: Db, limit: AttemptLimit, subject: string, now: Date): Promise<void> {
  const lapsed = sql`attempts."resetsAt" <= ${now}`;
  const { count, resetsAt } = await db
    .insertInto('attempts')
    .values({ name: limit.name, subject, count: 1, resetsAt: later(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.columns(['name', 'subject']).doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else attempts."resetsAt" end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count <= limit.most) return;
  const minutes = Math.ceil((resetsAt.getTime() - now.getTime()) / MINUTE);
  throw new Refusal(429, 'errors.too_many_attempts', { values: { count: minutes } });
}

/** Takes back one try that turned out not to be a guess. */
export async function refundAttempt(db: Db, limit: AttemptLimit, subject: string): Promise<void> {
  await db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('name', '=', limit.name)
    .where('subject', '=', subject)
    .where('count', '>', 0)
    .execute();
}

export async function clearAttempts(db: Db, limit: AttemptLimit, subject: string): Promise<void> {
  await db.deleteFrom('attempts').where('name', '=', limit.name).where('subject', '=', subject).execute();
}

import { randomInt } from 'node:crypto';
import { later, MINUTE } from '@resident/domain/core/calendar';
import { type AttemptLimit, codeAlphabet } from '@resident/domain/core/codes';
import { Refusal } from '@resident/domain/core/refusal';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { prepared, type Slots } from '../database/prepared';

export function randomCode(length: number, alphabet: string = codeAlphabet): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

interface Count {
  count: number;
  resetsAt: Date;
}

const countAttempt = prepared(
  (db, { now, ...attempt }: Slots<{ name: string; subject: string; now: Date; resetsAt: Date }>) => {
    const lapsed = sql`attempts."resetsAt" <= ${now}`;
    return db
      .insertInto('attempts')
      .values({ ...attempt, count: 1 })
      .onConflict((conflict) =>
        conflict.columns(['name', 'subject']).doUpdateSet({
          count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else attempts."resetsAt" end`,
        }),
      )
      .returning(['count', 'resetsAt']);
  },
);

/**
 * Counts one try, and refuses past the limit. Call it before judging the try and outside any transaction,
 * so that neither parallel tries nor a rollback escape the count.
 */
export async function spendAttempt(db: Db, limit: AttemptLimit, subject: string, now: Date): Promise<void> {
  const given = { name: limit.name, subject, now, resetsAt: later(now, limit.windowMs) };
  const [{ count, resetsAt }] = (await countAttempt(db, given)) as [Count];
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

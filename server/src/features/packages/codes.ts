import { Refusal } from '@resident/domain/core/refusal';
import { pickupCodeLength, pickupGuesses } from '@resident/domain/features/packages/rules';
import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../../core/access/actor';
import { randomCode, refundAttempt, spendAttempt } from '../../core/access/attempts';
import type { Db } from '../../core/database/database';

/** A code that no waiting package in the building has, chosen inside the statement that stores it. */
export function freshCode(buildingId: string): RawBuilder<string> {
  const candidates = Array.from({ length: 3 }, () => randomCode(pickupCodeLength));
  return sql`(
    select code from unnest(${candidates}::text[]) code
    where not exists (select from packages where "pickupCode" = code and "buildingId" = ${buildingId})
    limit 1)`;
}

export function wrongCode(): Refusal {
  return new Refusal(403, 'packages.errors.wrong_code', { field: 'pickupCode' });
}

/** Counts a try before `judge` runs, and gives it back unless the code was wrong. */
export async function limitingGuesses<Result>(
  { db, actor, now }: { db: Db; actor: Actor; now: Date },
  judge: () => Promise<Result>,
): Promise<Result> {
  await spendAttempt(db, pickupGuesses, actor.userId, now);
  const refund = (): Promise<void> => refundAttempt(db, pickupGuesses, actor.userId);
  const result = await judge().catch(async (error: unknown) => {
    if (error instanceof Refusal && error.key !== wrongCode().key) await refund();
    throw error;
  });
  await refund();
  return result;
}

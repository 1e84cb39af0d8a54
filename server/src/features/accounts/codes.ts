import { later } from '@resident/domain/core/calendar';
import { lifetimes, signInLimits } from '@resident/domain/features/accounts/rules';
import { clearAttempts, randomCode, spendAttempt } from '../../core/access/attempts';
import { keyedHash } from '../../core/access/keys';
import type { Services } from '../../core/services';
import type { Work } from '../../core/work';

const { codesPerEmail, guessesPerEmail, dailyGuessesPerEmail } = signInLimits;

function hashOf({ secret }: Services, email: string, code: string): string {
  return keyedHash(secret, 'sign-in-code', `${email} ${code}`);
}

/** A new code for this address, in place of any earlier one. */
export async function issueCode(services: Services, email: string, now: Date): Promise<string> {
  await spendAttempt(services.db, codesPerEmail, email, now);
  const code = randomCode(6, '0123456789');
  const fresh = {
    hash: hashOf(services, email, code),
    guesses: 0,
    expiresAt: later(now, lifetimes.signInCode),
  };
  await services.db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Counted by address as well as by code, so that asking for another code buys no more guesses. */
export async function spendGuess({ db }: Services, email: string, now: Date): Promise<void> {
  await spendAttempt(db, guessesPerEmail, email, now);
  await spendAttempt(db, dailyGuessesPerEmail, email, now);
  await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('email', '=', email)
    .execute();
}

export async function consumeCode(
  { db, now, services }: Work,
  email: string,
  code: string,
): Promise<boolean> {
  const used = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('hash', '=', hashOf(services, email, code))
    .where('guesses', '<=', guessesPerEmail.most)
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  if (!used) return false;
  for (const limit of [codesPerEmail, guessesPerEmail, dailyGuessesPerEmail])
    await clearAttempts(db, limit, email);
  return true;
}

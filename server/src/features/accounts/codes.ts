import { later } from '@resident/domain/core/calendar';
import { Refusal } from '@resident/domain/core/refusal';
import type { Translate } from '@resident/domain/core/text';
import { lifetimes, signInLimits } from '@resident/domain/features/accounts/rules';
import { clearAttempts, randomCode, refundAttempt, spendAttempt } from '../../core/access/attempts';
import { keyedHash } from '../../core/access/keys';
import { MailRejected } from '../../core/mail/mailer';
import type { Services } from '../../core/services';
import type { Work } from '../../core/work';

const { codesPerEmail, guessesPerEmail, dailyGuessesPerEmail } = signInLimits;

function hashOf({ secret }: Services, email: string, code: string): string {
  return keyedHash(secret, 'sign-in-code', `${email} ${code}`);
}

function newCode(): string {
  return randomCode(6, '0123456789');
}

/** Makes a code the valid one for this address, in place of any earlier one. */
export async function issueCode(
  services: Services,
  email: string,
  now: Date,
  code = newCode(),
): Promise<string> {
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

/** The earlier code stays valid until the new one has gone out, so a failed resend costs nothing. */
export async function mailCode(services: Services, t: Translate, email: string, now: Date): Promise<void> {
  const { db, mailer, log } = services;
  await spendAttempt(db, codesPerEmail, email, now);
  const code = newCode();
  // Sent directly, because a queued job would store the code.
  try {
    await mailer.send({
      to: email,
      subject: t('accounts.mail.subject'),
      text: t('accounts.mail.text', { code }),
    });
  } catch (error) {
    log.warn({ err: error }, 'A sign-in code could not be sent');
    if (error instanceof MailRejected) return;
    await refundAttempt(db, codesPerEmail, email);
    throw new Refusal(503, 'accounts.errors.sign_in_unavailable');
  }
  await issueCode(services, email, now, code);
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

import { later } from '@resident/domain/core/calendar';
import { Refusal } from '@resident/domain/core/refusal';
import type { Translate } from '@resident/domain/core/text';
import { codeDigits, lifetimes, signInLimits } from '@resident/domain/features/accounts/rules';
import { reviewerEmail } from '@resident/domain/features/stores/rules';
import { clearAttempts, randomCode, refundAttempt, spendAttempt } from '../../core/access/attempts';
import { keyedHash } from '../../core/access/keys';
import { MailRejected } from '../../core/mail/mailer';
import type { Services } from '../../core/services';
import type { Work } from '../../core/work';

const { codesPerEmail, guessesPerEmail, dailyGuessesPerEmail } = signInLimits;

/** What a code proves control of `email` for. It is good for nothing else. */
export type Errand = { email: string } & (
  { to: 'signIn' | 'deleteAccount' } | { to: 'changeEmail'; userId: string }
);

/** Codes and their tries are kept under this. No address has a space in it. */
function subjectOf(errand: Errand): string {
  if (errand.to === 'signIn') return errand.email;
  return `${'userId' in errand ? errand.userId : errand.to} ${errand.email}`;
}

function hashOf({ secret }: Services, errand: Errand, code: string): string {
  return keyedHash(secret, 'sign-in-code', `${subjectOf(errand)} ${code}`);
}

/** Once the day's guesses are spent, by whomever, the owner gets codes that are too long to guess. */
async function newCode({ db }: Services, errand: Errand, now: Date): Promise<string> {
  const spent = await db
    .selectFrom('attempts')
    .select('count')
    .where((eb) => eb.and({ name: dailyGuessesPerEmail.name, subject: subjectOf(errand) }))
    .where('count', '>=', dailyGuessesPerEmail.most)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return randomCode(spent ? codeDigits.long : codeDigits.usual, '0123456789');
}

/** Makes a code the valid one for this errand, in place of any earlier one. */
export async function issueCode(services: Services, errand: Errand, now: Date, code: string): Promise<void> {
  const fresh = {
    hash: hashOf(services, errand, code),
    guesses: 0,
    expiresAt: later(now, lifetimes.signInCode),
  };
  await services.db
    .insertInto('sign_in_codes')
    .values({ subject: subjectOf(errand), ...fresh })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet(fresh))
    .execute();
}

/** The earlier code stays valid until the new one has gone out, so a failed resend costs nothing. */
export async function mailCode(services: Services, t: Translate, errand: Errand, now: Date): Promise<void> {
  const { db, mailer, log } = services;
  if (errand.email === reviewerEmail) {
    // Nothing is mailed, and nothing counted: a stranger must not be able to keep the reviewer out.
    const fixed = services.phones?.REVIEWER_CODE;
    if (fixed) await issueCode(services, errand, now, fixed);
    return;
  }
  await spendAttempt(db, codesPerEmail, subjectOf(errand), now).catch((error: unknown) => {
    throw error instanceof Refusal ? new Refusal(429, 'accounts.errors.enough_codes') : error;
  });
  const code = await newCode(services, errand, now);
  // Sent directly, because a queued job would store the code.
  try {
    await mailer.send({
      to: errand.email,
      subject: t(`accounts.mail.${errand.to}.subject`),
      text: t(`accounts.mail.${errand.to}.text`, { code: code.replace(/\d{4}(?=\d{4})/g, '$& ') }),
    });
  } catch (error) {
    log.warn({ err: error }, 'A code could not be sent');
    if (error instanceof MailRejected) return;
    await refundAttempt(db, codesPerEmail, subjectOf(errand));
    throw new Refusal(
      503,
      `accounts.errors.${errand.to === 'signIn' ? 'sign_in_unavailable' : 'mail_unavailable'}`,
    );
  }
  await issueCode(services, errand, now, code);
}

/**
 * Counted by address as well as by code, so that asking for another code buys no more guesses. A long code
 * is not counted, so that a stranger's wrong guesses cannot keep the owner out.
 */
export async function spendGuess({ db }: Services, errand: Errand, code: string, now: Date): Promise<void> {
  if (code.length === codeDigits.long) return;
  const subject = subjectOf(errand);
  await spendAttempt(db, guessesPerEmail, subject, now);
  await spendAttempt(db, dailyGuessesPerEmail, subject, now).catch((error: unknown) => {
    throw error instanceof Refusal ? new Refusal(429, 'accounts.errors.needs_long_code') : error;
  });
  await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('subject', '=', subject)
    .execute();
}

export async function consumeCode({ db, now, services }: Work, errand: Errand, code: string): Promise<void> {
  const subject = subjectOf(errand);
  const used = await db
    .deleteFrom('sign_in_codes')
    .where('subject', '=', subject)
    .where('hash', '=', hashOf(services, errand, code))
    .$if(code.length !== codeDigits.long, (query) => query.where('guesses', '<=', guessesPerEmail.most))
    .where('expiresAt', '>', now)
    .returning('subject')
    .executeTakeFirst();
  // To someone who is signed in, a 401 would mean that their sign-in has ended.
  if (!used)
    throw new Refusal(errand.to === 'signIn' ? 401 : 422, 'accounts.errors.wrong_code', { field: 'code' });
  for (const limit of [codesPerEmail, guessesPerEmail, dailyGuessesPerEmail])
    await clearAttempts(db, limit, subject);
}

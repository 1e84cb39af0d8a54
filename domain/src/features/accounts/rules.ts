import { DAY, HOUR, MINUTE } from '../../core/calendar';
import type { AttemptLimit } from '../../core/codes';

export const lifetimes = {
  signInCode: 10 * MINUTE,
  accessToken: 15 * MINUTE,
  session: 180 * DAY,
};

export const codeDigits = { usual: 6, long: 16 };

export const signInLimits = {
  codesPerEmail: { name: 'sign-in-codes', most: 5, windowMs: 15 * MINUTE },
  guessesPerEmail: { name: 'sign-in-guesses', most: 5, windowMs: 15 * MINUTE },
  dailyGuessesPerEmail: { name: 'sign-in-guesses-daily', most: 20, windowMs: DAY },
  // A whole building may share one address: 300 people, with room for typing mistakes.
  callsPerAddress: { name: 'sign-in-calls', most: 2000, windowMs: 10 * MINUTE },
} satisfies Record<string, AttemptLimit>;

export const ownDataLimits = {
  emailChanges: { name: 'email-changes', most: 10, windowMs: HOUR },
  downloads: { name: 'data-downloads', most: 10, windowMs: HOUR },
} satisfies Record<string, AttemptLimit>;

/** A session's refresh tokens are numbered. `parent` is the one that was exchanged for the current one. */
export interface Rotation {
  generation: number;
  parent: number | null;
  rotatedAt: Date;
}

const simultaneousWithin = MINUTE;

/**
 * The session after token number `presented` is exchanged, or null if that token was copied.
 *
 * The parent stays usable until its successor is used, because the reply may have been lost. Calls at
 * the same moment share one successor. A later one gets a new successor, so that if two parties hold the
 * parent, the next exchange by the earlier one gives them away.
 */
export function rotate(session: Rotation, presented: number, now: Date): Rotation | null {
  if (presented !== session.generation && presented !== session.parent) return null;
  const simultaneous = now.getTime() - session.rotatedAt.getTime() < simultaneousWithin;
  if (presented === session.parent && simultaneous) return session;
  return { generation: session.generation + 1, parent: presented, rotatedAt: now };
}

export function firstName(name: string): string {
  return name.split(' ', 1)[0] ?? name;
}

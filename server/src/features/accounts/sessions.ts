import { randomBytes } from 'node:crypto';
import { later } from '@resident/domain/core/calendar';
import { id } from '@resident/domain/core/fields';
import type { Language } from '@resident/domain/core/text';
import type { Tokens } from '@resident/domain/features/accounts/contract';
import { lifetimes, rotate } from '@resident/domain/features/accounts/rules';
import type { Selectable } from 'kysely';
import { keyedHash, sameSecret } from '../../core/access/keys';
import type { Work } from '../../core/work';
import type { Tables } from '../../schema/tables';

type Session = Selectable<Tables['sessions']>;

/** Derived and never stored, so a copy of the database holds no usable token. */
function refreshTokenOf({ services }: Work, { id, salt }: Session, generation: number): string {
  return `${id}.${generation}.${keyedHash(services.secret, 'refresh-token', `${id}.${generation}.${salt}`)}`;
}

function tokensOf(work: Work, session: Session): Required<Tokens> {
  const expiresAt = new Date(Math.min(+later(work.now, lifetimes.accessToken), +session.expiresAt));
  return {
    accessToken: work.services.tokens.sign(
      { userId: session.userId, sessionId: session.id },
      work.now,
      expiresAt,
    ),
    refreshToken: refreshTokenOf(work, session, session.generation),
  };
}

/** Mail and pushes follow the device in use, unless the person has chosen a language. */
async function followDevice({ db }: Work, userId: string, language: Language | undefined): Promise<void> {
  if (language === undefined) return;
  // An account that is being deleted is locked first and its sessions second, so waiting could deadlock.
  const outdated = db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ id: userId, languageChosen: false }))
    .where('language', '<>', language)
    .forNoKeyUpdate()
    .skipLocked();
  await db.updateTable('users').set({ language }).where('id', 'in', outdated).execute();
}

export async function startSession(
  work: Work,
  userId: string,
  language?: Language,
): Promise<Required<Tokens>> {
  await followDevice(work, userId, language);
  const session = await work.db
    .insertInto('sessions')
    .values({
      userId,
      salt: randomBytes(16).toString('base64url'),
      generation: 1,
      rotatedAt: work.now,
      expiresAt: later(work.now, lifetimes.session),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return tokensOf(work, session);
}

export async function endSessions(
  work: Work,
  which: { sessionId: string } | { userId: string },
): Promise<void> {
  const filter = 'sessionId' in which ? { id: which.sessionId } : which;
  await work.db
    .deleteFrom('sessions')
    .where((eb) => eb.and(filter))
    .execute();
  work.revoke(which);
}

/** New tokens, or null. It does not throw, because ending a replayed session must be committed. */
export async function refreshSession(
  work: Work,
  token: string,
  language?: Language,
): Promise<Required<Tokens> | null> {
  const [sessionId, generation] = token.split('.');
  const parsedId = id.safeParse(sessionId);
  if (!parsedId.success) return null;
  const session = await work.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', parsedId.data)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session || !sameSecret(token, refreshTokenOf(work, session, Number(generation)))) return null;

  const next = session.expiresAt > work.now ? rotate(session, Number(generation), work.now) : null;
  if (!next) {
    await endSessions(work, { sessionId: session.id });
    return null;
  }
  await work.db
    .updateTable('sessions')
    .set({ generation: next.generation, parent: next.parent, rotatedAt: next.rotatedAt })
    .where('id', '=', session.id)
    .execute();
  await followDevice(work, session.userId, language);
  return tokensOf(work, { ...session, ...next });
}

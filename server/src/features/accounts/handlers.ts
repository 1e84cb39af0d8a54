import { accountsApi } from '@resident/domain/features/accounts/contract';
import { signInLimits } from '@resident/domain/features/accounts/rules';
import { reviewerEmail } from '@resident/domain/features/stores/rules';
import { spendAttempt } from '../../core/access/attempts';
import { signedOut } from '../../core/access/tokens';
import { type Handler, open, quickRead, write } from '../../core/http/handler';
import { languageAskedBy } from '../../core/http/mount';
import { inTransaction } from '../../core/work';
import { announcePerson } from '../portfolio/surface';
import { seatReviewer } from '../stores/surface';
import { consumeCode, type Errand, mailCode, spendGuess } from './codes';
import { clearCookie, deliverTokens, isBrowser, readCookie } from './cookie';
import { me } from './queries';
import { endSessions, refreshSession, startSession } from './sessions';
import { ensureUser } from './surface';

export const handlers: Handler[] = [
  open(accountsApi.signInOptions, ({ services, t }) =>
    Promise.resolve({
      sampleAccounts: services.sampleAccounts.map(({ email, label }) => ({ email, label: t(label) })),
    }),
  ),

  open(accountsApi.requestCode, async ({ body: { email }, services, request, now, t }) => {
    await spendAttempt(services.db, signInLimits.callsPerAddress, request.ip, now);
    await mailCode(services, t, { to: 'signIn', email }, now);
    return { ok: true };
  }),

  open(accountsApi.signIn, async (call) => {
    const { body, services, request, now } = call;
    // Refuses another site before the code is used up.
    isBrowser(call);
    await spendAttempt(services.db, signInLimits.callsPerAddress, request.ip, now);
    const errand: Errand = { to: 'signIn', email: body.email };
    await spendGuess(services, errand, body.code, now);
    const tokens = await inTransaction(services, async (work) => {
      await consumeCode(work, errand, body.code);
      const isReviewer = body.email === reviewerEmail && services.phones?.REVIEWER_CODE;
      const userId = await (isReviewer ? seatReviewer(work) : ensureUser(work, body.email));
      return startSession(work, userId, languageAskedBy(request));
    });
    return deliverTokens(call, tokens);
  }),

  open(accountsApi.refresh, async (call) => {
    const token = readCookie(call) ?? call.body.refreshToken;
    const language = languageAskedBy(call.request);
    const tokens =
      token && (await inTransaction(call.services, (work) => refreshSession(work, token, language)));
    if (!tokens) throw signedOut();
    return deliverTokens(call, tokens);
  }),

  write(accountsApi.signOut, async (work, call) => {
    const { userId, sessionId } = work.actor;
    await endSessions(work, call.body.everywhere ? { userId } : { sessionId });
    clearCookie(call);
    return { ok: true };
  }),

  quickRead(accountsApi.me, ({ ask }) => ask(me, {})),

  write(accountsApi.saveProfile, async (work, { body }) => {
    const { db, actor, announce } = work;
    await db.updateTable('users').set(body).where('id', '=', actor.userId).execute();
    announce({ userId: actor.userId }, 'me');
    await announcePerson(work, actor.userId);
    return { ok: true };
  }),

  write(accountsApi.chooseLanguage, async ({ db, actor, announce }, { body: { language }, t }) => {
    await db
      .updateTable('users')
      .set({ language: language ?? t.language, languageChosen: language !== null })
      .where('id', '=', actor.userId)
      .execute();
    announce({ userId: actor.userId }, 'me');
    return { ok: true };
  }),
];

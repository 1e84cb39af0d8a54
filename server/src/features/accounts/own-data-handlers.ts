import { Refusal } from '@resident/domain/core/refusal';
import { translator } from '@resident/domain/core/text';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import { ownDataLimits, signInLimits } from '@resident/domain/features/accounts/rules';
import { refuseReviewer } from '@resident/domain/features/stores/rules';
import { spendAttempt } from '../../core/access/attempts';
import { checked, type Handler, open } from '../../core/http/handler';
import { sendMail } from '../../core/mail/mailer';
import { inTransaction, type Work } from '../../core/work';
import { announcePerson } from '../portfolio/surface';
import { consumeCode, type Errand, mailCode, spendGuess } from './codes';
import { deleteAccount } from './deletion';
import { personalDataFile } from './download';

async function changeEmail(work: Work, userId: string, email: string): Promise<void> {
  const { db } = work;
  const people = await db
    .selectFrom('users')
    .select(['id', 'email', 'language'])
    .where((eb) => eb.or({ id: userId, email }))
    .forUpdate()
    .execute();
  const [before] = people;
  // Said only now, to someone who has shown that the address is theirs.
  if (people.length > 1 || !before) throw new Refusal(409, 'accounts.errors.email_taken');
  await db.updateTable('users').set({ email }).where('id', '=', userId).execute();
  await work.audit({ by: { userId }, buildingId: null, action: 'account.email_changed', subjectId: userId });
  const t = translator(before.language);
  await work.enqueue(sendMail, {
    to: before.email,
    subject: t('accounts.mail.emailChanged.subject'),
    text: t('accounts.mail.emailChanged.text', { email }),
  });
  work.announce({ userId }, 'me');
  await announcePerson(work, userId);
}

export const ownDataHandlers: Handler[] = [
  checked(
    accountsApi.requestEmailChange,
    async ({ db, actor: { userId }, body: { email }, services, now, t }) => {
      const user = await db
        .selectFrom('users')
        .select('email')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      for (const address of [user.email, email]) refuseReviewer(address, 'email');
      if (email === user.email) throw new Refusal(422, 'accounts.errors.same_email', { field: 'email' });
      await spendAttempt(db, ownDataLimits.emailChanges, userId, now);
      await mailCode(services, t, { to: 'changeEmail', userId, email }, now);
      return { ok: true };
    },
  ),

  checked(
    accountsApi.changeEmail,
    async ({ actor: { userId }, body: { email, code }, services, now, write }) => {
      const errand: Errand = { to: 'changeEmail', userId, email };
      await spendGuess(services, errand, code, now);
      return write(async (work) => {
        await consumeCode(work, errand, code);
        await changeEmail(work, userId, email);
        return { ok: true };
      });
    },
  ),

  checked(accountsApi.downloadData, async ({ db, actor: { userId }, services, now }) => {
    await spendAttempt(db, ownDataLimits.downloads, userId, now);
    return {
      name: 'resident-data.json',
      contentType: 'application/json',
      bytes: await personalDataFile(services, userId, now),
    };
  }),

  open(accountsApi.requestDeletion, async ({ body: { email }, services, request, now, t }) => {
    await spendAttempt(services.db, signInLimits.callsPerAddress, request.ip, now);
    await mailCode(services, t, { to: 'deleteAccount', email }, now);
    return { ok: true };
  }),

  open(accountsApi.deleteAccount, async ({ body: { email, code }, services, request, now }) => {
    const errand: Errand = { to: 'deleteAccount', email };
    await spendAttempt(services.db, signInLimits.callsPerAddress, request.ip, now);
    await spendGuess(services, errand, code, now);
    await inTransaction(services, async (work) => {
      await consumeCode(work, errand, code);
      await deleteAccount(work, email);
    });
    return { ok: true };
  }),
];

import { Refusal } from '@resident/domain/core/refusal';
import { translator } from '@resident/domain/core/text';
import { holdWrites } from '../../core/access/writes';
import { discardFiles } from '../../core/files/discard';
import { eraseAnswers } from '../../core/http/stored-answers';
import { tellFeatures } from '../../core/lifecycle';
import { sendMail } from '../../core/mail/mailer';
import type { Work } from '../../core/work';
import { endSessions } from './sessions';

async function discardUnusedUploads(work: Work, userId: string): Promise<void> {
  const unused = await work.db
    .selectFrom('files as f')
    .innerJoin('memberships as m', 'm.id', 'f.uploaderId')
    .select('f.key')
    .where('m.userId', '=', userId)
    .where('f.ownerId', 'is', null)
    .execute();
  await discardFiles(
    work,
    unused.map(({ key }) => key),
  );
}

/** Others read it, so it is in the language of the building that the person joined last. */
async function replacementName({ db }: Work, userId: string): Promise<string> {
  const building = await db
    .selectFrom('memberships as m')
    .innerJoin('buildings as b', 'b.id', 'm.buildingId')
    .select('b.locale')
    .where('m.userId', '=', userId)
    .orderBy('m.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return translator(building?.locale ?? 'en')('accounts.deletedName');
}

/** The features go first, while the name is still there for the records that keep it. */
export async function deleteAccount(work: Work, email: string): Promise<void> {
  const { db } = work;
  const account = db
    .selectFrom('users')
    .select(['id', 'language', 'name', 'phone'])
    .where('email', '=', email);
  // Otherwise a write that is under way could put the name back. It may need the row, so that is locked second.
  const known = await account.executeTakeFirst();
  if (known) await holdWrites(db, known.id);
  const user = known && (await account.where('id', '=', known.id).forNoKeyUpdate().executeTakeFirst());
  if (!user) throw new Refusal(404, 'accounts.errors.no_account');
  const userId = user.id;
  const t = translator(user.language);

  await tellFeatures(work, 'accountDeleted', { userId });
  await discardUnusedUploads(work, userId);
  await endSessions(work, { userId });
  // They hold copies of answers.
  await db.deleteFrom('idempotency_keys').where('userId', '=', userId).execute();
  await eraseAnswers(db, [email, user.name, user.phone ?? '']);
  await db
    .updateTable('users')
    .set({
      // Without an @, nobody can ever sign in as it.
      email: `deleted-${userId}`,
      name: await replacementName(work, userId),
      phone: null,
      phoneVisible: false,
      isAdmin: false,
    })
    .where('id', '=', userId)
    .execute();
  await work.audit({ by: { userId }, buildingId: null, action: 'account.deleted', subjectId: userId });
  await work.enqueue(sendMail, {
    to: email,
    subject: t('accounts.mail.deleted.subject'),
    text: t('accounts.mail.deleted.text'),
  });
}

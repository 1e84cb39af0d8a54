import type { Language } from '@resident/domain/core/text';
import { refuseReviewer } from '@resident/domain/features/stores/rules';
import { anyOf } from '../../core/database/sql';
import type { Work } from '../../core/work';

/** The id of the person with this address, who is added if they are new. */
export async function ensureUser({ db, now }: Work, email: string): Promise<string> {
  refuseReviewer(email, 'email');
  const { id } = await db
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The language of each of these addresses whose owner has signed in, and so given a name. */
export async function knownLanguages({ db }: Work, emails: string[]): Promise<Map<string, Language>> {
  const users = await db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('email', '=', anyOf(emails))
    .where('name', '<>', '')
    .execute();
  return new Map(users.map(({ email, language }) => [email, language]));
}

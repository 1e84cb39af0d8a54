import { refuseReviewer } from '@resident/domain/features/stores/rules';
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

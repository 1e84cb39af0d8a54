import { sql } from 'kysely';
import { lockName } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { ensureUser } from '../accounts/surface';

/** Admins and buildings change one at a time, so that no pair of them misses its membership. */
export async function lockPortfolio({ db }: Work): Promise<void> {
  await lockName(db, 'portfolio');
}

/** Gives every admin a manager's membership in every building. */
export async function seatAdmins({ db, now, announce }: Work): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    insert into memberships ("buildingId", "userId", role, status, "createdAt")
    select b.id, u.id, 'manager', 'active', ${now} from buildings b cross join users u where u."isAdmin"
    on conflict do nothing
    returning "userId"`.execute(db);
  for (const userId of new Set(rows.map((row) => row.userId))) announce({ userId }, 'me');
}

export async function announceBuildings({ db, announce }: Work): Promise<void> {
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`"isAdmin"`)
    .execute();
  for (const { id } of admins) announce({ userId: id }, 'buildings');
}

/** Admins stay as they are until the transaction is over. */
export async function isLastAdmin(work: Work, userId: string): Promise<boolean> {
  await lockPortfolio(work);
  const [first, second] = await work.db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`"isAdmin"`)
    .limit(2)
    .execute();
  return first?.id === userId && !second;
}

export async function addAdmin(
  work: Work,
  email: string,
  by: { userId: string } | null = null,
): Promise<void> {
  await lockPortfolio(work);
  const userId = await ensureUser(work, email);
  await work.db.updateTable('users').set({ isAdmin: true }).where('id', '=', userId).execute();
  await seatAdmins(work);
  await work.audit({ by, buildingId: null, action: 'admin.added', subjectId: userId });
  work.announce({ userId }, 'me');
}

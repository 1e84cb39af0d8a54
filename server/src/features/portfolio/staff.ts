import type { Role } from '@resident/domain/core/roles';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../core/access/tokens';
import { anyOf } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { freeAssignments } from '../maintenance/surface';
import { withdrawAccess } from './access-changes';

/** Ends the staff memberships, as `m` of users `u`, that `which` picks, and frees their open requests. */
export async function dismissStaff(
  work: Work,
  by: Caller,
  which: Expression<SqlBool>,
): Promise<{ role: Role; isAdmin: boolean }[]> {
  const { db } = work;
  const staff = await db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(['m.id', 'm.userId', 'm.buildingId', 'm.role', 'u.isAdmin'])
    .where(sql<boolean>`m.status = 'active' and m."tenancyId" is null`)
    .where(which)
    .forNoKeyUpdate('m')
    .execute();
  // First, because an admin who steps down signs these timelines with a membership that is about to end.
  for (const { id, buildingId } of staff) {
    await freeAssignments(work, { buildingId, assigneeId: id, by });
    await work.audit({ by, buildingId, action: 'staff.removed', subjectId: id });
  }
  await db
    .updateTable('memberships')
    .set({ status: 'ended' })
    .where('id', '=', anyOf(staff.map(({ id }) => id)))
    .execute();
  withdrawAccess(work, staff);
  return staff;
}

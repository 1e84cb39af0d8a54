import type { Work } from '../../core/work';

export function announceUnits({ announce }: Work, buildingId: string): void {
  announce({ staffOf: buildingId, permission: 'units.find' }, 'units');
}

/** After memberships end or narrow: their sockets stop hearing, and their apps look again at who they are. */
export function withdrawAccess(work: Work, memberships: { id: string; userId: string | null }[]): void {
  for (const { id, userId } of memberships) {
    work.revoke({ membershipId: id });
    if (userId) work.announce({ userId }, 'me');
  }
}

/** After a name or number changes: the directories that list this person look again. */
export async function announcePerson(work: Work, userId: string): Promise<void> {
  const homes = await work.db
    .selectFrom('memberships')
    .select('buildingId')
    .distinct()
    .where((eb) => eb.and({ userId, role: 'resident', status: 'active' }))
    .execute();
  for (const { buildingId } of homes) announceUnits(work, buildingId);
}

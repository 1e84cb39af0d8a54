import type { Work } from '../../core/work';

/** Tells the open screens of those whose inboxes changed. A whole building takes one hint, not one each. */
export function announceInboxes(
  { announce }: Work,
  notifications: { id: number; buildingId: string; allResidents: boolean }[],
  entries: { notificationId: number; userId: string | null }[],
): void {
  const wide = new Map(notifications.filter((each) => each.allResidents).map((each) => [each.id, each]));
  for (const { buildingId } of wide.values())
    announce({ buildingId, permission: 'home.read' }, 'notifications');
  const userIds = entries.flatMap(({ notificationId, userId }) =>
    wide.has(notificationId) ? [] : (userId ?? []),
  );
  for (const userId of new Set(userIds)) announce({ userId }, 'notifications');
}

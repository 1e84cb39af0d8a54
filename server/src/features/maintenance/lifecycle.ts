import { buildingTranslator } from '../../core/building-text';
import type { Reactions } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { withdrawNotifications } from '../notifications/surface';
import { freeAssignments } from './surface';

/** An assignment keeps the name that its assignee had, and notifications quote it. */
async function forgetAssignee(work: Work, userId: string, buildingId: string): Promise<void> {
  const t = await buildingTranslator(work.db, buildingId);
  const { name } = await work.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const renamed = await work.db
    .updateTable('request_events as e')
    .from('requests as r')
    .set({ text: t('accounts.deletedName') })
    .whereRef('r.id', '=', 'e.requestId')
    .where('r.buildingId', '=', buildingId)
    .where((eb) => eb.and({ 'e.type': 'assignment', 'e.text': name }))
    .returning('e.requestId')
    .execute();
  const ids = new Set(renamed.map(({ requestId }) => requestId));
  for (const id of ids) await withdrawNotifications(work, { type: 'request', id });
}

export const reactions: Reactions = {
  // Repair history stays. What a member of staff was working on goes back to the queue.
  async accountDeleted(work, { userId }) {
    const posts = await work.db
      .selectFrom('memberships')
      .select(['id', 'buildingId'])
      .where('userId', '=', userId)
      .where('role', '<>', 'resident')
      .execute();
    for (const { id, buildingId } of posts) {
      await freeAssignments(work, { buildingId, assigneeId: id, by: 'assignee' });
      await forgetAssignee(work, userId, buildingId);
    }
  },
};

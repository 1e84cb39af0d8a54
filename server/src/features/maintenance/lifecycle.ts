import { translator } from '@resident/domain/core/text';
import { anyOf } from '../../core/database/sql';
import type { Reactions } from '../../core/lifecycle';
import type { Work } from '../../core/work';
import { withdrawNotifications } from '../notifications/surface';
import { freeAssignments } from './surface';

/** An assignment keeps the name that its assignee had, and notifications quote it. */
async function forgetAssignee(work: Work, userId: string, buildingIds: string[]): Promise<void> {
  const { name, language } = await work.db
    .selectFrom('users')
    .select(['name', 'language'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const renamed = await work.db
    .updateTable('request_events as e')
    .from('requests as r')
    .set({ text: translator(language)('accounts.deletedName') })
    .whereRef('r.id', '=', 'e.requestId')
    .where('r.buildingId', '=', anyOf(buildingIds))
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
    for (const { id, buildingId } of posts)
      await freeAssignments(work, { buildingId, assigneeId: id, by: 'assignee' });
    await forgetAssignee(
      work,
      userId,
      posts.map(({ buildingId }) => buildingId),
    );
  },
};

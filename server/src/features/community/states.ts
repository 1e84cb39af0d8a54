import { type MessageState, roomOf } from '@resident/domain/features/community/rules';
import type { Message } from '@resident/domain/features/community/shapes';
import { sql } from 'kysely';
import { anyOf, iso } from '../../core/database/sql';
import type { Work } from '../../core/work';
import { announceLists, type Room } from './conversations';
import { nameOf } from './fragments';
import { tellAbsentLater, withdrawNotices } from './notices';
import { summarise } from './store';

type Change = { state: 'visible' | 'hidden' | 'deleted' } | { state: 'removed'; removalReason: string };

/** The states from which a message may reach each of these. */
const reachedFrom: Record<Change['state'], MessageState[]> = {
  visible: ['held', 'hidden'],
  hidden: ['visible'],
  removed: ['visible', 'held', 'hidden'],
  deleted: ['visible', 'held', 'hidden', 'removed'],
};

/** Moves messages of a locked conversation to another state, and tells everyone concerned. False if none could move. */
export async function changeMessages(
  work: Work,
  room: Room,
  ids: string[],
  change: Change,
): Promise<boolean> {
  const { state } = change;
  const changed = await work.db
    .updateTable('messages as m')
    .set({ removalReason: null, ...change, revision: sql`revision + 1` })
    .$if(state === 'deleted', (update) => update.set({ body: '', words: null }))
    .$if(state === 'visible', (update) => update.set({ published: true }))
    .where('id', '=', anyOf(ids))
    .where('state', '=', anyOf(reachedFrom[state]))
    .returning([
      'id',
      'position',
      'revision',
      'authorId',
      'authorFloor',
      'body',
      'clientKey',
      'userId',
      'published',
    ])
    .returning((row) => [nameOf('m.userId').as('authorName'), iso(row.ref('createdAt')).as('createdAt')])
    .execute();
  if (changed.length === 0) return false;

  await summarise(work.db, [room.id]);
  if (state !== 'visible' && changed.some(({ published }) => published)) await withdrawNotices(work, room);
  for (const { userId, published, body, ...rest } of changed) {
    const message: Message = { ...rest, state, body: state === 'visible' ? body : '', removalReason: null };
    if (published) work.publish(roomOf(room), message);
    // Its author sees more of it than the room does, and a thread comes and goes with its first message.
    const whole = room.kind === 'thread' && message.position === 1;
    work.announce(
      whole ? { buildingId: room.buildingId, permission: 'community.use' } : { userId },
      'messages',
    );
  }
  announceLists(work, room);
  return true;
}

/** A held message is news when it is let through, so a reply takes the last place and its thread the first. */
export async function releaseHeld(work: Work, room: Room, messageId: string): Promise<void> {
  await sql`
    with placed as (
      update conversations set "lastPosition" = "lastPosition" + 1, activity = nextval('conversation_activity'), "activeAt" = ${work.now}
      where id = ${room.id} and exists (select from messages where id = ${messageId} and state = 'held')
      returning "lastPosition"
    )
    update messages set position = case position when 1 then 1 else "lastPosition" end, "createdAt" = ${work.now}
    from placed where id = ${messageId}`.execute(work.db);
  await changeMessages(work, room, [messageId], { state: 'visible' });
  await tellAbsentLater(work, messageId);
}

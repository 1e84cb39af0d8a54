import { found } from '@resident/domain/core/refusal';
import { can } from '@resident/domain/core/roles';
import { officeApi as api } from '@resident/domain/features/office/contract';
import { toPage, windowOf } from '../../core/database/paging';
import { type Handler, quickRead, write } from '../../core/http/handler';
import {
  announceLists,
  lockedConversation,
  openPrivate,
  personDetail,
  showConversation,
} from '../community/surface';
import { announceBuildings } from '../portfolio/surface';
import { inbox, residentsMatching, waitingCount } from './queries';

export const handlers: Handler[] = [
  quickRead(api.list, async ({ ask, query }) =>
    toPage(await ask(inbox(query.filter), windowOf(query)), query.limit),
  ),
  quickRead(api.count, async ({ ask }) => ({ waiting: await ask(waitingCount, {}) })),
  quickRead(api.residents, async ({ ask, query }) => ({ items: await ask(residentsMatching, query) })),

  write(api.open, async (work, { body }) => {
    const { ask, actor } = work;
    const { residentId: personId = actor.membershipId } = body;
    const allowed = personId === actor.membershipId || can(actor.standing, 'office.answer');
    const person = allowed ? await ask(personDetail, { personId }) : null;
    const { id, userId, floor } = found(
      person?.present && person.floor !== null ? person : null,
      'residentId',
    );
    return showConversation(
      ask,
      await openPrivate(work, actor.buildingId, { authorId: id, userId, authorFloor: floor }),
    );
  }),

  write(api.markAnswered, async (work, { params }) => {
    const locked = await work.ask(lockedConversation, params);
    const room = found(locked?.kind === 'office' ? locked : null, 'conversationId');
    await work.db.updateTable('conversations').set({ waiting: false }).where('id', '=', room.id).execute();
    announceLists(work, room);
    return { ok: true };
  }),

  write(api.saveContacts, async (work, { body }) => {
    const { buildingId } = work.actor;
    await work.db.updateTable('buildings').set(body).where('id', '=', buildingId).execute();
    const action = 'building.changed';
    await work.audit({ by: work.actor, buildingId, action, subjectId: buildingId, details: body });
    work.announce({ buildingId, permission: 'live.listen' }, 'me');
    await announceBuildings(work);
    return { ok: true };
  }),
];

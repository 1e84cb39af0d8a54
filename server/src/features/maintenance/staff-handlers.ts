import { momentAt } from '@resident/domain/core/calendar';
import { found, Refusal } from '@resident/domain/core/refusal';
import { holdersOf } from '@resident/domain/core/roles';
import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import { isOpen, nextStatuses } from '@resident/domain/features/maintenance/rules';
import { sql } from 'kysely';
import { anyOf } from '../../core/database/sql';
import { type ActorWork, type Handler, quickRead, write } from '../../core/http/handler';
import { assignees, requestCounts } from './queries';
import { addEvent, changeRequest, changeStatus, lockRequest, showRequest } from './timeline';

async function lockOpenRequest(work: ActorWork, requestId: string): ReturnType<typeof lockRequest> {
  const request = await lockRequest(work, requestId);
  if (!isOpen(request.status)) throw new Refusal(409, 'maintenance.errors.request_closed');
  return request;
}

/** Locked, so that a removal from the staff waits for this assignment and then frees it. */
async function holdAssignee({ db, actor }: ActorWork, assigneeId: string): Promise<{ name: string }> {
  const assignee = await db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select('u.name')
    .where((eb) => eb.and({ 'm.id': assigneeId, 'm.buildingId': actor.buildingId, 'm.status': 'active' }))
    .where(sql<string>`m.role`, '=', anyOf<string>(holdersOf('requests.work')))
    .forShare('m')
    .executeTakeFirst();
  return found(assignee, 'assigneeId');
}

async function setVisit(work: ActorWork, requestId: string, visitAt: Date | null): Promise<RequestDetail> {
  const request = await lockOpenRequest(work, requestId);
  if (visitAt !== null && visitAt <= work.now)
    throw new Refusal(400, 'maintenance.errors.visit_in_past', { field: 'time' });
  const planned = request.visitAt === null ? undefined : Date.parse(request.visitAt);
  if (visitAt?.getTime() === planned) return showRequest(work, requestId);
  return changeRequest(work, request, { visitAt }, { type: 'visit', visitAt });
}

export const staffHandlers: Handler[] = [
  quickRead(maintenanceApi.counts, ({ ask }) => ask(requestCounts, {})),

  quickRead(maintenanceApi.assignees, async ({ ask }) => ({ items: await ask(assignees, {}) })),

  write(maintenanceApi.note, async (work, { params, body }) => {
    // The request itself stays untouched: its `updatedAt` would give the note away.
    return addEvent(work, await lockRequest(work, params.requestId), { type: 'note', ...body });
  }),

  write(maintenanceApi.setStatus, async (work, { params, body: { status, text } }) => {
    const request = await lockRequest(work, params.requestId);
    if (!nextStatuses(request.status, work.actor.standing).includes(status)) {
      throw new Refusal(409, 'maintenance.errors.status_not_allowed', { field: 'status' });
    }
    return changeStatus(work, request, status, text);
  }),

  write(maintenanceApi.assign, async (work, { params, body: { assigneeId } }) => {
    const request = await lockOpenRequest(work, params.requestId);
    if (assigneeId === request.assigneeId) return showRequest(work, request.id);
    const text = assigneeId && (await holdAssignee(work, assigneeId)).name;
    return changeRequest(work, request, { assigneeId }, { type: 'assignment', text });
  }),

  write(maintenanceApi.scheduleVisit, (work, { params, body }) =>
    setVisit(work, params.requestId, momentAt(work.actor.timezone, body.date, body.time)),
  ),

  write(maintenanceApi.cancelVisit, (work, { params }) => setVisit(work, params.requestId, null)),
];

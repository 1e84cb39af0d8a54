import { momentAt } from '@resident/domain/core/calendar';
import { found, Refusal } from '@resident/domain/core/refusal';
import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import { isOpen, nextStatuses } from '@resident/domain/features/maintenance/rules';
import { type ActorWork, type Handler, quickRead, write } from '../../core/http/handler';
import { assignees, requestCounts } from './queries';
import { addEvent, changeRequest, lockRequest, showRequest } from './timeline';

async function lockOpenRequest(work: ActorWork, requestId: string): ReturnType<typeof lockRequest> {
  const request = await lockRequest(work, requestId);
  if (!isOpen(request.status)) throw new Refusal(409, 'maintenance.errors.request_closed');
  return request;
}

async function setVisit(work: ActorWork, requestId: string, visitAt: Date | null): Promise<RequestDetail> {
  const request = await lockOpenRequest(work, requestId);
  if (visitAt !== null && visitAt <= work.now)
    throw new Refusal(400, 'maintenance.errors.visit_in_past', { field: 'time' });
  if (visitAt === null && request.visitAt === null) return showRequest(work, requestId);
  return changeRequest(work, request, { visitAt }, { type: 'visit', visitAt });
}

export const staffHandlers: Handler[] = [
  quickRead(maintenanceApi.counts, ({ ask }) => ask(requestCounts, {})),

  quickRead(maintenanceApi.assignees, async ({ ask }) => ({ items: await ask(assignees, {}) })),

  write(maintenanceApi.note, async (work, { params, body }) => {
    // The request itself stays untouched: its `updatedAt` would give the note away.
    await addEvent(work, await lockRequest(work, params.requestId), { type: 'note', ...body });
    return showRequest(work, params.requestId);
  }),

  write(maintenanceApi.setStatus, async (work, { params, body: { status, text } }) => {
    const request = await lockRequest(work, params.requestId);
    if (!nextStatuses(request.status, work.actor.standing).includes(status)) {
      throw new Refusal(409, 'maintenance.errors.status_not_allowed', { field: 'status' });
    }
    return changeRequest(
      work,
      request,
      { status },
      { type: 'status', fromStatus: request.status, toStatus: status, text },
    );
  }),

  write(maintenanceApi.assign, async (work, { params, body: { assigneeId } }) => {
    const request = await lockOpenRequest(work, params.requestId);
    if (assigneeId === request.assigneeId) return showRequest(work, request.id);
    const staff = await work.ask(assignees, {});
    const assignee =
      assigneeId === null
        ? null
        : found(
            staff.find(({ id }) => id === assigneeId),
            'assigneeId',
          );
    // The household reads this, so an assignee with no name yet is not shown by their email.
    const text = assignee && (assignee.name.includes('@') ? '' : assignee.name);
    return changeRequest(work, request, { assigneeId }, { type: 'assignment', text });
  }),

  write(maintenanceApi.scheduleVisit, (work, { params, body }) =>
    setVisit(work, params.requestId, momentAt(work.actor.timezone, body.date, body.time)),
  ),

  write(maintenanceApi.cancelVisit, (work, { params }) => setVisit(work, params.requestId, null)),
];

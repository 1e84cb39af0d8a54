import { Refusal } from '@resident/domain/core/refusal';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { canRate, nextStatuses } from '@resident/domain/features/maintenance/rules';
import { type Handler, quickRead, readAndWrite, write } from '../../core/http/handler';
import { createRequest, groundwork } from './create';
import { requestPage } from './queue';
import { changeRequest, changeStatus, lockRequest, showRequest } from './timeline';

export const handlers: Handler[] = [
  quickRead(maintenanceApi.list, ({ ask, query }) => requestPage(ask, query)),

  quickRead(maintenanceApi.get, ({ ask, params }) => showRequest({ ask }, params.requestId)),

  readAndWrite(maintenanceApi.create, groundwork, (work, { body }, known) =>
    createRequest(work, body, known),
  ),

  write(maintenanceApi.comment, async (work, { params, body }) =>
    changeRequest(work, await lockRequest(work, params.requestId), {}, { type: 'comment', ...body }),
  ),

  write(maintenanceApi.cancel, async (work, { params }) => {
    const request = await lockRequest(work, params.requestId);
    if (!nextStatuses(request.status, work.actor.standing).includes('cancelled')) {
      throw new Refusal(409, 'maintenance.errors.too_late_to_cancel');
    }
    return changeStatus(work, request, 'cancelled');
  }),

  write(maintenanceApi.rate, async (work, { params, body }) => {
    const request = await lockRequest(work, params.requestId);
    if (!canRate(request)) throw new Refusal(409, 'maintenance.errors.cannot_rate', { field: 'rating' });
    return changeRequest(work, request, body, { type: 'rating' });
  }),
];

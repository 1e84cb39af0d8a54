import { randomUUID } from 'node:crypto';
import { found } from '@resident/domain/core/refusal';
import type { RequestDetail } from '@resident/domain/features/maintenance/contract';
import { isOpen, type RequestStatus } from '@resident/domain/features/maintenance/rules';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { prepared, type Slots } from '../../core/database/prepared';
import { attachFiles } from '../../core/files/attachments';
import type { ActorWork } from '../../core/http/handler';
import type { Work } from '../../core/work';
import type { Tables } from '../../schema/tables';
import { notifyOfEvent } from './notices';
import { eventPhotos } from './files';
import { lockedRequest, requestDetail } from './queries';

type RequestRow = Selectable<Tables['requests']>;
type Subject = Pick<RequestRow, 'id' | 'buildingId' | 'tenancyId'>;
type Locked = Subject &
  Pick<RequestRow, 'unitId' | 'status' | 'rating' | 'assigneeId'> & { visitAt: string | null };
type NewEvent = Omit<Insertable<Tables['request_events']>, 'requestId' | 'authorId' | 'at'>;

export async function lockRequest(
  { ask }: ActorWork,
  requestId: string,
  field = 'requestId',
): Promise<Locked> {
  return found(await ask(lockedRequest, { requestId }), field);
}

export async function showRequest(
  { ask }: Pick<ActorWork, 'ask'>,
  requestId: string,
): Promise<RequestDetail> {
  return found(await ask(requestDetail, { requestId }), 'requestId');
}

export function announceRequest({ announce }: Work, { id, buildingId, tenancyId }: Subject): void {
  announce({ staffOf: buildingId, permission: 'requests.work' }, 'requests', id);
  if (tenancyId !== null) announce({ tenancyId }, 'requests', id);
}

const insertEvent = prepared((db, event: Slots<Insertable<Tables['request_events']>>) =>
  db.insertInto('request_events').values(event),
);

/** Tells those who should know of the entry, and gives the request as it now stands. */
export async function addEvent(work: ActorWork, request: Subject, event: NewEvent): Promise<RequestDetail> {
  const { db, actor, now } = work;
  const id = randomUUID();
  await insertEvent(db, { ...event, id, requestId: request.id, authorId: actor.membershipId, at: now });
  await attachFiles(work, eventPhotos, id, { keys: event.photoKeys ?? [], field: 'photoKeys' });
  // For a note, the household must not learn even that something happened.
  announceRequest(work, event.type === 'note' ? { ...request, tenancyId: null } : request);
  const shown = await showRequest(work, request.id);
  await notifyOfEvent(work, shown, request.tenancyId, event);
  return shown;
}

/** The one way a request changes: with a timeline entry, and word to those who can see it. */
export async function changeRequest(
  work: ActorWork,
  request: Subject,
  change: Updateable<Tables['requests']>,
  event: NewEvent,
): Promise<RequestDetail> {
  await work.db
    .updateTable('requests')
    .set({ ...change, updatedAt: work.now })
    .where('id', '=', request.id)
    .execute();
  return addEvent(work, request, event);
}

export async function changeStatus(
  work: ActorWork,
  request: Locked,
  status: RequestStatus,
  text: string | null = null,
): Promise<RequestDetail> {
  await work.audit({
    by: work.actor,
    buildingId: request.buildingId,
    action: 'request.status_changed',
    subjectId: request.id,
    details: { from: request.status, to: status },
  });
  // Nobody should wait at home for a visit on a request that is closed.
  const dropsVisit = !isOpen(status) && request.visitAt !== null && new Date(request.visitAt) > work.now;
  return changeRequest(
    work,
    request,
    { status, resolvedAt: status === 'resolved' ? work.now : null, ...(dropsVisit && { visitAt: null }) },
    { type: 'status', fromStatus: request.status, toStatus: status, text },
  );
}

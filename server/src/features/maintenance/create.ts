import { notFound, Refusal } from '@resident/domain/core/refusal';
import type { NewRequest, RequestDetail } from '@resident/domain/features/maintenance/contract';
import { canFollowUp } from '@resident/domain/features/maintenance/rules';
import { sql } from 'kysely';
import { attachFiles } from '../../core/files/attachments';
import type { ActorWork } from '../../core/http/handler';
import { findPlace, placeToday } from '../portfolio/surface';
import { requestPhotos } from './photos';
import { addEvent, lockRequest, showRequest } from './timeline';

const firstNumber = 1001;
const commonArea = { unitId: null, tenancyId: null };

/** A follow-up belongs where the first request did, a resident's to their home, and staff say where. */
async function placeOf(
  work: ActorWork,
  body: NewRequest,
): Promise<{ unitId: string | null; tenancyId: string | null }> {
  const { db, actor } = work;
  if (body.followsId !== null) {
    const earlier = await lockRequest(work, body.followsId, 'followsId');
    if (!canFollowUp(await showRequest(work, earlier.id))) {
      throw new Refusal(409, 'maintenance.errors.cannot_follow_up', { field: 'followsId' });
    }
    const { unitId, tenancyId } = earlier;
    return unitId === null ? commonArea : placeToday(db, { unitId, tenancyId });
  }
  const tenancyId = actor.tenancyId ?? body.tenancyId;
  if (body.tenancyId !== null && body.tenancyId !== tenancyId) throw notFound('tenancyId');
  return (await findPlace(db, actor, { unitId: body.unitId, tenancyId })) ?? commonArea;
}

export async function createRequest(work: ActorWork, body: NewRequest): Promise<RequestDetail> {
  const { db, actor, now } = work;
  const { buildingId } = actor;
  const place = await placeOf(work, body);

  const request = await db
    .with('counter', (query) =>
      query
        .insertInto('request_numbers')
        .values({ buildingId, last: firstNumber })
        .onConflict((conflict) =>
          conflict.column('buildingId').doUpdateSet({ last: sql`request_numbers.last + 1` }),
        )
        .returning('last'),
    )
    .insertInto('requests')
    .values((eb) => ({
      ...body,
      ...place,
      buildingId,
      number: eb.selectFrom('counter').select('last'),
      status: 'submitted',
      createdBy: actor.membershipId,
      createdAt: now,
      updatedAt: now,
    }))
    .returning(['id', 'number', 'buildingId', 'tenancyId', 'urgent', 'assigneeId'])
    .executeTakeFirstOrThrow();
  await attachFiles(work, requestPhotos, request.id, { keys: body.photoKeys, field: 'photoKeys' });
  return addEvent(work, request, { type: 'status', toStatus: 'submitted' }, true);
}

import { randomUUID } from 'node:crypto';
import { notFound, Refusal } from '@resident/domain/core/refusal';
import type { NewRequest, RequestDetail } from '@resident/domain/features/maintenance/contract';
import { canFollowUp } from '@resident/domain/features/maintenance/rules';
import { sql } from 'kysely';
import { prepared, type Slots } from '../../core/database/prepared';
import { attachFiles } from '../../core/files/attachments';
import type { ActorWork } from '../../core/http/handler';
import { findPlace, placeToday } from '../portfolio/surface';
import { requestPhotos } from './files';
import { lockRequest, showRequest, tellOfEvent } from './timeline';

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

type Reported = NewRequest & { id: string; buildingId: string; createdBy: string; createdAt: Date };

/** The request, its number and the first entry of its timeline. */
const insertRequest = prepared((db, request: Slots<Reported>) =>
  db
    .with('counter', (query) =>
      query
        .insertInto('request_numbers')
        .values({ buildingId: request.buildingId, last: sql.lit(firstNumber) })
        .onConflict((conflict) =>
          conflict.column('buildingId').doUpdateSet({ last: sql`request_numbers.last + 1` }),
        )
        .returning('last'),
    )
    .with('entry', (query) =>
      query.insertInto('request_events').values({
        requestId: request.id,
        type: 'status',
        toStatus: 'submitted',
        authorId: request.createdBy,
        at: request.createdAt,
      }),
    )
    .insertInto('requests')
    .values((eb) => ({
      ...request,
      number: eb.selectFrom('counter').select('last'),
      status: 'submitted',
      updatedAt: request.createdAt,
    })),
);

export async function createRequest(work: ActorWork, body: NewRequest): Promise<RequestDetail> {
  const { db, actor, now } = work;
  const request = { ...body, ...(await placeOf(work, body)), id: randomUUID(), buildingId: actor.buildingId };
  await attachFiles(work, requestPhotos, request.id, { keys: body.photoKeys, field: 'photoKeys' });
  await insertRequest(db, { ...request, createdBy: actor.membershipId, createdAt: now });
  return tellOfEvent(work, request, { type: 'status' }, true);
}

import { randomUUID } from 'node:crypto';
import { notFound, Refusal } from '@resident/domain/core/refusal';
import type { Role } from '@resident/domain/core/roles';
import type { NewRequest, RequestDetail, RequestEvent } from '@resident/domain/features/maintenance/contract';
import { canFollowUp } from '@resident/domain/features/maintenance/rules';
import { type RawBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { deferred } from '../../core/database/deferred';
import { userName } from '../../core/database/names';
import { attachFiles } from '../../core/files/attachments';
import type { ActorWork } from '../../core/http/handler';
import { findPlace, heldHome, type Home, placeToday, refuseEnded } from '../portfolio/surface';
import { requestPhotos } from './files';
import { notifyOfEvent } from './notices';
import { announceRequest, lockRequest, showRequest } from './timeline';

interface Groundwork {
  number: number;
  authorName: string;
  authorRole: Role;
  home: Home | null;
}

/** All that a resident's request needs to know from the database. */
export function groundwork(): RawBuilder<Groundwork> {
  return jsonBuildObject({
    // Before any other lock, so that two new requests cannot wait for each other.
    number: sql<number>`next_request_number(actor."buildingId")`,
    authorName: userName(sql`actor."userId"`),
    authorRole: sql<Role>`actor.standing`,
    home: heldHome,
  });
}

type Origin = Pick<RequestDetail, 'unitId' | 'unitLabel' | 'follows'> & { tenancyId: string | null };

const commonArea: Origin = { unitId: null, unitLabel: null, tenancyId: null, follows: null };

async function followUpOrigin(work: ActorWork, followsId: string): Promise<Origin> {
  const { id, unitId, tenancyId } = await lockRequest(work, followsId, 'followsId');
  const earlier = await showRequest(work, id);
  if (!canFollowUp(earlier)) {
    throw new Refusal(409, 'maintenance.errors.cannot_follow_up', { field: 'followsId' });
  }
  const place = unitId === null ? commonArea : await placeToday(work.db, { unitId, tenancyId });
  return { ...place, unitLabel: earlier.unitLabel, follows: { id, number: earlier.number } };
}

/** A follow-up belongs where the first request did, a resident's to their home, and staff say where. */
async function originOf(work: ActorWork, body: NewRequest, home: Home | null): Promise<Origin> {
  const { db, actor } = work;
  if (body.followsId !== null) return followUpOrigin(work, body.followsId);
  if (home) {
    const { tenancyId, unitId, unitLabel } = home;
    if ((body.tenancyId ?? tenancyId) !== tenancyId) throw notFound('tenancyId');
    refuseEnded(home);
    if ((body.unitId ?? unitId) !== unitId) throw notFound('unitId');
    return { unitId, unitLabel, tenancyId, follows: null };
  }
  const place = await findPlace(db, actor, body);
  if (!place) return commonArea;
  const unit = db.selectFrom('units').select('label as unitLabel').where('id', '=', place.unitId);
  return { ...place, ...(await unit.executeTakeFirstOrThrow()), follows: null };
}

const insertRequests = deferred<object>(
  (records, now) => sql`
    insert into requests (id, "buildingId", "unitId", "tenancyId", number, category, location, description,
      "photoKeys", "entryPermitted", "preferredTime", urgent, status, "followsId", "createdBy", "createdAt", "updatedAt")
    select *, ${now}, ${now} from ${records} as given (
      id uuid, "buildingId" uuid, "unitId" uuid, "tenancyId" uuid, number int, category text, location text,
      description text, "photoKeys" uuid[], "entryPermitted" boolean, "preferredTime" text, urgent boolean,
      status text, "followsId" uuid, "createdBy" uuid)`,
);

const insertFirstEvents = deferred<{ id: string; requestId: string; authorId: string }>(
  (records, now) => sql`
    insert into request_events (id, "requestId", "authorId", type, "toStatus", at)
    select *, 'status', 'submitted', ${now} from ${records} as given (id uuid, "requestId" uuid, "authorId" uuid)`,
);

function firstEvent({ authorName, authorRole }: Groundwork, at: string): RequestEvent {
  return {
    id: randomUUID(),
    type: 'status',
    fromStatus: null,
    toStatus: 'submitted',
    text: null,
    visitAt: null,
    photoKeys: [],
    authorName,
    authorRole,
    at,
  };
}

/** Nothing is read back, so the rows ride in the transaction's last statement. */
export async function createRequest(
  work: ActorWork,
  body: NewRequest,
  known: Groundwork,
): Promise<RequestDetail> {
  const { buildingId, membershipId } = work.actor;
  const { category, location, description, photoKeys, entryPermitted, preferredTime, urgent, followsId } =
    body;
  const { unitId, unitLabel, tenancyId, follows } = await originOf(work, body, known.home);
  const id = randomUUID();
  const event = firstEvent(known, work.now.toISOString());
  const reported = {
    id,
    number: known.number,
    status: 'submitted',
    unitId,
    category,
    location,
    description,
    photoKeys,
    entryPermitted,
    preferredTime,
    urgent,
  } as const;

  await attachFiles(work, requestPhotos, id, { keys: photoKeys, field: 'photoKeys' });
  await work.defer(insertRequests, [
    { buildingId, tenancyId, followsId, createdBy: membershipId, ...reported },
  ]);
  await work.defer(insertFirstEvents, [{ id: event.id, requestId: id, authorId: membershipId }]);

  const request: RequestDetail = {
    unitLabel,
    householdLeft: false,
    assigneeId: null,
    assigneeName: null,
    visitAt: null,
    rating: null,
    follows,
    followUp: null,
    events: [event],
    createdAt: event.at,
    updatedAt: event.at,
    ...reported,
  };
  announceRequest(work, { id, buildingId, tenancyId });
  await notifyOfEvent(work, request, tenancyId, event);
  return request;
}

import { randomUUID } from 'node:crypto';
import { addDays, dateIn, momentAt } from '@resident/domain/core/calendar';
import type { Insertable } from 'kysely';
import { attachFiles, storeFile } from '../../core/files/attachments';
import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';
import { daytimeAgo } from '../../demo/daytime';
import { drawPicture } from '../../demo/pictures';
import { type Repair, repairs, type Step } from '../../demo/repairs';
import type { Tables } from '../../schema/tables';
import { requestPhotos } from './files';

type Request = Insertable<Tables['requests']> & { id: string };
type Event = Insertable<Tables['request_events']>;

/** What a step changes in the request, and what it adds to the timeline. */
function effectOf(step: Step, request: Request, cast: Cast, now: Date): [Partial<Request>, Partial<Event>] {
  switch (step.type) {
    case 'status':
      return [
        { status: step.status },
        { fromStatus: request.status, toStatus: step.status, text: step.text },
      ];
    case 'assignment':
      return [{ assigneeId: cast(step.to).membershipId }, { text: cast(step.to).name }];
    case 'visit': {
      const { timezone } = cast(step.by);
      const visitAt = momentAt(timezone, addDays(dateIn(timezone, now), step.inDays), step.time);
      return [{ visitAt }, { visitAt }];
    }
    case 'rating':
      return [{ rating: step.rating }, {}];
    default:
      return [{}, { text: step.text }];
  }
}

/** Takes `request` through the repair's steps, evenly spread, and gives its timeline. */
function playSteps(
  request: Request,
  { steps = [], hoursAgo, takesHours = 47 }: Repair,
  cast: Cast,
  now: Date,
): Event[] {
  const { id: requestId, createdBy, createdAt } = request;
  const events: Event[] = [
    { requestId, type: 'status', toStatus: 'submitted', authorId: createdBy, at: createdAt },
  ];
  const gap = Math.min(hoursAgo, takesHours) / (steps.length + 1);
  for (const step of steps) {
    const at = daytimeAgo(cast(step.by).timezone, now, hoursAgo - gap * events.length);
    const [change, entry] = effectOf(step, request, cast, now);
    Object.assign(request, change, step.type !== 'note' && { updatedAt: at });
    if (change.status === 'resolved') request.resolvedAt = at;
    events.push({ ...entry, requestId, type: step.type, authorId: cast(step.by).membershipId, at });
  }
  return events;
}

export async function sampleMaintenance(work: Work, cast: Cast): Promise<void> {
  const { db, now } = work;
  const lastNumbers = new Map<string, number>();
  const requests: Request[] = [];
  const events: Event[] = [];

  const tenancies = await db.selectFrom('tenancies').select(['id', 'startsOn']).execute();

  for (const repair of repairs) {
    const actor = cast(repair.by);
    const { buildingId, unitId, tenancyId, membershipId } = actor;
    const [category, location, description] = repair.problem;
    const createdAt = daytimeAgo(actor.timezone, now, repair.hoursAgo);
    const movedIn = tenancies.find((tenancy) => tenancy.id === tenancyId)?.startsOn ?? '';
    if (dateIn(actor.timezone, createdAt) < movedIn) continue;
    const number = (lastNumbers.get(buildingId) ?? 1000) + 1;
    lastNumbers.set(buildingId, number);

    const id = randomUUID();
    const photoKeys: string[] = [];
    for (const picture of repair.pictures ?? []) {
      photoKeys.push((await storeFile(work, membershipId, `${picture}.jpg`, await drawPicture(picture))).key);
    }
    await attachFiles({ db, actor }, requestPhotos, id, { keys: photoKeys, field: 'photoKeys' });

    const request: Request = {
      id,
      buildingId,
      unitId,
      tenancyId,
      number,
      category,
      location,
      description,
      photoKeys,
      entryPermitted: photoKeys.length > 0 || number % 4 !== 0,
      preferredTime: repair.preferredTime,
      urgent: repair.urgent ?? false,
      status: 'submitted',
      createdBy: membershipId,
      createdAt,
      updatedAt: createdAt,
    };
    events.push(...playSteps(request, repair, cast, now));
    requests.push(request);
  }

  await db.insertInto('requests').values(requests).execute();
  await db.insertInto('request_events').values(events).execute();
}

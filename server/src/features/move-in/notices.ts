import { formatsFor } from '@resident/domain/core/format';
import type { ActorWork } from '../../core/http/handler';
import type { Work } from '../../core/work';
import { type Notification, notify, notifyAll } from '../notifications/surface';

const category = 'moveIn';
/** The `type` of a notification whose `id` is a resident's membership. */
export const aboutMember = 'move_in';
const aboutStep = 'move_in_step';

export function tellFinished(work: Work, buildingId: string, memberIds: string[]): Promise<void> {
  return notifyAll(
    work,
    memberIds.map((id) => ({
      buildingId,
      to: { membershipIds: [id] },
      category,
      type: aboutMember,
      id,
      path: 'move-in',
      say: (t) => ({ title: t('moveIn.complete'), body: t('moveIn.notice.completeBody') }),
    })),
  );
}

export function tellResident(
  work: ActorWork,
  { memberId, stepId }: { memberId: string; stepId: string },
  say: Notification['say'],
): Promise<void> {
  return notify(work, {
    buildingId: work.actor.buildingId,
    to: { membershipIds: [memberId] },
    category,
    type: aboutMember,
    id: memberId,
    path: `move-in/${stepId}`,
    say,
  });
}

function homeOf({ db, actor }: ActorWork): Promise<{ unit: string; timezone: string; locale: string }> {
  return db
    .selectFrom('tenancies as t')
    .innerJoin('units as u', 'u.id', 't.unitId')
    .innerJoin('buildings as b', 'b.id', 't.buildingId')
    .select(['u.label as unit', 'b.timezone', 'b.locale'])
    .where('t.id', '=', actor.tenancyId)
    .executeTakeFirstOrThrow();
}

function toManagers({ actor }: ActorWork): Omit<Notification, 'say'> {
  return {
    buildingId: actor.buildingId,
    to: { permission: 'moveIn.manage' },
    except: actor.userId,
    category,
    type: aboutMember,
    id: actor.membershipId,
    path: `move-ins/people/${actor.membershipId}`,
  };
}

export async function tellSubmitted(work: ActorWork, title: string): Promise<void> {
  const { unit } = await homeOf(work);
  await notify(work, {
    ...toManagers(work),
    say: (t) => ({
      title: t('moveIn.notice.submitted'),
      body: t('moveIn.notice.submittedBody', { unit, title }),
    }),
  });
}

export async function tellBooked(
  work: ActorWork,
  tenancyId: string,
  { id, title }: { id: string; title: string },
  startsAt: string,
): Promise<void> {
  const home = await homeOf(work);
  const forManagers: Notification = {
    ...toManagers(work),
    say: (t) => ({
      title: t('moveIn.notice.booked', { unit: home.unit }),
      body: t('moveIn.notice.slotBody', { title, when: formatsFor(home, t).moment(startsAt) }),
    }),
  };
  const forRoommates = { to: { tenancyIds: [tenancyId] }, type: aboutStep, id, path: `move-in/${id}` };
  await notifyAll(work, [forManagers, { ...forManagers, ...forRoommates }]);
}

/** Call it before the slots are deleted. */
export async function tellCancelled(
  work: ActorWork,
  which: { 'slot.id': string } | { 's.id': string },
): Promise<void> {
  const holders = await work.db
    .selectFrom('move_in_slots as slot')
    .innerJoin('move_in_bookings as booking', 'booking.slotId', 'slot.id')
    .innerJoin('move_in_steps as s', 's.id', 'slot.stepId')
    .innerJoin('buildings as b', 'b.id', 's.buildingId')
    .select(['booking.tenancyId', 's.id', 's.title', 'slot.startsAt', 'b.timezone', 'b.locale'])
    .where((eb) => eb.and(which))
    .where('slot.endsAt', '>', work.now)
    .execute();
  await notifyAll(
    work,
    holders.map(({ tenancyId, id, title, startsAt, ...building }) => ({
      buildingId: work.actor.buildingId,
      to: { tenancyIds: [tenancyId] },
      category,
      type: aboutStep,
      id,
      path: 'move-in',
      say: (t) => ({
        title: t('moveIn.notice.cancelled'),
        body: t('moveIn.notice.slotBody', { title, when: formatsFor(building, t).moment(startsAt) }),
      }),
    })),
  );
}

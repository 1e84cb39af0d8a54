import { formatsFor } from '@resident/domain/core/format';
import { isStaff } from '@resident/domain/core/roles';
import type { Language, Translate } from '@resident/domain/core/text';
import type { RequestDetail, RequestEvent } from '@resident/domain/features/maintenance/contract';
import { isOpen } from '@resident/domain/features/maintenance/rules';
import type { ActorWork } from '../../core/http/handler';
import { type Notification, notifyAll, type Recipients } from '../notifications/surface';
import { customsOf } from '../portfolio/surface';

type Happening = Pick<RequestEvent, 'type'> & { text?: string | null };

function headline(t: Translate, request: RequestDetail, { type }: Happening, visit: string): string {
  switch (type) {
    case 'status':
      return t(`maintenance.status.${request.status}`);
    case 'assignment':
      return request.assigneeName === null
        ? t('maintenance.timeline.unassigned')
        : t('maintenance.detail.assignedTo', { name: request.assigneeName });
    case 'visit':
      return visit
        ? t('maintenance.timeline.visit', { when: visit })
        : t('maintenance.timeline.visitCancelled');
    case 'rating':
      return t('maintenance.detail.rated', { rating: request.rating ?? 0 });
    default:
      return t(`maintenance.notice.${type}`);
  }
}

function oncePerLanguage(say: (t: Translate) => string): (t: Translate) => string {
  const said: Partial<Record<Language, string>> = {};
  return (t) => (said[t.language] ??= say(t));
}

function isNew(request: RequestDetail, { type }: Happening): boolean {
  return type === 'status' && request.status === 'submitted';
}

/** Whoever has the request. While nobody has, all who might: but only for what comes from outside the team. */
function staffToTell({ actor }: ActorWork, request: RequestDetail, event: Happening): Recipients | undefined {
  if (request.assigneeId !== null) return { membershipIds: [request.assigneeId] };
  return isNew(request, event) || !isStaff(actor.standing) ? { permission: 'requests.work' } : undefined;
}

/** Tells the household and the right staff of a timeline entry. Its author is not told. */
export async function notifyOfEvent(
  work: ActorWork,
  request: RequestDetail,
  tenancyId: string | null,
  event: Happening,
): Promise<void> {
  const { buildingId, userId } = work.actor;
  const { id, number, visitAt } = request;
  const building = event.type === 'visit' && (await customsOf(work.db, buildingId));
  const what = oncePerLanguage((t) =>
    headline(t, request, event, building && visitAt ? formatsFor(building, t).moment(visitAt) : ''),
  );
  const title = oncePerLanguage((t) => t('maintenance.notice.title', { number, what: what(t) }));
  // An assignment's text is only the assignee's name.
  const body = (event.type === 'assignment' ? null : event.text) ?? request.description;
  const common = { buildingId, except: userId, category: 'requests', type: 'request', id } as const;
  const notifications: Notification[] = [];

  if (tenancyId !== null && event.type !== 'note') {
    notifications.push({
      to: { tenancyIds: [tenancyId] },
      path: `requests/${id}`,
      say: (t) => ({ title: title(t), body }),
      ...common,
    });
  }
  const staff = staffToTell(work, request, event);
  if (staff) {
    const calls = isNew(request, event) || event.type === 'comment' || event.type === 'assignment';
    const urgent = calls && request.urgent && isOpen(request.status);
    notifications.push({
      to: staff,
      path: `maintenance/${id}`,
      urgent,
      say: (t) => ({
        title: urgent ? t('maintenance.notice.urgentTitle', { number, what: what(t) }) : title(t),
        body: `${request.unitLabel ?? t('maintenance.commonArea')} · ${body}`,
      }),
      ...common,
    });
  }
  await notifyAll(work, notifications);
}

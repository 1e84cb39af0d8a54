import { formatsFor } from '@resident/domain/core/format';
import type { ActorWork } from '../../core/http/handler';
import { notify } from '../notifications/surface';

export async function tellHousehold(
  work: ActorWork,
  tenancyId: string,
  lastDay: string | null,
): Promise<void> {
  const { buildingId, timezone } = work.actor;
  await notify(work, {
    buildingId,
    to: { tenancyIds: [tenancyId] },
    category: 'office',
    type: 'moveOut',
    id: tenancyId,
    path: 'home',
    say: (t, locale) =>
      lastDay === null
        ? { title: t('portfolio.notice.cancelled'), body: t('portfolio.notice.cancelledBody') }
        : {
            title: t('portfolio.notice.scheduled', {
              date: formatsFor({ timezone, locale }, t).date(lastDay),
            }),
            body: t('portfolio.notice.scheduledBody'),
          },
  });
}

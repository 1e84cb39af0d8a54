import { formatsFor } from '@resident/domain/core/format';
import type { ActorWork } from '../../core/http/handler';
import { notify } from '../notifications/surface';
import { customsOf } from './buildings';

export async function tellHousehold(
  work: ActorWork,
  tenancyId: string,
  lastDay: string | null,
): Promise<void> {
  const { buildingId } = work.actor;
  const building = await customsOf(work.db, buildingId);
  await notify(work, {
    buildingId,
    to: { tenancyIds: [tenancyId] },
    category: 'office',
    type: 'moveOut',
    id: tenancyId,
    path: 'home',
    say: (t) =>
      lastDay === null
        ? { title: t('portfolio.notice.cancelled'), body: t('portfolio.notice.cancelledBody') }
        : {
            title: t('portfolio.notice.scheduled', {
              date: formatsFor(building, t).date(lastDay),
            }),
            body: t('portfolio.notice.scheduledBody'),
          },
  });
}

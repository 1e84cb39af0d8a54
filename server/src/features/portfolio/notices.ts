import { formatsFor } from '@resident/domain/core/format';
import type { ActorWork } from '../../core/http/handler';
import { notify } from '../notifications/surface';
import { customsOf } from './buildings';
import type { Terms } from './tenancies';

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

export async function tellTransferred(work: ActorWork, tenancyId: string, terms: Terms): Promise<void> {
  const { db, actor } = work;
  const { buildingId } = actor;
  const building = await customsOf(db, buildingId);
  const unit = await db
    .selectFrom('units')
    .select('label')
    .where('id', '=', terms.unitId)
    .executeTakeFirstOrThrow();
  await notify(work, {
    buildingId,
    to: { tenancyIds: [tenancyId] },
    category: 'office',
    type: 'transfer',
    id: tenancyId,
    path: 'home',
    say: (t) => ({
      title: t('portfolio.notice.transferred', unit),
      body: t('portfolio.notice.transferredBody', { date: formatsFor(building, t).date(terms.startsOn) }),
    }),
  });
}

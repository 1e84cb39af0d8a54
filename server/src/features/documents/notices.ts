import type { Work } from '../../core/work';
import { notify } from '../notifications/surface';

export function tellAdded(
  work: Work,
  { id, buildingId, tenancyId, title }: Record<'id' | 'buildingId' | 'tenancyId' | 'title', string>,
): Promise<void> {
  return notify(work, {
    buildingId,
    to: { tenancyIds: [tenancyId] },
    category: 'office',
    type: 'document',
    id,
    path: 'documents',
    say: (t) => ({ title: t('documents.notice'), body: title }),
  });
}

import type { Parcel } from '@resident/domain/features/packages/contract';
import { staleDays } from '@resident/domain/features/packages/rules';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { t } from '../../ui/translate';

const tones = { waiting: 'info', collected: 'accent', returned: 'neutral' } as const;

export function ParcelBadge({ parcel: { status, flag } }: { parcel: Parcel }): ReactNode {
  if (flag) return <Badge tone="warning" label={t(`packages.flag.${flag}`, { days: staleDays })} />;
  return <Badge tone={tones[status]} label={t(`packages.status.${status}`)} />;
}

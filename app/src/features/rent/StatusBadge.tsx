import type { ChargeStatus } from '@resident/domain/features/rent/rules';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme';
import { t } from '../../ui/translate';

const tones: Record<ChargeStatus, Tone> = {
  due: 'warning',
  processing: 'info',
  paid: 'accent',
  overdue: 'danger',
  void: 'neutral',
};

export function StatusBadge({ status }: { status: ChargeStatus }): ReactNode {
  return <Badge label={t(`rent.status.${status}`)} tone={tones[status]} />;
}

import type { RequestStatus } from '@resident/domain/features/maintenance/rules';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { t } from '../../ui/translate';
import type { Tone } from '../../ui/theme';

const tones: Record<RequestStatus, Tone> = {
  submitted: 'warning',
  in_progress: 'info',
  on_hold: 'neutral',
  resolved: 'accent',
  cancelled: 'neutral',
};

export function StatusBadge({ status }: { status: RequestStatus }): ReactNode {
  return <Badge label={t(`maintenance.status.${status}`)} tone={tones[status]} />;
}

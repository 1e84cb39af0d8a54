import { isStaff } from '@resident/domain/core/roles';
import type { RequestSummary } from '@resident/domain/features/maintenance/contract';
import { isOpen } from '@resident/domain/features/maintenance/rules';
import type { ReactNode } from 'react';
import { useFormats, useNow, useStanding } from '../../core/membership';
import { Row } from '../../ui/Row';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';
import { StatusBadge } from './StatusBadge';
import { categoryIcons, headline, isPressing, placeOf } from './describe';

export { headline };

export function RequestRow({
  request,
  onPress,
}: {
  request: RequestSummary;
  onPress: () => void;
}): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const { visitAt, status } = request;
  const facts = [
    isStaff(useStanding()) && placeOf(request),
    isPressing(request) && t('maintenance.urgent'),
    visitAt !== null && isOpen(status)
      ? t('maintenance.detail.visit', { when: formats.dayAndTime(visitAt, now) })
      : t('maintenance.updated', { ago: formats.ago(request.updatedAt, now) }),
  ];
  return (
    <Row
      icon={categoryIcons[request.category]}
      tone={isPressing(request) ? 'danger' : isOpen(status) ? 'accent' : 'neutral'}
      title={headline(request)}
      subtitle={joined(...facts)}
      trailing={<StatusBadge status={status} />}
      onPress={onPress}
    />
  );
}

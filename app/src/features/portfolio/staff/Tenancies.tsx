import type { UnitDetail } from '@resident/domain/features/portfolio/contract';
import { hasRoomForTenancy, tenancyPhases } from '@resident/domain/features/portfolio/rules';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactNode, useState } from 'react';
import { useCan } from '../../../core/membership';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { t } from '../../../ui/translate';
import { TenancyCard } from './TenancyCard';
import { TenancyForm } from './TenancyForm';

export function Tenancies({ unit }: { unit: UnitDetail }): ReactNode {
  const manages = useCan('tenancies.manage');
  const [starting, setStarting] = useState(false);
  const vacant = unit.tenancies.every(({ phase }) => phase === 'ended');
  const start = {
    label: t(vacant ? 'portfolio.tenancy.start' : 'portfolio.tenancy.startNext'),
    onPress: () => setStarting(true),
  };
  const inOrder = tenancyPhases.flatMap((phase) => unit.tenancies.filter((each) => each.phase === phase));

  return (
    <>
      {vacant && (
        <Card>
          <Notice
            icon={DoorOpen}
            title={t('portfolio.vacant')}
            {...(manages && { hint: t('portfolio.vacantHint'), action: { ...start, kind: 'primary' } })}
          />
        </Card>
      )}
      {inOrder.map((tenancy) => (
        <TenancyCard key={tenancy.id} tenancy={tenancy} unitLabel={unit.label} />
      ))}
      {manages && !vacant && hasRoomForTenancy(unit.tenancies) && (
        <Button kind="secondary" icon={CalendarPlus} {...start} />
      )}
      <Sheet open={starting} title={start.label} onClose={() => setStarting(false)}>
        <TenancyForm unitId={unit.id} follows={!vacant} onDone={() => setStarting(false)} />
      </Sheet>
    </>
  );
}

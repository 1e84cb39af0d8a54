import { dateIn } from '@resident/domain/core/calendar';
import { portfolioApi, type Tenancy, type UnitDetail } from '@resident/domain/features/portfolio/contract';
import { hasRoomForTenancy, tenancyPhases } from '@resident/domain/features/portfolio/rules';
import { turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import { suggestedStart } from '@resident/domain/features/portfolio/turnover-rules';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useCan, useMembership, useNow } from '../../../core/membership';
import { useAction } from '../../../core/useAction';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { TenancyActivity } from './TenancyActivity';
import { TenancyCard } from './TenancyCard';
import { TenancyForm } from './TenancyForm';

function Retired({ unitId }: { unitId: string }): ReactNode {
  return (
    <Card>
      <Notice
        icon={DoorOpen}
        title={t('portfolio.editUnit.retired')}
        hint={t('portfolio.editUnit.retiredHint')}
      />
      {useCan('tenancies.manage') && (
        <ActionButton
          kind="secondary"
          label={t('portfolio.editUnit.restore')}
          endpoint={turnoverApi.restoreUnit}
          params={{ unitId }}
        />
      )}
    </Card>
  );
}

/** An earlier household shows its details only when asked. */
function Stay({ tenancy, unitLabel }: { tenancy: Tenancy; unitLabel: string }): ReactNode {
  const [asked, setAsked] = useState(false);
  return (
    <>
      <TenancyCard tenancy={tenancy} unitLabel={unitLabel} />
      {asked || tenancy.phase !== 'ended' ? (
        <TenancyActivity tenancy={tenancy} />
      ) : (
        <Button kind="quiet" label={t('portfolio.tenancy.details')} onPress={() => setAsked(true)} />
      )}
    </>
  );
}

export function Tenancies({ unit }: { unit: UnitDetail }): ReactNode {
  const { timezone, isArchived } = useMembership().building;
  const manages = useCan('tenancies.manage') && !isArchived;
  const today = dateIn(timezone, useNow());
  const [starting, setStarting] = useState(false);
  const begin = useAction(portfolioApi.startTenancy);
  const vacant = unit.tenancies.every(({ phase }) => phase === 'ended');
  const staysOn = unit.tenancies.some(({ phase, lastDay }) => phase === 'current' && lastDay === null);
  const start = {
    label: t(vacant ? 'portfolio.tenancy.start' : 'portfolio.tenancy.startNext'),
    onPress: () => setStarting(true),
  };
  const [current = [], upcoming = [], ended = []] = tenancyPhases.map((phase) =>
    unit.tenancies
      .filter((each) => each.phase === phase)
      .map((tenancy) => <Stay key={tenancy.id} tenancy={tenancy} unitLabel={unit.label} />),
  );

  return (
    <>
      {unit.isRetired && <Retired unitId={unit.id} />}
      {vacant && !unit.isRetired && (
        <Card>
          <Notice
            icon={DoorOpen}
            title={t('portfolio.vacant')}
            {...(manages && { hint: t('portfolio.vacantHint'), action: { ...start, kind: 'primary' } })}
          />
        </Card>
      )}
      {current}
      {upcoming.length > 0 && (
        <Section title={t('portfolio.tenancy.next')}>
          {manages && staysOn && <Banner tone="warning" message={t('portfolio.tenancy.waits')} />}
          {upcoming}
        </Section>
      )}
      {manages && !vacant && hasRoomForTenancy(unit.tenancies) && (
        <Button kind="secondary" icon={CalendarPlus} {...start} />
      )}
      {ended.length > 0 && <Section title={t('portfolio.tenancy.earlier')}>{ended}</Section>}
      <Sheet open={starting} title={start.label} onClose={() => setStarting(false)}>
        <TenancyForm
          initial={{ startsOn: suggestedStart(unit.tenancies, today), leaseEndsOn: null }}
          label={t('portfolio.tenancy.create')}
          submit={(dates) =>
            begin.run({ body: { unitId: unit.id, ...dates } }).then(() => setStarting(false))
          }
        >
          {!vacant && <Text>{t('portfolio.tenancy.startNextHint')}</Text>}
        </TenancyForm>
      </Sheet>
    </>
  );
}

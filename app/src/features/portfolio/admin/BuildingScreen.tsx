import { useLinkTo } from '@react-navigation/native';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useMe } from '../../../core/reads';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { space } from '../../../ui/theme';
import { type BuildingDetail, useBuilding } from '../queries';
import { StaffSection } from './StaffSection';
import { UnitsForm } from './UnitsForm';

const facts = [
  'address',
  'timezone',
  'currency',
  'officeEmail',
  'officePhone',
  'officeHours',
  'emergencyPhone',
] as const;

function Facts({ building }: { building: BuildingDetail }): ReactNode {
  return (
    <Card>
      {facts.map((fact) => (
        <Stack key={fact} row wrap gap={space.xs} justify="space-between">
          <Text variant="muted">{t(`portfolio.admin.${fact}`)}</Text>
          <Text selectable tone={building[fact] ? undefined : 'neutral'}>
            {building[fact] ?? t('portfolio.admin.notSet')}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

function Units({ building: { id, unitCount } }: { building: BuildingDetail }): ReactNode {
  const [adding, setAdding] = useState(false);
  const label = t('portfolio.admin.addUnits');
  return (
    <Card padded={false}>
      <Row
        icon={DoorClosed}
        title={
          unitCount === 0 ? t('portfolio.noUnits') : t('portfolio.admin.unitCount', { count: unitCount })
        }
        trailing={
          <>
            <Button
              kind={unitCount === 0 ? 'primary' : 'secondary'}
              label={label}
              onPress={() => setAdding(true)}
            />
            <Sheet open={adding} title={label} onClose={() => setAdding(false)}>
              <UnitsForm buildingId={id} onDone={() => setAdding(false)} />
            </Sheet>
          </>
        }
      />
    </Card>
  );
}

function SetupLink({ buildingId }: { buildingId: string }): ReactNode {
  const linkTo = useLinkTo();
  const seat = useMe().data?.memberships.find(
    ({ role, building }) => role === 'manager' && building.id === buildingId,
  );
  return (
    seat && (
      <Card padded={false}>
        <Row
          icon={ListChecks}
          title={t('portfolio.setup.title')}
          subtitle={t('portfolio.setup.hint')}
          onPress={() => linkTo(`/m/${seat.id}/residents/setup`)}
        />
      </Card>
    )
  );
}

function Archive({
  building: { id: buildingId, name, isArchived },
}: {
  building: BuildingDetail;
}): ReactNode {
  const button = { kind: 'secondary', params: { buildingId } } as const;
  if (isArchived)
    return (
      <ActionButton {...button} label={t('portfolio.admin.restore')} endpoint={adminApi.restoreBuilding} />
    );
  return (
    <ActionButton
      {...button}
      label={t('portfolio.admin.archive')}
      endpoint={adminApi.archiveBuilding}
      confirm={{ title: t('portfolio.admin.archiveTitle', { name }), hint: t('portfolio.admin.archiveHint') }}
    />
  );
}

export function BuildingScreen({ route, navigation }: ScreenProps<'Building'>): ReactNode {
  const { buildingId } = route.params;
  const query = useBuilding(buildingId);
  const edit = {
    label: t('common.edit'),
    onPress: () => navigation.navigate('BuildingForm', { buildingId }),
  };
  return (
    <Screen
      title={query.data?.name ?? t('portfolio.admin.buildings')}
      onBack={() => navigation.popTo('Buildings')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(building) => (
          <>
            {building.isArchived ? (
              <Banner tone="warning" message={t('portfolio.admin.archivedHint')} />
            ) : (
              <SetupLink buildingId={buildingId} />
            )}
            <Units building={building} />
            <StaffSection building={building} />
            <Section title={t('portfolio.admin.details')} action={edit}>
              <Facts building={building} />
            </Section>
            <Archive building={building} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import { standingOf } from '@resident/domain/core/roles';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useMe } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';
import { AccountLinks } from './AccountLinks';

export function PickerScreen({ navigation }: ScreenProps<'Picker'>): ReactNode {
  const { memberships = [], isAdmin } = useMe().data ?? {};
  const cameFromPlace = navigation.getState().routes.some(({ name }) => name === 'Place');
  return (
    <Screen
      title={t('portfolio.choose')}
      width="narrow"
      onBack={cameFromPlace ? () => navigation.goBack() : undefined}
    >
      {isAdmin && memberships.length === 0 && (
        <Card>
          <Notice
            icon={Building}
            title={t('portfolio.admin.empty')}
            hint={t('portfolio.admin.emptyHint')}
            action={{
              kind: 'primary',
              label: t('portfolio.admin.add'),
              onPress: () => navigation.navigate('BuildingForm'),
            }}
          />
        </Card>
      )}
      {memberships.length > 0 && (
        <Card padded={false}>
          {memberships.map((membership) => (
            <Row
              key={membership.id}
              icon={membership.unit ? House : Building}
              title={membership.building.name}
              subtitle={joined(membership.unit?.label, t(`roles.${standingOf(membership)}`))}
              trailing={
                membership.building.isArchived && (
                  <Badge tone="neutral" label={t('portfolio.admin.archived')} />
                )
              }
              onPress={() =>
                navigation.reset({ routes: [{ name: 'Place', params: { membershipId: membership.id } }] })
              }
            />
          ))}
        </Card>
      )}
      <AccountLinks />
    </Screen>
  );
}

import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { PagedList } from '../../../core/PagedList';
import type { ScreenProps } from '../../../core/navigation';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { joined } from '../../../ui/joined';
import { t } from '../../../ui/translate';
import { useBuildings } from '../queries';

export function BuildingsScreen({ navigation }: ScreenProps<'Buildings'>): ReactNode {
  const buildings = useBuildings();
  return (
    <Screen
      title={t('portfolio.admin.buildings')}
      onBack={() => navigation.goBack()}
      scroll={false}
      actions={
        <Button
          icon={Plus}
          label={t('portfolio.admin.add')}
          onPress={() => navigation.navigate('BuildingForm')}
        />
      }
    >
      <PagedList
        query={buildings}
        empty={{ icon: Building, title: t('portfolio.admin.empty'), hint: t('portfolio.admin.emptyHint') }}
        renderItem={({ id, name, address, unitCount, isSample, isArchived }) => (
          <Row
            icon={Building}
            title={name}
            subtitle={joined(t('portfolio.admin.unitCount', { count: unitCount }), address)}
            trailing={
              (isArchived || isSample) && (
                <Badge
                  tone="neutral"
                  label={t(isArchived ? 'portfolio.admin.archived' : 'portfolio.sample')}
                />
              )
            }
            onPress={() => navigation.navigate('Building', { buildingId: id })}
          />
        )}
      />
    </Screen>
  );
}

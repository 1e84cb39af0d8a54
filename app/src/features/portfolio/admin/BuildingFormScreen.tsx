import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { toast } from '../../../ui/toast';
import { useBuilding } from '../queries';
import { BuildingForm } from './BuildingForm';

function ExistingBuilding({ buildingId, onDone }: { buildingId: string; onDone: () => void }): ReactNode {
  const query = useBuilding(buildingId);
  return (
    <QueryView query={query}>{(building) => <BuildingForm building={building} onDone={onDone} />}</QueryView>
  );
}

export function BuildingFormScreen({ route, navigation }: ScreenProps<'BuildingForm'>): ReactNode {
  const buildingId = route.params?.buildingId;
  const leave = (): void =>
    buildingId === undefined ? navigation.popTo('Buildings') : navigation.popTo('Building', { buildingId });
  return (
    <Screen title={t(buildingId ? 'portfolio.admin.edit' : 'portfolio.admin.add')} onBack={leave}>
      {buildingId ? (
        <ExistingBuilding
          buildingId={buildingId}
          onDone={() => {
            toast(t('common.saved'));
            leave();
          }}
        />
      ) : (
        <BuildingForm onDone={({ id }) => navigation.replace('Building', { buildingId: id })} />
      )}
    </Screen>
  );
}

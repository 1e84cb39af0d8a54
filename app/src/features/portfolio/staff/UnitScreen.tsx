import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { useUnit } from '../queries';
import { EditUnit } from './EditUnit';
import { Tenancies } from './Tenancies';

export function UnitScreen({ route, navigation }: ScreenProps<'Unit'>): ReactNode {
  const query = useUnit(route.params.unitId);
  return (
    <Screen
      title={query.data ? t('portfolio.unit', { label: query.data.label }) : t('portfolio.residents')}
      onBack={() => navigation.goBack()}
      actions={query.data && <EditUnit unit={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(unit) => <Tenancies unit={unit} />}</QueryView>
    </Screen>
  );
}

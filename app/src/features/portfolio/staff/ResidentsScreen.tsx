import { consoleApi } from '@resident/domain/features/console/contract';
import {
  portfolioApi,
  unitFilters,
  unitOptions,
  unitSorts,
} from '@resident/domain/features/portfolio/contract';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ListTools } from '../../../core/ListTools';
import { useCan } from '../../../core/membership';
import { type ScreenProps, useOpenPath } from '../../../core/navigation';
import { PagedList } from '../../../core/PagedList';
import { QueryView } from '../../../core/QueryView';
import { useList } from '../../../core/reads';
import { useListState } from '../../../core/useListState';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Filters } from '../../../ui/Filters';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { space } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { useUnit } from '../queries';
import { EditUnit } from './EditUnit';
import { Tenancies } from './Tenancies';
import { UnitRow } from './UnitRow';

function UnitPane({ unitId }: { unitId: string }): ReactNode {
  const query = useUnit(unitId);
  return (
    <ScrollView contentContainerStyle={{ gap: space.md, paddingBottom: space.xl }}>
      <QueryView query={query}>
        {(unit) => (
          <>
            <Stack row justify="space-between">
              <Stack gap={0}>
                <Text variant="heading">{t('portfolio.unit', { label: unit.label })}</Text>
                <Text variant="muted">{t('portfolio.floor', { floor: unit.floor })}</Text>
              </Stack>
              <EditUnit unit={unit} />
            </Stack>
            <Tenancies unit={unit} />
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

/** The search and the chosen unit are in the address, so a reload or a shared link keeps them. */
export function ResidentsScreen({ route, navigation }: ScreenProps<'Residents'>): ReactNode {
  const { split } = useLayout();
  const manages = useCan('tenancies.manage');
  const openPath = useOpenPath();
  const state = useListState(unitOptions);
  const { search, show } = state.options;
  const chosenId = route.params?.unitId;
  const units = useList(portfolioApi.listUnits, { query: state.options });

  function open(unitId: string): void {
    if (split) navigation.setParams({ unitId });
    else navigation.navigate('Unit', { unitId });
  }

  const importRoster = {
    label: t('portfolio.setup.steps.residents'),
    onPress: () => openPath('import?kind=roster'),
  };
  const showAll =
    show === 'all' ? undefined : { label: t('portfolio.showAll'), onPress: () => state.set({ show: '' }) };
  const noMatches = {
    icon: Search,
    title: t('portfolio.noMatches'),
    hint: t('portfolio.noMatchesHint'),
    action: showAll,
  };
  const noneShown = { icon: DoorClosed, title: t('portfolio.noneShown'), action: showAll };
  const noUnits = {
    icon: DoorClosed,
    title: t('portfolio.noUnits'),
    hint: t('portfolio.noUnitsHint'),
    action: manages ? importRoster : undefined,
  };
  const list = (
    <>
      <ListTools
        compact
        list={state}
        sorts={unitSorts}
        searchLabel={t('portfolio.search')}
        exportFrom={consoleApi.exportResidents}
        title={t('portfolio.residents')}
      />
      <PagedList
        query={units}
        empty={search !== undefined ? noMatches : show === 'all' ? noUnits : noneShown}
        renderItem={(unit) => (
          <UnitRow unit={unit} selected={split && unit.id === chosenId} onPress={() => open(unit.id)} />
        )}
      />
    </>
  );
  const detail =
    chosenId === undefined ? (
      <Card>
        <Notice icon={Users} title={t('portfolio.selectUnit')} />
      </Card>
    ) : (
      <UnitPane key={chosenId} unitId={chosenId} />
    );

  const notJoined = manages && (
    <Button
      kind="secondary"
      label={t('portfolio.invites.title')}
      onPress={() => navigation.navigate('Invites')}
    />
  );

  return (
    <Screen
      actions={notJoined}
      title={t('portfolio.residents')}
      width={split ? 'full' : 'reading'}
      scroll={false}
      banner={
        <Filters
          label={t('console.audit.show')}
          options={unitFilters.map((value) => ({ value, label: t(`console.list.units.${value}`) }))}
          value={show}
          onChange={(next) => state.set({ show: next })}
        />
      }
    >
      {split ? <SplitView wider="detail" list={list} detail={detail} /> : list}
    </Screen>
  );
}

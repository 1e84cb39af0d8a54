import { consoleApi } from '@resident/domain/features/console/contract';
import { packageOptions, packagesApi, packageSorts } from '@resident/domain/features/packages/contract';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ListTools } from '../../../core/ListTools';
import type { ScreenProps } from '../../../core/navigation';
import { PagedList } from '../../../core/PagedList';
import { useList } from '../../../core/reads';
import { useListState } from '../../../core/useListState';
import { Button } from '../../../ui/Button';
import { Filters } from '../../../ui/Filters';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { usePackageCounts } from '../queries';
import { DeskParcel } from './DeskParcel';
import { DeskHeader, DeskRow, NarrowDeskRow } from './DeskTable';

const filters = [
  ['waiting', 'packages.status.waiting'],
  ['flagged', 'packages.filter.flagged'],
  ['collected', 'packages.status.collected'],
  ['returned', 'packages.status.returned'],
  ['all', 'packages.filter.all'],
] as const;

export function PackageDeskScreen({ route, navigation }: ScreenProps<'PackageDesk'>): ReactNode {
  const { split } = useLayout();
  const chosenId = route.params?.packageId;
  const state = useListState(packageOptions, { status: 'waiting' });
  const parcels = useList(packagesApi.list, { query: state.options });
  const counts = usePackageCounts();

  const list = (
    <>
      <ListTools
        compact
        list={state}
        sorts={packageSorts}
        onDates={state.set}
        searchLabel={t('packages.desk.search')}
        exportFrom={consoleApi.exportPackages}
        title={t('packages.title')}
      />
      <PagedList
        query={parcels}
        empty={{ icon: Package, title: t('packages.empty.desk'), hint: t('packages.empty.deskHint') }}
        header={split ? <DeskHeader /> : undefined}
        renderItem={(parcel) =>
          split ? (
            <DeskRow
              parcel={parcel}
              selected={parcel.id === chosenId}
              onPress={() => navigation.setParams({ packageId: parcel.id })}
            />
          ) : (
            <NarrowDeskRow
              parcel={parcel}
              onPress={() => navigation.navigate('DeskPackage', { packageId: parcel.id })}
            />
          )
        }
      />
    </>
  );
  const detail =
    chosenId === undefined ? (
      <Card>
        <Notice icon={Package} title={t('packages.desk.select')} />
      </Card>
    ) : (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: space.md, padding: space.xs }}
      >
        <DeskParcel key={chosenId} packageId={chosenId} />
      </ScrollView>
    );

  return (
    <Screen
      title={t('packages.title')}
      width={split ? 'full' : 'reading'}
      scroll={false}
      actions={
        <>
          <Button
            kind="secondary"
            icon={QrCode}
            label={t('packages.pickup.title')}
            onPress={() => navigation.navigate('HandOver')}
          />
          <Button
            icon={Plus}
            label={t('packages.log.title')}
            onPress={() => navigation.navigate('LogPackages')}
          />
        </>
      }
      banner={
        <Filters
          label={t('packages.filter.label')}
          options={filters.map(([value, label]) => ({ value, label: t(label), count: counts[value] }))}
          value={state.options.status}
          onChange={(status) => state.set({ status })}
        />
      }
    >
      {split ? <SplitView list={list} detail={detail} /> : list}
    </Screen>
  );
}

import { consoleApi } from '@resident/domain/features/console/contract';
import {
  maintenanceApi,
  type RequestFilter,
  requestOptions,
  requestSorts,
} from '@resident/domain/features/maintenance/contract';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { ListTools } from '../../../core/ListTools';
import type { ScreenProps } from '../../../core/navigation';
import { useOnline } from '../../../core/online';
import { PagedList } from '../../../core/PagedList';
import { useList } from '../../../core/reads';
import { useListState } from '../../../core/useListState';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Filters } from '../../../ui/Filters';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { t } from '../../../ui/translate';
import { space } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { useRequestCounts } from '../queries';
import { RequestRow } from '../surface';
import { QueueHeader, QueueRow } from './QueueTable';
import { RequestPane } from './RequestPane';

const filterLabels = {
  open: 'maintenance.filter.open',
  urgent: 'maintenance.urgent',
  submitted: 'maintenance.status.submitted',
  in_progress: 'maintenance.status.in_progress',
  on_hold: 'maintenance.status.on_hold',
  mine: 'maintenance.filter.mine',
  unassigned: 'maintenance.filter.unassigned',
  resolved: 'maintenance.status.resolved',
  cancelled: 'maintenance.status.cancelled',
  all: 'maintenance.filter.all',
} as const satisfies Record<RequestFilter, string>;
const filters = Object.keys(filterLabels) as RequestFilter[];

/** The filter and the chosen request are in the address, so a reload or a shared link keeps them. */
export function QueueScreen({ route, navigation }: ScreenProps<'Queue'>): ReactNode {
  const { split } = useLayout();
  const online = useOnline();
  const state = useListState(requestOptions, { status: 'open' });
  const chosenId = route.params?.requestId;
  const requests = useList(maintenanceApi.list, { query: state.options });
  const counts = useRequestCounts();

  function open(requestId: string): void {
    if (split) navigation.setParams({ requestId });
    else navigation.navigate('Request', { requestId });
  }

  const searchAll = { label: t('maintenance.searchAll'), onPress: () => state.set({ status: 'all' }) };
  const list = (
    <>
      <ListTools
        list={state}
        sorts={requestSorts}
        onDates={state.set}
        exportFrom={consoleApi.exportRequests}
        title={t('maintenance.queue')}
      />
      <PagedList
        query={requests}
        empty={
          state.options.search === undefined
            ? { icon: Wrench, title: t('maintenance.queueEmpty'), hint: t('maintenance.queueEmptyHint') }
            : {
                icon: Search,
                title: t('maintenance.noMatches'),
                action: state.options.status === 'all' ? undefined : searchAll,
              }
        }
        header={split ? <QueueHeader /> : undefined}
        renderItem={(request) =>
          split ? (
            <QueueRow request={request} selected={request.id === chosenId} onPress={() => open(request.id)} />
          ) : (
            <RequestRow request={request} onPress={() => open(request.id)} />
          )
        }
      />
    </>
  );
  const detail = (
    <Card style={{ flex: 1, marginBottom: space.lg }}>
      {chosenId === undefined ? (
        <Notice icon={Wrench} title={t('maintenance.select')} />
      ) : (
        <RequestPane key={chosenId} requestId={chosenId} onOpen={open} />
      )}
    </Card>
  );

  return (
    <Screen
      title={t('maintenance.queue')}
      width={split ? 'full' : 'reading'}
      scroll={false}
      actions={
        <Button
          icon={Plus}
          label={t('maintenance.new')}
          disabled={!online}
          onPress={() => navigation.navigate('NewRequest')}
        />
      }
      banner={
        <Filters
          label={t('maintenance.filter.label')}
          options={filters.map((value) => ({ value, label: t(filterLabels[value]), count: counts[value] }))}
          value={state.options.status}
          onChange={(status) => state.set({ status })}
        />
      }
    >
      {split ? <SplitView list={list} detail={detail} /> : list}
    </Screen>
  );
}

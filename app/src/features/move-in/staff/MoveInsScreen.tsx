import { moveInApi, moveInFilters, type MoveInSummary } from '@resident/domain/features/move-in/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormats } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { PagedList } from '../../../core/PagedList';
import { useList, useRead } from '../../../core/reads';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Filters } from '../../../ui/Filters';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { MarkAll } from './MarkAll';
import { PersonSteps } from './PersonSteps';

export function MoveInsScreen({ route, navigation }: ScreenProps<'MoveIns'>): ReactNode {
  const { split } = useLayout();
  const formats = useFormats();
  const status = moveInFilters.find((each) => each === route.params?.status) ?? 'review';
  const chosenId = route.params?.memberId;
  const people = useList(moveInApi.list, { query: { status } });
  const counts = useRead(moveInApi.counts).data;
  const noSteps = useRead(moveInApi.steps).data?.items.length === 0;
  const editSteps = { label: t('moveIn.editor.open'), onPress: () => navigation.navigate('MoveInSteps') };

  const row = ({
    id: memberId,
    name,
    unitLabel,
    startsOn,
    done,
    total,
    toReview,
  }: MoveInSummary): ReactNode => (
    <Row
      title={t('moveIn.queue.person', { unit: unitLabel, name })}
      subtitle={
        status === 'review' || status === 'open'
          ? t('moveIn.queue.stepsDone', { done, total, date: formats.date(startsOn) })
          : t('moveIn.queue.starts', { date: formats.date(startsOn) })
      }
      trailing={toReview > 0 && <Badge tone="info" label={t('moveIn.queue.toReview', { count: toReview })} />}
      selected={split && memberId === chosenId}
      onPress={() =>
        split ? navigation.setParams({ memberId }) : navigation.navigate('MoveIn', { memberId })
      }
    />
  );
  const list = (
    <PagedList
      query={people}
      empty={{ icon: ClipboardCheck, title: t(`moveIn.queue.empty.${status}`) }}
      header={status === 'open' ? <MarkAll /> : undefined}
      renderItem={(person) => <>{row(person)}</>}
    />
  );
  const detail =
    chosenId === undefined ? (
      <Card>
        <Notice icon={ClipboardCheck} title={t('moveIn.queue.select')} />
      </Card>
    ) : (
      <ScrollView key={chosenId} contentContainerStyle={styles.pane}>
        <PersonSteps memberId={chosenId} />
      </ScrollView>
    );

  return (
    <Screen
      title={t('moveIn.queue.title')}
      width={split ? 'full' : 'reading'}
      scroll={false}
      actions={<Button kind="secondary" {...editSteps} />}
      banner={
        <Filters
          label={t('moveIn.queue.show')}
          options={moveInFilters.map((value) => ({
            value,
            label: t(`moveIn.queue.filter.${value}`),
            count: value === 'review' ? counts?.review : undefined,
          }))}
          value={status}
          onChange={(next) => navigation.setParams({ status: next, memberId: undefined })}
        />
      }
    >
      {noSteps && <Banner tone="info" message={t('moveIn.editor.empty')} />}
      {split ? <SplitView wider="detail" list={list} detail={detail} /> : list}
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { gap: space.md, paddingBottom: space.lg } });

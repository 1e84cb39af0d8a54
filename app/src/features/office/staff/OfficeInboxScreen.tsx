import { inboxFilters, officeApi } from '@resident/domain/features/office/contract';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { useOnline } from '../../../core/online';
import { PagedList } from '../../../core/PagedList';
import { useList, useRead } from '../../../core/reads';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Filters } from '../../../ui/Filters';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Sheet } from '../../../ui/Sheet';
import { SplitView } from '../../../ui/SplitView';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { ConversationPane, PrivateRow } from '../../community/surface';
import { ResidentFinder } from './ResidentFinder';

export function OfficeInboxScreen({ route, navigation }: ScreenProps<'OfficeInbox'>): ReactNode {
  const { split } = useLayout();
  const online = useOnline();
  const [finding, setFinding] = useState(false);
  const filter = inboxFilters.find((each) => each === route.params?.filter) ?? 'all';
  const chosenId = route.params?.conversationId;
  const waiting = useRead(officeApi.count).data?.waiting;

  function open(conversationId: string): void {
    setFinding(false);
    if (split) navigation.setParams({ conversationId });
    else navigation.navigate('Conversation', { conversationId });
  }

  const Action = split ? Button : IconButton;
  const list = (
    <PagedList
      query={useList(officeApi.list, { query: { filter } })}
      empty={{ icon: Inbox, title: t(`office.empty.${filter}`), hint: t('office.emptyHint') }}
      renderItem={(conversation) => (
        <PrivateRow
          conversation={conversation}
          place={conversation.unitLabel}
          badge={conversation.waiting && <Badge tone="warning" label={t('office.filter.waiting')} />}
          selected={split && conversation.id === chosenId}
          onPress={() => open(conversation.id)}
        />
      )}
    />
  );
  const detail = (
    <Card style={{ flex: 1, marginBottom: space.lg, paddingTop: space.sm, paddingBottom: 0 }}>
      {chosenId === undefined ? (
        <Notice icon={Inbox} title={t('office.select')} />
      ) : (
        <ConversationPane conversationId={chosenId} />
      )}
    </Card>
  );

  return (
    <Screen
      title={t('office.inbox')}
      width={split ? 'full' : 'reading'}
      scroll={false}
      actions={
        <>
          <Action
            kind="secondary"
            icon={Clock}
            label={t('office.editContacts')}
            onPress={() => navigation.navigate('OfficeContacts')}
          />
          <Action
            kind="primary"
            icon={Plus}
            label={t('office.newMessage')}
            disabled={!online}
            onPress={() => setFinding(true)}
          />
        </>
      }
      banner={
        <Filters
          label={t('office.filter.label')}
          options={inboxFilters.map((value) => ({
            value,
            label: t(`office.filter.${value}`),
            count: value === 'waiting' ? waiting : undefined,
          }))}
          value={filter}
          onChange={(chosen) => navigation.setParams({ filter: chosen })}
        />
      }
    >
      {split ? <SplitView wider="detail" list={list} detail={detail} /> : list}
      <Sheet open={finding} title={t('office.newMessage')} onClose={() => setFinding(false)}>
        <ResidentFinder onOpen={open} />
      </Sheet>
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { communityApi } from '@resident/domain/features/community/contract';
import { threadTopics } from '@resident/domain/features/community/rules';
import Mail from 'lucide-react-native/icons/mail';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useCan } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { useOnline } from '../../core/online';
import { PagedList } from '../../core/PagedList';
import { useList, useRead } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Filters } from '../../ui/Filters';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { Reconnecting } from './Reconnecting';
import { ThreadRow } from './ThreadRow';

export function BoardScreen({ route, navigation }: ScreenProps<'Board'>): ReactNode {
  const online = useOnline();
  const topic = threadTopics.find((each) => each === route.params?.topic);
  const [search, setSearch] = useState(route.params?.search ?? '');
  // Under an open thread it would refetch for every reply in the building.
  const threads = useList(communityApi.threads, { query: { topic, search } }, { enabled: useIsFocused() });
  const unread = useRead(communityApi.standing).data?.unreadDms ?? 0;
  const filtered = topic !== undefined || search !== '';

  return (
    <Screen
      title={t('community.title')}
      scroll={false}
      actions={
        <Button
          icon={Plus}
          label={t('community.board.new')}
          disabled={!online}
          onPress={() => navigation.navigate('NewThread')}
        />
      }
    >
      {useCan('community.dm') && (
        <Card padded={false}>
          <Row
            icon={Mail}
            title={t('community.dms.title')}
            trailing={
              unread > 0 && <Badge tone="info" label={t('community.chat.unread', { count: unread })} />
            }
            onPress={() => navigation.navigate('Dms')}
          />
        </Card>
      )}
      <SearchField
        label={t('community.board.search')}
        value={search}
        onChange={(typed) => {
          setSearch(typed);
          navigation.setParams({ search: typed || undefined });
        }}
      />
      <Filters
        label={t('community.form.topic')}
        options={[
          { value: 'all', label: t('community.board.all') },
          ...threadTopics.map((value) => ({ value, label: t(`community.topic.${value}`) })),
        ]}
        value={topic ?? 'all'}
        onChange={(chosen) => navigation.setParams({ topic: chosen === 'all' ? undefined : chosen })}
      />
      {online ? <Reconnecting /> : <Text variant="muted">{t('community.board.offline')}</Text>}
      <PagedList
        query={threads}
        empty={{
          icon: MessagesSquare,
          title: t(filtered ? 'community.board.noMatches' : 'community.board.empty'),
          hint: t(filtered ? 'community.board.noMatchesHint' : 'community.board.emptyHint'),
        }}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            onPress={() => navigation.navigate('Conversation', { conversationId: thread.id })}
          />
        )}
      />
    </Screen>
  );
}

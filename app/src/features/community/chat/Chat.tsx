import { useIsFocused } from '@react-navigation/native';
import { communityApi } from '@resident/domain/features/community/contract';
import type { Conversation, Message, Person } from '@resident/domain/features/community/shapes';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership, useNow } from '../../../core/membership';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Transcript } from '../../../platform/Transcript';
import type { TranscriptHandle } from '../../../platform/transcript-props';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { PersonActions } from '../PersonActions';
import { PostingGate } from '../PostingGate';
import { Reconnecting } from '../Reconnecting';
import { Composer } from './Composer';
import { entriesOf, type Entry } from './entries';
import { MessageActions } from './MessageActions';
import { MessageRow, UnsentRow } from './MessageRow';
import { useMessages } from './useMessages';
import { useOutbox } from './useOutbox';
import { useReadMarker } from './useReadMarker';

/** The messages and composer of any kind of conversation. It fills the height that it is given. */
export function Chat({
  conversation,
  onThreadDeleted,
}: {
  conversation: Conversation;
  onThreadDeleted?: () => void;
}): ReactNode {
  const { id, kind } = conversation;
  const membership = useMembership();
  const now = useNow();
  const focused = useIsFocused();
  const transcript = useRef<TranscriptHandle>(null);
  const [atEnd, setAtEnd] = useState(true);
  const [chosen, setChosen] = useState<{ person: Person } | { message: Message }>();
  const blocks = useRead(communityApi.blocks, {}, { enabled: kind === 'thread' }).data?.items ?? [];
  const { query, hear } = useMessages(conversation, focused);
  const outbox = useOutbox(id, query.data ?? [], hear);
  const own = ({ authorId }: Message): boolean => authorId === membership.id;
  // Nothing is counted as unread for a thread's onlookers, so they need not report back.
  const counted = kind !== 'thread' || conversation.joined || query.data?.some(own);
  useReadMarker(
    id,
    counted && focused && atEnd ? query.data?.find((each) => !own(each))?.position : undefined,
  );

  const close = (): void => setChosen(undefined);
  const toEnd = (): void => transcript.current?.scrollToEnd();
  const loadEarlier = (): void => void query.fetchNextPage({ cancelRefetch: false });

  function renderEntry(entry: Entry): ReactElement {
    if ('unsent' in entry) return <UnsentRow unsent={entry.unsent} outbox={outbox} />;
    const { key, ...placed } = entry;
    const { authorId } = entry.message;
    return (
      <MessageRow
        {...placed}
        now={now}
        named={kind !== 'dm'}
        fromBlocked={kind === 'thread' && blocks.some(({ personIds }) => personIds.includes(authorId))}
        onPerson={kind === 'thread' ? (person) => setChosen({ person }) : undefined}
        onOptions={kind !== 'office' || own(entry.message) ? (message) => setChosen({ message }) : undefined}
      />
    );
  }

  const start =
    kind === 'thread' ? (
      <View />
    ) : (
      <Text variant="muted" style={styles.start}>
        {t(`community.chat.start.${kind}`)}
      </Text>
    );
  const earlier = (
    <Button
      kind="quiet"
      label={t('community.chat.earlier')}
      busy={query.isFetchingNextPage}
      onPress={loadEarlier}
    />
  );

  return (
    <Stack grow gap={space.sm} style={styles.chat}>
      <Reconnecting />
      <Stack grow gap={space.sm}>
        <QueryView query={query}>
          {(messages) => (
            <Transcript
              ref={transcript}
              label={t('community.chat.messages')}
              items={entriesOf(
                conversation.blockId === null ? messages : messages.filter(own),
                outbox.unsent,
                membership.building.timezone,
              )}
              renderItem={renderEntry}
              top={query.hasNextPage ? earlier : start}
              onNearTop={() => query.hasNextPage && !query.isError && loadEarlier()}
              onAtEnd={setAtEnd}
            />
          )}
        </QueryView>
        {!atEnd && (
          <View style={styles.toEnd}>
            <IconButton
              kind="secondary"
              icon={ArrowDown}
              label={t('community.chat.latest')}
              onPress={toEnd}
            />
          </View>
        )}
      </Stack>
      <PostingGate place={conversation}>
        <Composer
          conversation={conversation}
          onSend={(body) => {
            outbox.send(body);
            toEnd();
          }}
        />
      </PostingGate>
      {chosen && (
        <Sheet
          open
          title={t('person' in chosen ? 'community.person.title' : 'community.chat.message')}
          onClose={close}
        >
          {'person' in chosen ? (
            <PersonActions personId={chosen.person.id} onDone={close} />
          ) : (
            <MessageActions
              conversation={conversation}
              message={chosen.message}
              onDone={close}
              onThreadDeleted={onThreadDeleted}
            />
          )}
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chat: { paddingBottom: space.md },
  start: { textAlign: 'center', paddingHorizontal: space.xl, paddingVertical: space.md },
  toEnd: { position: 'absolute', right: space.sm, bottom: space.sm },
});

import type { Message, Person } from '@resident/domain/features/community/shapes';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useMembership } from '../../../core/membership';
import { Button } from '../../../ui/Button';
import { LinkedText } from '../../../ui/LinkedText';
import { Pressable } from '../../../ui/Pressable';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, space, useColors } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { Byline } from '../Byline';
import { authorOf, nameOf, placeOf } from '../describe';
import { Bubble } from './Bubble';
import type { Placed } from './entries';
import type { Outbox, Unsent } from './useOutbox';

interface Props extends Placed {
  now: Date;
  named: boolean;
  fromBlocked: boolean;
  onPerson?: (person: Person) => void;
  onOptions?: (message: Message) => void;
}

function Content({
  message: { state, body, removalReason },
  own,
}: {
  message: Message;
  own: boolean;
}): ReactNode {
  if (state === 'visible') return <LinkedText>{body}</LinkedText>;
  if (!own || state === 'deleted') return <Text variant="muted">{t(`community.state.${state}`)}</Text>;
  return (
    <>
      <Text selectable>{body}</Text>
      <Text variant="muted" tone="warning">
        {t(`community.ownState.${state}`, { reason: removalReason ?? '' })}
      </Text>
    </>
  );
}

export function MessageRow({
  message,
  startsDay,
  startsRun,
  endsRun,
  now,
  named,
  fromBlocked,
  onPerson,
  onOptions,
}: Props): ReactNode {
  const colors = useColors();
  const formats = useFormats();
  const own = message.authorId === useMembership().id;
  const author = authorOf(message);
  const time = formats.time(message.createdAt);
  const hasOptions =
    onOptions && (own ? message.state !== 'deleted' : message.state === 'visible' && !fromBlocked);
  const byline = onPerson ? (
    <Pressable
      aria-label={`${nameOf(author)}, ${placeOf(author)}`}
      onPress={() => onPerson(author)}
      style={styles.byline}
    >
      <Byline person={author} />
    </Pressable>
  ) : (
    <View style={styles.plainByline}>
      <Byline person={author} />
    </View>
  );
  const options = hasOptions && (
    <Pressable
      aria-label={t('community.chat.messageOptions', { name: nameOf(author), time })}
      onPress={() => onOptions(message)}
      style={styles.options}
    >
      <Ellipsis size={16} color={colors.strongLine} aria-hidden />
    </Pressable>
  );

  return (
    <View style={endsRun && styles.lastOfRun}>
      {startsDay && (
        <Text variant="muted" style={styles.day}>
          {formats.day(message.createdAt, now)}
        </Text>
      )}
      {startsRun && named && !own && byline}
      <Bubble own={own} hollow={message.state !== 'visible' || fromBlocked} beside={options}>
        {fromBlocked ? (
          <Text variant="muted">{t('community.block.hidden')}</Text>
        ) : (
          <Content message={message} own={own} />
        )}
      </Bubble>
      {endsRun && (
        <Text variant="muted" style={[styles.time, own && styles.own]}>
          {time}
        </Text>
      )}
    </View>
  );
}

export function UnsentRow({ unsent, outbox }: { unsent: Unsent; outbox: Outbox }): ReactNode {
  const { body, problem } = unsent;
  return (
    <View style={styles.lastOfRun}>
      <Bubble own hollow={problem !== undefined}>
        <Text selectable>{body}</Text>
      </Bubble>
      <Text
        variant="muted"
        tone={problem === undefined ? undefined : 'danger'}
        style={[styles.time, styles.own]}
      >
        {problem === undefined ? t('community.chat.sending') : t('community.chat.notSent', { problem })}
      </Text>
      {problem !== undefined && (
        <Stack row justify="flex-end">
          <Button kind="quiet" label={t('community.chat.discard')} onPress={() => outbox.discard(unsent)} />
          <Button kind="quiet" label={t('common.retry')} onPress={() => outbox.retry(unsent)} />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lastOfRun: { marginBottom: space.xs },
  day: { textAlign: 'center', fontWeight: '600', paddingVertical: space.sm },
  byline: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    justifyContent: 'center',
    marginBottom: -space.xs,
    paddingEnd: space.sm,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
  plainByline: { paddingVertical: space.xs },
  options: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, outlineOffset: -2 },
  time: { fontSize: 12, paddingHorizontal: space.xs, paddingTop: 2 },
  own: { textAlign: 'right' },
});

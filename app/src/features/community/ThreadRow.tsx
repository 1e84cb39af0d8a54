import type { ThreadSummary } from '@resident/domain/features/community/shapes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useNow } from '../../core/membership';
import { Badge } from '../../ui/Badge';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { joined } from '../../ui/joined';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { Byline } from './Byline';
import { authorOf } from './describe';

export function ThreadRow({ thread, onPress }: { thread: ThreadSummary; onPress: () => void }): ReactNode {
  const { title, preview, topic, replyCount, unread, state, activeAt } = thread;
  const ago = useFormats().ago(activeAt, useNow());
  const facts = [
    t(`community.topic.${topic}`),
    replyCount > 0 && t('community.board.replies', { count: replyCount }),
    ago,
  ];
  return (
    <Pressable onPress={onPress} style={styles.row}>
      <Stack row wrap gap={space.xs} justify="space-between">
        <Byline person={authorOf(thread)} />
        {unread > 0 && <Badge tone="info" label={t('community.chat.unread', { count: unread })} />}
        {state !== 'visible' && <Badge tone="warning" label={t(`community.state.${state}`)} />}
      </Stack>
      <Text variant="strong">{title}</Text>
      {preview !== '' && (
        <Text tone="neutral" numberOfLines={2}>
          {preview.replace(/\s+/g, ' ')}
        </Text>
      )}
      <Text variant="muted">{joined(...facts)}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -3 },
});

import type { PostSummary } from '@resident/domain/features/updates/contract';
import { awaitsAcknowledgement } from '@resident/domain/features/updates/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCan, useFormats, useNow } from '../../core/membership';
import { markCurrent } from '../../platform/current';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Column';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { joined } from '../../ui/joined';
import { space, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';
import { categoryTones, windowOf } from './describe';

interface Props {
  post: PostSummary;
  /** Adds the start of its text. */
  preview?: boolean;
  selected?: boolean;
  onPress: () => void;
}

export function PostRow({ post, preview, selected, onPress }: Props): ReactNode {
  const colors = useColors();
  const formats = useFormats();
  const now = useNow();
  const receives = useCan('posts.receive');
  const flags = [
    post.urgent && t('updates.urgent'),
    receives &&
      (awaitsAcknowledgement(post) ? t('updates.pleaseConfirm') : !post.read && t('updates.unread')),
  ].filter(Boolean);
  const facts = [
    !receives && post.audience !== 'building' && t(`updates.audience.${post.audience}`),
    post.pinned && t('updates.pinned'),
    windowOf(post, formats, now) ?? formats.day(post.publishAt, now),
  ];
  const chosen = selected ? { backgroundColor: colors.accentSoft } : undefined;

  return (
    <Pressable onPress={onPress} {...markCurrent(selected)} style={[styles.row, chosen]} hoverStyle={chosen}>
      <Stack row wrap align="flex-start" justify="space-between">
        <Column>
          <Text variant="strong">{post.title}</Text>
        </Column>
        <Badge tone={categoryTones[post.category]} label={t(`updates.category.${post.category}`)} />
      </Stack>
      {preview && <Text numberOfLines={2}>{post.body.slice(0, 300).replace(/\s+/g, ' ')}</Text>}
      <Text variant="muted">
        {flags.length > 0 && (
          <Text variant="muted" tone={post.urgent ? 'danger' : 'accent'} style={styles.flag}>
            {`${flags.join(' · ')} · `}
          </Text>
        )}
        {joined(...facts)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -3 },
  flag: { fontWeight: '700' },
});

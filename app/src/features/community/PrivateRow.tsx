import type { PrivateSummary } from '@resident/domain/features/community/shapes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useNow } from '../../core/membership';
import { markCurrent } from '../../platform/current';
import { Badge } from '../../ui/Badge';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';
import { Avatar } from './Avatar';
import { nameOf, placeOf } from './describe';

interface Props {
  conversation: PrivateSummary;
  /** The floor, unless given. */
  place?: string;
  /** Takes the place of the unread count. */
  badge?: ReactNode;
  selected?: boolean;
  onPress: () => void;
}

export function PrivateRow({
  conversation: { person, preview, unread, activeAt },
  place,
  badge,
  selected,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const ago = useFormats().ago(activeAt, useNow());
  const { tight } = useLayout();
  const chosen = selected ? { backgroundColor: colors.accentSoft } : undefined;
  return (
    <Pressable onPress={onPress} {...markCurrent(selected)} style={[styles.row, chosen]} hoverStyle={chosen}>
      {!tight && <Avatar person={person} />}
      <Stack grow gap={2}>
        <Stack row wrap={tight} gap={space.sm}>
          <Text variant="strong" numberOfLines={1}>
            {nameOf(person)}
          </Text>
          <Text variant="muted" style={styles.place}>
            {place ?? placeOf(person)}
          </Text>
          <Text variant="muted" style={styles.fixed}>
            {ago}
          </Text>
        </Stack>
        <Stack row wrap={tight} justify="space-between">
          <Text tone={unread > 0 ? undefined : 'neutral'} numberOfLines={1}>
            {preview}
          </Text>
          {badge ??
            (unread > 0 && <Badge tone="info" label={t('community.chat.unread', { count: unread })} />)}
        </Stack>
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  place: { flexGrow: 1, flexShrink: 0 },
  fixed: { flexShrink: 0 },
});

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { markCurrent } from '../platform/current';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { space, type Tone, useColors } from './theme';
import { useLayout } from './useLayout';

interface Props {
  title: string;
  /** Cuts a longer title short. */
  titleLines?: number;
  subtitle?: string | null;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the place of the chevron. It holds a button only in a row that cannot itself be pressed. */
  trailing?: ReactNode;
  selected?: boolean;
  /** For something that is over and done with. */
  muted?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  titleLines,
  subtitle,
  icon,
  tone,
  trailing,
  selected,
  muted,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const { tight } = useLayout();
  const content = (
    <>
      {icon && !tight && <IconTile icon={icon} tone={tone} />}
      <View style={styles.line}>
        <Column>
          <Text variant="strong" numberOfLines={titleLines} style={muted && { color: colors.muted }}>
            {title}
          </Text>
          {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
        </Column>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {!trailing && onPress && <ChevronRight size={18} color={colors.muted} aria-hidden />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const chosen = selected ? { backgroundColor: colors.accentSoft } : undefined;
  return (
    <Pressable onPress={onPress} {...markCurrent(selected)} style={[styles.row, chosen]} hoverStyle={chosen}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // The card around a row would clip an outline drawn outside it.
    outlineOffset: -3,
  },
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  trailing: { maxWidth: '100%', marginStart: 'auto', alignItems: 'flex-end' },
});

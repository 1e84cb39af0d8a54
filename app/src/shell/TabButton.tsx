import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Section } from '../core/sections';
import { markCurrent } from '../platform/current';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { radius, space, useColors } from '../ui/theme';
import { t, useLanguage } from '../ui/translate';
import { useLayout } from '../ui/useLayout';

interface Props {
  section: Section;
  selected: boolean;
  onOpen: (path: string) => void;
}

// The bar is drawn twice on every navigation.
export const TabButton = memo(function TabButton({ section, selected, onOpen }: Props): ReactNode {
  const { path, label, icon: Icon, useCount } = section;
  useLanguage();
  const colors = useColors();
  const { wide } = useLayout();
  const count = useCount?.();
  const color = selected ? colors.accent : colors.muted;
  const chosen = wide && selected ? { backgroundColor: colors.accentSoft } : undefined;
  const countStyle = wide
    ? { color }
    : [styles.bubble, { backgroundColor: colors.accent, color: colors.onAccent }];

  return (
    <Pressable
      onPress={() => onOpen(path)}
      {...markCurrent(selected)}
      style={[wide ? styles.item : styles.tab, chosen]}
      hoverStyle={chosen}
    >
      <Icon size={wide ? 18 : 22} color={color} aria-hidden />
      <Text
        maxFontSizeMultiplier={wide ? 1.2 : 1.4}
        numberOfLines={wide ? undefined : 1}
        style={[wide ? styles.itemLabel : styles.tabLabel, { color }, selected && styles.selected]}
      >
        {t(label)}
      </Text>
      {count ? (
        <View style={!wide && styles.corner}>
          <Text maxFontSizeMultiplier={1.2} style={countStyle}>
            {count}
          </Text>
        </View>
      ) : null}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  // A long name takes room from the short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    paddingHorizontal: 2,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    outlineOffset: -3,
  },
  tabLabel: { fontSize: 12, lineHeight: 15, maxWidth: '100%' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  itemLabel: { flex: 1, fontSize: 15 },
  selected: { fontWeight: '600' },
  corner: { position: 'absolute', top: 2, start: '54%' },
  bubble: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: 9,
    overflow: 'hidden',
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
    textAlign: 'center',
  },
});

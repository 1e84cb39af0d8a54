import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Building2 from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useMembership } from '../core/membership';
import { useOpenRequestCount } from '../features/maintenance/surface';
import { markCurrent } from '../platform/current';
import { Pressable } from '../ui/Pressable';
import { Row } from '../ui/Row';
import { t } from '../ui/translate';
import { radius, space, useColors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import type { Tab } from './tabs';

/** Tabs along the bottom of a phone, and a sidebar at a desk. */
export function TabBar({ state, navigation, insets, tabs }: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const colors = useColors();
  const { wide } = useLayout();
  const { building, unit, role } = useMembership();
  const openRequests = useOpenRequestCount();
  const ground = { backgroundColor: colors.surface, borderColor: colors.line, paddingBottom: insets.bottom };

  return (
    <View
      role="navigation"
      aria-label={t('navigation.label')}
      style={[ground, wide ? [styles.sidebar, { paddingTop: insets.top }] : styles.bar]}
    >
      {wide && (
        <Row
          icon={Building2}
          title={building.name}
          subtitle={unit?.label ?? t(`roles.${role}`)}
          onPress={() => navigation.navigate('Picker')}
        />
      )}
      {tabs.map(({ name, label, icon: Icon }, index) => {
        const selected = index === state.index;
        const color = selected ? colors.accent : colors.muted;
        const chosen = wide && selected ? { backgroundColor: colors.accentSoft } : undefined;
        const onPress = (): void => {
          navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
          if (!selected) navigation.navigate(name);
        };
        return (
          <Pressable
            key={name}
            onPress={onPress}
            {...markCurrent(selected)}
            style={[wide ? styles.item : styles.tab, chosen]}
            hoverStyle={chosen}
          >
            <Icon size={wide ? 18 : 22} color={color} aria-hidden />
            <Text
              maxFontSizeMultiplier={1.4}
              style={[wide ? styles.itemLabel : styles.tabLabel, { color }, selected && styles.selected]}
            >
              {t(label)}
            </Text>
            {wide && name === 'QueueTab' && Boolean(openRequests) && (
              <Text style={{ color }}>{openRequests}</Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm, outlineOffset: -3 },
  tabLabel: { fontSize: 12 },
  sidebar: { width: 232, borderRightWidth: 1, gap: space.xs },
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
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Building2 from 'lucide-react-native/icons/building';
import { type ReactNode, useCallback, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCan, useMembership } from '../core/membership';
import { SearchButton } from '../features/console/SearchButton';
import { onSearchKeys } from '../platform/shortcut';
import { Row } from '../ui/Row';
import { space, useColors } from '../ui/theme';
import { t, useLanguage } from '../ui/translate';
import { useLayout } from '../ui/useLayout';
import { menuFor } from './all-sections';
import { moreSection } from './MoreScreen';
import { TabButton } from './TabButton';

/** Tabs along the bottom of a phone, and a sidebar at a desk. */
export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactNode {
  useLanguage();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const { wide } = layout;
  const membership = useMembership();
  const { building, unit, role } = membership;
  const { bar, more } = menuFor(membership, layout);
  const current = state.routes[state.index];
  const marked = more.some(({ path }) => path === current?.name) ? moreSection.path : current?.name;

  const open = useCallback(
    (path: string) => {
      const { routes, index } = navigation.getState();
      const target = routes.find(({ name }) => name === path)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      if (path !== routes[index]?.name) navigation.navigate(path);
    },
    [navigation],
  );

  const searches = useCan('console.use');
  useEffect(
    () => (searches ? onSearchKeys(() => navigation.navigate('search')) : undefined),
    [searches, navigation],
  );

  const buttons = [...bar, moreSection].map((section) => (
    <TabButton key={section.path} section={section} selected={section.path === marked} onOpen={open} />
  ));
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
          titleLines={2}
          subtitle={unit?.label ?? t(`roles.${role}`)}
          onPress={() => navigation.navigate('Picker')}
        />
      )}
      {wide && searches && <SearchButton onPress={() => open('search')} />}
      {wide ? <ScrollView contentContainerStyle={styles.list}>{buttons}</ScrollView> : buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  sidebar: { width: 248, borderRightWidth: 1 },
  list: { paddingVertical: space.xs },
});

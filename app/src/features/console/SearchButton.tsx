import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { searchKeys } from '../../platform/shortcut';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';

/** At the top of the sidebar. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactNode {
  const colors = useColors();
  return (
    <Pressable onPress={onPress} style={[styles.button, { borderColor: colors.line }]}>
      <Search size={18} color={colors.muted} aria-hidden />
      <Text style={[styles.label, { color: colors.muted }]}>{t('console.search.title')}</Text>
      <Text variant="muted">{searchKeys}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.md,
    paddingHorizontal: space.md - 1,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});

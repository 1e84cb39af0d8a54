import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { useLayout } from './useLayout';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Filters<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const colors = useColors();
  // A mouse cannot drag a strip sideways.
  const { wide } = useLayout();
  const pills = options.map((option) => {
    const checked = option.value === value;
    return (
      <Pressable
        key={option.value}
        role="radio"
        aria-checked={checked}
        onPress={() => onChange(option.value)}
        style={styles.target}
        hoverStyle={styles.hovered}
      >
        <View style={[styles.pill, { backgroundColor: checked ? colors.accent : colors.neutralSoft }]}>
          <Text variant="muted" style={[styles.label, { color: checked ? colors.onAccent : colors.neutral }]}>
            {option.count === undefined ? option.label : `${option.label} ${option.count}`}
          </Text>
        </View>
      </Pressable>
    );
  });

  return (
    <View role="radiogroup" aria-label={label}>
      {wide ? (
        <View style={styles.wrapped}>{pills}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          {pills}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { justifyContent: 'center', borderRadius: radius.pill, outlineOffset: -2 },
  hovered: { opacity: 0.9 },
  pill: { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radius.pill },
  label: { fontWeight: '600', textAlign: 'center', fontVariant: ['tabular-nums'] },
});

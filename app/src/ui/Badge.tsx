import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, type Tone, useColors } from './theme';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Text tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: 10, paddingVertical: space.xs, maxWidth: '100%' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

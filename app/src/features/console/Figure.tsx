import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';

/** A number under its name. It is large without being a heading. */
export function Figure({
  label,
  value,
  note,
  large,
}: {
  label: string;
  value: string;
  note?: string;
  large?: boolean;
}): ReactNode {
  return (
    <>
      <Text variant="muted">{label}</Text>
      <Text
        variant="strong"
        maxFontSizeMultiplier={large ? 1.3 : 1.6}
        style={[styles.value, large && styles.large]}
      >
        {value}
      </Text>
      {note ? <Text variant="muted">{note}</Text> : null}
    </>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 17, lineHeight: 24, fontVariant: ['tabular-nums'] },
  large: { fontSize: 26, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
});

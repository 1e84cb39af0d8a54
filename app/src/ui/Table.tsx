import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  columns: { label: string; style: StyleProp<TextStyle> }[];
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers, which read each row as a whole. */
export function TableHeader({ columns, style }: Props): ReactNode {
  return (
    <View aria-hidden style={[tableStyles.row, style]}>
      {columns.map((column) => (
        <Text key={column.label} variant="muted" style={[column.style, tableStyles.heading]}>
          {column.label}
        </Text>
      ))}
    </View>
  );
}

export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    outlineOffset: -3,
  },
  heading: { fontWeight: '600' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** A list beside the chosen item, for `Screen scroll={false}`. Each side scrolls by itself. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  return (
    <View style={styles.split}>
      <View style={styles.list}>{list}</View>
      <View style={styles.detail}>{detail}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', gap: space.lg },
  list: { flex: 3, gap: space.md },
  detail: { flex: 2, minWidth: 380, gap: space.md },
});

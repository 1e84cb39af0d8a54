import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

interface Props {
  list: ReactNode;
  detail: ReactNode;
  /** The side that gets more room. */
  wider?: 'list' | 'detail';
}

/** A list beside the chosen item, for `Screen scroll={false}`. Each side scrolls by itself. */
export function SplitView({ list, detail, wider = 'list' }: Props): ReactElement {
  return (
    <View style={styles.split}>
      <View style={[styles.side, wider === 'list' && styles.wider]}>{list}</View>
      <View style={[styles.side, wider === 'detail' && styles.wider]}>{detail}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', gap: space.lg },
  side: { flex: 2, minWidth: 380, gap: space.md },
  wider: { flex: 3, minWidth: 0 },
});

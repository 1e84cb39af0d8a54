import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../../ui/theme';

interface Props {
  own: boolean;
  /** For what is not, or not yet, there for others to read. */
  hollow?: boolean;
  /** Sits beside it, towards the middle. */
  beside?: ReactNode;
  children: ReactNode;
}

export function Bubble({ own, hollow, beside, children }: Props): ReactNode {
  const colors = useColors();
  const filled = own
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft }
    : { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <View style={[styles.line, own && styles.ownLine]}>
      <View
        style={[
          styles.bubble,
          own ? styles.own : styles.other,
          hollow ? { borderColor: colors.strongLine, borderStyle: 'dashed' } : filled,
        ]}
      >
        {children}
      </View>
      {beside}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginTop: 2 },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    maxWidth: '84%',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  own: { borderTopRightRadius: space.xs },
  other: { borderTopLeftRadius: space.xs },
});

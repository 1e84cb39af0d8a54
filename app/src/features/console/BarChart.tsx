import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';

interface Bar {
  key: string;
  value: number;
  /** What the value is a part of, drawn faintly behind it. */
  whole?: number;
  above: string;
  below: string;
  /** All of it in words, for a screen reader. */
  spoken: string;
  onPress: () => void;
}

const height = 112;

export function BarChart({ bars }: { bars: Bar[] }): ReactNode {
  const colors = useColors();
  const tallest = Math.max(1, ...bars.map(({ value, whole = value }) => whole));
  const scaled = (value: number): number => Math.round((height * value) / tallest);
  return (
    <Stack row gap={0} align="stretch">
      {bars.map(({ key, value, whole = value, above, below, spoken, onPress }) => (
        <Pressable key={key} aria-label={spoken} onPress={onPress} style={styles.column}>
          <View style={styles.plot}>
            <Text variant="muted" maxFontSizeMultiplier={1.3} style={styles.label}>
              {above}
            </Text>
            <View style={[styles.bar, { height: Math.max(2, scaled(whole)), backgroundColor: colors.line }]}>
              <View style={{ height: scaled(value), backgroundColor: colors.accent }} />
            </View>
          </View>
          <Text variant="muted" maxFontSizeMultiplier={1.3} style={styles.label}>
            {below}
          </Text>
        </Pressable>
      ))}
    </Stack>
  );
}

interface PagerProps {
  chart: string;
  /** How many periods before the present the chart ends. */
  back: number;
  step: number;
  onChange: (back: number) => void;
}

export function ChartPager({ chart, back, step, onChange }: PagerProps): ReactNode {
  return (
    <Stack row gap={0}>
      <IconButton
        icon={ChevronLeft}
        label={t('console.chart.earlier', { chart })}
        onPress={() => onChange(back + step)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('console.chart.later', { chart })}
        disabled={back === 0}
        onPress={() => onChange(Math.max(0, back - step))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.xs, padding: space.xs, borderRadius: radius.control, outlineOffset: -2 },
  plot: { minHeight: height + 24, justifyContent: 'flex-end', gap: 2 },
  bar: { justifyContent: 'flex-end', borderTopLeftRadius: 6, borderTopRightRadius: 6, overflow: 'hidden' },
  label: { marginHorizontal: -space.xs, textAlign: 'center', fontVariant: ['tabular-nums'] },
});

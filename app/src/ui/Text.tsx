import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { enlarged } from '../platform/text-size';
import { type Tone, useColors } from './theme';
import { useLayout } from './useLayout';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

const headings = {
  title: { role: 'heading', 'aria-level': 1 },
  heading: { role: 'heading', 'aria-level': 2 },
} as const;

export function Text({ variant = 'body', tone, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const { textScale } = useLayout();
  const color = colors[tone ?? (variant === 'muted' ? 'muted' : 'text')];
  const look = [styles.text, variants[variant], { color }, style];
  // A title starts large, so like a phone's own it grows less than the text under it.
  const most = rest.maxFontSizeMultiplier ?? (variant === 'title' ? 1.3 : undefined);
  return (
    <NativeText
      {...((variant === 'title' || variant === 'heading') && headings[variant])}
      {...rest}
      maxFontSizeMultiplier={most}
      style={[look, rest.allowFontScaling !== false && enlarged(look, Math.min(textScale, most ?? Infinity))]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

const variants = StyleSheet.create({
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  muted: { fontSize: 13, lineHeight: 18 },
});

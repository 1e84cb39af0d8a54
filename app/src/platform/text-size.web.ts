import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { create } from 'zustand';

const usualRem = 16;

// Sizes here are in pixels, which ignore the browser's font size. One rem is measured to follow it.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: absolute; width: 1rem';
const measure = (): number => Math.max(1, parseFloat(getComputedStyle(ruler).width) / usualRem);
const useScale = create(measure);
new ResizeObserver(() => useScale.setState(measure())).observe(ruler);

export function useTextScale(): number {
  return useScale();
}

/** What to add to a style so that its text is `scale` times its own size. */
export function enlarged(style: StyleProp<TextStyle>, scale: number): TextStyle | undefined {
  if (scale === 1) return undefined;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

import { createContext, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../platform/text-size';

export interface Layout {
  /** Has room for a sidebar. */
  wide: boolean;
  /** Has room for a list beside its detail. */
  split: boolean;
  /** Has no room for ornament beside a line of text. */
  tight: boolean;
  /** Has no room for a heading that stays in view. */
  short: boolean;
  /** How much larger than usual the person wants text: 2 is 200%. */
  textScale: number;
}

export const LayoutContext = createContext<Layout>({
  wide: false,
  split: false,
  tight: false,
  short: false,
  textScale: 1,
});

export function useLayout(): Layout {
  return use(LayoutContext);
}

// A keyboard takes height and leaves the width. Rearranging for it would take the focus from its field.
const tallestAt = new Map<number, number>();

/** Room is measured against the size of the text, so large text gets the layout of a smaller window. */
export function useMeasuredLayout(): Layout {
  const window = useWindowDimensions();
  const textScale = useTextScale();
  const scale = Math.max(1, textScale);
  const tallest = Math.max(window.height, tallestAt.get(window.width) ?? 0);
  tallestAt.set(window.width, tallest);
  const [width, height] = [window.width / scale, tallest / scale];
  const [tight, wide, split] = [width < 340, width >= 768, width >= 1100];
  const short = height < 600 && !split;
  return useMemo(() => ({ wide, split, tight, short, textScale }), [wide, split, tight, short, textScale]);
}

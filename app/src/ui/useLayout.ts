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
}

// A keyboard takes height and leaves the width. Rearranging for it would take the focus from its field.
const tallestAt = new Map<number, number>();

/** Room is measured against the size of the text, so large text gets the layout of a smaller window. */
export function useLayout(): Layout {
  const window = useWindowDimensions();
  const scale = Math.max(1, useTextScale());
  const tallest = Math.max(window.height, tallestAt.get(window.width) ?? 0);
  tallestAt.set(window.width, tallest);
  const [width, height] = [window.width / scale, tallest / scale];
  const split = width >= 1100;
  return { wide: width >= 768, split, tight: width < 340, short: height < 600 && !split };
}

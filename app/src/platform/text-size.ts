import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** How much larger than usual the person wants text: 2 is 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone enlarges text by itself. */
export function useEnlarged(_style: StyleProp<TextStyle>, _most?: number): TextStyle | undefined {
  return undefined;
}

import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone enlarges text by itself. */
export function enlarged(_style: StyleProp<TextStyle>, _scale: number): TextStyle | undefined {
  return undefined;
}

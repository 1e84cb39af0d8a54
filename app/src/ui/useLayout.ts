import { useWindowDimensions } from 'react-native';

/** `wide` has room for a sidebar, and `split` for a list beside its detail. */
export function useLayout(): { wide: boolean; split: boolean } {
  const { width } = useWindowDimensions();
  return { wide: width >= 768, split: width >= 1100 };
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from './useLayout';

interface Props {
  /** The width that it needs with ordinary text. */
  least?: number;
  gap?: number;
  children: ReactNode;
}

/** Takes the room that is left in a wrapping row. Rather than be squeezed, it sends its neighbours below. */
export function Column({ least = 120, gap, children }: Props): ReactElement {
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: least * useLayout().textScale, gap }}>
      {children}
    </View>
  );
}

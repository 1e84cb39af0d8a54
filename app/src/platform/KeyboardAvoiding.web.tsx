import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAvoidingProps } from './props';

export function KeyboardAvoiding({ children }: KeyboardAvoidingProps): ReactElement {
  return <View style={{ flex: 1 }}>{children}</View>;
}

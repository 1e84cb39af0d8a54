import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { KeyboardScrollViewProps } from './props';

export function KeyboardScrollView({
  contentContainerStyle,
  children,
}: KeyboardScrollViewProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentContainerStyle}>
      {children}
    </ScrollView>
  );
}

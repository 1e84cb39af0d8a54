import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { KeyboardScrollViewProps } from './props';

/** It takes the focus, or a screen with nothing to press could not be scrolled from a keyboard in Safari. */
export function KeyboardScrollView({
  contentContainerStyle,
  children,
}: KeyboardScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
    >
      {children}
    </ScrollView>
  );
}

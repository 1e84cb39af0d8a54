import type { ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardScrollViewProps } from './props';

/** Leaves room for the error under the focused field. */
const roomBelowField = 48;

export function KeyboardScrollView(props: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={roomBelowField} keyboardShouldPersistTaps="handled" {...props} />
  );
}

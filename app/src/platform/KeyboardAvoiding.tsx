import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { KeyboardAvoidingProps } from './props';

export function KeyboardAvoiding(props: KeyboardAvoidingProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }} {...props} />;
}

import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** Grows with its text. On a phone, Return starts a new line. */
export function MessageInput({
  onSend: _onSend,
  ...input
}: TextInputProps & { onSend: () => void }): ReactElement {
  return <TextInput multiline {...input} />;
}

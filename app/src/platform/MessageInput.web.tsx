import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';

const growing = { fieldSizing: 'content' } as TextStyle;

/** At a keyboard, Enter sends and Shift+Enter starts a new line. */
export function MessageInput({
  onSend,
  style,
  ...input
}: TextInputProps & { onSend: () => void }): ReactElement {
  return (
    <TextInput
      multiline
      numberOfLines={1}
      {...input}
      style={[style, growing]}
      onKeyPress={(event) => {
        const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
        if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches) return;
        event.preventDefault();
        onSend();
      }}
    />
  );
}

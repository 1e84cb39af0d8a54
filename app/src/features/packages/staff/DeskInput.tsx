import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../../ui/TextField';

type Props = ComponentProps<typeof TextField> & {
  /** The field takes the focus back whenever this changes. */
  turn?: number;
};

/** A field that keeps the focus after Enter, since a keyboard-style scanner types wherever the focus is. */
export function DeskInput({ turn, ...field }: Props): ReactNode {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const shown = useIsFocused();
  useEffect(() => {
    if (shown) input.current?.focus();
  }, [shown, turn]);

  return <TextField ref={input} autoCorrect={false} autoComplete="off" submitBehavior="submit" {...field} />;
}

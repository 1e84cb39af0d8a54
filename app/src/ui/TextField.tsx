import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { type FieldProps, useFieldLinks, useInputStyle } from './field';
import { FieldFrame } from './FieldFrame';
import { useColors } from './theme';

type Props = FieldProps<string> &
  Omit<ComponentProps<typeof TextInput>, 'value' | 'onChange' | 'onChangeText'>;

export function TextField({ label, value, onChange, error, hint, style, ...input }: Props): ReactElement {
  const colors = useColors();
  const look = useInputStyle(error);
  const { noteId, control } = useFieldLinks({ label, error, hint });
  return (
    <FieldFrame label={label} error={error} hint={hint} noteId={noteId}>
      <TextInput
        {...control}
        placeholderTextColor={colors.muted}
        {...input}
        value={value ?? ''}
        onChangeText={onChange}
        style={[look, input.multiline && styles.multiline, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 104, textAlignVertical: 'top' } });

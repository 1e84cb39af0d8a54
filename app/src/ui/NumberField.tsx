import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import type { FieldProps } from './field';
import { TextField } from './TextField';

function wholeNumber(typed: string): number {
  return /^-?\d+$/.test(typed.trim()) ? Number(typed) : NaN;
}

/** Gives NaN for anything but a whole number, which the form's schema then refuses. */
export function NumberField({ value, onChange, ...field }: FieldProps<number>): ReactElement {
  const [typed, setTyped] = useState('');
  const number = value ?? NaN;
  const written = Number.isNaN(number) ? '' : String(number);
  return (
    <TextField
      {...field}
      // The number pad of iOS has no minus sign.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      value={Object.is(wholeNumber(typed), number) ? typed : written}
      onChange={(text) => {
        setTyped(text);
        onChange(wholeNumber(text));
      }}
    />
  );
}

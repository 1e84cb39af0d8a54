import { useId } from 'react';
import type { TextStyle } from 'react-native';
import { enlarged } from '../platform/text-size';
import { radius, space, touchTarget, useColors } from './theme';
import { useLayout } from './useLayout';

export interface FieldProps<Value> {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

export interface FieldWords {
  label: string;
  error?: string;
  hint?: string;
}

interface FieldLinks {
  noteId: string;
  /** Spread on the control, to tie its label and its error or hint to it. */
  control: {
    'aria-label': string;
    'aria-invalid': boolean;
    'aria-describedby': string | undefined;
    accessibilityHint: string | undefined;
  };
}

export function useFieldLinks({ label, error, hint }: FieldWords): FieldLinks {
  const noteId = useId();
  const note = error ?? hint;
  return {
    noteId,
    control: {
      'aria-label': label,
      'aria-invalid': Boolean(error),
      'aria-describedby': note ? noteId : undefined,
      accessibilityHint: note,
    },
  };
}

export function useInputStyle(error?: string): TextStyle {
  const colors = useColors();
  // Safari on a phone zooms the page into any smaller input.
  const type = { fontSize: 16 };
  return {
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error ? colors.danger : colors.strongLine,
    outlineColor: error ? colors.danger : colors.accent,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: (enlarged(type, useLayout().textScale) ?? type).fontSize,
  };
}

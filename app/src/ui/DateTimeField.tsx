import type { ReactElement } from 'react';
import { DateTimeInput } from '../platform/DateTimeInput';
import { type FieldProps, useFieldLinks, useInputStyle } from './field';
import { FieldFrame } from './FieldFrame';
import { t } from './translate';

export function DateTimeField({
  mode,
  value,
  onChange,
  ...words
}: FieldProps<string> & { mode: 'date' | 'time' }): ReactElement {
  const look = useInputStyle(words.error);
  const { noteId, control } = useFieldLinks(words);
  return (
    <FieldFrame {...words} noteId={noteId}>
      <DateTimeInput
        {...control}
        mode={mode}
        value={value ?? ''}
        onChange={onChange}
        words={{ choose: t('common.choose'), clear: t('common.clear') }}
        style={look}
      />
    </FieldFrame>
  );
}

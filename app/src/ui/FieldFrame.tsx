import type { ReactElement, ReactNode } from 'react';
import type { FieldWords } from './field';
import { FieldNote } from './FieldNote';
import { Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

interface Props extends FieldWords {
  noteId: string;
  children: ReactNode;
}

export function FieldFrame({ label, error, hint, noteId, children }: Props): ReactElement {
  return (
    <Stack gap={space.xs}>
      {/* The control carries the same label, and a screen reader should say it once. */}
      <Text variant="strong" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldNote id={noteId} error={error} hint={hint} />
    </Stack>
  );
}

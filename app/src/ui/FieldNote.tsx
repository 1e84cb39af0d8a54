import type { ReactElement } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A field's error, or else its hint. */
export function FieldNote({
  id,
  error,
  hint,
}: {
  id: string;
  error?: string;
  hint?: string;
}): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <Text key="error" id={id} role="alert" variant="muted" tone="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="muted">
      {hint}
    </Text>
  ) : null;
}

import type { Person } from '@resident/domain/features/community/shapes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { Avatar } from './Avatar';
import { nameOf, placeOf } from './describe';

/** A long name gives way, so it cannot push a resident's floor out of sight. */
export function Byline({ person }: { person: Person }): ReactNode {
  return (
    <Stack row wrap={useLayout().tight} gap={space.sm} style={styles.byline}>
      <Avatar person={person} size={28} />
      <Text variant="muted" tone="neutral" numberOfLines={1} style={styles.name}>
        {nameOf(person)}
      </Text>
      {person.floor === null ? (
        <Badge tone="accent" label={placeOf(person)} />
      ) : (
        <Text variant="muted" style={styles.floor}>
          {placeOf(person)}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1 },
  name: { fontWeight: '600' },
  floor: { flexShrink: 0 },
});

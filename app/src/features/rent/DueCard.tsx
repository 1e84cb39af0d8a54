import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../core/membership';
import { Card } from '../../ui/Card';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { Money } from './Money';

interface Props {
  due: { description: string; dueDate: string };
  cents: number;
  badge?: ReactNode;
  note?: string;
  action?: ReactNode;
  onPress: () => void;
}

export function DueCard({
  due: { description, dueDate },
  cents,
  badge,
  note,
  action,
  onPress,
}: Props): ReactNode {
  const date = useFormats().date(dueDate);
  return (
    <Card>
      <Stack row wrap justify="flex-end">
        <Pressable onPress={onPress} style={styles.words}>
          <Text variant="muted">{t('rent.cardTitle', { description, date })}</Text>
          <Stack row wrap gap={space.sm}>
            <Money variant="title" cents={cents} />
            {badge}
          </Stack>
          {note !== undefined && <Text variant="muted">{note}</Text>}
        </Pressable>
        {action}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    margin: -space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
});

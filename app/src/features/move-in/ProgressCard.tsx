import type { MoveInCard } from '@resident/domain/features/move-in/contract';
import { progressOf } from '@resident/domain/features/move-in/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';

export function ProgressCard({ steps }: { steps: MoveInCard }): ReactNode {
  const colors = useColors();
  const { done, total, next } = progressOf(steps);
  const redo = next?.status === 'rejected';
  return (
    <Card>
      <Stack row wrap justify="space-between">
        <Column>
          <Text variant="strong">{t('moveIn.card')}</Text>
        </Column>
        <Text variant="muted">{t('moveIn.progress', { done, total })}</Text>
      </Stack>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.line }]}>
        <View style={[styles.bar, { backgroundColor: colors.accent, width: `${(100 * done) / total}%` }]} />
      </View>
      <Text variant="muted" tone={redo ? 'danger' : undefined}>
        {next ? t(redo ? 'moveIn.redo' : 'moveIn.next', { title: next.title }) : t('moveIn.waiting')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Stack } from './Stack';
import { t } from './translate';
import { radius, space, useColors } from './theme';

const lineWidths = ['55%', '70%', '45%'] as const;

export function Loading(): ReactElement {
  const fill = { backgroundColor: useColors().neutralSoft };
  return (
    <Card padded={false} accessible role="progressbar" aria-label={t('common.loading')}>
      {lineWidths.map((width) => (
        <Stack key={width} row style={styles.row}>
          <View style={[styles.tile, fill]} />
          <Stack grow gap={space.sm}>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, fill]} />
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  tile: { width: 40, height: 40, borderRadius: radius.control },
  line: { width: '30%', height: 10, borderRadius: radius.pill },
});

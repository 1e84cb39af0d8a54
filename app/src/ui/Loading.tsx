import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Stack } from './Stack';
import { t } from './translate';
import { radius, space, useColors } from './theme';

const lineWidths = ['55%', '70%', '45%'] as const;

// A quick answer replaces nothing, so no placeholder flashes.
const patienceMs = 200;

function Placeholder(): ReactElement {
  const fill = { backgroundColor: useColors().neutralSoft };
  return (
    <Card padded={false}>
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

export function Loading(): ReactElement {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), patienceMs);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.room}>
      {slow && <Placeholder />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The placeholder's height, so that what follows does not move when it comes.
  room: { minHeight: 196 },
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  tile: { width: 40, height: 40, borderRadius: radius.control },
  line: { width: '30%', height: 10, borderRadius: radius.pill },
});

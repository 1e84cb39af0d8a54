import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type FieldProps, useFieldLinks } from './field';
import { FieldNote } from './FieldNote';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

/** The whole line is the switch, since the track alone is too small for a thumb. */
export function Toggle({ value, onChange, ...words }: FieldProps<boolean>): ReactElement {
  const colors = useColors();
  const { noteId, control } = useFieldLinks(words);
  return (
    <Pressable
      {...control}
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.toggle}
      hoverStyle={styles.toggle}
    >
      <View style={styles.words}>
        <Text variant="strong">{words.label}</Text>
        <FieldNote id={noteId} error={words.error} hint={words.hint} />
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.accent : colors.strongLine },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.control },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});

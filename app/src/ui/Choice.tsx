import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type FieldProps, useFieldLinks } from './field';
import { FieldFrame } from './FieldFrame';
import { Pressable } from './Pressable';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

interface Props<Value> extends FieldProps<Value> {
  options: readonly { value: Value; label: string; hint?: string }[];
}

/** Chips side by side, or one under another when they have hints. */
export function Choice<Value extends string>({
  options,
  value,
  onChange,
  ...words
}: Props<Value>): ReactElement {
  const colors = useColors();
  const { noteId, control } = useFieldLinks(words);
  const inline = options.every((option) => !option.hint);
  return (
    <FieldFrame {...words} noteId={noteId}>
      <Stack {...control} role="radiogroup" row={inline} wrap={inline} gap={space.sm}>
        {options.map((option) => {
          const checked = option.value === value;
          const ink = checked && { color: colors.onAccent };
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                checked
                  ? { backgroundColor: colors.accent, borderColor: colors.accent }
                  : {
                      backgroundColor: colors.surface,
                      borderColor: words.error ? colors.danger : colors.strongLine,
                    },
              ]}
              hoverStyle={{ borderColor: colors.accent }}
            >
              <Text variant="strong" style={ink}>
                {option.label}
              </Text>
              {option.hint ? (
                <Text variant="muted" style={ink}>
                  {option.hint}
                </Text>
              ) : null}
            </Pressable>
          );
        })}
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

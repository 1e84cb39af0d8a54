import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type FieldProps, useFieldLinks } from '../../../ui/field';
import { FieldFrame } from '../../../ui/FieldFrame';
import { Pressable } from '../../../ui/Pressable';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, space, useColors } from '../../../ui/theme';

interface Props<Value> extends FieldProps<Value[]> {
  /** `name` is what a screen reader says, if the label alone is too little. */
  options: { value: Value; label: string; name?: string }[];
}

/** Chips of which any number can be on. */
export function ManyChoices<Value extends string | number>({
  options,
  value,
  onChange,
  ...words
}: Props<Value>): ReactNode {
  const colors = useColors();
  const { noteId, control } = useFieldLinks(words);
  const chosen = value ?? [];
  return (
    <FieldFrame {...words} noteId={noteId}>
      <Stack
        role="group"
        aria-label={words.label}
        aria-describedby={control['aria-describedby']}
        row
        wrap
        gap={space.sm}
      >
        {options.map((option) => {
          const checked = chosen.includes(option.value);
          const look = checked
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.surface, borderColor: colors.strongLine };
          return (
            <Pressable
              key={option.value}
              role="checkbox"
              aria-checked={checked}
              aria-label={option.name ?? option.label}
              onPress={() =>
                onChange(checked ? chosen.filter((each) => each !== option.value) : [...chosen, option.value])
              }
              style={[styles.chip, look]}
              hoverStyle={{ borderColor: colors.accent }}
            >
              <Text variant="strong" style={checked && { color: colors.onAccent }}>
                {option.label}
              </Text>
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

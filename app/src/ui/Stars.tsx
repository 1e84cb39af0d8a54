import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type FieldProps, useFieldLinks } from './field';
import { FieldFrame } from './FieldFrame';
import { Pressable } from './Pressable';
import { Stack } from './Stack';
import { t } from './translate';
import { radius, useColors } from './theme';

export function Stars({ value, onChange, ...words }: FieldProps<number>): ReactElement {
  const colors = useColors();
  const { noteId, control } = useFieldLinks(words);
  return (
    <FieldFrame {...words} noteId={noteId}>
      <Stack {...control} role="radiogroup" row gap={0}>
        {[1, 2, 3, 4, 5].map((count) => {
          const lit = count <= (value ?? 0);
          return (
            <Pressable
              key={count}
              role="radio"
              aria-checked={count === value}
              aria-label={t('common.stars', { count })}
              onPress={() => onChange(count)}
              style={styles.star}
            >
              <Star
                size={28}
                color={lit ? colors.accent : colors.strongLine}
                fill={lit ? colors.accent : 'none'}
                aria-hidden
              />
            </Pressable>
          );
        })}
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});

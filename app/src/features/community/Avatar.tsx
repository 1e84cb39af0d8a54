import type { Person } from '@resident/domain/features/community/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, useColors } from '../../ui/theme';

const tones = ['accent', 'info', 'warning', 'neutral'] as const;

/** Staff get a filled shield. A name can only ever put letters here. */
export function Avatar({
  person: { id, name, floor },
  size = 40,
}: {
  person: Person;
  size?: number;
}): ReactNode {
  const colors = useColors();
  const tone = tones[id.charCodeAt(0) % tones.length] ?? 'accent';
  const initials = name
    .split(' ')
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
  const backgroundColor = floor === null ? colors.accent : colors[`${tone}Soft`];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {floor === null ? (
        <ShieldCheck size={size * 0.56} color={colors.onAccent} />
      ) : (
        <Text variant="strong" tone={tone} allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ButtonKind, useButtonLook } from './button-look';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { space } from './theme';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  busy,
  disabled,
}: ButtonProps): ReactElement {
  const { ink, frame, hover } = useButtonLook(kind, disabled);
  return (
    <Pressable
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={() => !busy && onPress()}
      disabled={disabled}
      aria-label={label}
      aria-busy={busy}
      style={[frame, styles.button, kind === 'quiet' && styles.quiet]}
      hoverStyle={hover}
    >
      {busy ? (
        <ActivityIndicator size="small" color={ink} />
      ) : (
        Icon && <Icon size={18} color={ink} aria-hidden />
      )}
      <Text variant="strong" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  quiet: { paddingHorizontal: space.sm },
  label: { textAlign: 'center' },
});

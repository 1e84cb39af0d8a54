import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { radius, space, type Tone, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  tone: Tone;
  icon?: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon: Icon, message, action }: Props): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      {Icon && <Icon size={16} color={colors[tone]} aria-hidden />}
      <Text variant="muted" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text variant="muted" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, fontWeight: '600', paddingVertical: 10 },
  action: { maxWidth: '45%', justifyContent: 'center', paddingHorizontal: space.xs },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';
import { space, useColors } from './theme';

/** One small fact, after its icon. */
export function Detail({ icon: Icon, children }: { icon: LucideIcon; children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <Stack row gap={space.sm}>
      <Stack aria-hidden>
        <Icon size={16} color={colors.muted} />
      </Stack>
      <Text variant="muted">{children}</Text>
    </Stack>
  );
}

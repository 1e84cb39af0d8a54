import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { space, type Tone } from './theme';

export interface NoticeProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

/** Stands where content is missing, and says what to do next. */
export function Notice({ icon, tone, title, hint, action }: NoticeProps): ReactElement {
  return (
    <Stack align="center" gap={space.lg} style={styles.notice}>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <Stack gap={space.xs} style={styles.words}>
        <Text variant="heading" style={styles.centred}>
          {title}
        </Text>
        {hint ? (
          <Text tone="neutral" style={styles.centred}>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action && <Button kind="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 360 },
  centred: { textAlign: 'center' },
});

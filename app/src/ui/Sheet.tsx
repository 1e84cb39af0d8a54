import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetFrame } from '../platform/SheetFrame';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { t } from './translate';
import { space, useColors } from './theme';
import { useLayout } from './useLayout';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Its children exist only while it is open, so a form inside starts afresh each time. */
export function Sheet({ open, title, onClose, children }: Props): ReactElement {
  const colors = useColors();
  const { wide } = useLayout();
  return (
    <SheetFrame open={open} title={title} onClose={onClose} colors={colors} centred={wide}>
      <Stack style={styles.content}>
        <Stack row justify="space-between">
          <Text variant="heading">{title}</Text>
          <View style={styles.close}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
        </Stack>
        {children}
      </Stack>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: space.sm, paddingBottom: space.xl },
  close: { marginEnd: -space.md },
});

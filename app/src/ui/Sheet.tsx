import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetFrame } from '../platform/SheetFrame';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { t } from './translate';
import { space, useColors } from './theme';
import { ToastLayer } from './ToastHost';
import { DiscardChoice, UnsavedContext, useReportUnsaved, useUnsavedInside } from './unsaved';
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
  const { unsaved, count } = useUnsavedInside();
  // A browser's Back leaves the screen under the sheet.
  useReportUnsaved(unsaved);
  const [asking, setAsking] = useState(false);
  if (asking && !unsaved) setAsking(false);
  const close = unsaved ? () => setAsking(!asking) : onClose;
  const heading = asking ? t('unsaved.title') : title;
  return (
    <SheetFrame
      open={open}
      title={heading}
      onClose={close}
      swipesAway={!unsaved}
      colors={colors}
      centred={wide}
      above={<ToastLayer />}
    >
      <Stack style={styles.content}>
        <Stack row justify="space-between">
          <Text variant="heading">{heading}</Text>
          <View style={styles.close}>
            <IconButton icon={X} label={t('common.close')} onPress={close} />
          </View>
        </Stack>
        {asking && <DiscardChoice onDiscard={onClose} onKeep={close} />}
        <Stack style={asking && styles.hidden}>
          <UnsavedContext value={count}>{children}</UnsavedContext>
        </Stack>
      </Stack>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: space.sm, paddingBottom: space.xl },
  hidden: { display: 'none' },
  close: { marginEnd: -space.md },
});

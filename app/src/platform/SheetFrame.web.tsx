import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import type { SheetFrameProps } from './props';

/** The modal traps the focus, closes on Escape and gives the focus back. */
export function SheetFrame({
  open,
  title,
  onClose,
  colors,
  centred,
  above,
  children,
}: SheetFrameProps): ReactElement | null {
  if (!open) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.stage, centred && styles.centredStage]}>
        <div onClick={onClose} style={{ position: 'absolute', inset: 0, background: colors.scrim }} />
        <View style={[styles.panel, centred && styles.centredPanel, { backgroundColor: colors.surface }]}>
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        </View>
        {above}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centredStage: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxHeight: '92%',
    paddingTop: 4,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    overflow: 'hidden',
  },
  centredPanel: { maxWidth: 480, borderRadius: 20 },
});

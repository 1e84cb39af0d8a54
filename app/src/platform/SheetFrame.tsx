import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoiding } from './KeyboardAvoiding';
import type { SheetFrameProps } from './props';

/** Sits in a native modal, because the library's own portal would cut the content off from the screen's contexts. */
export function SheetFrame({
  open,
  title,
  onClose,
  swipesAway,
  colors,
  above,
  children,
}: SheetFrameProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoiding enabled>
          <View style={styles.fill} aria-modal aria-label={title} onAccessibilityEscape={onClose}>
            <Pressable accessible={false} onPress={onClose} style={styles.fill} />
            <BottomSheet
              // Otherwise a screen reader takes the whole sheet for one control.
              accessible={false}
              enablePanDownToClose={swipesAway}
              onClose={onClose}
              topInset={insets.top}
              backgroundStyle={{ backgroundColor: colors.surface }}
              handleIndicatorStyle={{ backgroundColor: colors.line }}
            >
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom }}
              >
                {children}
              </BottomSheetScrollView>
            </BottomSheet>
            {above}
          </View>
        </KeyboardAvoiding>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoiding } from './KeyboardAvoiding';
import type { SheetFrameProps } from './props';

type Sheets = Record<string, SheetFrameProps>;
type SetSheets = Dispatch<SetStateAction<Sheets>>;

const SetInnerSheets = createContext<SetSheets | null>(null);

function Layer({ sheet, covered }: { sheet: SheetFrameProps; covered: boolean }): ReactElement {
  const { title, onClose, swipesAway, colors, above, children } = sheet;
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden={covered} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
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
    </View>
  );
}

/** A native modal, because the library's own portal would cut the content off from the screen's contexts. */
function OuterSheet({ sheet }: { sheet: SheetFrameProps }): ReactElement {
  const [inner, setInner] = useState<Sheets>({});
  const front = Object.values(inner).at(-1) ?? sheet;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      onRequestClose={front.onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <SetInnerSheets value={setInner}>
          {Object.entries({ outer: sheet, ...inner }).map(([id, each]) => (
            <Layer key={id} sheet={each} covered={each !== front} />
          ))}
        </SetInnerSheets>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Drawn in the modal of the sheet that it opens from. A confirmation closes together with its form, and iOS
 * may ignore the dismissal of one modal while another's is under way, which would leave the screen covered.
 */
function InnerSheet({ sheet, setInner }: { sheet: SheetFrameProps; setInner: SetSheets }): null {
  const id = useId();
  useLayoutEffect(() => setInner((open) => ({ ...open, [id]: sheet })), [id, sheet, setInner]);
  useLayoutEffect(
    () => () => setInner((open) => Object.fromEntries(Object.entries(open).filter(([key]) => key !== id))),
    [id, setInner],
  );
  return null;
}

export function SheetFrame(sheet: SheetFrameProps): ReactElement | null {
  const setInner = use(SetInnerSheets);
  if (!sheet.open) return null;
  return setInner ? <InnerSheet sheet={sheet} setInner={setInner} /> : <OuterSheet sheet={sheet} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

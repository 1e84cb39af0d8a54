import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { useToast } from './toast';
import { useAnnouncement } from './useAnnouncement';

const shownForMs = 5000;
const clearOfTabBar = 76;

/** A modal covers the whole app, so each has one of these. */
export function ToastLayer(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const id = useId();
  const shown = useToast((state) => (state.layers.at(-1) === id ? state.shown : null));

  useEffect(() => {
    useToast.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () => useToast.setState(({ layers }) => ({ layers: layers.filter((each) => each !== id) }));
  }, [id]);

  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + clearOfTabBar }]}>
      {shown && (
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text variant="strong" style={{ color: colors.background }}>
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ToastHost(): ReactElement {
  const shown = useToast((state) => state.shown);
  useAnnouncement(shown?.message);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: null }), shownForMs);
    return () => clearTimeout(timer);
  }, [shown]);

  return <ToastLayer />;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
});

import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { useToast } from './toast';
import { useAnnouncement } from './useAnnouncement';

const shownForMs = 5000;
const clearOfTabBar = 76;

export function ToastHost(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const shown = useToast((state) => state.shown);
  useAnnouncement(shown?.message);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: null }), shownForMs);
    return () => clearTimeout(timer);
  }, [shown]);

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

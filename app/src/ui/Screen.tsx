import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoiding } from '../platform/KeyboardAvoiding';
import { KeyboardScrollView } from '../platform/KeyboardScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { space, useColors } from './theme';
import { useLayout } from './useLayout';

const widths = { narrow: 480, reading: 720, full: 1600 };

interface Props extends ScreenHeaderProps {
  banner?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Off for a list, which scrolls by itself while there is room for that. A chat always does: 'never'. */
  scroll?: boolean | 'never';
  width?: keyof typeof widths;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** Whether the screen scrolls as a whole, so that a list in it must not. */
export const ScrollsWhole = createContext(false);

export const WithinTabs = createContext(false);

export function Screen({
  banner,
  footer,
  scroll = true,
  width = 'reading',
  onRefresh,
  children,
  ...header
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { wide, short } = useLayout();
  const scrolls = scroll === true || (scroll === false && short);
  const headingScrolls = scrolls && short;
  const aboveTabBar = use(WithinTabs) && !wide;
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  }

  const gutter = wide ? space.xl : space.lg;
  const column = [styles.column, { maxWidth: widths[width] + 2 * gutter, paddingHorizontal: gutter }];
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top + (wide ? space.md : space.sm),
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const heading = (
    <>
      <ScreenHeader {...header} pinned={!headingScrolls} />
      {banner}
    </>
  );

  return (
    <View role="main" style={[styles.fill, frame]}>
      <KeyboardAvoiding enabled={Boolean(footer) || !scrolls}>
        {!headingScrolls && <View style={[column, styles.top]}>{heading}</View>}
        {scrolls ? (
          <KeyboardScrollView
            enabled={!footer}
            contentContainerStyle={[column, styles.scrolled]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={() => void refresh()}
                  tintColor={colors.muted}
                />
              )
            }
          >
            {headingScrolls && heading}
            <ScrollsWhole value>{children}</ScrollsWhole>
          </KeyboardScrollView>
        ) : (
          <View style={[column, styles.fill, styles.fixed]}>{children}</View>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoiding>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: space.md },
  top: { paddingBottom: space.sm },
  scrolled: { paddingTop: space.xs, paddingBottom: space.xl },
  fixed: { paddingTop: space.xs },
  footer: { paddingTop: space.sm, paddingBottom: space.md },
});

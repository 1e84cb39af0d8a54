import { type ReactElement, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { touchTarget, useColors } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the faint wash that suits a control with no ground of its own. */
  hoverStyle?: StyleProp<ViewStyle>;
}

const checkable: readonly string[] = ['radio', 'checkbox', 'switch', 'tab'];

export function Pressable({ role = 'button', style, hoverStyle, ...rest }: Props): ReactElement {
  const colors = useColors();
  const [hovered, setHovered] = useState(false);
  return (
    <NativePressable
      role={role}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onKeyDown={(event) => {
        // In a browser, Space presses only buttons.
        if (event.nativeEvent.key !== ' ' || !checkable.includes(role) || rest.disabled) return;
        event.preventDefault();
        rest.onPress();
      }}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        // The browser draws the outline when the keyboard brings the focus here.
        { outlineColor: colors.accent },
        style,
        hovered && !rest.disabled && (hoverStyle ?? { backgroundColor: colors.hover }),
        pressed && { opacity: 0.65 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget, outlineOffset: 2 },
});

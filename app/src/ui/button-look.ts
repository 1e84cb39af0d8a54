import type { ViewStyle } from 'react-native';
import { radius, useColors } from './theme';

export type ButtonKind = 'primary' | 'secondary' | 'danger' | 'quiet';

interface ButtonLook {
  ink: string;
  frame: ViewStyle;
  hover: ViewStyle;
}

export function useButtonLook(kind: ButtonKind, disabled = false): ButtonLook {
  const colors = useColors();
  const { ink, ground, edge } = {
    primary: { ink: colors.onAccent, ground: colors.accent, edge: colors.accent },
    secondary: { ink: colors.text, ground: colors.surface, edge: colors.line },
    danger: { ink: colors.danger, ground: colors.dangerSoft, edge: colors.dangerSoft },
    quiet: { ink: colors.accent, ground: 'transparent', edge: 'transparent' },
  }[kind];
  return {
    ink,
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      borderWidth: 1,
      backgroundColor: ground,
      borderColor: edge,
      opacity: disabled ? 0.45 : 1,
    },
    hover: {
      primary: { opacity: 0.9 },
      secondary: { borderColor: colors.strongLine },
      danger: { borderColor: colors.danger },
      quiet: { backgroundColor: colors.hover },
    }[kind],
  };
}

import type { ReactNode } from 'react';
import type { ScrollViewProps, TextStyle } from 'react-native';

// The props that a component's phone and web twins share.

export interface KeyboardAvoidingProps {
  enabled: boolean;
  children: ReactNode;
}

export interface KeyboardScrollViewProps extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl' | 'children'
> {
  /** Off when something around it already makes room for the keyboard. */
  enabled?: boolean;
}

export interface SheetFrameProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Off while closing has to ask first, because a swipe cannot be taken back. */
  swipesAway: boolean;
  colors: { surface: string; line: string; scrim: string };
  /** In a browser, a dialog in the middle of the window instead of a sheet at its foot. */
  centred: boolean;
  /** Drawn over the sheet. */
  above: ReactNode;
  children: ReactNode;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD`, `HH:mm` or empty. */
  value: string;
  onChange: (value: string) => void;
  words: { choose: string; clear: string };
  style: TextStyle;
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
  accessibilityHint: string | undefined;
}

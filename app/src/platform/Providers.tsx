import type { ReactElement, ReactNode } from 'react';
import { Platform, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

export function PlatformProviders({ children }: { children: ReactNode }): ReactElement {
  const dark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      {/* iOS follows a change to dark mode by itself. Android looks only when the activity starts. */}
      {Platform.OS === 'android' && <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />}
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

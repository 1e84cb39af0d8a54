import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from './palettes';
import { ColorsContext } from './theme';
import { LayoutContext, useMeasuredLayout } from './useLayout';

/** Watches the color scheme and the window once, for the hundreds of parts that follow them. */
export function Surroundings({ children }: { children: ReactNode }): ReactElement {
  return (
    <ColorsContext value={useColorScheme() === 'dark' ? palettes.dark : palettes.light}>
      <LayoutContext value={useMeasuredLayout()}>{children}</LayoutContext>
    </ColorsContext>
  );
}

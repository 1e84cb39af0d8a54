import { createContext, use } from 'react';
import { palettes } from './palettes';

export type Tone = 'accent' | 'warning' | 'danger' | 'info' | 'neutral';

export type Colors = typeof palettes.light;

export const ColorsContext = createContext(palettes.light);

export function useColors(): Colors {
  return use(ColorsContext);
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { card: 16, control: 12, pill: 999 } as const;

/** The smallest side of anything that can be pressed. */
export const touchTarget = 44;

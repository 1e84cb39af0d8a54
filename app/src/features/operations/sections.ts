import { screen, type ScreenEntry } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Failures: undefined;
  }
}

/** Screens outside any residence. */
export const operationsScreens: ScreenEntry[] = [
  screen('Failures', 'admin/failures', () => import('./FailuresScreen')),
];

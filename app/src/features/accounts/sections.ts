import { screen, type ScreenEntry } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Profile: undefined;
  }
}

/** Screens outside any residence. */
export const accountsScreens: ScreenEntry[] = [screen('Profile', 'profile', () => import('./ProfileScreen'))];

import { screen, type ScreenEntry } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    PublicPages: undefined;
  }
}

/** Screens outside any residence. */
export const storesScreens: ScreenEntry[] = [
  screen('PublicPages', 'admin/pages', () => import('./PublicPagesScreen')),
];

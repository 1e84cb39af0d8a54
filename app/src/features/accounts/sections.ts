import { screen, type ScreenEntry } from '../../core/sections';
import { deletionPath } from './deletion-page';

declare module '../../core/navigation' {
  interface Screens {
    Profile: undefined;
    ChangeEmail: undefined;
    DeleteAccount: undefined;
  }
}

/** Screens outside any residence. */
export const accountsScreens: ScreenEntry[] = [
  screen('Profile', 'profile', () => import('./ProfileScreen')),
  screen('ChangeEmail', 'profile/email', () => import('./ChangeEmailScreen')),
  screen('DeleteAccount', deletionPath, () => import('./DeleteAccountScreen')),
];

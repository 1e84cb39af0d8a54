import { Linking } from 'react-native';
import { create } from 'zustand';
import { useSession } from '../../core/session';

export const deletionPath = 'delete-account';

/** Whether the app was opened at the deletion page. Alone among the screens, it needs no sign-in. */
export const useDeletionPage = create(() => ({ open: false }));

export function closeDeletionPage(): void {
  useDeletionPage.setState({ open: false });
}

// Someone who was signed in saw it as a screen. Their sign-out must not offer it to the next person.
useSession.subscribe((_now, before) => {
  if (before.status === 'signedIn') closeDeletionPage();
});

void Linking.getInitialURL().then((url) => {
  if (new RegExp(`/${deletionPath}/?([?#]|$)`).test(url ?? '')) useDeletionPage.setState({ open: true });
});

import { Linking } from 'react-native';
import { create } from 'zustand';

export const deletionPath = 'delete-account';

/** Whether the app was opened at the deletion page. Alone among the screens, it needs no sign-in. */
export const useDeletionPage = create(() => ({ open: false }));

export function closeDeletionPage(): void {
  useDeletionPage.setState({ open: false });
}

void Linking.getInitialURL().then((url) => {
  if (new RegExp(`/${deletionPath}/?([?#]|$)`).test(url ?? '')) useDeletionPage.setState({ open: true });
});

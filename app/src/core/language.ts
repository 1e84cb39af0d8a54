import { type Language, languageAmong } from '@resident/domain/core/text';
import { useEffect } from 'react';
import { deviceLocales } from '../platform/locale';
import { storage } from '../platform/storage';
import { showLanguage, t, useLanguage } from '../ui/translate';
import { queryClient } from './cache';
import { useSession } from './session';

const deviceLanguage = languageAmong(deviceLocales) ?? 'en';

// A copy of the person's choice, so that the next start needs no network. A sign-out clears it.
const choiceKey = 'resident.language';

export async function showChoice(choice: Language | null): Promise<void> {
  const before = t.language;
  await showLanguage(choice ?? deviceLanguage);
  // The server words some answers, such as the inbox.
  if (t.language !== before) void queryClient.invalidateQueries();
}

/** Settles the language at the start, and gives it back to the device at a sign-out. True once settled. */
export function useStartingLanguage(): boolean {
  useEffect(() => {
    void storage
      .getItem(choiceKey)
      .catch(() => null)
      .then((saved) => showChoice(languageAmong([saved ?? '']) ?? null));
    return useSession.subscribe(({ status }, before) => {
      if (before.status === 'signedIn' && status === 'signedOut') void showChoice(null);
    });
  }, []);
  return useLanguage() !== undefined;
}

/** Follows the choice in the profile, which is undefined until that has loaded. */
export function useChosenLanguage(choice: Language | null | undefined): void {
  useEffect(() => {
    if (choice === undefined) return;
    void showChoice(choice);
    void (choice === null ? storage.removeItem(choiceKey) : storage.setItem(choiceKey, choice));
  }, [choice]);
}

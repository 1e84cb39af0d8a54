import { type Language, loadLanguage, translator } from '@resident/domain/core/text';
import { create } from 'zustand';
import { declareLanguage } from '../platform/locale';

/** It is replaced when the language changes, so call it while drawing and never as a file loads. */
export let t = translator('en');

const useShown = create<{ language?: Language }>(() => ({}));
let wanted: Language | undefined;

/** Draws the component again when the language changes. Undefined until the first has loaded. */
export function useLanguage(): Language | undefined {
  return useShown().language;
}

/** If its text cannot be fetched, the app goes on in the language that it has. */
export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  const loaded = await loadLanguage(language).then(
    () => true,
    () => false,
  );
  if (wanted !== language) return;
  if (loaded) t = translator(language);
  declareLanguage(t.language);
  useShown.setState({ language: t.language });
}

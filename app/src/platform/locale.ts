export const deviceLocales: readonly string[] = [new Intl.DateTimeFormat().resolvedOptions().locale];

/** A phone's screen reader takes the language from the device. */
export function declareLanguage(_language: string): void {
  return;
}

import { createInstance } from 'i18next';
import { english } from '../catalogue';
import { appName } from './app-name';

type Keys<Node> = {
  [Name in keyof Node & string]: Node[Name] extends string
    ? Name extends `${infer Plural}_${'one' | 'other'}`
      ? Plural
      : Name
    : `${Name}.${Keys<Node[Name]>}`;
}[keyof Node & string];

export type TextKey = Keys<typeof english>;
export type TextValues = Record<string, string | number>;
export type Translate = (key: TextKey, values?: TextValues) => string;

export const languages = ['en'] as const;
export type Language = (typeof languages)[number];

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: english } },
  fallbackLng: 'en',
  initAsync: false,
  // The result is always shown as plain text, never as HTML.
  interpolation: { escapeValue: false, defaultVariables: { app: appName } },
});

/** Text in the language closest to `locale`. */
export function translator(locale: string): Translate {
  return (key, values = {}) =>
    i18n.t(key, {
      lng: locale,
      replace: values,
      ...(typeof values.count === 'number' && { count: values.count }),
    });
}

export function isTextKey(candidate: string): candidate is TextKey {
  return i18n.exists(candidate);
}

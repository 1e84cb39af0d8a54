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

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

/** Each in its own words, so that it can be found from any other. */
export const languageNames: Record<Language, string> = { en: 'English', es: 'Español' };

export interface Translate {
  (key: TextKey, values?: TextValues): string;
  readonly language: Language;
}

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: english } },
  fallbackLng: 'en',
  initAsync: false,
  // The result is always shown as plain text, never as HTML.
  interpolation: { escapeValue: false, defaultVariables: { app: appName } },
});

const catalogues: Record<Language, () => Promise<typeof english>> = {
  en: () => Promise.resolve(english),
  es: async () => (await import('../catalogue.es')).spanish,
};

/** Spanish gives whole millions a form of their own, which beside digits reads like any other plural. */
function withMany(node: object): object {
  return Object.fromEntries(
    Object.entries(node).flatMap(([name, value]: [string, string | object]): [string, unknown][] => {
      if (typeof value !== 'string') return [[name, withMany(value)]];
      return [name, name.replace(/_other$/, '_many')].map((each) => [each, value]);
    }),
  );
}

/** Texts that take no values. An export asks for the same few in every row. */
const plainTexts: Record<Language, Map<TextKey, string>> = { en: new Map(), es: new Map() };

/** Until this resolves the language's text is English, so that a browser fetches only what it shows. */
export async function loadLanguage(language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', withMany(await catalogues[language]()));
  plainTexts[language].clear();
}

/** The language of the first of these locales that has one of ours. */
export function languageAmong(locales: readonly string[]): Language | undefined {
  const wanted = locales.map((locale) => /[a-z]+/.exec(locale.toLowerCase())?.[0]);
  return wanted.flatMap((each) => languages.filter((language) => language === each))[0];
}

function translatorInto(language: Language): Translate {
  const lookUp = (key: TextKey, values: TextValues): string =>
    i18n.t(key, {
      lng: language,
      replace: values,
      ...(typeof values.count === 'number' && { count: values.count }),
    });
  const translate = (key: TextKey, values?: TextValues): string => {
    if (values) return lookUp(key, values);
    const text = plainTexts[language].get(key) ?? lookUp(key, {});
    plainTexts[language].set(key, text);
    return text;
  };
  return Object.assign(translate, { language });
}

const translators = new Map<string, Translate>(languages.map((each) => [each, translatorInto(each)]));

/** Text in the language of `locale`, or in English. */
export function translator(locale: string): Translate {
  return translators.get(locale) ?? translatorInto(languageAmong([locale]) ?? 'en');
}

export function isTextKey(candidate: string): candidate is TextKey {
  return i18n.exists(candidate);
}

import { describe, expect, test } from 'vitest';
import { english } from './catalogue';
import { spanish } from './catalogue.es';
import { formatsFor, localeFor } from './core/format';
import { languageAmong, loadLanguage, translator } from './core/text';

await loadLanguage('es');

function entriesOf(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`),
  );
}

const placeholdersOf = (catalogue) =>
  Object.fromEntries(entriesOf(catalogue).map(([key, words]) => [key, words.match(/{{.*?}}/g)?.sort()]));

test('Spanish has every key of the English, each with the same placeholders', () => {
  expect(placeholdersOf(spanish)).toStrictEqual(placeholdersOf(english));
});

test('no sentence is left in English', () => {
  const inEnglish = new Map(entriesOf(english));
  const same = entriesOf(spanish).filter(([key, words]) => inEnglish.get(key) === words);
  expect(same.filter(([, words]) => /[a-z]+ [a-z]+/i.test(words.replace(/{{.*?}}/g, '')))).toEqual([]);
});

describe.each([
  ['en', english],
  ['es', spanish],
])('%s', (language, catalogue) => {
  const entries = new Map(entriesOf(catalogue));
  const plurals = new Set([...entries.keys()].flatMap((key) => /^(.*)_(one|other)$/.exec(key)?.[1] ?? []));

  test.each([0, 1, 2, 1_000_000])('has its own form of every plural for %i', (count) => {
    expect(plurals.size).toBeGreaterThan(30);
    for (const key of plurals) {
      const [start] = entries
        .get(`${key}_${count === 1 ? 'one' : 'other'}`)
        .replaceAll('{{count}}', count)
        .split('{{');
      expect(translator(language)(key, { count }).slice(0, start.length), key).toBe(start);
    }
  });
});

test.each([
  [['es-MX'], 'es'],
  [['ES_419'], 'es'],
  [['fr-FR', ' es;q=0.8', 'en;q=0.5'], 'es'],
  [['en-US', 'es'], 'en'],
  [['est', 'de'], undefined],
  [['*'], undefined],
])('%j asks for %s', (locales, language) => {
  expect(languageAmong(locales)).toBe(language);
});

test("dates are in the reader's language, written as in the building's region", () => {
  const date = (locale, language) =>
    formatsFor({ timezone: 'UTC', locale }, translator(language)).date('2027-01-04');
  expect(date('en-US', 'es')).toBe('4 ene 2027');
  expect(date('en-US', 'en')).toBe('Jan 4, 2027');
  expect(date('de-DE', 'en')).toBe('4 Jan 2027');
  expect(localeFor({ locale: 'zh-Hant-TW' }, translator('es'))).toBe('es-TW');
});

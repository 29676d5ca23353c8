import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from '@/i18n/en';
import { LANGUAGE_CODES, LANGUAGES, selectLanguage } from '@/i18n/languages';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function listPlaceholders(sentence) {
  return [...new Set(sentence.match(/\{\{.*?\}\}/g))].sort();
}

function readAppSource() {
  return readdirSync('src', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !path.startsWith('i18n'))
    .map((path) => readFileSync(join('src', path), 'utf8'))
    .join('\n');
}

/** A pattern for each template literal that builds a key, such as `unit.${id}`. */
function findKeyPatterns(source) {
  return [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '[\\w.-]+')}$`)
  );
}

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const sentences = LANGUAGES[language].loadSentences();

  test('has exactly the English keys, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(en).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
    );
    expect(Object.keys(sentences).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders in each sentence', () => {
    const differingKeys = Object.keys(sentences).filter((key) => {
      const english = en[key] ?? en[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '';
      return String(listPlaceholders(sentences[key])) !== String(listPlaceholders(english));
    });
    expect(differingKeys).toEqual([]);
  });

  test('has no empty sentence', () => {
    expect(Object.keys(sentences).filter((key) => sentences[key].trim() === '')).toEqual([]);
  });
});

test('every key is used', () => {
  const source = readAppSource();
  const patterns = findKeyPatterns(source);
  const unusedKeys = Object.keys(en)
    .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .filter(
      (key) => !source.includes(`'${key}'`) && !patterns.some((pattern) => pattern.test(key))
    );
  expect(unusedKeys).toEqual([]);
});

test.each([
  [['ja', 'de', 'en'], 'de'],
  [['ja', null], 'en'],
])('the preferences %j select %s', (preferredCodes, expected) => {
  expect(selectLanguage(preferredCodes)).toBe(expected);
});

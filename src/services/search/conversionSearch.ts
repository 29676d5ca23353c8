import type { MessageKey } from '@/services/math/message';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printUnitSymbol } from '@/services/units/unitSymbol';
import {
  listUnits,
  UNIT_CATEGORIES,
  type Unit,
  type UnitCategory,
  type UnitId,
} from '@/services/units/unitTable';
import { normalizeText, splitIntoWords } from './words';

/** What to open the unit converter with. It has a default for each missing part. */
export interface ConversionRequest {
  readonly category?: UnitCategory;
  readonly from?: UnitId;
  readonly to?: UnitId;
  /** As typed. */
  readonly amount?: string;
}

/** A unit, a category, or the converter itself. */
interface IndexEntry {
  readonly category?: UnitCategory;
  readonly unitId?: UnitId;
  readonly symbol?: string;
  /** Normalized phrases. */
  readonly aliases: readonly string[];
}

const AMOUNT_PATTERN = /[-−]?\d+(?:[ .,/]\d+)*/;

/** As in "pounds per square inch". */
const MAX_PHRASE_WORD_COUNT = 4;
const MAX_QUERY_WORD_COUNT = 12;
const MIN_PREFIX_LENGTH = 4;

/**
 * Indexes the units in the language of `options`. The returned function reads a query such as
 * "5 km to miles", and gives null if any word of it is about something else.
 */
export function createConversionSearch(
  options: PrintOptions
): (query: string) => ConversionRequest | null {
  const listWords = (key: MessageKey): string[] => splitIntoWords(options.translate({ key }));
  const stopWords = [...listWords('search.stopWords'), ...listWords('search.conversionStopWords')];
  const entries: IndexEntry[] = [
    { aliases: listWords('search.converterKeywords') },
    ...UNIT_CATEGORIES.flatMap((category) => [
      { category, aliases: listWords(`units.category.${category}`) },
      ...listUnits(category).map((unit) => indexUnit(unit, options)),
    ]),
  ];

  return function searchConversion(query) {
    const words: string[] = query.replace(AMOUNT_PATTERN, ' ').match(/[^\s?-]+/g) ?? [];
    if (words.length > MAX_QUERY_WORD_COUNT) return null;
    const matches: IndexEntry[] = [];
    let index = 0;
    while (index < words.length) {
      const match = matchLeadingPhrase(entries, words.slice(index, index + MAX_PHRASE_WORD_COUNT));
      if (match) matches.push(match.entry);
      else if (!stopWords.includes(normalizeText(words[index]))) return null;
      index += match?.wordCount ?? 1;
    }
    return matches.length > 0 ? createRequest(matches, AMOUNT_PATTERN.exec(query)?.[0]) : null;
  };
}

function indexUnit(unit: Unit, options: PrintOptions): IndexEntry {
  const symbol = printUnitSymbol(unit, options);
  const name = options.translate({ key: `unit.${unit.id}` }).replace(/ \(.*/, '');
  // A temperature scale is also called by its name alone, without the word for degrees.
  const shortName = unit.category === 'temperature' ? name.replace(/^\S+ /, '') : name;
  // The id is the English singular, which finds "Feet" by "foot".
  const aliases = [symbol, name, shortName, unit.id].map(normalizePhrase);
  return { category: unit.category, unitId: unit.id, symbol, aliases };
}

/** Keyboards lack µ and °, and British English writes "metre". */
function normalizePhrase(phrase: string): string {
  return normalizeText(phrase)
    .replace(/-/g, ' ')
    .replace('µ', 'u')
    .replace('°', '')
    .replace('metre', 'meter');
}

/** The entry for the longest phrase that `words` start with. */
function matchLeadingPhrase(
  entries: readonly IndexEntry[],
  words: readonly string[]
): { entry: IndexEntry; wordCount: number } | null {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const entry = findEntry(entries, words.slice(0, wordCount).join(' '));
    if (entry) return { entry, wordCount };
  }
  return null;
}

/** A case-sensitive symbol comes first, which tells mW from MW. */
function findEntry(entries: readonly IndexEntry[], typedPhrase: string): IndexEntry | undefined {
  const phrase = normalizePhrase(typedPhrase);
  const exactEntry =
    entries.find(({ symbol }) => symbol === typedPhrase) ??
    entries.find(({ aliases }) => aliases.includes(phrase));
  if (exactEntry || phrase.length < MIN_PREFIX_LENGTH) return exactEntry;
  return entries.find(({ aliases }) => aliases.some((alias) => alias.startsWith(phrase)));
}

/** The target is the last unit, because the "in" of "cm in feet" also matches a unit. */
function createRequest(matches: readonly IndexEntry[], amount?: string): ConversionRequest {
  const source = matches.find(({ unitId }) => unitId) ?? matches.find(({ category }) => category);
  const target = matches
    .filter((entry) => entry.unitId && entry !== source && entry.category === source?.category)
    .pop();
  return { category: source?.category, from: source?.unitId, to: target?.unitId, amount };
}

import { prepareText } from './characters';
import { MIXED_NUMBER_SOURCE, readMixedNumber } from './mixedNumber';
import { NUMBER_SPELLING_SOURCE, readNumberSpelling, type DecimalMark } from './numberSpelling';
import { convertRepeatingDecimal, REPEATING_DECIMAL_SOURCE } from './repeatingDecimal';

const NUMBER_SPELLING_PATTERN = new RegExp(
  `${REPEATING_DECIMAL_SOURCE}|${NUMBER_SPELLING_SOURCE}`,
  'g'
);
const MIXED_NUMBER_PATTERN = new RegExp(MIXED_NUMBER_SOURCE, 'g');

/**
 * The spelling that is solved and stored: dots as decimal marks and no grouping, so it means the
 * same in every language. Throws ReadError for a malformed or ambiguous number.
 */
export function canonicalizeText(text: string, decimalMark: DecimalMark): string {
  const normalized = prepareText(text);
  validateMixedNumbers(normalized, decimalMark);
  return normalized
    .replace(NUMBER_SPELLING_PATTERN, (spelling: string, start: number) =>
      spelling.includes('(')
        ? `(${convertRepeatingDecimal(spelling).join('/')})`
        : readNumberSpelling(normalized, { start, end: start + spelling.length }, decimalMark)
    )
    .replace(/ +/g, ' ')
    .trim();
}

/** Canonical text as a field shows it in a language with `decimalMark`. */
export function localizeText(canonicalText: string, decimalMark: DecimalMark): string {
  if (decimalMark === '.') return canonicalText;
  // With a comma, the product 0.25(20) would be read as a repeating decimal.
  return canonicalText.replace(/\.\d+(?=\(\d+\))/g, '$&*').replace(/\./g, decimalMark);
}

function validateMixedNumbers(text: string, decimalMark: DecimalMark): void {
  for (const match of text.matchAll(MIXED_NUMBER_PATTERN)) readMixedNumber(match, decimalMark);
}

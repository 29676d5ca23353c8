import { createMessage } from '../message';
import { createTokenError, ReadError } from './readError';
import type { TextRange } from './token';

export type DecimalMark = '.' | ',';

/**
 * Digits with any marks between them. A space or an apostrophe belongs to the number only before a
 * group of exactly three digits, and a space not before the numerator of a mixed number.
 */
export const NUMBER_SPELLING_SOURCE = String.raw`[.,]?\d(?:[\d.,]|'(?=\d{3}(?!\d))| (?=\d{3}(?!\d))(?![1-9]\d\d */ *[1-9]\d\d))*`;

// A mark needs a digit after it, or the exercise number in "2. (x + 1) = 4" would be a factor.
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d+))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const SPACED_FRACTION_PATTERN = /^(\d{1,3}(?: \d{3})*|\d+)[.,](\d{3}(?: \d{3})+)$/;
const AMBIGUOUS_PATTERN = /^(?!0[.,])(\d{1,3})([.,])(\d{3})$/;

/**
 * The number at `range` of `text` as plain digits with a dot: "1 250,5" gives "1250.5".
 * Throws ReadError if it is malformed, or if it reads both as a decimal and as grouped thousands.
 */
export function readNumberSpelling(
  text: string,
  range: TextRange,
  decimalMark: DecimalMark
): string {
  const spelling = text.slice(range.start, range.end);
  const ambiguous = AMBIGUOUS_PATTERN.exec(spelling);
  if (ambiguous && ambiguous[2] !== decimalMark) {
    const [, head, , tail] = ambiguous;
    const decimal = String(Number(`${head}.${tail}`)).replace('.', decimalMark);
    throw createAmbiguityError(text, range, String(Number(head + tail)), decimal);
  }
  const ungrouped = UNGROUPED_PATTERN.exec(spelling) ?? SPACED_FRACTION_PATTERN.exec(spelling);
  if (ungrouped) return joinDigits(ungrouped[1], ungrouped[2]);
  const grouped = GROUPED_PATTERN.exec(spelling);
  if (grouped) return joinDigits(grouped[1], grouped[3]);
  throw createTokenError('reader.malformedNumber', { text: spelling, range });
}

function joinDigits(integerPart: string, fractionPart: string = ''): string {
  const integerDigits = integerPart.replace(/\D|^0+/g, '') || '0';
  return fractionPart ? `${integerDigits}.${fractionPart.replace(/ /g, '')}` : integerDigits;
}

/** Asks which of two readings the text at `range` has. */
export function createAmbiguityError(
  text: string,
  range: TextRange,
  grouped: string,
  decimal: string
): ReadError {
  const spelling = text.slice(range.start, range.end);
  return new ReadError({
    message: createMessage('reader.ambiguousNumber', { text: spelling, grouped, decimal }),
    range,
    interpretations: [grouped, decimal].map((label) => ({
      label,
      text: text.slice(0, range.start) + label + text.slice(range.end),
    })),
  });
}

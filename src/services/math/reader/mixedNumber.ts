import type { Expr } from '../expression/types';
import { createFractionLiteral } from './numberLiteral';
import {
  createAmbiguityError,
  NUMBER_SPELLING_SOURCE,
  readNumberSpelling,
  type DecimalMark,
} from './numberSpelling';
import { createTokenError } from './readError';

export const VULGAR_FRACTION_SOURCE = '[¼-¾⅐-⅞]';

/**
 * Captures the whole part and the fraction. The lookahead with its backreference keeps the whole
 * part from giving up its last group of digits, so "12 500/4" does not match.
 */
export const MIXED_NUMBER_SOURCE = String.raw`(?=(${NUMBER_SPELLING_SOURCE}))\1 *(\d+ */ *\d+(?![\d.,])|${VULGAR_FRACTION_SOURCE})`;

/** The numerator and the denominator of "3/4" or "¾". */
export function splitFraction(text: string): [string, string] {
  const [numerator, denominator] = text.normalize('NFKC').split(/ *[/⁄] */);
  return [numerator, denominator];
}

/** Reads a match of MIXED_NUMBER_SOURCE. Throws ReadError if it may mean something else. */
export function readMixedNumber(match: RegExpExecArray, decimalMark: DecimalMark): Expr {
  const [text, wholeText, fractionText] = match;
  const { input, index: start } = match;
  const end = start + text.length;
  const whole = readNumberSpelling(input, { start, end: start + wholeText.length }, decimalMark);
  const [numerator, denominator] = splitFraction(fractionText);

  // "1/2 3/4" is two fractions, not 1 divided by 2¾.
  const followsFraction = input[start - 1] === '/' && fractionText.includes('/');
  if (followsFraction || whole.includes('.')) {
    const range = { start: end - fractionText.length, end };
    throw createTokenError('reader.missingOperator', { text: fractionText, range });
  }

  // The improper fraction in "12 500/125" suggests that its numerator is a group of thousands.
  if (/^0*[1-9]\d\d$/.test(numerator) && Number(numerator) >= Number(denominator)) {
    const fraction = `${Number(numerator)}/${denominator}`;
    throw createAmbiguityError(input, { start, end }, whole + fraction, `(${whole}+${fraction})`);
  }
  return createFractionLiteral(whole, numerator, denominator);
}

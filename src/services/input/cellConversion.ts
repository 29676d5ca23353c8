import { canonicalizeText, localizeText } from '@/services/math/reader/canonicalText';
import { MAX_TEXT_LENGTH } from '@/services/math/reader/characters';
import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import type { ScalarInput } from '@/services/solver/core';
import {
  convertDegreeTextToRadians,
  convertRadianTextToDegrees,
  DEGREE_SIGN_PATTERN,
} from './angleText';
import { readCellText, type TextConventions } from './cellReading';
import type { CellSyntax } from './drafts';

/**
 * The input that is solved and stored, which means the same under all settings. Unreadable text
 * stays unreadable, so that it can be restored and finished later.
 */
export function convertTextToInput(
  text: string,
  syntax: CellSyntax,
  conventions: TextConventions
): ScalarInput {
  const { decimalMark, angleUnit } = conventions;
  const isReadable = readCellText(text, syntax, conventions).issue === null;
  const canonicalText = isReadable
    ? canonicalizeText(text, decimalMark)
    : exchangeMarks(truncateText(text).trim(), decimalMark);
  if (syntax === 'equation' || canonicalText === '') return canonicalText;
  if (syntax === 'number') return convertToScalar(canonicalText);
  const isInRadians = angleUnit === 'rad' && !DEGREE_SIGN_PATTERN.test(canonicalText);
  return convertToScalar(
    isInRadians
      ? convertRadianTextToDegrees(canonicalText)
      : canonicalText.replace(DEGREE_SIGN_PATTERN, '')
  );
}

/** A stored input as a field shows it, with the signs that the keypad writes. */
export function convertInputToText(
  input: ScalarInput,
  syntax: CellSyntax,
  { decimalMark, angleUnit }: TextConventions
): string {
  const canonicalText = String(input);
  const isInRadians = syntax === 'angle' && angleUnit === 'rad' && canonicalText !== '';
  const text = isInRadians
    ? convertDegreeTextToRadians(canonicalText.replace(DEGREE_SIGN_PATTERN, ''))
    : canonicalText;
  return exchangeMarks(text, decimalMark)
    .replace(/\*\*/g, '^')
    .replace(/\*/g, '·')
    .replace(/-/g, '−');
}

/**
 * Like `localizeText`, but a comma also becomes the language's other mark. So the undecided
 * "3.000" of German is stored as "3,000", which is just as undecided in English.
 */
function exchangeMarks(text: string, decimalMark: DecimalMark): string {
  return text
    .split(',')
    .map((part) => localizeText(part, decimalMark))
    .join(decimalMark === ',' ? '.' : ',');
}

/** Keeps a huge paste out of storage. One character over the limit keeps it refused. */
function truncateText(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}…` : text;
}

/** A number only if it prints as the same text, because the zero in "37.70" states a precision. */
function convertToScalar(canonicalText: string): ScalarInput {
  const number = Number(canonicalText);
  return Number.isFinite(number) && String(number) === canonicalText ? number : canonicalText;
}

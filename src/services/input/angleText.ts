import { convertFromDegrees, convertToDegrees, MathError, type Value } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { convertToExactForm } from '@/services/math/printing/numberNotation';
import { printNotationAsText } from '@/services/math/printing/plainText';
import { canonicalizeText } from '@/services/math/reader/canonicalText';
import { ReadError } from '@/services/math/reader/readError';
import { readNumber } from '@/services/math/reader/readText';

export const DEGREE_SIGN_PATTERN = / *[°º˚] *$/;

/** Radians that are half typed, or that have no exact form, are stored in this wrapper. */
const WRAPPED_RADIANS_PATTERN = /^\((.*)\)\*180\/π$/;

/** The length of "359π/180". Beyond it, 37.123° reads better than 37123π/180000. */
const MAX_RADIAN_TEXT_LENGTH = 8;

/** An exact form has no rounding and no words. */
const CANONICAL_PRINT_OPTIONS: PrintOptions = {
  decimals: 0,
  decimalMark: '.',
  translate: () => '',
};

/** "π/3" gives "60", and "1" gives "180/π". Both texts are canonical. */
export function convertRadianTextToDegrees(radianText: string): string {
  const degreeText = convertExactly(radianText, (radians) => convertToDegrees(radians, 'rad'));
  return degreeText ?? `(${radianText})*180/π`;
}

/** "30" gives "π/6". An angle without a short form in radians gets a degree sign instead. */
export function convertDegreeTextToRadians(degreeText: string): string {
  const wrapped = WRAPPED_RADIANS_PATTERN.exec(degreeText);
  if (wrapped) return wrapped[1];
  const radianText = convertExactly(degreeText, (degrees) => convertFromDegrees(degrees, 'rad'));
  const maxLength = Math.max(MAX_RADIAN_TEXT_LENGTH, degreeText.length);
  return radianText !== null && radianText.length <= maxLength ? radianText : `${degreeText}°`;
}

/** Null if `text` is unreadable, or if the converted value has no exact form. */
function convertExactly(text: string, convertValue: (value: Value) => Value): string | null {
  try {
    const converted = convertValue(readNumber(text).value);
    const notation = convertToExactForm(converted, CANONICAL_PRINT_OPTIONS);
    return notation && canonicalizeText(printNotationAsText(notation), '.');
  } catch (error) {
    if (error instanceof ReadError || error instanceof MathError) return null;
    throw error;
  }
}

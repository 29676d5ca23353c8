import { getDoubleError } from './estimate';
import type { Value } from './value';

/** An answer with fewer correct digits is refused. */
export const MIN_CORRECT_DIGITS = 6;

const MAX_ERROR = 0.5 * 10 ** -MIN_CORRECT_DIGITS;

/** Below 1, decimal places count instead of significant digits, of which an inexact 0 has none. */
export function hasEnoughCorrectDigits(value: Value): boolean {
  if (value.exact !== null) return true;
  return getDoubleError(value) <= MAX_ERROR * Math.max(1, Math.abs(value.double));
}

/** The decimal places of `value.double` that are correct. Negative if its units are not. */
export function countCorrectPlaces(value: Value): number {
  return Math.floor(-Math.log10(2 * getDoubleError(value)));
}

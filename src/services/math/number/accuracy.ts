import { getDoubleError } from './estimate';
import { MathError } from './mathError';
import type { Value } from './value';

const MIN_CORRECT_DIGITS = 6;

/** An inexact 0 with a smaller error comes from underflow, not from cancellation. */
const UNDERFLOW_ERROR = 1e-280;

/** True if at least `digitCount` significant digits of `value` are correct. */
export function hasCorrectDigits(value: Value, digitCount: number): boolean {
  if (value.exact !== null) return true;
  if (value.double === 0) return value.error <= UNDERFLOW_ERROR;
  return 2 * getDoubleError(value) <= Math.abs(value.double) / 10 ** digitCount;
}

/** Near 0, decimal places count instead of significant digits. */
export function hasEnoughCorrectDigits(value: Value): boolean {
  return (
    hasCorrectDigits(value, MIN_CORRECT_DIGITS) || countCorrectPlaces(value) >= MIN_CORRECT_DIGITS
  );
}

/** The decimal places of `value.double` that are correct. Negative if its units are not. */
export function countCorrectPlaces(value: Value): number {
  return Math.floor(-Math.log10(2 * getDoubleError(value)));
}

/**
 * For a sum that is about to lose its terms with a coefficient of 0, and their error bounds with
 * them. Throws MathError if such a bound is not negligible beside the smallest remaining coefficient,
 * or beside 1 if none remains.
 */
export function validateCancelledTerms(coefficients: readonly Value[]): void {
  const sizes = coefficients.map(({ double }) => Math.abs(double)).filter((size) => size > 0);
  const maxError = (sizes.length > 0 ? Math.min(...sizes) : 1) / 10 ** MIN_CORRECT_DIGITS;
  if (coefficients.some(({ double, error }) => double === 0 && error > maxError)) {
    throw new MathError('cancellation');
  }
}

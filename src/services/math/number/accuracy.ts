import { getDoubleError } from './estimate';
import { MathError } from './mathError';
import type { Value } from './value';

/** An answer with fewer correct digits is refused. */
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
 * them. Throws MathError if such a bound is not negligible beside another of `coefficients`.
 */
export function validateCancelledTerms(coefficients: readonly Value[]): void {
  let maxError = 0;
  let minSize = Infinity;
  for (const { double, error } of coefficients) {
    if (double === 0) maxError = Math.max(maxError, error);
    else minSize = Math.min(minSize, Math.abs(double));
  }
  if (maxError * 10 ** MIN_CORRECT_DIGITS > minSize) throw new MathError('cancellation');
}

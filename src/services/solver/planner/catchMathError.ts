import { MathError } from '@/services/math';

/** The result of `compute`, or the MathError that it throws. */
export function catchMathError<Result>(compute: () => Result): Result | MathError {
  try {
    return compute();
  } catch (error) {
    if (error instanceof MathError) return error;
    throw error;
  }
}

/** True if the result exists, but no double holds it. */
export function isRangeError({ reason }: MathError): boolean {
  return reason === 'overflow' || reason === 'underflow';
}

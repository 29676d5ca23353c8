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

/** True if the operation has no real result, as opposed to one that a double cannot hold. */
export function isDomainError({ reason }: MathError): boolean {
  return reason === 'negativeRadicand' || reason === 'outOfDomain';
}

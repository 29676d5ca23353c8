type MathErrorReason =
  | 'divisionByZero'
  | 'negativeRadicand'
  | 'outOfDomain'
  | 'overflow'
  | 'underflow'
  | 'cancellation'
  | 'impreciseAngle';

/** Thrown by an operation whose result is not a real number that a double holds. */
export class MathError extends Error {
  readonly reason: MathErrorReason;

  constructor(reason: MathErrorReason) {
    super(`Operation has no representable real result: reason=${reason}`);
    this.reason = reason;
  }
}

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

export type MathErrorReason =
  | 'divisionByZero'
  | 'negativeRadicand'
  | 'outOfDomain'
  | 'overflow'
  | 'underflow'
  | 'impreciseAngle';

/** Thrown by an operation whose result is not a real number that a double holds. */
export class MathError extends Error {
  readonly reason: MathErrorReason;

  constructor(reason: MathErrorReason) {
    super(`Operation has no representable real result: reason=${reason}`);
    this.reason = reason;
  }
}

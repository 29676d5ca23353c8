export type MathErrorReason = 'divisionByZero' | 'negativeRadicand' | 'outOfDomain' | 'overflow';

/** Thrown by an operation whose result is not a finite real number. */
export class MathError extends Error {
  readonly reason: MathErrorReason;

  constructor(reason: MathErrorReason) {
    super(`Operation has no finite real result: reason=${reason}`);
    this.reason = reason;
  }
}

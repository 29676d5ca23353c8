import { createEstimate, type Estimate } from './estimate';
import { convertExactToRational, createExact, isWithinSizeCap, type Exact } from './exact';
import { estimateExact } from './exactApproximation';
import { MathError } from './mathError';
import { createRational, parseDecimal, type Rational } from './rational';

/**
 * How a non-integer is printed. Results inherit the style of their operands, so a problem typed in
 * decimals is worked in decimals. `auto` prints 2.5 as a decimal and 5√2/2 as a fraction.
 */
export type NumberStyle = 'auto' | 'fraction' | 'decimal';

/** A finite real number: always an estimate, and an exact form where there is one. */
export interface Value extends Estimate {
  readonly exact: Exact | null;
  readonly style: NumberStyle;
}

/** The smallest double with full precision. */
export const MIN_MAGNITUDE = 2.2250738585072014e-308;

/** `estimate` must be that of `exact`, unless that is null. Throws MathError if it is not finite. */
export function assembleValue(
  { double, residual, error }: Estimate,
  exact: Exact | null,
  style: NumberStyle = 'auto'
): Value {
  if (!Number.isFinite(double)) {
    throw new MathError(Number.isNaN(double) ? 'outOfDomain' : 'overflow');
  }
  // Adding 0 turns −0 into 0. The error is NaN where an unbounded one was multiplied by 0.
  return { double: double + 0, residual, error: error >= 0 ? error : Infinity, exact, style };
}

/** `error` bounds the error of `double` beyond one rounding. Throws MathError if it is not finite. */
export function createInexactValue(double: number, error: number = 0): Value {
  return assembleValue(createEstimate(double, error), null);
}

/** Keeps only the estimate if `exact` passes the size cap. Throws MathError if no double holds it. */
export function createExactValue(exact: Exact, style: NumberStyle = 'auto'): Value {
  const estimate = estimateExact(exact);
  if (isWithinSizeCap(exact)) return assembleValue(estimate, exact, style);
  validateNoUnderflow(estimate.double);
  return assembleValue(estimate, null, style);
}

export function createRationalValue(rational: Rational, style: NumberStyle = 'auto'): Value {
  return createExactValue(createExact(rational), style);
}

/** The exact value of a literal: `createValue(0.1)` is 1/10. Not for a computed double. */
export function createValue(literal: number | bigint): Value {
  const double = Number(literal) + 0;
  if (Number.isSafeInteger(double)) {
    const exact = createExact(createRational(BigInt(literal)));
    return { double, residual: 0, error: 0, exact, style: 'auto' };
  }
  const rational = parseDecimal(String(literal));
  return createRationalValue(rational, rational.d === 1n ? 'auto' : 'decimal');
}

export function setNumberStyle(value: Value, style: NumberStyle): Value {
  return assembleValue(value, value.exact, style);
}

/** Arithmetic on the result runs in doubles. */
export function removeExactForm(value: Value): Value {
  return assembleValue(value, null);
}

/** The rational that `value` is known to equal, or null. */
export function getRational(value: Value): Rational | null {
  return value.exact && convertExactToRational(value.exact);
}

/** The integer that `value` is known to equal, or null. */
export function getInteger(value: Value): bigint | null {
  const rational = getRational(value);
  return rational?.d === 1n ? rational.s * rational.n : null;
}

/** `doubles` stand for non-zero numbers. Throws MathError if one has lost digits or become 0. */
export function validateNoUnderflow(...doubles: number[]): void {
  if (doubles.some(hasUnderflow)) throw new MathError('underflow');
}

export function hasUnderflow(double: number): boolean {
  return Math.abs(double) < MIN_MAGNITUDE;
}

export const ZERO: Value = createValue(0);
export const ONE: Value = createValue(1);
export const PI: Value = createExactValue(createExact(createRational(1n), 1n, 1));

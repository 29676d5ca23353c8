import { convertExactToRational, createExact, isWithinSizeCap, type Exact } from './exact';
import { convertExactToDouble } from './exactApproximation';
import { MathError } from './mathError';
import { createRational, parseDecimal, type Rational } from './rational';

/**
 * How a non-integer is printed. Results inherit the style of their operands, so a problem typed in
 * decimals is worked in decimals. `auto` prints 2.5 as a decimal and 5√2/2 as a fraction.
 */
export type NumberStyle = 'auto' | 'fraction' | 'decimal';

/** A finite real number: always a double, and an exact form where there is one. */
export interface Value {
  readonly double: number;
  readonly exact: Exact | null;
  readonly style: NumberStyle;
  /** For an inexact root near 1, the true value minus `double`. It keeps q − 1 and qⁿ accurate. */
  readonly residual?: number;
}

/** The smallest double with full precision. */
export const MIN_MAGNITUDE = 2.2250738585072014e-308;

/** Throws MathError if `double` is not finite. */
export function createInexactValue(double: number, style: NumberStyle = 'auto'): Value {
  return { double: validateDouble(double), exact: null, style };
}

/** Keeps only the double if `exact` passes the size cap. Throws MathError if no double holds it. */
export function createExactValue(exact: Exact, style: NumberStyle = 'auto'): Value {
  const double = validateDouble(convertExactToDouble(exact));
  if (isWithinSizeCap(exact)) return { double, exact, style };
  validateNoUnderflow(double);
  return { double, exact: null, style };
}

export function createRationalValue(rational: Rational, style: NumberStyle = 'auto'): Value {
  return createExactValue(createExact(rational), style);
}

/** The exact value of a literal: `createValue(0.1)` is 1/10. Not for a computed double. */
export function createValue(literal: number | bigint): Value {
  const rational = parseDecimal(String(literal));
  return createRationalValue(rational, rational.d === 1n ? 'auto' : 'decimal');
}

export function setNumberStyle(value: Value, style: NumberStyle): Value {
  return { double: value.double, exact: value.exact, style, residual: value.residual };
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
  if (doubles.some((double) => Math.abs(double) < MIN_MAGNITUDE)) throw new MathError('underflow');
}

/** Rejects NaN and infinities, and turns −0 into 0. */
function validateDouble(double: number): number {
  if (Number.isNaN(double)) throw new MathError('outOfDomain');
  if (!Number.isFinite(double)) throw new MathError('overflow');
  return double === 0 ? 0 : double;
}

export const ZERO: Value = createValue(0);
export const ONE: Value = createValue(1);
export const PI: Value = createExactValue(createExact(createRational(1n), 1n, 1));

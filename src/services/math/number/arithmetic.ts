import { getSign, isZero, subtractDoubles } from './comparison';
import {
  addExact,
  createExact,
  divideExact,
  EXACT_ONE,
  multiplyExact,
  negateExact,
  raiseExact,
  type Exact,
} from './exact';
import { findExactRoot } from './exactRoots';
import { MathError } from './mathError';
import { convertRationalToDouble, isSafeRational } from './rational';
import {
  createExactValue,
  createInexactValue,
  getRational,
  MIN_MAGNITUDE,
  ONE,
  validateNoUnderflow,
  type NumberStyle,
  type Value,
} from './value';

/**
 * A power with a larger exponent may underflow to 0, as a late term of a progression does. Any other
 * underflow is a MathError, because a solver would base a decision on the false 0.
 */
const MAX_FORMULA_EXPONENT = 6;

const NEAR_ONE_DISTANCE = 0.25;

export function negateValue({ double, exact, style, residual }: Value): Value {
  return {
    double: 0 - double,
    exact: exact && negateExact(exact),
    style,
    residual: residual && -residual,
  };
}

export function getAbsoluteValue(value: Value): Value {
  return getSign(value) < 0 ? negateValue(value) : value;
}

/** Inexact operands that cancel within the comparison tolerance give 0. */
export function addValues(left: Value, right: Value): Value {
  const rationalSum = combineRationals(left, 'add', right);
  if (rationalSum) return rationalSum;
  const exact = left.exact && right.exact && addExact(left.exact, right.exact);
  const double = subtractDoubles(left, negateValue(right));
  return createResult(exact, double, mergeStyles(left, right));
}

export function subtractValues(left: Value, right: Value): Value {
  return addValues(left, negateValue(right));
}

export function multiplyValues(left: Value, right: Value): Value {
  const rationalProduct = combineRationals(left, 'mul', right);
  if (rationalProduct) return rationalProduct;
  const style = mergeStyles(left, right);
  if (isExactZero(left) || isExactZero(right)) return createExactValue([], style);
  const exact = left.exact && right.exact && multiplyExact(left.exact, right.exact);
  const product = left.double * right.double;
  if (exact === null && !isZero(left) && !isZero(right)) {
    validateNoUnderflow(left.double, right.double, product);
  }
  return createResult(exact, product, style);
}

export function divideValues(dividend: Value, divisor: Value): Value {
  if (isZero(divisor)) throw new MathError('divisionByZero');
  if (isExactZero(dividend)) return dividend;
  const rationalQuotient = combineRationals(dividend, 'div', divisor);
  if (rationalQuotient) return rationalQuotient;
  const exact = dividend.exact && divisor.exact && divideExact(dividend.exact, divisor.exact);
  const quotient = dividend.double / divisor.double;
  if (exact === null && !isZero(dividend)) {
    validateNoUnderflow(dividend.double, divisor.double, quotient);
  }
  return createResult(exact, quotient, mergeStyles(dividend, divisor));
}

/** A rational exponent p/q takes the real q-th root, so (−8)^(1/3) is −2. 0^0 is a MathError. */
export function raiseValue(base: Value, exponent: Value): Value {
  if (isZero(base)) {
    if (getSign(exponent) > 0) return base;
    throw new MathError(isZero(exponent) ? 'outOfDomain' : 'divisionByZero');
  }
  const rational = getRational(exponent);
  if (rational?.d === 1n) return raiseToInteger(base, rational.s * rational.n);
  if (rational === null || !Number.isSafeInteger(Number(rational.d))) {
    return raiseInexactly(base, exponent.double);
  }
  const root = computeRoot(base, Number(rational.d));
  if (rational.s * rational.n === 1n) return root;
  if (root.exact !== null) return raiseToInteger(root, rational.s * rational.n);
  const magnitude = raiseInexactly(getAbsoluteValue(base), exponent.double);
  return root.double < 0 && rational.n % 2n === 1n ? negateValue(magnitude) : magnitude;
}

/** The real `degree`-th root. `degree` is a positive integer. */
export function computeRoot(radicand: Value, degree: number = 2): Value {
  if (getSign(radicand) < 0) {
    if (degree % 2 === 0) throw new MathError('negativeRadicand');
    return negateValue(computeRoot(negateValue(radicand), degree));
  }
  const exact = radicand.exact && findExactRoot(radicand.exact, degree);
  if (exact === null && !isZero(radicand)) validateNoUnderflow(radicand.double);
  const root = createResult(exact, radicand.double ** (1 / degree), radicand.style);
  const lostExactForm = radicand.exact !== null && root.exact === null;
  if (!lostExactForm || Math.abs(root.double - 1) > NEAR_ONE_DISTANCE) return root;
  return { ...root, residual: Math.expm1(Math.log(radicand.double) / degree) - (root.double - 1) };
}

function raiseToInteger(base: Value, exponent: bigint): Value {
  // The sign is decided on the BigInt, because a large exponent loses its parity as a double.
  if (getSign(base) < 0) {
    const magnitude = raiseToInteger(negateValue(base), exponent);
    return exponent % 2n === 0n ? magnitude : negateValue(magnitude);
  }
  const factor = base.exact && (exponent < 0n ? divideExact(EXACT_ONE, base.exact) : base.exact);
  const exact = factor && raiseExact(factor, Math.abs(Number(exponent)));
  if (exact !== null) return createExactValue(exact, base.style);
  return raiseInexactly(base, Number(exponent));
}

/** `base` is not zero. */
function raiseInexactly(base: Value, exponent: number): Value {
  const power = raiseDouble(base, exponent);
  validateNoUnderflow(base.double);
  if (Math.abs(exponent) <= MAX_FORMULA_EXPONENT) validateNoUnderflow(power);
  return createInexactValue(Math.abs(power) < MIN_MAGNITUDE ? 0 : power, base.style);
}

/** Near 1, `**` multiplies the rounding error of the base by the exponent; log1p does not. */
function raiseDouble(base: Value, exponent: number): number {
  if (Math.abs(base.double - 1) > NEAR_ONE_DISTANCE) return base.double ** exponent;
  return Math.exp(exponent * Math.log1p(subtractValues(base, ONE).double));
}

/** The fast path for the common case. Null unless both operands are small rationals. */
function combineRationals(
  left: Value,
  operation: 'add' | 'mul' | 'div',
  right: Value
): Value | null {
  const leftRational = getRational(left);
  const rightRational = getRational(right);
  if (leftRational === null || rightRational === null) return null;
  if (!isSafeRational(leftRational) || !isSafeRational(rightRational)) return null;
  const result = leftRational[operation](rightRational);
  return {
    double: convertRationalToDouble(result),
    exact: createExact(result),
    style: mergeStyles(left, right),
  };
}

function isExactZero(value: Value): boolean {
  return value.exact?.length === 0;
}

function createResult(exact: Exact | null, double: number, style: NumberStyle): Value {
  return exact === null ? createInexactValue(double, style) : createExactValue(exact, style);
}

/** `decimal` takes precedence over `fraction`, and `fraction` over `auto`. */
function mergeStyles(left: Value, right: Value): NumberStyle {
  return left.style === 'decimal' || right.style === 'auto' ? left.style : right.style;
}

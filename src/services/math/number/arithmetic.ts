import { getSign, isZero } from './comparison';
import {
  addEstimates,
  createEstimate,
  divideEstimates,
  estimateLogarithm,
  isNearOne,
  multiplyEstimates,
  negateEstimate,
  raiseEstimate,
  type Estimate,
} from './estimate';
import {
  addExact,
  createExact,
  divideExact,
  EXACT_ONE,
  multiplyExact,
  negateExact,
  raiseExact,
} from './exact';
import { findExactRoot } from './exactRoots';
import { MathError } from './mathError';
import { createRational, estimateRational, isSafeRational } from './rational';
import {
  assembleValue,
  createExactValue,
  getRational,
  hasUnderflow,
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

export function negateValue(value: Value): Value {
  return assembleValue(negateEstimate(value), value.exact && negateExact(value.exact), value.style);
}

export function getAbsoluteValue(value: Value): Value {
  return getSign(value) < 0 ? negateValue(value) : value;
}

/** Inexact operands that cancel within their error bounds give 0. */
export function addValues(left: Value, right: Value): Value {
  const rationalSum = combineRationals(left, 'add', right);
  if (rationalSum) return rationalSum;
  const exact = left.exact && right.exact && addExact(left.exact, right.exact);
  const style = mergeStyles(left, right);
  if (exact !== null) return createExactValue(exact, style);
  return assembleValue(addEstimates(left, right), null, style);
}

export function subtractValues(left: Value, right: Value): Value {
  return addValues(left, negateValue(right));
}

export function multiplyValues(left: Value, right: Value): Value {
  if (left === ONE) return right;
  if (right === ONE) return left;
  const rationalProduct = combineRationals(left, 'mul', right);
  if (rationalProduct) return rationalProduct;
  const style = mergeStyles(left, right);
  if (isExactZero(left) || isExactZero(right)) return createExactValue([], style);
  const exact = left.exact && right.exact && multiplyExact(left.exact, right.exact);
  if (exact !== null) return createExactValue(exact, style);
  const product = multiplyEstimates(left, right);
  if (!isZero(left) && !isZero(right)) {
    validateNoUnderflow(left.double, right.double, product.double);
  }
  return assembleValue(product, null, style);
}

export function divideValues(dividend: Value, divisor: Value): Value {
  if (isZero(divisor)) throw new MathError('divisionByZero');
  if (isExactZero(dividend)) return dividend;
  const rationalQuotient = combineRationals(dividend, 'div', divisor);
  if (rationalQuotient) return rationalQuotient;
  const exact = dividend.exact && divisor.exact && divideExact(dividend.exact, divisor.exact);
  const style = mergeStyles(dividend, divisor);
  if (exact !== null) return createExactValue(exact, style);
  const quotient = divideEstimates(dividend, divisor);
  if (!isZero(dividend)) validateNoUnderflow(dividend.double, divisor.double, quotient.double);
  return assembleValue(quotient, null, style);
}

/** A rational exponent p/q takes the real q-th root, so (−8)^(1/3) is −2. 0^0 is a MathError. */
export function raiseValue(base: Value, exponent: Value): Value {
  if (isZero(base)) {
    if (getSign(exponent) > 0) return base.exact ? base : raiseInexactly(base, exponent);
    throw new MathError(isZero(exponent) ? 'outOfDomain' : 'divisionByZero');
  }
  const rational = getRational(exponent);
  if (rational?.d === 1n) return raiseToInteger(base, rational.s * rational.n);
  if (rational === null || !Number.isSafeInteger(Number(rational.d))) {
    return raiseInexactly(base, exponent);
  }
  const root = computeRoot(base, Number(rational.d));
  if (rational.s * rational.n === 1n) return root;
  if (root.exact !== null) return raiseToInteger(root, rational.s * rational.n);
  const magnitude = raiseInexactly(getAbsoluteValue(base), exponent);
  return root.double < 0 && rational.n % 2n === 1n ? negateValue(magnitude) : magnitude;
}

/** The real `degree`-th root. `degree` is a positive integer. */
export function computeRoot(radicand: Value, degree: number = 2): Value {
  if (getSign(radicand) < 0) {
    if (degree % 2 === 0) throw new MathError('negativeRadicand');
    return negateValue(computeRoot(negateValue(radicand), degree));
  }
  const exact = radicand.exact && findExactRoot(radicand.exact, degree);
  if (exact !== null) return createExactValue(exact, radicand.style);
  return raiseInexactly(radicand, createEstimate(1 / degree));
}

/** The logarithm to base 10. Throws MathError unless `operand` is positive. */
export function computeLogarithm(operand: Value): Value {
  const logarithm = divideEstimates(
    estimateLogarithm(refineNearOne(operand)),
    createEstimate(Math.LN10)
  );
  return assembleValue(logarithm, null);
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
  return raiseInexactly(base, estimateRational(createRational(exponent)));
}

function raiseInexactly(base: Value, exponent: Estimate): Value {
  if (getSign(base) < 0) throw new MathError('outOfDomain');
  const power = raiseEstimate(refineNearOne(base), exponent);
  if (isZero(base)) return assembleValue(power, null, base.style);
  validateNoUnderflow(base.double);
  if (Math.abs(exponent.double) <= MAX_FORMULA_EXPONENT) validateNoUnderflow(power.double);
  const estimate = hasUnderflow(power.double) ? createEstimate(0, MIN_MAGNITUDE) : power;
  return assembleValue(estimate, null, base.style);
}

/** A large exponent multiplies the rounding error of a base, so its exact form supplies a residual. */
function refineNearOne(value: Value): Estimate {
  const canRefine = value.exact !== null && isNearOne(value.double);
  return canRefine ? addEstimates(ONE, subtractValues(value, ONE)) : value;
}

/** The fast path for the common case. Null unless both operands are small rationals. */
function combineRationals(
  left: Value,
  operation: 'add' | 'mul' | 'div',
  right: Value
): Value | null {
  if (left.exact === null || right.exact === null) return null;
  const leftRational = getRational(left);
  const rightRational = getRational(right);
  if (leftRational === null || rightRational === null) return null;
  if (!isSafeRational(leftRational) || !isSafeRational(rightRational)) return null;
  const result = leftRational[operation](rightRational);
  return assembleValue(estimateRational(result), createExact(result), mergeStyles(left, right));
}

function isExactZero(value: Value): boolean {
  return value.exact?.length === 0;
}

/** `decimal` takes precedence over `fraction`, and `fraction` over `auto`. */
function mergeStyles(left: Value, right: Value): NumberStyle {
  return left.style === 'decimal' || right.style === 'auto' ? left.style : right.style;
}

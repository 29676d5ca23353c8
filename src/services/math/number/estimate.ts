/**
 * A real number that lies within `error` of `double + residual`. Each operation carries the bound
 * on, so a result tells how many of its digits are correct.
 */
export interface Estimate {
  readonly double: number;
  /** What rounding dropped from a sum. A later subtraction recovers it, as in (1 + x) − 1. */
  readonly residual: number;
  readonly error: number;
}

/** The relative error of one correctly rounded operation. */
export const UNIT_ROUNDOFF = Number.EPSILON / 2;

/** The functions of `Math` may be off by a unit in the last place, which is two roundings. */
const FUNCTION_ROUNDOFF = 2 * UNIT_ROUNDOFF;

/** A sum within this multiple of its error bound has no correct digit, and counts as 0. */
const TIE_MARGIN = 8;

/** Within this distance of 1, a power or a logarithm is computed from the difference to 1. */
const NEAR_ONE_DISTANCE = 0.25;

const PLUS_ONE: Estimate = { double: 1, residual: 0, error: 0 };
const MINUS_ONE: Estimate = { double: -1, residual: 0, error: 0 };

/** `double` is the rounded result of an operation whose operands contribute `inheritedError`. */
export function createEstimate(double: number, inheritedError: number = 0): Estimate {
  return { double, residual: 0, error: inheritedError + Math.abs(double) * UNIT_ROUNDOFF };
}

/** A bound on the distance from `double` alone to the true value. */
export function getDoubleError({ residual, error }: Estimate): number {
  return error + Math.abs(residual);
}

/** True if the doubles alone show that the numbers differ. */
export function areEstimatesApart(left: Estimate, right: Estimate): boolean {
  const error = getDoubleError(left) + getDoubleError(right);
  return Math.abs(left.double - right.double) > TIE_MARGIN * error;
}

export function negateEstimate({ double, residual, error }: Estimate): Estimate {
  return { double: 0 - double, residual: 0 - residual, error };
}

/** Compensated addition. Operands that cancel within their errors give 0. */
export function addEstimates(left: Estimate, right: Estimate): Estimate {
  const sum = left.double + right.double;
  const correction = getSumRoundoff(left.double, right.double) + left.residual + right.residual;
  const double = Number.isFinite(sum) ? sum + correction : sum;
  const correctionSize = Math.abs(correction) + Math.abs(left.residual) + Math.abs(right.residual);
  const error = left.error + right.error + correctionSize * FUNCTION_ROUNDOFF;
  if (Math.abs(double) <= TIE_MARGIN * error) {
    return { double: 0, residual: 0, error: error + Math.abs(double) };
  }
  return { double, residual: getSumRoundoff(sum, correction), error };
}

export function multiplyEstimates(left: Estimate, right: Estimate): Estimate {
  const leftError = getDoubleError(left);
  const rightError = getDoubleError(right);
  return createEstimate(
    left.double * right.double,
    (Math.abs(left.double) + leftError) * rightError + Math.abs(right.double) * leftError
  );
}

export function divideEstimates(dividend: Estimate, divisor: Estimate): Estimate {
  const quotient = dividend.double / divisor.double;
  const divisorError = getDoubleError(divisor);
  const minDivisor = Math.max(0, Math.abs(divisor.double) - divisorError);
  return createEstimate(
    quotient,
    (getDoubleError(dividend) + Math.abs(quotient) * divisorError) / minDivisor
  );
}

/** `base` is not negative. If it is 0, `exponent` is positive. */
export function raiseEstimate(base: Estimate, exponent: Estimate): Estimate {
  if (base.double === 0) return createEstimate(0, base.error ** exponent.double);
  const power = base.double ** exponent.double;
  if (isNearOne(base.double) || isNearOne(power)) {
    return estimateExponential(multiplyEstimates(exponent, estimateLogarithm(base)));
  }
  const logarithmError =
    Math.abs(exponent.double) * getLogarithmError(getDoubleError(base), base.double) +
    Math.abs(Math.log(base.double)) * getDoubleError(exponent);
  return createFunctionEstimate(power, power * Math.expm1(logarithmError));
}

/** The natural logarithm of a positive `operand`. */
export function estimateLogarithm(operand: Estimate): Estimate {
  if (!isNearOne(operand.double)) {
    const error = getLogarithmError(getDoubleError(operand), operand.double);
    return createFunctionEstimate(Math.log(operand.double), error);
  }
  const offset = addEstimates(operand, MINUS_ONE);
  const error = getLogarithmError(getDoubleError(offset), operand.double);
  return createFunctionEstimate(Math.log1p(offset.double), error);
}

export function estimateSine(radians: Estimate): Estimate {
  const error = getDoubleError(radians);
  const maxSlope = Math.abs(Math.cos(radians.double)) + error;
  return createFunctionEstimate(Math.sin(radians.double), maxSlope * error);
}

/** The direction of the point (adjacent, opposite), in radians. */
export function estimateDirection(opposite: Estimate, adjacent: Estimate): Estimate {
  const radius = Math.hypot(opposite.double, adjacent.double);
  const arcError =
    Math.abs(adjacent.double / radius) * getDoubleError(opposite) +
    Math.abs(opposite.double / radius) * getDoubleError(adjacent);
  return createFunctionEstimate(Math.atan2(opposite.double, adjacent.double), arcError / radius);
}

function estimateExponential(exponent: Estimate): Estimate {
  const power = Math.exp(exponent.double);
  const error = power * Math.expm1(getDoubleError(exponent));
  return isNearOne(power)
    ? addEstimates(PLUS_ONE, createFunctionEstimate(Math.expm1(exponent.double), error))
    : createFunctionEstimate(power, error);
}

function createFunctionEstimate(double: number, inheritedError: number): Estimate {
  return { double, residual: 0, error: inheritedError + Math.abs(double) * FUNCTION_ROUNDOFF };
}

/** How far the logarithm of `operand` can move if `operand` moves by `error`. */
function getLogarithmError(error: number, operand: number): number {
  return error < operand ? -Math.log1p(-error / operand) : Infinity;
}

/** The exact amount that rounding drops from `left + right`, by Knuth's TwoSum. */
function getSumRoundoff(left: number, right: number): number {
  const sum = left + right;
  const rightPart = sum - left;
  return left - (sum - rightPart) + (right - rightPart);
}

export function isNearOne(double: number): boolean {
  return Math.abs(double - 1) <= NEAR_ONE_DISTANCE;
}

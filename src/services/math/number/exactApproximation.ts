import { createEstimate, UNIT_ROUNDOFF, type Estimate } from './estimate';
import type { Exact, ExactTerm } from './exact';
import { computeIntegerRoot } from './integerRoots';
import { createRational, estimateRational, getPowerOfTen, type Rational } from './rational';

const PRECISE_SCALE = getPowerOfTen(80);
const SCALED_PI =
  314159265358979323846264338327950288419716939937510582097494459230781640628620900n;

/** An approximation keeps at least 20 significant digits. */
const GUARD_FACTOR = getPowerOfTen(20);

/** Resolves a sum of the largest coefficients down to the smallest double. */
const MAX_SCALE = getPowerOfTen(1280);

/** A double sum with a larger relative error has lost digits to cancellation. */
const MAX_SUM_ERROR = 64 * UNIT_ROUNDOFF;

/** Accurate to the last digits of a double, also where the terms of `exact` almost cancel. */
export function estimateExact(exact: Exact): Estimate {
  if (exact.length === 1) return estimateTerm(exact[0]);
  let double = 0;
  let error = 0;
  for (const term of exact) {
    const estimate = estimateTerm(term);
    double += estimate.double;
    error += estimate.error + Math.abs(double) * UNIT_ROUNDOFF;
  }
  // False for NaN, to which terms add up that overflow with opposite signs.
  const isAccurate = error <= Math.abs(double) * MAX_SUM_ERROR;
  return isAccurate
    ? { double, residual: 0, error }
    : createEstimate(estimateRational(approximateExact(exact)).double);
}

/** `exact` with each root and each π replaced by 80 decimal places, or more where terms cancel. */
export function approximateExact(exact: Exact, scale: bigint = PRECISE_SCALE): Rational {
  let numerator = 0n;
  let magnitudeNumerator = 0n;
  let denominator = 1n;
  for (const term of exact) {
    const { s: sign, n: termNumerator, d: termDenominator } = term.coefficient;
    const scaledMagnitude = termNumerator * scaleIrrationalPart(term, scale) * denominator;
    numerator = numerator * termDenominator + sign * scaledMagnitude;
    magnitudeNumerator = magnitudeNumerator * termDenominator + scaledMagnitude;
    denominator *= termDenominator;
  }
  const errorBound = (magnitudeNumerator * GUARD_FACTOR) / scale;
  const hasLostDigits = -errorBound < numerator && numerator < errorBound;
  if (hasLostDigits && scale < MAX_SCALE) return approximateExact(exact, scale * scale);
  return createRational(numerator, denominator * scale);
}

function estimateTerm({ coefficient, radicand, piPower }: ExactTerm): Estimate {
  const estimate = estimateRational(coefficient);
  if (radicand === 1n && piPower === 0) return estimate;
  const double = estimate.double * Math.sqrt(Number(radicand)) * Math.PI ** piPower;
  // The coefficient, the root and the two products are rounded, and so is each factor of π.
  const roundingCount = 4 + Math.abs(piPower);
  return { double, residual: 0, error: Math.abs(double) * UNIT_ROUNDOFF * roundingCount };
}

/** √radicand · π^piPower · `scale`, truncated. */
function scaleIrrationalPart({ radicand, piPower }: ExactTerm, scale: bigint): bigint {
  let scaled = computeIntegerRoot(radicand * scale * scale, 2);
  for (let power = 0; power < piPower; power += 1) scaled = (scaled * SCALED_PI) / PRECISE_SCALE;
  for (let power = 0; power > piPower; power -= 1) scaled = (scaled * PRECISE_SCALE) / SCALED_PI;
  return scaled;
}

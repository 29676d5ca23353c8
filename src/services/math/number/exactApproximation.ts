import type { Exact, ExactTerm } from './exact';
import { computeIntegerRoot } from './integerRoots';
import { convertRationalToDouble, createRational, getPowerOfTen, type Rational } from './rational';

const PRECISE_SCALE = getPowerOfTen(80);
const SCALED_PI =
  314159265358979323846264338327950288419716939937510582097494459230781640628620900n;

/** An approximation keeps at least 20 significant digits. */
const GUARD_FACTOR = getPowerOfTen(20);

/** Resolves a sum of the largest coefficients down to the smallest double. */
const MAX_SCALE = getPowerOfTen(1280);

/** A double sum smaller than this share of its largest term has lost digits to cancellation. */
const CANCELLATION_RATIO = 1e-2;

/** The double nearest to `exact`, also where its terms almost cancel. */
export function convertExactToDouble(exact: Exact): number {
  let sum = 0;
  let largestMagnitude = 0;
  for (const term of exact) {
    const termDouble = convertTermToDouble(term);
    sum += termDouble;
    largestMagnitude = Math.max(largestMagnitude, Math.abs(termDouble));
  }
  // Terms that overflow with opposite signs add up to NaN.
  const hasCancellation =
    Number.isNaN(sum) || Math.abs(sum) < largestMagnitude * CANCELLATION_RATIO;
  return hasCancellation ? convertRationalToDouble(approximateExact(exact)) : sum;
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

function convertTermToDouble({ coefficient, radicand, piPower }: ExactTerm): number {
  return convertRationalToDouble(coefficient) * Math.sqrt(Number(radicand)) * Math.PI ** piPower;
}

/** √radicand · π^piPower · `scale`, truncated. */
function scaleIrrationalPart({ radicand, piPower }: ExactTerm, scale: bigint): bigint {
  let scaled = computeIntegerRoot(radicand * scale * scale, 2);
  for (let power = 0; power < piPower; power += 1) scaled = (scaled * SCALED_PI) / PRECISE_SCALE;
  for (let power = 0; power > piPower; power -= 1) scaled = (scaled * PRECISE_SCALE) / SCALED_PI;
  return scaled;
}

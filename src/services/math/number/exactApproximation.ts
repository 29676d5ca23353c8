import type { Exact, ExactTerm } from './exact';
import { computeIntegerRoot } from './integerRoots';
import { convertRationalToDouble, createRational, getPowerOfTen, type Rational } from './rational';

const PRECISE_SCALE = getPowerOfTen(80);
const SCALED_PI =
  314159265358979323846264338327950288419716939937510582097494459230781640628620900n;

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

/** `exact` with each root and each π replaced by 80 decimal places. */
export function approximateExact(exact: Exact): Rational {
  let numerator = 0n;
  let denominator = 1n;
  for (const term of exact) {
    const { s: sign, n: termNumerator, d: termDenominator } = term.coefficient;
    const scaledTerm = sign * termNumerator * scaleIrrationalPart(term);
    numerator = numerator * termDenominator + scaledTerm * denominator;
    denominator *= termDenominator;
  }
  return createRational(numerator, denominator * PRECISE_SCALE);
}

function convertTermToDouble({ coefficient, radicand, piPower }: ExactTerm): number {
  return convertRationalToDouble(coefficient) * Math.sqrt(Number(radicand)) * Math.PI ** piPower;
}

/** √radicand · π^piPower · PRECISE_SCALE, truncated. */
function scaleIrrationalPart({ radicand, piPower }: ExactTerm): bigint {
  let scaled = computeIntegerRoot(radicand * PRECISE_SCALE * PRECISE_SCALE, 2);
  for (let power = 0; power < piPower; power += 1) scaled = (scaled * SCALED_PI) / PRECISE_SCALE;
  for (let power = 0; power > piPower; power -= 1) scaled = (scaled * PRECISE_SCALE) / SCALED_PI;
  return scaled;
}

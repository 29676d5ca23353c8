import { createRational, isSafeRational, type Rational } from './rational';

// fraction.js reduces every result by Euclid's algorithm, whose time grows with the square of the
// length. These operations use that their operands are reduced already.

export function negateRational({ s, n, d }: Rational): Rational {
  return createReduced(-s * n, d);
}

/** `rational` is not zero. */
export function invertRational(rational: Rational): Rational {
  return createReduced(rational.s * rational.d, rational.n);
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  if (isSafeRational(left) && isSafeRational(right)) return left.mul(right);
  if (left === right) return createReduced(left.n * left.n, left.d * left.d);
  const leftDivisor = computeGcd(left.n, right.d);
  const rightDivisor = computeGcd(right.n, left.d);
  return createReduced(
    left.s * right.s * (left.n / leftDivisor) * (right.n / rightDivisor),
    (left.d / rightDivisor) * (right.d / leftDivisor)
  );
}

export function addRationals(left: Rational, right: Rational): Rational {
  if (isSafeRational(left) && isSafeRational(right)) return left.add(right);
  const commonFactor = computeGcd(left.d, right.d);
  const leftMultiplier = right.d / commonFactor;
  const rightMultiplier = left.d / commonFactor;
  const numerator = left.s * left.n * leftMultiplier + right.s * right.n * rightMultiplier;
  const divisor = computeGcd(numerator < 0n ? -numerator : numerator, commonFactor);
  return createReduced(numerator / divisor, (left.d / divisor) * leftMultiplier);
}

/** Of two non-negative integers. */
export function computeGcd(left: bigint, right: bigint): bigint {
  return left === 1n || right === 1n ? 1n : createRational(left).gcd(right).n;
}

/** `denominator` is positive and coprime to `numerator`. */
function createReduced(numerator: bigint, denominator: bigint): Rational {
  const rational = createRational(numerator);
  rational.d = denominator;
  return rational;
}

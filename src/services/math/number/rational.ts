import Fraction from 'fraction.js';
import { createEstimate, type Estimate } from './estimate';

export type Rational = Fraction;

/** The magnitude n/d, which need not be in lowest terms. */
export type Ratio = Pick<Rational, 'n' | 'd'>;

const DECIMAL_PATTERN = /^-?(\d*)\.?(\d*)(?:e([-+]?\d+))?$/;

/** Significant bits that are enough to select the nearest double. */
const DOUBLE_CONVERSION_BITS = 96;

const MAX_SAFE_BIGINT = BigInt(Number.MAX_SAFE_INTEGER);

/** Takes only BigInts, because fraction.js approximates a `number` argument. */
export function createRational(numerator: bigint, denominator: bigint = 1n): Rational {
  return new Fraction(numerator, denominator);
}

/** `exponent` is not negative. Hermes takes 50 times as long for `10n ** exponent`. */
export function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/** Reads decimal text such as `-1.25` or `3e-7` exactly. The caller bounds the exponent. */
export function parseDecimal(text: string): Rational {
  const { n, d } = parseDecimalMagnitude(text);
  return createRational(text.startsWith('-') ? -n : n, d);
}

/** Like `parseDecimal`, without the sign and without the cost of reducing the result. */
export function parseDecimalMagnitude(text: string): Ratio {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) throw new Error(`Invalid decimal literal: text=${text}`);
  const [, integerDigits, fractionDigits, exponentText = '0'] = match;
  const significand = BigInt(`0${integerDigits}${fractionDigits}`);
  if (significand === 0n) return { n: 0n, d: 1n };
  return shiftDecimalPoint({ n: significand, d: 1n }, Number(exponentText) - fractionDigits.length);
}

/** Multiplies by 10^`exponent`. */
export function shiftDecimalPoint({ n, d }: Ratio, exponent: number): Ratio {
  const scale = getPowerOfTen(Math.abs(exponent));
  return exponent < 0 ? { n, d: d * scale } : { n: n * scale, d };
}

/** True if doubles hold the numerator and the denominator exactly. */
export function isSafeRational(rational: Rational): boolean {
  return rational.n <= MAX_SAFE_BIGINT && rational.d <= MAX_SAFE_BIGINT;
}

/** Unlike `Fraction.valueOf`, also correct when the numerator or denominator overflows a double. */
export function convertRationalToDouble(rational: Rational): number {
  const { s: sign, n: numerator, d: denominator } = rational;
  if (denominator === 1n || isSafeRational(rational)) {
    return Number(sign * numerator) / Number(denominator);
  }
  const exponent = countBits(numerator) - countBits(denominator) - DOUBLE_CONVERSION_BITS;
  const significand = (numerator << BigInt(-exponent)) / denominator;
  // The whole power of 2 can leave the range of a double although the result does not.
  const halfPower = 2 ** (exponent / 2);
  return Number(sign * significand) * halfPower * halfPower;
}

/** The length of a non-negative `integer`, rounded up to a multiple of 4. */
export function countBits(integer: bigint): number {
  return integer.toString(16).length * 4;
}

export function estimateRational(rational: Rational): Estimate {
  const double = convertRationalToDouble(rational);
  const isHeldExactly = rational.d === 1n && Number.isSafeInteger(double);
  return isHeldExactly ? { double, residual: 0, error: 0 } : createEstimate(double);
}

/** The number of decimal places that hold `rational` exactly, or null if its expansion repeats. */
export function countDecimalPlaces(rational: Rational): number | null {
  let remainder = rational.d;
  let twoCount = 0;
  let fiveCount = 0;
  for (; remainder % 2n === 0n; remainder /= 2n) twoCount += 1;
  for (; remainder % 5n === 0n; remainder /= 5n) fiveCount += 1;
  return remainder === 1n ? Math.max(twoCount, fiveCount) : null;
}

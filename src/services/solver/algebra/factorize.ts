import bigInt, { type BigInteger } from 'big-integer';
import type { PrimePower } from '../core';

/** Trial division finds the primes below this bound. */
const TRIAL_DIVISION_BOUND = 1000;

/** Keeps 4kn exact as a double for n up to 10¹². */
const MAX_MULTIPLIER = 2000;

/** The ascending prime powers of an integer from 1 to 10¹². 1 has none. */
export function factorizeInteger(integer: number): PrimePower[] {
  const primes: number[] = [];
  let remainder = integer;
  for (let divisor = 2; divisor < TRIAL_DIVISION_BOUND && divisor <= remainder; divisor += 1) {
    for (; remainder % divisor === 0; remainder /= divisor) primes.push(divisor);
  }
  primes.push(...findLargePrimes(bigInt(remainder)).sort((left, right) => left - right));
  return [...new Set(primes)].map((prime) => [
    prime,
    primes.filter((other) => other === prime).length,
  ]);
}

/** `integer` has no prime factor below TRIAL_DIVISION_BOUND. */
function findLargePrimes(integer: BigInteger): number[] {
  if (integer.isUnit()) return [];
  if (integer.lesser(TRIAL_DIVISION_BOUND ** 2) || integer.isPrime()) return [integer.toJSNumber()];
  const divisor = findDivisor(integer);
  return [...findLargePrimes(divisor), ...findLargePrimes(integer.divide(divisor))];
}

/**
 * Lehman's method: if a² − 4kn is a square b², then a + b shares a proper divisor with n. Where no
 * such a lies just above √(4kn), n has a divisor below √(n / MAX_MULTIPLIER).
 */
function findDivisor(composite: BigInteger): BigInteger {
  const integer = composite.toJSNumber();
  for (let multiplier = 1; multiplier <= MAX_MULTIPLIER; multiplier += 1) {
    const product = 4 * multiplier * integer;
    const lastRoot = Math.sqrt(product) + Math.sqrt(integer / multiplier) / (4 * MAX_MULTIPLIER);
    for (let root = Math.ceil(Math.sqrt(product)); root <= lastRoot; root += 1) {
      const offset = Math.sqrt(root * root - product);
      if (Number.isInteger(offset)) return bigInt.gcd(root + offset, composite);
    }
  }
  let divisor = TRIAL_DIVISION_BOUND + 1;
  while (integer % divisor !== 0) divisor += 2;
  return bigInt(divisor);
}

import bigInt, { type BigInteger } from 'big-integer';
import type { PrimePower } from '../core';

/** Trial division finds the primes below this bound, and Pollard's rho finds the larger ones. */
const TRIAL_DIVISION_BOUND = 1000;

/** How many differences are multiplied together before one gcd is taken. */
const GCD_BATCH_SIZE = 512;

/** The ascending prime powers of a positive safe integer. 1 has none. */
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
  let divisor = integer;
  for (let increment = bigInt.one; divisor.equals(integer); increment = increment.next()) {
    divisor = runPollardRho(integer, increment);
  }
  return [...findLargePrimes(divisor), ...findLargePrimes(integer.divide(divisor))];
}

/**
 * Brent's variant of Pollard's rho over x² + `increment`. Returns a divisor above 1, which is
 * `composite` itself when this increment fails.
 */
function runPollardRho(composite: BigInteger, increment: BigInteger): BigInteger {
  let current = bigInt(2);
  for (let cycleLength = 1; ; cycleLength *= 2) {
    const checkpoint = current;
    let product = bigInt.one;
    for (let index = 1; index <= cycleLength; index += 1) {
      current = current.square().add(increment).mod(composite);
      const nextProduct = product.multiply(current.subtract(checkpoint)).mod(composite);
      if (nextProduct.isZero()) return findSharedDivisor(product, composite) ?? composite;
      product = nextProduct;
      const divisor = index % GCD_BATCH_SIZE === 0 ? findSharedDivisor(product, composite) : null;
      if (divisor) return divisor;
    }
  }
}

function findSharedDivisor(left: BigInteger, right: BigInteger): BigInteger | null {
  const divisor = bigInt.gcd(left, right);
  return divisor.isUnit() ? null : divisor;
}

import bigInt from 'big-integer';
import fc from 'fast-check';

/** A prime just below 10¹², the worst case of trial division. */
export const LARGE_PRIME = generatePrimeBelow(1e12);

/** A product of two primes just below 10⁶, the worst case of Pollard's rho. */
export const LARGE_SEMIPRIME = fc
  .tuple(generatePrimeBelow(1e6), generatePrimeBelow(1e6))
  .map(([left, right]) => left * right);

export const LARGE_INTEGER = fc.oneof(
  LARGE_PRIME,
  LARGE_SEMIPRIME,
  fc.integer({ min: 1e11, max: 1e12 })
);

function generatePrimeBelow(limit: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: limit - limit / 100, max: limit })
    .filter((candidate) => bigInt(candidate).isPrime());
}

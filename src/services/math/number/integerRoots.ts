import { countBits } from './rational';

/** Trial division up to the cube root of this bound decides square-freeness quickly. */
const MAX_FACTORED_RADICAND = 10n ** 12n;

/** The floor of the `degree`-th root of a non-negative integer, by Newton's method. */
export function computeIntegerRoot(radicand: bigint, degree: number): bigint {
  if (radicand < 2n) return radicand;
  const bitCount = countBits(radicand);
  if (degree > bitCount) return 1n;
  const exponent = BigInt(degree);
  let estimate = 1n << BigInt(Math.ceil(bitCount / degree));
  for (;;) {
    const next = ((exponent - 1n) * estimate + radicand / estimate ** (exponent - 1n)) / exponent;
    if (next >= estimate) return estimate;
    estimate = next;
  }
}

/** The `degree`-th root of `radicand` if it is an integer, otherwise null. */
export function findPerfectRoot(radicand: bigint, degree: number): bigint | null {
  const root = computeIntegerRoot(radicand, degree);
  const power = root < 2n ? root : root ** BigInt(degree);
  return power === radicand ? root : null;
}

/** √n = outside · √inside, with `inside` square-free. */
interface SquareSplit {
  readonly outside: bigint;
  readonly inside: bigint;
}

/** Extracts the largest square factor of a positive integer. Null if it is too large to factor. */
export function splitSquareFactor(radicand: bigint): SquareSplit | null {
  if (radicand <= MAX_FACTORED_RADICAND) return splitByTrialDivision(Number(radicand));
  const root = findPerfectRoot(radicand, 2);
  if (root !== null) return { outside: root, inside: 1n };

  // Decimal input makes radicands large through powers of 2 and 5 alone.
  let outside = 1n;
  let remainder = radicand;
  for (const prime of [2n, 3n, 5n, 7n]) {
    for (; remainder % (prime * prime) === 0n; remainder /= prime * prime) outside *= prime;
  }
  if (remainder > MAX_FACTORED_RADICAND) return null;
  const split = splitByTrialDivision(Number(remainder));
  return { outside: outside * split.outside, inside: split.inside };
}

function splitByTrialDivision(radicand: number): SquareSplit {
  let outside = 1;
  let inside = 1;
  let remainder = radicand;
  for (let divisor = 2; divisor * divisor * divisor <= remainder; divisor += divisor > 2 ? 2 : 1) {
    if (remainder % divisor !== 0) continue;
    const square = divisor * divisor;
    for (; remainder % square === 0; remainder /= square) outside *= divisor;
    if (remainder % divisor === 0) {
      inside *= divisor;
      remainder /= divisor;
    }
  }
  // The remainder has at most two prime factors, so it is a square or square-free.
  const root = Math.sqrt(remainder);
  return Number.isInteger(root)
    ? { outside: BigInt(outside * root), inside: BigInt(inside) }
    : { outside: BigInt(outside), inside: BigInt(inside * remainder) };
}

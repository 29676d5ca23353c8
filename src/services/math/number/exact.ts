import { createRational, type Rational } from './rational';
import {
  addRationals,
  computeGcd,
  invertRational,
  multiplyRationals,
  negateRational,
} from './rationalArithmetic';

/** coefficient · √radicand · π^piPower, with a square-free radicand and a non-zero coefficient. */
export interface ExactTerm {
  readonly coefficient: Rational;
  readonly radicand: bigint;
  readonly piPower: number;
}

/** A sum of unlike terms, ascending by `piPower` and then by `radicand`. Zero has no terms. */
export type Exact = readonly ExactTerm[];

/** Enough for two different roots and their product. Longer sums are slow and help no reader. */
const MAX_TERM_COUNT = 4;
const MAX_PI_POWER = 8;
const MAX_RADICAND = 10n ** 24n;

/** Large enough for every decimal that a double holds. */
export const MAX_COEFFICIENT_DIGITS = 400;
const MAX_COEFFICIENT = 10n ** BigInt(MAX_COEFFICIENT_DIGITS);

const RATIONAL_ZERO = createRational(0n);

export function createExact(
  coefficient: Rational,
  radicand: bigint = 1n,
  piPower: number = 0
): Exact {
  return coefficient.n === 0n ? [] : [{ coefficient, radicand, piPower }];
}

export const EXACT_ONE: Exact = createExact(createRational(1n));

/** The rational that `exact` equals, or null if it contains a root or π. */
export function convertExactToRational(exact: Exact): Rational | null {
  if (exact.length === 0) return RATIONAL_ZERO;
  const term = exact[0];
  return exact.length === 1 && term.radicand === 1n && term.piPower === 0 ? term.coefficient : null;
}

export function isWithinSizeCap(exact: Exact): boolean {
  return (
    exact.length <= MAX_TERM_COUNT &&
    exact.every(
      ({ coefficient, radicand, piPower }) =>
        coefficient.n < MAX_COEFFICIENT &&
        coefficient.d < MAX_COEFFICIENT &&
        radicand < MAX_RADICAND &&
        Math.abs(piPower) <= MAX_PI_POWER
    )
  );
}

export function negateExact(exact: Exact): Exact {
  return exact.map(negateExactTerm);
}

export function addExact(left: Exact, right: Exact): Exact {
  return collectExactTerms(left.concat(right));
}

export function multiplyExact(left: Exact, right: Exact): Exact {
  const products: ExactTerm[] = [];
  for (const leftTerm of left) {
    for (const rightTerm of right) products.push(multiplyExactTerms(leftTerm, rightTerm));
  }
  return collectExactTerms(products);
}

/** Null if the quotient is not a sum of terms, as for 1/(1 + π). `divisor` must not be zero. */
export function divideExact(dividend: Exact, divisor: Exact): Exact | null {
  if (divisor.length === 1) return multiplyExact(dividend, [invertTerm(divisor[0])]);
  if (divisor.some((term) => term.piPower !== divisor[0].piPower)) {
    return findSingleTermQuotient(dividend, divisor);
  }
  if (!isWithinSizeCap(divisor) || !isWithinSizeCap(dividend)) return null;
  const conjugate = findConjugate(divisor);
  return divideExact(multiplyExact(dividend, conjugate), multiplyExact(divisor, conjugate));
}

/** Null if the power passes the size cap. `exponent` is a non-negative integer. */
export function raiseExact(base: Exact, exponent: number): Exact | null {
  if (exponent === 0) return EXACT_ONE;
  if (exponent === 1) return base;
  const half = raiseExact(base, Math.floor(exponent / 2));
  if (half === null) return null;
  const square = multiplyExact(half, half);
  const power = exponent % 2 === 0 ? square : multiplyExact(square, base);
  return isWithinSizeCap(power) ? power : null;
}

/** A factor that removes at least one root from `exact`, which must contain a root. */
export function findConjugate(exact: Exact): Exact {
  // The pivot either divides each radicand or is coprime to it.
  let pivot = exact[exact.length - 1].radicand;
  for (const { radicand } of exact) {
    const commonFactor = computeGcd(pivot, radicand);
    if (commonFactor > 1n) pivot = commonFactor;
  }
  return exact.map((term) => (term.radicand % pivot === 0n ? negateExactTerm(term) : term));
}

function findSingleTermQuotient(dividend: Exact, divisor: Exact): Exact | null {
  if (dividend.length === 0) return dividend;
  const quotient = [multiplyExactTerms(dividend[0], invertTerm(divisor[0]))];
  const remainder = addExact(dividend, negateExact(multiplyExact(quotient, divisor)));
  return remainder.length === 0 ? quotient : null;
}

function scaleRational(rational: Rational, factor: bigint): Rational {
  return factor === 1n ? rational : multiplyRationals(rational, createRational(factor));
}

function negateExactTerm({ coefficient, radicand, piPower }: ExactTerm): ExactTerm {
  return { coefficient: negateRational(coefficient), radicand, piPower };
}

function multiplyExactTerms(left: ExactTerm, right: ExactTerm): ExactTerm {
  const commonFactor = computeGcd(left.radicand, right.radicand);
  const product = multiplyRationals(left.coefficient, right.coefficient);
  return {
    coefficient: scaleRational(product, commonFactor),
    radicand: (left.radicand / commonFactor) * (right.radicand / commonFactor),
    piPower: left.piPower + right.piPower,
  };
}

function invertTerm({ coefficient, radicand, piPower }: ExactTerm): ExactTerm {
  const divisor = scaleRational(coefficient, radicand);
  return { coefficient: invertRational(divisor), radicand, piPower: 0 - piPower };
}

function compareTermOrder(left: ExactTerm, right: ExactTerm): number {
  if (left.piPower !== right.piPower) return left.piPower - right.piPower;
  if (left.radicand === right.radicand) return 0;
  return left.radicand < right.radicand ? -1 : 1;
}

function collectExactTerms(terms: ExactTerm[]): Exact {
  if (terms.length < 2) return terms;
  const collected: ExactTerm[] = [];
  for (const term of terms.sort(compareTermOrder)) {
    const previous = collected.length > 0 ? collected[collected.length - 1] : null;
    if (previous === null || compareTermOrder(previous, term) !== 0) {
      collected.push(term);
      continue;
    }
    collected.pop();
    const coefficient = addRationals(previous.coefficient, term.coefficient);
    if (coefficient.n !== 0n) {
      collected.push({ coefficient, radicand: term.radicand, piPower: term.piPower });
    }
  }
  return collected;
}

import {
  addExact,
  convertExactToRational,
  createExact,
  MAX_COEFFICIENT_DIGITS,
  multiplyExact,
  negateExact,
  type Exact,
  type ExactTerm,
} from './exact';
import { findPerfectRoot, splitSquareFactor } from './integerRoots';
import { createRational, type Rational } from './rational';

/** The `degree`-th root of a non-negative `exact`, or null if it has no exact form. */
export function findExactRoot(exact: Exact, degree: number): Exact | null {
  if (exact.length === 0 || degree === 1) return exact;
  if (degree % 2 === 1) return exact.length === 1 ? findOddRoot(exact[0], degree) : null;
  const squareRoot = findSquareRoot(exact);
  return squareRoot && findExactRoot(squareRoot, degree / 2);
}

function findSquareRoot(exact: Exact): Exact | null {
  const { coefficient, radicand, piPower } = exact[0];
  const hasEvenPiPower = piPower % 2 === 0 && exact.every((term) => term.piPower === piPower);
  if (exact.length > 2 || radicand !== 1n || !hasEvenPiPower) return null;
  const root =
    exact.length === 1 ? findRationalSquareRoot(coefficient) : denestRoot(coefficient, exact[1]);
  return root && multiplyExact(root, createExact(createRational(1n), 1n, piPower / 2));
}

function findRationalSquareRoot(rational: Rational): Exact | null {
  if (rational.s < 0n) return null;
  const top = splitSquareFactor(rational.n);
  const bottom = splitSquareFactor(rational.d);
  if (top === null || bottom === null) return null;
  const coefficient = createRational(top.outside, bottom.outside * bottom.inside);
  return createExact(coefficient, top.inside * bottom.inside);
}

/** √(a ± b√n) = √((a + d)/2) ± √((a − d)/2), if d = √(a² − b²n) is rational. */
function denestRoot(rationalPart: Rational, { coefficient, radicand }: ExactTerm): Exact | null {
  const norm = rationalPart.mul(rationalPart).sub(coefficient.mul(coefficient).mul(radicand));
  const normRoot = findRationalSquareRoot(norm);
  const offset = normRoot && convertExactToRational(normRoot);
  if (offset === null) return null;
  const larger = findRationalSquareRoot(rationalPart.add(offset).div(2n));
  const smaller = findRationalSquareRoot(rationalPart.sub(offset).div(2n));
  if (larger === null || smaller === null) return null;
  return addExact(larger, coefficient.s < 0n ? negateExact(smaller) : smaller);
}

/** Inverts (c√n)^degree = c^degree · n^((degree − 1)/2) · √n. */
function findOddRoot({ coefficient, radicand, piPower }: ExactTerm, degree: number): Exact | null {
  // A longer power cannot give a coefficient within the size cap, and Hermes limits a BigInt's size.
  const powerDigitCount = (Math.log10(Number(radicand)) * (degree - 1)) / 2;
  if (piPower % degree !== 0 || powerDigitCount > 2 * MAX_COEFFICIENT_DIGITS) return null;
  const power = radicand > 1n ? coefficient.div(radicand ** BigInt((degree - 1) / 2)) : coefficient;
  const numerator = findPerfectRoot(power.n, degree);
  const denominator = findPerfectRoot(power.d, degree);
  if (numerator === null || denominator === null) return null;
  return createExact(createRational(numerator, denominator), radicand, piPower / degree);
}

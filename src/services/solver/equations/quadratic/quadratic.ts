import { compute, computeRoot, getSign, isZero, type Value } from '@/services/math';
import {
  createPolynomial,
  getDegree,
  listCoefficients,
  type Polynomial,
} from '@/services/math/polynomial';
import type { Point } from '../shared/axes';
import type { SignChart } from '../shared/signChart';

/** ax² + bx + c in the letter `unknown`, with a ≠ 0. */
export interface Quadratic {
  readonly a: Value;
  readonly b: Value;
  readonly c: Value;
  readonly discriminant: Value;
  readonly unknown: string;
}

export function createQuadratic(polynomial: Polynomial, unknown: string): Quadratic {
  const [a, b, c] = listCoefficients(polynomial, unknown);
  return { a, b, c, discriminant: compute`${b} ${b} - 4 ${a} ${c}`, unknown };
}

export function convertQuadraticToTerms({ a, b, c, unknown }: Quadratic): Polynomial {
  return createPolynomial(unknown, [a, b, c]);
}

export function computeVertex({ a, b, discriminant }: Quadratic): Point {
  return [compute`-${b} / (2 ${a})`, compute`-${discriminant} / (4 ${a})`];
}

/** For a Δ that is 0 only within its error. √Δ widens the error bound to cover two close roots. */
export function estimateDoubleRoot({ a, b, discriminant }: Quadratic): Value {
  return compute`(sqrt(${discriminant}) - ${b}) / (2 ${a})`;
}

/** The mx + n with m > 0 whose square is `polynomial`, or null. */
export function findSquareBase(polynomial: Polynomial, letter: string): Polynomial | null {
  if (getDegree(polynomial) !== 2) return null;
  const { a, b, discriminant } = createQuadratic(polynomial, letter);
  if (!isZero(discriminant) || getSign(a) < 0) return null;
  return createPolynomial(letter, [computeRoot(a), compute`${b} / (2 sqrt(${a}))`]);
}

/** `roots` has a double root once, and the result has it twice. */
export function repeatDoubleRoot(roots: readonly Value[]): readonly Value[] {
  return roots.length === 1 ? [roots[0], roots[0]] : roots;
}

export function createQuadraticChart({ a }: Quadratic, roots: readonly Value[]): SignChart {
  return { leadingCoefficient: a, roots: repeatDoubleRoot(roots) };
}

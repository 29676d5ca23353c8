import { compute, createSymbol, substituteSymbols, type Expr, type Value } from '@/services/math';
import { createPolynomial, listCoefficients, type Polynomial } from '@/services/math/polynomial';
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

/** `roots` has a double root once. */
export function createQuadraticChart({ a }: Quadratic, roots: readonly Value[]): SignChart {
  return { leadingCoefficient: a, roots: roots.length === 1 ? [roots[0], roots[0]] : roots };
}

/** Writes the coefficients in a formula as A, B and C if one of `letters` is a, b or c. */
export function renameCoefficients(expr: Expr, letters: string): Expr {
  if (!/[abc]/.test(letters)) return expr;
  return substituteSymbols(expr, {
    a: createSymbol('A'),
    b: createSymbol('B'),
    c: createSymbol('C'),
  });
}

import {
  compute,
  computeRoot,
  createQuotient,
  createRelation,
  createSum,
  createValue,
  formula,
  getInteger,
  getSign,
  type Expr,
  type Value,
} from '@/services/math';
import {
  convertTermsToExpr,
  createPolynomial,
  expandDifference,
  findWholeNumberScale,
  getCoefficient,
  getDegree,
  listCoefficients,
  negateTerms,
  scaleTerms,
  type Polynomial,
} from '@/services/math/polynomial';
import { findSquareBase } from '../quadratic/quadratic';
import { createSignChart, divideOutRoot } from '../shared/polynomialRoots';
import { createRootSymbol } from '../shared/roots';

/** `numerator / denominator` without common linear factors, and with the simplest coefficients. */
export function createReducedQuotient(
  numerator: Polynomial,
  denominator: Polynomial,
  parameter: string
): Expr {
  if (numerator.length === 0) return convertTermsToExpr(numerator);
  let parts: (readonly Value[])[] = [denominator, numerator].map((part) =>
    listCoefficients(part, parameter)
  );
  for (const root of createSignChart(denominator, parameter).roots) {
    const quotients = parts.map((part) => divideOutRoot(part, root));
    if (quotients.every((quotient) => quotient !== null)) parts = quotients;
  }
  const scale = findWholeNumberScale(parts.flat());
  const [bottom, top] = parts.map((part) => scaleTerms(createPolynomial(parameter, part), scale));
  return createFraction(convertTermsToExpr(top), bottom);
}

/** Both roots of ax² + bx + c = 0 in terms of the parameter. */
export function createRootFormulas(
  a: Polynomial,
  b: Polynomial,
  discriminant: Polynomial,
  parameter: string
): Expr[] {
  const doubledA = scaleTerms(a, createValue(2));
  const squareRoot = findPolynomialSquareRoot(discriminant, parameter);
  if (squareRoot !== null) {
    return [negateTerms(squareRoot), squareRoot].map((signedRoot, index) => {
      const root = createReducedQuotient(expandDifference(signedRoot, b), doubledA, parameter);
      return createRelation(createRootSymbol('x', index, 2), '=', root);
    });
  }
  const halvedB = scaleTerms(b, compute`1 / 2`);
  const quarteredDiscriminant = scaleTerms(discriminant, compute`1 / 4`);
  const canCancelTwo = [...halvedB, ...quarteredDiscriminant].every(
    (term) => getInteger(term.coefficient) !== null
  );
  return [
    canCancelTwo
      ? createPlusMinusFormula(halvedB, quarteredDiscriminant, a)
      : createPlusMinusFormula(b, discriminant, doubledA),
  ];
}

/** x = (−b ± √radicand) / denominator. */
function createPlusMinusFormula(
  b: Polynomial,
  radicand: Polynomial,
  denominator: Polynomial
): Expr {
  if (getSign(denominator[0].coefficient) < 0) {
    return createPlusMinusFormula(negateTerms(b), radicand, negateTerms(denominator));
  }
  const root = formula`± sqrt(${convertTermsToExpr(radicand)})`;
  const numerator = b.length === 0 ? root : createSum([convertTermsToExpr(negateTerms(b)), root]);
  return formula`x = ${createFraction(numerator, denominator)}`;
}

/** Leaves out a denominator of 1. */
export function createFraction(numerator: Expr, denominator: Polynomial): Expr {
  return isOne(denominator)
    ? numerator
    : createQuotient(numerator, convertTermsToExpr(denominator));
}

export function isOne(polynomial: Polynomial): boolean {
  return getDegree(polynomial) === 0 && getInteger(getCoefficient(polynomial, '')) === 1n;
}

/** A polynomial of at most first degree whose square is `polynomial`, or null. */
function findPolynomialSquareRoot(polynomial: Polynomial, parameter: string): Polynomial | null {
  if (getDegree(polynomial) > 0) return findSquareBase(polynomial, parameter);
  const [constant] = listCoefficients(polynomial, parameter);
  return getSign(constant) < 0 ? null : createPolynomial(parameter, [computeRoot(constant)]);
}

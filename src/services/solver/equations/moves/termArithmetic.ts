import {
  convertRationalToDouble,
  createMessage,
  getChildren,
  type Expr,
  type RelationExpr,
  type Value,
} from '@/services/math';
import { convertExprToTerms, expandDifference, type Sum } from '@/services/math/polynomial';
import { convertRelationToExpr, splitRelation, type Relation } from './relation';
import { appendMove, createRewriting, type Rewriting } from './rewriting';

/** Represents a minus sign in a list of numerals. */
const MINUS_SIGN = -1;

/**
 * Converts `expr` to terms. That takes a step if it works out arithmetic (2·3x to 6x), and none if
 * it changes only the spelling (x/2 to ½x). Throws like `convertExprToTerms`.
 */
export function startRewriting(expr: RelationExpr): Rewriting {
  const relation = { sides: expr.operands.map(convertExprToTerms), operators: expr.operators };
  if (relation.sides.some(hasInexactCoefficient)) validateCancellationAcrossSides(relation);
  const rewriting = createRewriting(relation);
  if (haveSameNumerals(expr, convertRelationToExpr(relation))) return rewriting;
  return appendMove(rewriting, createMessage('equations.move.simplifyTerms'), relation);
}

function hasInexactCoefficient(terms: Sum): boolean {
  return terms.some(
    ({ coefficient, brackets }) =>
      coefficient.exact === null || brackets.some((bracket) => hasInexactCoefficient(bracket.terms))
  );
}

/**
 * A move weighs a cancelled term only against its own side. Subtracting the sides throws MathError
 * if its error also matters beside a term of the other side.
 */
function validateCancellationAcrossSides(relation: Relation): void {
  splitRelation(relation).forEach(({ sides }) => expandDifference(sides[0], sides[1]));
}

/** True if both have the same numerals, in any order. */
function haveSameNumerals(first: Expr, second: Expr): boolean {
  const unmatched = listNumerals(first);
  for (const numeral of listNumerals(second)) {
    const index = unmatched.indexOf(numeral);
    if (index < 0) return false;
    unmatched.splice(index, 1);
  }
  return unmatched.length === 0;
}

/** The written numbers and minus signs, except each 1, which may be written or left out. */
function listNumerals(expr: Expr): number[] {
  const numerals: number[] = [];
  const visitNode = (node: Expr): void => {
    const { kind } = node;
    if (kind === 'negation') numerals.push(MINUS_SIGN);
    if (kind === 'number') appendNumerals(numerals, node.value);
    else if (kind !== 'symbol') getChildren(node).forEach(visitNode);
  };
  visitNode(expr);
  return numerals.filter((numeral) => numeral !== 1);
}

function appendNumerals(numerals: number[], { exact, double, style }: Value): void {
  if (exact === null || Number.isInteger(double)) {
    numerals.push(Math.sign(double), Math.abs(double));
    return;
  }
  for (const { coefficient, radicand } of exact) {
    if (coefficient.s < 0n) numerals.push(MINUS_SIGN);
    if (style === 'decimal')
      numerals.push(Math.abs(convertRationalToDouble(coefficient)), Number(radicand));
    else numerals.push(Number(coefficient.n), Number(coefficient.d), Number(radicand));
  }
}

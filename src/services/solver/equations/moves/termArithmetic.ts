import {
  createMessage,
  getChildren,
  type Expr,
  type RelationExpr,
  type Value,
} from '@/services/math';
import { convertExprToTerms } from '@/services/math/polynomial';
import { appendMove, convertRelationToExpr, createRewriting, type Rewriting } from './rewriting';

/** Represents a minus sign in a list of numerals. */
const MINUS_SIGN = -1;

/**
 * Converts `expr` to terms. That takes a step if it works out arithmetic (2·3x to 6x), and none if
 * it changes only the spelling (x/2 to ½x). Throws like `convertExprToTerms`.
 */
export function startRewriting(expr: RelationExpr): Rewriting {
  const relation = { sides: expr.operands.map(convertExprToTerms), operators: expr.operators };
  const rewriting = createRewriting(relation);
  if (serializeNumerals(expr) === serializeNumerals(convertRelationToExpr(relation)))
    return rewriting;
  return appendMove(rewriting, createMessage('equations.move.simplifyTerms'), relation);
}

/** The written numbers and minus signs, in no particular order. A 1 may be written or left out. */
function serializeNumerals(expr: Expr): string {
  const numerals: number[] = [];
  const visitNode = (node: Expr): void => {
    if (node.kind === 'negation') numerals.push(MINUS_SIGN);
    if (node.kind === 'number') appendNumerals(numerals, node.value);
    else getChildren(node).forEach(visitNode);
  };
  visitNode(expr);
  return numerals
    .filter((numeral) => numeral !== 1)
    .sort((left, right) => left - right)
    .join();
}

function appendNumerals(numerals: number[], { exact, double, style }: Value): void {
  if (exact === null || exact.length === 0) numerals.push(Math.abs(double), Math.sign(double));
  for (const { coefficient, radicand } of exact ?? []) {
    const [numerator, denominator] = [Number(coefficient.n), Number(coefficient.d)];
    if (coefficient.s < 0n) numerals.push(MINUS_SIGN);
    if (style === 'decimal') numerals.push(numerator / denominator, Number(radicand));
    else numerals.push(numerator, denominator, Number(radicand));
  }
}

import { collectSymbolNames, getChildren, isZero, type Expr } from '@/services/math';

// These predicates look at how an equation was typed, so that no step rewrites it to the form it has.

/** y = mx + b, or x = c. */
export function isInSlopeForm(equation: Expr): boolean {
  const [left] = getChildren(equation);
  const hasSlopeFormTerms = /^(y=(x|x#|#x|#)|x=#)$/.test(getTermPattern(equation));
  return left.kind === 'symbol' && hasSlopeFormTerms && !hasBracket(equation);
}

/** Ax + By + C = 0, with the terms in this order. */
export function isInGeneralForm(equation: Expr): boolean {
  const [, right] = getChildren(equation);
  const equalsZero = right.kind === 'number' && isZero(right.value);
  return equalsZero && /^x?y?#?=/.test(getTermPattern(equation)) && !hasBracket(equation);
}

/** (x − a)² + (y − b)² = r², in either order. */
export function isInStandardForm(equation: Expr): boolean {
  const [left] = getChildren(equation);
  const areSquares = getTerms(left).every((term) => term.kind === 'power');
  return areSquares && /^(xy|yx)=#$/.test(getTermPattern(equation));
}

/** x² + Dx + y² + Ey = −F. */
export function isInGroupedForm(equation: Expr): boolean {
  return /^xx?yy?=#$/.test(getTermPattern(equation)) && !hasBracket(equation);
}

/** True if a term of `equation` contains a sum, which has to be multiplied out. */
export function hasBracket(equation: Expr): boolean {
  return getChildren(equation).flatMap(getTerms).some(containsSum);
}

/** The letters of each term, with # for a number: 2x − y = 5 gives "xy=#". */
function getTermPattern(equation: Expr): string {
  const getLetters = (term: Expr): string => collectSymbolNames(term).join('').toLowerCase() || '#';
  return getChildren(equation)
    .map((side) => getTerms(side).map(getLetters).join(''))
    .join('=');
}

function getTerms(side: Expr): readonly Expr[] {
  return side.kind === 'sum' ? side.terms : [side];
}

function containsSum(expr: Expr): boolean {
  return expr.kind === 'sum' || getChildren(expr).some(containsSum);
}

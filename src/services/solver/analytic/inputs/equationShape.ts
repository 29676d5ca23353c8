import { getChildren, isZero, type Expr, type Value } from '@/services/math';

/** True if `equation` is a collected sum equal to 0, whose terms have the given `coefficients`. */
export function isInGeneralForm(equation: Expr, coefficients: readonly Value[]): boolean {
  const [left, right] = getChildren(equation);
  return (
    right.kind === 'number' && isZero(right.value) && isCollected(left, countNonZero(coefficients))
  );
}

/** True if `side` has no bracket to multiply out and at most `termCount` terms. */
export function isCollected(side: Expr, termCount: number): boolean {
  if (side.kind !== 'sum') return !containsSum(side);
  return side.terms.length <= termCount && !side.terms.some(containsSum);
}

export function countNonZero(values: readonly Value[]): number {
  return values.filter((value) => !isZero(value)).length;
}

function containsSum(expr: Expr): boolean {
  return expr.kind === 'sum' || getChildren(expr).some(containsSum);
}

import { createNumber } from '../expression/builders';
import { evaluateExpr } from '../expression/evaluate';
import { mapChildren } from '../expression/traversal';
import type { Expr } from '../expression/types';
import { validateNoUnderflow, type Value } from '../number/value';

/** As `evaluateExpr`, except that a power such as 10^−500 throws MathError instead of giving 0. */
export function evaluateTypedExpr(expr: Expr): Value {
  if (expr.kind === 'number') return expr.value;
  const value = evaluateExpr(mapChildren(expr, (child) => createNumber(evaluateTypedExpr(child))));
  if (expr.kind === 'power' && value.exact === null) validateNoUnderflow(value.double);
  return value;
}

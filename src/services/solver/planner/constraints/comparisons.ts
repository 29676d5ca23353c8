import { compareValues, evaluateExpr, satisfiesOperator, type Sign } from '@/services/math';
import type { Comparison, Relation } from '../model/model';
import { createScope } from '../state/scope';
import { getKnown, type Known, type State } from '../state/state';

/** False while the condition of `relation` is undecided, as the equality of rounded sides is. */
export function isActive(state: State, { condition }: Relation): boolean {
  if (condition === null) return true;
  if (!areAllKnown(state, condition)) return false;
  const equatesQuantities = condition.expr.operators[0] === '=' && condition.symbols.length > 1;
  if (equatesQuantities && hasRoundedOperand(state, condition)) return false;
  return isSatisfied(state, condition);
}

export function areAllKnown({ knowns }: State, { symbols }: Comparison): boolean {
  return symbols.every((symbol) => knowns.has(symbol));
}

export function isSatisfied(state: State, comparison: Comparison): boolean {
  return satisfiesOperator(compareSides(state, comparison), comparison.expr.operators[0]);
}

export function compareSides(state: State, comparison: Comparison): Sign {
  const { values } = createScope(state, comparison);
  const [left, right] = comparison.expr.operands.map((side) =>
    evaluateExpr(side, values, state.model.angleUnit)
  );
  return compareValues(left, right);
}

export function hasRoundedOperand(state: State, { symbols }: Comparison): boolean {
  return symbols.some((symbol) => isRounded(getKnown(state, symbol)));
}

export function isRounded({ value, move }: Known): boolean {
  return move !== null && value.exact === null;
}

import { containsSymbol } from '../algebra/searchExpr';
import type { Relation } from '../model/model';
import type { Given } from '../state/givens';
import { hasApproximatedPi } from '../state/scope';
import type { State } from '../state/state';

/** Whether `state.pi` entered a length, an area or a volume of the solution `state`. */
export function isPiUsed(state: State, givens: readonly Given[]): boolean {
  const hasPi = ({ expr, symbols, hasAngleFactor }: Relation): boolean =>
    containsSymbol(expr, 'pi') ||
    (hasAngleFactor && symbols.some((symbol) => hasApproximatedPi(state, symbol)));
  return (
    givens.some(
      ({ quantity, typed }) => quantity.dimension > 0 && containsSymbol(typed.expr, 'pi')
    ) || [...state.knowns.values()].some(({ move }) => move?.relations.some(hasPi))
  );
}

import {
  createNumber,
  createSymbol,
  createWeightedTerm,
  divideValues,
  evaluateExpr,
  PI,
  setNumberStyle,
  substituteSymbols,
  type Expr,
  type Value,
} from '@/services/math';
import { isAngle } from '../model/model';
import { displayValue } from './display';
import type { State } from './state';

/** The known values of some relations, by symbol, in the forms that evaluation and display need. */
export interface Scope {
  readonly values: Record<string, Value>;
  readonly substitutions: Record<string, Expr>;
}

export function createScope(
  state: State,
  { symbols, hasAngleFactor }: { symbols: readonly string[]; hasAngleFactor?: boolean }
): Scope {
  const { model, pi, knowns } = state;
  const scope: Scope = {
    values: { pi },
    substitutions: pi === PI ? {} : { pi: createNumber(pi) },
  };
  for (const symbol of symbols) {
    const known = knowns.get(symbol);
    if (!known) continue;
    const display =
      hasAngleFactor && hasApproximatedPi(state, symbol)
        ? replacePi(known.value, pi)
        : displayValue(known.value, model.quantities[symbol], model);
    const value = display.kind === 'number' ? display.value : evaluateExpr(display);
    scope.values[symbol] = value;
    scope.substitutions[symbol] = display;
  }
  return scope;
}

/** True for an angle such as π/3, whose π is approximated where it is a factor of a length. */
export function hasApproximatedPi({ model, pi, knowns }: State, symbol: string): boolean {
  if (pi === PI || model.angleUnit === 'deg' || !isAngle(model.quantities[symbol])) return false;
  return knowns.get(symbol)?.value.exact?.every(({ piPower }) => piPower === 1) ?? false;
}

/** π/3 becomes (1/3)·3.14, which the working multiplies out in one line. */
function replacePi(radians: Value, pi: Value): Expr {
  const multiple = setNumberStyle(divideValues(radians, PI), 'fraction');
  return substituteSymbols(createWeightedTerm([multiple, createSymbol('pi')]), { pi });
}

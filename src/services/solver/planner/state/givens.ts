import {
  convertFromDegrees,
  createValue,
  divideValues,
  evaluateExpr,
  PI,
  setNumberStyle,
  type Value,
} from '@/services/math';
import type { TypedNumber } from '@/services/math/reader/readText';
import { findUnit } from '@/services/units/unitTable';
import {
  getChoiceInput,
  getTypedNumberInput,
  hasInput,
  type PiApproximation,
  type Problem,
} from '../../core';
import { isAngle, type ModelQuantity } from '../model/model';

export interface Given {
  readonly quantity: ModelQuantity;
  /** An angle is in the unit of the settings. */
  readonly value: Value;
  readonly typed: TypedNumber;
}

export function getPiValue(approximation: PiApproximation): Value {
  if (approximation === 'exact') return PI;
  if (approximation === '3.14') return createValue(3.14);
  return setNumberStyle(divideValues(createValue(22), createValue(7)), 'fraction');
}

/** The filled fields among `quantities`. A π typed in a length, an area or a volume is `pi`. */
export function readGivens(problem: Problem, quantities: readonly ModelQuantity[]): Given[] {
  const { angleUnit, pi } = problem.settings;
  return quantities
    .filter(({ key }) => hasInput(problem, key))
    .map((quantity) => {
      const typed = getTypedNumberInput(problem, quantity.key);
      if (isAngle(quantity)) {
        return { quantity, typed, value: convertFromDegrees(typed.value, angleUnit) };
      }
      const bindings = quantity.dimension > 0 ? { pi: getPiValue(pi) } : {};
      return { quantity, typed, value: evaluateExpr(typed.expr, bindings) };
    });
}

export function getUnitSymbol(problem: Problem): string | undefined {
  return hasInput(problem, 'unit') ? findUnit(getChoiceInput(problem, 'unit'))?.symbol : undefined;
}

import {
  createAngle,
  createChain,
  createNumber,
  createSymbol,
  type Expr,
  type UnitLabel,
  type Value,
} from '@/services/math';
import { isAngle, type Model, type ModelQuantity } from '../model/model';
import type { State } from './state';

export function displayValue(value: Value, quantity: ModelQuantity, { angleUnit }: Model): Expr {
  return isAngle(quantity) ? createAngle(value, angleUnit) : createNumber(value);
}

/** `symbol = value`, for a sentence. */
export function createAssignment({ model }: State, symbol: string, value: Value): Expr {
  return createChain([createSymbol(symbol), displayValue(value, model.quantities[symbol], model)]);
}

export function getUnitLabel(
  { dimension }: ModelQuantity,
  unitSymbol: string | undefined
): UnitLabel | undefined {
  return unitSymbol && dimension !== 0 ? { symbol: unitSymbol, power: dimension } : undefined;
}

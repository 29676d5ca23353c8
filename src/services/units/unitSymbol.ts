import {
  convertToExpr,
  createMessage,
  createPhrase,
  type Expr,
  type Message,
  type Operand,
} from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import type { Unit } from './unitTable';

/** These have no international symbol, so each language abbreviates its own word. */
const LOCALIZED_UNIT_IDS = [
  'week',
  'month',
  'year',
  'fortnight',
  'common-year',
  'leap-year',
  'decade',
  'century',
  'millennium',
  'metric-horsepower',
] as const;

export function getUnitSymbol(unit: Unit): string | Message {
  const id = LOCALIZED_UNIT_IDS.find((localizedId) => localizedId === unit.id);
  return id ? createMessage(`units.abbreviation.${id}`) : unit.symbol;
}

export function printUnitSymbol(unit: Unit, { translate }: PrintOptions): string {
  const symbol = getUnitSymbol(unit);
  return typeof symbol === 'string' ? symbol : translate(symbol);
}

/** `amount` followed by the symbol of `unit`. */
export function createMeasure(amount: Operand, unit: Unit): Expr {
  const operand = convertToExpr(amount);
  const symbol = getUnitSymbol(unit);
  if (typeof symbol !== 'string') return createPhrase([operand, symbol]);
  return { kind: 'measure', operand, unit: { symbol, power: 1 } };
}

import {
  convertFromDegrees,
  countDecimalPlaces,
  createValue,
  divideValues,
  evaluateExpr,
  getRational,
  ONE,
  PI,
  setNumberStyle,
  type Value,
} from '@/services/math';
import type { TypedNumber } from '@/services/math/reader/readText';
import { getTypedNumberInput, hasInput, type PiApproximation, type Problem } from '../core';
import { findDerivableSymbols } from './derivableSymbols';
import { isAngle, type Model, type Quantity } from './model';

export interface Given {
  readonly quantity: Quantity;
  /** An angle is in the unit of the settings. */
  readonly value: Value;
  readonly typed: TypedNumber;
}

/** The `redundant` values follow from the `independent` ones, and are only checked. */
export interface GivensSplit {
  readonly independent: readonly Given[];
  readonly redundant: readonly Given[];
}

const RELATIVE_TOLERANCE = 1e-9;

export function getPiValue(approximation: PiApproximation): Value {
  if (approximation === 'exact') return PI;
  if (approximation === '3.14') return createValue(3.14);
  return setNumberStyle(divideValues(createValue(22), createValue(7)), 'fraction');
}

/** The filled fields among `quantities`. A π typed in a length, an area or a volume is `pi`. */
export function readGivens(problem: Problem, quantities: readonly Quantity[]): Given[] {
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

/** Each given is redundant if it follows from those before it. */
export function splitGivens(model: Model, givens: readonly Given[]): GivensSplit {
  const independent: Given[] = [];
  const redundant: Given[] = [];
  for (const given of givens) {
    const symbols = independent.map(({ quantity }) => quantity.symbol);
    const isRedundant =
      symbols.length > 0 && findDerivableSymbols(model, symbols).has(given.quantity.symbol);
    (isRedundant ? redundant : independent).push(given);
  }
  return { independent, redundant };
}

/** True for a value typed with decimal places, which may have been rounded. */
export function hasDecimalPlaces({ typed: { expr } }: Given): boolean {
  return expr.kind === 'number' && countTypedPlaces(expr.literal) > 0;
}

/** Whether `derived` rounds to what was typed. A fraction, a root or π must agree exactly. */
export function agreesWithGiven(derived: Value, given: Given): boolean {
  const { value, typed } = given;
  const halfUnit = (getRoundingUnit(given) / 2) * Math.abs(value.double / typed.value.double);
  const tolerance = halfUnit + RELATIVE_TOLERANCE * Math.abs(value.double);
  return Math.abs(derived.double - value.double) <= tolerance;
}

function countTypedPlaces(literal: string | undefined): number {
  return literal?.split('.')[1]?.length ?? 0;
}

/** One unit in the last typed place. An angle typed in radians is stored as a multiple of 180/π. */
function getRoundingUnit({ quantity, typed: { expr, value } }: Given): number {
  if (expr.kind === 'number') return 10 ** -countTypedPlaces(expr.literal);
  const radians = isAngle(quantity) ? getRational(convertFromDegrees(value, 'rad')) : null;
  const placeCount = radians && countDecimalPlaces(radians);
  return placeCount === null ? 0 : 10 ** -placeCount / convertFromDegrees(ONE, 'rad').double;
}

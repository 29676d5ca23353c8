import {
  countTypedPlaces,
  createNumber,
  getAbsoluteValue,
  mapChildren,
  type Expr,
  type Value,
} from '@/services/math';
import { matchNumber } from './matchNumbers';

/** `typed` with each decimal that is a rounding of one of `trueValues` replaced by that value. */
export function restoreRoundedNumbers(typed: Expr, trueValues: readonly Value[]): Expr {
  if (typed.kind !== 'number')
    return mapChildren(typed, (child) => restoreRoundedNumbers(child, trueValues));
  const typedValue = { value: typed.value, placeCount: countTypedPlaces(typed) || null };
  const magnitudes = trueValues.map(getAbsoluteValue);
  const matches = magnitudes.map((magnitude) => matchNumber(typedValue, magnitude));
  if (matches.includes('exact') || !matches.includes('rounded')) return typed;
  return createNumber(magnitudes[matches.indexOf('rounded')]);
}

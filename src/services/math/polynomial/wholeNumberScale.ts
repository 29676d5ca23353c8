import { divideValues, multiplyValues, negateValue } from '../number/arithmetic';
import { getSign, isZero } from '../number/comparison';
import { convertRationalToDouble } from '../number/rational';
import { hasShortExactForm } from '../number/shortForm';
import { createRationalValue, getRational, ONE, type Value } from '../number/value';

/** Whole numbers above this are harder to read than the fractions that they replace. */
const MAX_WHOLE_NUMBER = 1e15;

/**
 * The factor that turns `values` into the smallest whole numbers, of which the first non-zero one is
 * positive. If their ratios are irrational, it clears only the denominators and the common factor.
 */
export function findWholeNumberScale(values: readonly Value[]): Value {
  const nonZeroValues = values.filter((value) => !isZero(value));
  if (nonZeroValues.length === 0) return ONE;
  const [leading] = nonZeroValues;
  if (getRational(leading) === null) {
    const ratios = nonZeroValues.map((value) => divideValues(value, leading));
    const areRational = ratios.every((ratio) => getRational(ratio) !== null);
    if (areRational) return divideValues(findPositiveScale(ratios), leading);
  }
  const scale = findPositiveScale(nonZeroValues);
  return getSign(leading) < 0 ? negateValue(scale) : scale;
}

function findPositiveScale(values: readonly Value[]): Value {
  if (values.some((value) => value.exact === null)) return ONE;
  const scale = values
    .flatMap((value) => value.exact ?? [])
    .map((term) => term.coefficient.abs())
    .reduce((divisor, coefficient) => divisor.gcd(coefficient))
    .inverse();
  const largestMagnitude = Math.max(...values.map((value) => Math.abs(value.double)));
  if (largestMagnitude * convertRationalToDouble(scale) >= MAX_WHOLE_NUMBER) return ONE;
  const factor = createRationalValue(scale, 'fraction');
  // Scaling is of no use to values that are then printed as rounded decimals.
  return values.every((value) => hasShortExactForm(multiplyValues(value, factor))) ? factor : ONE;
}

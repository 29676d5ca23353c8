import {
  createMessage,
  createNumber,
  createQuotient,
  createRelation,
  formula,
  getRational,
  setNumberStyle,
  type Expr,
  type Value,
} from '@/services/math';
import { roundToPlaces, roundToScientific } from '@/services/math/printing/decimalDigits';
import type { Step } from '@/services/solver/core';
import { createStep } from '@/services/solver/core/steps';
import { getSizeRatio } from './convertValue';
import {
  approximateValue,
  createAmountExpr,
  equateToAmount,
  type RoundedAmount,
} from './roundedAmount';
import { createMeasure, getUnitSymbol } from './unitSymbol';
import type { Unit } from './unitTable';

/** A factor with at most this many significant digits is shown in full. */
const MAX_EXACT_DIGITS = { integer: 19, decimal: 12 };
const ROUNDED_FACTOR_DIGITS = 10;

/** A factor with a longer numerator or denominator is shown as a decimal. */
const MAX_FRACTION_TERM = 9999n;

/** Beyond this exponent, a factor that would need padding zeros is in scientific notation. */
const MAX_POSITIONAL_EXPONENT = 8;

/**
 * The working between two proportional units. It takes the direction in which the factor is exact,
 * as a textbook does: centimeters are divided by 2.54, and not multiplied by 0.3937…, to get inches.
 */
export function createScalingStep(amount: Expr, from: Unit, to: Unit, result: RoundedAmount): Step {
  const symbols = { from: getUnitSymbol(from), to: getUnitSymbol(to) };
  const ratio = getSizeRatio(from, to);
  const multiplier = roundFactor(ratio);
  const divisor = roundFactor(getSizeRatio(to, from));

  if (multiplier.isRounded && divisor.isRounded && isShortFraction(ratio)) {
    const fraction = createNumber(setNumberStyle(ratio, 'fraction'));
    return createStep(
      createMessage('units.step.multiply', symbols),
      createRelation(createMeasure(1, from), '=', createMeasure(fraction, to)),
      equateToAmount(formula`${amount} * ${fraction}`, result, to)
    );
  }

  const isDivision =
    multiplier.isRounded === divisor.isRounded ? ratio.double < 1 : multiplier.isRounded;
  if (isDivision) {
    const quotient = createQuotient(amount, createAmountExpr(divisor));
    return createStep(
      createMessage('units.step.divide', symbols),
      equateToAmount(createMeasure(1, to), divisor, from),
      equateToAmount(quotient, { ...result, isRounded: result.isRounded || divisor.isRounded }, to)
    );
  }
  const product = formula`${amount} * ${createAmountExpr(multiplier)}`;
  return createStep(
    createMessage('units.step.multiply', symbols),
    equateToAmount(createMeasure(1, from), multiplier, to),
    equateToAmount(product, { ...result, isRounded: result.isRounded || multiplier.isRounded }, to)
  );
}

/** Rounds to significant digits, whatever the decimal places setting. */
function roundFactor(factor: Value): RoundedAmount {
  const approximation = approximateValue(factor);
  const isInexact = getRational(factor) === null;
  const maxDigitCount = MAX_EXACT_DIGITS[approximation.d === 1n ? 'integer' : 'decimal'];
  const { isRounded } = roundToScientific(approximation, maxDigitCount - 1, isInexact);
  const placeCount = (isRounded ? ROUNDED_FACTOR_DIGITS : maxDigitCount) - 1;
  const scientific = roundToScientific(approximation, placeCount, isInexact);
  const { digits: significand, exponent } = scientific;
  const isPositional =
    exponent >= -MAX_POSITIONAL_EXPONENT &&
    exponent <= Math.max(MAX_POSITIONAL_EXPONENT, significand.replace('.', '').length - 1);
  const digits = isPositional
    ? roundToPlaces(approximation, placeCount - exponent, isInexact)
    : scientific;
  return { ...digits, isNegative: false };
}

function isShortFraction(factor: Value): boolean {
  const rational = getRational(factor);
  return rational !== null && rational.n <= MAX_FRACTION_TERM && rational.d <= MAX_FRACTION_TERM;
}

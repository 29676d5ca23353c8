import {
  createNegation,
  createRationalValue,
  createRelation,
  formula,
  getRational,
  getSign,
  parseDecimal,
  type Expr,
  type Rational,
  type Value,
} from '@/services/math';
import { approximateExact } from '@/services/math/number/exactApproximation';
import {
  roundMagnitude,
  roundToPlaces,
  roundToScientific,
  type DecimalDigits,
} from '@/services/math/printing/decimalDigits';
import { createMeasure } from './unitSymbol';
import type { Unit } from './unitTable';

/** An amount as the converter shows it. */
export interface RoundedAmount extends DecimalDigits {
  readonly isNegative: boolean;
}

const MIN_SIGNIFICANT_DIGITS = 3;

/** From this magnitude on, an amount is in scientific notation unless that loses exact digits. */
const MIN_SCIENTIFIC_MAGNITUDE = 1e15;

/** From this magnitude on, an amount is always in scientific notation. */
const MAX_POSITIONAL_MAGNITUDE = 1e24;

/** `amount` to `decimals` places, or in scientific notation if too few digits would be left. */
export function roundAmount(amount: Value, decimals: number): RoundedAmount {
  return { ...selectDigits(amount, decimals), isNegative: getSign(amount) < 0 };
}

/** `amount` itself if it is rational, and otherwise a close approximation. */
export function approximateValue(amount: Value): Rational {
  if (amount.exact === null) return parseDecimal(String(amount.double));
  return getRational(amount) ?? approximateExact(amount.exact);
}

/** An expression that prints as the digits of `amount` under any print options. */
export function createAmountExpr(amount: RoundedAmount): Expr {
  const magnitude = createMagnitudeExpr(amount);
  return amount.isNegative ? createNegation(magnitude) : magnitude;
}

/** `left = amount unit`, with ≈ if `amount` is rounded. */
export function equateToAmount(left: Expr, amount: RoundedAmount, unit: Unit): Expr {
  const right = createMeasure(createAmountExpr(amount), unit);
  return createRelation(left, amount.isRounded ? '≈' : '=', right);
}

function createMagnitudeExpr({ digits, exponent }: DecimalDigits): Expr {
  const value = createRationalValue(parseDecimal(digits));
  const significand: Expr = { kind: 'number', value, literal: digits };
  if (exponent === 0) return significand;
  return digits === '1' ? formula`10^${exponent}` : formula`${significand} * 10^${exponent}`;
}

function selectDigits(amount: Value, decimals: number): DecimalDigits {
  if (getSign(amount) === 0) return roundMagnitude(amount, decimals);
  const approximation = approximateValue(amount);
  const isInexact = getRational(amount) === null;
  const significandPlaceCount = Math.max(decimals, MIN_SIGNIFICANT_DIGITS - 1);
  const scientific = roundToScientific(approximation, significandPlaceCount, isInexact);

  const magnitude = Math.abs(amount.double);
  if (magnitude >= MAX_POSITIONAL_MAGNITUDE) return scientific;
  if (magnitude >= MIN_SCIENTIFIC_MAGNITUDE) {
    const positional = roundToPlaces(approximation, decimals, isInexact);
    return scientific.isRounded && !positional.isRounded ? positional : scientific;
  }
  const { digits, isRounded } = roundToPlaces(approximation, decimals, isInexact);
  const significantDigitCount = digits.replace('.', '').replace(/^0+/, '').length;
  if (isRounded && significantDigitCount < MIN_SIGNIFICANT_DIGITS) return scientific;
  return roundMagnitude(amount, decimals);
}

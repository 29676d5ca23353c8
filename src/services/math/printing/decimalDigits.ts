import { countCorrectPlaces } from '../number/accuracy';
import { isZero } from '../number/comparison';
import { approximateExact } from '../number/exactApproximation';
import {
  getPowerOfTen,
  parseDecimalMagnitude,
  shiftDecimalPoint,
  type Ratio,
} from '../number/rational';
import { getRational, type Value } from '../number/value';

/** The digits of a double that are not rounding error. */
const RELIABLE_DIGIT_COUNT = 15;

/** The reliable digits after these are all zero by chance for one double in a million. */
const SHORT_DIGIT_COUNT = 9;

/** Enough to tell on which side of a half in the reliable digits a double lies. */
const FULL_DIGIT_COUNT = 25;

/** Bounds the rounding error in the double of an exact form. */
const MAX_RELATIVE_ERROR = 1e-12;

const MIN_POSITIONAL_EXPONENT = -3;

/** A magnitude as `digits` · 10^`exponent`, with a dot as the decimal mark. */
export interface DecimalDigits {
  readonly digits: string;
  readonly exponent: number;
  readonly isRounded: boolean;
}

/**
 * |value| to `decimals` places, or to as many as are correct. A value that they hold exactly has no
 * trailing zeros. One that would round to 0, or whose units are uncertain, is given to significant
 * digits.
 */
export function roundMagnitude(value: Value, decimals: number): DecimalDigits {
  const rational = getRational(value);
  const isInexact = rational === null;
  if (isZero(value)) return { digits: '0', exponent: 0, isRounded: isInexact };
  const approximation = rational ?? approximateForRounding(value, decimals);
  const maxPlaces = value.exact === null ? countReliablePlaces(value) : Infinity;
  const isPositional = maxPlaces >= 0 && Math.abs(value.double) < 10 ** RELIABLE_DIGIT_COUNT;
  if (isPositional) {
    const positional = roundToPlaces(approximation, Math.min(decimals, maxPlaces), isInexact);
    if (/[1-9]/.test(positional.digits)) return positional;
  }

  const { exponent } = roundToScientific(approximation, decimals);
  const significandPlaces = Math.max(0, Math.min(decimals, maxPlaces + exponent));
  return isPositional && exponent >= MIN_POSITIONAL_EXPONENT
    ? roundToPlaces(approximation, significandPlaces - exponent, isInexact)
    : roundToScientific(approximation, significandPlaces, isInexact);
}

/** |ratio| with halves rounded away from zero. `isInexact` marks `ratio` as approximate. */
export function roundToPlaces(
  ratio: Ratio,
  placeCount: number,
  isInexact: boolean = false
): DecimalDigits {
  const scaled = ratio.n * getPowerOfTen(placeCount);
  const isRounded = isInexact || scaled % ratio.d !== 0n;
  const units = ((2n * scaled + ratio.d) / (2n * ratio.d)).toString().padStart(placeCount + 1, '0');
  const pointIndex = units.length - placeCount;
  const fractionDigits = isRounded
    ? units.slice(pointIndex)
    : units.slice(pointIndex).replace(/0+$/, '');
  const integerDigits = units.slice(0, pointIndex);
  return {
    digits: fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits,
    exponent: 0,
    isRounded,
  };
}

/** A non-zero |ratio| as a significand in [1, 10) with `placeCount` places. */
export function roundToScientific(
  ratio: Ratio,
  placeCount: number,
  isInexact: boolean = false
): DecimalDigits {
  const estimate = ratio.n.toString().length - ratio.d.toString().length - 1;
  for (let exponent = estimate; ; exponent += 1) {
    const significand = shiftDecimalPoint(ratio, -exponent);
    const { digits, isRounded } = roundToPlaces(significand, placeCount, isInexact);
    if (Number(digits) < 10) return { digits, exponent, isRounded };
  }
}

function countReliablePlaces(value: Value): number {
  const integerDigitCount = Math.floor(Math.log10(Math.abs(value.double))) + 1;
  return Math.min(countCorrectPlaces(value), RELIABLE_DIGIT_COUNT - integerDigitCount);
}

/** A ratio that rounds to `decimals` places as |value| does. */
function approximateForRounding({ double, exact }: Value, decimals: number): Ratio {
  if (exact === null) return parseDecimalMagnitude(formatInexactDouble(double));
  return canRoundDouble(double, decimals)
    ? parseDecimalMagnitude(String(double))
    : approximateExact(exact);
}

/** False if `double` is below the last place, or if its rounding error could cross a half. */
function canRoundDouble(double: number, decimals: number): boolean {
  const units = Math.abs(double) * 10 ** decimals;
  return units >= 1 && Math.abs((units % 1) - 0.5) > units * MAX_RELATIVE_ERROR;
}

/**
 * The short decimal that `double` stands for, as 1.00499999999999989 does for 1.005, or else all its
 * digits. Shortening any other double would round it twice.
 */
function formatInexactDouble(double: number): string {
  const shortDecimal = double.toPrecision(SHORT_DIGIT_COUNT);
  const isShort = Number(shortDecimal) === Number(double.toPrecision(RELIABLE_DIGIT_COUNT));
  return isShort ? shortDecimal : double.toPrecision(FULL_DIGIT_COUNT);
}

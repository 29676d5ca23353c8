import {
  areValuesEqual,
  compareValues,
  compute,
  countDecimalPlaces,
  getAbsoluteValue,
  getRational,
  negateValue,
  type Value,
} from '@/services/math';
import { roundMagnitude } from '@/services/math/printing/decimalDigits';
import { isCorrectMatch, selectBestMatch, selectWorstMatch, type Match } from './match';
import type { TypedValue } from './typedValues';

/** 3.5 is a rounding of 2√3, but 3 has too few significant digits to count as one. */
const MIN_SIGNIFICANT_DIGITS = 2;

/** A decimal that terminates within this many places, such as 12.25, is not to be rounded. */
const MAX_UNROUNDED_PLACES = 2;

export function matchNumber(typed: TypedValue, expected: Value): Match {
  const match = matchIgnoringSignErrors(typed, expected);
  const hasWrongSign =
    match === 'wrong' && isCorrectMatch(matchIgnoringSignErrors(typed, negateValue(expected)));
  return hasWrongSign ? 'wrongSign' : match;
}

export function matchTuple(typed: readonly TypedValue[], expected: readonly Value[]): Match {
  return matchOrdered(typed, expected, matchNumber);
}

export function matchOrdered<Typed, Expected>(
  typed: readonly Typed[],
  expected: readonly Expected[],
  matchItem: (typed: Typed, expected: Expected) => Match
): Match {
  if (typed.length !== expected.length) return 'wrong';
  const matches = typed.map((item, index) => matchItem(item, expected[index]));
  const match = selectWorstMatch(matches);
  if (match !== 'wrong') return match;
  const isReversed = typed.every((item, index) =>
    isCorrectMatch(matchItem(item, expected[expected.length - 1 - index]))
  );
  if (isReversed) return 'swappedOrder';
  return matches.some(isCorrectMatch) ? 'partlyRight' : 'wrong';
}

/** Matches roots or points, which may come in any order and may repeat. */
export function matchUnordered<Typed, Expected>(
  typedItems: readonly Typed[],
  expectedItems: readonly Expected[],
  matchItem: (typed: Typed, expected: Expected) => Match
): Match {
  const typedMatches = typedItems.map((typed) =>
    selectBestMatch(expectedItems.map((expected) => matchItem(typed, expected)))
  );
  const expectedMatches = expectedItems.map((expected) =>
    selectBestMatch(typedItems.map((typed) => matchItem(typed, expected)))
  );
  const match = selectWorstMatch([...typedMatches, ...expectedMatches]);
  if (isCorrectMatch(match) || expectedItems.length === 0) return match;
  if (typedMatches.every(isCorrectMatch)) return 'missingItem';
  if (expectedMatches.every(isCorrectMatch)) return 'extraItem';
  return match === 'wrong' && typedMatches.some(isCorrectMatch) ? 'partlyRight' : match;
}

function matchIgnoringSignErrors({ value, placeCount }: TypedValue, expected: Value): Match {
  if (areValuesEqual(value, expected)) return 'exact';
  if (placeCount === null) return 'wrong';
  const scale = compute`10^${placeCount}`;
  const significantDigitCount = String(compute`abs(${value}) ${scale}`.double).length;
  if (significantDigitCount < MIN_SIGNIFICANT_DIGITS) return 'wrong';

  // In units of the last typed place, and positive if the typed value is further from zero.
  const error = compute`(${value} - ${expected}) ${scale} ${Math.sign(value.double)}`;
  if (Math.abs(error.double) >= 1) return 'wrong';
  const excess = compareValues(getAbsoluteValue(error), compute`1/2`);
  // An inexact value can be a half within its error bound, and yet be printed rounded down.
  const isNearest =
    excess === 0 ? error.double > 0 || isPrintedAs(expected, value, placeCount) : excess < 0;
  if (!allowsRounding(expected, placeCount)) return isNearest ? 'overRounded' : 'nearMiss';
  return isNearest ? 'rounded' : 'roundingError';
}

function isPrintedAs(expected: Value, typed: Value, placeCount: number): boolean {
  return Number(roundMagnitude(expected, placeCount).digits) === Math.abs(typed.double);
}

/** A fraction may be rounded if its decimal is long, but never to a whole number. */
function allowsRounding(expected: Value, placeCount: number): boolean {
  const rational = getRational(expected);
  if (rational === null) return true;
  return placeCount > 0 && (countDecimalPlaces(rational) ?? Infinity) > MAX_UNROUNDED_PLACES;
}

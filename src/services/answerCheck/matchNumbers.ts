import { areValuesEqual, compareValues, compute, negateValue, type Value } from '@/services/math';
import { isCorrectMatch, selectBestMatch, selectWorstMatch, type Match } from './match';
import type { TypedValue } from './typedValues';

/** 3.5 is a rounding of 2√3, but 3 has too few significant digits to count as one. */
const MIN_SIGNIFICANT_DIGITS = 2;

export function matchNumber(typed: TypedValue, expected: Value): Match {
  const match = matchIgnoringSignErrors(typed, expected);
  const hasWrongSign =
    match === 'wrong' && isCorrectMatch(matchIgnoringSignErrors(typed, negateValue(expected)));
  return hasWrongSign ? 'wrongSign' : match;
}

export function matchTuple(typed: readonly TypedValue[], expected: readonly Value[]): Match {
  if (typed.length !== expected.length) return 'wrong';
  const matches = typed.map((item, index) => matchNumber(item, expected[index]));
  const match = selectWorstMatch(matches);
  if (match !== 'wrong') return match;
  const isReversed = typed.every((item, index) =>
    isCorrectMatch(matchNumber(item, expected[expected.length - 1 - index]))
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
  if (compareValues(error, compute`-1/2`) > 0 && compareValues(error, compute`1/2`) <= 0)
    return 'rounded';
  return Math.abs(error.double) < 1 ? 'roundingError' : 'wrong';
}

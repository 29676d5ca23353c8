import type { Value } from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import type { Interval } from '@/services/solver/core';
import { listFiniteEnds } from '@/services/solver/equations/shared/sets';
import { isCorrectMatch, selectBestMatch, selectWorstMatch, type Match } from './match';
import { matchNumber } from './matchNumbers';
import type { TypedSet } from './typedIntervals';
import { readTypedSet } from './typedSets';
import type { TypedValue } from './typedValues';

export function matchSet(
  text: string,
  expected: readonly Interval[],
  options: PrintOptions
): Match {
  const matchReading = (reading: string): Match =>
    matchIntervals(readTypedSet(reading, options), expected);
  const match = matchReading(text);
  if (isCorrectMatch(match) || expected.length === 0) return match;
  const swappedText = text.replace(/[∨∧]/g, (sign) => (sign === '∨' ? '∧' : '∨'));
  return isCorrectMatch(matchReading(swappedText)) ? 'wrongConjunction' : match;
}

/** Two sets are equal if they agree at every interval end, and between and beyond the ends. */
function matchIntervals(typedIntervals: TypedSet, expected: readonly Interval[]): Match {
  const expectedEnds = listFiniteEnds(expected);
  const restoreRoundedEnd = (end: TypedValue | null): Value | null =>
    end &&
    (expectedEnds.find((expectedEnd) => isCorrectMatch(matchNumber(end, expectedEnd))) ??
      end.value);
  const typed = typedIntervals.map((interval) => ({
    ...interval,
    low: restoreRoundedEnd(interval.low),
    high: restoreRoundedEnd(interval.high),
  }));

  const ends = [...new Set(listFiniteEnds([...typed, ...expected]).map((end) => end.double))];
  const innerSamples = listInnerSamples(ends.sort((left, right) => left - right));
  const agreesAt = (sample: number): boolean =>
    containsNumber(typed, sample) === containsNumber(expected, sample);
  const endMatches = listFiniteEnds(typedIntervals).map((end) =>
    selectBestMatch(expectedEnds.map((expectedEnd) => matchNumber(end, expectedEnd)))
  );

  if (innerSamples.every(agreesAt)) {
    if (!ends.every(agreesAt)) return 'wrongEnds';
    return endMatches.includes('rounded') ? 'rounded' : 'exact';
  }
  if (expectedEnds.length > 0 && !innerSamples.some(agreesAt)) return 'oppositeSet';
  const endMatch = selectWorstMatch(endMatches);
  if (!isCorrectMatch(endMatch) && endMatch !== 'wrong') return endMatch;
  const hasRightBound = typed.some((left) => expected.some((right) => sharesBound(left, right)));
  return hasRightBound ? 'partlyRight' : 'wrong';
}

/** True if both intervals start, or both end, at the same finite value. */
function sharesBound(left: Interval, right: Interval): boolean {
  return (['low', 'high'] as const).some(
    (side) => left[side] !== null && left[side].double === right[side]?.double
  );
}

/** One number from each open interval into which the ascending `ends` divide the reals. */
function listInnerSamples(ends: readonly number[]): number[] {
  const midpoints = ends.slice(1).map((end, index) => (ends[index] + end) / 2);
  return [-Number.MAX_VALUE, ...midpoints, Number.MAX_VALUE];
}

function containsNumber(intervals: readonly Interval[], sample: number): boolean {
  return intervals.some(({ low, high, isLowClosed, isHighClosed }) => {
    const isAboveLow =
      low === null || sample > low.double || (isLowClosed && sample === low.double);
    const isBelowHigh =
      high === null || sample < high.double || (isHighClosed && sample === high.double);
    return isAboveLow && isBelowHigh;
  });
}

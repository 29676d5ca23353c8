import type { Value } from '@/services/math';
import type { Interval } from '@/services/solver/core';
import { isCorrectMatch, selectBestMatch, selectWorstMatch, type Match } from './match';
import { matchNumber } from './matchNumbers';
import type { TypedInterval } from './typedSets';
import type { TypedValue } from './typedValues';

/** Two sets are equal if they agree at every interval end, and between and beyond the ends. */
export function matchSet(
  typedIntervals: readonly TypedInterval[],
  expected: readonly Interval[]
): Match {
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
  return isCorrectMatch(endMatch) ? 'wrong' : endMatch;
}

function listFiniteEnds<End>(intervals: readonly { low: End | null; high: End | null }[]): End[] {
  return intervals.flatMap(({ low, high }) => [low, high]).filter((end) => end !== null);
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

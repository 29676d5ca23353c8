import { areValuesEqual, compareValues, getSign, type Sign, type Value } from '@/services/math';
import type { Interval } from '../../core';
import { createClosedInterval, createOpenInterval, getSingleValue } from './sets';

/** What decides the sign of a polynomial everywhere. */
export interface SignChart {
  /** Zero for the zero polynomial. */
  readonly leadingCoefficient: Value;
  /** Every real root, as many times as its multiplicity. */
  readonly roots: readonly Value[];
}

export function sortDistinctValues(values: readonly Value[]): Value[] {
  return [...values]
    .sort(compareValues)
    .filter((value, index, sorted) => index === 0 || !areValuesEqual(value, sorted[index - 1]));
}

/** The set on which the signs of `charts`, in their order, satisfy `isIncluded`. */
export function selectIntervals(
  charts: readonly SignChart[],
  isIncluded: (signs: readonly Sign[]) => boolean
): Interval[] {
  const intervals: Interval[] = [];
  let isPreviousIncluded = false;
  for (const cell of splitAtRoots(charts)) {
    const isCellIncluded = isIncluded(charts.map((chart) => getSignOnCell(chart, cell)));
    if (isCellIncluded) {
      const start = (isPreviousIncluded ? intervals.pop() : undefined) ?? cell;
      intervals.push({ ...cell, low: start.low, isLowClosed: start.isLowClosed });
    }
    isPreviousIncluded = isCellIncluded;
  }
  return intervals;
}

/** The roots and the open intervals around them, ascending. No sign changes within such a cell. */
function splitAtRoots(charts: readonly SignChart[]): Interval[] {
  const roots = sortDistinctValues(charts.flatMap((chart) => chart.roots));
  return [
    createOpenInterval(null, roots[0] ?? null),
    ...roots.flatMap((root, index) => [
      createClosedInterval(root, root),
      createOpenInterval(root, roots[index + 1] ?? null),
    ]),
  ];
}

function getSignOnCell({ leadingCoefficient, roots }: SignChart, cell: Interval): Sign {
  const leadingSign = getSign(leadingCoefficient);
  const value = getSingleValue(cell);
  const isRoot = value !== null && roots.some((root) => areValuesEqual(root, value));
  if (leadingSign === 0 || isRoot) return 0;
  const { high } = cell;
  const rootsAbove = roots.filter((root) => high !== null && compareValues(root, high) >= 0);
  if (rootsAbove.length % 2 === 0) return leadingSign;
  return leadingSign > 0 ? -1 : 1;
}

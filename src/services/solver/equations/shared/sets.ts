import {
  createChain,
  createList,
  createNegation,
  createNumber,
  createRelation,
  createSymbol,
  hasShortExactForm,
  type Expr,
  type Value,
} from '@/services/math';
import type { Answer, AnswerHeading, Interval } from '../../core';

export const ALL_REALS: readonly Interval[] = [createOpenInterval(null, null)];

export function createOpenInterval(low: Value | null, high: Value | null): Interval {
  return { low, high, isLowClosed: false, isHighClosed: false };
}

/** Closed at each end that is finite. */
export function createClosedInterval(low: Value | null, high: Value | null): Interval {
  return { low, high, isLowClosed: low !== null, isHighClosed: high !== null };
}

export function coversAllReals(intervals: readonly Interval[]): boolean {
  return intervals.some(({ low, high }) => low === null && high === null);
}

/** The only value in `interval`, or null if it has more. */
export function getSingleValue({ low, high }: Interval): Value | null {
  return low === high ? low : null;
}

export function listFiniteEnds<End>(
  intervals: readonly { low: End | null; high: End | null }[]
): End[] {
  return intervals.flatMap(({ low, high }) => [low, high]).filter((end) => end !== null);
}

export function createSetExpr(intervals: readonly Interval[]): Expr {
  if (intervals.length === 0) return createSymbol('emptySet');
  if (coversAllReals(intervals)) return createSymbol('reals');
  const values = intervals.map(getSingleValue);
  if (values.every((value) => value !== null)) return createList('set', values);
  return createList('union', intervals.map(createIntervalExpr));
}

/** x ∈ (−∞, 2]. */
export function createMembership(variable: string, intervals: readonly Interval[]): Expr {
  return createRelation(createSymbol(variable), '∈', createSetExpr(intervals));
}

export function createSetAnswer(
  heading: AnswerHeading,
  variable: string,
  intervals: readonly Interval[]
): Answer {
  const set = createSetExpr(intervals);
  // A chain repeats the set in decimals. That is of no use if its ends are already rounded.
  const display = listFiniteEnds(intervals).every(hasShortExactForm) ? createChain([set]) : set;
  return {
    ...heading,
    data: { kind: 'set', variable, intervals },
    lines: [createRelation(createSymbol(variable), '∈', display)],
  };
}

function createIntervalExpr(interval: Interval): Expr {
  const value = getSingleValue(interval);
  if (value !== null) return createList('set', [value]);
  const { low, high, isLowClosed, isHighClosed } = interval;
  const infinity = createSymbol('infinity');
  return {
    kind: 'interval',
    low: low ? createNumber(low) : createNegation(infinity),
    high: high ? createNumber(high) : infinity,
    isLowClosed,
    isHighClosed,
  };
}

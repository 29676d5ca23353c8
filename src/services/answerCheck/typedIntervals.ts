import type { TypedValue } from './typedValues';

/** A null end is infinite. */
export interface TypedInterval {
  readonly low: TypedValue | null;
  readonly high: TypedValue | null;
  readonly isLowClosed: boolean;
  readonly isHighClosed: boolean;
}

/** The union of its intervals, which may overlap and come in any order. */
export type TypedSet = readonly TypedInterval[];

export const UNBOUNDED_INTERVAL: TypedInterval = {
  low: null,
  high: null,
  isLowClosed: false,
  isHighClosed: false,
};

export function intersectSets(sets: readonly TypedSet[]): TypedSet {
  return sets.reduce(
    (intersection, set) =>
      intersection
        .flatMap((left) => set.map((right) => intersectIntervals(left, right)))
        .filter((interval) => !isEmptyInterval(interval)),
    [UNBOUNDED_INTERVAL]
  );
}

export function complementSet(set: TypedSet): TypedSet {
  return intersectSets(set.map(complementInterval));
}

export function isEmptyInterval(interval: TypedInterval): boolean {
  const [low, high] = getBounds(interval);
  return low === high ? !(interval.isLowClosed && interval.isHighClosed) : low > high;
}

function complementInterval({ low, high, isLowClosed, isHighClosed }: TypedInterval): TypedSet {
  const below = low ? [{ ...UNBOUNDED_INTERVAL, high: low, isHighClosed: !isLowClosed }] : [];
  const above = high ? [{ ...UNBOUNDED_INTERVAL, low: high, isLowClosed: !isHighClosed }] : [];
  return [...below, ...above];
}

function intersectIntervals(left: TypedInterval, right: TypedInterval): TypedInterval {
  const [leftLow, leftHigh] = getBounds(left);
  const [rightLow, rightHigh] = getBounds(right);
  const startsLater = leftLow === rightLow ? !left.isLowClosed : leftLow > rightLow;
  const endsEarlier = leftHigh === rightHigh ? !left.isHighClosed : leftHigh < rightHigh;
  const { low, isLowClosed } = startsLater ? left : right;
  const { high, isHighClosed } = endsEarlier ? left : right;
  return { low, high, isLowClosed, isHighClosed };
}

function getBounds({ low, high }: TypedInterval): [low: number, high: number] {
  return [low?.value.double ?? -Infinity, high?.value.double ?? Infinity];
}

import { addExact, negateExact, type Exact } from './exact';
import { approximateExact } from './exactApproximation';
import { getRational, type Value } from './value';

export type Sign = -1 | 0 | 1;

/** Doubles this close, relative to the larger one, differ by rounding error alone. */
const RELATIVE_TOLERANCE = 1e-12;

export function areDoublesClose(left: number, right: number): boolean {
  return Math.abs(left - right) <= RELATIVE_TOLERANCE * Math.max(Math.abs(left), Math.abs(right));
}

/** `left − right` in doubles, or 0 within the tolerance. A root with a residual is never 1. */
export function subtractDoubles(left: Value, right: Value): number {
  const residual = (left.residual ?? 0) - (right.residual ?? 0);
  const isRootAgainstOne =
    residual !== 0 && (Math.abs(left.double) === 1 || Math.abs(right.double) === 1);
  if (areDoublesClose(left.double, right.double) && !isRootAgainstOne) return 0;
  return left.double - right.double + residual;
}

/** The sign of `left − right`: exact if both have an exact form, otherwise within the tolerance. */
export function compareValues(left: Value, right: Value): Sign {
  if (!areDoublesClose(left.double, right.double)) return left.double < right.double ? -1 : 1;
  if (left.exact === null || right.exact === null)
    return Math.sign(subtractDoubles(left, right)) as Sign;
  const leftRational = getRational(left);
  const rightRational = getRational(right);
  if (leftRational && rightRational) return leftRational.compare(rightRational) as Sign;
  return getExactSign(addExact(left.exact, negateExact(right.exact)));
}

export function areValuesEqual(left: Value, right: Value): boolean {
  return compareValues(left, right) === 0;
}

export function getSign(value: Value): Sign {
  if (value.double !== 0) return value.double < 0 ? -1 : 1;
  // A non-zero exact form can underflow to a double of 0.
  return value.exact === null ? 0 : getExactSign(value.exact);
}

export function isZero(value: Value): boolean {
  return getSign(value) === 0;
}

function getExactSign(exact: Exact): Sign {
  if (exact.length === 0) return 0;
  const rational = exact.length === 1 ? exact[0].coefficient : approximateExact(exact);
  return rational.s < 0n ? -1 : 1;
}

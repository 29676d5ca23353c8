import { addEstimates, areEstimatesApart, negateEstimate } from './estimate';
import { addExact, negateExact, type Exact } from './exact';
import { approximateExact } from './exactApproximation';
import { getRational, type Value } from './value';

export type Sign = -1 | 0 | 1;

/** The sign of `left − right`. Inexact values are equal if they agree within their error bounds. */
export function compareValues(left: Value, right: Value): Sign {
  if (areEstimatesApart(left, right)) return left.double < right.double ? -1 : 1;
  if (left.exact === null || right.exact === null) {
    return Math.sign(addEstimates(left, negateEstimate(right)).double) as Sign;
  }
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

import {
  areValuesEqual,
  catchMathError,
  computeRoot,
  createValue,
  evaluateExpr,
  MathError,
  multiplyValues,
  PI,
  setNumberStyle,
  type AngleUnit,
  type RelationExpr,
  type Value,
} from '@/services/math';
import type { ModelQuantity } from '../model/model';

/** A triple root is found to only about this many digits. */
const CANDIDATE_DIGITS = 6;

/**
 * An exact value near the inexact `root` that is proved to satisfy `equation`, or else `root`.
 * A count is an integer by definition, so for it agreement in doubles is enough.
 */
export function confirmExactRoot(
  root: Value,
  equation: RelationExpr,
  { symbol, domain }: ModelQuantity,
  angleUnit: AngleUnit
): Value {
  const isCount = domain === 'count';
  const isRoot = (candidate: Value): boolean => {
    const [left, right] = equation.operands.map((side) =>
      evaluateExpr(side, { [symbol]: candidate }, angleUnit)
    );
    const isDecisive = isCount || (left.exact !== null && right.exact !== null);
    return isDecisive && areValuesEqual(left, right);
  };
  const confirmed = catchMathError(() => listCandidates(root, isCount).find(isRoot));
  return confirmed === undefined || confirmed instanceof MathError ? root : confirmed;
}

/** Exact arithmetic is slow, so only candidates within the error bound of `root` are listed. */
function listCandidates(root: Value, isCount: boolean): Value[] {
  const { double } = root;
  if (isCount) return [createValue(Math.round(double))];
  const square = double * double;
  return [
    roundDouble(double),
    multiplyValues(roundDouble(double / Math.PI), PI),
    ...(Number.isFinite(square) ? [computeRoot(roundDouble(square))] : []),
  ].filter((candidate) => areValuesEqual(candidate, root));
}

function roundDouble(double: number): Value {
  return setNumberStyle(createValue(Number(double.toPrecision(CANDIDATE_DIGITS))), 'auto');
}

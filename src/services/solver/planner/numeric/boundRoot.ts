import {
  areValuesEqual,
  catchMathError,
  createInexactValue,
  evaluateExpr,
  type AngleUnit,
  type RelationExpr,
  type Value,
} from '@/services/math';

/** The relative distances from a root at which its equation is tested: about 10⁻¹⁴ to 10⁻². */
const TEST_DISTANCES = Array.from({ length: 21 }, (_, index) => 1e-14 * 4 ** index);

/**
 * The numeric `root` of `equation` with an error bound: the distance at which the two sides no
 * longer agree within their own error bounds.
 */
export function boundRoot(
  root: number,
  equation: RelationExpr,
  unknown: string,
  angleUnit: AngleUnit
): Value {
  const isSatisfiedAt = (double: number): boolean => {
    const bindings = { [unknown]: createInexactValue(double) };
    const [left, right] = equation.operands.map((side) => evaluateExpr(side, bindings, angleUnit));
    return areValuesEqual(left, right);
  };
  const isExcluded = (double: number): boolean =>
    catchMathError(() => isSatisfiedAt(double)) !== true;
  const distance = TEST_DISTANCES.find(
    (candidate) => isExcluded(root * (1 - candidate)) && isExcluded(root * (1 + candidate))
  );
  return createInexactValue(root, root * (distance ?? 1));
}

/** Wide enough for the rounding error of a long derivation near a double root. */
const RELATIVE_TOLERANCE = 1e-7;

/** Whether two doubles that were derived in different ways stand for one value. */
export function isSameRoot(left: number, right: number): boolean {
  return Math.abs(left - right) <= RELATIVE_TOLERANCE * Math.abs(left);
}

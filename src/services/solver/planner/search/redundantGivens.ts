import {
  convertFromDegrees,
  countDecimalPlaces,
  countTypedPlaces,
  createMessage,
  getRational,
  type Value,
} from '@/services/math';
import { isAngle } from '../model/model';
import { createAssignment } from '../state/display';
import type { Given } from '../state/givens';
import type { State } from '../state/state';
import { findDerivableSymbols } from './derivableSymbols';
import { isFailure, searchSolutions, type Leaf } from './searchSolutions';

/** The `redundant` values follow from the `independent` ones, and are only checked. */
interface GivensSplit {
  readonly independent: readonly Given[];
  readonly redundant: readonly Given[];
}

const RELATIVE_TOLERANCE = 1e-9;

/** A small whole number is meant exactly: 6 is no rounding of √41. */
const MAX_WHOLE_NUMBER_ERROR = 0.01;

/**
 * Solves from the first `givens` that are independent, and checks the others. A clash can come
 * from solving with a rounded value, so it is retried with the rounded values checked instead.
 */
export function searchWithRedundancy(starts: readonly State[], givens: readonly Given[]): Leaf[] {
  const split = splitGivens(starts[0], givens);
  const leaves = checkGivens(
    starts.flatMap((start) => searchSolutions(start, split.independent)),
    split.redundant
  );
  if (split.redundant.length === 0 || !leaves.every(isFailure)) return leaves;

  const suspectSets = [
    givens.filter(hasDecimalPlaces),
    ...split.independent.filter(hasDecimalPlaces).map((given) => [given]),
  ];
  for (const suspects of suspectSets) {
    const trusted = givens.filter((given) => !suspects.includes(given));
    const { independent, redundant } = splitGivens(starts[0], [...trusted, ...suspects]);
    if (independent.every((given) => split.independent.includes(given))) continue;
    // The failures of a retry are not reported, so its paths end at their first clash.
    const hasClash = (state: State): boolean =>
      redundant.some((given) => clashesWithState(given, state));
    const otherLeaves = checkGivens(
      starts.flatMap((start) => searchSolutions(start, independent, hasClash)),
      redundant
    );
    if (!otherLeaves.every(isFailure)) return otherLeaves;
  }
  return leaves;
}

/** Each given is redundant if it follows from those before it. */
function splitGivens({ model, knowns }: State, givens: readonly Given[]): GivensSplit {
  const independent: Given[] = [];
  let derivable = new Set(knowns.keys());
  givens.forEach((given, index) => {
    const { symbol } = given.quantity;
    if (derivable.has(symbol)) return;
    independent.push(given);
    if (index < givens.length - 1) derivable = findDerivableSymbols(model, [...derivable, symbol]);
  });
  return { independent, redundant: givens.filter((given) => !independent.includes(given)) };
}

function checkGivens(leaves: Leaf[], redundant: readonly Given[]): Leaf[] {
  return redundant.reduce(
    (checked, given) =>
      checked.flatMap((leaf) => (isFailure(leaf) ? leaf : checkGiven(leaf, given))),
    leaves
  );
}

function checkGiven(leaf: Leaf, given: Given): Leaf[] {
  const { state } = leaf;
  const { symbol } = given.quantity;
  const derived = state.knowns.get(symbol)?.value;
  // A value that is redundant in general can still be needed for special values of the others.
  if (!derived) return searchSolutions(state, [given]);
  if (!clashesWithState(given, state)) return [leaf];
  const result = createAssignment(state, symbol, derived);
  const message = createMessage('planner.error.clash', { result });
  return [{ state, violation: { kind: 'clash', message, symbols: [symbol] } }];
}

/** True for a value typed with decimal places, which may have been rounded. */
function hasDecimalPlaces({ typed: { expr } }: Given): boolean {
  return expr.kind === 'number' && countTypedPlaces(expr) > 0;
}

/** True if the derived value does not round to the typed one. A fraction, a root or π is exact. */
function clashesWithState(given: Given, { knowns }: State): boolean {
  const derived = knowns.get(given.quantity.symbol)?.value;
  if (!derived) return false;
  const deviation = Math.abs(derived.double / given.value.double - 1);
  return deviation > getRelativeRoundingError(given) + RELATIVE_TOLERANCE;
}

/** An angle typed in radians is stored as a multiple of 180/π. */
function getRelativeRoundingError({ quantity, typed: { expr, value } }: Given): number {
  if (expr.kind === 'number') return computeRoundingError(value, countTypedPlaces(expr));
  if (!isAngle(quantity)) return 0;
  const radians = convertFromDegrees(value, 'rad');
  const rational = getRational(radians);
  const placeCount = rational && countDecimalPlaces(rational);
  return placeCount === null ? 0 : computeRoundingError(radians, placeCount);
}

/** Half a unit in the last of `placeCount` places, relative to `value`. */
function computeRoundingError(value: Value, placeCount: number): number {
  const error = (0.5 * 10 ** -placeCount) / value.double;
  return placeCount === 0 ? Math.min(error, MAX_WHOLE_NUMBER_ERROR) : error;
}

import { createMessage } from '@/services/math';
import { findUnit } from '@/services/units/unitTable';
import { getChoiceInput, hasInput, InputError, type Problem, type Working } from '../core';
import { createAssignment, findViolation } from './constraints';
import type { SystemDeclaration } from './declaration';
import { selectDistinctSolutions } from './distinctSolutions';
import {
  agreesWithGiven,
  getPiValue,
  hasDecimalPlaces,
  splitGivens,
  type Given,
  type GivensSplit,
} from './givens';
import { getModels } from './model';
import { presentSolutions } from './presentSolutions';
import { reportFailure } from './reportFailure';
import { searchSolutions, type Failure, type Leaf } from './search';
import { addKnown, createGiven, type State } from './state';

export const ANY_MODE_ID = 'any';

export interface SystemResult {
  readonly working: Working;
  /** One for each branch of `working`. */
  readonly solutions: readonly State[];
}

/** Derives all that follows from `givens`. Throws InputError if they fit no solution. */
export function solveSystem(
  system: SystemDeclaration,
  problem: Problem,
  givens: readonly Given[]
): SystemResult {
  const { settings, method, mode, inputs } = problem;
  const starts = getModels(system, settings.angleUnit, method).map((model): State => {
    const pi = getPiValue(settings.pi);
    return { model, pi, unitSymbol: getUnitSymbol(problem), knowns: new Map() };
  });
  validateDomains(starts[0], givens);
  const leaves =
    mode.id === ANY_MODE_ID
      ? searchWithRedundancy(starts, givens)
      : searchSplit(starts, { independent: givens, redundant: [] });
  const solutions = selectDistinctSolutions(
    leaves.filter((leaf) => !isFailure(leaf)).map(({ state }) => state),
    system
  );
  const working =
    solutions.length > 0
      ? presentSolutions(system, { givens, solutions, leaves })
      : reportFailure(leaves.filter(isFailure), inputs);
  return { working, solutions };
}

export function getUnitSymbol(problem: Problem): string | undefined {
  return hasInput(problem, 'unit') ? findUnit(getChoiceInput(problem, 'unit'))?.symbol : undefined;
}

function isFailure(leaf: Leaf): leaf is Failure {
  return leaf.violation !== null;
}

/** A value that is wrong by itself is reported before any conflict between values. */
function validateDomains(start: State, givens: readonly Given[]): void {
  for (const { quantity, value } of givens) {
    const state = addKnown(start, quantity.symbol, createGiven(value));
    const violation = findViolation(state, quantity.symbol);
    if (violation && !violation.rule?.isNoSolution && !violation.rule?.redirect) {
      throw new InputError({ message: violation.message, fieldKey: quantity.key });
    }
  }
}

/** Checks the last of the redundant values. After a clash, any rounded one is checked instead. */
function searchWithRedundancy(starts: readonly State[], givens: readonly Given[]): Leaf[] {
  const [{ model }] = starts;
  const split = splitGivens(model, givens);
  const leaves = searchSplit(starts, split);
  if (split.redundant.length === 0 || !leaves.every(isFailure)) return leaves;
  const rounded = givens.filter(hasDecimalPlaces);
  const suspectSets = split.independent.filter(hasDecimalPlaces).map((given) => [given]);
  for (const suspects of suspectSets.length > 0 ? [rounded, ...suspectSets] : []) {
    const reordered = [...givens.filter((given) => !suspects.includes(given)), ...suspects];
    const otherLeaves = searchSplit(starts, splitGivens(model, reordered));
    if (!otherLeaves.every(isFailure)) return otherLeaves;
  }
  return leaves;
}

function searchSplit(starts: readonly State[], { independent, redundant }: GivensSplit): Leaf[] {
  const values = new Map(independent.map(({ quantity, value }) => [quantity.symbol, value]));
  return redundant.reduce(
    (leaves, given) => leaves.flatMap((leaf) => (isFailure(leaf) ? leaf : checkGiven(leaf, given))),
    starts.flatMap((start) => searchSolutions(start, values))
  );
}

function checkGiven(leaf: Leaf, given: Given): Leaf[] {
  const { state } = leaf;
  const { symbol } = given.quantity;
  const derived = state.knowns.get(symbol)?.value;
  // A value that is redundant in general can still be needed for special values of the others.
  if (!derived) return searchSolutions(state, new Map([[symbol, given.value]]));
  if (agreesWithGiven(derived, given)) return [leaf];
  const result = createAssignment(state, symbol, derived);
  const message = createMessage('planner.error.clash', { result });
  return [{ state, violation: { kind: 'clash', message, symbols: [symbol] } }];
}

import { MathError } from '@/services/math';
import { InputError, type Problem, type Working } from '../core';
import { isReliableSize } from '../core/validateAccuracy';
import { findViolation } from './constraints/violations';
import type { SystemDeclaration } from './model/declaration';
import { getModels } from './model/parseModel';
import { presentSolutions } from './presentation/presentSolutions';
import { reportFailure } from './presentation/reportFailure';
import { selectDistinctSolutions } from './search/distinctSolutions';
import { searchWithRedundancy } from './search/redundantGivens';
import { searchWithRoundedCount } from './search/roundedCount';
import { isFailure, searchSolutions, type Leaf } from './search/searchSolutions';
import { getPiValue, getUnitSymbol, type Given } from './state/givens';
import {
  addKnown,
  createGivenKnown,
  getKnown,
  listRequiredSymbols,
  type State,
} from './state/state';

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
  const pi = getPiValue(settings.pi);
  const unitSymbol = getUnitSymbol(problem);
  const starts = getModels(system, settings.angleUnit, method).map((model): State => ({
    model,
    pi,
    unitSymbol,
    knowns: new Map(),
  }));
  validateDomains(starts[0], givens);
  const leaves =
    mode.id === ANY_MODE_ID
      ? searchFromAnyGivens(starts, givens)
      : starts.flatMap((start) => searchSolutions(start, givens));
  if (leaves.some(hasDoubtfulViolation)) throw new MathError('cancellation');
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

function searchFromAnyGivens(starts: readonly State[], givens: readonly Given[]): Leaf[] {
  const leaves = searchWithRedundancy(starts, givens);
  return [...leaves, ...leaves.flatMap((leaf) => searchWithRoundedCount(leaf, givens))];
}

/** A conflict between values that have lost their digits does not show that a solution is absent. */
function hasDoubtfulViolation({ state, violation }: Leaf): boolean {
  return listRequiredSymbols(state, violation?.symbols ?? [])
    .map((symbol) => getKnown(state, symbol).value)
    .some((value) => value.double !== 0 && !isReliableSize(value));
}

/** A value that is wrong by itself is reported before any conflict between values. */
function validateDomains(start: State, givens: readonly Given[]): void {
  for (const { quantity, value } of givens) {
    const state = addKnown(start, quantity.symbol, createGivenKnown(value));
    const violation = findViolation(state, quantity.symbol);
    if (violation && !violation.rule?.isNoSolution && !violation.rule?.redirect) {
      throw new InputError({ message: violation.message, fieldKey: quantity.key });
    }
  }
}

import { createMessage, createValue } from '@/services/math';
import { createStep } from '../../core';
import { isActive } from '../constraints/comparisons';
import { findViolation } from '../constraints/violations';
import { deferCreation } from '../memoize';
import { createAssignment } from '../state/display';
import type { Given } from '../state/givens';
import { addKnown, getKnown, listRequiredSymbols, type Known } from '../state/state';
import { searchWithRedundancy } from './redundantGivens';
import { isFailure, type Leaf } from './searchSolutions';

/**
 * Rounded lengths give a count such as n ≈ 9.004. If `leaf` failed for that reason, solves again
 * from the nearest integer. Empty unless `givens` agree with it and with neither of its neighbors.
 */
export function searchWithRoundedCount(leaf: Leaf, givens: readonly Given[]): Leaf[] {
  const { state, violation } = leaf;
  if (violation?.kind !== 'domain') return [];
  const [symbol] = violation.symbols;
  if (state.model.quantities[symbol].domain !== 'count') return [];

  const unrounded = getKnown(state, symbol);
  const searchFromCount = (count: number): Leaf[] => {
    const value = createValue(count);
    const getSteps = deferCreation(() => [
      ...listRequiredSymbols(state, [symbol]).flatMap((name) => getKnown(state, name).getSteps()),
      createStep(
        createMessage('planner.step.roundCount'),
        null,
        createAssignment(state, symbol, value)
      ),
    ]);
    const known: Known = { ...unrounded, value, sources: [], getSteps };
    const start = addKnown({ ...state, knowns: new Map() }, symbol, known);
    if (findViolation(start, symbol)) return [];
    return searchWithRedundancy([start], givens).filter((result) => !isFailure(result));
  };
  const nearest = Math.round(unrounded.value.double);
  const leaves = searchFromCount(nearest).filter((result) =>
    unrounded.move?.relations.every((relation) => isActive(result.state, relation))
  );
  const fitsCount = (count: number): boolean => searchFromCount(count).length > 0;
  return leaves.length === 0 || [nearest - 1, nearest + 1].some(fitsCount) ? [] : leaves;
}

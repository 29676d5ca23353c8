import { createMessage } from '@/services/math';
import { findViolation, type Violation } from '../constraints/violations';
import { findDirectMove, listConditionalMoves } from '../direct/directMove';
import type { Given } from '../state/givens';
import { addKnown, createGivenKnown, type Known, type Move, type State } from '../state/state';
import { findSubstitutionMove, type SelectedPlans } from '../substitution/substitutionMove';

/** The end of one path of the search: a solution, or a Failure. */
export interface Leaf {
  readonly state: State;
  readonly violation: Violation | null;
  /** The move that had no outcome. */
  readonly failedMove?: Move;
}

export interface Failure extends Leaf {
  readonly violation: Violation;
}

/** What all paths of one search share. */
interface Search {
  readonly selectedPlans: SelectedPlans;
  readonly isPruned: (state: State) => boolean;
}

export function isFailure(leaf: Leaf): leaf is Failure {
  return leaf.violation !== null;
}

/**
 * Adds `givens` to `start` and derives all that follows, forking at several outcomes. A path whose
 * state `isPruned` gives no leaf.
 */
export function searchSolutions(
  start: State,
  givens: readonly Given[],
  isPruned: Search['isPruned'] = () => false
): Leaf[] {
  let state = start;
  for (const { quantity, value } of givens) {
    state = addKnown(state, quantity.symbol, createGivenKnown(value));
    const violation = findViolation(state, quantity.symbol);
    if (violation) return [{ state, violation }];
  }
  return expandState(state, { selectedPlans: new Map(), isPruned });
}

function expandState(state: State, search: Search): Leaf[] {
  if (search.isPruned(state)) return [];
  const move = findDirectMove(state) ?? findSubstitutionMove(state, search.selectedPlans);
  const moves = move ? [move] : listConditionalMoves(state);
  if (moves.length === 0) return [{ state, violation: null }];
  return moves.flatMap((alternative) => applyMove(state, alternative, search));
}

function applyMove(state: State, move: Move, search: Search): Leaf[] {
  const { symbol, relations, outcomes } = move;
  const sources = relations
    .flatMap((relation) => relation.symbols)
    .filter((source) => state.knowns.has(source));
  if (outcomes.length === 0) {
    const { failureKey } = state.model.quantities[symbol];
    const message = failureKey ? createMessage(failureKey) : move.explainFailure().message;
    return [{ state, violation: { kind: 'noRoot', message, symbols: sources }, failedMove: move }];
  }
  return outcomes.flatMap((outcome) => {
    const known: Known = { ...outcome, move, sources };
    const next = addKnown(state, symbol, known);
    const violation = findViolation(next, symbol);
    return violation ? [{ state: next, violation }] : expandState(next, search);
  });
}

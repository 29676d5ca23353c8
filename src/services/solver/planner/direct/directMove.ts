import { MathError } from '@/services/math';
import { isAngle, type Relation } from '../model/model';
import { getKnown, type Move, type State } from '../state/state';
import {
  findOnlyUnknown,
  isCandidate,
  solveForSymbol,
  solveRelation,
  type Candidate,
} from './candidates';
import { createDirectMove } from './directSteps';
import { hasExactOperands, isSimpleValue } from './exactRatios';

/** A formula that loses more than this to cancellation gives way to another one. */
const MAX_RELATIVE_ERROR = 1e-10;

/**
 * Solves a relation that has one unknown. The order of the relations selects the unknown, except
 * that a fork or a loss of accuracy is put off. Throws MathError if no result fits a double.
 */
export function findDirectMove(state: State): Move | null {
  const postponed: Candidate[] = [];
  let rangeError: MathError | null = null;
  for (const relation of state.model.relations) {
    const candidate = solveRelation(state, relation);
    if (candidate instanceof MathError) {
      rangeError = candidate;
    } else if (candidate !== null) {
      if (candidate.roots.length <= 1 && isAccurate(candidate)) {
        return createDirectMove(state, selectFormula(state, candidate));
      }
      postponed.push(candidate);
    }
  }
  if (postponed.length === 0) {
    if (rangeError) throw rangeError;
    return null;
  }
  const [mostAccurate] = [...postponed].sort(
    (left, right) => getRelativeError(left) - getRelativeError(right)
  );
  return createDirectMove(state, postponed.find(isAccurate) ?? mostAccurate);
}

/**
 * Solves each relation whose condition depends on its own unknown, such as the parity of n. The
 * search then drops the outcomes that contradict the relations whose conditions do hold.
 */
export function listConditionalMoves(state: State): Move[] {
  return state.model.relations
    .filter(({ canDecideCondition }) => canDecideCondition)
    .map((relation) => {
      const symbol = findOnlyUnknown(state, relation);
      const isUndecided = symbol !== null && relation.condition?.symbols.includes(symbol);
      return isUndecided ? solveForSymbol(state, relation, symbol) : null;
    })
    .filter(isCandidate)
    .map((candidate) => createDirectMove(state, candidate));
}

/** Of the formulas for one unknown, prefers an exact result, and then given values to derived ones. */
function selectFormula(state: State, first: Candidate): Candidate {
  const { symbol } = first;
  if (first.roots.length === 0) return first;
  const relations = state.model.relations
    .filter((relation) => relation.symbols.includes(symbol) && findOnlyUnknown(state, relation))
    .filter((relation) => relation === first.relation || !relation.isFallback)
    .sort((left, right) => getCost(state, left, symbol) - getCost(state, right, symbol));
  let cheapest: Candidate | null = null;
  for (const relation of relations) {
    if (cheapest && !hasExactOperands(state, relation)) continue;
    const candidate = relation === first.relation ? first : solveRelation(state, relation);
    if (!isCandidate(candidate) || candidate.roots.length !== 1 || !isAccurate(candidate)) continue;
    if (candidate.roots[0].value.exact !== null) return candidate;
    cheapest ??= candidate;
  }
  return findExactCandidate(state, symbol) ?? cheapest ?? first;
}

function findExactCandidate(state: State, symbol: string): Candidate | null {
  for (const relation of state.model.exactFormulas) {
    if (relation.symbols[0] !== symbol || !hasExactOperands(state, relation)) continue;
    const candidate = solveRelation(state, relation);
    if (!isCandidate(candidate)) continue;
    if (candidate.roots.some(({ value }) => isSimpleValue(value))) return candidate;
  }
  return null;
}

/** A derived operand costs 1, or 2 if it is rounded. A sum of angles is free. */
function getCost(state: State, { symbols, isFallback }: Relation, unknown: string): number {
  if (isFallback) return Number.MAX_SAFE_INTEGER;
  if (symbols.every((symbol) => isAngle(state.model.quantities[symbol]))) return -1;
  return symbols
    .filter((symbol) => symbol !== unknown)
    .map((symbol) => getKnown(state, symbol))
    .filter(({ move }) => move !== null)
    .reduce((cost, { value }) => cost + (value.exact === null ? 2 : 1), 0);
}

/** An inexact zero has no correct digit. */
function getRelativeError({ roots }: Candidate): number {
  const errors = roots.map(({ value }) => {
    if (value.exact !== null) return 0;
    return value.double === 0 ? 1 : Math.min(value.error / Math.abs(value.double), 0.5);
  });
  return Math.max(0, ...errors);
}

function isAccurate(candidate: Candidate): boolean {
  return getRelativeError(candidate) <= MAX_RELATIVE_ERROR;
}

import {
  areValuesEqual,
  evaluateExpr,
  MathError,
  substituteSymbols,
  type Expr,
  type Value,
} from '@/services/math';
import { isolateSymbol } from '../algebra/isolateSymbol';
import { catchMathError, isRangeError } from '../catchMathError';
import { isAngle, type Relation } from '../model';
import { confirmExactRoot } from '../numeric/confirmExactRoot';
import { isActive, isInDomain } from '../search/constraints';
import { createScope, getKnown, type Move, type Scope, type State } from '../state';
import { createDirectMove, findRatioFormula, type Candidate, type Root } from './directSteps';
import { hasExactOperands, insertRatios, isSimpleValue, selectRatios } from './exactRatios';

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
  return state.model.relations.flatMap((relation) => {
    const symbol = findOnlyUnknown(state, relation);
    if (symbol === null || !relation.condition?.symbols.includes(symbol)) return [];
    const candidate = solveForSymbol(state, relation, symbol);
    return candidate === null || candidate instanceof MathError
      ? []
      : [createDirectMove(state, candidate)];
  });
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
    if (candidate === null || candidate instanceof MathError) continue;
    if (candidate.roots.length !== 1 || !isAccurate(candidate)) continue;
    if (candidate.roots[0].value.exact !== null) return candidate;
    cheapest ??= candidate;
  }
  return findExactCandidate(state, symbol) ?? cheapest ?? first;
}

function findExactCandidate(state: State, symbol: string): Candidate | null {
  for (const relation of state.model.exactFormulas) {
    if (relation.symbols[0] !== symbol || !hasExactOperands(state, relation)) continue;
    const candidate = solveRelation(state, relation);
    if (candidate === null || candidate instanceof MathError) continue;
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

function findOnlyUnknown({ knowns }: State, { symbols }: Relation): string | null {
  const unknowns = symbols.filter((symbol) => !knowns.has(symbol));
  return unknowns.length === 1 ? unknowns[0] : null;
}

function solveRelation(state: State, relation: Relation): Candidate | MathError | null {
  const symbol = findOnlyUnknown(state, relation);
  return symbol !== null && isActive(state, relation)
    ? solveForSymbol(state, relation, symbol)
    : null;
}

/** Null if `relation` does not apply or divides by zero, and a MathError if no double holds a root. */
function solveForSymbol(
  state: State,
  relation: Relation,
  symbol: string
): Candidate | MathError | null {
  if (relation.compute && symbol !== relation.symbols[0]) return null;
  const { model } = state;
  const scope = createScope(state, relation);
  const formulas = isolateSymbol(relation, { symbol, model, values: scope.values });
  if (formulas.length === 0) return null;

  const [principalFormula] = formulas;
  const ratioFormula = relation.hasTrigonometry ? findRatioFormula(principalFormula) : undefined;
  const ratios = selectRatios(state, relation, ratioFormula ?? principalFormula, scope.values);
  const realRoots: Root[] = [];
  for (const expr of formulas) {
    const root = catchMathError(() =>
      evaluateRoot(state, relation, symbol, insertRatios(expr, ratios), scope)
    );
    if (root instanceof MathError) {
      if (isRangeError(root)) return root;
      if (root.reason === 'divisionByZero') return null;
    } else if (!realRoots.some((other) => areValuesEqual(other.value, root))) {
      realRoots.push({ expr, value: root });
    }
  }
  const roots = realRoots.filter(({ value }) => isInDomain(value, model.quantities[symbol], model));
  // One root outside the domain is kept, so that the message can name it.
  return {
    relation,
    symbol,
    scope,
    principalFormula,
    ratios,
    roots: roots.length > 0 ? roots : realRoots.slice(0, 1),
  };
}

function evaluateRoot(
  { model: { angleUnit, quantities } }: State,
  relation: Relation,
  symbol: string,
  expr: Expr,
  { values, substitutions }: Scope
): Value {
  const value = relation.compute ? relation.compute(values) : evaluateExpr(expr, values, angleUnit);
  if (value.exact !== null || quantities[symbol].domain !== 'count') return value;
  const operands = relation.expr.operands.map((side) => substituteSymbols(side, substitutions));
  return confirmExactRoot(value, { ...relation.expr, operands }, quantities[symbol], angleUnit);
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

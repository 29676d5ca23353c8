import {
  areValuesEqual,
  catchMathError,
  evaluateExpr,
  isRangeError,
  MathError,
  substituteSymbols,
  type Expr,
  type Value,
} from '@/services/math';
import { isolateSymbol } from '../algebra/isolateSymbol';
import { isActive } from '../constraints/comparisons';
import { isInDomain } from '../constraints/domains';
import type { Relation } from '../model/model';
import { confirmExactRoot } from '../numeric/confirmExactRoot';
import { createScope, type Scope } from '../state/scope';
import type { ExactRatio, State } from '../state/state';
import { findRatioFormula, insertRatios, selectRatios } from './exactRatios';

export interface Root {
  /** The right side of the rearranged relation. */
  readonly expr: Expr;
  readonly value: Value;
}

/** A relation solved for its only unknown, `symbol`. */
export interface Candidate {
  readonly relation: Relation;
  readonly symbol: string;
  readonly scope: Scope;
  readonly principalFormula: Expr;
  readonly roots: readonly Root[];
  /** Put in for the functions of rounded angles. */
  readonly ratios: readonly ExactRatio[];
}

/** Null if a relation does not apply or divides by zero, and a MathError if no double holds a root. */
type Attempt = Candidate | MathError | null;

export function isCandidate(attempt: Attempt): attempt is Candidate {
  return attempt !== null && !(attempt instanceof MathError);
}

export function findOnlyUnknown({ knowns }: State, { symbols }: Relation): string | null {
  const unknowns = symbols.filter((symbol) => !knowns.has(symbol));
  return unknowns.length === 1 ? unknowns[0] : null;
}

export function solveRelation(state: State, relation: Relation): Attempt {
  const symbol = findOnlyUnknown(state, relation);
  return symbol !== null && isActive(state, relation)
    ? solveForSymbol(state, relation, symbol)
    : null;
}

/** Unlike `solveRelation`, ignores the condition of `relation`. */
export function solveForSymbol(state: State, relation: Relation, symbol: string): Attempt {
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

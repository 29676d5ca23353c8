import {
  catchMathError,
  createMessage,
  createRelation,
  createSymbol,
  MathError,
  substituteSymbols,
  type Expr,
  type RelationExpr,
} from '@/services/math';
import { createEqualities, createStep, type Step } from '../../core';
import { foldConstants } from '../algebra/foldConstants';
import { isolateSymbol } from '../algebra/isolateSymbol';
import { findQuadraticForm, type QuadraticForm } from '../algebra/quadraticForm';
import { listNodes } from '../algebra/searchExpr';
import { memoizeByObject } from '../memoize';
import type { Relation } from '../model/model';
import { compileExpr } from '../numeric/compileExpr';
import { createSearchGrid } from '../numeric/createSearchGrid';
import { describeRearrangement } from '../presentation/stepParts';
import { createScope } from '../state/scope';
import type { State } from '../state/state';
import type { Link, SubstitutionPlan } from './substitutionPlan';

/** One formula of a link. A link with two formulas forks the plan into two equations. */
interface SolvedLink extends Link {
  readonly inSymbols: Expr;
  readonly inParameter: Expr;
}

/** The closing relation of a plan, in terms of its parameter alone. */
export interface Equation {
  readonly expr: RelationExpr;
  /** Null if the equation has to be solved numerically. */
  readonly form: QuadraticForm | null;
  readonly solvedLinks: readonly SolvedLink[];
}

/** A larger expression is unreadable on a phone, so only its formula in symbols is shown. */
const MAX_DISPLAYED_NODE_COUNT = 45;

const IDENTITY_TOLERANCE = 1e-12;

/** The plans of one state have links in common. One that depends on no fork is solved once. */
const getSharedLinks = memoizeByObject(() => new Map<Link, readonly SolvedLink[]>());

/** Carries out a plan with the values of `state`. Throws MathError if one does not fit a formula. */
export function listEquations(
  state: State,
  { parameter, links, closing }: SubstitutionPlan
): Equation[] {
  const { model } = state;
  const expressInParameter = (
    expr: Expr,
    relation: Relation,
    solvedLinks: readonly SolvedLink[]
  ): Expr => {
    const { substitutions } = createScope(state, relation);
    for (const { symbol, inParameter } of solvedLinks) substitutions[symbol] = inParameter;
    return foldConstants(substituteSymbols(expr, substitutions), parameter, model.angleUnit);
  };
  const solveLink = (
    { symbol, relation }: Link,
    solvedLinks: readonly SolvedLink[]
  ): SolvedLink[] =>
    isolateSymbol(relation, { symbol, model, values: {} }).map((inSymbols) => {
      const inParameter = expressInParameter(inSymbols, relation, solvedLinks);
      return { symbol, relation, inSymbols, inParameter };
    });

  const sharedLinks = getSharedLinks(state);
  let forks: SolvedLink[][] = [[]];
  for (const link of links) {
    if (forks.length === 1 && !sharedLinks.has(link))
      sharedLinks.set(link, solveLink(link, forks[0]));
    forks = forks.flatMap((fork) =>
      (sharedLinks.get(link) ?? solveLink(link, fork)).map((solvedLink) => [...fork, solvedLink])
    );
  }
  return forks.map((solvedLinks) => {
    const [left, right] = closing.expr.operands.map((side) =>
      expressInParameter(side, closing, solvedLinks)
    );
    const expr = createRelation(left, '=', right);
    const form = catchMathError(() => findQuadraticForm(expr));
    return { expr, form: form instanceof MathError ? null : form, solvedLinks };
  });
}

/** True if special values, such as two equal angles, have made `parameter` drop out. */
export function isIdentity(state: State, parameter: string, { expr, form }: Equation): boolean {
  if (form) return false;
  const { quantities, angleUnit } = state.model;
  const [computeLeft, computeRight] = expr.operands.map((side) => compileExpr(side, angleUnit));
  const grid = createSearchGrid(quantities[parameter], state);
  const centerIndex = Math.floor(grid.length / 2);
  return grid
    .slice(centerIndex, centerIndex + 3)
    .map((double) => ({ [parameter]: { double } }))
    .every(
      (values) => Math.abs(computeLeft(values) / computeRight(values) - 1) <= IDENTITY_TOLERANCE
    );
}

/** A step for each link, and one that puts them all into the closing relation. */
export function createEquationSteps(
  state: State,
  { parameter, closing }: SubstitutionPlan,
  { expr, solvedLinks }: Equation
): Step[] {
  const sentenceKey = solvedLinks.length > 0 ? 'planner.step.putInAll' : 'planner.step.putInValues';
  const displayed = isReadable(expr)
    ? expr
    : substituteSymbols(closing.expr, createScope(state, closing).substitutions);
  const closingStep: Step = {
    ...createStep(closing.explanation, displayed),
    premise: closing.expr,
    rearrangement: createMessage(sentenceKey, { symbol: createSymbol(parameter) }),
  };
  return [...solvedLinks.map((link) => createLinkStep(link, parameter)), closingStep];
}

function createLinkStep(
  { symbol, relation, inSymbols, inParameter }: SolvedLink,
  parameter: string
): Step {
  const subject = createSymbol(symbol);
  const isUnchanged = relation.symbols.every((name) => name === symbol || name === parameter);
  const sides = isUnchanged || !isReadable(inParameter) ? [inSymbols] : [inSymbols, inParameter];
  return {
    ...createStep(relation.explanation, createEqualities([subject, ...sides])),
    ...describeRearrangement(relation, subject),
  };
}

function isReadable(expr: Expr): boolean {
  return listNodes(expr).length <= MAX_DISPLAYED_NODE_COUNT;
}

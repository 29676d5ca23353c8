import {
  createInexactValue,
  createMessage,
  createRelation,
  createSymbol,
  isZero,
  MathError,
  substituteSymbols,
  type Expr,
  type RelationExpr,
} from '@/services/math';
import { createStep, type Step } from '../core';
import { foldConstants } from './algebra/foldConstants';
import { isolateSymbol } from './algebra/isolateSymbol';
import { findQuadraticForm, type QuadraticForm } from './algebra/quadraticForm';
import { listNodes } from './algebra/searchExpr';
import { catchMathError, isDomainError } from './catchMathError';
import { describeRearrangement, explainMissingRoot } from './directSteps';
import { solveNumerically, solveQuadraticForm } from './equationRoots';
import { isAngle, type Relation } from './model';
import { createEstimate } from './numeric/estimateExpr';
import { createScope, type Move, type Outcome, type State } from './state';
import { findPlans, listParameters, type Link, type SubstitutionPlan } from './substitutionPlan';

/** Some links of a plan with values put in. A link with two formulas forks the chain. */
interface Chain {
  /** By symbol, in terms of the parameter. */
  readonly expressions: Readonly<Record<string, Expr>>;
  readonly steps: readonly Step[];
}

interface Equation {
  readonly expr: RelationExpr;
  readonly form: QuadraticForm | null;
  readonly steps: readonly Step[];
}

interface Attempt {
  readonly plan: SubstitutionPlan;
  readonly equations: readonly Equation[];
}

/** Bounds the time spent on looking for an equation that can be solved exactly. */
const MAX_ATTEMPT_COUNT = 8;

/** Above the difficulty of every equation that is solved exactly. */
const NUMERIC_DIFFICULTY = 100;
const ROOT_DIFFICULTY = 3;

/** A larger expression is unreadable on a phone, so only its formula in symbols is shown. */
const MAX_DISPLAYED_NODE_COUNT = 45;

/** Roots from different chains, or on both sides of a double root, that are one root. */
const SAME_ROOT_TOLERANCE = 1e-7;

/** Puts relations into each other until one unknown is left, and solves for it. */
export function findSubstitutionMove(state: State): Move | null {
  const plan = selectPlan(removeExactForms(state));
  return plan && createMove(state, { plan, equations: listEquations(state, plan) });
}

/** Plans are compared in doubles, which is several times as fast as exact arithmetic. */
function removeExactForms(state: State): State {
  const entries = [...state.knowns].map(
    ([symbol, known]) =>
      [symbol, { ...known, value: createInexactValue(known.value.double) }] as const
  );
  return { ...state, knowns: new Map(entries) };
}

/** The plan with the easiest equation. Throws MathError if no equation fits in doubles. */
function selectPlan(state: State): SubstitutionPlan | null {
  const { model, knowns } = state;
  const plans = listParameters(model, knowns)
    .flatMap((parameter) => findPlans(model, knowns, parameter))
    .sort((left, right) => getPlanCost(left) - getPlanCost(right));
  let best: Attempt | null = null;
  let rangeError: MathError | null = null;
  for (const plan of plans.slice(0, MAX_ATTEMPT_COUNT)) {
    const isLonger = best !== null && getPlanCost(plan) > getPlanCost(best.plan);
    if (best && isLonger && getDifficulty(best) < NUMERIC_DIFFICULTY) break;
    if (best && hasUnknownAngleFunction(state, plan)) continue;
    const equations = catchMathError(() => listEquations(state, plan));
    if (equations instanceof MathError) {
      if (equations.reason !== 'divisionByZero' && !isDomainError(equations))
        rangeError = equations;
    } else if (best === null || getDifficulty({ plan, equations }) < getDifficulty(best)) {
      best = { plan, equations };
    }
  }
  if (best === null && rangeError) throw rangeError;
  return best && best.plan;
}

/** Trigonometric functions rarely leave an equation that can be solved exactly. */
function getPlanCost(plan: SubstitutionPlan): number {
  return listRelations(plan).reduce((cost, { hasFunction }) => cost + (hasFunction ? 1.5 : 1), 0);
}

/** Such a plan cannot give a polynomial equation. */
function hasUnknownAngleFunction({ model, knowns }: State, plan: SubstitutionPlan): boolean {
  const isUnknownAngle = (symbol: string): boolean =>
    !knowns.has(symbol) && isAngle(model.quantities[symbol]);
  return listRelations(plan).some(
    ({ hasFunction, symbols }) => hasFunction && symbols.some(isUnknownAngle)
  );
}

function listRelations({ links, closing }: SubstitutionPlan): Relation[] {
  return [...links.map(({ relation }) => relation), closing];
}

function getDifficulty({ equations }: Attempt): number {
  return Math.max(...equations.map(rateEquation));
}

/** Linear is easier than quadratic, and that than biquadratic. Each root or function adds more. */
function rateEquation({ expr, form }: Equation): number {
  const obstacles = listNodes(expr).filter(({ kind }) => kind === 'root' || kind === 'call');
  const formDifficulty = form && (isZero(form.coefficients[0]) ? 0 : form.exponent);
  return (formDifficulty ?? NUMERIC_DIFFICULTY) + ROOT_DIFFICULTY * obstacles.length;
}

function listEquations(state: State, { parameter, links, closing }: SubstitutionPlan): Equation[] {
  const chains = links.reduce<Chain[]>(
    (previous, link) => previous.flatMap((chain) => extendChain(state, chain, link, parameter)),
    [{ expressions: {}, steps: [] }]
  );
  const sentenceKey = links.length > 0 ? 'planner.step.putInAll' : 'planner.step.putInValues';
  return chains.map((chain) => {
    const [left, right] = closing.expr.operands.map((side) =>
      substituteChain(state, chain, closing, side, parameter)
    );
    const expr = createRelation(left, '=', right);
    const withValues = substituteSymbols(closing.expr, createScope(state, closing).substitutions);
    const step: Step = {
      ...createStep(closing.explanation, isReadable(expr) ? expr : withValues),
      premise: closing.expr,
      rearrangement: createMessage(sentenceKey, { symbol: createSymbol(parameter) }),
    };
    const form = catchMathError(() => findQuadraticForm(expr));
    return { expr, form: form instanceof MathError ? null : form, steps: [...chain.steps, step] };
  });
}

function extendChain(state: State, chain: Chain, link: Link, parameter: string): Chain[] {
  const { symbol, relation } = link;
  const subject = createSymbol(symbol);
  return isolateSymbol(relation.expr, { symbol, model: state.model, values: {} }).map((expr) => {
    const expression = substituteChain(state, chain, relation, expr, parameter);
    const isUnchanged = relation.symbols.every((name) => name === symbol || name === parameter);
    const sides = isUnchanged || !isReadable(expression) ? [expr] : [expr, expression];
    const formula: Expr = {
      kind: 'relation',
      operands: [subject, ...sides],
      operators: sides.map(() => '='),
    };
    const step: Step = {
      ...createStep(relation.explanation, formula),
      ...describeRearrangement(relation, subject),
    };
    return {
      expressions: { ...chain.expressions, [symbol]: expression },
      steps: [...chain.steps, step],
    };
  });
}

/** `expr`, a part of `relation`, in terms of `parameter` alone. */
function substituteChain(
  state: State,
  { expressions }: Chain,
  relation: Relation,
  expr: Expr,
  parameter: string
): Expr {
  const { substitutions } = createScope(state, relation);
  const substituted = substituteSymbols(expr, { ...substitutions, ...expressions });
  return foldConstants(substituted, parameter, state.model.angleUnit);
}

/** Null if these particular values satisfy the equation whatever the parameter is. */
function createMove(state: State, { plan, equations }: Attempt): Move | null {
  const { parameter } = plan;
  const outcomes: Outcome[] = [];
  for (const equation of equations) {
    const solved = equation.form
      ? solveQuadraticForm(state, parameter, equation.form)
      : solveNumerically(state, parameter, equation.expr);
    if (solved === null) return null;
    for (const { value, steps } of solved.roots) {
      const tolerance = SAME_ROOT_TOLERANCE * Math.abs(value.double);
      if (outcomes.some((other) => Math.abs(other.value.double - value.double) <= tolerance)) {
        continue;
      }
      const getSteps = (): Step[] => [...equation.steps, ...solved.steps, ...steps];
      outcomes.push({ value, error: createEstimate(value.double).error, getSteps });
    }
  }
  return {
    symbol: parameter,
    relations: listRelations(plan),
    outcomes,
    explainFailure: () => explainMissingRoot(parameter, plan.closing),
  };
}

function isReadable(expr: Expr): boolean {
  return listNodes(expr).length <= MAX_DISPLAYED_NODE_COUNT;
}

import { catchMathError, isRangeError, isZero, MathError, removeExactForm } from '@/services/math';
import { listNodes } from '../algebra/searchExpr';
import { isAngle } from '../model/model';
import type { State } from '../state/state';
import { isIdentity, listEquations, type Equation } from './substitutionEquations';
import { listPlans, listRelations, type SubstitutionPlan } from './substitutionPlan';

interface RatedPlan {
  readonly plan: SubstitutionPlan;
  /** Rates the length of the plan. */
  readonly cost: number;
  /** Rates the equation that the plan leads to. */
  readonly difficulty: number;
}

/** Bounds the time spent on looking for an equation that can be solved exactly. */
const MAX_ATTEMPT_COUNT = 8;

/** The bound while every plan has failed, as many do for the equal angles of a regular figure. */
const MAX_FAILED_ATTEMPT_COUNT = 32;

/** Above the difficulty of every equation that is solved exactly. */
const NUMERIC_DIFFICULTY = 100;
const ROOT_DIFFICULTY = 3;

/** Of the shortest plans, the one with the easiest equation. Throws MathError if none fits doubles. */
export function selectPlan(exactState: State): SubstitutionPlan | null {
  const state = removeExactForms(exactState);
  const shortest = listPlans(state.model, state.knowns)
    .map((plan) => ({ plan, cost: getPlanCost(plan) }))
    .sort((left, right) => left.cost - right.cost)
    .slice(0, MAX_FAILED_ATTEMPT_COUNT);
  let best: RatedPlan | null = null;
  let rangeError: MathError | null = null;
  for (const [index, { plan, cost }] of shortest.entries()) {
    if (best && (best.difficulty === 0 || index >= MAX_ATTEMPT_COUNT)) break;
    if (best && cost > best.cost && best.difficulty < NUMERIC_DIFFICULTY) break;
    if (best && hasUnknownAngleFunction(state, plan)) continue;
    const equations = catchMathError(() => listEquations(state, plan));
    if (equations instanceof MathError) {
      if (isRangeError(equations)) rangeError = equations;
      continue;
    }
    if (equations.some((equation) => isIdentity(state, plan.parameter, equation))) continue;
    const difficulty = Math.max(...equations.map(rateEquation));
    if (best === null || difficulty < best.difficulty) best = { plan, cost, difficulty };
  }
  if (best === null && rangeError) throw rangeError;
  return best && best.plan;
}

/** Plans are compared in doubles, which is several times as fast as exact arithmetic. */
function removeExactForms(state: State): State {
  const entries = [...state.knowns].map(
    ([symbol, known]) => [symbol, { ...known, value: removeExactForm(known.value) }] as const
  );
  return { ...state, pi: removeExactForm(state.pi), knowns: new Map(entries) };
}

/** Trigonometric functions rarely leave an equation that can be solved exactly. */
function getPlanCost(plan: SubstitutionPlan): number {
  return listRelations(plan).reduce(
    (cost, { hasTrigonometry }) => cost + (hasTrigonometry ? 1.5 : 1),
    0
  );
}

/** Such a plan cannot give a polynomial equation. */
function hasUnknownAngleFunction({ model, knowns }: State, plan: SubstitutionPlan): boolean {
  const isUnknownAngle = (symbol: string): boolean =>
    !knowns.has(symbol) && isAngle(model.quantities[symbol]);
  return listRelations(plan).some(
    ({ hasTrigonometry, symbols }) => hasTrigonometry && symbols.some(isUnknownAngle)
  );
}

/** Linear is easier than quadratic, and that than biquadratic. Each root or function adds more. */
function rateEquation({ expr, form }: Equation): number {
  const obstacles = listNodes(expr).filter(({ kind }) => kind === 'root' || kind === 'call');
  const formDifficulty = form && (isZero(form.coefficients[0]) ? 0 : form.exponent);
  return (formDifficulty ?? NUMERIC_DIFFICULTY) + ROOT_DIFFICULTY * obstacles.length;
}

import { areValuesEqual, catchMathError, MathError } from '@/services/math';
import type { Step } from '../../core';
import { deferCreation } from '../memoize';
import { explainMissingRoot } from '../presentation/stepParts';
import type { Move, Outcome, State } from '../state/state';
import { solveNumerically, solveQuadraticForm } from './equationRoots';
import { selectPlan } from './selectPlan';
import { createEquationSteps, listEquations } from './substitutionEquations';
import { listRelations, type SubstitutionPlan } from './substitutionPlan';

/** By the list of known symbols. The branches of one search take the same route where they can. */
export type SelectedPlans = Map<string, SubstitutionPlan>;

/** Puts relations into each other until one unknown is left, and solves for it. */
export function findSubstitutionMove(state: State, selectedPlans: SelectedPlans): Move | null {
  const knownSymbols = [...state.knowns.keys()].sort().join();
  const sharedPlan = selectedPlans.get(knownSymbols);
  const sharedMove = sharedPlan && catchMathError(() => createMove(state, sharedPlan));
  if (sharedMove && !(sharedMove instanceof MathError)) return sharedMove;

  const plan = selectPlan(state);
  if (plan === null) return null;
  selectedPlans.set(knownSymbols, plan);
  return createMove(state, plan);
}

/** Null if these particular values satisfy the equation whatever the parameter is. */
function createMove(state: State, plan: SubstitutionPlan): Move | null {
  const { parameter } = plan;
  const outcomes: Outcome[] = [];
  for (const equation of listEquations(state, plan)) {
    const solved = equation.form
      ? solveQuadraticForm(state, parameter, equation.form)
      : solveNumerically(state, parameter, equation.expr);
    if (solved === null) return null;
    const getEquationSteps = deferCreation(() => createEquationSteps(state, plan, equation));
    for (const { value, steps } of solved.roots) {
      if (outcomes.some((other) => areValuesEqual(other.value, value))) continue;
      const getSteps = (): Step[] => [...getEquationSteps(), ...solved.steps, ...steps];
      outcomes.push({ value, getSteps });
    }
  }
  return {
    symbol: parameter,
    relations: listRelations(plan),
    outcomes,
    explainFailure: () => explainMissingRoot(parameter, plan.closing),
  };
}

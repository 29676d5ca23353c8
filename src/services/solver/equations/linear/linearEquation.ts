import { formula } from '@/services/math';
import type { Problem, Solver, Working } from '../../core';
import { createCoefficientFields, createCoefficientsMode, createTextMode } from '../input/fields';
import {
  containsUnknown,
  getRightConstant,
  isTrueStatement,
  solveForUnknown,
} from '../moves/isolation';
import { simplifyRelation } from '../moves/simplification';
import { checkRoots, createRootsAnswer } from '../shared/roots';
import { ALL_REALS } from '../shared/sets';
import { createSolutionSetAnswer, describeSolutionSet } from '../shared/solutionSet';
import { createBothSidesMode, readGivenLinear } from './givenLinear';
import { createStatementStep } from './statementStep';

export const LINEAR_EQUATION: Solver = {
  id: 'linear-equation',
  modes: [
    createCoefficientsMode(formula`a x + b = 0`, createCoefficientFields(['a', 'b']), {
      a: 3,
      b: -12,
    }),
    createTextMode('equations.label.equation', '3(x-2)+1=x/2'),
    createBothSidesMode(formula`a x + b = c x + d`, createCoefficientFields(['a', 'b', 'c', 'd']), {
      a: 5,
      b: -3,
      c: 2,
      d: 9,
    }),
  ],
  solveProblem: solveLinearEquation,
};

function solveLinearEquation(problem: Problem): Working {
  const { statement, unknown, rewriting } = readGivenLinear(problem, 'equation');
  const { result, steps } = solveForUnknown(simplifyRelation(rewriting), unknown);
  if (containsUnknown(result, unknown)) {
    const roots = [getRightConstant(result)];
    return {
      statement,
      steps: [...steps, ...checkRoots(statement, unknown, roots)],
      branches: [{ answers: [createRootsAnswer('equations.label.solution', unknown, roots)] }],
    };
  }
  const isIdentity = isTrueStatement(result);
  const answer = isIdentity
    ? createSolutionSetAnswer(unknown, ALL_REALS)
    : createRootsAnswer('equations.label.solution', unknown, []);
  return {
    ...describeSolutionSet(isIdentity ? ALL_REALS : []),
    statement,
    steps: [...steps, createStatementStep(result, unknown)],
    branches: [{ answers: [answer] }],
  };
}

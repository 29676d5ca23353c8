import {
  createMessage,
  createSymbol,
  formula,
  satisfiesOperator,
  type MessageKey,
  type RelationOperator,
} from '@/services/math';
import { expandTerms } from '@/services/math/polynomial';
import { createGraph, createStep, type Problem, type Solver, type Working } from '../../core';
import {
  createCoefficientFields,
  createCoefficientsMode,
  createTextMode,
  RELATION_FIELD,
} from '../input/fields';
import { convertRelationToExpr, createEquation } from '../moves/relation';
import { createAxisPointObject, createIntervalObject } from '../shared/graphObjects';
import { createMembership } from '../shared/sets';
import { selectIntervals } from '../shared/signChart';
import { createSolutionSetAnswer, describeSolutionSet } from '../shared/solutionSet';
import { solveByDiscriminant } from './discriminantMethod';
import { readGivenQuadratic } from './givenQuadratic';
import { createParabolaObject, explainOpening } from './parabolaParts';
import { createQuadratic, createQuadraticChart } from './quadratic';
import { swapSquareToLeft } from './standardForm';
import { findProductZeros } from './zeroProduct';

export const QUADRATIC_INEQUALITY: Solver = {
  id: 'quadratic-inequality',
  modes: [
    createCoefficientsMode(
      formula`a x^2 + b x + c < 0`,
      [...createCoefficientFields(['a', 'b', 'c']), RELATION_FIELD],
      { a: 1, b: -1, c: -6, relation: '<' }
    ),
    createTextMode('equations.label.inequality', 'x(x+2)≥3'),
  ],
  solveProblem: solveQuadraticInequality,
};

function solveQuadraticInequality(problem: Problem): Working {
  const { statement, unknown, rewriting, standardForm } = readGivenQuadratic(problem, 'inequality');
  // A product that is compared with 0 shows its zeros, so it is not multiplied out.
  const swapped = swapSquareToLeft(rewriting);
  const [givenLeft, givenRight] = swapped.result.sides;
  const productZeros = givenRight.length === 0 ? findProductZeros(givenLeft, unknown) : null;
  const { result: inequality, steps } = productZeros ? swapped : standardForm;
  const [left] = inequality.sides;
  const [operator] = inequality.operators;
  const quadratic = createQuadratic(expandTerms(left), unknown);
  const zeros = productZeros ?? solveByDiscriminant(quadratic);

  const chart = createQuadraticChart(quadratic, zeros.result);
  const intervals = selectIntervals([chart], ([sign]) => satisfiesOperator(sign, operator));
  const objects = [
    createParabolaObject(quadratic, 'given'),
    ...intervals.map(createIntervalObject),
    ...zeros.result.map(createAxisPointObject),
  ];
  return {
    ...describeSolutionSet(intervals),
    statement,
    steps: [
      ...steps,
      createStep(
        createMessage('equations.inequality.findZeros'),
        convertRelationToExpr(createEquation(left, []))
      ),
      ...zeros.steps,
      createStep(explainOpening(quadratic, zeros.result)),
      createStep(createMessage(selectRegionKey(operator)), createMembership(unknown, intervals)),
    ],
    branches: [{ answers: [createSolutionSetAnswer(unknown, intervals)] }],
    graph: createGraph(objects, 'free', [createSymbol(unknown)]),
  };
}

function selectRegionKey(operator: RelationOperator): MessageKey {
  const includesAxis = satisfiesOperator(0, operator);
  if (satisfiesOperator(1, operator)) {
    return includesAxis ? 'equations.inequality.onOrAbove' : 'equations.inequality.above';
  }
  return includesAxis ? 'equations.inequality.onOrBelow' : 'equations.inequality.below';
}

import { createMessage, createSymbol, formula, satisfiesOperator } from '@/services/math';
import { expandDifference } from '@/services/math/polynomial';
import {
  createGraph,
  createStep,
  type Interval,
  type Problem,
  type Solver,
  type Step,
  type Working,
} from '../../core';
import {
  createCoefficientFields,
  createCoefficientsMode,
  createTextMode,
  RELATION_FIELD,
} from '../input/fields';
import { containsUnknown, isolateUnknown } from '../moves/isolation';
import { splitRelation, type Relation } from '../moves/relation';
import type { Rewriting } from '../moves/rewriting';
import { simplifyRelation } from '../moves/simplification';
import { createAxisPointObject, createIntervalObject } from '../shared/graphObjects';
import { createSignChart } from '../shared/polynomialRoots';
import { createMembership, listFiniteEnds } from '../shared/sets';
import { selectIntervals, sortDistinctValues } from '../shared/signChart';
import { createSolutionSetAnswer, describeSolutionSet } from '../shared/solutionSet';
import { solveDoubleInequality } from './doubleInequality';
import { createBothSidesMode, readGivenLinear } from './givenLinear';
import { createStatementStep } from './statementStep';

export const LINEAR_INEQUALITY: Solver = {
  id: 'linear-inequality',
  modes: [
    createCoefficientsMode(
      formula`a x + b < 0`,
      [...createCoefficientFields(['a', 'b']), RELATION_FIELD],
      { a: -2, b: 6, relation: '<' }
    ),
    createTextMode('equations.label.inequality', '(x-1)/2-x/3>2x+5'),
    createBothSidesMode(
      formula`a x + b < c x + d`,
      [...createCoefficientFields(['a', 'b', 'c', 'd']), RELATION_FIELD],
      { a: 2, b: 7, c: 5, d: -2, relation: '<' }
    ),
  ],
  solveProblem: solveLinearInequality,
};

function solveLinearInequality(problem: Problem): Working {
  const { statement, unknown, rewriting } = readGivenLinear(problem, 'inequality');
  const intervals = findSolutionSet(rewriting.result, unknown);
  const ends = sortDistinctValues(listFiniteEnds(intervals));
  const objects = [...intervals.map(createIntervalObject), ...ends.map(createAxisPointObject)];
  return {
    ...describeSolutionSet(intervals),
    statement,
    steps: deriveSteps(rewriting, unknown, intervals),
    branches: [{ answers: [createSolutionSetAnswer(unknown, intervals)] }],
    graph:
      objects.length > 0 ? createGraph(objects, 'numberLine', [createSymbol(unknown)]) : undefined,
  };
}

function deriveSteps(
  rewriting: Rewriting,
  unknown: string,
  intervals: readonly Interval[]
): Step[] {
  const membership = createMembership(unknown, intervals);
  if (rewriting.result.sides.length === 3) {
    const key = intervals.length > 0 ? 'equations.double.overlap' : 'equations.double.noOverlap';
    return [
      ...solveDoubleInequality(rewriting, unknown),
      createStep(createMessage(key), membership),
    ];
  }
  const { result, steps } = isolateUnknown(simplifyRelation(rewriting), unknown);
  const conclusion = containsUnknown(result, unknown)
    ? createStep(createMessage('equations.linear.interval'), membership)
    : createStatementStep(result, unknown);
  return [...steps, conclusion];
}

function findSolutionSet(inequality: Relation, unknown: string): Interval[] {
  const charts = splitRelation(inequality).map(({ sides: [left, right] }) =>
    createSignChart(expandDifference(left, right), unknown)
  );
  return selectIntervals(charts, (signs) =>
    signs.every((sign, index) => satisfiesOperator(sign, inequality.operators[index]))
  );
}

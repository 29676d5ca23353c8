import { createMessage, createSymbol, formula } from '@/services/math';
import type { Problem, Solver, Working } from '../../core';
import {
  assembleWorking,
  createHeading,
  createPlaneGraph,
  createPointField,
  plotPoint,
  plotSegment,
  presentQuantity,
  presentTuple,
  readPoint,
} from '../../core/coordinates';
import { createSlopeAnswer } from '../../equations/line/lineAnswers';
import { presentLine } from '../answers';
import {
  deriveLineWithSlope,
  deriveParallelLine,
  derivePerpendicularBisector,
  derivePerpendicularLine,
  deriveSlopeBetween,
  isPointOnLine,
} from '../constructions/lines';
import { deriveDistanceToLine, deriveFoot } from '../constructions/pointAndLine';
import { readLineAndPoint } from '../inputs/givens';
import { createCoordinatesMode, createLineModes } from '../inputs/modes';
import { validateDistinctPoints } from '../inputs/validation';
import { plotGivenPoints, plotLine, plotPerpendicular, plotRightAngle } from '../plot';

const TWO_POINT_FIELDS = [createPointField('A'), createPointField('B')];
const LINE_AND_POINT_MODES = createLineModes(['k'], [createPointField('P')], { P: [5, 1] });

export const LINE_SOLVERS: readonly Solver[] = [
  {
    id: 'line-through-points',
    modes: [
      createCoordinatesMode(formula`m = (y_B - y_A) / (x_B - x_A)`, TWO_POINT_FIELDS, {
        A: [-2, -1],
        B: [4, 8],
      }),
    ],
    solveProblem: solveLineThroughPoints,
  },
  { id: 'point-line-distance', modes: LINE_AND_POINT_MODES, solveProblem: solveDistanceToLine },
  { id: 'parallel-line', modes: LINE_AND_POINT_MODES, solveProblem: solveParallelLine },
  { id: 'perpendicular-line', modes: LINE_AND_POINT_MODES, solveProblem: solvePerpendicularLine },
  {
    id: 'perpendicular-bisector',
    modes: [
      createCoordinatesMode(formula`y - y_M = -(1 / m_AB) (x - x_M)`, TWO_POINT_FIELDS, {
        A: [-2, 1],
        B: [4, 5],
      }),
    ],
    solveProblem: solvePerpendicularBisector,
  },
];

function solveLineThroughPoints(problem: Problem): Working {
  const start = readPoint(problem, 'A');
  const end = readPoint(problem, 'B');
  validateDistinctPoints(start, end, 'B', 'analytic.error.samePointsOfLine');
  const slope = deriveSlopeBetween(start, end, 'm');
  const line = deriveLineWithSlope(createSymbol('k'), start, slope);
  return {
    ...assembleWorking([
      presentLine('analytic.label.line', line),
      { result: createSlopeAnswer(line.result.coefficients), steps: slope.steps },
    ]),
    graph: createPlaneGraph([plotLine(line.result, 'found'), ...plotGivenPoints(start, end)]),
  };
}

function solveDistanceToLine(problem: Problem): Working {
  const { line, point, statement, objects } = readLineAndPoint(problem);
  const distance = deriveDistanceToLine(point, line);
  const foot = deriveFoot(point, line);
  return {
    ...assembleWorking([
      presentQuantity(createHeading('distance', 'analytic.label.distance'), distance),
      presentTuple(createHeading('foot', 'analytic.label.foot'), foot),
    ]),
    statement,
    graph: createPlaneGraph([
      ...plotPerpendicular(point, line, 'found', distance.result),
      ...objects,
      plotPoint(foot.result, 'found'),
    ]),
  };
}

function solveParallelLine(problem: Problem): Working {
  const { line, point, statement, objects } = readLineAndPoint(problem);
  const parallel = deriveParallelLine(createSymbol('l'), point, line);
  return {
    ...assembleWorking([presentLine('solver.parallel-line', parallel)]),
    statement,
    notes: isPointOnLine(point, line) ? [createMessage('analytic.note.ownParallel')] : [],
    graph: createPlaneGraph([plotLine(parallel.result, 'found'), ...objects]),
  };
}

function solvePerpendicularLine(problem: Problem): Working {
  const { line, point, statement, objects } = readLineAndPoint(problem);
  const perpendicular = derivePerpendicularLine(createSymbol('l'), point, line);
  return {
    ...assembleWorking([presentLine('solver.perpendicular-line', perpendicular)]),
    statement,
    graph: createPlaneGraph([
      plotRightAngle(point, line),
      plotLine(perpendicular.result, 'found'),
      ...objects,
    ]),
  };
}

function solvePerpendicularBisector(problem: Problem): Working {
  const start = readPoint(problem, 'A');
  const end = readPoint(problem, 'B');
  validateDistinctPoints(start, end, 'B', 'analytic.error.samePoints');
  const bisector = derivePerpendicularBisector(createSymbol('k'), start, end, 'M');
  return {
    ...assembleWorking([
      presentLine('solver.perpendicular-bisector', bisector),
      presentTuple(createHeading('midpoint', 'analytic.label.midpoint'), bisector.midpoint),
    ]),
    graph: createPlaneGraph([
      plotRightAngle(end, bisector.result),
      plotSegment(start, end, 'given'),
      plotLine(bisector.result, 'found'),
      ...plotGivenPoints(start, end),
      plotPoint(bisector.midpoint.result, 'found'),
    ]),
  };
}

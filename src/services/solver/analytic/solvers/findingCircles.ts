import { createMessage, createSymbol, formula } from '@/services/math';
import {
  createStep,
  getNumbersInput,
  type Derivation,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import {
  assembleWorking,
  createPlaneGraph,
  createPointField,
  createTuple,
  plotPoint,
  plotSegment,
  prependDerivations,
  readPoint,
  type Tuple,
} from '../../core/coordinates';
import { presentCenter, presentCircleEquations, presentRadius } from '../answers';
import { createCircle, nameCenter, type Circle } from '../constructions/circleForms';
import { deriveIntersection } from '../constructions/lineIntersection';
import { derivePerpendicularBisector } from '../constructions/lines';
import {
  computeSquaredDistance,
  deriveAreaDeterminant,
  deriveDistance,
} from '../constructions/points';
import { readRadius } from '../inputs/givenCircle';
import { CIRCLE_TEMPLATE, createCoordinatesMode, RADIUS_FIELD } from '../inputs/modes';
import { validateDistinctPoints } from '../inputs/validation';
import { plotCircle, plotGivenPoints, plotLine, plotRadius, plotTriangle } from '../plot';
import { concludeCollinearity } from '../position';

const CENTER_FIELD = createPointField('S', 'analytic.label.center');

export const CIRCLE_FINDING_SOLVERS: readonly Solver[] = [
  {
    id: 'circle-center-point',
    modes: [
      createCoordinatesMode(CIRCLE_TEMPLATE, [CENTER_FIELD, createPointField('P')], {
        S: [1, -2],
        P: [4, 2],
      }),
    ],
    solveProblem: solveCenterAndPoint,
  },
  {
    id: 'circle-center-radius',
    modes: [
      createCoordinatesMode(CIRCLE_TEMPLATE, [CENTER_FIELD, RADIUS_FIELD], { S: [1, -2], r: 3 }),
    ],
    solveProblem: solveCenterAndRadius,
  },
  {
    id: 'circle-three-points',
    modes: [
      createCoordinatesMode(
        CIRCLE_TEMPLATE,
        [createPointField('A'), createPointField('B'), createPointField('C')],
        { A: [-3, 1], B: [5, 5], C: [6, -2] }
      ),
    ],
    solveProblem: solveThreePoints,
  },
];

function solveCenterAndRadius(problem: Problem): Working {
  const circle = createCircle(readCenter(problem), readRadius(problem));
  return {
    ...assembleWorking(presentCircleEquations({ result: circle, steps: [] })),
    graph: createPlaneGraph([plotRadius(circle, 'given'), ...plotCircle(circle, 'found', 'given')]),
  };
}

function solveCenterAndPoint(problem: Problem): Working {
  const center = readCenter(problem);
  const point = readPoint(problem, 'P');
  validateDistinctPoints(center, point, 'P', 'analytic.error.pointAtCenter');
  const circle = deriveCircleThroughPoint(center, point);
  return {
    ...assembleWorking([...presentCircleEquations(circle), presentRadius(circle)]),
    graph: createPlaneGraph([
      plotSegment(center, point, 'construction', circle.result.radius),
      ...plotCircle(circle.result, 'found', 'given'),
      plotPoint(point, 'given'),
    ]),
  };
}

function solveThreePoints(problem: Problem): Working {
  const [a, b, c] = ['A', 'B', 'C'].map((key) => readPoint(problem, key));
  validateDistinctPoints(a, b, 'B', 'analytic.error.samePoints');
  validateDistinctPoints(a, c, 'C', 'analytic.error.samePoints');
  validateDistinctPoints(b, c, 'C', 'analytic.error.samePoints');
  const determinant = deriveAreaDeterminant(a, b, c);
  const collinearity = concludeCollinearity(determinant.result);
  if (collinearity.position === 'threePoints.collinear') {
    return {
      status: 'noSolution',
      message: createMessage('analytic.message.collinear'),
      steps: [...determinant.steps, collinearity.step],
      branches: [],
      graph: createPlaneGraph(plotTriangle(a, b, c)),
    };
  }

  const planStep = createStep(
    createMessage('analytic.step.centerOnBisectors'),
    formula`abs(S A) = abs(S B) = abs(S C)`
  );
  const k = derivePerpendicularBisector(createSymbol('k'), a, b, 'M');
  const l = derivePerpendicularBisector(createSymbol('l'), a, c, 'N');
  const center = deriveIntersection(k, l, nameCenter(), 'analytic.step.centerAtIntersection');
  const circle = prependDerivations(
    [{ steps: [planStep] }, center],
    deriveCircleThroughPoint(center.result, a)
  );
  return {
    ...assembleWorking([
      ...presentCircleEquations(circle),
      presentCenter(circle),
      presentRadius(circle),
    ]),
    graph: createPlaneGraph([
      plotSegment(a, b, 'construction'),
      plotSegment(a, c, 'construction'),
      ...[k, l].map(({ result }) => ({ ...plotLine(result, 'construction'), caption: undefined })),
      ...plotCircle(circle.result, 'found'),
      ...plotGivenPoints(a, b, c),
    ]),
  };
}

function readCenter(problem: Problem): Tuple {
  return createTuple(nameCenter(), getNumbersInput(problem, 'S'));
}

function deriveCircleThroughPoint(center: Tuple, point: Tuple): Derivation<Circle> {
  const { result: radius, steps } = deriveDistance(center, point, formula`r`);
  const explanation = createMessage('analytic.step.radiusToPoint', { point: point.symbol });
  return {
    result: { center, radius, radiusSquared: computeSquaredDistance(center, point) },
    steps: [{ ...steps[0], explanation }],
  };
}

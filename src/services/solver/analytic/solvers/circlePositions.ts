import { compareValues, formula } from '@/services/math';
import type { Problem, Solver, Working } from '../../core';
import {
  assemblePlottedWorking,
  createHeading,
  createPointField,
  plotPoint,
  plotSegment,
  prependDerivations,
  presentQuantity,
  readPoint,
  stateTuple,
} from '../../core/coordinates';
import { presentCommonPoints } from '../answers';
import { deriveCircleLinePoints } from '../constructions/commonPoints';
import { projectOnLine } from '../constructions/lines';
import { deriveDistanceToLine } from '../constructions/pointAndLine';
import { computeSquaredDistance, deriveDistance } from '../constructions/points';
import { readCircle } from '../inputs/givenCircle';
import { readLine } from '../inputs/givenLine';
import { joinStatements } from '../inputs/givens';
import { createCircleField, createCoordinatesMode, createLineModes } from '../inputs/modes';
import { plotCircle, plotGivenLine, plotPerpendicular } from '../plot';
import { concludeCirclePoint, concludeFromSign, presentPosition } from '../position';

export const CIRCLE_POSITION_SOLVERS: readonly Solver[] = [
  {
    id: 'circle-line-position',
    modes: createLineModes(['k'], [createCircleField()], { circle: [3, 2, 5] }),
    solveProblem: solveCircleLinePosition,
  },
  {
    id: 'circle-point-position',
    modes: [
      createCoordinatesMode(
        formula`d = sqrt((x_P - a)^2 + (y_P - b)^2)`,
        [createCircleField(), createPointField('P')],
        { circle: [1, -2, 5], P: [4, 1] }
      ),
    ],
    solveProblem: solveCirclePointPosition,
  },
];

function solveCirclePointPosition(problem: Problem): Working {
  const circle = readCircle(problem, 'circle');
  const point = readPoint(problem, 'P');
  const { center } = circle.result;
  const distance = prependDerivations([circle], deriveDistance(center, point, formula`d`));
  const answers = [
    presentPosition(distance.steps, concludeCirclePoint(circle.result, point, distance.result)),
    presentQuantity(createHeading('distance', 'analytic.label.distanceFromCenter'), distance),
  ];
  const objects = [
    plotSegment(center, point, 'construction', distance.result),
    ...plotCircle(circle.result, 'given'),
    plotPoint(point, 'given'),
  ];
  const statement = joinStatements(circle.statement, stateTuple(point));
  return { ...assemblePlottedWorking(objects, answers), statement };
}

function solveCircleLinePosition(problem: Problem): Working {
  const line = readLine(problem, 'k');
  const circle = readCircle(problem, 'circle');
  const { center, radius, radiusSquared } = circle.result;
  const distance = prependDerivations([circle], deriveDistanceToLine(center, line));
  const distanceSquared = computeSquaredDistance(center, projectOnLine(center, line));
  const sign = compareValues(distanceSquared, radiusSquared);
  const positions = ['circleLine.secant', 'circleLine.tangent', 'circleLine.disjoint'] as const;
  const conclusion = concludeFromSign(positions, distance.result, sign, radius);
  const position = presentPosition(distance.steps, conclusion);
  const pointCount = 1 - sign;
  const points =
    pointCount === 0
      ? { result: [], steps: position.steps }
      : prependDerivations(
          [circle],
          deriveCircleLinePoints(circle.result, line.slopeForm, pointCount, 'P')
        );
  const answers = [
    position,
    presentQuantity(createHeading('distance', 'analytic.label.distanceFromCenter'), distance),
    presentCommonPoints(points),
  ];
  const objects = [
    ...plotPerpendicular(center, line, 'construction', distance.result),
    ...plotGivenLine(line),
    ...plotCircle(circle.result, 'given'),
  ];
  const statement = joinStatements(circle.statement, line.statement);
  return { ...assemblePlottedWorking(objects, answers), statement };
}

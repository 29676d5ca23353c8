import {
  areValuesEqual,
  compareValues,
  compute,
  createMessage,
  createRelation,
  formula,
  getSign,
} from '@/services/math';
import {
  createUndefinedAnswer,
  type Derivation,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import {
  arePointsEqual,
  assemblePlottedWorking,
  collectSteps,
  createHeading,
  deriveExpressionValue,
  plotSegment,
  prependDerivations,
  presentQuantity,
  type PlottedAnswer,
  type Quantity,
  type Tuple,
} from '../../core/coordinates';
import { presentCommonPoints } from '../answers';
import type { Circle } from '../constructions/circleForms';
import { deriveCircleCirclePoints } from '../constructions/commonPoints';
import { computeSquaredDistance, deriveDistance } from '../constructions/points';
import { readCircle } from '../inputs/givenCircle';
import { joinStatements } from '../inputs/givens';
import { createCircleField, createCoordinatesMode } from '../inputs/modes';
import { plotCircle } from '../plot';
import {
  createConclusion,
  presentPosition,
  type Conclusion,
  type RelativePosition,
} from '../position';

const COMMON_POINT_COUNTS: Partial<Record<RelativePosition, number>> = {
  'twoCircles.externalTangent': 1,
  'twoCircles.intersecting': 2,
  'twoCircles.internalTangent': 1,
};

export const TWO_CIRCLES_SOLVER: Solver = {
  id: 'two-circles-position',
  modes: [
    createCoordinatesMode(
      formula`d = sqrt((a2 - a1)^2 + (b2 - b1)^2)`,
      [
        createCircleField('first', 'analytic.label.firstCircle'),
        createCircleField('second', 'analytic.label.secondCircle'),
      ],
      { first: [1, 2, 5], second: [8, 3, 5] }
    ),
  ],
  solveProblem: solveTwoCirclesPosition,
};

function solveTwoCirclesPosition(problem: Problem): Working {
  const first = readCircle(problem, 'first', { suffix: '1' });
  const second = readCircle(problem, 'second', { suffix: '2' });
  const centers: [Tuple, Tuple] = [first.result.center, second.result.center];
  const distance = prependDerivations([first, second], deriveDistance(...centers, formula`d`));
  const conclusion = arePointsEqual(...centers)
    ? compareConcentricCircles(first.result, second.result)
    : compareEccentricCircles(first.result, second.result, distance.result);
  const position = presentPosition(collectSteps(distance, conclusion), conclusion.result);
  const points = answerCommonPoints(first.result, second.result, conclusion.result.position);
  const answers = [
    position,
    presentQuantity(createHeading('distance', 'analytic.label.distanceOfCenters'), distance),
    { ...points, steps: collectSteps(position, points) },
  ];
  const objects = [
    plotSegment(...centers, 'construction', distance.result),
    ...plotCircle(first.result, 'given'),
    ...plotCircle(second.result, 'given'),
  ];
  const statement = joinStatements(first.statement, second.statement);
  return { ...assemblePlottedWorking(objects, answers), statement };
}

function compareConcentricCircles(first: Circle, second: Circle): Derivation<Conclusion> {
  const isIdentical = areValuesEqual(first.radiusSquared, second.radiusSquared);
  const position = isIdentical ? 'twoCircles.identical' : 'twoCircles.concentric';
  const comparison = createRelation(first.radius, isIdentical ? '=' : '≠', second.radius);
  return { result: createConclusion(position, comparison), steps: [] };
}

/**
 * d is r₁ + r₂ or |r₁ − r₂| exactly if d² − r₁² − r₂² is ±2r₁r₂. Comparing the squares of those two
 * values takes no root, so the decision stays exact.
 */
function compareEccentricCircles(
  first: Circle,
  second: Circle,
  d: Quantity
): Derivation<Conclusion> {
  const distanceSquared = computeSquaredDistance(first.center, second.center);
  const excess = compute`${distanceSquared} - ${first.radiusSquared} - ${second.radiusSquared}`;
  const sign = compareValues(
    compute`${excess}^2`,
    compute`4 ${first.radiusSquared} ${second.radiusSquared}`
  );
  const sum = deriveExpressionValue(
    createMessage('analytic.step.radiusSum'),
    formula`${first.radius} + ${second.radius}`
  );
  if (sign >= 0 && getSign(excess) > 0) {
    const result =
      sign === 0
        ? createConclusion('twoCircles.externalTangent', formula`${d} = ${sum.result}`)
        : createConclusion('twoCircles.disjoint', formula`${d} > ${sum.result}`);
    return { result, steps: sum.steps };
  }
  const difference = deriveExpressionValue(
    createMessage('analytic.step.radiusDifference'),
    formula`abs(${first.radius} - ${second.radius})`
  );
  if (sign >= 0) {
    const result =
      sign === 0
        ? createConclusion('twoCircles.internalTangent', formula`${d} = ${difference.result}`)
        : createConclusion('twoCircles.contained', formula`${d} < ${difference.result}`);
    return { result, steps: difference.steps };
  }
  const comparison = formula`${difference.result} < ${d} < ${sum.result}`;
  return {
    result: createConclusion('twoCircles.intersecting', comparison),
    steps: collectSteps(sum, difference),
  };
}

function answerCommonPoints(
  first: Circle,
  second: Circle,
  position: RelativePosition
): PlottedAnswer {
  if (position === 'twoCircles.identical') {
    const heading = createHeading('points', 'analytic.label.commonPoints');
    return {
      result: createUndefinedAnswer(heading, createMessage('analytic.answer.all')),
      steps: [],
    };
  }
  const pointCount = COMMON_POINT_COUNTS[position];
  return presentCommonPoints(
    pointCount
      ? deriveCircleCirclePoints(first, second, pointCount, 'P')
      : { result: [], steps: [] }
  );
}

import {
  compareValues,
  createMessage,
  createSymbol,
  formula,
  subtractValues,
} from '@/services/math';
import { createStep, type Derivation, type Problem, type Solver, type Working } from '../../core';
import {
  assembleBranches,
  createHeading,
  createPlaneGraph,
  createPointField,
  createQuantity,
  deriveQuantity,
  plotPoint,
  prependDerivations,
  presentTuple,
  readPoint,
  stateTuple,
  type Tuple,
} from '../../core/coordinates';
import { presentLine } from '../answers';
import { createStandardForm, type Circle } from '../constructions/circleForms';
import { deriveCircleCirclePoints } from '../constructions/commonPoints';
import type { Line } from '../constructions/lineForms';
import {
  createSegment,
  deriveLineWithSlope,
  derivePerpendicularLine,
  deriveSlopeBetween,
} from '../constructions/lines';
import { computeSquaredDistance, deriveDistance } from '../constructions/points';
import { readCircle } from '../inputs/givenCircle';
import { joinStatements } from '../inputs/givens';
import { createCircleField, createCoordinatesMode } from '../inputs/modes';
import { plotCircle, plotLine, plotPerpendicular } from '../plot';
import { concludeCirclePoint } from '../position';

export const CIRCLE_TANGENT_SOLVER: Solver = {
  id: 'circle-tangent',
  modes: [
    createCoordinatesMode(
      formula`y - y_P = m (x - x_P)`,
      [createCircleField(), createPointField('P')],
      { circle: [1, 2, 5], P: [8, 3] }
    ),
  ],
  solveProblem: solveCircleTangent,
};

function solveCircleTangent(problem: Problem): Working {
  const givenCircle = readCircle(problem, 'circle');
  const circle = givenCircle.result;
  const point = readPoint(problem, 'P');
  const distance = prependDerivations(
    [givenCircle],
    deriveDistance(circle.center, point, formula`d`)
  );
  const { position, step } = concludeCirclePoint(circle, point, distance.result);
  const steps = [...distance.steps, step];
  const statement = joinStatements(givenCircle.statement, stateTuple(point));
  const objects = [...plotCircle(circle, 'given'), plotPoint(point, 'given')];
  if (position === 'circlePoint.inside') {
    const message = createMessage('analytic.message.noTangent');
    const graph = createPlaneGraph(objects);
    return { status: 'noSolution', message, statement, steps, branches: [], graph };
  }

  const isOutside = position === 'circlePoint.outside';
  const contacts = isOutside ? deriveContactPoints(circle, point) : { result: [point], steps: [] };
  const tangents = contacts.result.map((contact, index) =>
    deriveTangent(isOutside ? `t${index + 1}` : 't', circle, contact, point)
  );
  const contactHeading = createHeading('point', 'analytic.label.contactPoint');
  const branches = tangents.map((tangent, index) => [
    presentLine('analytic.label.tangent', tangent),
    presentTuple(contactHeading, { result: contacts.result[index], steps: [] }),
  ]);
  return {
    ...assembleBranches([...steps, ...contacts.steps], branches),
    statement,
    graph: createPlaneGraph([
      ...tangents.flatMap(({ result }) => plotPerpendicular(circle.center, result, 'construction')),
      ...tangents.map(({ result }) => plotLine(result, 'found')),
      ...objects,
      ...(isOutside ? contacts.result.map((contact) => plotPoint(contact, 'found')) : []),
    ]),
  };
}

/** Intersects `circle` with the circle around `point` whose radius is the length of a tangent. */
function deriveContactPoints(circle: Circle, point: Tuple): Derivation<Tuple[]> {
  const params = { point: point.symbol, contact: formula`T` };
  const distanceSquared = createQuantity(
    formula`d^2`,
    computeSquaredDistance(circle.center, point)
  );
  const tangentLength = deriveQuantity(
    createMessage('analytic.step.tangentLength', params),
    formula`abs(P T) = sqrt(${distanceSquared} - ${circle.radius}^2)`
  );
  const auxiliaryCircle: Circle = {
    center: point,
    radius: tangentLength.result,
    radiusSquared: subtractValues(distanceSquared.value, circle.radiusSquared),
  };
  const circleStep = createStep(
    createMessage('analytic.step.contactCircle', params),
    createStandardForm(auxiliaryCircle)
  );
  return prependDerivations(
    [tangentLength, { steps: [circleStep] }],
    deriveCircleCirclePoints(circle, auxiliaryCircle, 2, 'T')
  );
}

/**
 * The line through `point` that touches `circle` at `contact`. Its slope comes from the longer of
 * the tangent segment and the radius, where the rounding error of `contact` matters less.
 */
function deriveTangent(
  name: string,
  circle: Circle,
  contact: Tuple,
  point: Tuple
): Derivation<Line> {
  const symbol = createSymbol(name);
  if (compareValues(computeSquaredDistance(point, contact), circle.radiusSquared) >= 0) {
    return deriveLineWithSlope(symbol, point, deriveSlopeBetween(point, contact, 'm'));
  }
  const radius = createSegment(circle.center, contact);
  const step = createStep(
    createMessage('analytic.step.tangentAndRadius', { line: symbol, contact: contact.symbol }),
    formula`${symbol} ⊥ ${radius.symbol}`
  );
  return prependDerivations([{ steps: [step] }], derivePerpendicularLine(symbol, point, radius));
}

import { compute, negateValue } from '@/services/math';
import type { Coordinates, GraphObject, GraphRole } from '../core';
import {
  arePointsEqual,
  getDisplacement,
  plotAngleMark,
  plotPoint,
  plotSegment,
  type Quantity,
  type Tuple,
} from '../core/coordinates';
import { createLineObject } from '../equations/shared/graphObjects';
import { createStandardForm, type Circle } from './constructions/circleForms';
import type { Line } from './constructions/lineForms';
import { projectOnLine } from './constructions/lines';
import type { GivenLine } from './inputs/givenLine';

export function plotGivenPoints(...points: readonly Tuple[]): GraphObject[] {
  return points.map((point) => plotPoint(point, 'given'));
}

/** Three given points and the segments between them. */
export function plotTriangle(a: Tuple, b: Tuple, c: Tuple): GraphObject[] {
  return [
    plotSegment(a, b, 'found'),
    plotSegment(b, c, 'found'),
    plotSegment(c, a, 'found'),
    ...plotGivenPoints(a, b, c),
  ];
}

export function plotLine({ symbol, coefficients }: Line, role: GraphRole): GraphObject {
  return createLineObject(coefficients, role, symbol);
}

/** The line, and the points that it was entered as. */
export function plotGivenLine(line: GivenLine): GraphObject[] {
  return [plotLine(line, 'given'), ...plotGivenPoints(...line.points)];
}

/** The circle with its equation, and its center. */
export function plotCircle(
  circle: Circle,
  role: GraphRole,
  centerRole: GraphRole = role
): GraphObject[] {
  const [x, y] = circle.center.values;
  const params = [x.double, y.double, circle.radius.value.double] as const;
  return [
    { type: 'circle', params, role, caption: createStandardForm(circle) },
    plotPoint(circle.center, centerRole),
  ];
}

/** A labeled radius. It is slanted so that it never lies on an axis or a grid line. */
export function plotRadius({ center, radius }: Circle, role: GraphRole): GraphObject {
  const [x, y] = center.values;
  const end = [compute`${x} + 0.8 ${radius.value}`, compute`${y} - 0.6 ${radius.value}`];
  return plotSegment(center, { values: end }, role, radius);
}

export function getDirection({ coefficients: [a, b] }: Line): Coordinates {
  return [b, negateValue(a)];
}

/** The segment from `point` to the nearest point of `line`, with its right angle. */
export function plotPerpendicular(
  point: Tuple,
  line: Line,
  role: GraphRole,
  distance?: Quantity
): GraphObject[] {
  const foot = projectOnLine(point, line);
  return [plotRightAngle(point, line), plotSegment(point, foot, role, distance)];
}

/** The mark where the perpendicular through `point` meets `line`, on the side of `point`. */
export function plotRightAngle(point: Tuple, line: Line): GraphObject {
  const foot = projectOnLine(point, line);
  const [a, b] = line.coefficients;
  const normal = arePointsEqual(point, foot) ? [a, b] : getDisplacement(foot, point);
  return plotAngleMark(foot.values, getDirection(line), normal);
}

import {
  compute,
  createAngle,
  createList,
  createNumber,
  getSign,
  ZERO,
  type AngleUnit,
} from '@/services/math';
import type { Coordinates } from '../answers';
import { createGraph, createPointObject } from '../graph';
import type { GraphObject, GraphRole, GraphSpec } from '../graphTypes';
import type { Quantity } from './quantity';
import { isZeroVector, type Tuple } from './tuple';

/** A point that needs no name. */
type UnnamedPoint = Pick<Tuple, 'values'>;

export const ORIGIN: Coordinates = [ZERO, ZERO];

const DEGREES_PER_RADIAN = 180 / Math.PI;

export function plotPoint({ symbol, values }: Tuple, role: GraphRole): GraphObject {
  return createPointObject(values, role, symbol);
}

export function plotSegment(
  start: UnnamedPoint,
  end: UnnamedPoint,
  role: GraphRole,
  length?: Quantity
): GraphObject {
  const params = getEndpointParams(start.values, end.values);
  const caption = length && createNumber(length.value);
  return { type: 'segment', params, role, name: length, caption };
}

export function plotArrow(
  start: UnnamedPoint,
  end: UnnamedPoint,
  role: GraphRole,
  vector?: Tuple
): GraphObject {
  const params = getEndpointParams(start.values, end.values);
  const caption = vector && createList('vector', vector.values);
  return { type: 'arrow', params, role, name: vector?.symbol, caption };
}

/** An arrow from the origin. The zero vector is a point. */
export function plotVector(vector: Tuple, role: GraphRole): GraphObject {
  if (isZeroVector(vector)) return plotPoint(vector, role);
  return plotArrow({ values: ORIGIN }, vector, role, vector);
}

/** The legs of the right triangle whose hypotenuse is `vector`, drawn from the origin. */
export function plotComponents({ values: [x, y] }: Tuple): GraphObject[] {
  return [
    { type: 'segment', params: [0, 0, x.double, 0], role: 'construction' },
    { type: 'segment', params: [x.double, 0, x.double, y.double], role: 'construction' },
  ];
}

/** An unlabeled mark of the angle of at most 180° between two non-zero directions. */
export function plotAngleMark(
  [vertexX, vertexY]: Coordinates,
  firstDirection: Coordinates,
  secondDirection: Coordinates
): GraphObject {
  const [x1, y1] = firstDirection;
  const [x2, y2] = secondDirection;
  const cross = compute`${x1} ${y2} - ${y1} ${x2}`;
  const dot = compute`${x1} ${x2} + ${y1} ${y2}`;
  const [startX, startY] = getSign(cross) < 0 ? secondDirection : firstDirection;
  const start = Math.atan2(startY.double, startX.double) * DEGREES_PER_RADIAN;
  const sweep = Math.atan2(Math.abs(cross.double), dot.double) * DEGREES_PER_RADIAN;
  const params = [vertexX.double, vertexY.double, start, sweep] as const;
  return { type: 'angle', params, role: 'construction' };
}

/** The mark of an angle from the positive x-axis, which can pass 180°. */
export function plotDirectionMark([x, y]: Coordinates): GraphObject {
  const sweep = (Math.atan2(y.double, x.double) * DEGREES_PER_RADIAN + 360) % 360;
  return { type: 'angle', params: [0, 0, 0, sweep], role: 'construction' };
}

export function labelAngleMark(
  mark: GraphObject,
  angle: Quantity,
  angleUnit: AngleUnit,
  role: GraphRole = 'found'
): GraphObject {
  return { ...mark, role, name: angle, caption: createAngle(angle.value, angleUnit) };
}

/** Frames `objects` with the points on top, and drops lengths of 0 and angles of 0°. */
export function createPlaneGraph(objects: readonly GraphObject[]): GraphSpec {
  const points = objects.filter((object) => object.type === 'point');
  const shapes = objects.filter((object) => object.type !== 'point' && !isDegenerate(object));
  return createGraph([...shapes, ...points]);
}

function isDegenerate({ type, params }: GraphObject): boolean {
  if (type === 'angle') return params[3] === 0;
  const hasEndpoints = type === 'segment' || type === 'arrow';
  return hasEndpoints && params[0] === params[2] && params[1] === params[3];
}

function getEndpointParams(
  [x1, y1]: Coordinates,
  [x2, y2]: Coordinates
): [number, number, number, number] {
  return [x1.double, y1.double, x2.double, y2.double];
}

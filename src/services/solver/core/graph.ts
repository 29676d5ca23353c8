import { createList, MathError, type Expr } from '@/services/math';
import type { Coordinates } from './answers';
import type { Domain, GraphAxes, GraphObject, GraphRole, GraphSpec } from './graphTypes';

type Position = readonly [x: number, y: number];

const MARGIN_RATIO = 0.2;

/** Keeps the ends of a domain distinct as doubles, far from the origin. */
const MIN_RELATIVE_SPAN = 1e-9;

/** Keeps the scale from a domain to the screen finite. */
const MIN_MARGIN = 1e-290;

export function createPointObject(point: Coordinates, role: GraphRole, name?: Expr): GraphObject {
  const [x, y] = point;
  const caption = createList('point', point);
  return { type: 'point', params: [x.double, y.double], role, name, caption };
}

/** Frames `objects` so that each is in view. Throws MathError if a coordinate is not finite. */
export function createGraph(
  objects: readonly GraphObject[],
  axes: GraphAxes = 'equal',
  axisSymbols?: GraphSpec['axisSymbols']
): GraphSpec {
  const boundedPositions = objects.flatMap(getBoundingPositions);
  const anchor = boundedPositions[0] ?? [0, 0];
  const positions = [
    anchor,
    ...boundedPositions,
    ...objects.flatMap((object) => getNearestPositions(object, anchor)),
  ];
  const xValues = positions.map(([x]) => x);
  const yValues = positions.map(([, y]) => y);
  const xDomain = createDomain(xValues, getSpan(yValues));
  const yDomain = createDomain(yValues, getSpan(xValues));
  const numbers = [
    getSpan(xDomain),
    getSpan(yDomain),
    ...objects.flatMap((object) => object.params),
  ];
  if (!numbers.every((number) => number === null || Number.isFinite(number)))
    throw new MathError('overflow');
  return { objects, axes, xDomain, yDomain, axisSymbols };
}

function getBoundingPositions({ type, params }: GraphObject): Position[] {
  switch (type) {
    case 'point':
    case 'angle':
      return [[params[0], params[1]]];
    case 'segment':
    case 'arrow':
      return [
        [params[0], params[1]],
        [params[2], params[3]],
      ];
    case 'circle': {
      const [x, y, radius] = params;
      return [
        [x - radius, y - radius],
        [x + radius, y + radius],
      ];
    }
    case 'parabola':
      return getParabolaPositions(...params);
    case 'interval':
      return [params[0], params[1]].filter((end) => end !== null).map((end) => [end, 0]);
    case 'line':
      return [];
  }
}

/** The vertex, the x-axis, and enough of both arms to show the shape. */
function getParabolaPositions(a: number, b: number, c: number): Position[] {
  const vertexX = -b / (2 * a);
  const vertexY = c + (b * vertexX) / 2;
  const touchesAxis = Math.abs(vertexY) <= Math.abs(c) * MIN_RELATIVE_SPAN;
  const halfWidth =
    1.6 * (touchesAxis ? Math.min(1, Math.abs(vertexX) || 1) : Math.sqrt(Math.abs(vertexY / a)));
  const armY = vertexY + a * halfWidth * halfWidth;
  return [
    [vertexX, vertexY],
    [vertexX, 0],
    [vertexX - halfWidth, armY],
    [vertexX + halfWidth, armY],
  ];
}

/** The point of a line that is nearest to `anchor`, which brings the line into view. */
function getNearestPositions({ type, params }: GraphObject, [x, y]: Position): Position[] {
  if (type !== 'line') return [];
  const norm = Math.hypot(params[0], params[1]);
  const [a, b, c] = params.map((coefficient) => coefficient / norm);
  const distance = a * x + b * y + c;
  const isOnLine = Math.abs(distance) <= MIN_RELATIVE_SPAN * Math.hypot(x, y);
  return isOnLine ? [] : [[x - a * distance, y - b * distance]];
}

function getSpan(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Where all `values` are equal, the margin comes from `otherSpan` or from their magnitude. */
function createDomain(values: readonly number[], otherSpan: number): Domain {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  const span = max - min || otherSpan || magnitude / MARGIN_RATIO || 1 / MARGIN_RATIO;
  const margin = Math.max(span * MARGIN_RATIO, magnitude * MIN_RELATIVE_SPAN, MIN_MARGIN);
  return [min - margin, max + margin];
}

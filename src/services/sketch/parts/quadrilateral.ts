import { interpolatePoints, type Point } from '@/services/drawing/plane';
import type { LengthMark, Marks } from '../scene';
import { markAngle, markHeight, markLength } from './marks';

export type Quadrilateral = readonly [
  bottomLeft: Point,
  bottomRight: Point,
  topRight: Point,
  topLeft: Point,
];

/** alpha and the diagonal e are at the first vertex, beta and the diagonal f at the second. */
export function markQuadrilateral([first, second, third, fourth]: Quadrilateral): Marks {
  return {
    a: markLength(first, second),
    e: markLength(first, third),
    f: markLength(second, fourth),
    alpha: markAngle(first, second, fourth),
    beta: markAngle(second, third, first),
  };
}

/** The height between two horizontal bases. It crosses no side and splits no base angle. */
export function markVerticalHeight(vertices: Quadrilateral): LengthMark {
  return markHeight(getHeightApex(vertices), vertices[0], vertices[1]);
}

function getHeightApex([bottomLeft, bottomRight, topRight, topLeft]: Quadrilateral): Point {
  // Where the top base is wholly beside the bottom one, the height lies outside the figure.
  if (topLeft[0] > bottomRight[0]) return topRight;
  if (topRight[0] < bottomLeft[0]) return topLeft;
  const vertexAboveBase = [topLeft, topRight].find(
    ([x]) => x > bottomLeft[0] && x < bottomRight[0]
  );
  return vertexAboveBase ?? [interpolatePoints(bottomLeft, bottomRight, 0.7)[0], topLeft[1]];
}

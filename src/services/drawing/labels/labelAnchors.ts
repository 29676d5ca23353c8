import type { Box, Size } from '../box';
import {
  clampNumber,
  getDotProduct,
  getPerpendicular,
  getPolarPoint,
  getUnitVector,
  interpolatePoints,
  movePoint,
  ORIGIN,
  reverseVector,
  subtractPoints,
  type Point,
  type Polyline,
} from '../plane';

// Anchors are generated one at a time, because most labels take one of their first.

/** A position for a label, in screen coordinates. */
export interface LabelAnchor {
  readonly point: Point;
  /** The unit vector from `point` toward the label. The zero vector centers it on `point`. */
  readonly direction: Point;
}

const LABEL_GAP = 6;

/** From this slope of its direction on, a label touches its anchor with a corner. */
const CORNER_ALIGNMENT_FACTOR = 2.5;

/** Diagonals come first, because axes and grid lines often run through a point. */
const COMPASS_DIRECTIONS = [
  -45, -135, 45, 135, -90, 90, 0, 180, -20, -160, 20, 160, -70, -110, 70, 110,
].map((angle) => getPolarPoint(angle));

/** The box of `size` that lies wholly beyond the anchor, at `distance` from it. */
export function getAnchoredBox(
  { point, direction }: LabelAnchor,
  size: Size,
  distance: number = LABEL_GAP
): Box {
  const halfWidth = size.width / 2;
  const halfHeight = size.height / 2;
  const directionX = direction[0];
  const directionY = direction[1];
  const alignmentX = getAlignment(directionX) * halfWidth;
  const alignmentY = getAlignment(directionY) * halfHeight;
  const overhang =
    getHalfExtent(size, direction) - alignmentX * directionX - alignmentY * directionY;
  const x = point[0] + alignmentX + directionX * (distance + overhang);
  const y = point[1] + alignmentY + directionY * (distance + overhang);
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

export function createCenteredAnchor(point: Point): LabelAnchor {
  return { point, direction: ORIGIN };
}

/** Anchors on circles around `center`, one circle after the other. */
export function* generateAnchorsAround(
  center: Point,
  radii: readonly number[]
): Generator<LabelAnchor> {
  for (const radius of radii) {
    for (const direction of COMPASS_DIRECTIONS) {
      yield { point: movePoint(center, direction, radius), direction };
    }
  }
}

/**
 * Anchors at `fractions` of the way along the vertices of `line`: first on the side that faces away
 * from `interior`, then on the other.
 */
export function* generateAnchorsAlong(
  line: Polyline,
  fractions: readonly number[],
  interior: Point
): Generator<LabelAnchor> {
  const innerAnchors: LabelAnchor[] = [];
  for (const fraction of fractions) {
    const position = fraction * (line.length - 1);
    const index = Math.min(Math.floor(position), line.length - 2);
    const point = interpolatePoints(line[index], line[index + 1], position - index);
    const normal = getPerpendicular(getUnitVector(line[index], line[index + 1]));
    // The tolerance of 1 dp keeps the side stable for a line that runs through `interior`.
    const isOutward = getDotProduct(normal, subtractPoints(point, interior)) > 1;
    yield { point, direction: isOutward ? normal : reverseVector(normal) };
    innerAnchors.push({ point, direction: isOutward ? reverseVector(normal) : normal });
  }
  yield* innerAnchors;
}

/** Half the length of the projection of a box of `size` onto the unit vector `direction`. */
export function getHalfExtent(size: Size, direction: Point): number {
  return (Math.abs(direction[0]) * size.width + Math.abs(direction[1]) * size.height) / 2;
}

/** From −1 to 1, for one component of a direction. At 0, the label is centered on its anchor. */
function getAlignment(component: number): number {
  return clampNumber(component * CORNER_ALIGNMENT_FACTOR, -1, 1);
}

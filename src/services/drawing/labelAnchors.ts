import { clampPoint, createBox, type Box, type Size } from './box';
import {
  addPoints,
  clampNumber,
  getDirection,
  getDistance,
  getDotProduct,
  getPerpendicular,
  getPolarPoint,
  interpolatePoints,
  movePoint,
  ORIGIN,
  RADIANS_PER_DEGREE,
  reverseVector,
  subtractPoints,
  type Point,
  type Polyline,
} from './plane';

/** A position for a label, in screen coordinates. */
export interface LabelAnchor {
  readonly point: Point;
  /** The unit vector from `point` toward the label. The zero vector centers it on `point`. */
  readonly direction: Point;
}

/** An angle on screen. `start` and `sweep` are in degrees, and `sweep` may be negative. */
export interface ScreenAngle {
  readonly vertex: Point;
  readonly start: number;
  readonly sweep: number;
  readonly radius: number;
}

const LABEL_GAP = 6;

/** Between the label of an angle and its arms. */
const ARM_GAP = 4;

/** From this slope of its direction on, a label touches its anchor with a corner. */
const CORNER_ALIGNMENT_FACTOR = 2.5;

/** Diagonals come first, because axes and grid lines often run through a point. */
const COMPASS_ANGLES = [
  -45, -135, 45, 135, -90, 90, 0, 180, -20, -160, 20, 160, -70, -110, 70, 110,
];

/** Farther than this from its arc, a label no longer reads as that of the angle. */
const MAX_ANGLE_LABEL_DISTANCE = 30;

/** The box of `size` that lies wholly beyond the anchor, at `distance` from it. */
export function getAnchoredBox(
  { point, direction }: LabelAnchor,
  size: Size,
  distance: number = LABEL_GAP
): Box {
  const alignment: Point = [
    (clampNumber(direction[0] * CORNER_ALIGNMENT_FACTOR, -1, 1) * size.width) / 2,
    (clampNumber(direction[1] * CORNER_ALIGNMENT_FACTOR, -1, 1) * size.height) / 2,
  ];
  const overhang = getHalfExtent(size, direction) - getDotProduct(alignment, direction);
  return createBox(size, movePoint(addPoints(point, alignment), direction, distance + overhang));
}

export function createCenteredAnchor(point: Point): LabelAnchor {
  return { point, direction: ORIGIN };
}

export function createAnchorsAround(center: Point, radius: number): LabelAnchor[] {
  return COMPASS_ANGLES.map((angle) => ({
    point: getPolarPoint(angle, radius, center),
    direction: getPolarPoint(angle),
  }));
}

/**
 * Anchors at `fractions` of the way along the vertices of `line`: first on the side that faces away
 * from `interior`, then on the other.
 */
export function createAnchorsAlong(
  line: Polyline,
  fractions: readonly number[],
  interior: Point
): LabelAnchor[] {
  const outerAnchors = fractions.map((fraction) => {
    const position = fraction * (line.length - 1);
    const index = Math.min(Math.floor(position), line.length - 2);
    const point = interpolatePoints(line[index], line[index + 1], position - index);
    const normal = getPerpendicular(getDirection(line[index], line[index + 1]));
    // The tolerance of 1 dp keeps the side stable for a line that runs through `interior`.
    const isOutward = getDotProduct(normal, subtractPoints(point, interior)) > 1;
    return { point, direction: isOutward ? normal : reverseVector(normal) };
  });
  const innerAnchors = outerAnchors.map(({ point, direction }) => ({
    point,
    direction: reverseVector(direction),
  }));
  return [...outerAnchors, ...innerAnchors];
}

/** Anchors near the arc, for a label of `size`. The last are for an angle that a line bisects. */
export function createAnchorsInsideAngle(angle: ScreenAngle, size: Size): LabelAnchor[] {
  const sweep = angle.sweep / 2;
  const halves = [angle.start, angle.start + sweep].map((start) => ({ ...angle, start, sweep }));
  const bisector = getPolarPoint(angle.start + sweep);
  return [
    { point: movePoint(angle.vertex, bisector, angle.radius), direction: bisector },
    ...createInscribedAnchors(angle, size, MAX_ANGLE_LABEL_DISTANCE),
    ...halves.flatMap((half) => createInscribedAnchors(half, size, MAX_ANGLE_LABEL_DISTANCE / 2)),
  ];
}

/** Anchors behind the vertex, and beside the ends of the arc. */
export function createAnchorsOutsideAngle({
  vertex,
  start,
  sweep,
  radius,
}: ScreenAngle): LabelAnchor[] {
  const end = start + sweep;
  const quarterTurn = Math.sign(sweep) * 90;
  return [
    { point: vertex, direction: getPolarPoint(start + sweep / 2 + 180) },
    { point: getPolarPoint(start, radius, vertex), direction: getPolarPoint(start - quarterTurn) },
    { point: getPolarPoint(end, radius, vertex), direction: getPolarPoint(end + quarterTurn) },
    ...createAnchorsAround(vertex, 0),
  ];
}

/** Positions that clear both arms, at increasing distances from the vertex. */
function createInscribedAnchors(
  { vertex, start, sweep, radius }: ScreenAngle,
  size: Size,
  maxArcDistance: number
): LabelAnchor[] {
  const sine = Math.sin(Math.abs(sweep) * RADIANS_PER_DEGREE);
  if (Math.abs(sweep) > 120 || sine === 0) return [];
  const [firstArm, secondArm] = [getPolarPoint(start), getPolarPoint(start + sweep)];
  const getOffset = (otherArm: Point): number =>
    (getHalfExtent(size, getPerpendicular(otherArm)) + ARM_GAP) / sine;
  const nearestCenter = movePoint(
    movePoint(vertex, firstArm, getOffset(secondArm)),
    secondArm,
    getOffset(firstArm)
  );
  const bisector = getPolarPoint(start + sweep / 2);
  return [0, 5, 10, 15, 20]
    .map((shift) => movePoint(nearestCenter, bisector, shift))
    .filter((center) => {
      const arcDistance = getDistance(vertex, clampPoint(vertex, createBox(size, center))) - radius;
      return arcDistance >= 0 && arcDistance <= maxArcDistance;
    })
    .map(createCenteredAnchor);
}

/** Half the length of the projection of a box of `size` onto the unit vector `direction`. */
function getHalfExtent(size: Size, direction: Point): number {
  return (Math.abs(direction[0]) * size.width + Math.abs(direction[1]) * size.height) / 2;
}

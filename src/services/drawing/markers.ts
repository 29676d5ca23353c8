import {
  getPerpendicular,
  getPolarPoint,
  getUnitVector,
  interpolatePoints,
  movePoint,
  sampleArc,
  type Point,
  type Polyline,
  type Segment,
} from './plane';

// Markers keep their size at any scale, so all parameters here are in screen coordinates.

/** An angle on screen. `start` and `sweep` are in degrees, and `sweep` may be negative. */
export interface ScreenAngle {
  readonly vertex: Point;
  readonly start: number;
  readonly sweep: number;
  readonly radius: number;
}

const MIN_ANGLE_RADIUS = 13;
const MAX_ANGLE_RADIUS = 32;
const WIDE_ANGLE = 120;
const CROSS_TICK_SPACING = 3.5;
const ARROWHEAD_HALF_WIDTH_RATIO = 0.38;

/** The radius of an angle's arc. A narrower angle needs a larger one to be visible. */
export function getAngleRadius(sweep: number): number {
  const narrowness = Math.max(0, 1 - Math.abs(sweep) / WIDE_ANGLE);
  return MIN_ANGLE_RADIUS + narrowness * (MAX_ANGLE_RADIUS - MIN_ANGLE_RADIUS);
}

/** An arc, or for a right angle a square with the radius as its diagonal. */
export function createAngleMarker(
  { vertex, start, sweep, radius }: ScreenAngle,
  isRightAngle: boolean
): Polyline {
  if (!isRightAngle) return sampleArc(vertex, radius, start, sweep);
  const [firstArm, secondArm] = [start, start + sweep].map((arm) => getPolarPoint(arm, 1, vertex));
  return createRightAngleMarker(vertex, firstArm, secondArm, radius / Math.SQRT2);
}

/** A rhombus along both arms: a square in the plane, and foreshortened in a projection. */
export function createRightAngleMarker(
  vertex: Point,
  firstArm: Point,
  secondArm: Point,
  size: number
): Polyline {
  const secondDirection = getUnitVector(vertex, secondArm);
  const start = movePoint(vertex, getUnitVector(vertex, firstArm), size);
  return [start, movePoint(start, secondDirection, size), movePoint(vertex, secondDirection, size)];
}

export function createArrowhead(tip: Point, direction: Point, length: number): Polyline {
  const base = movePoint(tip, direction, -length);
  return [tip, ...createCrossTick(base, direction, length * ARROWHEAD_HALF_WIDTH_RATIO), tip];
}

/** A short segment through `center`, perpendicular to `direction`. */
export function createCrossTick(center: Point, direction: Point, halfLength: number): Segment {
  const normal = getPerpendicular(direction);
  return [movePoint(center, normal, halfLength), movePoint(center, normal, -halfLength)];
}

/** `tickCount` ticks across the middle of a side. Sides with the same count are equal. */
export function createEqualityTicks(
  [from, to]: Polyline,
  tickCount: number,
  halfLength: number
): Segment[] {
  const direction = getUnitVector(from, to);
  const midpoint = interpolatePoints(from, to, 0.5);
  return Array.from({ length: tickCount }, (_, index) => {
    const offset = (index - (tickCount - 1) / 2) * CROSS_TICK_SPACING;
    return createCrossTick(movePoint(midpoint, direction, offset), direction, halfLength);
  });
}

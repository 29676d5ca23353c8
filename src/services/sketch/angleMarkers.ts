import {
  createAngleMarker,
  createRightAngleMarker,
  getAngleRadius,
  type ScreenAngle,
} from '@/services/drawing/markers';
import {
  getDistance,
  getPolarAngle,
  normalizeAngle,
  type Polyline,
} from '@/services/drawing/plane';
import { convertLineToScreen, type Viewport } from '@/services/drawing/viewport';
import type { AngleMark, Corner } from './scene';

const RIGHT_ANGLE_SIZE = 9;
const RIGHT_ANGLE_TOLERANCE = 1e-6;

/** A marker covers at most this fraction of the shorter arm of its corner. */
const MAX_ARM_FRACTION = 0.32;

export function getScreenAngle(mark: AngleMark, viewport: Viewport): ScreenAngle {
  const [vertex, from, to] = convertLineToScreen(mark.corner, viewport);
  const start = getPolarAngle(vertex, from);
  // On screen, y points down, so a counterclockwise angle is negative.
  const sweep = -normalizeAngle(start - getPolarAngle(vertex, to));
  const radius = isRightAngle(mark) ? RIGHT_ANGLE_SIZE * Math.SQRT2 : getAngleRadius(sweep);
  return { vertex, start, sweep, radius: limitMarkerSize(radius, [vertex, from, to]) };
}

export function traceAngleMarker(mark: AngleMark, viewport: Viewport): Polyline {
  return createAngleMarker(getScreenAngle(mark, viewport), isRightAngle(mark));
}

export function traceRightAngleMarker(corner: Corner, viewport: Viewport): Polyline {
  const screenCorner = convertLineToScreen(corner, viewport);
  const [vertex, from, to] = screenCorner;
  return createRightAngleMarker(vertex, from, to, limitMarkerSize(RIGHT_ANGLE_SIZE, screenCorner));
}

function isRightAngle({ degrees }: AngleMark): boolean {
  return Math.abs(degrees - 90) < RIGHT_ANGLE_TOLERANCE;
}

function limitMarkerSize(size: number, [vertex, from, to]: Polyline): number {
  const shorterArm = Math.min(getDistance(vertex, from), getDistance(vertex, to));
  return Math.min(size, MAX_ARM_FRACTION * shorterArm);
}

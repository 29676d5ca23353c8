import { getBoxCenter, getBoxRadius, type Box } from '../box';
import { clipPolyline } from '../clipping';
import {
  clampNumber,
  getDistance,
  getPerpendicular,
  getPolarAngle,
  movePoint,
  RADIANS_PER_DEGREE,
  sampleArc,
  sampleRange,
  type Point,
  type Polyline,
} from '../plane';
import { convertLineToScreen, convertToScreen, getModelBounds, type Viewport } from '../viewport';

// Each function returns the parts of a curve inside `box`, in screen coordinates. Only those parts
// are sampled, so a curve stays smooth at any zoom.

/** The greatest dp between a curve and the chords that stand for it. */
const MAX_CHORD_ERROR = 0.1;
const CHORD_COUNT_RANGE = { min: 12, max: 96 };

/** Ax + By + C = 0. */
export function traceLine(
  coefficients: readonly number[],
  viewport: Viewport,
  box: Box
): Polyline[] {
  const norm = Math.hypot(coefficients[0], coefficients[1]);
  const [a, b, c] = coefficients.map((coefficient) => coefficient / norm);
  const [centerX, centerY] = getBoxCenter(getModelBounds(box, viewport));
  // The normal is converted to screen coordinates, because the axes may have different scales.
  const gradient: Point = [a / viewport.xScale, -b / viewport.yScale];
  const gradientLength = Math.hypot(...gradient);
  const normal: Point = [gradient[0] / gradientLength, gradient[1] / gradientLength];
  const distance = (a * centerX + b * centerY + c) / gradientLength;
  const nearestPoint = movePoint(getBoxCenter(box), normal, -distance);
  const ends = [-1, 1].map((sign) =>
    movePoint(nearestPoint, getPerpendicular(normal), sign * getBoxRadius(box))
  );
  return clipPolyline(ends, box);
}

/** y = ax² + bx + c. */
export function traceParabola(
  [a, b, c]: readonly number[],
  viewport: Viewport,
  box: Box
): Polyline[] {
  const bounds = getModelBounds(box, viewport);
  const vertexX = -b / (2 * a);
  const vertexY = c + (b * vertexX) / 2;
  const armEndY = a > 0 ? bounds.maxY : bounds.minY;
  const halfWidth = Math.sqrt(Math.max(0, (armEndY - vertexY) / a));
  const startX = Math.max(bounds.minX, vertexX - halfWidth);
  const endX = Math.min(bounds.maxX, vertexX + halfWidth);
  // Zoomed far out, a view of huge coordinates can exceed the range of a double.
  if (startX >= endX || !Number.isFinite(halfWidth)) return [];
  const halfSpan = (endX - startX) / 2;
  const chordCount = getChordCount(Math.abs(a) * halfSpan * viewport.yScale * halfSpan);
  const points = sampleRange(startX, endX, chordCount).map((x) =>
    convertToScreen([x, vertexY + a * (x - vertexX) * (x - vertexX)], viewport)
  );
  return clipPolyline(points, box);
}

export function traceCircle(
  [x, y, radius]: readonly number[],
  viewport: Viewport,
  box: Box
): Polyline[] {
  const center: Point = [x, y];
  const bounds = getModelBounds(box, viewport);
  const viewCenter = getBoxCenter(bounds);
  // From a center outside the view, only the angle that the view subtends can hold visible points.
  const sine = getBoxRadius(bounds) / getDistance(center, viewCenter);
  const halfSweep = sine < 1 ? Math.asin(sine) / RADIANS_PER_DEGREE : 180;
  const middleAngle = sine < 1 ? getPolarAngle(center, viewCenter) : 90;
  const chordCount = getChordCount(
    (radius * viewport.xScale * (halfSweep * RADIANS_PER_DEGREE) ** 2) / 2
  );
  const arc = sampleArc(center, radius, middleAngle - halfSweep, 2 * halfSweep, chordCount);
  return clipPolyline(convertLineToScreen(arc, viewport), box);
}

/** `singleChordError` is in dp. The error falls with the square of the count of chords. */
function getChordCount(singleChordError: number): number {
  const count = Math.ceil(Math.sqrt(singleChordError / MAX_CHORD_ERROR));
  return clampNumber(count, CHORD_COUNT_RANGE.min, CHORD_COUNT_RANGE.max);
}

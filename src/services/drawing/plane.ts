/** A position or a vector. Angles in this module are in degrees, from +x toward +y. */
export type Point = readonly [x: number, y: number];

export type Segment = readonly [from: Point, to: Point];

export type Polyline = readonly Point[];

export const ORIGIN: Point = [0, 0];

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** A chord of this angle stays within 0.14 dp of a circle with a radius of 100 dp. */
const ARC_STEP = 6;

export function addPoints(first: Point, second: Point): Point {
  return [first[0] + second[0], first[1] + second[1]];
}

export function subtractPoints(first: Point, second: Point): Point {
  return [first[0] - second[0], first[1] - second[1]];
}

export function movePoint(point: Point, direction: Point, distance: number): Point {
  return [point[0] + direction[0] * distance, point[1] + direction[1] * distance];
}

export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function getDotProduct(first: Point, second: Point): number {
  return first[0] * second[0] + first[1] * second[1];
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** The unit vector from `from` to `to`, or +x if they coincide. */
export function getUnitVector(from: Point, to: Point): Point {
  const distance = getDistance(from, to);
  return distance === 0 ? [1, 0] : [(to[0] - from[0]) / distance, (to[1] - from[1]) / distance];
}

export function getPerpendicular(vector: Point): Point {
  return [-vector[1], vector[0]];
}

export function reverseVector(vector: Point): Point {
  return [-vector[0], -vector[1]];
}

export function getPolarAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS_PER_DEGREE;
}

export function getPolarPoint(angle: number, radius: number = 1, center: Point = ORIGIN): Point {
  const radians = angle * RADIANS_PER_DEGREE;
  return [center[0] + radius * Math.cos(radians), center[1] + radius * Math.sin(radians)];
}

/** The equivalent angle in [0, 360). */
export function normalizeAngle(angle: number): number {
  return ((angle % 360) + 360) % 360;
}

export function getCentroid(points: readonly Point[]): Point {
  return movePoint(ORIGIN, points.reduce(addPoints), 1 / points.length);
}

/** Twice the signed area of the triangle: positive if it turns from +x toward +y. */
export function getOrientation(first: Point, second: Point, third: Point): number {
  return (
    (second[0] - first[0]) * (third[1] - first[1]) - (second[1] - first[1]) * (third[0] - first[0])
  );
}

export function doesLineCrossSegment(line: Polyline, segment: Segment): boolean {
  for (let index = 1; index < line.length; index += 1) {
    const piece: Segment = [line[index - 1], line[index]];
    if (separatesEnds(segment, piece) && separatesEnds(piece, segment)) return true;
  }
  return false;
}

/** Whether the ends of `other` lie on different sides of the line through `segment`. */
function separatesEnds(segment: Segment, other: Segment): boolean {
  const from = segment[0];
  const to = segment[1];
  return getOrientation(from, to, other[0]) * getOrientation(from, to, other[1]) <= 0;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** `stepCount` + 1 evenly spaced values from `start` to `end`. */
export function sampleRange(start: number, end: number, stepCount: number): number[] {
  const values: number[] = [];
  for (let index = 0; index <= stepCount; index += 1) {
    values.push(start + (end - start) * (index / stepCount));
  }
  return values;
}

/** The ellipse of the points center + firstAxis · cos θ + secondAxis · sin θ. */
export interface Ellipse {
  readonly center: Point;
  readonly firstAxis: Point;
  readonly secondAxis: Point;
}

/** `stepCount` chords of `ellipse`, for θ from `start` to `start` + `sweep`. */
export function sampleEllipticArc(
  { center, firstAxis, secondAxis }: Ellipse,
  start: number,
  sweep: number,
  stepCount: number = Math.max(4, Math.ceil(Math.abs(sweep) / ARC_STEP))
): Point[] {
  const points: Point[] = [];
  for (let index = 0; index <= stepCount; index += 1) {
    const radians = (start + (sweep * index) / stepCount) * RADIANS_PER_DEGREE;
    const cosine = Math.cos(radians);
    const sine = Math.sin(radians);
    points.push([
      center[0] + firstAxis[0] * cosine + secondAxis[0] * sine,
      center[1] + firstAxis[1] * cosine + secondAxis[1] * sine,
    ]);
  }
  return points;
}

export function sampleArc(
  center: Point,
  radius: number,
  start: number,
  sweep: number,
  stepCount?: number
): Point[] {
  const circle: Ellipse = { center, firstAxis: [radius, 0], secondAxis: [0, radius] };
  return sampleEllipticArc(circle, start, sweep, stepCount);
}

export function sampleCircle(center: Point, radius: number): Point[] {
  return sampleArc(center, radius, 0, 360);
}

export function closePolyline(points: Polyline): Polyline {
  return [...points, points[0]];
}

export function getSegments(line: Polyline): Segment[] {
  return line.slice(1).map((point, index) => [line[index], point]);
}

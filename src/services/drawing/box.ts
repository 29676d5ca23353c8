import {
  clampNumber,
  getSegments,
  interpolatePoints,
  type Point,
  type Polyline,
  type Segment,
} from './plane';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** An axis-aligned rectangle. On screen, `minY` is its top. */
export interface Box {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

export function createBox({ width, height }: Size, center: Point = [width / 2, height / 2]): Box {
  return {
    minX: center[0] - width / 2,
    minY: center[1] - height / 2,
    maxX: center[0] + width / 2,
    maxY: center[1] + height / 2,
  };
}

export function getBoundingBox(points: readonly Point[]): Box {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  return {
    minX: Math.min(...xValues),
    minY: Math.min(...yValues),
    maxX: Math.max(...xValues),
    maxY: Math.max(...yValues),
  };
}

export function getBoxCenter(box: Box): Point {
  return interpolatePoints([box.minX, box.minY], [box.maxX, box.maxY], 0.5);
}

/** The radius of the circle through the corners of `box`. */
export function getBoxRadius(box: Box): number {
  return Math.hypot(box.maxX - box.minX, box.maxY - box.minY) / 2;
}

/** A negative `margin` shrinks the box. */
export function expandBox(box: Box, margin: number): Box {
  return {
    minX: box.minX - margin,
    minY: box.minY - margin,
    maxX: box.maxX + margin,
    maxY: box.maxY + margin,
  };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function overlapsAnyBox(box: Box, others: readonly Box[]): boolean {
  return others.some((other) => doBoxesOverlap(box, other));
}

export function isPointInBox(point: Point, box: Box): boolean {
  return (
    point[0] >= box.minX && point[0] <= box.maxX && point[1] >= box.minY && point[1] <= box.maxY
  );
}

export function isBoxInBox(inner: Box, outer: Box): boolean {
  return (
    isPointInBox([inner.minX, inner.minY], outer) && isPointInBox([inner.maxX, inner.maxY], outer)
  );
}

/** The point of `box` that is nearest to `point`. */
export function clampPoint(point: Point, box: Box): Point {
  return [clampNumber(point[0], box.minX, box.maxX), clampNumber(point[1], box.minY, box.maxY)];
}

/** The part of a segment inside `box`, or null if there is none (Liang–Barsky). */
function clipSegment(from: Point, to: Point, box: Box): Segment | null {
  const isOnOneSide =
    (from[0] < box.minX && to[0] < box.minX) ||
    (from[0] > box.maxX && to[0] > box.maxX) ||
    (from[1] < box.minY && to[1] < box.minY) ||
    (from[1] > box.maxY && to[1] > box.maxY);
  if (isOnOneSide) return null;
  const xRange = getFractionRange(from[0], to[0], box.minX, box.maxX);
  const yRange = getFractionRange(from[1], to[1], box.minY, box.maxY);
  const entry = Math.max(0, xRange.entry, yRange.entry);
  const exit = Math.min(1, xRange.exit, yRange.exit);
  return entry <= exit
    ? [interpolatePoints(from, to, entry), interpolatePoints(from, to, exit)]
    : null;
}

/** The runs of `line` inside `box`. */
export function clipPolyline(line: Polyline, box: Box): Polyline[] {
  const runs: Point[][] = [];
  for (let index = 1; index < line.length; index += 1) {
    const clipped = clipSegment(line[index - 1], line[index], box);
    if (clipped === null) continue;
    const continuesRun = runs.length > 0 && isPointInBox(line[index - 1], box);
    if (continuesRun) runs[runs.length - 1].push(clipped[1]);
    else runs.push([...clipped]);
  }
  return runs;
}

/** The runs of `line` outside `box`. */
export function erasePolyline(line: Polyline, box: Box): Polyline[] {
  const runs: Point[][] = isPointInBox(line[0], box) ? [] : [[line[0]]];
  for (const [from, to] of getSegments(line)) {
    const clipped = clipSegment(from, to, box);
    if (!isPointInBox(from, box)) runs[runs.length - 1].push(clipped ? clipped[0] : to);
    if (clipped && !isPointInBox(to, box)) runs.push([clipped[1], to]);
  }
  return runs;
}

export function doesLineCrossBox(line: Polyline, box: Box): boolean {
  for (let index = 1; index < line.length; index += 1) {
    if (clipSegment(line[index - 1], line[index], box)) return true;
  }
  return false;
}

/** The fractions of the way from `start` to `end` between which a coordinate is in [min, max]. */
function getFractionRange(
  start: number,
  end: number,
  min: number,
  max: number
): { entry: number; exit: number } {
  if (start === end) return { entry: 0, exit: 1 };
  const atMin = (min - start) / (end - start);
  const atMax = (max - start) / (end - start);
  return { entry: Math.min(atMin, atMax), exit: Math.max(atMin, atMax) };
}

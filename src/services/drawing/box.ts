import { clampNumber, interpolatePoints, type Point, type Polyline } from './plane';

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

export function getBoundingBox(lines: readonly Polyline[]): Box {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const line of lines) {
    for (let index = 0; index < line.length; index += 1) {
      const x = line[index][0];
      const y = line[index][1];
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
  }
  return { minX, minY, maxX, maxY };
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

export function isPointInBox(point: Point, box: Box): boolean {
  return (
    point[0] >= box.minX && point[0] <= box.maxX && point[1] >= box.minY && point[1] <= box.maxY
  );
}

export function isBoxInBox(inner: Box, outer: Box): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

/** The point of `box` that is nearest to `point`. */
export function clampPoint(point: Point, box: Box): Point {
  return [clampNumber(point[0], box.minX, box.maxX), clampNumber(point[1], box.minY, box.maxY)];
}

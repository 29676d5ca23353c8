import { isPointInBox, type Box } from './box';
import { interpolatePoints, type Point, type Polyline, type Segment } from './plane';

/** The runs of `line` inside `box`. */
export function clipPolyline(line: Polyline, box: Box): Polyline[] {
  let wasInside = line.length > 0 && isPointInBox(line[0], box);
  const runs: Point[][] = wasInside ? [[line[0]]] : [];
  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1];
    const to = line[index];
    const isInside = isPointInBox(to, box);
    if (wasInside) {
      runs[runs.length - 1].push(isInside ? to : clipSegment(from, to, box)[1]);
    } else if (isInside || doesLineCrossBox([from, to], box)) {
      runs.push([...clipSegment(from, to, box)]);
    }
    wasInside = isInside;
  }
  return runs;
}

/** The runs of `line` outside `box`. */
export function erasePolyline(line: Polyline, box: Box): Polyline[] {
  const runs: Point[][] = isPointInBox(line[0], box) ? [] : [[line[0]]];
  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1];
    const to = line[index];
    const startsOutside = !isPointInBox(from, box);
    if (startsOutside && !doesLineCrossBox([from, to], box)) {
      runs[runs.length - 1].push(to);
      continue;
    }
    const [entry, exit] = clipSegment(from, to, box);
    if (startsOutside) runs[runs.length - 1].push(entry);
    if (!isPointInBox(to, box)) runs.push([exit, to]);
  }
  return runs;
}

/** Whether `line` comes within `margin` of `box` along both axes. */
export function doesLineCrossBox(line: Polyline, box: Box, margin: number = 0): boolean {
  const minX = box.minX - margin;
  const maxX = box.maxX + margin;
  const minY = box.minY - margin;
  const maxY = box.maxY + margin;
  for (let index = 1; index < line.length; index += 1) {
    // A separating axis test along y, x and the normal of the segment.
    const from = line[index - 1];
    const to = line[index];
    const y = from[1];
    if (y < minY ? to[1] < minY : y > maxY && to[1] > maxY) continue;
    const x = from[0];
    if (x < minX ? to[0] < minX : x > maxX && to[0] > maxX) continue;
    const deltaX = to[0] - x;
    const deltaY = to[1] - y;
    const centerOffset = deltaX * (minY + maxY - 2 * y) - deltaY * (minX + maxX - 2 * x);
    const boxExtent = Math.abs(deltaX) * (maxY - minY) + Math.abs(deltaY) * (maxX - minX);
    if (Math.abs(centerOffset) <= boxExtent) return true;
  }
  return false;
}

/** The part inside `box` of a segment that crosses it (Liang–Barsky). */
function clipSegment(from: Point, to: Point, box: Box): Segment {
  const xRange = getFractionRange(from[0], to[0], box.minX, box.maxX);
  const yRange = getFractionRange(from[1], to[1], box.minY, box.maxY);
  return [
    interpolatePoints(from, to, Math.max(0, xRange.entry, yRange.entry)),
    interpolatePoints(from, to, Math.min(1, xRange.exit, yRange.exit)),
  ];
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

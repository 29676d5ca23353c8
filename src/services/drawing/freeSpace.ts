import {
  doBoxesOverlap,
  doesLineCrossBox,
  expandBox,
  getBoundingBox,
  isBoxInBox,
  overlapsAnyBox,
  type Box,
} from './box';
import {
  doSegmentsCross,
  getSegments,
  interpolatePoints,
  type Polyline,
  type Segment,
} from './plane';
import type { Shape } from './shapes';

interface LineObstacle {
  readonly line: Polyline;
  readonly bounds: Box;
  readonly isInterruptible: boolean;
}

/** What the next label must stay inside of and clear of. */
export interface FreeSpace {
  readonly frame: Box;
  readonly lines: readonly LineObstacle[];
  readonly dotBoxes: readonly Box[];
  readonly labelBoxes: readonly Box[];
}

/** The least dp from a label to the middle of a line, to a dot, and to another label. */
export const LINE_CLEARANCE = 2.25;
const DOT_CLEARANCE = 1.5;
const LABEL_CLEARANCE = 4;

/** A curve is split into pieces of this many segments, most of which their bounds rule out. */
const SEGMENTS_PER_OBSTACLE = 12;

export function createFreeSpace(
  frame: Box,
  shapes: readonly Shape[],
  reservedBoxes: readonly Box[]
): FreeSpace {
  const strokes = shapes.filter((shape) => shape.kind === 'stroke');
  const dots = shapes.filter((shape) => shape.kind === 'dot');
  return {
    frame,
    lines: strokes.flatMap(({ lines, isInterruptible = false }) =>
      lines.flatMap((line) => createLineObstacles(line, isInterruptible))
    ),
    dotBoxes: dots.map(({ center, radius }) =>
      expandBox(getBoundingBox([center]), radius + DOT_CLEARANCE)
    ),
    labelBoxes: reservedBoxes,
  };
}

/** What is left of `space` beside a label and its leader. */
export function occupySpace(space: FreeSpace, labelBox: Box, leader: Polyline = []): FreeSpace {
  return {
    ...space,
    lines: [...space.lines, ...createLineObstacles(leader, false)],
    labelBoxes: [...space.labelBoxes, expandBox(labelBox, LABEL_CLEARANCE)],
  };
}

export function isBoxFree(box: Box, { frame, lines, dotBoxes, labelBoxes }: FreeSpace): boolean {
  if (!isBoxInBox(box, frame) || overlapsAnyBox(box, labelBoxes) || overlapsAnyBox(box, dotBoxes)) {
    return false;
  }
  const paddedBox = expandBox(box, LINE_CLEARANCE);
  return !lines.some(
    ({ line, bounds }) => doBoxesOverlap(paddedBox, bounds) && doesLineCrossBox(line, paddedBox)
  );
}

/** A leader starts on the line that it labels, which does not count. */
export function countCrossedLines([target, end]: Segment, { lines }: FreeSpace): number {
  const leader: Segment = [interpolatePoints(target, end, 0.1), end];
  const leaderBounds = getBoundingBox(leader);
  return lines.filter(
    ({ line, bounds }) =>
      doBoxesOverlap(leaderBounds, bounds) &&
      getSegments(line).some((segment) => doSegmentsCross(leader, segment))
  ).length;
}

function createLineObstacles(line: Polyline, isInterruptible: boolean): LineObstacle[] {
  const obstacles: LineObstacle[] = [];
  for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_OBSTACLE) {
    const piece = line.slice(start, start + SEGMENTS_PER_OBSTACLE + 1);
    obstacles.push({ line: piece, bounds: getBoundingBox(piece), isInterruptible });
  }
  return obstacles;
}

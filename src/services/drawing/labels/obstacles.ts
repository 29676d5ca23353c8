import { expandBox, getBoundingBox, type Box } from '../box';
import { doesLineCrossBox } from '../clipping';
import { doesLineCrossSegment, interpolatePoints, type Polyline, type Segment } from '../plane';
import type { Shape } from '../shapes';

/** What it costs a label to cover an obstacle, as the dp of leader that would be as bad. */
export const COVERING_COSTS = {
  /** Where a less important label, such as that of a tick, will stand if there is room. */
  plannedLabel: 4,
  minorLine: 44,
  mainLine: 1000,
  dot: Infinity,
  label: Infinity,
};

type ObstacleKind = keyof typeof COVERING_COSTS;

/** The box includes the clearance. Without a `line`, the obstacle fills it. */
interface Obstacle extends Box {
  readonly kind: ObstacleKind;
  readonly line: Polyline | null;
  readonly clearance: number;
  readonly firstBand: number;
}

/** The obstacles that reach into each horizontal band, by band index. A label spans one or two. */
export type ObstacleBands = Map<number, Obstacle[]>;

const BAND_HEIGHT = 32;

/** The least dp from a label to the middle of a line, to a dot, and to another label. */
export const LINE_CLEARANCE = 2.25;
const DOT_CLEARANCE = 1.5;
const LABEL_CLEARANCE = 4;

/** Side by side, labels need this much more, or they read as one formula. */
const LABEL_SIDE_GAP = 3.5;

/** What it costs a leader to cross a line. */
const CROSSING_COST = 24;

/** A curve is split into pieces of this many segments, most of which their boxes rule out. */
const SEGMENTS_PER_OBSTACLE = 8;

export function collectObstacles(shapes: readonly Shape[]): ObstacleBands {
  const bands: ObstacleBands = new Map();
  for (const shape of shapes) {
    if (shape.kind === 'stroke') {
      const kind = shape.isInterruptible ? 'minorLine' : 'mainLine';
      for (const line of shape.lines) addLineObstacle(bands, kind, line, shape.clearance);
    } else if (shape.kind === 'dot') {
      addObstacle(bands, 'dot', getBoundingBox([[shape.center]]), shape.radius + DOT_CLEARANCE);
    }
  }
  return bands;
}

export function addLabelObstacle(bands: ObstacleBands, { minX, minY, maxX, maxY }: Box): void {
  const box = { minX: minX - LABEL_SIDE_GAP, minY, maxX: maxX + LABEL_SIDE_GAP, maxY };
  addObstacle(bands, 'label', box, LABEL_CLEARANCE);
}

export function addLineObstacle(
  bands: ObstacleBands,
  kind: ObstacleKind,
  line: Polyline,
  clearance: number = LINE_CLEARANCE
): void {
  for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_OBSTACLE) {
    const piece = line.slice(start, start + SEGMENTS_PER_OBSTACLE + 1);
    addObstacle(bands, kind, getBoundingBox([piece]), clearance, piece);
  }
}

export function addObstacle(
  bands: ObstacleBands,
  kind: ObstacleKind,
  box: Box,
  clearance: number = 0,
  line: Polyline | null = null
): void {
  const { minX, minY, maxX, maxY } = expandBox(box, clearance);
  const firstBand = Math.floor(minY / BAND_HEIGHT);
  const obstacle: Obstacle = { minX, minY, maxX, maxY, kind, line, clearance, firstBand };
  for (let band = firstBand; band * BAND_HEIGHT <= maxY; band += 1) {
    const obstacles = bands.get(band);
    if (obstacles) obstacles.push(obstacle);
    else bands.set(band, [obstacle]);
  }
}

/** The cost of what a label in `box` would cover. The sum stops once it reaches `maxCost`. */
export function getCoveringCost(bands: ObstacleBands, box: Box, maxCost: number): number {
  return sumCosts(bands, box, maxCost, ({ kind, line, clearance }) =>
    line === null || doesLineCrossBox(line, box, clearance) ? COVERING_COSTS[kind] : 0
  );
}

/** The cost of what `leader` crosses. It starts on the line that it labels, which does not count. */
export function getCrossingCost(bands: ObstacleBands, leader: Segment, maxCost: number): number {
  const freePart: Segment = [interpolatePoints(leader[0], leader[1], 0.1), leader[1]];
  return sumCosts(bands, getBoundingBox([leader]), maxCost, (obstacle) => {
    if (obstacle.kind === 'label') return doesLineCrossBox(leader, obstacle) ? Infinity : 0;
    return obstacle.line && doesLineCrossSegment(obstacle.line, freePart) ? CROSSING_COST : 0;
  });
}

/** Adds up `getCost` of each obstacle whose box overlaps the given one. */
function sumCosts(
  bands: ObstacleBands,
  { minX, minY, maxX, maxY }: Box,
  maxCost: number,
  getCost: (obstacle: Obstacle) => number
): number {
  let sum = 0;
  const firstBand = Math.floor(minY / BAND_HEIGHT);
  for (let band = firstBand; band * BAND_HEIGHT <= maxY; band += 1) {
    const obstacles = bands.get(band) ?? [];
    // Backward, because labels were added last, and they end the search without a line test.
    for (let index = obstacles.length - 1; index >= 0; index -= 1) {
      const other = obstacles[index];
      if (other.minX >= maxX || other.maxX <= minX || other.minY >= maxY || other.maxY <= minY)
        continue;
      const wasInEarlierBand = band > firstBand && band > other.firstBand;
      if (!wasInEarlierBand) sum += getCost(other);
      if (sum >= maxCost) return sum;
    }
  }
  return sum;
}

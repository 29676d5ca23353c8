import { clampPoint, expandBox, isBoxInBox, type Box } from '../box';
import { doesLineCrossBox, erasePolyline } from '../clipping';
import { getAnchoredBox, type LabelAnchor } from './labelAnchors';
import type { LabelText } from './labelText';
import {
  addLabelObstacle,
  addLineObstacle,
  addObstacle,
  collectObstacles,
  COVERING_COSTS,
  getCoveringCost,
  getCrossingCost,
  LINE_CLEARANCE,
  type ObstacleBands,
} from './obstacles';
import { getDistance, getPolarPoint, type Point, type Segment } from '../plane';
import { strokeLines, type DrawingColor, type Shape } from '../shapes';

export interface LabelStyle {
  readonly color: DrawingColor;
  readonly badgeColor?: DrawingColor;
}

export interface LabelRequest {
  readonly text: LabelText;
  readonly style: LabelStyle;
  /** In order of preference. They are read only as far as the first free one. */
  readonly anchors: Iterable<LabelAnchor>;
  /** The label may stand up to this far from its first anchor, with a line to it. */
  readonly maxLeaderLength?: number;
  /** The lines that the label may stand on, which then get a gap. The default is `noLines`. */
  readonly interrupts?: keyof typeof COST_LIMITS;
  /** Replaces the placer's frame for this label. */
  readonly frame?: Box;
  /** True if the label's position was announced with `planLabel`. */
  readonly isPlanned?: boolean;
}

/** Adds labels to a drawing one at a time, each clear of its lines, dots and earlier labels. */
export interface LabelPlacer {
  /** Keeps all labels out of `box`. */
  blockBox(box: Box): void;
  /** Keeps other labels out of `box` where they have another position nearby. */
  planLabel(box: Box): void;
  /** Puts a label at its cheapest position. Returns false, and adds nothing, if it has none. */
  placeLabel(request: LabelRequest): boolean;
  /** The drawing with its labels. */
  listShapes(): Shape[];
}

interface Placement {
  readonly box: Box;
  readonly leader?: Segment;
  readonly coveringCost: number;
  /** Adds the length and the crossings of the leader to `coveringCost`. */
  readonly totalCost: number;
}

/** A position's covering cost must be below this. */
const COST_LIMITS = {
  noLines: COVERING_COSTS.minorLine,
  oneMinorLine: 2 * COVERING_COSTS.minorLine,
  minorLines: COVERING_COSTS.mainLine,
  allLines: Infinity,
};

const LEADER_WIDTH = 0.75;
const LEADER_LENGTHS = [14, 24, 36, 52, 74, 104];

/** A horizontal or vertical leader would read as a line of the figure. */
const LEADER_DIRECTIONS = [-45, -135, 45, 135, -20, -160, 20, 160, -70, -110, 70, 110].map(
  (angle) => getPolarPoint(angle)
);

export function createLabelPlacer(shapes: readonly Shape[], frame: Box): LabelPlacer {
  const obstacles = collectObstacles(shapes);
  const drawing = [...shapes];
  const labels: Shape[] = [];

  function placeLabel(request: LabelRequest): boolean {
    const placement = findPlacement(request, request.frame ?? frame, obstacles);
    if (placement === undefined) return false;
    const { box, leader, coveringCost } = placement;
    const { color, badgeColor } = request.style;
    if (coveringCost >= COVERING_COSTS.minorLine)
      eraseLines(drawing, expandBox(box, LINE_CLEARANCE));
    if (leader) {
      drawing.push(...strokeLines([leader], { color: badgeColor ?? color, width: LEADER_WIDTH }));
      addLineObstacle(obstacles, 'mainLine', leader);
    }
    if (badgeColor) labels.push({ kind: 'badge', box, color: badgeColor });
    labels.push({ kind: 'label', text: request.text, box, color });
    addLabelObstacle(obstacles, box);
    return true;
  }

  return {
    blockBox: (box) => addObstacle(obstacles, 'label', box),
    planLabel: (box) => addObstacle(obstacles, 'plannedLabel', box),
    placeLabel,
    listShapes: () => drawing.concat(labels),
  };
}

/** Replaces each stroke of `drawing` by its parts outside `gap`. */
function eraseLines(drawing: Shape[], gap: Box): void {
  drawing.forEach((shape, index) => {
    if (shape.kind !== 'stroke' || !shape.lines.some((line) => doesLineCrossBox(line, gap))) return;
    drawing[index] = { ...shape, lines: shape.lines.flatMap((line) => erasePolyline(line, gap)) };
  });
}

function findPlacement(
  request: LabelRequest,
  frame: Box,
  obstacles: ObstacleBands
): Placement | undefined {
  // A planned label covers its own plan.
  const freeCost = request.isPlanned ? COVERING_COSTS.plannedLabel : 0;
  let costLimit = COST_LIMITS[request.interrupts ?? 'noLines'];
  let best: Placement | undefined;
  let target: Point | undefined;
  for (const anchor of request.anchors) {
    target ??= anchor.point;
    const box = getAnchoredBox(anchor, request.text);
    if (!isBoxInBox(box, frame)) continue;
    const cost = getCoveringCost(obstacles, box, costLimit);
    if (cost >= costLimit) continue;
    best = { box, coveringCost: cost, totalCost: cost };
    if (cost <= freeCost) return best;
    costLimit = cost;
  }
  if (target === undefined || !request.maxLeaderLength) return best;
  return findCallout(request, target, frame, obstacles, best?.totalCost ?? Infinity) ?? best;
}

/** The cheapest position with a leader to `target`, if one costs less than `totalLimit`. */
function findCallout(
  { text, maxLeaderLength = 0, interrupts = 'noLines' }: LabelRequest,
  target: Point,
  frame: Box,
  obstacles: ObstacleBands,
  totalLimit: number
): Placement | undefined {
  let best: Placement | undefined;
  for (const length of LEADER_LENGTHS) {
    for (const direction of LEADER_DIRECTIONS) {
      const bestCost = best?.totalCost ?? totalLimit;
      if (length > maxLeaderLength || length - LINE_CLEARANCE >= bestCost) return best;
      const box = getAnchoredBox({ point: target, direction }, text, length);
      // The wider margin keeps the label from reading as that of a nearby line.
      const paddedBox = expandBox(box, LINE_CLEARANCE);
      if (!isBoxInBox(paddedBox, frame)) continue;
      const coveringCost = getCoveringCost(obstacles, paddedBox, bestCost);
      if (coveringCost >= COST_LIMITS[interrupts] || coveringCost >= bestCost) continue;
      const leader: Segment = [target, clampPoint(target, paddedBox)];
      const uncrossedCost = coveringCost + getDistance(target, leader[1]);
      if (uncrossedCost >= bestCost) continue;
      const totalCost = uncrossedCost + getCrossingCost(obstacles, leader, bestCost);
      if (totalCost < bestCost) best = { box, leader, coveringCost, totalCost };
    }
  }
  return best;
}

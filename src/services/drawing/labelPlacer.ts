import {
  clampPoint,
  doesLineCrossBox,
  erasePolyline,
  expandBox,
  overlapsAnyBox,
  type Box,
  type Size,
} from './box';
import {
  countCrossedLines,
  createFreeSpace,
  isBoxFree,
  LINE_CLEARANCE,
  occupySpace,
  type FreeSpace,
} from './freeSpace';
import { getAnchoredBox, type LabelAnchor } from './labelAnchors';
import { getDistance, getPolarPoint, type Point, type Segment } from './plane';
import { strokeLines, type DrawingColor, type Label, type LabelText, type Shape } from './shapes';

/** One wording of a label, with its anchors in order of preference. */
export interface LabelVariant {
  readonly text: LabelText;
  readonly anchors: readonly LabelAnchor[];
  /** If no anchor is free, the label may stand up to this far from the first, with a line to it. */
  readonly maxLeaderLength?: number;
  /** Areas that only this variant stays clear of. */
  readonly avoidedBoxes?: readonly Box[];
  /** Whether this variant may stand on an interruptible stroke, which then gets a gap. */
  readonly interruptsLines?: boolean;
}

export interface LabelRequest {
  /** In order of preference. */
  readonly variants: readonly LabelVariant[];
  readonly color: DrawingColor;
  readonly badgeColor?: DrawingColor;
  /** Replaces the common frame for this label. */
  readonly frame?: Box;
}

interface Placement {
  readonly text: LabelText;
  readonly box: Box;
  readonly leader?: Segment;
}

type Callout = Required<Pick<Placement, 'box' | 'leader'>>;

const LEADER_WIDTH = 0.75;
const LEADER_LENGTHS = [14, 24, 36, 52, 74, 104];

/** In degrees. A horizontal or vertical leader would read as a line of the figure. */
const LEADER_ANGLES = [-45, -135, 45, 135, -20, -160, 20, 160, -70, -110, 70, 110];

/** The dp of leader length that are as bad as one crossed line. */
const CROSSING_COST = 24;

/**
 * Returns `shapes` with labels added. Each request, in order, gets its first position inside
 * `frame` and clear of the strokes and dots of `shapes`, of `reservedBoxes`, and of earlier labels.
 * A request with no such position is left out.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  frame: Box,
  shapes: readonly Shape[],
  reservedBoxes: readonly Box[] = []
): Shape[] {
  let space = createFreeSpace(frame, shapes, reservedBoxes);
  const leaders: Shape[] = [];
  const labels: Label[] = [];
  for (const request of requests) {
    const { variants, color, badgeColor } = request;
    const placement = findPlacement(variants, { ...space, frame: request.frame ?? frame });
    if (placement === null) continue;
    const { text, box, leader } = placement;
    if (leader) {
      leaders.push(...strokeLines([leader], { color: badgeColor ?? color, width: LEADER_WIDTH }));
    }
    space = occupySpace(space, box, leader);
    labels.push({ kind: 'label', text, box, color, badgeColor });
  }
  return [...shapes.map((shape) => interruptStroke(shape, labels)), ...leaders, ...labels];
}

/** Where the label stands if nothing is in its way. The request must have an anchor. */
export function getPreferredBox({ variants: [{ anchors, text }] }: LabelRequest): Box {
  return getAnchoredBox(anchors[0], text);
}

function interruptStroke(shape: Shape, labels: readonly Label[]): Shape {
  if (shape.kind !== 'stroke' || !shape.isInterruptible) return shape;
  let { lines } = shape;
  for (const { box } of labels) {
    lines = lines.flatMap((line) => erasePolyline(line, expandBox(box, LINE_CLEARANCE)));
  }
  return { ...shape, lines };
}

function findPlacement(variants: readonly LabelVariant[], space: FreeSpace): Placement | null {
  for (const variant of variants) {
    const { text, anchors, maxLeaderLength = 0, avoidedBoxes = [], interruptsLines } = variant;
    const variantSpace = interruptsLines
      ? { ...space, lines: space.lines.filter((line) => !line.isInterruptible) }
      : space;
    for (const anchor of anchors) {
      const box = getAnchoredBox(anchor, text);
      if (!overlapsAnyBox(box, avoidedBoxes) && isBoxFree(box, variantSpace)) return { text, box };
    }
    const callout =
      anchors.length > 0 && findCallout(anchors[0].point, text, maxLeaderLength, variantSpace);
    if (callout) return { text, ...callout };
  }
  return null;
}

/** The free box around `target` with the shortest leader, where each crossed line adds length. */
function findCallout(
  target: Point,
  size: Size,
  maxLeaderLength: number,
  space: FreeSpace
): Callout | null {
  let best: Callout | null = null;
  let bestCost = Infinity;
  for (const length of LEADER_LENGTHS) {
    if (length > maxLeaderLength || length >= bestCost) break;
    for (const angle of LEADER_ANGLES) {
      const box = getAnchoredBox({ point: target, direction: getPolarPoint(angle) }, size, length);
      // The wider margin keeps the label from reading as that of a nearby line.
      const paddedBox = expandBox(box, LINE_CLEARANCE);
      if (!isBoxFree(paddedBox, space)) continue;
      const leader: Segment = [target, clampPoint(target, paddedBox)];
      if (space.labelBoxes.some((other) => doesLineCrossBox(leader, other))) continue;
      const cost = getDistance(...leader) + CROSSING_COST * countCrossedLines(leader, space);
      if (cost < bestCost) [best, bestCost] = [{ box, leader }, cost];
    }
  }
  return best;
}

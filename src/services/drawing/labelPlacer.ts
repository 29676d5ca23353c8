import {
  clampPoint,
  doBoxesOverlap,
  doesLineCrossBox,
  expandBox,
  getBoundingBox,
  isBoxInBox,
  type Box,
  type Size,
} from './box';
import { createAnchorsAround, getAnchoredBox, type LabelAnchor } from './labelAnchors';
import type { Polyline, Segment } from './plane';
import { strokeLines, type DrawingColor, type LabelText, type Shape } from './shapes';

/** One wording of a label, with its anchors in order of preference. */
export interface LabelVariant {
  readonly text: LabelText;
  readonly anchors: readonly LabelAnchor[];
  /** If no anchor is free, the label may stand farther off, with a line to the first anchor. */
  readonly allowsLeader?: boolean;
}

export interface LabelRequest {
  /** In order of preference. */
  readonly variants: readonly LabelVariant[];
  readonly color: DrawingColor;
  readonly badgeColor?: DrawingColor;
}

interface Placement {
  readonly text: LabelText;
  readonly box: Box;
  readonly leader?: Segment;
}

interface LineObstacle {
  readonly line: Polyline;
  readonly bounds: Box;
}

/** What the next label must stay inside of and clear of. */
interface FreeSpace {
  readonly frame: Box;
  readonly lines: LineObstacle[];
  readonly dotBoxes: readonly Box[];
  readonly labelBoxes: Box[];
}

const LINE_CLEARANCE = 2.5;
const LABEL_CLEARANCE = 4;
const BADGE_PADDING = 4;
const LEADER_LENGTHS = [16, 28, 42, 60, 80, 110];

/**
 * Gives each request, in order, its first position that is inside `frame` and clear of the strokes
 * and dots among `obstacles`, of `reservedBoxes`, and of earlier labels. A request with no such
 * position is left out. Returns the labels with their leader lines.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  frame: Box,
  obstacles: readonly Shape[],
  reservedBoxes: readonly Box[] = []
): Shape[] {
  const space: FreeSpace = {
    frame,
    lines: obstacles.flatMap((shape) =>
      shape.kind === 'stroke' ? shape.lines.map(createLineObstacle) : []
    ),
    dotBoxes: obstacles.flatMap((shape) =>
      shape.kind === 'dot' ? [expandBox(getBoundingBox([shape.center]), shape.radius)] : []
    ),
    labelBoxes: [...reservedBoxes],
  };
  const shapes: Shape[] = [];
  for (const { variants, color, badgeColor } of requests) {
    const placement = findPlacement(variants, badgeColor ? BADGE_PADDING : 0, space);
    if (placement === null) continue;
    const { text, box, leader } = placement;
    if (leader) {
      space.lines.push(createLineObstacle(leader));
      shapes.push(...strokeLines([leader], { color: badgeColor ?? color, width: 0.75 }));
    }
    space.labelBoxes.push(expandBox(box, LABEL_CLEARANCE));
    shapes.push({ kind: 'label', text, box, color, badgeColor });
  }
  return shapes;
}

function createLineObstacle(line: Polyline): LineObstacle {
  return { line, bounds: getBoundingBox(line) };
}

function findPlacement(
  variants: readonly LabelVariant[],
  padding: number,
  space: FreeSpace
): Placement | null {
  for (const { text, anchors, allowsLeader } of variants) {
    const size = { width: text.width + 2 * padding, height: text.height + 2 * padding };
    for (const anchor of anchors) {
      const box = getAnchoredBox(anchor, size);
      if (isBoxFree(box, space)) return { text, box };
    }
    const callout = allowsLeader && anchors.length > 0 && findCallout(anchors[0], size, space);
    if (callout) return { text, ...callout };
  }
  return null;
}

/** The nearest free box around `target` whose leader crosses no label. */
function findCallout(
  { point: target }: LabelAnchor,
  size: Size,
  space: FreeSpace
): { box: Box; leader: Segment } | null {
  // A horizontal or vertical leader would read as a line of the figure.
  const slantedAnchors = createAnchorsAround(target, 0).filter(
    ({ direction }) => Math.abs(direction[0] * direction[1]) > 0.1
  );
  for (const length of LEADER_LENGTHS) {
    for (const anchor of slantedAnchors) {
      const box = getAnchoredBox(anchor, size, length);
      // The wider margin keeps the label from reading as that of a nearby line.
      const paddedBox = expandBox(box, LINE_CLEARANCE);
      if (!isBoxFree(paddedBox, space)) continue;
      const leader: Segment = [target, clampPoint(target, paddedBox)];
      if (!space.labelBoxes.some((other) => doesLineCrossBox(leader, other)))
        return { box, leader };
    }
  }
  return null;
}

function isBoxFree(box: Box, { frame, lines, dotBoxes, labelBoxes }: FreeSpace): boolean {
  const overlapsBox = (other: Box): boolean => doBoxesOverlap(box, other);
  if (!isBoxInBox(box, frame) || labelBoxes.some(overlapsBox) || dotBoxes.some(overlapsBox)) {
    return false;
  }
  const paddedBox = expandBox(box, LINE_CLEARANCE);
  return !lines.some(
    ({ line, bounds }) => doBoxesOverlap(paddedBox, bounds) && doesLineCrossBox(line, paddedBox)
  );
}

import type { GraphSpec } from '@/services/solver/core';
import { clampPoint, doBoxesOverlap, isBoxInBox, isPointInBox, type Box } from '../box';
import { getAnchoredBox, type LabelAnchor } from '../labels/labelAnchors';
import type { LabelPlacer, LabelStyle } from '../labels/labelPlacer';
import type { LabelText } from '../labels/labelText';
import { getPerpendicular, getPolarPoint, movePoint, ORIGIN, type Point } from '../plane';
import { convertToScreen } from '../viewport';
import { TICK_MARK_HALF_LENGTH } from './axes';
import { getLabelFrame, type GraphView } from './graphView';
import type { Ticks } from './ticks';

interface TickLabel {
  readonly text: LabelText;
  readonly anchor: LabelAnchor;
  /** Where the label stands if nothing is in its way. */
  readonly box: Box;
}

const TICK_STYLE: LabelStyle = { color: 'muted' };

/** Directions on screen, in degrees. */
const RIGHT = 0;
const BELOW = 90;
const BELOW_LEFT = 135;
const LEFT = 180;

/** In dp, in order of preference, for a label that a curve runs through. */
const LABEL_SHIFTS = [
  { along: 0, away: 2 },
  { along: 5, away: 1 },
  { along: -5, away: 1 },
  { along: 9, away: 0 },
  { along: -9, away: 0 },
];

/** Leaves out a label that the edge of the frame cuts, because it would read as another number. */
export function listTickLabels(graph: GraphSpec, ticks: Ticks, view: GraphView): TickLabel[] {
  const labels =
    graph.axes === 'numberLine'
      ? listNumberLineLabels(graph, ticks, view)
      : listPlaneLabels(ticks, view);
  const labelFrame = getLabelFrame(view);
  return labels.filter(
    ({ box }) => isBoxInBox(box, labelFrame) || !doBoxesOverlap(box, view.frame)
  );
}

export function placeTickLabel(
  placer: LabelPlacer,
  { text, anchor }: TickLabel,
  canvas: Box
): void {
  const anchors = generateShiftedAnchors(anchor);
  placer.placeLabel({ text, style: TICK_STYLE, anchors, frame: canvas, isPlanned: true });
}

/** A tick has no label where the caption of a point already gives its value. */
function listNumberLineLabels(
  { objects }: GraphSpec,
  { xTicks }: Ticks,
  view: GraphView
): TickLabel[] {
  const labelY = convertToScreen(ORIGIN, view.viewport)[1] + TICK_MARK_HALF_LENGTH;
  const captionedValues = objects
    .filter(({ type, caption }) => type === 'point' && caption)
    .map(({ params }) => params[0]);
  return xTicks
    .filter(({ value }) => !captionedValues.includes(value))
    .map(({ text, position }) => createTickLabel(text, [position, labelY], BELOW));
}

/** Labels run along their axis, or along the edge of the frame if that axis is out of view. */
function listPlaneLabels({ xTicks, yTicks }: Ticks, { viewport, frame }: GraphView): TickLabel[] {
  const origin = convertToScreen(ORIGIN, viewport);
  const [labelX, labelY] = clampPoint(origin, frame);
  const isOriginVisible = isPointInBox(origin, frame);
  const xLabels = xTicks.map(({ value, position, text }) => {
    const hasRoomBelow = frame.maxY - labelY > 2 * text.height;
    const side = value === 0 && isOriginVisible ? BELOW_LEFT : BELOW;
    return createTickLabel(text, [position, labelY], hasRoomBelow ? side : -side);
  });
  const hasRoomLeft = yTicks.every(({ text }) => labelX - frame.minX > text.width + text.height);
  const yLabels = yTicks
    .filter(({ value }) => value !== 0 || !isOriginVisible)
    .map(({ position, text }) =>
      createTickLabel(text, [labelX, position], hasRoomLeft ? LEFT : RIGHT)
    );
  return xLabels.concat(yLabels);
}

function createTickLabel(text: LabelText, point: Point, side: number): TickLabel {
  const anchor = { point, direction: getPolarPoint(side) };
  return { text, anchor, box: getAnchoredBox(anchor, text) };
}

function* generateShiftedAnchors(anchor: LabelAnchor): Generator<LabelAnchor> {
  yield anchor;
  const { point, direction } = anchor;
  for (const { along, away } of LABEL_SHIFTS) {
    const axisPoint = movePoint(point, getPerpendicular(direction), along);
    yield { point: movePoint(axisPoint, direction, away), direction };
  }
}

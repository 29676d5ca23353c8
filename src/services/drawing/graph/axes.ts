import type { GraphObject, GraphSpec } from '@/services/solver/core';
import { clampPoint, doesLineCrossBox, isPointInBox, type Box } from '../box';
import type { LabelRequest } from '../labelPlacer';
import type { LabelSettings } from '../labelText';
import { createArrowhead, createCrossTick } from '../markers';
import {
  getDirection,
  getPerpendicular,
  getPolarPoint,
  movePoint,
  ORIGIN,
  type Point,
  type Segment,
} from '../plane';
import { fillPolygons, strokeLines, type LabelText, type Shape, type StrokeStyle } from '../shapes';
import { convertToScreen } from '../viewport';
import type { GraphView } from './graphView';
import { getTicks, typesetTick, type Tick } from './ticks';

interface AxesDrawing {
  /** Apart from `shapes`, because labels may cover it. */
  readonly grid: readonly Shape[];
  readonly shapes: readonly Shape[];
  readonly labels: readonly LabelRequest[];
}

const AXIS_STROKE: StrokeStyle = { color: 'muted', width: 1 };
const TICK_HALF_LENGTH = 4.5;
const ARROWHEAD_LENGTH = 8;

/** The dp at each end of a number line that are kept free for arrowheads. */
const END_MARGIN = 18;

/** Directions on screen, in degrees. */
const RIGHT = 0;
const BELOW = 90;
const BELOW_LEFT = 135;
const LEFT = 180;

/** In dp along the axis and away from it, in order of preference. */
const LABEL_SHIFTS = [
  [0, 0],
  [0, 2],
  [5, 1],
  [-5, 1],
  [9, 0],
  [-9, 0],
];

export function drawAxes(
  { axes, objects }: GraphSpec,
  view: GraphView,
  settings: LabelSettings
): AxesDrawing {
  const { xTicks, yTicks } = getTicks(view, axes === 'equal', settings);
  if (axes === 'numberLine') return drawNumberLine(xTicks, objects, view, settings);
  const { viewport, canvas } = view;
  const [originX, originY] = convertToScreen(ORIGIN, viewport);
  const gridLines = [
    ...xTicks.map((tick) => createVerticalLine(tick.position, canvas)),
    ...yTicks.map((tick) => createHorizontalLine(tick.position, canvas)),
  ];
  const axisLines = [createHorizontalLine(originY, canvas), createVerticalLine(originX, canvas)];
  return {
    grid: strokeLines(gridLines, { color: 'divider', width: 1 }),
    shapes: drawAxisLines(axisLines.filter((line) => doesLineCrossBox(line, canvas))),
    labels: createTickLabels(xTicks, yTicks, view, settings),
  };
}

/** A tick has no label where the caption of a point in `objects` already gives its value. */
function drawNumberLine(
  allTicks: readonly Tick[],
  objects: readonly GraphObject[],
  { viewport, canvas }: GraphView,
  settings: LabelSettings
): AxesDrawing {
  const [, axisY] = convertToScreen(ORIGIN, viewport);
  const ticks = allTicks.filter(
    ({ position }) => position > canvas.minX + END_MARGIN && position < canvas.maxX - END_MARGIN
  );
  const tickMarks = ticks.map(({ position }) =>
    createCrossTick([position, axisY], [1, 0], TICK_HALF_LENGTH)
  );
  const captionedValues = objects
    .filter(({ type, caption }) => type === 'point' && caption)
    .map(({ params }) => params[0]);
  const labeledTicks = ticks.filter(({ value }) => !captionedValues.includes(value));
  return {
    grid: [],
    shapes: drawAxisLines([createHorizontalLine(axisY, canvas)], tickMarks),
    labels: labeledTicks.map(({ value, position }) =>
      createTickLabel(typesetTick(value, settings), [position, axisY + TICK_HALF_LENGTH], BELOW)
    ),
  };
}

function drawAxisLines(axisLines: readonly Segment[], tickMarks: readonly Segment[] = []): Shape[] {
  const arrowheads = axisLines.map(([from, to]) =>
    createArrowhead(to, getDirection(from, to), ARROWHEAD_LENGTH)
  );
  return [
    ...strokeLines(axisLines, { ...AXIS_STROKE, isInterruptible: true }),
    ...strokeLines([...tickMarks, ...arrowheads], AXIS_STROKE),
    ...fillPolygons(arrowheads, { color: 'muted' }),
  ];
}

/** Labels run along their axis, or along the edge of the frame if that axis is out of view. */
function createTickLabels(
  xTicks: readonly Tick[],
  yTicks: readonly Tick[],
  { viewport, frame }: GraphView,
  settings: LabelSettings
): LabelRequest[] {
  const origin = convertToScreen(ORIGIN, viewport);
  const [labelX, labelY] = clampPoint(origin, frame);
  const isOriginVisible = isPointInBox(origin, frame);
  const labels: LabelRequest[] = [];
  for (const { value, position } of xTicks) {
    const text = typesetTick(value, settings);
    const hasRoomBelow = frame.maxY - labelY > 2 * text.height;
    const side = value === 0 && isOriginVisible ? BELOW_LEFT : BELOW;
    labels.push(createTickLabel(text, [position, labelY], hasRoomBelow ? side : -side));
  }
  const yLabels = yTicks
    .filter(({ value }) => value !== 0 || !isOriginVisible)
    .map(({ value, position }) => ({ text: typesetTick(value, settings), position }));
  const hasRoomLeft = yLabels.every(({ text }) => labelX - frame.minX > text.width + text.height);
  for (const { text, position } of yLabels) {
    labels.push(createTickLabel(text, [labelX, position], hasRoomLeft ? LEFT : RIGHT));
  }
  return labels;
}

/** Where a curve crosses the axis at `point`, the label shifts along the axis to clear it. */
function createTickLabel(text: LabelText, point: Point, side: number): LabelRequest {
  const direction = getPolarPoint(side);
  const anchors = LABEL_SHIFTS.map(([along, away]) => ({
    point: movePoint(movePoint(point, getPerpendicular(direction), along), direction, away),
    direction,
  }));
  return { variants: [{ text, anchors }], color: 'muted' };
}

/** From left to right. */
function createHorizontalLine(y: number, box: Box): Segment {
  return [
    [box.minX, y],
    [box.maxX, y],
  ];
}

/** From bottom to top. */
function createVerticalLine(x: number, box: Box): Segment {
  return [
    [x, box.maxY],
    [x, box.minY],
  ];
}

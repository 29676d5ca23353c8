import type { GraphAxes } from '@/services/solver/core';
import type { Box } from '../box';
import { doesLineCrossBox } from '../clipping';
import { createArrowhead, createCrossTick } from '../markers';
import { getUnitVector, ORIGIN, type Segment } from '../plane';
import { fillPolygons, strokeLines, type Shape, type StrokeStyle } from '../shapes';
import { convertToScreen } from '../viewport';
import type { GraphView } from './graphView';
import type { Ticks } from './ticks';

const AXIS_STROKE: StrokeStyle = { color: 'muted', width: 1 };
const ARROWHEAD_LENGTH = 8;

/** Only a number line has tick marks. A plane has its grid. */
export const TICK_MARK_HALF_LENGTH = 4.5;

export function drawGrid(axes: GraphAxes, { xTicks, yTicks }: Ticks, canvas: Box): Shape[] {
  if (axes === 'numberLine') return [];
  const lines = [
    ...xTicks.map((tick) => createVerticalLine(tick.position, canvas)),
    ...yTicks.map((tick) => createHorizontalLine(tick.position, canvas)),
  ];
  return strokeLines(lines, { color: 'divider', width: 1 });
}

export function drawAxes(
  axes: GraphAxes,
  { xTicks }: Ticks,
  { viewport, canvas }: GraphView
): Shape[] {
  const [originX, originY] = convertToScreen(ORIGIN, viewport);
  const xAxis = createHorizontalLine(originY, canvas);
  if (axes === 'numberLine') {
    const tickMarks = xTicks.map(({ position }) =>
      createCrossTick([position, originY], [1, 0], TICK_MARK_HALF_LENGTH)
    );
    return drawAxisLines([xAxis], tickMarks);
  }
  const yAxis = createVerticalLine(originX, canvas);
  return drawAxisLines([xAxis, yAxis].filter((line) => doesLineCrossBox(line, canvas)));
}

function drawAxisLines(axisLines: readonly Segment[], tickMarks: readonly Segment[] = []): Shape[] {
  const arrowheads = axisLines.map(([from, to]) =>
    createArrowhead(to, getUnitVector(from, to), ARROWHEAD_LENGTH)
  );
  return [
    ...strokeLines(axisLines, { ...AXIS_STROKE, isInterruptible: true }),
    ...strokeLines([...tickMarks, ...arrowheads], AXIS_STROKE),
    ...fillPolygons(arrowheads, { color: 'muted' }),
  ];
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

import type { GraphAxes, GraphObject } from '@/services/solver/core';
import { generateAnchorsInsideAngle } from '../labels/angleAnchors';
import { getBoxCenter, isPointInBox, type Box, type Size } from '../box';
import { clipPolyline } from '../clipping';
import {
  generateAnchorsAlong,
  generateAnchorsAround,
  type LabelAnchor,
} from '../labels/labelAnchors';
import { createAngleMarker, createArrowhead, getAngleRadius } from '../markers';
import { getDistance, getUnitVector, movePoint, type Point, type Polyline } from '../plane';
import { drawDots, fillPolygons, strokeLines, type Shape } from '../shapes';
import { convertToScreen } from '../viewport';
import { traceCircle, traceLine, traceParabola } from './curves';
import type { GraphView } from './graphView';
import { ROLE_DOTS, ROLE_STROKES } from './roleStyles';

export interface ObjectDrawing {
  readonly object: GraphObject;
  readonly shapes: readonly Shape[];
  /** Where a label of `size` may stand. Nowhere, if the object is outside the frame. */
  readonly generateAnchors: (size: Size) => Iterable<LabelAnchor>;
}

type ObjectOfType<Type extends GraphObject['type']> = GraphObject & { readonly type: Type };

const CURVE_TRACERS = { line: traceLine, parabola: traceParabola, circle: traceCircle };

/** A curve is labeled toward its ends, which keeps the middle of the graph for its points. */
const CURVE_LABEL_FRACTIONS = [0.88, 0.12, 0.8, 0.2, 0.95, 0.05, 0.7, 0.3, 0.6, 0.4, 0.5];
const SEGMENT_LABEL_FRACTIONS = [0.5, 0.62, 0.38, 0.75, 0.25];

/** Arrows often share their tail, so they are labeled toward the tip. */
const ARROW_LABEL_FRACTIONS = [0.7, 0.6, 0.8, 0.5, 0.9, 0.4];

const UP: Point = [0, -1];

const POINT_LABEL_DISTANCES = [3.5, 11];
const ARROWHEAD_LENGTH = 11;
const RIGHT_ANGLE_SIZE = 11;
const INTERVAL_STROKE = { width: 5, clearance: 5 };
const INTERVAL_END_RADIUS = 5.5;
const INTERVAL_ARROWHEAD_LENGTH = 16;

/** Null if the object is outside the canvas. */
export function drawObject(
  object: GraphObject,
  axes: GraphAxes,
  view: GraphView
): ObjectDrawing | null {
  switch (object.type) {
    case 'point':
      return drawPoint(object, axes, view);
    case 'line':
    case 'parabola':
    case 'circle':
      return drawCurve(object, view);
    case 'segment':
    case 'arrow':
      return drawSegment(object, view);
    case 'angle':
      return drawAngle(object, view);
    case 'interval':
      return drawInterval(object, view);
  }
}

function drawPoint(
  object: ObjectOfType<'point'>,
  axes: GraphAxes,
  view: GraphView
): ObjectDrawing | null {
  const center = convertToScreen(object.params, view.viewport);
  if (!isPointInBox(center, view.canvas)) return null;
  const style = ROLE_DOTS[object.role];
  return {
    object,
    shapes: drawDots([center], style),
    *generateAnchors() {
      if (!isPointInBox(center, view.frame)) return;
      if (axes === 'numberLine')
        yield { point: movePoint(center, UP, style.radius), direction: UP };
      yield* generateAnchorsAround(center, POINT_LABEL_DISTANCES);
    },
  };
}

function drawCurve(
  object: ObjectOfType<keyof typeof CURVE_TRACERS>,
  { viewport, canvas, frame }: GraphView
): ObjectDrawing | null {
  const { type, params } = object;
  const runs = CURVE_TRACERS[type](params, viewport, canvas);
  if (runs.length === 0) return null;
  const interior =
    type === 'circle' ? convertToScreen([params[0], params[1]], viewport) : getBoxCenter(frame);
  return {
    object,
    shapes: strokeLines(runs, ROLE_STROKES[object.role]),
    generateAnchors: () => generateVisibleAnchors(runs, frame, CURVE_LABEL_FRACTIONS, interior),
  };
}

function drawSegment(
  object: ObjectOfType<'segment' | 'arrow'>,
  { viewport, canvas, frame }: GraphView
): ObjectDrawing {
  const { type, params, role } = object;
  const from = convertToScreen([params[0], params[1]], viewport);
  const to = convertToScreen([params[2], params[3]], viewport);
  const direction = getUnitVector(from, to);
  const style = ROLE_STROKES[role];
  const labelFractions = type === 'arrow' ? ARROW_LABEL_FRACTIONS : SEGMENT_LABEL_FRACTIONS;
  const hasArrowhead = type === 'arrow' && isPointInBox(to, canvas);
  const headLength = Math.min(ARROWHEAD_LENGTH + style.width, getDistance(from, to));
  const arrowheads = hasArrowhead ? [createArrowhead(to, direction, headLength)] : [];
  // The shaft ends inside the arrowhead, so that its round cap does not blunt the tip.
  const shaftEnd = hasArrowhead ? movePoint(to, direction, -headLength / 2) : to;
  return {
    object,
    shapes: [
      ...strokeLines(clipPolyline([from, shaftEnd], canvas), style),
      ...fillPolygons(arrowheads, { color: style.color }),
    ],
    *generateAnchors() {
      yield* generateVisibleAnchors([[from, to]], frame, labelFractions, getBoxCenter(frame));
      if (hasArrowhead && isPointInBox(to, frame)) yield* generateAnchorsAround(to, [2]);
    },
  };
}

function drawAngle(object: ObjectOfType<'angle'>, view: GraphView): ObjectDrawing | null {
  const { params, role } = object;
  const vertex = convertToScreen([params[0], params[1]], view.viewport);
  if (!isPointInBox(vertex, view.canvas)) return null;
  // On screen, y points down, so a counterclockwise angle is negative.
  const [start, sweep] = [-params[2], -params[3]];
  const isRightAngle = sweep === -90;
  const radius = isRightAngle ? RIGHT_ANGLE_SIZE * Math.SQRT2 : getAngleRadius(sweep);
  const angle = { vertex, start, sweep, radius };
  const marker = createAngleMarker(angle, isRightAngle);
  const { color } = ROLE_STROKES[role];
  return {
    object,
    shapes: [
      ...fillPolygons([[vertex, ...marker]], { color, opacity: 0.14 }),
      ...strokeLines([marker], { color, width: 1.25 }),
    ],
    generateAnchors: (size) =>
      isPointInBox(vertex, view.frame) ? generateAnchorsInsideAngle(angle, size) : [],
  };
}

/** A closed end is a filled dot, an open end a hollow one, and an infinite end an arrowhead. */
function drawInterval(
  object: ObjectOfType<'interval'>,
  { viewport, canvas, frame }: GraphView
): ObjectDrawing | null {
  const [low, high, isLowClosed, isHighClosed] = object.params;
  const { color } = ROLE_STROKES[object.role];
  const [, axisY] = convertToScreen([0, 0], viewport);
  const ends = [
    { value: low, isClosed: isLowClosed === 1, edgeX: canvas.minX, sign: -1 },
    { value: high, isClosed: isHighClosed === 1, edgeX: canvas.maxX, sign: 1 },
  ];
  const line = ends.map(({ value, edgeX, sign }): Point =>
    value === null
      ? [edgeX - (sign * INTERVAL_ARROWHEAD_LENGTH) / 1.5, axisY]
      : convertToScreen([value, 0], viewport)
  );
  const isInView = line[0][0] <= line[1][0] && clipPolyline(line, canvas).length > 0;
  if (!isInView) return null;
  const endShapes = ends.flatMap(({ value, isClosed, edgeX, sign }, index) => {
    if (value === null) {
      const arrowhead = createArrowhead([edgeX, axisY], [sign, 0], INTERVAL_ARROWHEAD_LENGTH);
      return fillPolygons([arrowhead], { color });
    }
    const centers = isPointInBox(line[index], canvas) ? [line[index]] : [];
    const fillColor = isClosed ? color : 'surface';
    return drawDots(centers, { radius: INTERVAL_END_RADIUS, color: fillColor, borderColor: color });
  });
  return {
    object,
    shapes: [
      ...strokeLines(clipPolyline(line, canvas), { color, ...INTERVAL_STROKE }),
      ...endShapes,
    ],
    generateAnchors: () =>
      generateVisibleAnchors([line], frame, SEGMENT_LABEL_FRACTIONS, [0, frame.maxY]),
  };
}

/** Anchors along the parts of `lines` inside `frame`, first on the side away from `interior`. */
function* generateVisibleAnchors(
  lines: readonly Polyline[],
  frame: Box,
  fractions: readonly number[],
  interior: Point
): Generator<LabelAnchor> {
  for (const line of lines) {
    for (const run of clipPolyline(line, frame))
      yield* generateAnchorsAlong(run, fractions, interior);
  }
}

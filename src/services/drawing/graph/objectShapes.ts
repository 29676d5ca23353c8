import type { GraphAxes, GraphObject } from '@/services/solver/core';
import { clipPolyline, getBoxCenter, isPointInBox, type Size } from '../box';
import {
  createAnchorsAlong,
  createAnchorsAround,
  createAnchorsInsideAngle,
  type LabelAnchor,
} from '../labelAnchors';
import { createArrowhead, createRightAngleMarker, getAngleRadius } from '../markers';
import {
  createArc,
  getDirection,
  getDistance,
  getPolarPoint,
  movePoint,
  type Point,
  type Polyline,
} from '../plane';
import { drawDots, fillPolygons, strokeLines, type Shape } from '../shapes';
import { convertToScreen } from '../viewport';
import { traceCircle, traceLine, traceParabola } from './curves';
import type { GraphView } from './graphView';
import { ROLE_DOTS, ROLE_STROKES } from './roleStyles';

export interface ObjectDrawing {
  readonly shapes: readonly Shape[];
  /** Where a label of `size` may stand. Empty if the object is out of view. */
  readonly getAnchors: (size: Size) => readonly LabelAnchor[];
}

type ObjectOfType<Type extends GraphObject['type']> = GraphObject & { readonly type: Type };

/** A curve is labeled toward its ends, which keeps the middle of the graph for its points. */
const CURVE_LABEL_FRACTIONS = [0.88, 0.12, 0.8, 0.2, 0.95, 0.05, 0.7, 0.3, 0.6, 0.4, 0.5];
const SEGMENT_LABEL_FRACTIONS = [0.5, 0.62, 0.38, 0.75, 0.25];

/** Arrows often share their tail, so they are labeled toward the tip. */
const ARROW_LABEL_FRACTIONS = [0.7, 0.6, 0.8, 0.5, 0.9, 0.4];

const UP: Point = [0, -1];

const POINT_LABEL_DISTANCES = [3.5, 8, 13];
const ARROWHEAD_LENGTH = 11;
const RIGHT_ANGLE_SIZE = 11;
const INTERVAL_WIDTH = 5;
const INTERVAL_END_RADIUS = 5.5;
const INTERVAL_ARROWHEAD_LENGTH = 16;

const NOT_IN_VIEW: ObjectDrawing = { shapes: [], getAnchors: () => [] };

export function drawObject(object: GraphObject, axes: GraphAxes, view: GraphView): ObjectDrawing {
  const { viewport, canvas, frame } = view;
  switch (object.type) {
    case 'point':
      return drawPoint(object, axes, view);
    case 'line':
      return drawCurve(
        object,
        traceLine(object.params, viewport, canvas),
        view,
        getBoxCenter(frame)
      );
    case 'parabola':
      return drawCurve(
        object,
        traceParabola(object.params, viewport, canvas),
        view,
        getBoxCenter(frame)
      );
    case 'circle': {
      const center = convertToScreen([object.params[0], object.params[1]], viewport);
      return drawCurve(object, traceCircle(object.params, viewport, canvas), view, center);
    }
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
  { params, role }: ObjectOfType<'point'>,
  axes: GraphAxes,
  view: GraphView
): ObjectDrawing {
  const center = convertToScreen(params, view.viewport);
  if (!isPointInBox(center, view.canvas)) return NOT_IN_VIEW;
  const style = ROLE_DOTS[role];
  const above: LabelAnchor = { point: movePoint(center, UP, style.radius), direction: UP };
  return {
    shapes: drawDots([center], style),
    getAnchors: () => [
      ...(axes === 'numberLine' ? [above] : []),
      ...POINT_LABEL_DISTANCES.flatMap((distance) => createAnchorsAround(center, distance)),
    ],
  };
}

/** Labels prefer the side of the curve that faces away from `interior`. */
function drawCurve(
  { role }: GraphObject,
  runs: readonly Polyline[],
  { frame }: GraphView,
  interior: Point
): ObjectDrawing {
  return {
    shapes: strokeLines(runs, ROLE_STROKES[role]),
    getAnchors: () =>
      runs
        .flatMap((run) => clipPolyline(run, frame))
        .flatMap((run) => createAnchorsAlong(run, CURVE_LABEL_FRACTIONS, interior)),
  };
}

function drawSegment(
  { type, params, role }: ObjectOfType<'segment' | 'arrow'>,
  { viewport, canvas, frame }: GraphView
): ObjectDrawing {
  const from = convertToScreen([params[0], params[1]], viewport);
  const to = convertToScreen([params[2], params[3]], viewport);
  const direction = getDirection(from, to);
  const style = ROLE_STROKES[role];
  const labelFractions = type === 'arrow' ? ARROW_LABEL_FRACTIONS : SEGMENT_LABEL_FRACTIONS;
  const hasArrowhead = type === 'arrow' && isPointInBox(to, canvas);
  const headLength = Math.min(ARROWHEAD_LENGTH + style.width, getDistance(from, to));
  const arrowheads = hasArrowhead ? [createArrowhead(to, direction, headLength)] : [];
  // The shaft ends inside the arrowhead, so that its round cap does not blunt the tip.
  const shaftEnd = hasArrowhead ? movePoint(to, direction, -headLength / 2) : to;
  return {
    shapes: [
      ...strokeLines(clipPolyline([from, shaftEnd], canvas), style),
      ...fillPolygons(arrowheads, { color: style.color }),
    ],
    getAnchors: () => [
      ...clipPolyline([from, to], frame).flatMap((run) =>
        createAnchorsAlong(run, labelFractions, getBoxCenter(frame))
      ),
      ...(hasArrowhead ? createAnchorsAround(to, 2) : []),
    ],
  };
}

function drawAngle({ params, role }: ObjectOfType<'angle'>, view: GraphView): ObjectDrawing {
  const vertex = convertToScreen([params[0], params[1]], view.viewport);
  if (!isPointInBox(vertex, view.canvas)) return NOT_IN_VIEW;
  // On screen, y points down, so a counterclockwise angle is negative.
  const [start, sweep] = [-params[2], -params[3]];
  const [firstArm, secondArm] = [start, start + sweep].map((arm) => getPolarPoint(arm, 1, vertex));
  const isRightAngle = sweep === -90;
  const radius = isRightAngle ? RIGHT_ANGLE_SIZE * Math.SQRT2 : getAngleRadius(sweep);
  const marker = isRightAngle
    ? createRightAngleMarker(vertex, firstArm, secondArm, RIGHT_ANGLE_SIZE)
    : createArc(vertex, radius, start, sweep);
  const { color } = ROLE_STROKES[role];
  return {
    shapes: [
      ...fillPolygons([[vertex, ...marker]], { color, opacity: 0.14 }),
      ...strokeLines([marker], { color, width: 1.25 }),
    ],
    getAnchors: (size) => createAnchorsInsideAngle({ vertex, start, sweep, radius }, size),
  };
}

/** A closed end is a filled dot, an open end a hollow one, and an infinite end an arrowhead. */
function drawInterval(
  { params, role }: ObjectOfType<'interval'>,
  { viewport, canvas, frame }: GraphView
): ObjectDrawing {
  const [low, high, isLowClosed, isHighClosed] = params;
  const { color } = ROLE_STROKES[role];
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
  if (!isInView) return NOT_IN_VIEW;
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
    shapes: [
      ...strokeLines(clipPolyline(line, canvas), { color, width: INTERVAL_WIDTH }),
      ...endShapes,
    ],
    getAnchors: () =>
      clipPolyline(line, frame).flatMap((run) =>
        createAnchorsAlong(run, SEGMENT_LABEL_FRACTIONS, [0, frame.maxY])
      ),
  };
}

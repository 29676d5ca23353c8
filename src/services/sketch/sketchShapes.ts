import { createCrossTick, createEqualityTicks } from '@/services/drawing/markers';
import { getUnitVector, type Polyline } from '@/services/drawing/plane';
import {
  drawDots,
  fillPolygons,
  strokeLines,
  type Shape,
  type StrokeStyle,
} from '@/services/drawing/shapes';
import {
  convertLinesToScreen,
  convertLineToScreen,
  convertToScreen,
  type Viewport,
} from '@/services/drawing/viewport';
import { traceAngleMarker, traceRightAngleMarker } from './angleMarkers';
import type { Annotation, Emphasis, SketchPlan } from './planSketch';
import type { Mark, Scene } from './scene';

const EDGE_STROKE: StrokeStyle = { color: 'text', width: 1.6 };
const HIDDEN_STROKE: StrokeStyle = {
  color: 'muted',
  width: 1,
  isDashed: true,
  isInterruptible: true,
};
const SURFACE_STROKE: StrokeStyle = { color: 'outline', width: 1, isInterruptible: true };
const MARKER_STROKE: StrokeStyle = { color: 'text', width: 1 };
const EQUALITY_TICK_STROKE: StrokeStyle = { color: 'text', width: 1.2 };
const HALO_STROKE: StrokeStyle = { color: 'primary', width: 9, opacity: 0.22 };

const MARK_STROKES: Readonly<Record<Emphasis, StrokeStyle>> = {
  plain: { color: 'text', width: 1.1 },
  given: { color: 'primary', width: 2.6 },
  active: { color: 'primary', width: 3 },
};

const MARK_FILL_OPACITIES: Readonly<Record<Emphasis, number>> = {
  plain: 0,
  given: 0.13,
  active: 0.22,
};

const SHADE_OPACITY = 0.1;
const TICK_HALF_LENGTH = 3.25;
const DOT_RADIUS = 2.4;

/** The figure and its marks. */
export function drawSketchShapes({ scene, annotations }: SketchPlan, viewport: Viewport): Shape[] {
  const convertLines = (lines?: readonly Polyline[]): Polyline[] =>
    convertLinesToScreen(lines, viewport);
  const traceMarks = (emphasis: Emphasis): Polyline[] =>
    annotations
      .filter((annotation) => annotation.emphasis === emphasis)
      .flatMap(({ mark }) => traceMark(mark, viewport));

  const constructions = [scene, ...annotations.map(({ mark }) => mark)];
  const guides = constructions.flatMap((construction) => construction.guides ?? []);
  const dots = constructions.flatMap((construction) => construction.dots ?? []);
  const rightAngleMarkers = constructions
    .flatMap((construction) => construction.rightAngles ?? [])
    .map((corner) => traceRightAngleMarker(corner, viewport));
  const activeLines = traceMarks('active');
  return [
    ...fillPolygons(convertLines(scene.faces), { color: 'tint' }),
    ...fillPolygons(convertLines(scene.shadedFaces), { color: 'primary', opacity: SHADE_OPACITY }),
    ...annotations.flatMap((annotation) => fillMark(annotation, viewport)),
    ...strokeLines(activeLines, HALO_STROKE),
    ...strokeLines(convertLines(scene.surfaceLines), SURFACE_STROKE),
    ...strokeLines(convertLines([...(scene.hiddenEdges ?? []), ...guides]), HIDDEN_STROKE),
    ...strokeLines(convertLines(scene.edges), EDGE_STROKE),
    ...strokeLines(rightAngleMarkers, MARKER_STROKE),
    ...strokeLines(traceMarks('plain'), MARK_STROKES.plain),
    ...strokeLines(traceMarks('given'), MARK_STROKES.given),
    ...strokeLines(activeLines, MARK_STROKES.active),
    ...drawDots(convertLineToScreen(dots, viewport), { color: 'text', radius: DOT_RADIUS }),
  ];
}

/** Apart from the other shapes, because the label of a side stands directly over its ticks. */
export function drawEqualityTicks({ equalSides = [] }: Scene, viewport: Viewport): Shape[] {
  const ticks = equalSides.flatMap((sides, groupIndex) =>
    sides.flatMap((side) =>
      createEqualityTicks(convertLineToScreen(side, viewport), groupIndex + 1, TICK_HALF_LENGTH)
    )
  );
  return strokeLines(ticks, EQUALITY_TICK_STROKE);
}

/** The lines of a mark, in screen coordinates. */
export function traceMark(mark: Mark, viewport: Viewport): Polyline[] {
  switch (mark.kind) {
    case 'angle':
      return [traceAngleMarker(mark, viewport)];
    case 'region':
      return convertLinesToScreen(mark.borders, viewport);
    case 'length': {
      const line = convertLineToScreen(mark.line, viewport);
      if (!mark.isDimensionLine) return [line];
      const direction = getUnitVector(line[0], line[1]);
      return [line, ...line.map((end) => createCrossTick(end, direction, TICK_HALF_LENGTH))];
    }
  }
}

function fillMark({ mark, emphasis }: Annotation, viewport: Viewport): Shape[] {
  const opacity = MARK_FILL_OPACITIES[emphasis];
  if (opacity === 0 || mark.kind === 'length') return [];
  const polygons =
    mark.kind === 'angle'
      ? [[convertToScreen(mark.corner[0], viewport), ...traceAngleMarker(mark, viewport)]]
      : convertLinesToScreen(mark.faces, viewport);
  return fillPolygons(polygons, { color: 'primary', opacity });
}

import { createBox, expandBox } from '@/services/drawing/box';
import type { Polyline } from '@/services/drawing/plane';
import { fillPolygons, strokeLines, type Shape } from '@/services/drawing/shapes';
import { convertLineToScreen, fitViewport } from '@/services/drawing/viewport';
import type { SolverId } from '@/services/solver/catalog/sections';
import { traceRightAngleMarker } from './angleMarkers';
import { getSceneBounds } from './scene';
import { getSketch } from './sketchCatalog';
import { traceMark } from './sketchShapes';

const MARGIN = 3;

/** The typical figure in a square of `side` dp: no labels, and at most three shapes. */
export function layoutThumbnail(solverId: SolverId, side: number): Shape[] {
  const { buildScene, buildThumbnailScene, thumbnailKeys = [] } = getSketch(solverId);
  const scene = buildThumbnailScene?.() ?? buildScene({});
  const marks = thumbnailKeys.map((key) => scene.marks[key]);
  const frame = expandBox(createBox({ width: side, height: side }), -MARGIN);
  const viewport = fitViewport(getSceneBounds(scene, marks), frame, 'equal');
  const convertLines = (lines: readonly Polyline[] = []): Polyline[] =>
    lines.map((line) => convertLineToScreen(line, viewport));
  const details = [
    ...convertLines(scene.hiddenEdges),
    ...convertLines(scene.surfaceLines),
    ...(scene.rightAngles ?? []).map((corner) => traceRightAngleMarker(corner, viewport)),
    ...marks.flatMap((mark) => [...traceMark(mark, viewport), ...convertLines(mark.guides)]),
  ];
  return [
    ...fillPolygons(convertLines(scene.faces), { color: 'tint' }),
    ...strokeLines(details, { color: 'primary', width: 1, opacity: 0.5 }),
    ...strokeLines(convertLines(scene.edges), { color: 'primary', width: 1.5 }),
  ];
}

import { createBox, expandBox } from '@/services/drawing/box';
import {
  addPoints,
  closePolyline,
  getPerpendicular,
  getPolarPoint,
  ORIGIN,
  sampleCircle,
  subtractPoints,
  type Polyline,
} from '@/services/drawing/plane';
import { convertLinesToScreen, fitViewport } from '@/services/drawing/viewport';
import { traceRightAngleMarker } from '@/services/sketch/angleMarkers';
import { THUMBNAIL_SIDE, type Thumbnail } from '@/services/sketch/paintThumbnail';
import { getSceneBounds, type Scene } from '@/services/sketch/scene';
import { getSides } from '@/services/sketch/parts/planeFigure';
import { getSketch } from '@/services/sketch/sketchCatalog';
import { traceMark } from '@/services/sketch/sketchShapes';
import type { SolverId } from '@/services/solver/catalog/sections';

/** Markers have their sizes in dp, so a thumbnail is traced in dp and then magnified. */
const UNITS_PER_DP = 10;
const MARGIN = 3;

/** The marks that tell a thumbnail from those of similar solvers. */
const MARK_KEYS: Partial<Record<SolverId, readonly string[]>> = {
  'triangle-30-60-90': ['alpha', 'beta'],
  circle: ['r'],
  'triangular-pyramid': ['h'],
  'square-pyramid': ['h'],
  'hexagonal-pyramid': ['h'],
  'law-of-sines': ['R'],
  'law-of-cosines': ['gamma'],
};

/** The typical figure of a solver, without labels, in a square of THUMBNAIL_SIDE. */
export function traceThumbnail(solverId: SolverId): Record<keyof Thumbnail, Polyline[]> {
  const scene = buildThumbnailScene(solverId);
  const marks = (MARK_KEYS[solverId] ?? []).map((key) => scene.marks[key]);
  const side = THUMBNAIL_SIDE / UNITS_PER_DP;
  const frame = expandBox(createBox({ width: side, height: side }), -MARGIN);
  const viewport = fitViewport(getSceneBounds(scene, marks), frame, 'equal');
  const convertLines = (lines?: readonly Polyline[]): Polyline[] =>
    convertLinesToScreen(lines, viewport);
  return {
    faces: magnifyLines(convertLines(scene.faces)),
    details: magnifyLines([
      ...convertLines(scene.hiddenEdges),
      ...convertLines(scene.surfaceLines),
      ...convertLines(scene.guides),
      ...(scene.rightAngles ?? []).map((corner) => traceRightAngleMarker(corner, viewport)),
      ...marks.flatMap((mark) => [...traceMark(mark, viewport), ...convertLines(mark.guides)]),
    ]),
    edges: magnifyLines(convertLines(scene.edges)),
  };
}

function buildThumbnailScene(solverId: SolverId): Scene {
  if (solverId === 'pythagorean-theorem') return buildSquaresOnSides();
  const scene = getSketch(solverId).buildScene({});
  if (solverId !== 'trigonometry') return scene;
  const axes = [0, 90].map((angle) => [getPolarPoint(angle, -1.12), getPolarPoint(angle, 1.12)]);
  return { ...scene, surfaceLines: [sampleCircle(ORIGIN, 1), ...axes] };
}

function buildSquaresOnSides(): Scene {
  const triangle: Polyline = [ORIGIN, [4, 0], [4, 3]];
  const squares = getSides(triangle).map(([from, to]) => {
    const outward = getPerpendicular(subtractPoints(from, to));
    return closePolyline([to, from, addPoints(from, outward), addPoints(to, outward)]);
  });
  return { faces: squares, edges: squares, marks: {} };
}

function magnifyLines(lines: readonly Polyline[]): Polyline[] {
  return lines.map((line) => line.map(([x, y]) => [x * UNITS_PER_DP, y * UNITS_PER_DP]));
}

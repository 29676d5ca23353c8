import { getPolarAngle, ORIGIN, sampleArc, type Point } from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { getSize } from '../proportions';
import type { Scene, Sketch } from '../scene';
import { markAngle, markHeight, markLength, markRadius } from '../parts/marks';
import { createPolygonFigure } from '../parts/planeFigure';
import { createRegularPolygon, getCircumradius } from '../parts/regularPolygon';

const MAIN_KEYS = ['a', 'R', 'r', 'alpha'];

/** With more sides than this, a polygon looks like a circle and a side is too short to mark. */
const MAX_DRAWN_SIDE_COUNT = 36;

export const REGULAR_POLYGON_SKETCHES = {
  pentagon: { mainKeys: MAIN_KEYS, buildScene: () => createPolygonScene(5) },
  hexagon: { mainKeys: MAIN_KEYS, buildScene: () => createPolygonScene(6) },
  octagon: { mainKeys: MAIN_KEYS, buildScene: () => createPolygonScene(8) },
  dodecagon: { mainKeys: MAIN_KEYS, buildScene: () => createPolygonScene(12) },
  'regular-polygon': { mainKeys: MAIN_KEYS, buildScene: buildRegularPolygon },
} satisfies Record<string, Sketch>;

function buildRegularPolygon(figure: FigureQuantities): Scene {
  const sideCount = getSize(figure, 'n');
  if (Number.isNaN(sideCount)) return createAbridgedScene(10);
  return sideCount > MAX_DRAWN_SIDE_COUNT ? createAbridgedScene(16) : createPolygonScene(sideCount);
}

function createPolygonScene(sideCount: number): Scene {
  const vertices = createRegularPolygon(sideCount);
  const getVertex = (index: number): Point => vertices[(index + sideCount) % sideCount];
  const radiusEnd = getVertex(Math.floor(sideCount / 4) + 1);
  const angleIndex = -Math.max(1, Math.floor(sideCount / 4));
  return createPolygonFigure(vertices, {
    n: { kind: 'region' },
    a: markLength(vertices[0], vertices[1]),
    d: markLength(vertices[1], getVertex(1 + Math.floor(sideCount / 2))),
    r: markHeight(ORIGIN, vertices[0], vertices[1]),
    R: markRadius(ORIGIN, getCircumradius(sideCount), getPolarAngle(ORIGIN, radiusEnd)),
    alpha: markAngle(getVertex(angleIndex), getVertex(angleIndex + 1), getVertex(angleIndex - 1)),
  });
}

/** As a textbook draws an n-gon: the lower sides, and a dashed arc in place of the others. */
function createAbridgedScene(sideCount: number): Scene {
  const scene = createPolygonScene(sideCount);
  const vertices = createRegularPolygon(sideCount);
  const sidesPerHalf = Math.floor(sideCount / 4) + 1;
  const chain = [...vertices.slice(-sidesPerHalf), ...vertices.slice(0, sidesPerHalf + 2)];
  const start = getPolarAngle(ORIGIN, chain[chain.length - 1]);
  const arc = sampleArc(ORIGIN, getCircumradius(sideCount), start, 180 - 2 * start);
  const { faces, marks } = createPolygonFigure([...chain, ...arc], {});
  return { faces, edges: [chain], hiddenEdges: [arc], marks: { ...scene.marks, ...marks } };
}

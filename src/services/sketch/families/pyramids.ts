import { getCentroid } from '@/services/drawing/plane';
import { easeValue, getRatio } from '../proportions';
import type { Scene, Sketch } from '../scene';
import {
  getAxisPoint,
  liftPolygon,
  markSpaceHeight,
  markSpaceLength,
  projectCorner,
} from '../parts/projection';
import { createRegularPolygon, getCircumradius } from '../parts/regularPolygon';
import { createPolyhedron } from '../parts/polyhedron';
import { markGuideSphere } from '../parts/sphere';

// The base of every pyramid here has sides of length 1. Its first side faces front right, and
// `rotation`, in degrees, keeps the height clear of the lateral edges.

const TRIANGLE_ROTATION = 40;

export const PYRAMID_SKETCHES = {
  'regular-tetrahedron': { mainKeys: ['a', 'h'], buildScene: buildTetrahedron },
  'triangular-pyramid': createPyramidSketch(3, TRIANGLE_ROTATION, 0.52),
  'square-pyramid': createPyramidSketch(4, 70, 0.68),
  'hexagonal-pyramid': createPyramidSketch(6, 50, 1.1),
} satisfies Record<string, Sketch>;

function createPyramidSketch(sideCount: number, rotation: number, typicalHeight: number): Sketch {
  return {
    mainKeys: ['a', 'h', 'l', 'e'],
    buildScene: (figure) => {
      const radius = getCircumradius(sideCount);
      const range = { typical: typicalHeight, min: 0.5 * radius, max: 6 * radius };
      return createPyramid(sideCount, rotation, easeValue(getRatio(figure, 'h', 'a'), range));
    },
  };
}

function buildTetrahedron(): Scene {
  const height = Math.sqrt(2 / 3);
  const scene = createPyramid(3, TRIANGLE_ROTATION, height);
  const base = createRegularPolygon(3, TRIANGLE_ROTATION);
  const center = getAxisPoint(height / 4);
  // The inscribed sphere touches each face at its centroid.
  const [faceCenter] = liftPolygon([getCentroid([base[0], base[1], [0, 0]])], height / 3);
  const r = markGuideSphere(center, faceCenter);
  const R = markGuideSphere(center, liftPolygon(base, 0)[2]);
  return { ...scene, marks: { ...scene.marks, r, R } };
}

function createPyramid(sideCount: number, rotation: number, height: number): Scene {
  const polygon = createRegularPolygon(sideCount, rotation);
  const base = liftPolygon(polygon, 0);
  const apex = getAxisPoint(height);
  const [sideMidpoint] = liftPolygon([getCentroid(polygon.slice(0, 2))], 0);
  const leftmost = base.reduce((result, vertex) => (vertex[0] < result[0] ? vertex : result));
  return createPolyhedron(
    base,
    base.map(() => apex),
    {
      a: markSpaceLength(base[sideCount - 1], base[0]),
      h: markSpaceHeight(getAxisPoint(0), apex, sideMidpoint),
      l: {
        ...markSpaceLength(sideMidpoint, apex),
        rightAngles: [projectCorner(sideMidpoint, base[1], apex)],
      },
      e: markSpaceLength(leftmost, apex),
    }
  );
}

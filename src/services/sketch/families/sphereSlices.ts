import { ORIGIN, sampleArc, type Polyline } from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeValue, getRatio } from '../proportions';
import type { LengthMark, Marks, Scene, Sketch } from '../scene';
import { getConvexHull } from '../parts/convexHull';
import { convertToDimensionLine, markLength, markRadius } from '../parts/marks';
import {
  ELEVATION_SINE,
  getAxisPoint,
  markRingRadius,
  markSpaceHeight,
  markSpaceLength,
  projectPoint,
} from '../parts/projection';
import { createRoundSolid, getContourPoints, splitRing, type Ring } from '../parts/roundSolid';
import { getSphereContour, getSphereRing, SPHERE_OUTLINE } from '../parts/sphere';

// Parts of the unit sphere that horizontal planes cut off.

const CENTER = getAxisPoint(0);

const MIN_HEIGHT = 0.12;

/** The distance from the axis at which a height is dimensioned, clear of the sphere. */
const DIMENSION_OFFSET = 1.18;

export const SPHERE_SLICE_SKETCHES = {
  sphere: { mainKeys: ['r'], buildScene: buildSphere },
  'spherical-sector': { mainKeys: ['R', 'a', 'h'], buildScene: buildSphericalSector },
  'spherical-cap': { mainKeys: ['R', 'a', 'h'], buildScene: buildCap },
  'spherical-segment': { mainKeys: ['a', 'b', 'h', 'R'], buildScene: buildSphericalSegment },
  'spherical-zone': { mainKeys: ['R', 'h'], buildScene: buildZone },
} satisfies Record<string, Sketch>;

function buildSphere(): Scene {
  const { visible, hidden } = splitRing(getSphereRing(0));
  const faces = [SPHERE_OUTLINE];
  return {
    faces,
    edges: faces,
    surfaceLines: [visible],
    hiddenEdges: [hidden],
    marks: {
      r: markRingRadius(1, 0),
      d: convertToDimensionLine(markLength([0, -1], [0, 1]), [DIMENSION_OFFSET, 0]),
      surface: { kind: 'region', faces, borders: faces },
      volume: { kind: 'region', faces },
    },
  };
}

function buildCap(figure: FigureQuantities): Scene {
  const rim = getCapRim(figure, 0.54);
  return createSlice(rim, getSphereRing(1), markCap(rim));
}

/** A cap on a cone with its apex at the center. Past a hemisphere, the cone is a hollow. */
function buildSphericalSector(figure: FigureQuantities): Scene {
  const rim = getCapRim(figure, 0.36);
  const contour = [...getSphereContour(rim.z, 1), ORIGIN];
  const isApexVisible = rim.z > ELEVATION_SINE;
  const coneSlope = isApexVisible ? rim.radius / rim.z : 0;
  const [rightEnd, leftEnd] = getContourPoints({ ...rim, slope: coneSlope });
  const R = { ...markSpaceLength(CENTER, leftEnd), dots: [ORIGIN] };
  const scene = createRoundSolid(
    { bottom: rim, top: getSphereRing(1), contour },
    { ...markCap(rim), R }
  );
  return {
    ...scene,
    edges: [...scene.edges, splitRing(rim).visible],
    surfaceLines: [getSphereOutlineAround(rim)],
    guides: isApexVisible ? [] : [[ORIGIN, projectPoint(rightEnd)]],
  };
}

function buildSphericalSegment(figure: FigureQuantities): Scene {
  const [a, b, h] = ['a', 'b', 'h'].map((key) => getRatio(figure, key, 'R'));
  const height = easeValue(h, { typical: 0.42, min: MIN_HEIGHT, max: 2 });
  // From a² + z² = 1 = b² + (z + h)².
  const trueBottomZ = (a * a - b * b - h * h) / (2 * h);
  const bottomZ = easeValue(trueBottomZ, { typical: 0.42, min: -1, max: 1 - height });
  const [bottom, top] = [bottomZ, bottomZ + height].map(getSphereRing);
  return createSlice(bottom, top, {
    a: markRingRadius(bottom.radius, bottom.z),
    b: markRingRadius(top.radius, top.z),
    h: markSliceHeight(bottom, top),
    R: markRadiusToRing(Math.abs(bottom.z) > 0.2 ? bottom : top),
  });
}

/** The area of a zone does not depend on its position, so it is drawn around the equator. */
function buildZone(figure: FigureQuantities): Scene {
  const height = easeValue(getRatio(figure, 'h', 'R'), { typical: 0.6, min: MIN_HEIGHT, max: 2 });
  const [bottom, top] = [-height / 2, height / 2].map(getSphereRing);
  const band = [getVisibleCap(bottom), [...getVisibleCap(top)].reverse()];
  const rims = [bottom, top].map(splitRing);
  return {
    faces: band,
    shadedFaces: band,
    edges: [SPHERE_OUTLINE, ...rims.map((rim) => rim.visible)],
    hiddenEdges: rims.map((rim) => rim.hidden),
    marks: {
      R: markRadius(ORIGIN, 1, 125),
      h: markSliceHeight(bottom, top),
      area: { kind: 'region', faces: band },
    },
  };
}

/** The outline of the visible part of the sphere above `rim`. */
function getVisibleCap(rim: Ring): Polyline {
  return getConvexHull([...splitRing(rim).visible, ...getSphereContour(rim.z, 1)]);
}

function createSlice(bottom: Ring, top: Ring, marks: Marks): Scene {
  const contour = getSphereContour(bottom.z, top.z);
  return {
    ...createRoundSolid({ bottom, top, contour }, marks),
    surfaceLines: [getSphereOutlineAround(bottom)],
  };
}

/** Leaves out most of the lower half if the solid is in the upper one, to draw it larger. */
function getSphereOutlineAround(bottom: Ring): Polyline {
  return bottom.z >= 0 ? sampleArc(ORIGIN, 1, -15, 210) : SPHERE_OUTLINE;
}

function getCapRim(figure: FigureQuantities, typicalHeight: number): Ring {
  const range = { typical: typicalHeight, min: MIN_HEIGHT, max: 2 };
  return getSphereRing(1 - easeValue(getRatio(figure, 'h', 'R'), range));
}

function markCap(rim: Ring): Marks {
  const pole = getAxisPoint(1);
  return {
    R: markRadiusToRing(rim),
    a: markRingRadius(rim.radius, rim.z),
    h: {
      ...markSpaceHeight(getAxisPoint(rim.z), pole, [rim.radius, 0, rim.z]),
      dots: [projectPoint(pole)],
    },
  };
}

/** Drawn to the left, because the radius of the ring itself is drawn to the right. */
function markRadiusToRing({ radius, z }: Ring): LengthMark {
  return { ...markSpaceLength(CENTER, [-radius, 0, z]), dots: [ORIGIN] };
}

function markSliceHeight(bottom: Ring, top: Ring): LengthMark {
  return {
    ...markSpaceLength([DIMENSION_OFFSET, 0, bottom.z], [DIMENSION_OFFSET, 0, top.z]),
    guides: [bottom, top].map(({ radius, z }) => [
      projectPoint([radius, 0, z]),
      projectPoint([DIMENSION_OFFSET, 0, z]),
    ]),
    isDimensionLine: true,
  };
}

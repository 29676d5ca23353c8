import {
  getPolarAngle,
  getPolarPoint,
  normalizeAngle,
  ORIGIN,
  RADIANS_PER_DEGREE,
  sampleArc,
  sampleEllipticArc,
  type Ellipse,
  type Point,
  type Polyline,
} from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeCentralAngle, getSize } from '../proportions';
import type { AngleMark, Scene, Sketch } from '../scene';
import { getConvexHull } from '../parts/convexHull';
import {
  ELEVATION_COSINE,
  ELEVATION_SINE,
  FRONT_LONGITUDE,
  getAxisPoint,
  getRingPoint,
  markSpaceLength,
  projectCorner,
  projectPoint,
} from '../parts/projection';
import { splitRing } from '../parts/roundSolid';
import { getSphereRing, SPHERE_OUTLINE } from '../parts/sphere';

// Parts of the unit sphere between two meridians, from the longitude `start` eastward by `sweep`.

const CENTER = getAxisPoint(0);
const POLAR_AXIS = [-1, 1].map((z) => projectPoint(getAxisPoint(z)));

export const SPHERE_WEDGE_SKETCHES = {
  'spherical-wedge': { mainKeys: ['R', 'alpha'], buildScene: buildWedge },
  'spherical-lune': { mainKeys: ['R', 'alpha'], buildScene: buildLune },
} satisfies Record<string, Sketch>;

/** The missing part of the sphere faces the viewer, so the axis and a flat face are visible. */
function buildWedge(figure: FigureQuantities): Scene {
  const sweep = easeCentralAngle(getSize(figure, 'alpha'), 100);
  const start = FRONT_LONGITUDE + Math.min(40, (360 - sweep) / 2);
  const end = start + sweep;
  const startFace = projectMeridian(start, -90, 90);
  const endMeridian = splitMeridian(end);
  const isEndFaceVisible = end > FRONT_LONGITUDE + 180;
  const flatFaces = isEndFaceVisible ? [startFace, projectMeridian(end, 90, -90)] : [startFace];
  const faces = createWedgeFaces(start, sweep);
  const edges = [POLAR_AXIS, ...flatFaces, endMeridian.visible, createOutlineArc(start, sweep)];
  const flatFaceHoles = flatFaces.map((face) => [...face].reverse());
  return {
    faces,
    shadedFaces: flatFaces,
    edges,
    hiddenEdges: isEndFaceVisible ? [] : [endMeridian.hidden],
    surfaceLines: [SPHERE_OUTLINE],
    marks: {
      alpha: { ...markDihedralAngle(start, sweep), isLabeledOutside: sweep < 90 },
      R: { ...markSpaceLength(CENTER, getAxisPoint(1)), dots: [ORIGIN] },
      lateral: { kind: 'region', faces: [getConvexHull(faces.flat()), ...flatFaceHoles] },
      surface: { kind: 'region', faces, borders: edges },
      volume: { kind: 'region', faces },
    },
  };
}

/** The lune covers the longitude that faces the viewer, so it hides whatever lies behind it. */
function buildLune(figure: FigureQuantities): Scene {
  const sweep = easeCentralAngle(getSize(figure, 'alpha'), 64);
  const start = FRONT_LONGITUDE - sweep / 4;
  const equator = splitRing(getSphereRing(0));
  const meridians = [start, start + sweep].map(splitMeridian);
  const faces = createWedgeFaces(start, sweep);
  return {
    faces,
    shadedFaces: faces,
    edges: [SPHERE_OUTLINE, ...meridians.map((meridian) => meridian.visible)],
    hiddenEdges: meridians.map((meridian) => meridian.hidden),
    surfaceLines: [equator.visible],
    marks: {
      alpha: markDihedralAngle(start, sweep),
      R: { ...markSpaceLength([-1, 0, 0], CENTER), dots: [ORIGIN] },
      area: { kind: 'region', faces },
    },
  };
}

/** The angle between the meridians, in the plane of the equator. */
function markDihedralAngle(start: number, sweep: number): AngleMark {
  const corner = projectCorner(
    CENTER,
    getRingPoint(1, 0, start),
    getRingPoint(1, 0, start + sweep)
  );
  const [vertex, from, to] = corner;
  return { kind: 'angle', corner, degrees: sweep, guides: [[from, vertex, to]] };
}

/** The projection of the wedge, as two halves, because only a wedge of up to 180° is convex. */
function createWedgeFaces(start: number, sweep: number): Polyline[] {
  const halfSweep = sweep / 2;
  return [start, start + halfSweep].map((halfStart) =>
    getConvexHull([
      ...projectMeridian(halfStart, -90, 90),
      ...projectMeridian(halfStart + halfSweep, -90, 90),
      ...createOutlineArc(halfStart, halfSweep),
    ])
  );
}

/** The part of the sphere's outline that lies between the two meridians. */
function createOutlineArc(start: number, sweep: number): Polyline {
  const [startAngle, endAngle] = [start, start + sweep].map((longitude) =>
    getPolarAngle(ORIGIN, projectSpherePoint(longitude, getHorizonLatitude(longitude)))
  );
  return sampleArc(ORIGIN, 1, startAngle, normalizeAngle(endAngle - startAngle));
}

function splitMeridian(longitude: number): { visible: Polyline; hidden: Polyline } {
  const horizon = getHorizonLatitude(longitude);
  return {
    visible: projectMeridian(longitude, horizon, 90),
    hidden: projectMeridian(longitude, -90, horizon),
  };
}

/** The latitude below which a meridian is on the far side of the sphere. */
function getHorizonLatitude(longitude: number): number {
  const tangent = (Math.sin(longitude * RADIANS_PER_DEGREE) * ELEVATION_COSINE) / ELEVATION_SINE;
  return Math.atan(tangent) / RADIANS_PER_DEGREE;
}

function projectMeridian(longitude: number, startLatitude: number, endLatitude: number): Point[] {
  const meridian: Ellipse = {
    center: ORIGIN,
    firstAxis: projectSpherePoint(longitude, 0),
    secondAxis: projectSpherePoint(longitude, 90),
  };
  return sampleEllipticArc(meridian, startLatitude, endLatitude - startLatitude);
}

function projectSpherePoint(longitude: number, latitude: number): Point {
  const [radius, z] = getPolarPoint(latitude);
  return projectPoint(getRingPoint(radius, z, longitude));
}

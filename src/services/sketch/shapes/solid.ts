import { getBoundingBox, getBoxCenter } from '@/services/drawing/box';
import {
  clampNumber,
  closePolyline,
  getCentroid,
  getOrientation,
  getPolarAngle,
  interpolatePoints,
  RADIANS_PER_DEGREE,
  type Point,
  type Polyline,
  type Segment,
} from '@/services/drawing/plane';
import type { Marks, Scene } from '../scene';
import { getConvexHull } from './convexHull';
import {
  ELEVATION_COSINE,
  ELEVATION_SINE,
  getRingPoint,
  projectPoint,
  projectRing,
  type SpacePoint,
} from './projection';

/** A horizontal circle on a surface of revolution around the z-axis. */
export interface Ring {
  readonly radius: number;
  readonly z: number;
  /** d(radius)/dz of the surface, which decides how much of the ring is visible. */
  readonly slope: number;
}

/** A convex solid of revolution. */
interface RoundSolid {
  readonly bottom: Ring;
  readonly top: Ring;
  /** The projected silhouette of the surface between the rings, if its profile is curved. */
  readonly contour?: readonly Point[];
}

/** In degrees, in the projection. */
const MIN_SHADED_EDGE_ANGLE = 10;

/** The arcs of `ring` on the side of its surface that faces the viewer, and on the far side. */
export function splitRing(ring: Ring): { visible: Polyline; hidden: Polyline } {
  const longitude = getContourLongitude(ring);
  return {
    visible: projectRing(ring.radius, ring.z, 180 - longitude, 180 + 2 * longitude),
    hidden: projectRing(ring.radius, ring.z, longitude, 180 - 2 * longitude),
  };
}

/** The two points at which `ring` touches the silhouette of its surface. */
export function getContourPoints(ring: Ring): [right: SpacePoint, left: SpacePoint] {
  const longitude = getContourLongitude(ring);
  return [
    getRingPoint(ring.radius, ring.z, longitude),
    getRingPoint(ring.radius, ring.z, 180 - longitude),
  ];
}

export function createRoundSolid({ bottom, top, contour = [] }: RoundSolid, marks: Marks): Scene {
  const bottomFace = projectRing(bottom.radius, bottom.z);
  const topFace = projectRing(top.radius, top.z);
  const outline = getConvexHull([...bottomFace, ...topFace, ...contour]);
  const topFaces = top.radius > 0 ? [topFace] : [];
  return {
    faces: [outline],
    shadedFaces: topFaces,
    edges: [outline, ...topFaces],
    hiddenEdges: [splitRing(bottom).hidden],
    marks: { ...markSolidRegions(outline, bottomFace, topFace), ...marks },
  };
}

/**
 * A convex prism or pyramid. `bottom` is counterclockwise from above, and `top[i]` is joined to
 * `bottom[i]`, so a pyramid repeats its apex.
 */
export function createPolyhedron(
  bottom: readonly SpacePoint[],
  top: readonly SpacePoint[],
  marks: Marks
): Scene {
  const bottomFace = bottom.map(projectPoint);
  const topFace = top.map(projectPoint);
  const sideFaces = bottomFace.map((vertex, index) => {
    const nextIndex = (index + 1) % bottomFace.length;
    return [vertex, bottomFace[nextIndex], topFace[nextIndex], topFace[index]];
  });
  const edges: Polyline[] = [closePolyline(topFace)];
  const hiddenEdges: Segment[] = [];
  sideFaces.forEach((face, index) => {
    const nextFace = sideFaces[(index + 1) % sideFaces.length];
    (isFaceVisible(face) ? edges : hiddenEdges).push([face[0], face[1]]);
    (isFaceVisible(face) || isFaceVisible(nextFace) ? edges : hiddenEdges).push([face[1], face[2]]);
  });
  const outline = getConvexHull([...bottomFace, ...topFace]);
  return {
    faces: [outline],
    shadedFaces: sideFaces.filter((face) => isFaceVisible(face) && isFaceShaded(face)),
    edges,
    hiddenEdges,
    marks: { ...markSolidRegions(outline, bottomFace, topFace), ...marks },
  };
}

/** The longitude on the right at which the surface normal is perpendicular to the line of sight. */
function getContourLongitude({ slope }: Ring): number {
  const sine = clampNumber((-slope * ELEVATION_SINE) / ELEVATION_COSINE, -1, 1);
  return Math.asin(sine) / RADIANS_PER_DEGREE;
}

function isFaceVisible(face: Polyline): boolean {
  return getOrientation(face[0], face[1], face[2]) > 0;
}

/** The light comes from the left, so a face is shaded if its bottom edge recedes to the right. */
function isFaceShaded(face: Polyline): boolean {
  return getPolarAngle(face[0], face[1]) > MIN_SHADED_EDGE_ANGLE;
}

function markSolidRegions(outline: Polyline, bottomFace: Polyline, topFace: Polyline): Marks {
  const topHole = [...topFace].reverse();
  return {
    base: {
      kind: 'region',
      faces: [bottomFace],
      borders: [closePolyline(bottomFace)],
      labelPoints: getLabelPoints(bottomFace),
    },
    lateral: { kind: 'region', faces: [outline, topHole] },
    surface: { kind: 'region', faces: [outline], borders: [outline] },
    volume: { kind: 'region', faces: [outline] },
  };
}

/** Points left and right of the center of `face`, where a height usually ends. */
function getLabelPoints(face: Polyline): Point[] {
  const bounds = getBoundingBox([face]);
  const center = getCentroid(face);
  const middleY = getBoxCenter(bounds)[1];
  return [
    interpolatePoints(center, [bounds.minX, middleY], 0.35),
    center,
    interpolatePoints(center, [bounds.maxX, middleY], 0.35),
  ];
}

import {
  clampNumber,
  RADIANS_PER_DEGREE,
  type Point,
  type Polyline,
} from '@/services/drawing/plane';
import type { Marks, Scene } from '../scene';
import { getConvexHull } from './convexHull';
import {
  ELEVATION_COSINE,
  ELEVATION_SINE,
  getRingPoint,
  projectRing,
  type SpacePoint,
} from './projection';
import { markSolidRegions } from './solidRegions';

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

/** The longitude on the right at which the surface normal is perpendicular to the line of sight. */
function getContourLongitude({ slope }: Ring): number {
  const sine = clampNumber((-slope * ELEVATION_SINE) / ELEVATION_COSINE, -1, 1);
  return Math.asin(sine) / RADIANS_PER_DEGREE;
}

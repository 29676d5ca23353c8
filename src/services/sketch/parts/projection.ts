import {
  getPolarPoint,
  sampleEllipticArc,
  type Ellipse,
  type Point,
  type Polyline,
} from '@/services/drawing/plane';
import type { Corner, LengthMark } from '../scene';

/** x runs to the right, y away from the viewer, and z up. */
export type SpacePoint = readonly [x: number, y: number, z: number];

/** Solids are in orthographic projection, seen from this many degrees above the horizon. */
const ELEVATION = 19;

export const [ELEVATION_COSINE, ELEVATION_SINE] = getPolarPoint(ELEVATION);

/** The longitude, in degrees, that faces the viewer. */
export const FRONT_LONGITUDE = -90;

export function projectPoint(point: SpacePoint): Point {
  return [point[0], point[1] * ELEVATION_SINE + point[2] * ELEVATION_COSINE];
}

export function getAxisPoint(z: number): SpacePoint {
  return [0, 0, z];
}

export function liftPolygon(polygon: Polyline, z: number): SpacePoint[] {
  return polygon.map(([x, y]) => [x, y, z]);
}

/** A point of the horizontal circle around the z-axis at height `z`. */
export function getRingPoint(radius: number, z: number, longitude: number): SpacePoint {
  const point = getPolarPoint(longitude, radius);
  return [point[0], point[1], z];
}

export function projectRing(
  radius: number,
  z: number,
  start: number = 0,
  sweep: number = 360
): Point[] {
  const ring: Ellipse = {
    center: projectPoint(getAxisPoint(z)),
    firstAxis: projectPoint([radius, 0, 0]),
    secondAxis: projectPoint([0, radius, 0]),
  };
  return sampleEllipticArc(ring, start, sweep);
}

export function projectCorner(vertex: SpacePoint, from: SpacePoint, to: SpacePoint): Corner {
  return [projectPoint(vertex), projectPoint(from), projectPoint(to)];
}

export function markSpaceLength(from: SpacePoint, to: SpacePoint): LengthMark {
  return {
    kind: 'length',
    line: [projectPoint(from), projectPoint(to)],
    length: Math.hypot(to[0] - from[0], to[1] - from[1], to[2] - from[2]),
  };
}

/** The height from `foot` to `apex`, with its right angle toward `basePoint`. */
export function markSpaceHeight(
  foot: SpacePoint,
  apex: SpacePoint,
  basePoint: SpacePoint
): LengthMark {
  return {
    ...markSpaceLength(foot, apex),
    rightAngles: [projectCorner(foot, basePoint, apex)],
    guides: [[projectPoint(foot), projectPoint(basePoint)]],
  };
}

/** The radius of the ring at height `z`, drawn to the right, where it is not foreshortened. */
export function markRingRadius(radius: number, z: number): LengthMark {
  const center = getAxisPoint(z);
  return {
    ...markSpaceLength(center, [radius, 0, z]),
    dots: [projectPoint(center)],
    allowsLabelAtEnd: true,
  };
}

export function markRingDiameter(radius: number, z: number): LengthMark {
  return { ...markSpaceLength([radius, 0, z], [-radius, 0, z]), allowsLabelAtEnd: true };
}

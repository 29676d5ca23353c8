import { ORIGIN, sampleCircle, type Point, type Polyline } from '@/services/drawing/plane';
import type { LengthMark } from '../scene';
import { ELEVATION_COSINE, markSpaceLength, type SpacePoint } from './projection';
import type { Ring } from './roundSolid';

/** The projection of the unit sphere around the origin. */
export const SPHERE_OUTLINE: Polyline = sampleCircle(ORIGIN, 1);

export function getSphereRing(z: number): Ring {
  const radius = Math.sqrt(Math.max(0, 1 - z * z));
  return { radius, z, slope: -z / radius };
}

/** The points of SPHERE_OUTLINE that lie between two heights on the sphere. */
export function getSphereContour(bottomZ: number, topZ: number): Point[] {
  return SPHERE_OUTLINE.filter((point) => {
    const z = point[1] * ELEVATION_COSINE;
    return z >= bottomZ && z <= topZ;
  });
}

/** The radius of an inscribed or a circumscribed sphere, with the outline of that sphere. */
export function markGuideSphere(center: SpacePoint, end: SpacePoint): LengthMark {
  const radius = markSpaceLength(center, end);
  return { ...radius, dots: radius.line, guides: [sampleCircle(radius.line[0], radius.length)] };
}

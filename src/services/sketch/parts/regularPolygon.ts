import { getPolarPoint, RADIANS_PER_DEGREE, type Point } from '@/services/drawing/plane';

/**
 * The counterclockwise vertices of a regular polygon with sides of length 1 around the origin. With
 * no `rotation`, in degrees, the first two vertices are the ends of its horizontal bottom side.
 */
export function createRegularPolygon(sideCount: number, rotation: number = 0): Point[] {
  const radius = getCircumradius(sideCount);
  return Array.from({ length: sideCount }, (_, index) =>
    getPolarPoint(rotation - 90 + (360 * (index - 0.5)) / sideCount, radius)
  );
}

/** For sides of length 1. */
export function getCircumradius(sideCount: number): number {
  return 0.5 / Math.sin((180 / sideCount) * RADIANS_PER_DEGREE);
}

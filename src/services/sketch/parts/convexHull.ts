import { getOrientation, type Point, type Polyline } from '@/services/drawing/plane';

/** The closed, counterclockwise convex hull of `points`: the outline of a convex solid. */
export function getConvexHull(points: readonly Point[]): Polyline {
  const sorted = [...points].sort((left, right) => left[0] - right[0] || left[1] - right[1]);
  const lowerChain = getConvexChain(sorted);
  return [...lowerChain, ...getConvexChain(sorted.reverse()).slice(1)];
}

/** One half of Andrew's monotone chain algorithm. */
function getConvexChain(sortedPoints: readonly Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (
      chain.length >= 2 &&
      getOrientation(chain[chain.length - 2], chain[chain.length - 1], point) <= 0
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain;
}

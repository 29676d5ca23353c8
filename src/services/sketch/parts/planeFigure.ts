import {
  closePolyline,
  getCentroid,
  getSegments,
  interpolatePoints,
  type Point,
  type Polyline,
  type Segment,
} from '@/services/drawing/plane';
import type { Marks, Scene } from '../scene';

/** The region inside the closed `borders`, with its `area` and `perimeter` added to `marks`. */
export function createPlaneFigure(
  borders: readonly Polyline[],
  areaLabelPoints: readonly Point[],
  marks: Marks
): Scene {
  return {
    faces: borders,
    edges: borders,
    marks: {
      area: { kind: 'region', faces: borders, labelPoints: areaLabelPoints },
      perimeter: { kind: 'region', borders },
      ...marks,
    },
  };
}

export function createPolygonFigure(vertices: Polyline, marks: Marks): Scene {
  return createPlaneFigure([closePolyline(vertices)], getInteriorPoints(vertices), marks);
}

export function getSides(vertices: Polyline): Segment[] {
  return getSegments(closePolyline(vertices));
}

/** The center of a convex polygon, then a point between the center and each side. */
function getInteriorPoints(vertices: Polyline): Point[] {
  const center = getCentroid(vertices);
  const sides = getSides(vertices);
  return [center, ...sides.map((side) => interpolatePoints(center, getCentroid(side), 0.5))];
}

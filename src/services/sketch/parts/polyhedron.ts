import {
  closePolyline,
  getOrientation,
  getPolarAngle,
  type Polyline,
  type Segment,
} from '@/services/drawing/plane';
import type { Marks, Scene } from '../scene';
import { getConvexHull } from './convexHull';
import { projectPoint, type SpacePoint } from './projection';
import { markSolidRegions } from './solidRegions';

/** In degrees, in the projection. */
const MIN_SHADED_EDGE_ANGLE = 10;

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

function isFaceVisible(face: Polyline): boolean {
  return getOrientation(face[0], face[1], face[2]) > 0;
}

/** The light comes from the left, so a face is shaded if its bottom edge recedes to the right. */
function isFaceShaded(face: Polyline): boolean {
  return getPolarAngle(face[0], face[1]) > MIN_SHADED_EDGE_ANGLE;
}

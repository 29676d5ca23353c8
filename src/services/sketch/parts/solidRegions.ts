import { getBoundingBox, getBoxCenter } from '@/services/drawing/box';
import {
  closePolyline,
  getCentroid,
  interpolatePoints,
  type Point,
  type Polyline,
} from '@/services/drawing/plane';
import type { Marks } from '../scene';

/** The areas and the volume of a solid, from its projected outline and end faces. */
export function markSolidRegions(
  outline: Polyline,
  bottomFace: Polyline,
  topFace: Polyline
): Marks {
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

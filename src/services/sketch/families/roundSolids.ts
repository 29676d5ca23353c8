import { sampleRange } from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeValue, getRatio } from '../proportions';
import type { Marks, Scene, Sketch } from '../scene';
import { convertToDimensionLine, markAngle } from '../parts/marks';
import {
  ELEVATION_SINE,
  getAxisPoint,
  markRingDiameter,
  markRingRadius,
  markSpaceHeight,
  markSpaceLength,
  projectCorner,
  projectPoint,
  type SpacePoint,
} from '../parts/projection';
import { createRoundSolid, getContourPoints, splitRing, type Ring } from '../parts/roundSolid';

// The largest radius of every solid here is 1, and its base is at z = 0.

const BASE_CENTER = getAxisPoint(0);
const BASE_RIM: SpacePoint = [1, 0, 0];

export const ROUND_SOLID_SKETCHES = {
  cylinder: { mainKeys: ['r', 'h'], buildScene: buildCylinder },
  cone: { mainKeys: ['r', 'h', 'l'], buildScene: buildCone },
  'truncated-cone': { mainKeys: ['R', 'r', 'h', 'l'], buildScene: buildTruncatedCone },
  barrel: { mainKeys: ['D', 'd', 'h'], buildScene: buildBarrel },
} satisfies Record<string, Sketch>;

function buildCylinder(figure: FigureQuantities): Scene {
  const height = easeValue(getRatio(figure, 'h', 'r'), { typical: 1.5, min: 0.2, max: 8 });
  const bottom = { radius: 1, z: 0, slope: 0 };
  return createRoundSolid(
    { bottom, top: { ...bottom, z: height } },
    {
      r: markRingRadius(1, height),
      d: markRingDiameter(1, 0),
      h: markSpaceLength(BASE_RIM, [1, 0, height]),
    }
  );
}

function buildCone(figure: FigureQuantities): Scene {
  const height = easeValue(getRatio(figure, 'h', 'r'), { typical: 1.4, min: 0.4, max: 7 });
  return createFrustum(0, height, {
    r: markRingRadius(1, 0),
    d: convertToDimensionLine(markRingDiameter(1, 0), [0, -ELEVATION_SINE - 0.08 * height]),
    alpha: {
      ...markAngle([1, 0], [0, height], [0, 0]),
      corner: projectCorner(BASE_RIM, getAxisPoint(height), BASE_CENTER),
    },
  });
}

function buildTruncatedCone(figure: FigureQuantities): Scene {
  const topRadius = easeValue(getRatio(figure, 'r', 'R'), { typical: 0.62, min: 0.12, max: 0.95 });
  const height = easeValue(getRatio(figure, 'h', 'R'), { typical: 1, min: 0.4, max: 6 });
  return createFrustum(topRadius, height, {
    R: markRingRadius(1, 0),
    r: markRingRadius(topRadius, height),
  });
}

/** Adds the height `h` and the slant height `l` to `marks`. */
function createFrustum(topRadius: number, height: number, marks: Marks): Scene {
  const slope = (topRadius - 1) / height;
  const bottom = { radius: 1, z: 0, slope };
  const top = { radius: topRadius, z: height, slope };
  // A steep side is marked on its silhouette, which it would nearly double. That of a flat side is
  // too foreshortened.
  const slantHeight =
    slope >= -1
      ? markSpaceLength(getContourPoints(bottom)[0], getContourPoints(top)[0])
      : markSpaceLength(BASE_RIM, [topRadius, 0, height]);
  return createRoundSolid(
    { bottom, top },
    {
      h: markSpaceHeight(BASE_CENTER, getAxisPoint(height), BASE_RIM),
      l: slantHeight,
      ...marks,
    }
  );
}

/** The staves are drawn as parabolas. At this size, elliptic ones look the same. */
function buildBarrel(figure: FigureQuantities): Scene {
  const endRadius = easeValue(getRatio(figure, 'd', 'D'), { typical: 0.76, min: 0.3, max: 1 });
  const height = 2 * easeValue(getRatio(figure, 'h', 'D'), { typical: 1.1, min: 0.5, max: 3.5 });
  const getRing = (z: number): Ring => {
    const offset = (2 * z) / height - 1;
    const bulge = 1 - endRadius;
    return { radius: 1 - bulge * offset ** 2, z, slope: (-4 * bulge * offset) / height };
  };
  const contour = sampleRange(0, height, 24)
    .map(getRing)
    .flatMap(getContourPoints)
    .map(projectPoint);
  const endToEnd = markSpaceLength([endRadius, 0, 0], [endRadius, 0, height]);
  const scene = createRoundSolid(
    { bottom: getRing(0), top: getRing(height), contour },
    {
      D: markRingDiameter(1, height / 2),
      d: markRingDiameter(endRadius, height),
      h: convertToDimensionLine(endToEnd, [1 - endRadius + 0.12 * height, 0]),
    }
  );
  const { visible, hidden } = splitRing(getRing(height / 2));
  return { ...scene, surfaceLines: [visible], guides: [hidden] };
}

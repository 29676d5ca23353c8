import {
  getPolarPoint,
  interpolatePoints,
  ORIGIN,
  RADIANS_PER_DEGREE,
  sampleArc,
  type Point,
  type Segment,
} from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeValue, getRatio } from '../proportions';
import type { Scene, Sketch } from '../scene';
import { markAngle, markLength } from '../parts/marks';
import { createPolygonFigure } from '../parts/planeFigure';
import { buildRightTriangle } from './triangles';

/** Between the two rays of the intercept theorem, which holds for any angle. */
const RAY_ANGLE = 36;

const UNIT_CIRCLE_ANGLE = 42;

export const THEOREM_SKETCHES = {
  'pythagorean-theorem': { mainKeys: ['a', 'b', 'c'], buildScene: buildRightTriangle },
  'thales-theorem': { mainKeys: ['a', 'b', 'c', 'd'], buildScene: buildIntercepts },
  'thales-circle': { mainKeys: ['d', 'a', 'b'], buildScene: buildThalesCircle },
  trigonometry: {
    mainKeys: ['alpha'],
    labelFormulas: { sin: 'sin(alpha)', cos: 'cos(alpha)', tan: 'tan(alpha)', cot: 'cot(alpha)' },
    buildScene: buildUnitCircle,
  },
} satisfies Record<string, Sketch>;

/** Two parallel lines cut a and b off one ray, and c and d off the other. */
function buildIntercepts(figure: FigureQuantities): Scene {
  const outerRatio = easeValue(getRatio(figure, 'b', 'a'), { typical: 0.7, min: 0.2, max: 5 });
  const rayRatio = easeValue(getRatio(figure, 'c', 'a'), { typical: 1.15, min: 0.25, max: 4 });
  const upperEnd = getPolarPoint(RAY_ANGLE);
  const lowerEnd: Point = [rayRatio, 0];
  const [upperCut, lowerCut] = [upperEnd, lowerEnd].map((end) =>
    interpolatePoints(ORIGIN, end, 1 / (1 + outerRatio))
  );
  const parallels = [
    extendSegment([upperCut, lowerCut], 0.1 * (1 + outerRatio)),
    extendSegment([upperEnd, lowerEnd], 0.1),
  ];
  const rays = [upperEnd, lowerEnd].map((end) => [ORIGIN, interpolatePoints(ORIGIN, end, 1.12)]);
  return {
    faces: [[ORIGIN, lowerEnd, upperEnd]],
    shadedFaces: [[ORIGIN, lowerCut, upperCut]],
    edges: [...rays, ...parallels],
    dots: [ORIGIN, upperCut, upperEnd, lowerCut, lowerEnd],
    marks: {
      a: markLength(ORIGIN, upperCut),
      b: markLength(upperCut, upperEnd),
      c: markLength(ORIGIN, lowerCut),
      d: markLength(lowerCut, lowerEnd),
    },
  };
}

function buildThalesCircle(figure: FigureQuantities): Scene {
  const chordRatio = easeValue(getRatio(figure, 'a', 'd'), { typical: 0.55, min: 0.14, max: 0.99 });
  const left: Point = [-1, 0];
  const right: Point = [1, 0];
  const apex = getPolarPoint(180 - (2 * Math.asin(chordRatio)) / RADIANS_PER_DEGREE);
  return {
    ...createPolygonFigure([left, right, apex], {
      d: markLength(left, right),
      a: markLength(left, apex),
      b: markLength(apex, right),
    }),
    surfaceLines: [sampleArc(ORIGIN, 1, 0, 180)],
    rightAngles: [[apex, left, right]],
    dots: [ORIGIN],
  };
}

/** The legs a and b are those of a similar triangle, so they share the marks of sin and cos. */
function buildUnitCircle(): Scene {
  const point = getPolarPoint(UNIT_CIRCLE_ANGLE);
  const [cosine, sine] = point;
  const foot: Point = [cosine, 0];
  const tangentEnd: Point = [1, sine / cosine];
  const cotangentEnd: Point = [cosine / sine, 1];
  const axes = [0, 90].map((angle) => [getPolarPoint(angle, -0.2), getPolarPoint(angle, 1.14)]);
  const opposite = markLength(foot, point);
  const adjacent = markLength(foot, ORIGIN);
  return {
    ...createPolygonFigure([ORIGIN, foot, point], {
      alpha: markAngle(ORIGIN, foot, point),
      a: opposite,
      b: adjacent,
      sin: opposite,
      cos: adjacent,
      tan: { ...markLength([1, 0], tangentEnd), guides: [[point, tangentEnd]] },
      cot: { ...markLength([0, 1], cotangentEnd), guides: [[point, cotangentEnd]] },
    }),
    surfaceLines: [sampleArc(ORIGIN, 1, -10, 110), ...axes],
    rightAngles: [[foot, point, ORIGIN]],
    dots: [point],
  };
}

/** Lengthens both ends by `fraction` of the segment. */
function extendSegment([from, to]: Segment, fraction: number): Segment {
  return [interpolatePoints(from, to, -fraction), interpolatePoints(from, to, 1 + fraction)];
}

import {
  getDistance,
  getOrientation,
  getPerpendicular,
  getPolarAngle,
  getPolarPoint,
  interpolatePoints,
  movePoint,
  ORIGIN,
  RADIANS_PER_DEGREE,
  subtractPoints,
  type Point,
} from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeRatio, easeValue, getRatio, getSize, MIN_ANGLE } from '../proportions';
import type { AngleMark, LengthMark, Marks, Scene, Sketch } from '../scene';
import { markAngle, markGuideCircle, markHeight, markLength } from '../parts/marks';
import { createPolygonFigure, getSides } from '../parts/planeFigure';

/** The vertices opposite the sides a, b and c. */
type Triangle = readonly [Point, Point, Point];

const ANGLE_KEYS = ['alpha', 'beta', 'gamma'];
const TYPICAL_ANGLES = [78, 60, 42];
const SIDES_AND_ANGLES = ['a', 'b', 'c', ...ANGLE_KEYS];

export const TRIANGLE_SKETCHES = {
  triangle: { mainKeys: SIDES_AND_ANGLES, buildScene: buildScaleneTriangle },
  'equilateral-triangle': { mainKeys: ['a', 'h'], buildScene: buildEquilateralTriangle },
  'right-triangle': { mainKeys: ['a', 'b', 'c', 'alpha', 'beta'], buildScene: buildRightTriangle },
  'isosceles-triangle': {
    mainKeys: ['a', 'b', 'h', 'alpha'],
    buildScene: buildIsoscelesTriangle,
  },
  'triangle-30-60-90': {
    mainKeys: ['a', 'b', 'c'],
    fixedAngles: { alpha: 30, beta: 60 },
    buildScene: () => createRightTriangle(1 / Math.sqrt(3)),
  },
  'law-of-sines': { mainKeys: SIDES_AND_ANGLES, buildScene: buildScaleneTriangle },
  'law-of-cosines': { mainKeys: SIDES_AND_ANGLES, buildScene: buildScaleneTriangle },
} satisfies Record<string, Sketch>;

/** The longer leg is horizontal, because the card is wider than it is tall. */
function createRightTriangle(legRatio: number): Scene {
  const [vertexA, vertexB]: Point[] =
    legRatio <= 1
      ? [
          [-1, 0],
          [0, legRatio],
        ]
      : [
          [0, 1],
          [-legRatio, 0],
        ];
  const triangle: Triangle = [vertexA, vertexB, ORIGIN];
  const marks = markTriangle(triangle);
  return {
    ...createPolygonFigure(triangle, { ...marks, h: marks.hc }),
    rightAngles: [[ORIGIN, vertexA, vertexB]],
  };
}

export function buildRightTriangle(figure: FigureQuantities): Scene {
  const legRatio =
    getRatio(figure, 'a', 'b') || Math.tan(getSize(figure, 'alpha') * RADIANS_PER_DEGREE);
  return createRightTriangle(easeRatio(legRatio, 0.62));
}

/** The longest side is the base, so the apex is above it also in an obtuse triangle. */
function buildScaleneTriangle(figure: FigureQuantities): Scene {
  const angles = easeAngles(completeAngles(ANGLE_KEYS.map((key) => getSize(figure, key))));
  const apexIndex = angles.indexOf(Math.max(...angles));
  const [apexAngle, leftAngle, rightAngle] = [0, 1, 2].map(
    (offset) => angles[(apexIndex + offset) % 3]
  );
  // By the law of sines, each side is proportional to the sine of the opposite angle.
  const apex = getPolarPoint(leftAngle, Math.sin(rightAngle * RADIANS_PER_DEGREE));
  const positions: Triangle = [apex, ORIGIN, [Math.sin(apexAngle * RADIANS_PER_DEGREE), 0]];
  const getVertex = (index: number): Point => positions[(index + 3 - apexIndex) % 3];
  const triangle: Triangle = [getVertex(0), getVertex(1), getVertex(2)];
  return createPolygonFigure(triangle, markTriangle(triangle));
}

function buildEquilateralTriangle(): Scene {
  const triangle = createIsoscelesVertices(60);
  const marks = markTriangle(triangle);
  return {
    ...createPolygonFigure(triangle, { ...marks, a: marks.b, h: marks.ha }),
    equalSides: [getSides(triangle)],
  };
}

function buildIsoscelesTriangle(figure: FigureQuantities): Scene {
  const range = { typical: 40, min: 12, max: 85 };
  const triangle = createIsoscelesVertices(easeValue(getSize(figure, 'alpha'), range));
  const marks = markTriangle(triangle);
  const [leftLeg, , rightLeg] = getSides(triangle);
  return {
    ...createPolygonFigure(triangle, {
      ...marks,
      alpha: marks.beta,
      beta: marks.alpha,
      h: marks.ha,
    }),
    equalSides: [[leftLeg, rightLeg]],
  };
}

function createIsoscelesVertices(baseAngle: number): Triangle {
  return [
    [0, Math.tan(baseAngle * RADIANS_PER_DEGREE)],
    [-1, 0],
    [1, 0],
  ];
}

/** Shares what the known angles leave of 180° among those that are NaN. */
function completeAngles(angles: readonly number[]): number[] {
  let remainder = 180;
  let typicalSum = 0;
  angles.forEach((angle, index) => {
    if (Number.isNaN(angle)) typicalSum += TYPICAL_ANGLES[index];
    else remainder -= angle;
  });
  return angles.map((angle, index) =>
    Number.isNaN(angle) ? (remainder * TYPICAL_ANGLES[index]) / typicalSum : angle
  );
}

/** Widens the smallest angle to MIN_ANGLE. An acute, right or obtuse triangle stays so. */
function easeAngles(angles: readonly number[]): readonly number[] {
  const [smallIndex, middleIndex, largeIndex] = [0, 1, 2].sort(
    (left, right) => angles[left] - angles[right]
  );
  const deficit = MIN_ANGLE - angles[smallIndex];
  if (deficit <= 0) return angles;
  const largest = angles[largeIndex];
  const eased = [MIN_ANGLE, MIN_ANGLE, MIN_ANGLE];
  eased[largeIndex] = largest < 90 ? largest - deficit / 2 : Math.min(largest, 180 - 2 * MIN_ANGLE);
  eased[middleIndex] = 180 - MIN_ANGLE - eased[largeIndex];
  return eased;
}

function markTriangle(triangle: Triangle): Marks {
  const [vertexA, vertexB, vertexC] = triangle;
  return {
    a: markLength(vertexB, vertexC),
    b: markLength(vertexC, vertexA),
    c: markLength(vertexA, vertexB),
    alpha: markInteriorAngle(vertexA, vertexB, vertexC),
    beta: markInteriorAngle(vertexB, vertexC, vertexA),
    gamma: markInteriorAngle(vertexC, vertexA, vertexB),
    ha: markHeight(vertexA, vertexB, vertexC),
    hb: markHeight(vertexB, vertexC, vertexA),
    hc: markHeight(vertexC, vertexA, vertexB),
    r: markInradius(triangle),
    R: markCircumradius(triangle),
  };
}

function markInteriorAngle(vertex: Point, first: Point, second: Point): AngleMark {
  return getOrientation(vertex, first, second) > 0
    ? markAngle(vertex, first, second)
    : markAngle(vertex, second, first);
}

/** Drawn to the side c. */
function markInradius([vertexA, vertexB, vertexC]: Triangle): LengthMark {
  const a = getDistance(vertexB, vertexC);
  const b = getDistance(vertexC, vertexA);
  const c = getDistance(vertexA, vertexB);
  const bisectorFoot = interpolatePoints(vertexB, vertexC, c / (b + c));
  const center = interpolatePoints(bisectorFoot, vertexA, a / (a + b + c));
  const { line, length } = markHeight(center, vertexA, vertexB);
  return markGuideCircle(center, length, getPolarAngle(center, line[0]));
}

/** Drawn to the vertex C, so that it does not lie on the hypotenuse of a right triangle. */
function markCircumradius([vertexA, vertexB, vertexC]: Triangle): LengthMark {
  const gamma = markAngle(vertexC, vertexA, vertexB).degrees;
  const center = movePoint(
    interpolatePoints(vertexA, vertexB, 0.5),
    getPerpendicular(subtractPoints(vertexB, vertexA)),
    0.5 / Math.tan(gamma * RADIANS_PER_DEGREE)
  );
  return markGuideCircle(center, getDistance(center, vertexC), getPolarAngle(center, vertexC));
}

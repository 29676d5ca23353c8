import {
  addPoints,
  getCentroid,
  getDistance,
  getPolarAngle,
  getPolarPoint,
  ORIGIN,
  RADIANS_PER_DEGREE,
} from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';
import { easeRatio, easeValue, getRatio, getSize, MIN_RATIO } from '../proportions';
import type { Marks, Scene, Sketch } from '../scene';
import { markAngle, markGuideCircle, markHeight, markLength } from '../parts/marks';
import { createPolygonFigure, getSides } from '../parts/planeFigure';
import { markQuadrilateral, markVerticalHeight, type Quadrilateral } from '../parts/quadrilateral';

const SLANT_ANGLE_RANGE = { typical: 58, min: 15, max: 165 };

export const QUADRILATERAL_SKETCHES = {
  square: { mainKeys: ['a', 'd'], buildScene: buildSquare },
  rectangle: { mainKeys: ['a', 'b', 'd'], buildScene: buildRectangle },
  rhombus: { mainKeys: ['a', 'e', 'f', 'alpha'], buildScene: buildRhombus },
  parallelogram: { mainKeys: ['a', 'b', 'ha', 'alpha'], buildScene: buildParallelogram },
  kite: { mainKeys: ['a', 'b', 'e', 'f'], buildScene: buildKite },
} satisfies Record<string, Sketch>;

function buildSquare(): Scene {
  const vertices = createParallelogramVertices(1, 90);
  const r = markGuideCircle(getCentroid(vertices), 0.5, 180);
  return { ...createRectangle(vertices, { r }), equalSides: [getSides(vertices)] };
}

function buildRectangle(figure: FigureQuantities): Scene {
  const sideRatio = easeRatio(getRatio(figure, 'b', 'a'), 0.56);
  return createRectangle(createParallelogramVertices(sideRatio, 90), {});
}

function createRectangle(vertices: Quadrilateral, marks: Marks): Scene {
  const [bottomLeft, bottomRight, topRight, topLeft] = vertices;
  const center = getCentroid(vertices);
  return {
    ...createPolygonFigure(vertices, {
      a: markLength(bottomLeft, bottomRight),
      b: markLength(bottomRight, topRight),
      d: markLength(topRight, bottomLeft),
      R: markGuideCircle(center, getDistance(center, topLeft), getPolarAngle(center, topLeft)),
      ...marks,
    }),
    rightAngles: [[bottomRight, topRight, bottomLeft]],
  };
}

/** Stands on a vertex, with a horizontal diagonal e, which leaves room to label both diagonals. */
function buildRhombus(figure: FigureQuantities): Scene {
  const alpha = easeValue(getSize(figure, 'alpha'), { typical: 62, min: 20, max: 160 });
  const [halfWidth, halfHeight] = getPolarPoint(alpha / 2);
  const vertices: Quadrilateral =
    alpha <= 90
      ? createKiteVertices(halfWidth, halfWidth, halfHeight)
      : shiftVertices(createKiteVertices(halfHeight, halfHeight, halfWidth));
  const [first, second, third, fourth] = vertices;
  const inradius = markHeight(ORIGIN, third, fourth);
  return {
    ...createPolygonFigure(vertices, {
      ...markQuadrilateral(vertices),
      e: { ...markLength(first, third), labelPosition: 0.68 },
      f: {
        ...markLength(second, fourth),
        labelPosition: 0.72,
        rightAngles: [[ORIGIN, first, second]],
      },
      h: alpha <= 90 ? markHeight(fourth, second, third) : markHeight(third, first, second),
      r: markGuideCircle(ORIGIN, inradius.length, getPolarAngle(ORIGIN, inradius.line[0])),
    }),
    equalSides: [getSides(vertices)],
  };
}

function buildParallelogram(figure: FigureQuantities): Scene {
  const alpha = easeValue(getSize(figure, 'alpha'), SLANT_ANGLE_RANGE);
  const minRatio = MIN_RATIO / Math.sin(alpha * RADIANS_PER_DEGREE);
  const range = { typical: 0.62, min: minRatio, max: 1 / minRatio };
  const vertices = createParallelogramVertices(easeValue(getRatio(figure, 'b', 'a'), range), alpha);
  const [bottomLeft, bottomRight, topRight, topLeft] = vertices;
  return createPolygonFigure(vertices, {
    ...markQuadrilateral(vertices),
    b: markLength(bottomLeft, topLeft),
    ha: markVerticalHeight(vertices),
    hb:
      alpha <= 90
        ? markHeight(topLeft, bottomRight, topRight)
        : markHeight(topRight, bottomLeft, topLeft),
  });
}

/** The axis e is horizontal, with the sides a on the left. */
function buildKite(figure: FigureQuantities): Scene {
  const halfAlpha = getSize(figure, 'alpha') / 2;
  const [crossingOffset] = getPolarPoint(halfAlpha, getRatio(figure, 'a', 'e'));
  const leftLength = easeValue(crossingOffset, { typical: 0.32, min: -2, max: 3 });
  const width = easeValue(getRatio(figure, 'f', 'e'), { typical: 0.56, min: 0.2, max: 4 });
  const vertices = createKiteVertices(leftLength, 1 - leftLength, width / 2);
  const [left, bottom, right, top] = vertices;
  const [lowerLeft, lowerRight, upperRight, upperLeft] = getSides(vertices);
  return {
    ...createPolygonFigure(vertices, {
      ...markQuadrilateral(vertices),
      a: markLength(left, top),
      b: markLength(top, right),
      e: { ...markLength(left, right), labelPosition: leftLength < 0.5 ? 0.66 : 0.34 },
      f: { ...markLength(bottom, top), labelPosition: 0.3, rightAngles: [[ORIGIN, left, top]] },
      gamma: markAngle(right, top, bottom),
    }),
    equalSides: [
      [lowerLeft, upperLeft],
      [lowerRight, upperRight],
    ],
  };
}

/** The bottom side has length 1, and the left side meets it at `angle` degrees. */
function createParallelogramVertices(leftLength: number, angle: number): Quadrilateral {
  const topLeft = getPolarPoint(angle, leftLength);
  return [ORIGIN, [1, 0], addPoints(topLeft, [1, 0]), topLeft];
}

/** Counterclockwise from the left vertex. The diagonals cross at the origin. */
function createKiteVertices(
  leftLength: number,
  rightLength: number,
  halfHeight: number
): Quadrilateral {
  return [
    [-leftLength, 0],
    [0, -halfHeight],
    [rightLength, 0],
    [0, halfHeight],
  ];
}

function shiftVertices([first, second, third, fourth]: Quadrilateral): Quadrilateral {
  return [second, third, fourth, first];
}

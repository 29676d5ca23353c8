import type { RuleDeclaration } from '../../planner';
import {
  ANGLE,
  CIRCLE_RADII,
  defineAuxiliaryLength,
  defineAuxiliaryOffset,
  defineLength,
  DIAGONAL,
  HEIGHT,
  PERIMETER_AND_AREA,
  SIDE,
  type Figure,
} from '../figure';
import { SQUARE_SHAPE } from './regularShapes';

const ADJACENT_ANGLES = ['alpha + beta = 180°', 'geometry.why.adjacentAngles'] as const;
const PAIRED_SIDES_PERIMETER = ['P = 2 (a + b)', 'geometry.why.pairedSidesPerimeter'] as const;

const PERIMETER_RULES: readonly RuleDeclaration[] = [
  ['P > 2 a', 'geometry.rule.perimeterTooShort'],
  ['P > 2 b', 'geometry.rule.perimeterTooShort'],
];

function listDiagonalRules(diagonal: string): RuleDeclaration[] {
  return [
    [`${diagonal} < a + b`, 'geometry.rule.diagonalTriangle'],
    [`${diagonal} > abs(a - b)`, 'geometry.rule.diagonalTriangle'],
  ];
}

const SQUARE: Figure = {
  id: 'square',
  quantities: { a: SIDE, d: DIAGONAL, ...PERIMETER_AND_AREA, ...CIRCLE_RADII },
  mainKeys: ['a', 'area', 'perimeter', 'd'],
  relations: [
    ...SQUARE_SHAPE.listRelations('A'),
    ['P = 4 a', 'geometry.why.equalSidesPerimeter'],
    ['d = a sqrt 2', 'geometry.why.squareDiagonal'],
  ],
  modes: [{ a: 5 }, { d: 8 }, { perimeter: 28 }, { area: 36 }],
  anyExample: { R: 5 },
};

const RECTANGLE: Figure = {
  id: 'rectangle',
  quantities: {
    a: defineLength('length'),
    b: defineLength('width'),
    d: DIAGONAL,
    ...PERIMETER_AND_AREA,
    R: CIRCLE_RADII.R,
  },
  mainKeys: ['a', 'b', 'area', 'perimeter', 'd'],
  relations: [
    ['A = a b', 'geometry.why.rectangleArea'],
    PAIRED_SIDES_PERIMETER,
    ['d^2 = a^2 + b^2', 'geometry.why.rectangleDiagonal'],
    ['R = d / 2', 'geometry.why.halfDiagonal'],
  ],
  rules: [
    ['d > a', 'geometry.rule.diagonalOverSide'],
    ['d > b', 'geometry.rule.diagonalOverSide'],
    ...PERIMETER_RULES,
    ['P > 2 d', 'geometry.rule.perimeterTooShort'],
    ['16 A <= P^2', 'geometry.rule.areaOverSquare'],
    ['2 A <= d^2', 'geometry.rule.areaOverSquare'],
  ],
  symmetries: [['a', 'b']],
  modes: [
    { a: 8, b: 6 },
    { a: 12, d: 13 },
    { a: 9, area: 36 },
    { a: 7, perimeter: 20 },
    { perimeter: 34, area: 60 },
  ],
  anyExample: { d: 10, perimeter: 28 },
};

const RHOMBUS: Figure = {
  id: 'rhombus',
  quantities: {
    a: SIDE,
    e: DIAGONAL,
    f: DIAGONAL,
    alpha: ANGLE,
    beta: ANGLE,
    h: HEIGHT,
    ...PERIMETER_AND_AREA,
    r: CIRCLE_RADII.r,
  },
  mainKeys: ['a', 'area', 'perimeter', 'e', 'f'],
  relations: [
    ADJACENT_ANGLES,
    ['a^2 = (e / 2)^2 + (f / 2)^2', 'geometry.why.rhombusDiagonals'],
    ['A = e f / 2', 'geometry.why.areaByDiagonals'],
    ['A = a h', 'geometry.why.parallelogramArea'],
    ['P = 4 a', 'geometry.why.equalSidesPerimeter'],
    ['h = a sin alpha', 'geometry.why.heightBySine'],
    ['A = a^2 sin alpha', 'geometry.why.doubleTriangleArea'],
    ['tan(alpha / 2) = f / e', 'geometry.why.rhombusHalfAngle'],
    ['e = 2 a cos(alpha / 2)', 'geometry.why.rhombusHalfAngle'],
    ['f = 2 a sin(alpha / 2)', 'geometry.why.rhombusHalfAngle'],
    ['tan(beta / 2) = e / f', 'geometry.why.rhombusHalfAngle', { isFallback: true }],
    ['r = h / 2', 'geometry.why.rhombusInradius'],
    ['1 / h^2 = 1 / e^2 + 1 / f^2', 'geometry.why.inversePythagoras', { isFallback: true }],
  ],
  exactFormulas: [['e^2 = 2 a^2 + 2 a^2 cos alpha', 'geometry.why.diagonalByCosines']],
  rules: [
    ['e < 2 a', 'geometry.rule.diagonalTriangle'],
    ['f < 2 a', 'geometry.rule.diagonalTriangle'],
    ['A <= a^2', 'geometry.rule.areaOverSquare'],
    ['h <= a', 'geometry.rule.heightOverSide'],
    ['h < e', 'geometry.rule.heightOverDiagonal'],
    ['h < f', 'geometry.rule.heightOverDiagonal'],
  ],
  symmetries: [['e', 'f']],
  modes: [
    { e: 8, f: 6 },
    { a: 6, alpha: 60 },
    { a: 10, h: 5 },
    { a: 13, e: 24 },
  ],
  anyExample: { e: 16, area: 96 },
};

/** x is the signed distance along the side a that the side b spans. */
const PARALLELOGRAM: Figure = {
  id: 'parallelogram',
  quantities: {
    a: SIDE,
    b: SIDE,
    alpha: ANGLE,
    beta: ANGLE,
    ha: HEIGHT,
    hb: HEIGHT,
    e: DIAGONAL,
    f: DIAGONAL,
    ...PERIMETER_AND_AREA,
    x: defineAuxiliaryOffset('run', 'x', 'b'),
  },
  mainKeys: ['a', 'b', 'area', 'perimeter', 'alpha'],
  relations: [
    ADJACENT_ANGLES,
    ['A = a h_a', 'geometry.why.parallelogramArea'],
    ['A = b h_b', 'geometry.why.parallelogramArea'],
    ['h_a = b sin alpha', 'geometry.why.heightBySine'],
    ['h_b = a sin alpha', 'geometry.why.heightBySine'],
    ['A = a b sin alpha', 'geometry.why.doubleTriangleArea'],
    PAIRED_SIDES_PERIMETER,
    ['e^2 = a^2 + b^2 - 2 a b cos beta', 'geometry.why.diagonalByCosines'],
    ['f^2 = a^2 + b^2 - 2 a b cos alpha', 'geometry.why.diagonalByCosines'],
    ['e^2 + f^2 = 2 (a^2 + b^2)', 'geometry.why.parallelogramLaw'],
    ['b^2 = h_a^2 + x^2', 'geometry.why.parallelogramRun', { isFallback: true }],
    ['e^2 = (a + x)^2 + h_a^2', 'geometry.why.diagonalByHeight', { isFallback: true }],
    ['f^2 = (a - x)^2 + h_a^2', 'geometry.why.diagonalByHeight', { isFallback: true }],
    ['e^2 = (a - b)^2 + 4 a b sin(beta / 2)^2', 'geometry.why.halfAngleLaw', { isFallback: true }],
    ['f^2 = (a - b)^2 + 4 a b sin(alpha / 2)^2', 'geometry.why.halfAngleLaw', { isFallback: true }],
    ['x = b cos alpha', 'geometry.why.cosine', { isFallback: true }],
  ],
  exactFormulas: [
    ['h_a = b sin beta', 'geometry.why.heightBySine'],
    ['e^2 = a^2 + b^2 + 2 a b cos alpha', 'geometry.why.diagonalByCosines'],
  ],
  rules: [
    ['h_a <= b', 'geometry.rule.heightOverSide'],
    ['h_b <= a', 'geometry.rule.heightOverSide'],
    ...listDiagonalRules('e'),
    ...listDiagonalRules('f'),
    ...PERIMETER_RULES,
  ],
  symmetries: [
    ['a', 'b'],
    ['beta', 'alpha'],
  ],
  modes: [
    { a: 8, b: 5, alpha: 60 },
    { a: 9, b: 6, ha: 3 },
    { a: 5, b: 3, e: 7 },
    { a: 12, ha: 5 },
  ],
  anyExample: { a: 10, alpha: 30, area: 20 },
};

/** The diagonal f cuts the axis e into x, at the sides a, and y, at the sides b. */
const KITE: Figure = {
  id: 'kite',
  quantities: {
    a: SIDE,
    b: SIDE,
    e: defineLength('axisDiagonal'),
    f: defineLength('crossDiagonal'),
    alpha: ANGLE,
    beta: ANGLE,
    gamma: ANGLE,
    ...PERIMETER_AND_AREA,
    x: defineAuxiliaryLength('axisPart', 'x', 'a'),
    y: defineAuxiliaryLength('axisPart', 'y', 'b'),
  },
  mainKeys: ['a', 'b', 'area', 'perimeter', 'e', 'f'],
  relations: [
    ['alpha + 2 beta + gamma = 360°', 'geometry.why.quadrilateralAngleSum'],
    ['e = x + y', 'geometry.why.kiteAxis'],
    ['a^2 = x^2 + (f / 2)^2', 'geometry.why.kiteTriangle'],
    ['b^2 = y^2 + (f / 2)^2', 'geometry.why.kiteTriangle'],
    ['A = e f / 2', 'geometry.why.areaByDiagonals'],
    ['A = a b sin beta', 'geometry.why.doubleTriangleArea'],
    [
      'b^2 = a^2 + e^2 - 2 e x',
      'geometry.why.equalHeights',
      { origin: 'a^2 - x^2 = b^2 - (e - x)^2' },
    ],
    PAIRED_SIDES_PERIMETER,
    ['sin(alpha / 2) = f / (2 a)', 'geometry.why.kiteHalfAngle'],
    ['sin(gamma / 2) = f / (2 b)', 'geometry.why.kiteHalfAngle'],
    ['e^2 = a^2 + b^2 - 2 a b cos beta', 'geometry.why.diagonalByCosines'],
    ['e / sin beta = a / sin(gamma / 2)', 'geometry.why.lawOfSines', { isFallback: true }],
  ],
  rules: [
    ...listDiagonalRules('e'),
    ['f < 2 a', 'geometry.rule.diagonalTriangle'],
    ['f < 2 b', 'geometry.rule.diagonalTriangle'],
    ['e^2 > abs(a^2 - b^2)', 'geometry.rule.concaveKite'],
    ...PERIMETER_RULES,
  ],
  symmetries: [
    ['a', 'b'],
    ['gamma', 'alpha'],
  ],
  modes: [
    { a: 13, b: 20, e: 21 },
    { a: 10, b: 17, f: 16 },
    { a: 3, b: 4, beta: 90 },
    { e: 12, f: 7 },
  ],
  anyExample: { a: 5, e: 9, area: 36 },
};

export const QUADRILATERALS = [SQUARE, RECTANGLE, RHOMBUS, PARALLELOGRAM, KITE];

import type { RelationDeclaration } from '../../planner';
import {
  defineLength,
  HEIGHT,
  SOLID_MEASURES,
  SPHERE_RADII,
  SURFACE_AND_VOLUME,
  SURFACE_RULES,
  type Figure,
} from '../figure';
import {
  createRegularShape,
  EQUILATERAL_TRIANGLE_SHAPE,
  HEXAGON_SHAPE,
  SQUARE_SHAPE,
  type RegularShape,
} from './regularShapes';
import { HERON_FORMULA, SEMIPERIMETER, TRIANGLE_INEQUALITIES } from './triangleRelations';

const BASE_EDGE = defineLength('baseEdge');
const DIAGONALS = {
  baseDiagonal: defineLength('baseDiagonal'),
  diagonal: defineLength('diagonal'),
};
const SQUARE_DIAGONAL = ['d = a sqrt 2', 'geometry.why.squareDiagonal'] as const;
const SPACE_DIAGONAL = ['D^2 = d^2 + h^2', 'geometry.why.spaceDiagonal'] as const;

const BOX_RULES: Figure['rules'] = [
  ['D > d', 'geometry.rule.spaceDiagonal'],
  ['D > h', 'geometry.rule.spaceDiagonal'],
  ...SURFACE_RULES,
];

function listPrismRelations(basePerimeter: string): RelationDeclaration[] {
  return [
    ['V = B h', 'geometry.why.prismVolume'],
    [`L = ${basePerimeter} h`, 'geometry.why.prismLateral'],
    ['S = 2 B + L', 'geometry.why.surfaceWithTwoBases'],
  ];
}

/** `volume` is that of the examples, whose base edge is 4 and whose height is 6. */
function defineRegularPrism(
  id: Figure['id'],
  shape: RegularShape,
  volume: number | string
): Figure {
  const [baseArea] = shape.listRelations('B');
  return {
    id,
    quantities: { a: BASE_EDGE, h: HEIGHT, ...SOLID_MEASURES },
    mainKeys: ['a', 'h', 'volume', 'surface', 'diagonal'],
    relations: [baseArea, ...listPrismRelations(`${shape.sideCount} a`)],
    rules: SURFACE_RULES,
    modes: [
      { a: 4, h: 6 },
      { a: 4, volume },
      { h: 6, volume },
    ],
    anyExample: { h: 10, lateral: 120 },
  };
}

const CUBE: Figure = {
  id: 'cube',
  quantities: { a: defineLength('edge'), ...DIAGONALS, ...SURFACE_AND_VOLUME, ...SPHERE_RADII },
  mainKeys: ['a', 'volume', 'surface', 'diagonal'],
  relations: [
    ['V = a^3', 'geometry.why.boxVolume'],
    ['S = 6 a^2', 'geometry.why.cubeSurface'],
    SQUARE_DIAGONAL,
    ['D = a sqrt 3', 'geometry.why.spaceDiagonal'],
    ['r = a / 2', 'geometry.why.cubeInsphere'],
    ['R = D / 2', 'geometry.why.halfDiagonal'],
  ],
  modes: [{ a: 4 }, { diagonal: 6 }, { surface: 150 }, { volume: 27 }],
  anyExample: { baseDiagonal: 8 },
};

const PLAIN_SQUARE_PRISM = defineRegularPrism('square-prism', SQUARE_SHAPE, 96);

const SQUARE_PRISM: Figure = {
  ...PLAIN_SQUARE_PRISM,
  quantities: { a: BASE_EDGE, h: HEIGHT, ...DIAGONALS, ...SOLID_MEASURES },
  relations: [...PLAIN_SQUARE_PRISM.relations, SQUARE_DIAGONAL, SPACE_DIAGONAL],
  rules: BOX_RULES,
  modes: [{ a: 4, h: 7 }, { a: 6, diagonal: 11 }, ...PLAIN_SQUARE_PRISM.modes.slice(1)],
};

const CUBOID: Figure = {
  id: 'cuboid',
  quantities: {
    a: defineLength('length'),
    b: defineLength('width'),
    h: HEIGHT,
    ...DIAGONALS,
    ...SOLID_MEASURES,
  },
  mainKeys: ['a', 'b', 'h', 'volume', 'surface', 'diagonal'],
  relations: [
    ['V = a b h', 'geometry.why.boxVolume'],
    ['S = 2 (a b + a h + b h)', 'geometry.why.cuboidSurface'],
    ['D^2 = a^2 + b^2 + h^2', 'geometry.why.cuboidDiagonal'],
    ['B = a b', 'geometry.why.rectangleArea'],
    ...listPrismRelations('2 (a + b)'),
    ['d^2 = a^2 + b^2', 'geometry.why.rectangleDiagonal'],
    SPACE_DIAGONAL,
    ['L = 2 h sqrt(d^2 + 2 B)', 'geometry.why.cuboidEdgeSum', { isFallback: true }],
  ],
  rules: [
    ['D^2 > a^2 + b^2', 'geometry.rule.spaceDiagonal'],
    ['d > a', 'geometry.rule.diagonalOverSide'],
    ['d > b', 'geometry.rule.diagonalOverSide'],
    ...BOX_RULES,
  ],
  symmetries: [['a', 'b', 'h']],
  modes: [
    { a: 12, b: 4, h: 3 },
    { a: 6, b: 3, diagonal: 7 },
    { a: 5, b: 4, volume: 60 },
    { a: 8, b: 4, surface: 88 },
  ],
  anyExample: { a: 6, h: 5, volume: 120 },
};

const TRIANGULAR_PRISM: Figure = {
  id: 'triangular-prism',
  quantities: {
    a: BASE_EDGE,
    b: BASE_EDGE,
    c: BASE_EDGE,
    h: HEIGHT,
    ...SOLID_MEASURES,
    s: SEMIPERIMETER,
  },
  mainKeys: ['a', 'b', 'c', 'h', 'volume', 'surface'],
  relations: [
    ['s = (a + b + c) / 2', 'geometry.why.semiperimeter'],
    [`B = ${HERON_FORMULA}`, 'geometry.why.heron'],
    ...listPrismRelations('(a + b + c)'),
  ],
  rules: [
    ...TRIANGLE_INEQUALITIES,
    ['B <= (L / (3 h))^2 sqrt 3 / 4', 'geometry.rule.areaOverEquilateral'],
    ...SURFACE_RULES,
  ],
  symmetries: [['a', 'b', 'c'], ['h']],
  modes: [
    { a: 5, b: 4, c: 3, h: 10 },
    { a: 13, b: 14, c: 15, volume: 420 },
    { base: 12, h: 7 },
  ],
  anyExample: { a: 5, b: 5, h: 10, lateral: 160 },
};

export const PRISMS = [
  CUBE,
  SQUARE_PRISM,
  CUBOID,
  TRIANGULAR_PRISM,
  defineRegularPrism('regular-triangular-prism', EQUILATERAL_TRIANGLE_SHAPE, '24√3'),
  defineRegularPrism('hexagonal-prism', HEXAGON_SHAPE, '144√3'),
  defineRegularPrism('pentagonal-prism', createRegularShape(5), 165),
];

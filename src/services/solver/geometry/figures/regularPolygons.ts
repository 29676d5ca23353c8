import type { RelationDeclaration } from '../../planner';
import {
  CIRCLE_RADII,
  defineAngle,
  defineLength,
  PERIMETER_AND_AREA,
  SIDE,
  type Figure,
} from '../figure';
import { createRegularShape, HEXAGON_SHAPE, type RegularShape } from './regularShapes';

const POLYGON_QUANTITIES = {
  a: SIDE,
  ...PERIMETER_AND_AREA,
  r: defineLength('apothem'),
  R: CIRCLE_RADII.R,
  d: defineLength('longestDiagonal'),
  alpha: { ...defineAngle('interiorAngle', 180), isResultOnly: true },
};

const EVEN_DIAGONAL = ['d = 2 R', 'geometry.why.evenDiagonal'] as const;

/** `specificRelations` come before the general ones, because they keep exact forms. */
function definePolygon(
  id: Figure['id'],
  { sideCount, listRelations }: RegularShape,
  specificRelations: readonly RelationDeclaration[]
): Figure {
  return {
    id,
    quantities: POLYGON_QUANTITIES,
    mainKeys: ['n', 'a', 'area', 'perimeter'],
    relations: [
      [`P = ${sideCount} a`, 'geometry.why.equalSidesPerimeter'],
      ...specificRelations,
      ...listRelations('A'),
      [`alpha = (${sideCount} - 2) 180° / ${sideCount}`, 'geometry.why.interiorAngle'],
      [`r = R cos(180° / ${sideCount})`, 'geometry.why.polygonRadii', { isFallback: true }],
      ['A = P r / 2', 'geometry.why.polygonArea', { isFallback: true }],
    ],
    modes: [{ a: 4 }, { R: 6 }, { r: 3 }, { perimeter: 120 }, { area: 100 }],
    anyExample: { d: 10 },
  };
}

const EVEN_COUNT = '(-1)^n = 1';
const ODD_COUNT = '(-1)^n = -1';
const FOR_UNKNOWN_COUNT = { canDecideCondition: true, isFallback: true };

const ANY_POLYGON = definePolygon('regular-polygon', createRegularShape('n'), [
  ['d = a', 'geometry.why.triangleDiagonal', { condition: 'n = 3' }],
  [...EVEN_DIAGONAL, { condition: EVEN_COUNT }],
  ['d = 2 R cos(90° / n)', 'geometry.why.oddDiagonal', { condition: ODD_COUNT, isFallback: true }],
]);

const REGULAR_POLYGON: Figure = {
  ...ANY_POLYGON,
  relations: [
    ...ANY_POLYGON.relations,
    [
      'a = d sin(180° / n)',
      'geometry.why.evenDiagonal',
      { ...FOR_UNKNOWN_COUNT, condition: EVEN_COUNT },
    ],
    [
      'a = 2 d sin(90° / n)',
      'geometry.why.oddDiagonal',
      { ...FOR_UNKNOWN_COUNT, condition: ODD_COUNT },
    ],
  ],
  quantities: {
    n: {
      labelKey: 'quantity.sideCount',
      domain: 'count',
      dimension: 0,
    },
    ...POLYGON_QUANTITIES,
  },
  rules: [['n >= 3', 'geometry.rule.sideCount']],
  modes: [
    { n: 9, a: 4 },
    { n: 10, R: 6 },
    { n: 7, r: 5 },
  ],
  anyExample: { a: 5, perimeter: 45 },
};

export const REGULAR_POLYGONS = [
  definePolygon('pentagon', createRegularShape(5), [
    ['d = a (1 + sqrt 5) / 2', 'geometry.why.pentagonDiagonal'],
  ]),
  definePolygon('hexagon', HEXAGON_SHAPE, [EVEN_DIAGONAL]),
  definePolygon('octagon', createRegularShape(8), [
    ['A = 2 (1 + sqrt 2) a^2', 'geometry.why.polygonArea'],
    EVEN_DIAGONAL,
  ]),
  definePolygon('dodecagon', createRegularShape(12), [
    ['A = 3 (2 + sqrt 3) a^2', 'geometry.why.polygonArea'],
    EVEN_DIAGONAL,
  ]),
  REGULAR_POLYGON,
];

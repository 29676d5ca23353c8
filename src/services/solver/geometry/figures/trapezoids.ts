import type { RelationDeclaration, RuleDeclaration } from '../../planner';
import {
  ANGLE,
  defineAuxiliaryOffset,
  defineLength,
  DIAGONAL,
  HEIGHT,
  PERIMETER_AND_AREA,
  type Figure,
} from '../figure';

const BASE = defineLength('base');
const LEG = defineLength('slantedSide');
const MIDLINE = defineLength('midline');
const MAIN_KEYS = ['a', 'b', 'c', 'area', 'perimeter', 'h'];
const COMMON_QUANTITIES = { a: BASE, b: BASE, c: LEG, h: HEIGHT, m: MIDLINE, alpha: ANGLE };

const AREA_RELATIONS: readonly RelationDeclaration[] = [
  ['A = (a + b) h / 2', 'geometry.why.trapezoidArea'],
  ['m = (a + b) / 2', 'geometry.why.midline'],
  ['A = m h', 'geometry.why.trapezoidArea'],
];

/** For the trapezoids that are a rectangle if their bases are equal. */
const SLANTED_LEG_RULES: readonly RuleDeclaration[] = [
  [
    'a != b',
    'geometry.rule.basesOfRectangle',
    {
      redirect: {
        solverId: 'rectangle',
        keys: { b: 'a', a: 'a', c: 'b', h: 'b', perimeter: 'perimeter', area: 'area' },
      },
    },
  ],
  ['alpha != 90°', 'geometry.rule.rightAngleOfRectangle'],
  ['(a - b) cos alpha > 0', 'geometry.rule.baseAngleKind'],
  ['h < c', 'geometry.rule.heightOverSlantedSide'],
];

/** x and y are the signed distances along the base a that the legs c and d span. */
const TRAPEZOID: Figure = {
  id: 'trapezoid',
  quantities: {
    a: BASE,
    b: BASE,
    c: LEG,
    d: LEG,
    h: HEIGHT,
    m: MIDLINE,
    alpha: ANGLE,
    beta: ANGLE,
    e: { ...DIAGONAL, isResultOnly: true },
    f: { ...DIAGONAL, isResultOnly: true },
    ...PERIMETER_AND_AREA,
    x: defineAuxiliaryOffset('run', 'x', 'c'),
    y: defineAuxiliaryOffset('run', 'y', 'd'),
  },
  mainKeys: ['a', 'b', 'c', 'd', 'area', 'perimeter', 'h'],
  relations: [
    ['a = b + x + y', 'geometry.why.trapezoidBase'],
    [
      'd^2 = c^2 + (a - b)^2 - 2 (a - b) x',
      'geometry.why.equalHeights',
      { origin: 'c^2 - x^2 = d^2 - (a - b - x)^2' },
    ],
    ['c^2 = h^2 + x^2', 'geometry.why.trapezoidLeg'],
    ['d^2 = h^2 + y^2', 'geometry.why.trapezoidLeg'],
    ...AREA_RELATIONS,
    ['P = a + b + c + d', 'geometry.why.perimeter'],
    ['cos alpha = x / c', 'geometry.why.trapezoidLeg'],
    ['cos beta = y / d', 'geometry.why.trapezoidLeg'],
    ['h = c sin alpha', 'geometry.why.heightBySine'],
    ['h = d sin beta', 'geometry.why.heightBySine'],
    ['e^2 = (a - y)^2 + h^2', 'geometry.why.diagonalByHeight'],
    ['f^2 = (a - x)^2 + h^2', 'geometry.why.diagonalByHeight'],
    ['e^2 = (b + x)^2 + h^2', 'geometry.why.diagonalByHeight', { isFallback: true }],
    ['f^2 = (b + y)^2 + h^2', 'geometry.why.diagonalByHeight', { isFallback: true }],
    ['P = 2 m + c + d', 'geometry.why.perimeterByMidline', { isFallback: true }],
  ],
  rules: [
    [
      'a != b',
      'geometry.rule.basesOfParallelogram',
      {
        redirect: {
          solverId: 'parallelogram',
          keys: {
            b: 'a',
            a: 'a',
            d: 'b',
            c: 'b',
            h: 'ha',
            alpha: 'alpha',
            beta: 'beta',
            perimeter: 'perimeter',
            area: 'area',
          },
        },
      },
    ],
    ['abs(a - b) < c + d', 'geometry.rule.legsTooShort'],
    ['abs(a - b) > abs(c - d)', 'geometry.rule.legsTooUnequal'],
    ['h <= c', 'geometry.rule.heightOverSide'],
    ['h <= d', 'geometry.rule.heightOverSide'],
    ...['a', 'b', 'c', 'd', '(m + h)'].map((length): RuleDeclaration => [
      `P > 2 ${length}`,
      'geometry.rule.perimeterTooShort',
    ]),
  ],
  symmetries: [
    ['a', 'b'],
    ['c', 'd'],
  ],
  modes: [
    { a: 20, b: 6, c: 13, d: 15 },
    { a: 12, b: 5, h: 4, alpha: 45 },
    { a: 10, b: 6, h: 4 },
  ],
  anyExample: { a: 14, h: 3, alpha: 45, beta: 30 },
};

const RIGHT_TRAPEZOID: Figure = {
  id: 'right-trapezoid',
  quantities: { ...COMMON_QUANTITIES, e: DIAGONAL, f: DIAGONAL, ...PERIMETER_AND_AREA },
  mainKeys: MAIN_KEYS,
  relations: [
    ['c^2 = h^2 + (a - b)^2', 'geometry.why.rightTrapezoidLeg'],
    ...AREA_RELATIONS,
    ['P = a + b + c + h', 'geometry.why.perimeter'],
    ['cos alpha = (a - b) / c', 'geometry.why.rightTrapezoidLeg'],
    ['tan alpha = h / (a - b)', 'geometry.why.rightTrapezoidLeg'],
    ['h = c sin alpha', 'geometry.why.heightBySine'],
    ['e^2 = a^2 + h^2', 'geometry.why.diagonalByHeight'],
    ['f^2 = b^2 + h^2', 'geometry.why.diagonalByHeight'],
    ['P = 2 m + c + h', 'geometry.why.perimeterByMidline', { isFallback: true }],
  ],
  rules: [
    ...SLANTED_LEG_RULES,
    ['abs(a - b) < c', 'geometry.rule.legsTooShort'],
    ['h < e', 'geometry.rule.heightOverDiagonal'],
    ['h < f', 'geometry.rule.heightOverDiagonal'],
  ],
  symmetries: [['a', 'b'], ['h']],
  modes: [
    { a: 9, b: 6, h: 4 },
    { a: 12, b: 7, c: 13 },
    { a: 10, b: 6, alpha: 60 },
  ],
  anyExample: { a: 11, h: 8, area: 64 },
};

const ISOSCELES_TRAPEZOID: Figure = {
  id: 'isosceles-trapezoid',
  quantities: { ...COMMON_QUANTITIES, d: DIAGONAL, ...PERIMETER_AND_AREA },
  mainKeys: MAIN_KEYS,
  relations: [
    ['c^2 = h^2 + ((a - b) / 2)^2', 'geometry.why.isoscelesTrapezoidLeg'],
    ...AREA_RELATIONS,
    ['P = a + b + 2 c', 'geometry.why.perimeter'],
    ['cos alpha = (a - b) / (2 c)', 'geometry.why.isoscelesTrapezoidLeg'],
    ['tan alpha = 2 h / (a - b)', 'geometry.why.isoscelesTrapezoidLeg'],
    ['h = c sin alpha', 'geometry.why.heightBySine'],
    ['d^2 = m^2 + h^2', 'geometry.why.isoscelesTrapezoidDiagonal'],
    ['P = 2 (m + c)', 'geometry.why.perimeterByMidline', { isFallback: true }],
  ],
  rules: [
    ...SLANTED_LEG_RULES,
    ['abs(a - b) < 2 c', 'geometry.rule.legsTooShort'],
    ['h < d', 'geometry.rule.heightOverDiagonal'],
  ],
  symmetries: [['a', 'b'], ['h']],
  modes: [
    { a: 12, b: 6, h: 4 },
    { a: 21, b: 11, c: 13 },
    { a: 10, b: 4, alpha: 60 },
  ],
  anyExample: { a: 14, b: 8, perimeter: 32 },
};

export const TRAPEZOIDS = [TRAPEZOID, RIGHT_TRAPEZOID, ISOSCELES_TRAPEZOID];

import {
  ANGLE,
  CIRCLE_RADII,
  defineAngle,
  defineLength,
  HEIGHT,
  PERIMETER_AND_AREA,
  SIDE,
  type Figure,
} from '../figure';
import { EQUILATERAL_TRIANGLE_SHAPE } from './regularShapes';
import {
  ANGLE_RELATIONS,
  EXACT_TRIANGLE_FORMULAS,
  HALF_ANGLE_LAW,
  HERON_FORMULA,
  HYPOTENUSE_RULES,
  LAW_OF_COSINES,
  LAW_OF_SINES,
  mapRotations,
  PYTHAGOREAN_THEOREM,
  SEMIPERIMETER,
  TRIANGLE_RULES,
} from './triangleRelations';

export const SIDES_AND_ANGLES = {
  a: SIDE,
  b: SIDE,
  c: SIDE,
  alpha: ANGLE,
  beta: ANGLE,
  gamma: ANGLE,
};

export const RIGHT_TRIANGLE_SIDES = {
  a: defineLength('leg'),
  b: defineLength('leg'),
  c: defineLength('hypotenuse'),
};

const TRIANGLE_MEASURES = { ...PERIMETER_AND_AREA, ...CIRCLE_RADII };

const TRIANGLE: Figure = {
  id: 'triangle',
  quantities: {
    ...SIDES_AND_ANGLES,
    ha: HEIGHT,
    hb: HEIGHT,
    hc: HEIGHT,
    ...TRIANGLE_MEASURES,
    s: SEMIPERIMETER,
  },
  mainKeys: ['a', 'b', 'c', 'alpha', 'beta', 'gamma', 'area', 'perimeter'],
  relations: [
    ...ANGLE_RELATIONS,
    ...LAW_OF_SINES,
    ...LAW_OF_COSINES,
    ['P = a + b + c', 'geometry.why.perimeter'],
    ['s = P / 2', 'geometry.why.semiperimeter'],
    [`A = ${HERON_FORMULA}`, 'geometry.why.heron'],
    ...mapRotations(({ b, c, alpha }) => [
      `A = 1 / 2 ${b} ${c} sin ${alpha}`,
      'geometry.why.triangleAreaBySine',
    ]),
    ...mapRotations(({ a }) => [`A = ${a} h_${a} / 2`, 'geometry.why.triangleArea']),
    ...mapRotations(({ a, b, gamma }) => [
      `h_${a} = ${b} sin ${gamma}`,
      'geometry.why.heightBySine',
    ]),
    ...mapRotations(({ a, c, beta }) => [`h_${a} = ${c} sin ${beta}`, 'geometry.why.heightBySine']),
    ['A = r s', 'geometry.why.triangleInradius'],
    ['R = a b c / (4 A)', 'geometry.why.triangleCircumradius'],
    ...mapRotations(({ a, alpha }) => [`${a} / sin ${alpha} = 2 R`, 'geometry.why.circumdiameter']),
    ...mapRotations(({ a, alpha }) => [
      `r = (s - ${a}) tan(${alpha} / 2)`,
      'geometry.why.incenter',
      { isFallback: true },
    ]),
    ...HALF_ANGLE_LAW,
  ],
  exactFormulas: EXACT_TRIANGLE_FORMULAS,
  rules: [
    ...TRIANGLE_RULES,
    ...mapRotations(({ a }) => [`P > 2 ${a}`, 'geometry.rule.perimeterTooShort']),
    ...mapRotations(({ b, c }) => [`P > ${b} + ${c}`, 'geometry.rule.perimeterTooShort']),
    ...mapRotations(({ a, b }) => [`h_${a} <= ${b}`, 'geometry.rule.heightOverSide']),
    ...mapRotations(({ a, c }) => [`h_${a} <= ${c}`, 'geometry.rule.heightOverSide']),
    ...mapRotations(({ a }) => [`${a} <= 2 R`, 'geometry.rule.sideOverDiameter']),
    ['A <= (P / 3)^2 sqrt 3 / 4', 'geometry.rule.areaOverEquilateral'],
    ['R >= 2 r', 'geometry.rule.inradiusTooLarge'],
  ],
  symmetries: [
    ['a', 'b', 'c'],
    ['alpha', 'beta', 'gamma'],
  ],
  modes: [
    { a: 13, b: 14, c: 15 },
    { a: 8, b: 5, gamma: 60 },
    { a: 6, beta: 45, gamma: 105 },
    { a: 8, alpha: 45, beta: 60 },
    { a: 6, b: 8, alpha: 30 },
    { a: 10, ha: 6 },
  ],
  anyExample: { b: 8, c: 3, alpha: 60 },
};

const EQUILATERAL_TRIANGLE: Figure = {
  id: 'equilateral-triangle',
  quantities: { a: SIDE, h: HEIGHT, ...TRIANGLE_MEASURES },
  mainKeys: ['a', 'area', 'perimeter', 'h'],
  relations: [
    ['h = a sqrt 3 / 2', 'geometry.why.equilateralHeight'],
    ['P = 3 a', 'geometry.why.equalSidesPerimeter'],
    ...EQUILATERAL_TRIANGLE_SHAPE.listRelations('A'),
  ],
  modes: [{ a: 6 }, { h: 6 }, { perimeter: 12 }, { area: '9√3' }, { r: 2 }, { R: 6 }],
  anyExample: { area: '16√3' },
};

const RIGHT_TRIANGLE_MEASURES: Figure['relations'] = [
  ['A = a b / 2', 'geometry.why.rightTriangleArea'],
  ['P = a + b + c', 'geometry.why.perimeter'],
  ['A = c h / 2', 'geometry.why.triangleArea'],
  ['r = (a + b - c) / 2', 'geometry.why.rightTriangleInradius'],
  ['R = c / 2', 'geometry.why.rightTriangleCircumradius'],
];

const RIGHT_TRIANGLE: Figure = {
  id: 'right-triangle',
  quantities: {
    ...RIGHT_TRIANGLE_SIDES,
    alpha: defineAngle('angle', 90),
    beta: defineAngle('angle', 90),
    h: HEIGHT,
    ...TRIANGLE_MEASURES,
  },
  mainKeys: ['a', 'b', 'c', 'alpha', 'beta', 'area', 'perimeter'],
  relations: [
    ['alpha + beta = 90°', 'geometry.why.acuteAngles'],
    PYTHAGOREAN_THEOREM,
    ['tan alpha = a / b', 'geometry.why.tangent'],
    ['sin alpha = a / c', 'geometry.why.sine'],
    ['cos alpha = b / c', 'geometry.why.cosine'],
    ['tan beta = b / a', 'geometry.why.tangent'],
    ['sin beta = b / c', 'geometry.why.sine'],
    ['cos beta = a / c', 'geometry.why.cosine'],
    ...RIGHT_TRIANGLE_MEASURES,
    ['A = P r / 2', 'geometry.why.triangleInradius', { isFallback: true }],
    ['r = P / 2 - c', 'geometry.why.rightTriangleInradius', { isFallback: true }],
    ['1 / h^2 = 1 / a^2 + 1 / b^2', 'geometry.why.inversePythagoras', { isFallback: true }],
    ['h = b sin alpha', 'geometry.why.heightBySine', { isFallback: true }],
  ],
  rules: [
    ...HYPOTENUSE_RULES,
    ['h < a', 'geometry.rule.heightOverLeg'],
    ['h < b', 'geometry.rule.heightOverLeg'],
    ['2 h <= c', 'geometry.rule.heightOverHypotenuse'],
    ...mapRotations(({ a }) => [`P > 2 ${a}`, 'geometry.rule.perimeterTooShort']),
  ],
  symmetries: [['a', 'b']],
  modes: [
    { a: 3, b: 4 },
    { a: 5, c: 13 },
    { a: 6, alpha: 30 },
    { a: 4, beta: 60 },
    { c: 10, alpha: 35 },
    { a: 8, area: 60 },
  ],
  anyExample: { a: 5, perimeter: 30 },
};

const ISOSCELES_TRIANGLE: Figure = {
  id: 'isosceles-triangle',
  quantities: {
    a: defineLength('base'),
    b: defineLength('slantedSide'),
    alpha: defineAngle('baseAngle', 90),
    beta: defineAngle('apexAngle', 180),
    h: HEIGHT,
    ...TRIANGLE_MEASURES,
  },
  mainKeys: ['a', 'b', 'h', 'area', 'perimeter'],
  relations: [
    ['2 alpha + beta = 180°', 'geometry.why.angleSum'],
    ['b^2 = h^2 + (a / 2)^2', 'geometry.why.isoscelesHeight'],
    ['A = a h / 2', 'geometry.why.triangleArea'],
    ['P = a + 2 b', 'geometry.why.perimeter'],
    ['cos alpha = a / (2 b)', 'geometry.why.isoscelesHeight'],
    ['tan alpha = 2 h / a', 'geometry.why.isoscelesHeight'],
    ['sin alpha = h / b', 'geometry.why.heightBySine'],
    ['sin(beta / 2) = a / (2 b)', 'geometry.why.isoscelesHeight', { isFallback: true }],
    ['A = P r / 2', 'geometry.why.triangleInradius'],
    ['R = b^2 / (2 h)', 'geometry.why.isoscelesCircumradius'],
    ['a^2 (h - 2 r) = 4 r^2 h', 'geometry.why.isoscelesInradius', { isFallback: true }],
  ],
  exactFormulas: [
    ['A = 1 / 2 b^2 sin beta', 'geometry.why.triangleAreaBySine'],
    ['R = a / (2 sin beta)', 'geometry.why.circumdiameter'],
  ],
  rules: [
    ['2 b > a', 'geometry.rule.triangleInequality'],
    ['h < b', 'geometry.rule.heightOverSlantedSide'],
    ['P > 2 a', 'geometry.rule.perimeterTooShort'],
    ['P > 2 b', 'geometry.rule.perimeterTooShort'],
    ['a <= 2 R', 'geometry.rule.sideOverDiameter'],
    ['R >= 2 r', 'geometry.rule.inradiusTooLarge'],
  ],
  modes: [
    { a: 6, b: 5 },
    { a: 10, h: 12 },
    { b: 17, h: 15 },
    { a: 12, alpha: 30 },
    { b: 8, beta: 40 },
  ],
  anyExample: { a: 16, perimeter: 36 },
};

const TRIANGLE_30_60_90: Figure = {
  id: 'triangle-30-60-90',
  quantities: {
    ...RIGHT_TRIANGLE_SIDES,
    a: defineLength('shortLeg'),
    b: defineLength('longLeg'),
    h: HEIGHT,
    ...TRIANGLE_MEASURES,
  },
  mainKeys: ['a', 'b', 'c', 'area', 'perimeter'],
  relations: [
    ['c = 2 a', 'geometry.why.halfEquilateralHypotenuse'],
    ['b = a sqrt 3', 'geometry.why.halfEquilateralLeg'],
    ...RIGHT_TRIANGLE_MEASURES,
  ],
  modes: [{ a: 4 }, { b: 6 }, { c: 10 }, { area: '18√3' }],
  anyExample: { h: 3 },
};

export const TRIANGLES = [
  TRIANGLE,
  EQUILATERAL_TRIANGLE,
  RIGHT_TRIANGLE,
  ISOSCELES_TRIANGLE,
  TRIANGLE_30_60_90,
];

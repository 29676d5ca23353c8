import {
  evaluateExpr,
  formula,
  multiplyValues,
  removeExactForm,
  type Bindings,
  type Value,
} from '@/services/math';
import type { QuantityDeclaration, RuleDeclaration } from '../../planner';
import { sumEllipseSeries } from '../ellipseSeries';
import {
  AREA,
  CENTRAL_ANGLE,
  defineArea,
  defineLength,
  DIAMETER,
  PERIMETER_AND_AREA,
  RADIUS,
  type Figure,
} from '../figure';

export const DIAMETER_RELATION = ['d = 2 r', 'geometry.why.diameter'] as const;

const CIRCLE: Figure = {
  id: 'circle',
  quantities: { r: RADIUS, d: DIAMETER, perimeter: defineLength('circumference'), area: AREA },
  mainKeys: ['r', 'area', 'perimeter', 'd'],
  relations: [
    DIAMETER_RELATION,
    ['A = pi r^2', 'geometry.why.circleArea'],
    ['P = 2 pi r', 'geometry.why.circumference'],
  ],
  modes: [{ r: 5 }, { d: 14 }, { perimeter: '12π' }, { area: '49π' }],
  anyExample: { perimeter: 20 },
};

const SEGMENT_AREA = ['A_s = A - 1 / 2 r^2 sin alpha', 'geometry.why.segmentArea'] as const;

/** The series of A·(1 − sin θ/θ) for θ = 2A/r² below 0.25, where the subtraction cancels. */
function computeNarrowSegmentArea(values: Bindings): Value {
  const theta = removeExactForm(evaluateExpr(formula`2 A / r^2`, values));
  const series = formula`A t / 6 * (1 - t / 20 * (1 - t / 42 * (1 - t / 72 * (1 - t / 110 * (1 - t / 156)))))`;
  return evaluateExpr(series, { ...values, t: multiplyValues(theta, theta) });
}

const CIRCLE_SECTOR: Figure = {
  id: 'circle-sector',
  quantities: {
    r: RADIUS,
    alpha: CENTRAL_ANGLE,
    arc: defineLength('arc'),
    chord: defineLength('chord'),
    ...PERIMETER_AND_AREA,
    segmentArea: { ...defineArea('segmentArea'), isResultOnly: true, canVanish: true },
  },
  mainKeys: ['r', 'alpha', 'area', 'arc', 'perimeter'],
  relations: [
    ['l = alpha / 360° * 2 pi r', 'geometry.why.arc'],
    ['A = alpha / 360° * pi r^2', 'geometry.why.sectorArea'],
    ['A = l r / 2', 'geometry.why.sectorAreaByArc'],
    ['P = 2 r + l', 'geometry.why.sectorPerimeter'],
    ['c = 2 r sin(alpha / 2)', 'geometry.why.chord'],
    // With π taken as 3.14, the error of a narrow sector's area is as large as its segment.
    [...SEGMENT_AREA, { condition: '4 l >= r' }],
    [...SEGMENT_AREA, { condition: '4 l < r', compute: computeNarrowSegmentArea }],
  ],
  rules: [
    ['l < 2 pi r', 'geometry.rule.arcOverCircle'],
    ['A < pi r^2', 'geometry.rule.partOverWhole'],
    ['c <= 2 r', 'geometry.rule.chordOverDiameter'],
    ['c < l', 'geometry.rule.chordOverArc', { isForGivensOnly: true }],
    ['P > 2 r', 'geometry.rule.perimeterTooShort'],
    ['P > l', 'geometry.rule.perimeterTooShort'],
  ],
  modes: [
    { r: 6, alpha: 60 },
    { r: 9, arc: '6π' },
    { r: 4, area: '2π' },
  ],
  anyExample: { arc: '5π', area: '25π' },
};

const SERIES_TERM: QuantityDeclaration = { domain: 'real', dimension: 0 };

const ELLIPSE: Figure = {
  id: 'ellipse',
  quantities: {
    a: defineLength('semiAxis'),
    b: defineLength('semiAxis'),
    c: { ...defineLength('focalDistance'), canVanish: true },
    eccentricity: { ...defineLength('eccentricity'), dimension: 0, canVanish: true },
    perimeter: { ...PERIMETER_AND_AREA.perimeter, isResultOnly: true },
    area: AREA,
    t: SERIES_TERM,
    k: SERIES_TERM,
  },
  mainKeys: ['a', 'b', 'area', 'perimeter'],
  relations: [
    ['A = pi a b', 'geometry.why.ellipseArea'],
    ['a^2 = b^2 + c^2', 'geometry.why.ellipseFocus', { condition: 'a >= b' }],
    ['b^2 = a^2 + c^2', 'geometry.why.ellipseFocus', { condition: 'a < b' }],
    ['e = c / a', 'geometry.why.eccentricity', { condition: 'a >= b' }],
    ['e = c / b', 'geometry.why.eccentricity', { condition: 'a < b' }],
    ['t = ((a - b) / (a + b))^2', 'geometry.why.ellipseFlatness'],
    [
      'k = 1 + t / 4 + t^2 / 64 + t^3 / 256 + ellipsis',
      'geometry.why.ellipseSeries',
      { compute: sumEllipseSeries },
    ],
    ['P = pi (a + b) k', 'geometry.why.ellipsePerimeter'],
  ],
  rules: [['e < 1', 'geometry.rule.eccentricity']],
  cases: [
    { condition: 'a >= b', sample: { a: 5, b: 3 } },
    { condition: 'a < b', sample: { a: 3, b: 5 } },
  ],
  symmetries: [['a', 'b']],
  modes: [
    { a: 5, b: 3 },
    { a: 13, c: 12 },
    { a: 10, area: '60π' },
  ],
  anyExample: { c: 3, eccentricity: 0.6 },
};

const RING_RADII = { R: defineLength('outerRadius'), r: defineLength('innerRadius') };
const RING_WIDTH = ['w = R - r', 'geometry.why.ringWidth'] as const;

const RING_RULES: readonly RuleDeclaration[] = [
  ['R > r', 'geometry.rule.innerRadius'],
  ['R > w', 'geometry.rule.ringWidth'],
  ['A < pi R^2', 'geometry.rule.partOverWhole'],
];

const ANNULUS: Figure = {
  id: 'annulus',
  quantities: { ...RING_RADII, w: defineLength('width'), ...PERIMETER_AND_AREA },
  mainKeys: ['R', 'r', 'area', 'perimeter', 'w'],
  relations: [
    RING_WIDTH,
    ['P = 2 pi (R + r)', 'geometry.why.ringPerimeter'],
    ['A = pi (R^2 - r^2)', 'geometry.why.ringArea'],
    ['A = pi (R + r) w', 'geometry.why.ringSectorAreaByArcs', { isFallback: true }],
  ],
  rules: RING_RULES,
  modes: [
    { R: 5, r: 3 },
    { R: 8, w: 2 },
    { R: 10, area: '64π' },
  ],
  anyExample: { w: 2, area: '24π' },
};

const ANNULUS_SECTOR: Figure = {
  id: 'annulus-sector',
  quantities: {
    ...RING_RADII,
    alpha: CENTRAL_ANGLE,
    w: defineLength('width'),
    outerArc: defineLength('outerArc'),
    innerArc: defineLength('innerArc'),
    ...PERIMETER_AND_AREA,
  },
  mainKeys: ['R', 'r', 'alpha', 'area', 'perimeter'],
  relations: [
    ['A = alpha / 360° * pi (R^2 - r^2)', 'geometry.why.ringSectorArea'],
    ['L = alpha / 360° * 2 pi R', 'geometry.why.arc'],
    ['l = alpha / 360° * 2 pi r', 'geometry.why.arc'],
    RING_WIDTH,
    ['P = L + l + 2 w', 'geometry.why.ringSectorPerimeter'],
    ['L / l = R / r', 'geometry.why.similarArcs', { isFallback: true }],
    ['A = (L + l) w / 2', 'geometry.why.ringSectorAreaByArcs', { isFallback: true }],
    ['A = (P / 2 - w) w', 'geometry.why.ringSectorAreaByArcs', { isFallback: true }],
  ],
  rules: [
    ...RING_RULES,
    ['L < 2 pi R', 'geometry.rule.arcOverCircle'],
    ['l < 2 pi r', 'geometry.rule.arcOverCircle'],
    ['l < L', 'geometry.rule.innerArc'],
    ['A < pi (R^2 - r^2)', 'geometry.rule.partOverWhole'],
  ],
  modes: [
    { R: 6, r: 3, alpha: 120 },
    { R: 8, r: 4, outerArc: '4π' },
    { R: 9, r: 3, area: '12π' },
  ],
  anyExample: { w: 2, outerArc: '3π', innerArc: '2π' },
};

export const CIRCLES = [CIRCLE, CIRCLE_SECTOR, ELLIPSE, ANNULUS, ANNULUS_SECTOR];

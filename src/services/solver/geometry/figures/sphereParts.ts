import type { RelationDeclaration, RuleDeclaration } from '../../planner';
import {
  AREA,
  CENTRAL_ANGLE,
  defineArea,
  defineAuxiliaryLength,
  defineAuxiliaryOffset,
  defineLength,
  HEIGHT,
  SOLID_MEASURES,
  SURFACE_AND_VOLUME,
  type Figure,
} from '../figure';

const SPHERE_RADIUS = defineLength('sphereRadius');
const CURVED_MEASURES = { lateral: defineArea('curvedArea'), ...SURFACE_AND_VOLUME };
const CAP_QUANTITIES = {
  R: SPHERE_RADIUS,
  h: HEIGHT,
  a: { ...defineLength('capRadius'), canVanish: true },
  x: defineAuxiliaryOffset('cutOffset', 'x', 'a'),
};
const CAP_MAIN_KEYS = ['R', 'h', 'volume', 'surface', 'a'];
const ZONE_AREA = ['L = 2 pi R h', 'geometry.why.zoneArea'] as const;
const HEIGHT_RULE = ['h <= 2 R', 'geometry.rule.heightOverSphere'] as const;
const RADIUS_RULE = ['a <= R', 'geometry.rule.radiusOverSphere'] as const;
const SURFACE_RULE = ['S >= L', 'geometry.rule.lateralOverSurface'] as const;

/** x is the signed distance from the center of the sphere to the cut. */
const CAP_RELATIONS: readonly RelationDeclaration[] = [
  ['x = R - h', 'geometry.why.capOffset'],
  ['R^2 = a^2 + x^2', 'geometry.why.capTriangle'],
  ['R = (a^2 + h^2) / (2 h)', 'geometry.why.capSphereRadius', { isFallback: true }],
  ['a^2 = h (R + x)', 'geometry.why.capChords', { isFallback: true }],
];

const CAP_RULES: readonly RuleDeclaration[] = [
  HEIGHT_RULE,
  RADIUS_RULE,
  ['V <= 4 pi R^3 / 3', 'geometry.rule.partOverWhole'],
];

const SPHERICAL_SECTOR: Figure = {
  id: 'spherical-sector',
  quantities: { ...CAP_QUANTITIES, ...SURFACE_AND_VOLUME },
  mainKeys: CAP_MAIN_KEYS,
  relations: [
    ...CAP_RELATIONS,
    ['V = 2 pi R^2 h / 3', 'geometry.why.sphericalSectorVolume'],
    ['S = pi R (2 h + a)', 'geometry.why.sphericalSectorSurface'],
  ],
  rules: CAP_RULES,
  modes: [
    { R: 5, h: 2 },
    { a: 6, h: 2 },
  ],
  anyExample: { R: 15, volume: '450π' },
};

const SPHERICAL_CAP: Figure = {
  id: 'spherical-cap',
  quantities: {
    ...CAP_QUANTITIES,
    base: { ...SOLID_MEASURES.base, canVanish: true },
    ...CURVED_MEASURES,
  },
  mainKeys: CAP_MAIN_KEYS,
  relations: [
    ...CAP_RELATIONS,
    ['V = pi h^2 (3 R - h) / 3', 'geometry.why.capVolume'],
    ['B = pi a^2', 'geometry.why.circularBase'],
    ZONE_AREA,
    ['S = B + L', 'geometry.why.surfaceWithOneBase'],
  ],
  rules: [
    ...CAP_RULES,
    ['L <= 4 pi R^2', 'geometry.rule.partOverWhole'],
    ['L > B', 'geometry.rule.lateralUnderBase'],
    ['S > 2 B', 'geometry.rule.surfaceTooSmall'],
    SURFACE_RULE,
  ],
  modes: [
    { R: 5, h: 2 },
    { a: 9, h: 3 },
    { R: 5, a: 3 },
  ],
  anyExample: { h: 2, lateral: '40π' },
};

const SPHERICAL_WEDGE: Figure = {
  id: 'spherical-wedge',
  quantities: { R: SPHERE_RADIUS, alpha: CENTRAL_ANGLE, ...CURVED_MEASURES },
  mainKeys: ['R', 'alpha', 'volume', 'surface', 'lateral'],
  relations: [
    ['V = alpha / 360° * 4 pi R^3 / 3', 'geometry.why.wedgeVolume'],
    ['L = alpha / 360° * 4 pi R^2', 'geometry.why.luneArea'],
    ['S = L + pi R^2', 'geometry.why.wedgeSurface'],
  ],
  rules: [
    ['V < 4 pi R^3 / 3', 'geometry.rule.partOverWhole'],
    ['L < 4 pi R^2', 'geometry.rule.partOverWhole'],
    SURFACE_RULE,
  ],
  modes: [
    { R: 6, alpha: 60 },
    { R: 3, volume: '9π' },
  ],
  anyExample: { alpha: 90, surface: '32π' },
};

const SPHERICAL_LUNE: Figure = {
  id: 'spherical-lune',
  quantities: { R: SPHERE_RADIUS, alpha: CENTRAL_ANGLE, area: AREA },
  mainKeys: ['R', 'alpha', 'area'],
  relations: [['A = alpha / 360° * 4 pi R^2', 'geometry.why.luneArea']],
  rules: [['A < 4 pi R^2', 'geometry.rule.partOverWhole']],
  modes: [
    { R: 6, alpha: 30 },
    { R: 4, area: '8π' },
  ],
  anyExample: { alpha: 90, area: '25π' },
};

/** x and y are the signed distances from the center of the sphere up to the bottom and the top. */
const SPHERICAL_SEGMENT: Figure = {
  id: 'spherical-segment',
  quantities: {
    a: defineLength('bottomRadius'),
    b: defineLength('topRadius'),
    h: HEIGHT,
    R: SPHERE_RADIUS,
    ...CURVED_MEASURES,
    x: defineAuxiliaryOffset('cutOffset', 'x', 'a'),
    y: defineAuxiliaryLength('cutOffset', 'y', 'b'),
  },
  mainKeys: ['a', 'b', 'h', 'volume', 'surface', 'R', 'lateral'],
  relations: [
    ['V = pi h (3 a^2 + 3 b^2 + h^2) / 6', 'geometry.why.sphericalSegmentVolume'],
    ['h = y - x', 'geometry.why.sphericalSegmentHeight'],
    ['R^2 = b^2 + y^2', 'geometry.why.sphereCut'],
    ['R^2 = a^2 + x^2', 'geometry.why.sphereCutSigned'],
    ['y = (a^2 - b^2 + h^2) / (2 h)', 'geometry.why.sphericalSegmentOffset'],
    ZONE_AREA,
    ['S = pi a^2 + pi b^2 + L', 'geometry.why.surfaceWithTwoBases'],
    [
      'V = (S - L) h / 2 + pi h^3 / 6',
      'geometry.why.sphericalSegmentByBases',
      { isFallback: true },
    ],
  ],
  rules: [
    ['b <= a', 'geometry.rule.topRadiusOfSegment'],
    RADIUS_RULE,
    ['b < R', 'geometry.rule.radiusOverSphere'],
    HEIGHT_RULE,
    SURFACE_RULE,
  ],
  modes: [
    { a: 4, b: 3, h: 1 },
    { R: 13, a: 12, b: 5 },
  ],
  anyExample: { b: 6, h: 2, R: 10 },
};

const SPHERICAL_ZONE: Figure = {
  id: 'spherical-zone',
  quantities: { R: SPHERE_RADIUS, h: HEIGHT, area: AREA },
  mainKeys: ['R', 'h', 'area'],
  relations: [['A = 2 pi R h', 'geometry.why.zoneArea']],
  rules: [HEIGHT_RULE, ['A <= 4 pi R^2', 'geometry.rule.partOverWhole']],
  modes: [
    { R: 5, h: 3 },
    { R: 6, area: '48π' },
  ],
  anyExample: { h: 2, area: '28π' },
};

export const SPHERE_PARTS = [
  SPHERICAL_SECTOR,
  SPHERICAL_CAP,
  SPHERICAL_WEDGE,
  SPHERICAL_LUNE,
  SPHERICAL_SEGMENT,
  SPHERICAL_ZONE,
];

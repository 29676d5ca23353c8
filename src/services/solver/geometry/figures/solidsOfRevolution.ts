import {
  defineAngle,
  defineAuxiliaryLength,
  defineLength,
  DIAMETER,
  HEIGHT,
  RADIUS,
  SOLID_MEASURES,
  SURFACE_AND_VOLUME,
  SURFACE_RULES,
  VOLUME,
  type Figure,
} from '../figure';
import { DIAMETER_RELATION } from './circles';

const SLANT = defineLength('slant');
const CIRCULAR_BASE = ['B = pi r^2', 'geometry.why.circularBase'] as const;

const SPHERE: Figure = {
  id: 'sphere',
  quantities: { r: RADIUS, d: DIAMETER, ...SURFACE_AND_VOLUME },
  mainKeys: ['r', 'volume', 'surface', 'd'],
  relations: [
    ['V = 4 pi r^3 / 3', 'geometry.why.sphereVolume'],
    ['S = 4 pi r^2', 'geometry.why.sphereSurface'],
    DIAMETER_RELATION,
  ],
  modes: [{ r: 6 }, { d: 10 }, { surface: '64π' }, { volume: '36π' }],
  anyExample: { volume: 1000 },
};

const CYLINDER: Figure = {
  id: 'cylinder',
  quantities: { r: RADIUS, d: DIAMETER, h: HEIGHT, ...SOLID_MEASURES },
  mainKeys: ['r', 'h', 'volume', 'surface'],
  relations: [
    DIAMETER_RELATION,
    ['V = pi r^2 h', 'geometry.why.prismVolume'],
    CIRCULAR_BASE,
    ['L = 2 pi r h', 'geometry.why.cylinderLateral'],
    ['S = 2 B + L', 'geometry.why.surfaceWithTwoBases'],
  ],
  rules: SURFACE_RULES,
  modes: [
    { r: 3, h: 5 },
    { d: 8, h: 10 },
    { r: 2, volume: '28π' },
    { h: 4, volume: '100π' },
    { r: 3, surface: '42π' },
  ],
  anyExample: { lateral: '24π', volume: '36π' },
};

const CONE: Figure = {
  id: 'cone',
  quantities: {
    r: RADIUS,
    d: DIAMETER,
    h: HEIGHT,
    l: SLANT,
    alpha: defineAngle('baseAngle', 90),
    ...SOLID_MEASURES,
  },
  mainKeys: ['r', 'h', 'volume', 'surface', 'l'],
  relations: [
    DIAMETER_RELATION,
    ['l^2 = r^2 + h^2', 'geometry.why.coneTriangle'],
    ['V = pi r^2 h / 3', 'geometry.why.coneVolume'],
    CIRCULAR_BASE,
    ['L = pi r l', 'geometry.why.coneLateral'],
    ['S = B + L', 'geometry.why.surfaceWithOneBase'],
    ['tan alpha = h / r', 'geometry.why.tangent'],
    ['cos alpha = r / l', 'geometry.why.cosine'],
    ['sin alpha = h / l', 'geometry.why.sine'],
  ],
  rules: [
    ['l > r', 'geometry.rule.slantOverRadius'],
    ['l > h', 'geometry.rule.slantOverHeight'],
    ['L > B', 'geometry.rule.lateralUnderBase'],
    ...SURFACE_RULES,
  ],
  modes: [
    { r: 3, h: 4 },
    { r: 5, l: 13 },
    { h: 8, l: 10 },
    { d: 16, h: 15 },
    { r: 3, volume: '12π' },
    { h: 12, volume: '100π' },
  ],
  anyExample: { l: 10, lateral: '60π' },
};

const TRUNCATED_CONE: Figure = {
  id: 'truncated-cone',
  quantities: {
    R: defineLength('bottomRadius'),
    r: defineLength('topRadius'),
    h: HEIGHT,
    l: SLANT,
    lateral: SOLID_MEASURES.lateral,
    ...SURFACE_AND_VOLUME,
    m: defineAuxiliaryLength('meanRadius', 'm'),
    x: defineAuxiliaryLength('radiusDifference', 'x'),
  },
  mainKeys: ['R', 'r', 'h', 'volume', 'surface', 'l'],
  relations: [
    ['l^2 = (R - r)^2 + h^2', 'geometry.why.frustumSlant'],
    ['V = pi h (R^2 + R r + r^2) / 3', 'geometry.why.frustumVolume'],
    ['L = pi (R + r) l', 'geometry.why.frustumLateral'],
    ['S = pi R^2 + pi r^2 + L', 'geometry.why.surfaceWithTwoBases'],
    ['x = R - r', 'geometry.why.frustumRadiusDifference', { isFallback: true }],
    ['m = (R + r) / 2', 'geometry.why.frustumMeanRadius', { isFallback: true }],
    ['l^2 = x^2 + h^2', 'geometry.why.frustumSlant', { isFallback: true }],
    ['L = 2 pi m l', 'geometry.why.frustumLateral', { isFallback: true }],
    ['V = pi h (m^2 + x^2 / 12)', 'geometry.why.frustumByMeanRadius', { isFallback: true }],
    ['S = 2 pi m^2 + pi x^2 / 2 + L', 'geometry.why.frustumByMeanRadius', { isFallback: true }],
  ],
  rules: [
    [
      'R != r',
      'geometry.rule.radiiOfCylinder',
      {
        redirect: {
          solverId: 'cylinder',
          keys: {
            R: 'r',
            r: 'r',
            l: 'h',
            h: 'h',
            lateral: 'lateral',
            surface: 'surface',
            volume: 'volume',
          },
        },
      },
    ],
    ['R > r', 'geometry.rule.topRadius'],
    ['l > R - r', 'geometry.rule.slantOverRadii'],
    ['l > h', 'geometry.rule.slantOverHeight'],
    ['S > L', 'geometry.rule.lateralOverSurface'],
  ],
  modes: [
    { R: 5, r: 2, h: 4 },
    { R: 8, r: 3, l: 13 },
    { R: 6, r: 2, volume: '52π' },
  ],
  anyExample: { R: 10, h: 8, l: 10 },
};

const BARREL: Figure = {
  id: 'barrel',
  quantities: {
    D: defineLength('middleDiameter'),
    d: defineLength('endDiameter'),
    h: HEIGHT,
    volume: VOLUME,
  },
  mainKeys: ['D', 'd', 'h', 'volume'],
  methods: [
    { id: 'elliptic', label: { key: 'figure.method.elliptic' } },
    { id: 'parabolic', label: { key: 'figure.method.parabolic' } },
  ],
  relations: [
    ['V = pi h (2 D^2 + d^2) / 12', 'geometry.why.ellipticBarrel', { method: 'elliptic' }],
    [
      'V = pi h (8 D^2 + 4 D d + 3 d^2) / 60',
      'geometry.why.parabolicBarrel',
      { method: 'parabolic' },
    ],
  ],
  rules: [['D >= d', 'geometry.rule.barrelDiameters']],
  modes: [{ D: 6, d: 4, h: 9 }],
  anyExample: { D: 6, d: 5, volume: 200 },
};

export const SOLIDS_OF_REVOLUTION = [SPHERE, CYLINDER, CONE, TRUNCATED_CONE, BARREL];

import type { SolverId } from '@/services/solver/catalog/sections';

const TRIANGLE = [
  'alpha + beta + gamma = 180',
  'a = b cos(gamma) + c cos(beta)',
  'b = a cos(gamma) + c cos(alpha)',
  'c = a cos(beta) + b cos(alpha)',
  'a sin(beta) = b sin(alpha)',
  'a sin(gamma) = c sin(alpha)',
  '2 area = a ha = b hb = c hc = r perimeter = a b sin(gamma)',
  'perimeter = a + b + c',
  '4 R area = a b c',
];
const RIGHT_TRIANGLE = [
  'c^2 = a^2 + b^2',
  '2 area = a b = c h = r perimeter',
  'perimeter = a + b + c',
  'c = 2 R',
];
const TRAPEZOID = ['2 m = a + b', 'area = m h', 'h = c sin(alpha)'];
const PRISM = ['volume = base h', 'surface = 2 base + lateral'];
const POINTED_SOLID = ['3 volume = base h', 'surface = base + lateral'];
const SPHERE_CHORD = 'a^2 = h (2 R - h)';

function listPolygonClaims(n: number | 'n'): string[] {
  return [
    `a = 2 R sin(180 / ${n})`,
    `r = R cos(180 / ${n})`,
    `perimeter = ${n} a`,
    `alpha = 180 - 360 / ${n}`,
    '2 area = r perimeter',
    'd <= 2 R',
  ];
}

function createBaseClaim(n: number): string {
  return `4 base sin(180 / ${n}) = ${n} a^2 cos(180 / ${n})`;
}

function listPrismClaims(n: number): string[] {
  return [...PRISM, createBaseClaim(n), `lateral = ${n} a h`];
}

function listPyramidClaims(n: number): string[] {
  return [
    ...POINTED_SOLID,
    createBaseClaim(n),
    `2 lateral = ${n} a l`,
    'e^2 = l^2 + a^2 / 4',
    `e^2 = h^2 + (a / (2 sin(180 / ${n})))^2`,
  ];
}

/** What holds among the quantities of each solved figure or sequence. */
export const FIGURE_CLAIMS: Partial<Record<SolverId, readonly string[]>> = {
  triangle: TRIANGLE,
  'law-of-sines': TRIANGLE,
  'law-of-cosines': TRIANGLE,
  'equilateral-triangle': [...listPolygonClaims(3), 'h = r + R'],
  'right-triangle': [...RIGHT_TRIANGLE, 'a = c sin(alpha) = c cos(beta)', 'b = c sin(beta)'],
  'isosceles-triangle': [
    'a = 2 b sin(beta / 2) = 2 b cos(alpha)',
    'h = b sin(alpha)',
    '2 area = a h = r perimeter',
    'perimeter = a + 2 b',
    '2 R h = b^2',
  ],
  'triangle-30-60-90': [...RIGHT_TRIANGLE, 'c = 2 a'],
  square: [...listPolygonClaims(4), 'd = 2 R'],
  rectangle: ['area = a b', 'perimeter = 2 (a + b)', 'd^2 = a^2 + b^2', 'd = 2 R'],
  rhombus: [
    'e = 2 a sin(beta / 2)',
    'f = 2 a sin(alpha / 2)',
    'alpha + beta = 180',
    'area = e f / 2 = a h',
    'perimeter = 4 a',
    'h = 2 r',
  ],
  parallelogram: [
    'alpha + beta = 180',
    'area = a ha = b hb = a b sin(alpha)',
    'e^2 = a^2 + b^2 + 2 a b cos(alpha)',
    'f^2 = (a - b)^2 + 4 a b sin(alpha / 2)^2',
    'perimeter = 2 (a + b)',
  ],
  trapezoid: [
    ...TRAPEZOID,
    'h = d sin(beta)',
    'a = b + c cos(alpha) + d cos(beta)',
    'e^2 = h^2 + (b + c cos(alpha))^2',
    'f^2 = h^2 + (b + d cos(beta))^2',
    'perimeter = a + b + c + d',
  ],
  'right-trapezoid': [
    ...TRAPEZOID,
    'a = b + c cos(alpha)',
    'e^2 = a^2 + h^2',
    'f^2 = b^2 + h^2',
    'perimeter = a + b + c + h',
  ],
  'isosceles-trapezoid': [
    ...TRAPEZOID,
    'a = b + 2 c cos(alpha)',
    'd^2 = m^2 + h^2',
    'perimeter = a + b + 2 c',
  ],
  kite: [
    'f = 2 a sin(alpha / 2) = 2 b sin(gamma / 2)',
    'e = a cos(alpha / 2) + b cos(gamma / 2)',
    'alpha + 2 beta + gamma = 360',
    '2 area = e f',
    'perimeter = 2 (a + b)',
  ],
  pentagon: [...listPolygonClaims(5), 'd = 2 R sin(72)'],
  hexagon: [...listPolygonClaims(6), 'd = 2 R'],
  octagon: [...listPolygonClaims(8), 'd = 2 R'],
  dodecagon: [...listPolygonClaims(12), 'd = 2 R'],
  'regular-polygon': listPolygonClaims('n'),
  circle: ['d = 2 r', 'perimeter = pi d', 'area = pi r^2'],
  'circle-sector': [
    '180 arc = halfTurn r alpha',
    '2 area = r arc',
    'perimeter = 2 r + arc',
    'chord = 2 r sin(alpha / 2)',
    'segmentArea = area - piError r^2 sin(alpha) / 2',
    'segmentArea >= chord (chord / r) chord / 13',
  ],
  ellipse: [
    'area = pi a b',
    'c^2 = abs(a^2 - b^2)',
    '2 c = eccentricity (a + b + abs(a - b))',
    '3.14 (a + b) <= perimeter <= 4.01 (a + b)',
  ],
  annulus: ['R = r + w', 'area = pi w (R + r)', 'perimeter = 2 pi (R + r)'],
  'annulus-sector': [
    'R = r + w',
    '180 outerArc = halfTurn R alpha',
    '180 innerArc = halfTurn r alpha',
    '2 area = w (outerArc + innerArc)',
    'perimeter = 2 w + outerArc + innerArc',
  ],
  sphere: ['d = 2 r', 'surface = pi d^2', '3 volume = r surface'],
  cylinder: [...PRISM, 'd = 2 r', 'base = pi r^2', 'lateral = pi d h'],
  cone: [
    ...POINTED_SOLID,
    'd = 2 r',
    'base = pi r^2',
    'lateral = pi r l',
    'h = l sin(alpha)',
    'r = l cos(alpha)',
  ],
  'truncated-cone': [
    'l^2 = h^2 + (R - r)^2',
    'lateral = pi (R + r) l',
    'surface = lateral + pi (R^2 + r^2)',
    '3 volume = pi h (R^2 + R r + r^2)',
  ],
  barrel: ['pi h d^2 <= 4 volume <= pi h D^2'],
  'spherical-sector': [SPHERE_CHORD, '3 volume = 2 pi R^2 h', 'surface = pi R (2 h + a)'],
  'spherical-cap': [
    SPHERE_CHORD,
    'base = pi a^2',
    'lateral = 2 pi R h',
    'surface = base + lateral',
    '6 volume = pi h (3 a^2 + h^2)',
  ],
  'spherical-wedge': [
    '90 lateral = halfTurn R^2 alpha',
    'surface = lateral + pi R^2',
    '3 volume = R lateral',
  ],
  'spherical-lune': ['90 area = halfTurn R^2 alpha'],
  'spherical-segment': [
    '(2 R h)^2 = ((a - b)^2 + h^2) ((a + b)^2 + h^2)',
    'lateral = 2 pi R h',
    'surface = lateral + pi (a^2 + b^2)',
    '6 volume = pi h (3 a^2 + 3 b^2 + h^2)',
  ],
  'spherical-zone': ['area = 2 pi R h', 'h <= 2 R'],
  cube: [
    'volume = a^3',
    'surface = 6 a^2 = 3 baseDiagonal^2 = 2 diagonal^2',
    'a = 2 r',
    'diagonal = 2 R',
  ],
  'square-prism': [...listPrismClaims(4), 'baseDiagonal^2 = 2 a^2', 'diagonal^2 = 2 a^2 + h^2'],
  cuboid: [
    ...PRISM,
    'base = a b',
    'lateral = 2 (a + b) h',
    'baseDiagonal^2 = a^2 + b^2',
    'diagonal^2 = a^2 + b^2 + h^2',
  ],
  'triangular-prism': [
    ...PRISM,
    'lateral = (a + b + c) h',
    '16 base^2 = (a + b + c) (b + c - a) (a + c - b) (a + b - c)',
  ],
  'regular-triangular-prism': listPrismClaims(3),
  'pentagonal-prism': listPrismClaims(5),
  'hexagonal-prism': listPrismClaims(6),
  'regular-tetrahedron': [
    '3 h^2 = 2 a^2',
    '4 l^2 = 3 a^2',
    'surface = 2 a l',
    '3 volume = r surface',
    'h = 4 r',
    'R = 3 r',
  ],
  'triangular-pyramid': listPyramidClaims(3),
  'square-pyramid': listPyramidClaims(4),
  'hexagonal-pyramid': listPyramidClaims(6),
  'pythagorean-theorem': ['c^2 = a^2 + b^2'],
  'thales-theorem': ['a d = b c'],
  'thales-circle': ['d^2 = a^2 + b^2'],
  trigonometry: [
    'sinValue = sin(alpha) = tanValue cosValue',
    'cosValue = cos(alpha) = cotValue sinValue',
    'alpha <= 90 quadrant',
    'a = b tanValue',
  ],
  'arithmetic-progression': [
    'an = a1 + (n - 1) d',
    'am = a1 + (m - 1) d',
    'ak = a1 + (k - 1) d',
    '2 sum = n (a1 + an)',
    'terms_y = terms_x + d',
  ],
  'geometric-progression': [
    'an = a1 q^(n - 1)',
    'am = a1 q^(m - 1)',
    'ak = a1 q^(k - 1)',
    'sum - a1 = q (sum - an)',
    'terms_y = terms_x q',
  ],
  'geometric-series': [
    'sum = a1 + q sum',
    'sum = terms_x + q sum',
    'terms_y = terms_x q',
    'abs(q) < 1',
  ],
};

import type { SolverId } from '@/services/solver/catalog/sections';
import type { Claims } from './claims';

// These build the source text of a formula from the keys of points, vectors and lines.
const formatLineValue = (line: string, point: string): string =>
  `(${line}_a ${point}_x + ${line}_b ${point}_y + ${line}_c)`;
const formatNormSquared = (line: string): string => `(${line}_a^2 + ${line}_b^2)`;
const formatNormalCross = (left: string, right: string): string =>
  `(${left}_a ${right}_b - ${left}_b ${right}_a)`;
const formatNormalDot = (left: string, right: string): string =>
  `(${left}_a ${right}_a + ${left}_b ${right}_b)`;
const formatDistanceSquared = (from: string, to: string): string =>
  `((${from}_x - ${to}_x)^2 + (${from}_y - ${to}_y)^2)`;
const formatDot = (left: string, right: string): string =>
  `(${repeatForAxes(`${left}_# ${right}_#`).join(' + ')})`;
const formatOffset = (line: string, point: string): string =>
  `(${formatLineValue(line, point)} / sqrt${formatNormSquared(line)})`;

/** One copy of `template` for each axis, whose letter replaces #. */
function repeatForAxes(template: string): string[] {
  return [...'xyz'].map((axis) => template.replaceAll('#', axis));
}

function listIncidenceClaims(line: string, ...points: string[]): string[] {
  return [
    `${formatNormSquared(line)} > 0`,
    ...points.map((point) => `${formatLineValue(line, point)} = 0`),
  ];
}

function listReflectionClaims(point: string, image: string): string[] {
  return [
    `${formatLineValue('k', point)} = -${formatLineValue('k', image)}`,
    `k_b (${image}_x - ${point}_x) = k_a (${image}_y - ${point}_y)`,
  ];
}

/** The forms of the found circle agree, and it passes through `points`. */
function listCircleClaims(...points: string[]): string[] {
  return [
    'found_x = center_x',
    'found_y = center_y',
    'found_r2 = radius^2',
    'general_a = -2 found_x',
    'general_b = -2 found_y',
    'general_c = found_x^2 + found_y^2 - found_r2',
    ...points.map((point) => `${formatDistanceSquared('found', point)} = found_r2`),
  ];
}

const DOUBLE_AREA = '((A_x - B_x) (C_y - B_y) - (A_y - B_y) (C_x - B_x))';
const ARM_PRODUCT = `sqrt(${formatDistanceSquared('A', 'B')} ${formatDistanceSquared('C', 'B')})`;
const VERTEX_ANGLE = [
  `${ARM_PRODUCT} sin(angle) = abs${DOUBLE_AREA}`,
  `${ARM_PRODUCT} cos(angle) = (A_x - B_x) (C_x - B_x) + (A_y - B_y) (C_y - B_y)`,
];
const PARALLEL = `${formatNormalCross('k', 'l')} = 0`;
const LINE_SEPARATION = 'abs(k_a l_c - k_c l_a) + abs(k_b l_c - k_c l_b)';
const CROSSING = [
  `${formatNormalCross('k', 'l')} != 0`,
  ...listIncidenceClaims('k', 'point'),
  ...listIncidenceClaims('l', 'point'),
];
const CENTER_GAP = formatDistanceSquared('first', 'second');
const POINT_GAP = formatDistanceSquared('circle', 'P');
const LINE_GAP = `${formatLineValue('k', 'circle')}^2`;
const LINE_REACH = `circle_r^2 ${formatNormSquared('k')}`;
const MOVED_CIRCLE = [...listCircleClaims(), 'found_r2 = circle_r^2'];
const VECTOR_PAIR = [
  `uLength^2 = ${formatDot('u', 'u')}`,
  `vLength^2 = ${formatDot('v', 'v')}`,
  `dot = ${formatDot('u', 'v')} = sqrt(${formatDot('u', 'u')} ${formatDot('v', 'v')}) cos(angle)`,
  `sqrt(${formatDot('cross', 'cross')}) = uLength vLength sin(angle)`,
  ...repeatForAxes('difference_# = u_# - v_#'),
  ...repeatForAxes(`projection_# ${formatDot('v', 'v')} = dot v_#`),
  'cross_x = u_y v_z - u_z v_y',
  'cross_y = u_z v_x - u_x v_z',
  'cross_z = u_x v_y - u_y v_x',
];

/** For the lines k and l, and their common `point`. */
export const INTERSECTION_CLAIMS: Claims = {
  ok: CROSSING,
  noSolution: [PARALLEL],
  infinite: [PARALLEL, `${LINE_SEPARATION} = 0`],
};

function createLineStudyClaims(...givenClaims: string[]): Claims {
  return {
    ok: [
      ...givenClaims,
      'line_a + line_b slope = 0',
      'line_b yIntercept + line_c = 0',
      'line_a xIntercept + line_c = 0',
    ],
    increasing: ['slope > 0'],
    decreasing: ['slope < 0'],
    constant: ['slope = 0'],
  };
}

export const COORDINATE_CLAIMS: Partial<Record<SolverId, Claims>> = {
  'line-through-points': {
    ok: [...listIncidenceClaims('line', 'A', 'B'), 'slope (B_x - A_x) = B_y - A_y'],
    'analytic.error.samePoints': ['A_x = B_x', 'A_y = B_y'],
  },
  'intersection-point': {
    ...INTERSECTION_CLAIMS,
    noSolution: [PARALLEL, `${LINE_SEPARATION} > 0`],
  },
  'point-line-distance': {
    ok: [
      `distance = abs${formatOffset('k', 'P')}`,
      `distance^2 = ${formatDistanceSquared('P', 'foot')}`,
      ...listIncidenceClaims('k', 'foot'),
    ],
  },
  'segment-length': { ok: [`length^2 = ${formatDistanceSquared('A', 'B')}`] },
  midpoint: { ok: repeatForAxes('2 midpoint_# = A_# + B_# = 2 M_#') },
  'parallel-line': {
    ok: [...listIncidenceClaims('line', 'P'), `${formatNormalCross('line', 'k')} = 0`],
  },
  'perpendicular-line': {
    ok: [...listIncidenceClaims('line', 'P'), `${formatNormalDot('line', 'k')} = 0`],
  },
  'perpendicular-bisector': {
    ok: [
      ...listIncidenceClaims('line', 'midpoint'),
      ...repeatForAxes('2 midpoint_# = A_# + B_#'),
      'line_a (B_y - A_y) = line_b (B_x - A_x)',
    ],
  },
  'axial-symmetry': { ok: listReflectionClaims('P', 'image') },
  'central-symmetry': { ok: repeatForAxes('image_# + P_# = 2 S_#') },
  translation: { ok: repeatForAxes('image_# = P_# + v_#') },
  'angle-between-lines': {
    ok: [
      '0 <= angle <= 90',
      `abs${formatNormalDot('k', 'l')} sin(angle) = abs${formatNormalCross('k', 'l')} cos(angle)`,
    ],
  },
  'angle-bisector': {
    ok: [
      ...VERTEX_ANGLE,
      ...listIncidenceClaims('line', 'B'),
      `${formatLineValue('line', 'A')} sqrt${formatDistanceSquared('C', 'B')} = -${formatLineValue('line', 'C')} sqrt${formatDistanceSquared('A', 'B')}`,
    ],
  },
  'line-angle-bisectors': {
    ok: [
      `${formatNormalCross('line', 'k')}^2 ${formatNormSquared('l')} = ${formatNormalCross('line', 'l')}^2 ${formatNormSquared('k')}`,
      `line_c ${formatNormalCross('k', 'l')} + k_c ${formatNormalCross('l', 'line')} + l_c ${formatNormalCross('line', 'k')} = 0`,
    ],
    noSolution: [PARALLEL],
    infinite: [PARALLEL],
  },
  'angle-three-points': { ok: VERTEX_ANGLE },
  'point-line-position': {
    on: [`${formatLineValue('k', 'P')} = 0`],
    above: [`${formatLineValue('k', 'P')} / k_b > 0`],
    below: [`${formatLineValue('k', 'P')} / k_b < 0`],
    right: ['k_b = 0', `${formatLineValue('k', 'P')} / k_a > 0`],
    left: ['k_b = 0', `${formatLineValue('k', 'P')} / k_a < 0`],
  },
  'two-lines-position': {
    intersecting: [...CROSSING, `${formatNormalDot('k', 'l')} != 0`],
    perpendicular: [...CROSSING, `${formatNormalDot('k', 'l')} = 0`],
    parallel: [
      PARALLEL,
      `${LINE_SEPARATION} > 0`,
      `distance sqrt${formatNormSquared('k')} = abs(k_c - l_c ${formatNormalDot('k', 'l')} / ${formatNormSquared('l')})`,
    ],
    identical: INTERSECTION_CLAIMS.infinite,
  },
  'three-points-position': {
    ok: [`2 area = abs${DOUBLE_AREA}`],
    collinear: [`${DOUBLE_AREA} = 0`],
    triangle: [`${DOUBLE_AREA} != 0`],
  },
  'two-circles-position': {
    ok: [
      `distance^2 = ${CENTER_GAP}`,
      `${formatDistanceSquared('first', 'point')} = first_r^2`,
      `${formatDistanceSquared('second', 'point')} = second_r^2`,
    ],
    disjoint: [`${CENTER_GAP} > (first_r + second_r)^2`],
    externalTangent: [`${CENTER_GAP} = (first_r + second_r)^2`, 'pointCount = 1'],
    intersecting: [
      `(first_r - second_r)^2 < ${CENTER_GAP} < (first_r + second_r)^2`,
      'pointCount = 2',
    ],
    internalTangent: [`${CENTER_GAP} = (first_r - second_r)^2`, 'pointCount = 1'],
    contained: [`0 < ${CENTER_GAP} < (first_r - second_r)^2`],
    concentric: [`${CENTER_GAP} = 0`, 'first_r != second_r'],
    identical: [`${CENTER_GAP} = 0`, 'first_r = second_r'],
  },
  'circle-line-position': {
    ok: [
      `distance = abs${formatOffset('k', 'circle')}`,
      `${formatDistanceSquared('circle', 'point')} = circle_r^2`,
      ...listIncidenceClaims('k', 'point'),
    ],
    disjoint: [`${LINE_GAP} > ${LINE_REACH}`, 'pointCount = 0'],
    tangent: [`${LINE_GAP} = ${LINE_REACH}`, 'pointCount = 1'],
    secant: [`${LINE_GAP} < ${LINE_REACH}`, 'pointCount = 2'],
  },
  'circle-point-position': {
    ok: [`distance^2 = ${POINT_GAP}`],
    inside: [`${POINT_GAP} < circle_r^2`],
    on: [`${POINT_GAP} = circle_r^2`],
    outside: [`${POINT_GAP} > circle_r^2`],
  },
  'circle-translation': { ok: [...MOVED_CIRCLE, ...repeatForAxes('found_# = circle_# + v_#')] },
  'circle-point-reflection': {
    ok: [...MOVED_CIRCLE, ...repeatForAxes('found_# + circle_# = 2 S_#')],
  },
  'circle-line-reflection': { ok: [...MOVED_CIRCLE, ...listReflectionClaims('circle', 'found')] },
  'circle-radius-two-points': {
    ok: [
      ...listCircleClaims('A', 'B'),
      'found_r2 = r^2',
      `(2 - branchCount) (${formatDistanceSquared('A', 'B')} - 4 r^2) = 0`,
    ],
    noSolution: [`${formatDistanceSquared('A', 'B')} > 4 r^2`],
  },
  'circle-center-point': { ok: [...listCircleClaims('P'), ...repeatForAxes('found_# = S_#')] },
  'circle-center-radius': {
    ok: [...listCircleClaims(), ...repeatForAxes('found_# = S_#'), 'found_r2 = r^2', 'r > 0'],
  },
  'circle-three-points': {
    ok: listCircleClaims('A', 'B', 'C'),
    noSolution: [`${DOUBLE_AREA} = 0`],
  },
  'circle-standard-form': { ok: [...MOVED_CIRCLE, ...repeatForAxes('found_# = circle_#')] },
  'circle-general-form': {
    ok: [...listCircleClaims(), 'D = -2 found_x', 'E = -2 found_y', '4 found_r2 = D^2 + E^2 - 4 F'],
    noSolution: ['D^2 + E^2 <= 4 F'],
  },
  'circle-tangent': {
    ok: [
      ...listIncidenceClaims('line', 'P', 'point'),
      `abs${formatOffset('line', 'circle')} = circle_r`,
      `${formatDistanceSquared('circle', 'point')} = circle_r^2`,
      `(2 - branchCount) (${POINT_GAP} - circle_r^2) = 0`,
    ],
    noSolution: [`${POINT_GAP} < circle_r^2`],
  },
  'linear-slope-intercept': createLineStudyClaims('slope = m', 'yIntercept = b'),
  'linear-standard-form': createLineStudyClaims(
    'A line_b = B line_a',
    'A xIntercept = C',
    'B yIntercept = C'
  ),
  'line-point-slope': createLineStudyClaims('slope = m', ...listIncidenceClaims('line', 'P')),
  'vector-operations': { ok: [...VECTOR_PAIR, ...repeatForAxes('sum_# = u_# + v_#')] },
  'vector-subtraction': { ok: VECTOR_PAIR },
  'dot-product': { ok: VECTOR_PAIR },
  'cross-product': { ok: VECTOR_PAIR },
  'vector-addition': { ok: repeatForAxes('sum_# = s u_# + t v_#') },
  'vector-length': {
    ok: [
      `length^2 = ${formatDot('u', 'u')}`,
      ...repeatForAxes('u_# = length unit_#'),
      'unit_x = cos(direction)',
      'unit_y = sin(direction)',
      '0 <= direction <= 360',
    ],
  },
  'vector-from-points': {
    ok: [...repeatForAxes('vector_# = B_# - A_#'), `length^2 = ${formatDot('vector', 'vector')}`],
  },
  'vector-from-direction': {
    ok: ['vector_x = length cos(direction)', 'vector_y = length sin(direction)'],
  },
};

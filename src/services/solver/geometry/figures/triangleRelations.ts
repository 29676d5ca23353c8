import type { QuantityDeclaration, RelationDeclaration, RuleDeclaration } from '../../planner';

/** The symbols of a triangle, starting from one of its sides. */
type Rotation = Readonly<Record<'a' | 'b' | 'c' | 'alpha' | 'beta' | 'gamma', string>>;

/** Each side in turn as `a`, with the other two in alphabetical order. */
const ROTATIONS: readonly Rotation[] = [
  { a: 'a', b: 'b', c: 'c', alpha: 'alpha', beta: 'beta', gamma: 'gamma' },
  { a: 'b', b: 'a', c: 'c', alpha: 'beta', beta: 'alpha', gamma: 'gamma' },
  { a: 'c', b: 'a', c: 'b', alpha: 'gamma', beta: 'alpha', gamma: 'beta' },
];

export function mapRotations<Declaration extends RelationDeclaration | RuleDeclaration>(
  declare: (rotation: Rotation) => Declaration
): Declaration[] {
  return ROTATIONS.map(declare);
}

export const ANGLE_RELATIONS: readonly RelationDeclaration[] = [
  ['alpha + beta + gamma = 180°', 'geometry.why.angleSum'],
  ...mapRotations(({ b, c, beta, gamma }) => [
    `${beta} = ${gamma}`,
    'geometry.why.equalSides',
    { condition: `${b} = ${c}`, noSolutionKey: 'geometry.rule.oppositeSideTooShort' },
  ]),
];

/** For the pairs of sides ab, ac and bc, in that order. */
export const LAW_OF_SINES: readonly RelationDeclaration[] = mapRotations(
  ({ b, c, beta, gamma }) => [
    `${b} / sin ${beta} = ${c} / sin ${gamma}`,
    'geometry.why.lawOfSines',
    { noSolutionKey: 'geometry.rule.oppositeSideTooShort' },
  ]
).reverse();

export const LAW_OF_COSINES: readonly RelationDeclaration[] = mapRotations(({ a, b, c, alpha }) => [
  `${a}^2 = ${b}^2 + ${c}^2 - 2 ${b} ${c} cos ${alpha}`,
  'geometry.why.lawOfCosines',
]);

/** The law of cosines in a form that does not cancel in a needle-thin triangle. */
export const HALF_ANGLE_LAW: readonly RelationDeclaration[] = mapRotations(({ a, b, c, alpha }) => [
  `${a}^2 = (${b} - ${c})^2 + 4 ${b} ${c} sin(${alpha} / 2)^2`,
  'geometry.why.halfAngleLaw',
  { isFallback: true },
]);

export const EXACT_TRIANGLE_FORMULAS: readonly RelationDeclaration[] = ROTATIONS.flatMap(
  ({ a, b, c, alpha, beta, gamma }): RelationDeclaration[] => [
    [`${a} = ${b} cos ${gamma} + ${c} cos ${beta}`, 'geometry.why.projections'],
    [`${a} = 2 ${b} cos ${beta}`, 'geometry.why.isoscelesHeight', { condition: `${b} = ${c}` }],
    [`${a} = 2 ${b} cos ${gamma}`, 'geometry.why.isoscelesHeight', { condition: `${b} = ${c}` }],
    [`${beta} = (180° - ${alpha}) / 2`, 'geometry.why.equalSides', { condition: `${b} = ${c}` }],
  ]
);

/** The sentences of its relations define it. */
export const SEMIPERIMETER: QuantityDeclaration = { domain: 'positive', dimension: 1 };

export const HERON_FORMULA = 'sqrt(s (s - a) (s - b) (s - c))';

export const TRIANGLE_INEQUALITIES: readonly RuleDeclaration[] = mapRotations(({ a, b, c }) => [
  `${b} + ${c} > ${a}`,
  'geometry.rule.triangleInequality',
]);

export const TRIANGLE_RULES: readonly RuleDeclaration[] = [
  ...TRIANGLE_INEQUALITIES,
  ...mapRotations(({ beta, gamma }) => [`${beta} + ${gamma} < 180°`, 'geometry.rule.angleSum']),
];

export const PYTHAGOREAN_THEOREM: RelationDeclaration = [
  'c^2 = a^2 + b^2',
  'geometry.why.pythagoras',
];

export const HYPOTENUSE_RULES: readonly RuleDeclaration[] = [
  ['c > a', 'geometry.rule.hypotenuse'],
  ['c > b', 'geometry.rule.hypotenuse'],
];

import {
  compareValues,
  createMessage,
  createRelation,
  isZero,
  type ComparisonOperator,
  type Expr,
  type Sign,
} from '@/services/math';
import {
  createChoiceAnswer,
  createStep,
  getStepLines,
  type Answer,
  type Derivation,
  type Step,
} from '../core';
import { createHeading, substituteValues, type Quantity, type Tuple } from '../core/coordinates';
import type { Circle } from './constructions/circleForms';
import { computeSquaredDistance } from './constructions/points';

/** Each is the kind of problem, a dot, and the id of the answer. */
const POSITIONS = [
  'pointLine.on',
  'pointLine.above',
  'pointLine.below',
  'pointLine.left',
  'pointLine.right',
  'twoLines.intersecting',
  'twoLines.perpendicular',
  'twoLines.parallel',
  'twoLines.identical',
  'threePoints.collinear',
  'threePoints.triangle',
  'twoCircles.disjoint',
  'twoCircles.externalTangent',
  'twoCircles.intersecting',
  'twoCircles.internalTangent',
  'twoCircles.contained',
  'twoCircles.concentric',
  'twoCircles.identical',
  'circleLine.disjoint',
  'circleLine.tangent',
  'circleLine.secant',
  'circlePoint.inside',
  'circlePoint.on',
  'circlePoint.outside',
] as const;

export type RelativePosition = (typeof POSITIONS)[number];

/** A position with the step that proves it. */
export interface Conclusion {
  readonly position: RelativePosition;
  readonly step: Step;
}

/** Proves `position` by `comparison`, a formula made of quantities, in symbols and in numbers. */
export function createConclusion(position: RelativePosition, comparison: Expr): Conclusion {
  const explanation = createMessage(`analytic.reason.${position}`);
  return { position, step: createStep(explanation, comparison, substituteValues(comparison)) };
}

/** The operator between two values whose difference has `sign`. */
export function getComparisonOperator(sign: Sign): ComparisonOperator {
  if (sign === 0) return '=';
  return sign < 0 ? '<' : '>';
}

/** Concludes one of `positions`, for `left` less than, equal to and greater than `right`. */
export function concludeFromSign(
  positions: readonly [less: RelativePosition, equal: RelativePosition, greater: RelativePosition],
  left: Expr,
  sign: Sign,
  right: Expr
): Conclusion {
  return createConclusion(
    positions[sign + 1],
    createRelation(left, getComparisonOperator(sign), right)
  );
}

/** `determinant` is the result of `deriveAreaDeterminant`. */
export function concludeCollinearity(determinant: Quantity): Conclusion {
  const isCollinear = isZero(determinant.value);
  const position = isCollinear ? 'threePoints.collinear' : 'threePoints.triangle';
  const comparison = createRelation(determinant, isCollinear ? '=' : '≠', 0);
  return { position, step: createStep(createMessage(`analytic.reason.${position}`), comparison) };
}

/** `distance` is the distance from the center of `circle` to `point`. */
export function concludeCirclePoint(circle: Circle, point: Tuple, distance: Quantity): Conclusion {
  return concludeFromSign(
    ['circlePoint.inside', 'circlePoint.on', 'circlePoint.outside'],
    distance,
    compareValues(computeSquaredDistance(circle.center, point), circle.radiusSquared),
    circle.radius
  );
}

/** The answer `position`: a sentence, and under it the comparison that proves it. */
export function presentPosition(
  precedingSteps: readonly Step[],
  { position, step }: Conclusion
): Derivation<Answer> {
  const [problemKind, id] = position.split('.');
  const options = POSITIONS.filter((option) => option.startsWith(problemKind)).map((option) => ({
    id: option.split('.')[1],
    label: createMessage(`analytic.position.${option}`),
  }));
  const answer = createChoiceAnswer(
    createHeading('position', 'analytic.label.position'),
    id,
    options
  );
  return {
    result: { ...answer, lines: [...answer.lines, ...getStepLines(step)] },
    steps: [...precedingSteps, step],
  };
}

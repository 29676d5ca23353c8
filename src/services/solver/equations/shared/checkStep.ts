import {
  createRelation,
  evaluateExpr,
  setNumberStyle,
  substituteSymbols,
  type Message,
  type RelationExpr,
  type Substitutions,
} from '@/services/math';
import { createStep, type Step } from '../../core';

/** Puts `solution` back into `equation` as it was given, and works out both sides. */
export function createCheckStep(
  explanation: Message,
  equation: RelationExpr,
  solution: Substitutions
): Step {
  const [left, right] = equation.operands.map((side) => substituteSymbols(side, solution));
  const [leftValue, rightValue] = [evaluateExpr(left), evaluateExpr(right)];
  const isWorkedOut = left.kind === 'number' && right.kind === 'number';
  // With a rounded solution, cancellation can leave the sides further apart than the places shown.
  const isExact = leftValue.exact !== null && rightValue.exact !== null;
  return createStep(
    explanation,
    createRelation(left, '=', right),
    isExact && !isWorkedOut
      ? createRelation(leftValue, '=', setNumberStyle(rightValue, leftValue.style))
      : null
  );
}

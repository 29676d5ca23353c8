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
  const left = substituteSymbols(equation.operands[0], solution);
  const right = substituteSymbols(equation.operands[1], solution);
  const leftValue = evaluateExpr(left);
  const rightValue = evaluateExpr(right);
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

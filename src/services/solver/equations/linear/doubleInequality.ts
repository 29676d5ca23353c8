import { createMessage, satisfiesOperator } from '@/services/math';
import { expandTerms, getDegree, isConstantTerm } from '@/services/math/polynomial';
import { createStep, type Step } from '../../core';
import { isolateUnknown } from '../moves/isolation';
import { convertRelationToExpr, reverseRelation, splitRelation } from '../moves/relation';
import { appendMove, createRewriting, labelSteps, type Rewriting } from '../moves/rewriting';
import { divideByCoefficient } from '../moves/scaling';
import { simplifyRelation } from '../moves/simplification';
import { cancelMiddleTerm } from '../moves/transposition';
import { joinWithConjunction } from '../shared/conjunction';

/** The steps that leave `unknown` alone in both conditions. */
export function solveDoubleInequality(rewriting: Rewriting, unknown: string): readonly Step[] {
  const [low, middle, high] = rewriting.result.sides.map((side) => getDegree(expandTerms(side)));
  const isUnknownOnlyInMiddle = low === 0 && middle === 1 && high === 0;
  return isUnknownOnlyInMiddle ? solveAllParts(rewriting) : solveSeparately(rewriting, unknown);
}

function solveAllParts(rewriting: Rewriting): readonly Step[] {
  const simplified = simplifyRelation(rewriting);
  const constant = simplified.result.sides[1].find(isConstantTerm);
  const solved = divideByCoefficient(
    constant ? cancelMiddleTerm(simplified, constant) : simplified
  );
  const isDescending = solved.result.operators.every((operator) => satisfiesOperator(1, operator));
  if (!isDescending) return solved.steps;
  const explanation = createMessage('equations.double.reverse');
  return appendMove(solved, explanation, reverseRelation(solved.result)).steps;
}

function solveSeparately({ result, steps }: Rewriting, unknown: string): Step[] {
  const conditions = splitRelation(result);
  const [first, second] = conditions.map((condition) =>
    isolateUnknown(simplifyRelation(createRewriting(condition)), unknown)
  );
  return [
    ...steps,
    createStep(
      createMessage('equations.double.split'),
      joinWithConjunction(conditions.map(convertRelationToExpr), 'and')
    ),
    ...labelSteps(first.steps, 'equations.double.inFirst'),
    ...labelSteps(second.steps, 'equations.double.inSecond'),
  ];
}

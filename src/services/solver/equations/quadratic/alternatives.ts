import {
  createMessage,
  createRelation,
  createSymbol,
  type Expr,
  type Value,
} from '@/services/math';
import { createStep, type Derivation, type Step } from '../../core';
import { getRightConstant, isolateUnknown, separateUnknown } from '../moves/isolation';
import { convertRelationToExpr, type Relation } from '../moves/relation';
import { createRewriting } from '../moves/rewriting';
import { divideByCoefficient } from '../moves/scaling';
import { joinWithConjunction } from '../shared/conjunction';
import { sortDistinctValues } from '../shared/signChart';

export function createAlternativesLine(equations: readonly Relation[]): Expr {
  return joinWithConjunction(equations.map(convertRelationToExpr), 'or');
}

/**
 * Solves one linear equation, or two side by side. `refineRoots` may replace the roots, which are in
 * the order of `equations`, by more accurate values. The result is ascending and distinct.
 */
export function solveAlternatives(
  equations: readonly Relation[],
  unknown: string,
  refineRoots: (roots: Value[]) => Value[] = (roots) => roots
): Derivation<Value[]> {
  if (equations.length === 1) {
    const { result, steps } = isolateUnknown(createRewriting(equations[0]), unknown);
    return { result: [getRightConstant(result)], steps };
  }
  const separated = equations.map((equation) =>
    separateUnknown(createRewriting(equation), unknown)
  );
  const divided = separated.map(({ result }) => divideByCoefficient(createRewriting(result)));
  const roots = refineRoots(divided.map(({ result }) => getRightConstant(result)));
  const rootsLine = joinWithConjunction(
    roots.map((root) => createRelation(createSymbol(unknown), '=', root)),
    'or'
  );

  const steps: Step[] = [];
  const needsDivision = divided.some((rewriting) => rewriting.steps.length > 0);
  if (separated.some((rewriting) => rewriting.steps.length > 0)) {
    const line = needsDivision
      ? createAlternativesLine(separated.map(({ result }) => result))
      : rootsLine;
    steps.push(createStep(createMessage('equations.alternatives.move'), line));
  }
  if (needsDivision) {
    const params = { unknown: createSymbol(unknown) };
    steps.push(createStep(createMessage('equations.alternatives.divide', params), rootsLine));
  }
  return { result: sortDistinctValues(roots), steps };
}

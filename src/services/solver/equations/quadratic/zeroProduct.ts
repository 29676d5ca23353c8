import { createMessage, type Value } from '@/services/math';
import {
  createLetterTerm,
  expandTerms,
  getDegree,
  type Polynomial,
  type Sum,
} from '@/services/math/polynomial';
import { createStep, type Derivation } from '../../core';
import { createEquation, prependSteps, type Rewriting } from '../moves/rewriting';
import { createAlternativesLine, solveAlternatives } from './alternatives';

/** Null unless one side is 0 and the other is a product of linear factors. */
export function solveZeroProduct(
  { result, steps }: Rewriting,
  unknown: string
): Derivation<Value[]> | null {
  const zeros = findProductZeros(result.sides.flat(), unknown);
  return zeros && prependSteps(steps, zeros);
}

/** Null unless `terms` is one product of linear factors. */
export function findProductZeros(terms: Sum, unknown: string): Derivation<Value[]> | null {
  if (terms.length !== 1) return null;
  const [{ letters, brackets }] = terms;
  const factors: Polynomial[] = [
    ...(letters === '' ? [] : [[createLetterTerm(unknown)]]),
    ...brackets.map((bracket) => expandTerms(bracket.terms)),
  ];
  if (factors.some((factor) => getDegree(factor) !== 1)) return null;

  const equations = factors.map((factor) => createEquation(factor, []));
  const explanation = createMessage(
    factors.length === 1 ? 'equations.square.zero' : 'equations.factoring.zeroProduct'
  );
  const step = createStep(explanation, createAlternativesLine(equations));
  return prependSteps([step], solveAlternatives(equations, unknown));
}

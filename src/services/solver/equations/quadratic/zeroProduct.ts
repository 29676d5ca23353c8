import { createMessage, type Value } from '@/services/math';
import {
  createLetterTerm,
  expandTerms,
  getDegree,
  type Polynomial,
  type Sum,
} from '@/services/math/polynomial';
import { createStep, type Derivation } from '../../core';
import { createEquation } from '../moves/relation';
import { prependSteps, type Rewriting } from '../moves/rewriting';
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
  const roots = solveAlternatives(equations, unknown);
  if (roots.result.length === 2) {
    const explanation = createMessage('equations.factoring.zeroProduct');
    return prependSteps([createStep(explanation, createAlternativesLine(equations))], roots);
  }
  // (x + 1)(x + 1) is a square too.
  const base = equations.slice(0, 1);
  const step = createStep(createMessage('equations.square.zero'), createAlternativesLine(base));
  return prependSteps([step], solveAlternatives(base, unknown));
}

import { createMessage } from '@/services/math';
import {
  collectTerms,
  createTerm,
  isConstantTerm,
  mergeLikeTerms,
  type Sum,
  type Term,
} from '@/services/math/polynomial';
import { appendMove, mapSides, type Relation, type Rewriting } from './rewriting';

export function combineLikeTerms(rewriting: Rewriting): Rewriting {
  const merged = mapSides(rewriting.result, mergeLikeTerms);
  if (!hasFewerTerms(merged, rewriting.result)) return { result: merged, steps: rewriting.steps };
  const explanation = createMessage('equations.move.combine');
  return appendMove(rewriting, explanation, mapSides(merged, collectTerms));
}

export function combineInsideBrackets(rewriting: Rewriting): Rewriting {
  const merged = mapSides(rewriting.result, (side) => side.map(mergeInsideBrackets));
  if (!hasFewerTerms(merged, rewriting.result)) return rewriting;
  return appendMove(rewriting, createMessage('equations.move.combineInBrackets'), merged);
}

/** Applies if a side is not in descending order. Like terms must be combined. */
export function sortByPower(rewriting: Rewriting): Rewriting {
  const sorted = mapSides(rewriting.result, collectTerms);
  const isSorted = rewriting.result.sides.every((side, sideIndex) =>
    side.every((term, termIndex) => term === sorted.sides[sideIndex][termIndex])
  );
  return isSorted ? rewriting : appendMove(rewriting, createMessage('equations.move.sort'), sorted);
}

export function hasFewerTerms(relation: Relation, other: Relation): boolean {
  return countWrittenTerms(relation.sides) < countWrittenTerms(other.sides);
}

function mergeInsideBrackets({ coefficient, letters, brackets }: Term): Term {
  const mergedBrackets = brackets.map(({ terms, exponent }) => ({
    terms: mergeLikeTerms(terms.map(mergeInsideBrackets)),
    exponent,
  }));
  return createTerm(coefficient, letters, mergedBrackets);
}

/** The constant 1 + √2 counts as two, so that merging 1 and √2 is not shown as a step. */
function countWrittenTerms(sums: readonly Sum[]): number {
  let count = 0;
  for (const sum of sums) {
    for (const term of sum) {
      count += isConstantTerm(term) ? (term.coefficient.exact?.length ?? 1) : 1;
      count += countWrittenTerms(term.brackets.map((bracket) => bracket.terms));
    }
  }
  return count;
}

import { createMessage } from '@/services/math';
import {
  collectTerms,
  isConstantTerm,
  mapBrackets,
  mergeLikeTerms,
  type Sum,
  type Term,
} from '@/services/math/polynomial';
import { mapSides, type Relation } from './relation';
import { appendMove, type Rewriting } from './rewriting';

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
  return relation.sides.some(
    (side, index) => countWrittenTerms(side) < countWrittenTerms(other.sides[index])
  );
}

function mergeInsideBrackets(term: Term): Term {
  return mapBrackets(term, (terms) => mergeLikeTerms(terms.map(mergeInsideBrackets)));
}

/** The constant 1 + √2 counts as two, so that merging 1 and √2 is not shown as a step. */
function countWrittenTerms(terms: Sum): number {
  let count = 0;
  for (const term of terms) {
    count += isConstantTerm(term) ? (term.coefficient.exact?.length ?? 1) : 1;
    for (const bracket of term.brackets) count += countWrittenTerms(bracket.terms);
  }
  return count;
}

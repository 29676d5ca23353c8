import { createMessage } from '@/services/math';
import { collectTerms, getTermDegree } from '@/services/math/polynomial';
import { appendMove, mapSides, type Rewriting } from '../moves/rewriting';
import { moveTerms, swapSides } from '../moves/transposition';

/** Turns a quadratic relation between two polynomials into ax² + bx + c = 0, or < 0 and so on. */
export function moveToStandardForm(rewriting: Rewriting): Rewriting {
  const swapped = swapSides(rewriting, (term) => getTermDegree(term) === 2);
  return sortByPower(moveAllTermsLeft(swapped));
}

export function moveAllTermsLeft(rewriting: Rewriting): Rewriting {
  return moveTerms(rewriting, () => true, createMessage('equations.move.allLeft'));
}

/** Applies if a side is not in descending order. Like terms must be combined. */
export function sortByPower(rewriting: Rewriting): Rewriting {
  const sorted = mapSides(rewriting.result, collectTerms);
  const isSorted = rewriting.result.sides.every((side, sideIndex) =>
    side.every((term, termIndex) => term === sorted.sides[sideIndex][termIndex])
  );
  return isSorted ? rewriting : appendMove(rewriting, createMessage('equations.move.sort'), sorted);
}

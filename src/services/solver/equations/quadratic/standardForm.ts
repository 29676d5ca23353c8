import { createMessage } from '@/services/math';
import { getTermDegree } from '@/services/math/polynomial';
import { sortByPower } from '../moves/likeTerms';
import type { Rewriting } from '../moves/rewriting';
import { moveTerms, swapSides } from '../moves/transposition';

/** Turns a quadratic relation between two polynomials into ax² + bx + c = 0, or < 0 and so on. */
export function moveToStandardForm(rewriting: Rewriting): Rewriting {
  return sortByPower(moveAllTermsLeft(swapSquareToLeft(rewriting)));
}

export function swapSquareToLeft(rewriting: Rewriting): Rewriting {
  return swapSides(rewriting, (term) => getTermDegree(term) === 2);
}

export function moveAllTermsLeft(rewriting: Rewriting): Rewriting {
  return moveTerms(rewriting, () => true, createMessage('equations.move.allLeft'));
}

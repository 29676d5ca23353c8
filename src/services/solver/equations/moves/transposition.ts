import { createMessage, getAbsoluteValue, getSign, type Message } from '@/services/math';
import {
  collectTerms,
  convertTermsToExpr,
  mapCoefficients,
  negateTerms,
  type Term,
} from '@/services/math/polynomial';
import { hasFewerTerms } from './likeTerms';
import {
  convertRelationToExpr,
  isEquation,
  mapSides,
  reverseRelation,
  type Relation,
} from './relation';
import { appendMove, type Rewriting } from './rewriting';

type TermPredicate = (term: Term) => boolean;

/** Applies if only the right side has terms that belong on the left. */
export function swapSides(rewriting: Rewriting, belongsLeft: TermPredicate): Rewriting {
  const [left, right] = rewriting.result.sides;
  if (left.some(belongsLeft) || !right.some(belongsLeft)) return rewriting;
  const explanation = createMessage(
    isEquation(rewriting.result) ? 'equations.move.swap' : 'equations.move.swapInequality',
    { term: convertTermsToExpr(right.filter(belongsLeft)) }
  );
  return appendMove(rewriting, explanation, reverseRelation(rewriting.result));
}

/** Moves each term to its side. `explanation` is used if several terms move. */
export function moveTerms(
  rewriting: Rewriting,
  belongsLeft: TermPredicate,
  explanation: Message
): Rewriting {
  const belongsRight = (term: Term): boolean => !belongsLeft(term);
  const swapped = swapSides(rewriting, belongsLeft);
  const [left, right] = swapped.result.sides;
  const fromLeft = left.filter(belongsRight);
  const fromRight = right.filter(belongsLeft);
  const movedTerms = [...fromLeft, ...fromRight];
  if (movedTerms.length === 0) return swapped;

  const sides = [
    [...left.filter(belongsLeft), ...negateTerms(fromRight)],
    [...right.filter(belongsRight), ...negateTerms(fromLeft)],
  ];
  const origin = fromLeft.length > 0 ? 'left' : 'right';
  return appendAddition(
    swapped,
    movedTerms.length === 1 ? explainCancellation(movedTerms[0], origin) : explanation,
    { sides, operators: swapped.result.operators }
  );
}

/** Subtracts `term` of the middle part of a double inequality from all three parts. */
export function cancelMiddleTerm(rewriting: Rewriting, term: Term): Rewriting {
  const opposite = negateTerms([term]);
  const [low, middle, high] = rewriting.result.sides;
  return appendAddition(rewriting, explainCancellation(term, 'middle'), {
    sides: [low.concat(opposite), middle.filter((other) => other !== term), high.concat(opposite)],
    operators: rewriting.result.operators,
  });
}

/** Shows `sums` on a line of its own only if it has like terms to add. */
export function appendAddition(
  rewriting: Rewriting,
  explanation: Message,
  sums: Relation
): Rewriting {
  const collected = mapSides(sums, collectTerms);
  const intermediate = hasFewerTerms(collected, sums) ? convertRelationToExpr(sums) : undefined;
  return appendMove(rewriting, explanation, collected, intermediate);
}

function explainCancellation(term: Term, origin: 'left' | 'middle' | 'right'): Message {
  const operation = getSign(term.coefficient) < 0 ? 'add' : 'subtract';
  return createMessage(`equations.cancel.${operation}.${origin}`, {
    term: convertTermsToExpr(mapCoefficients([term], getAbsoluteValue)),
  });
}

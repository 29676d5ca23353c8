import {
  areValuesEqual,
  compareValues,
  createMessage,
  createSymbol,
  ONE,
  satisfiesOperator,
  type Value,
} from '@/services/math';
import {
  getCoefficient,
  hasBrackets,
  hasLetter,
  isConstantTerm,
  type Sum,
} from '@/services/math/polynomial';
import type { Relation } from './relation';
import { appendMove, type Rewriting } from './rewriting';
import { divideByCoefficient } from './scaling';
import { moveTerms } from './transposition';

/**
 * Leaves the one kind of term with `unknown` alone on the left. Like terms must be combined. If the
 * unknown cancels or is absent, the result does not contain it.
 */
export function isolateUnknown(rewriting: Rewriting, unknown: string): Rewriting {
  if (!containsUnknown(rewriting.result, unknown)) return rewriting;
  const moved = separateUnknown(rewriting, unknown);
  return containsUnknown(moved.result, unknown) ? divideByCoefficient(moved) : moved;
}

/** `isolateUnknown` with at least one step, which says so if nothing had to be done. */
export function solveForUnknown(rewriting: Rewriting, unknown: string): Rewriting {
  const isolated = isolateUnknown(rewriting, unknown);
  if (isolated.steps.length > 0 || !containsUnknown(isolated.result, unknown)) return isolated;
  const params = { unknown: createSymbol(unknown) };
  return appendMove(
    isolated,
    createMessage('equations.move.alreadySolved', params),
    isolated.result
  );
}

/** Moves the terms with `unknown` to the left, and all others to the right. */
export function separateUnknown(rewriting: Rewriting, unknown: string): Rewriting {
  const hasOtherLetters = rewriting.result.sides.some((side) =>
    side.some((term) => !isConstantTerm(term) && !hasLetter(term, unknown))
  );
  const explanation = createMessage(
    hasOtherLetters ? 'equations.move.separateFromOthers' : 'equations.move.separate',
    { unknown: createSymbol(unknown) }
  );
  return moveTerms(rewriting, (term) => hasLetter(term, unknown), explanation);
}

/** Moves the terms with any letter to the left, and the numbers to the right. */
export function moveLettersLeft(rewriting: Rewriting): Rewriting {
  const explanation = createMessage('equations.move.lettersLeft');
  return moveTerms(rewriting, (term) => !isConstantTerm(term), explanation);
}

export function containsUnknown({ sides }: Relation, unknown: string): boolean {
  return sides.some((side) => side.some((term) => hasLetter(term, unknown)));
}

/** True if `side` is `letter` and nothing else. */
export function isLoneLetter(side: Sum, letter: string): boolean {
  if (side.length !== 1) return false;
  const [term] = side;
  return term.letters === letter && !hasBrackets(term) && areValuesEqual(term.coefficient, ONE);
}

export function getRightConstant({ sides }: Relation): Value {
  return getCoefficient(sides[1], '');
}

/** `relation` has a number on each side. */
export function isTrueStatement(relation: Relation): boolean {
  const sign = compareValues(getCoefficient(relation.sides[0], ''), getRightConstant(relation));
  return satisfiesOperator(sign, relation.operators[0]);
}

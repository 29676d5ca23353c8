import { createMessage, getInteger, type Message } from '@/services/math';
import {
  createTerm,
  expandBracket,
  hasBrackets,
  mapBrackets,
  multiplySums,
  replaceTerms,
  type Sum,
  type Term,
} from '@/services/math/polynomial';
import { simplifyDeepBrackets } from './deepBrackets';
import { combineInsideBrackets, combineLikeTerms } from './likeTerms';
import { mapSides } from './relation';
import { appendMove, type Rewriting } from './rewriting';

/** A longer side is shortened first, instead of being copied into every step. */
const MAX_CARRIED_TERM_COUNT = 6;

/** Multiplies out from the innermost brackets outward, powers first. */
export function removeBrackets(rewriting: Rewriting): Rewriting {
  const isLong = rewriting.result.sides.some((side) => side.length > MAX_CARRIED_TERM_COUNT);
  let current = simplifyDeepBrackets(isLong ? combineLikeTerms(rewriting) : rewriting);
  while (current.result.sides.some((side) => side.some(hasBrackets))) {
    current = expandInnermostBrackets(combineInsideBrackets(current));
  }
  return current;
}

/** The terms inside, if `term` is a bracket with nothing to multiply it by. */
export function unwrapBareBracket(term: Term): Sum {
  return getBracketMultiplier(term) === 1n ? term.brackets[0].terms : [term];
}

function expandInnermostBrackets(rewriting: Rewriting): Rewriting {
  const innermostTerms = findInnermostTerms(rewriting.result.sides);
  const powers = innermostTerms.filter(hasBracketPower);
  const explanation = powers.length > 0 ? explainPowers(powers) : explainProducts(innermostTerms);
  const expandTerm = powers.length > 0 ? expandPowers : expandProduct;
  const expanded = mapSides(rewriting.result, (side) => replaceInnermostTerms(side, expandTerm));
  return appendMove(rewriting, explanation, expanded);
}

function isInnermost(term: Term): boolean {
  return hasBrackets(term) && !term.brackets.some((bracket) => bracket.terms.some(hasBrackets));
}

function findInnermostTerms(sides: readonly Sum[]): Term[] {
  const innermostTerms: Term[] = [];
  const visitTerm = (term: Term): void => {
    if (!hasBrackets(term)) return;
    if (isInnermost(term)) innermostTerms.push(term);
    else term.brackets.forEach((bracket) => bracket.terms.forEach(visitTerm));
  };
  sides.forEach((side) => side.forEach(visitTerm));
  return innermostTerms;
}

function replaceInnermostTerms(terms: Sum, expandTerm: (term: Term) => Sum): Sum {
  return replaceTerms(terms, (term) =>
    isInnermost(term)
      ? expandTerm(term)
      : [mapBrackets(term, (inner) => replaceInnermostTerms(inner, expandTerm))]
  );
}

function hasBracketPower(term: Term): boolean {
  return term.brackets.some((bracket) => bracket.exponent > 1);
}

/** 3(x − 4)² gives 3(x² − 8x + 16). */
function expandPowers(term: Term): Sum {
  if (!hasBracketPower(term)) return [term];
  const brackets = term.brackets.map((bracket) =>
    bracket.exponent > 1 ? { terms: expandBracket(bracket), exponent: 1 } : bracket
  );
  return unwrapBareBracket(createTerm(term.coefficient, term.letters, brackets));
}

/** Multiplies the first two brackets together, or the only one by the factor before it. */
function expandProduct({ coefficient, letters, brackets }: Term): Sum {
  if (brackets.length === 1)
    return multiplySums([createTerm(coefficient, letters)], brackets[0].terms);
  const [first, second, ...others] = brackets;
  const product = { terms: multiplySums(first.terms, second.terms), exponent: 1 };
  return unwrapBareBracket(createTerm(coefficient, letters, [product, ...others]));
}

/** The integer k if `term` is k(…), otherwise null. */
function getBracketMultiplier(term: Term): bigint | null {
  const isSingleBracket = term.letters === '' && term.brackets.length === 1;
  return isSingleBracket && !hasBracketPower(term) ? getInteger(term.coefficient) : null;
}

function explainPowers(terms: Sum): Message {
  const powers = terms.flatMap((term) => term.brackets).filter(({ exponent }) => exponent > 1);
  const areBinomialSquares = powers.every(
    (bracket) => bracket.exponent === 2 && bracket.terms.length === 2
  );
  return areBinomialSquares
    ? createMessage('equations.move.expandSquare', { count: powers.length })
    : createMessage('equations.move.expandPower');
}

function explainProducts(terms: Sum): Message {
  if (terms.some((term) => term.brackets.length > 1)) {
    return createMessage('equations.move.multiplyBrackets');
  }
  const count = terms.length;
  const multipliers = terms.map(getBracketMultiplier);
  if (multipliers.some((multiplier) => multiplier !== 1n && multiplier !== -1n)) {
    return createMessage('equations.move.multiplyOut', { count });
  }
  return multipliers.includes(-1n)
    ? createMessage('equations.move.dropAfterMinus', { count })
    : createMessage('equations.move.dropBracket', { count });
}

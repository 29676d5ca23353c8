import {
  compute,
  computeRoot,
  createMessage,
  createNumber,
  createSymbol,
  divideValues,
  formula,
  getRational,
  getSign,
  isZero,
  negateValue,
  ONE,
  type MessageKey,
  type Value,
} from '@/services/math';
import {
  convertTermsToExpr,
  createBracketTerm,
  createLetterTerm,
  createPolynomial,
  createTerm,
  expandTerms,
  getDegree,
  isBracketSquare,
  isConstantTerm,
  listCoefficients,
  type Polynomial,
} from '@/services/math/polynomial';
import { createStep, type Derivation } from '../../core';
import { getRightConstant, isolateUnknown, separateUnknown } from '../moves/isolation';
import { combineInsideBrackets, combineLikeTerms, sortByPower } from '../moves/likeTerms';
import { createEquation, mapSides, type Relation } from '../moves/relation';
import { appendMove, prependSteps, type Rewriting } from '../moves/rewriting';
import { divideByCoefficient } from '../moves/scaling';
import { clearFractions } from '../moves/simplification';
import { appendAddition } from '../moves/transposition';
import { createMembership } from '../shared/sets';
import { createAlternativesLine, solveAlternatives } from './alternatives';
import { fallBackToDiscriminant } from './discriminantMethod';
import type { GivenQuadratic } from './givenQuadratic';
import { estimateDoubleRoot, findSquareBase, type Quadratic } from './quadratic';
import { swapSquareToLeft } from './standardForm';

export function solveByCompletingSquare(given: GivenQuadratic): Derivation<Value[]> {
  const givenSquare = isolateGivenSquare(given);
  const { result, steps } = givenSquare ?? rewritePerfectSquare(given) ?? completeSquare(given);
  const roots = prependSteps(steps, takeSquareRoots(result, given.quadratic));
  if (roots.result.length !== 1) return roots;
  // Rounding in the added square can merge two roots that the discriminant tells apart.
  const { discriminant } = given.quadratic;
  if (!isZero(discriminant)) return fallBackToDiscriminant(given, 'equations.square.unstable');
  const isCertain = givenSquare !== null || discriminant.exact !== null;
  return isCertain ? roots : { result: [estimateDoubleRoot(given.quadratic)], steps: roots.steps };
}

/** For an equation whose only term with the unknown is already a square, as in 3(x − 4)² = 15. */
function isolateGivenSquare({ rewriting, unknown }: GivenQuadratic): Rewriting | null {
  const terms = rewriting.result.sides.flat().filter((term) => !isConstantTerm(term));
  if (terms.length !== 1 || !isBracketSquare(terms[0])) return null;
  return isolateUnknown(
    combineLikeTerms(clearFractions(combineInsideBrackets(rewriting))),
    unknown
  );
}

/** For a left side that needs nothing added, as in 9x² − 12x + 4 = 25. */
function rewritePerfectSquare({ simplified, unknown }: GivenQuadratic): Rewriting | null {
  const [left, right] = simplified.result.sides;
  if (left.length !== 3 || getDegree(right) > 0) return null;
  const base = findSquareBase(left, unknown);
  if (base === null || getRational(base[0].coefficient) === null) return null;
  return appendSquare(simplified, base, 'equations.square.alreadyPerfect');
}

function completeSquare({ simplified, unknown }: GivenQuadratic): Rewriting {
  const monic = divideByCoefficient(
    sortByPower(separateUnknown(swapSquareToLeft(simplified), unknown))
  );
  const [, coefficient] = listCoefficients(monic.result.sides[0], unknown);
  if (isZero(coefficient)) return monic;

  const half = compute`${coefficient} / 2`;
  const addend = compute`${half}^2`;
  const explanation = createMessage('equations.square.complete', {
    unknown: createSymbol(unknown),
    half: createNumber(half),
    square: formula`${half}^2 = ${addend}`,
  });
  const sums = mapSides(monic.result, (side) => [...side, createTerm(addend)]);
  const completed = appendAddition(monic, explanation, sums);
  return appendSquare(completed, createPolynomial(unknown, [ONE, half]), 'equations.square.write');
}

function appendSquare(
  rewriting: Rewriting,
  base: Polynomial,
  explanationKey: MessageKey
): Rewriting {
  const equation = createEquation([createBracketTerm(base, 2)], rewriting.result.sides[1]);
  return appendMove(rewriting, createMessage(explanationKey), equation);
}

/** `equation` is x² = k or (mx + n)² = k, and has the roots of the quadratic. */
function takeSquareRoots(equation: Relation, { a, c, unknown }: Quadratic): Derivation<Value[]> {
  const square = getRightConstant(equation);
  if (getSign(square) < 0) {
    const explanation = createMessage('equations.square.negative');
    return { result: [], steps: [createStep(explanation, createMembership(unknown, []))] };
  }
  const [{ brackets }] = equation.sides[0];
  const base = brackets.length > 0 ? expandTerms(brackets[0].terms) : [createLetterTerm(unknown)];
  const root = computeRoot(square);
  const values = isZero(root) ? [root] : [negateValue(root), root];
  const alternatives = values.map((value) =>
    createEquation(base, createPolynomial(unknown, [value]))
  );
  const line = createAlternativesLine(alternatives);
  const step = isZero(root)
    ? createStep(createMessage('equations.square.zero'), line)
    : createStep(
        createMessage('equations.square.takeRoot'),
        formula`${convertTermsToExpr(base)} = ± sqrt(${square})`,
        line
      );
  const rootProduct = divideValues(c, a);
  return prependSteps(
    [step],
    solveAlternatives(alternatives, unknown, (roots) => restoreSmallerRoot(roots, rootProduct))
  );
}

/** A rounded root near 0 is a difference of close numbers, so it is recomputed from the other. */
function restoreSmallerRoot([first, second]: Value[], rootProduct: Value): Value[] {
  if (first.exact !== null && second.exact !== null) return [first, second];
  return Math.abs(first.double) < Math.abs(second.double)
    ? [divideValues(rootProduct, second), second]
    : [first, divideValues(rootProduct, first)];
}

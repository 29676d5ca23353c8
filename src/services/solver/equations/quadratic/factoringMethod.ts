import {
  compute,
  createMessage,
  createNumber,
  createRational,
  createRationalValue,
  createSymbol,
  getInteger,
  getRational,
  isZero,
  type Message,
  type Rational,
  type Value,
} from '@/services/math';
import {
  createBracketTerm,
  createLetterTerm,
  createPolynomial,
  createTerm,
  listCoefficients,
  multiplySums,
  multiplyTerms,
  type Polynomial,
  type Sum,
} from '@/services/math/polynomial';
import type { Derivation } from '../../core';
import { createEquation } from '../moves/relation';
import { appendMove, type Rewriting } from '../moves/rewriting';
import { scaleToWholeNumbers } from '../moves/scaling';
import { fallBackToDiscriminant, solveByDiscriminant } from './discriminantMethod';
import type { GivenQuadratic } from './givenQuadratic';
import { solveZeroProduct } from './zeroProduct';

export function solveByFactoring(given: GivenQuadratic): Derivation<Value[]> {
  return (
    solveZeroProduct(given.rewriting, given.unknown) ??
    solveZeroProduct(factorStandardForm(given), given.unknown) ??
    fallBackToDiscriminant(given, 'equations.factoring.impossible')
  );
}

/** Returns the standard form unchanged if it has no rational factors. */
function factorStandardForm({ standardForm, quadratic, unknown }: GivenQuadratic): Rewriting {
  const reduced = scaleToWholeNumbers(standardForm);
  const [a, b, c] = listCoefficients(reduced.result.sides[0], unknown);
  if (isZero(b) && isZero(c)) return reduced;
  if (isZero(c)) {
    const rest = createBracketTerm(createPolynomial(unknown, [a, b]));
    const params = { unknown: createSymbol(unknown) };
    return rewriteLeftSide(reduced, createMessage('equations.factoring.commonUnknown', params), [
      multiplyTerms(createLetterTerm(unknown), rest),
    ]);
  }

  const roots = solveByDiscriminant(quadratic).result.map(getRational);
  if (roots.length === 0 || !roots.every((root) => root !== null)) return standardForm;
  const [first, second = first] = roots.map((root) => createWholeFactor(root, unknown));
  // This is 1, unless the coefficients were too large for `scaleToWholeNumbers`.
  const scale = createTerm(compute`${a} / (${first[0].coefficient} ${second[0].coefficient})`);
  if (roots.length === 1) {
    return rewriteLeftSide(reduced, createMessage('equations.square.alreadyPerfect'), [
      multiplyTerms(scale, createBracketTerm(first, 2)),
    ]);
  }
  const product = [scale, createBracketTerm(first), createBracketTerm(second)].reduce(
    multiplyTerms
  );
  if (isZero(b)) {
    return rewriteLeftSide(reduced, createMessage('equations.factoring.differenceOfSquares'), [
      product,
    ]);
  }

  const scaledFirst = multiplySums([scale], first);
  const splitTerms = multiplySums(scaledFirst, second);
  const params = {
    product: createNumber(compute`${a} ${c}`),
    sum: createNumber(b),
    first: createNumber(splitTerms[1].coefficient),
    second: createNumber(splitTerms[2].coefficient),
  };
  if (getInteger(a) === 1n) {
    const pairParams = { ...params, first: params.second, second: params.first };
    return rewriteLeftSide(reduced, createMessage('equations.factoring.findPair', pairParams), [
      product,
    ]);
  }
  const split = rewriteLeftSide(
    reduced,
    createMessage('equations.factoring.split', params),
    splitTerms
  );
  const pairs = multiplySums(scaledFirst, [createBracketTerm(second)]);
  const grouped = rewriteLeftSide(split, createMessage('equations.factoring.group'), pairs);
  return rewriteLeftSide(grouped, createMessage('equations.factoring.commonBracket'), [product]);
}

/** qx − p for the root p/q. */
function createWholeFactor(
  { s: sign, n: numerator, d: denominator }: Rational,
  unknown: string
): Polynomial {
  const coefficients = [denominator, -sign * numerator].map((integer) =>
    createRationalValue(createRational(integer), 'fraction')
  );
  return createPolynomial(unknown, coefficients);
}

function rewriteLeftSide(rewriting: Rewriting, explanation: Message, left: Sum): Rewriting {
  return appendMove(rewriting, explanation, createEquation(left, []));
}

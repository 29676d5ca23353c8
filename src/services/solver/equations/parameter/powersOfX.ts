import {
  createBracketTerm,
  createLetterTerm,
  createTerm,
  expandTerms,
  getTermDegree,
  hasLetter,
  multiplySums,
  type Polynomial,
  type Sum,
} from '@/services/math/polynomial';
import { createEquation } from '../moves/relation';
import { appendMove, type Rewriting } from '../moves/rewriting';
import { createSymbolMessage } from '../shared/symbolMessage';

/** The coefficient of each power of x, from `degree` down to 0, as a polynomial in the parameter. */
export function splitPowersOfX(terms: Sum, degree: number): Polynomial[] {
  const polynomial = expandTerms(terms);
  return Array.from({ length: degree + 1 }, (_, index) =>
    polynomial
      .filter((term) => getTermDegree(term, 'x') === degree - index)
      .map((term) => createTerm(term.coefficient, term.letters.replace(/x/g, '')))
  );
}

/** The inverse of `splitPowersOfX`: (m − 2)x² + 2mx + m + 1. */
export function joinPowersOfX(coefficients: readonly Polynomial[]): Sum {
  return coefficients.flatMap((coefficient, index) => {
    const power = 'x'.repeat(coefficients.length - 1 - index);
    const needsBracket = power !== '' && coefficient.length > 1;
    return multiplySums(needsBracket ? [createBracketTerm(coefficient)] : coefficient, [
      createLetterTerm(power),
    ]);
  });
}

/** Applies if the left side has several terms with the same power of x. */
export function factorOutX(rewriting: Rewriting, degree: number): Rewriting {
  const [left, right] = rewriting.result.sides;
  const factored = joinPowersOfX(splitPowersOfX(left, degree));
  if (countTermsWithX(factored) === countTermsWithX(left)) return rewriting;
  const explanation = createSymbolMessage(
    degree === 1 ? 'equations.parameter.factorOut' : 'equations.parameter.factorOutPowers',
    ['x']
  );
  return appendMove(rewriting, explanation, createEquation(factored, right));
}

function countTermsWithX(terms: Sum): number {
  return terms.filter((term) => hasLetter(term, 'x')).length;
}

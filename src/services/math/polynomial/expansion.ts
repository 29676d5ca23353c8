import {
  collectTerms,
  createTerm,
  multiplyTerms,
  negateTerms,
  replaceTerms,
  type Bracket,
  type Polynomial,
  type Sum,
  type Term,
} from './terms';

export function expandTerms(terms: Sum): Polynomial {
  return collectTerms(replaceTerms(terms, expandTerm));
}

/** `left − right`. */
export function expandDifference(left: Sum, right: Sum): Polynomial {
  return expandTerms(left.concat(negateTerms(right)));
}

export function expandBracket({ terms, exponent }: Bracket): Polynomial {
  return new Array<Polynomial>(exponent).fill(expandTerms(terms)).reduce(multiplyPolynomials);
}

/** Each term of `left` times each term of `right`, with like terms kept apart. */
export function multiplySums(left: Sum, right: Sum): Sum {
  return replaceTerms(left, (leftTerm) =>
    right.map((rightTerm) => multiplyTerms(leftTerm, rightTerm))
  );
}

export function multiplyPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  return collectTerms(multiplySums(left, right));
}

function expandTerm({ coefficient, letters, brackets }: Term): Polynomial {
  return brackets
    .map(expandBracket)
    .reduce(multiplyPolynomials, [createTerm(coefficient, letters)]);
}

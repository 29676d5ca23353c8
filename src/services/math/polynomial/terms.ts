import { addValues, multiplyValues, negateValue } from '../number/arithmetic';
import { isZero } from '../number/comparison';
import { ONE, setNumberStyle, ZERO, type Value } from '../number/value';

/** coefficient · letters · brackets, such as 3x(x − 1)². */
export interface Term {
  readonly coefficient: Value;
  /** One character for each factor, sorted: x²y is 'xxy'. */
  readonly letters: string;
  readonly brackets: readonly Bracket[];
}

export interface Bracket {
  readonly terms: Sum;
  readonly exponent: number;
}

/** Terms in the order in which they are written. Zero has no terms. */
export type Sum = readonly Term[];

/** A sum without brackets or like terms, in descending order of degree. */
export type Polynomial = Sum;

/** The unwritten coefficient of x. Its style makes x + x = 1 give 1/2, as typed integers do. */
const IMPLICIT_COEFFICIENT = setNumberStyle(ONE, 'fraction');

export function createTerm(
  coefficient: Value,
  letters: string = '',
  brackets: readonly Bracket[] = []
): Term {
  return { coefficient, letters, brackets };
}

export function createLetterTerm(letters: string): Term {
  return createTerm(IMPLICIT_COEFFICIENT, letters);
}

export function createBracketTerm(terms: Sum, exponent: number = 1): Term {
  return createTerm(IMPLICIT_COEFFICIENT, '', [{ terms, exponent }]);
}

/** The polynomial in `letter` with `coefficients`, from the highest power down to the constant. */
export function createPolynomial(letter: string, coefficients: readonly Value[]): Polynomial {
  const degree = coefficients.length - 1;
  return removeZeroTerms(
    coefficients.map((coefficient, index) => createTerm(coefficient, letter.repeat(degree - index)))
  );
}

export function removeZeroTerms(terms: Sum): Sum {
  return terms.filter((term) => !isZero(term.coefficient));
}

export function hasBrackets(term: Term): boolean {
  return term.brackets.length > 0;
}

export function isConstantTerm(term: Term): boolean {
  return term.letters === '' && !hasBrackets(term);
}

/** True for k(…)². */
export function isBracketSquare({ letters, brackets }: Term): boolean {
  return letters === '' && brackets.length === 1 && brackets[0].exponent === 2;
}

export function hasLetter(term: Term, letter: string): boolean {
  return getTermDegree(term, letter) > 0;
}

/** The degree in `letter`, or in all letters together. A constant, zero included, has degree 0. */
export function getDegree(terms: Sum, letter?: string): number {
  return terms.reduce((degree, term) => Math.max(degree, getTermDegree(term, letter)), 0);
}

export function getTermDegree({ letters, brackets }: Term, letter?: string): number {
  // `letters` is sorted, so the occurrences of one letter are adjacent.
  let degree = letter === undefined ? letters.length : countAdjacentOccurrences(letters, letter);
  for (const { terms, exponent } of brackets) degree += exponent * getDegree(terms, letter);
  return degree;
}

/** The coefficient of the term with `letters`: 'xx' for x², or '' for the constant. */
export function getCoefficient(polynomial: Polynomial, letters: string): Value {
  return polynomial.find((term) => term.letters === letters)?.coefficient ?? ZERO;
}

/** The inverse of `createPolynomial`. */
export function listCoefficients(polynomial: Polynomial, letter: string): Value[] {
  const degree = getDegree(polynomial, letter);
  return Array.from({ length: degree + 1 }, (_, index) =>
    getCoefficient(polynomial, letter.repeat(degree - index))
  );
}

export function mapCoefficients(terms: Sum, transform: (coefficient: Value) => Value): Sum {
  return terms.map((term) => createTerm(transform(term.coefficient), term.letters, term.brackets));
}

export function negateTerms(terms: Sum): Sum {
  return mapCoefficients(terms, negateValue);
}

export function scaleTerms(terms: Sum, factor: Value): Sum {
  return mapCoefficients(terms, (coefficient) => multiplyValues(coefficient, factor));
}

export function multiplyTerms(left: Term, right: Term): Term {
  const letters = left.letters + right.letters;
  return createTerm(
    multiplyValues(left.coefficient, right.coefficient),
    letters.length > 1 ? [...letters].sort().join('') : letters,
    left.brackets.concat(right.brackets)
  );
}

/** Adds like terms, each at the index of its first occurrence. Terms with brackets stay apart. */
export function mergeLikeTerms(terms: Sum): Sum {
  const merged: Term[] = [];
  for (const term of terms) {
    const index = merged.findIndex(
      (other) => other.letters === term.letters && !hasBrackets(other) && !hasBrackets(term)
    );
    if (index < 0) merged.push(term);
    else
      merged[index] = createTerm(
        addValues(merged[index].coefficient, term.coefficient),
        term.letters
      );
  }
  return removeZeroTerms(merged);
}

/** Adds like terms, and sorts by descending degree and then by letter. */
export function collectTerms(terms: Sum): Sum {
  return [...mergeLikeTerms(terms)].sort(compareTerms);
}

function compareTerms(left: Term, right: Term): number {
  const degreeDifference = getTermDegree(right) - getTermDegree(left);
  if (degreeDifference !== 0 || left.letters === right.letters) return degreeDifference;
  return left.letters < right.letters ? -1 : 1;
}

function countAdjacentOccurrences(letters: string, letter: string): number {
  return letters.includes(letter) ? letters.lastIndexOf(letter) - letters.indexOf(letter) + 1 : 0;
}

import { removeZeroAddends } from '../expression/builders';
import { addValues, multiplyValues, negateValue } from '../number/arithmetic';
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

export function removeZeroTerms(terms: Sum): Term[] {
  return removeZeroAddends(terms, (term) => term.coefficient);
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
  let degree = letter === undefined ? letters.length : countLetter(letters, letter);
  for (let index = 0; index < brackets.length; index += 1) {
    degree += brackets[index].exponent * getDegree(brackets[index].terms, letter);
  }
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

/** As `terms.flatMap(replace)`, which V8 runs several times slower. */
export function replaceTerms(terms: Sum, replace: (term: Term) => Sum): Term[] {
  const replaced: Term[] = [];
  terms.forEach((term) => replaced.push(...replace(term)));
  return replaced;
}

/** `term` with `transform` applied to the contents of each of its brackets. */
export function mapBrackets(term: Term, transform: (terms: Sum) => Sum): Term {
  if (!hasBrackets(term)) return term;
  const brackets = term.brackets.map(({ terms, exponent }) => ({
    terms: transform(terms),
    exponent,
  }));
  return createTerm(term.coefficient, term.letters, brackets);
}

export function mapCoefficients(terms: Sum, transform: (coefficient: Value) => Value): Sum {
  return terms.map((term) => createTerm(transform(term.coefficient), term.letters, term.brackets));
}

export function negateTerm({ coefficient, letters, brackets }: Term): Term {
  return createTerm(negateValue(coefficient), letters, brackets);
}

export function negateTerms(terms: Sum): Sum {
  return terms.map(negateTerm);
}

export function scaleTerms(terms: Sum, factor: Value): Sum {
  return mapCoefficients(terms, (coefficient) => multiplyValues(coefficient, factor));
}

export function multiplyTerms(left: Term, right: Term): Term {
  const letters = left.letters + right.letters;
  return createTerm(
    multiplyValues(left.coefficient, right.coefficient),
    letters.length > 1 ? [...letters].sort().join('') : letters,
    hasBrackets(left) ? left.brackets.concat(right.brackets) : right.brackets
  );
}

/** Adds like terms, each at the index of its first occurrence. Terms with brackets stay apart. */
export function mergeLikeTerms(terms: Sum): Term[] {
  if (terms.length < 2) return removeZeroTerms(terms);
  const merged: Term[] = [];
  terms.forEach((term) => {
    const index = merged.findIndex((other) => areLikeTerms(term, other));
    if (index < 0) merged.push(term);
    else merged[index] = addLikeTerms(merged[index], term);
  });
  return removeZeroTerms(merged);
}

/** Adds like terms, and sorts by descending degree and then by letter. */
export function collectTerms(terms: Sum): Sum {
  const merged = mergeLikeTerms(terms);
  return merged.length > 1 ? merged.sort(compareTerms) : merged;
}

function areLikeTerms(left: Term, right: Term): boolean {
  return left.letters === right.letters && !hasBrackets(left) && !hasBrackets(right);
}

function addLikeTerms(left: Term, right: Term): Term {
  return createTerm(addValues(left.coefficient, right.coefficient), left.letters);
}

function compareTerms(left: Term, right: Term): number {
  const degreeDifference = getTermDegree(right) - getTermDegree(left);
  if (degreeDifference !== 0 || left.letters === right.letters) return degreeDifference;
  return left.letters < right.letters ? -1 : 1;
}

function countLetter(letters: string, letter: string): number {
  let count = 0;
  for (let index = 0; index < letters.length; index += 1) {
    if (letters[index] === letter) count += 1;
  }
  return count;
}

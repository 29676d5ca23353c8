import {
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createSum,
  createSymbol,
  createWeightedTerm,
} from '../expression/builders';
import type { Expr } from '../expression/types';
import { negateValue } from '../number/arithmetic';
import type { Value } from '../number/value';
import { hasBrackets, isConstantTerm, type Bracket, type Sum, type Term } from './terms';

export function convertTermsToExpr(terms: Sum): Expr {
  return createSum(terms.map(convertTermToExpr));
}

function convertTermToExpr(term: Term, index: number): Expr {
  if (isConstantTerm(term))
    return index === 0 ? createNumber(term.coefficient) : convertAddend(term.coefficient);
  const powers = convertLettersToPowers(term.letters);
  const brackets = term.brackets.map(convertBracketToExpr);
  const factors = areBracketsFirst(term) ? brackets.concat(powers) : powers.concat(brackets);
  return hasMixedSigns(term.coefficient)
    ? createProduct([term.coefficient, ...factors])
    : createWeightedTerm([term.coefficient, createProduct(factors)]);
}

/** Such a coefficient is kept whole: (1 − √3)x, not −(−1 + √3)x. */
function hasMixedSigns({ exact }: Value): boolean {
  return exact !== null && exact.some((term) => term.coefficient.s !== exact[0].coefficient.s);
}

/** Gives x − (5 − √17)/2 instead of x + (−5 + √17)/2. */
function convertAddend(value: Value): Expr {
  const terms = value.exact ?? [];
  const isFractionOfSum = terms.length > 1 && terms.some((term) => term.coefficient.d > 1n);
  return isFractionOfSum && terms[0].coefficient.s < 0n
    ? createNegation(negateValue(value))
    : createNumber(value);
}

/** Factors follow the alphabet, which gives (m − 2)x as well as m(x − 2) and x(x − 2). */
function areBracketsFirst({ letters, brackets }: Term): boolean {
  return brackets.every(({ terms }) => terms.every((term) => term.letters.slice(-1) < letters[0]));
}

function convertLettersToPowers(letters: string): Expr[] {
  if (letters === '') return [];
  const exponent = letters.lastIndexOf(letters[0]) + 1;
  return [
    applyExponent(createSymbol(letters[0]), exponent),
    ...convertLettersToPowers(letters.slice(exponent)),
  ];
}

function convertBracketToExpr({ terms, exponent }: Bracket): Expr {
  const operand = convertTermsToExpr(terms);
  return applyExponent({ kind: 'group', operand, isSquare: terms.some(hasBrackets) }, exponent);
}

function applyExponent(base: Expr, exponent: number): Expr {
  return exponent === 1 ? base : createPower(base, exponent);
}

import {
  applyCoefficient,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createSymbol,
} from '../expression/builders';
import type { Expr } from '../expression/types';
import { negateValue } from '../number/arithmetic';
import { ZERO, type Value } from '../number/value';
import { hasBrackets, isConstantTerm, type Bracket, type Sum, type Term } from './terms';

export function convertTermsToExpr(terms: Sum): Expr {
  if (terms.length === 0) return createNumber(ZERO);
  if (terms.length === 1) return convertTermToExpr(terms[0], 0);
  return { kind: 'sum', terms: terms.map(convertTermToExpr) };
}

function convertTermToExpr(term: Term, index: number): Expr {
  const { coefficient } = term;
  if (isConstantTerm(term))
    return index === 0 ? createNumber(coefficient) : convertAddend(coefficient);
  const factors = convertTermToFactors(term);
  return hasMixedSigns(coefficient)
    ? createProduct([coefficient, ...factors])
    : applyCoefficient(coefficient, createProduct(factors));
}

function convertTermToFactors(term: Term): Expr[] {
  if (!hasBrackets(term)) return convertLettersToPowers(term.letters);
  const brackets = term.brackets.map(convertBracketToExpr);
  if (term.letters === '') return brackets;
  const powers = convertLettersToPowers(term.letters);
  return areBracketsFirst(term) ? brackets.concat(powers) : powers.concat(brackets);
}

/** Such a coefficient is kept whole: (1 − √3)x, not −(−1 + √3)x. */
function hasMixedSigns({ exact }: Value): boolean {
  if (exact === null || exact.length < 2) return false;
  return exact.some((term) => term.coefficient.s !== exact[0].coefficient.s);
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

/** `letters` is not empty. */
function convertLettersToPowers(letters: string): Expr[] {
  let exponent = 1;
  while (exponent < letters.length && letters[exponent] === letters[0]) exponent += 1;
  const power = applyExponent(createSymbol(letters[0]), exponent);
  if (exponent === letters.length) return [power];
  return [power, ...convertLettersToPowers(letters.slice(exponent))];
}

function convertBracketToExpr({ terms, exponent }: Bracket): Expr {
  const operand = convertTermsToExpr(terms);
  return applyExponent({ kind: 'group', operand, isSquare: terms.some(hasBrackets) }, exponent);
}

function applyExponent(base: Expr, exponent: number): Expr {
  return exponent === 1 ? base : createPower(base, exponent);
}

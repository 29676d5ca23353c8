import {
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createSum,
  createSymbol,
  createWeightedTerm,
} from '../expression/builders';
import { evaluateExpr } from '../expression/evaluate';
import { collectSymbolNames } from '../expression/traversal';
import type { Expr } from '../expression/types';
import { createMessage, type MessageKey } from '../message';
import { addValues, divideValues, negateValue, raiseValue } from '../number/arithmetic';
import { getSign } from '../number/comparison';
import { getInteger, PI, ZERO, type Value } from '../number/value';
import { ReadError } from '../reader/readError';
import {
  createBracketTerm,
  createLetterTerm,
  createTerm,
  getTermDegree,
  hasBrackets,
  isConstantTerm,
  multiplyTerms,
  negateTerms,
  removeZeroTerms,
  type Bracket,
  type Sum,
  type Term,
} from './terms';

/** Bounds the work of expanding. It is above 2 because high powers can cancel: (x + 1)³ = x³. */
const MAX_DEGREE = 6;

/**
 * The terms of `expr` as written, with the arithmetic within each term worked out. Symbols must be
 * single letters. Throws ReadError if `expr` is not a polynomial, and MathError if it has no value.
 */
export function convertExprToTerms(expr: Expr): Sum {
  return removeZeroTerms((expr.kind === 'sum' ? expr.terms : [expr]).map(convertExprToTerm));
}

export function convertTermsToExpr(terms: Sum): Expr {
  return createSum(terms.map(convertTermToExpr));
}

function convertExprToTerm(expr: Expr): Term {
  switch (expr.kind) {
    case 'number':
      return createTerm(expr.value);
    case 'symbol':
      return expr.name === 'pi' ? createTerm(PI) : createLetterTerm(expr.name);
    case 'group':
      return convertExprToTerm(expr.operand);
    case 'sum':
      return encloseTerms(convertExprToTerms(expr));
    case 'negation':
      return negateTerms([convertExprToTerm(expr.operand)])[0];
    case 'product': {
      const product = expr.factors.map(convertExprToTerm).reduce(multiplyTerms);
      validateDegree(getTermDegree(product));
      return product;
    }
    case 'quotient': {
      const divisor = evaluateConstant(expr.denominator, 'polynomial.unknownInDenominator');
      const { coefficient, letters, brackets } = convertExprToTerm(expr.numerator);
      return createTerm(divideValues(coefficient, divisor), letters, brackets);
    }
    case 'power':
      return raiseTerm(
        convertExprToTerm(expr.base),
        evaluateConstant(expr.exponent, 'polynomial.unknownInExponent')
      );
    default:
      return createTerm(evaluateConstant(expr, 'polynomial.unknownUnderRoot'));
  }
}

function encloseTerms(terms: Sum): Term {
  if (terms.every(isConstantTerm)) {
    return createTerm(terms.map((term) => term.coefficient).reduce(addValues, ZERO));
  }
  return terms.length === 1 ? terms[0] : createBracketTerm(terms);
}

function raiseTerm(base: Term, exponent: Value): Term {
  if (isConstantTerm(base)) return createTerm(raiseValue(base.coefficient, exponent));
  if (getSign(exponent) < 0) throw createRefusal('polynomial.unknownInDenominator');
  if (getInteger(exponent) === null) throw createRefusal('polynomial.unknownUnderRoot');
  const power = exponent.double;
  if (power === 0) throw createRefusal('polynomial.zeroExponent');
  validateDegree(getTermDegree(base) * power);
  return createTerm(
    raiseValue(base.coefficient, exponent),
    Array.from(base.letters, (letter) => letter.repeat(power)).join(''),
    base.brackets.map((bracket) => ({ terms: bracket.terms, exponent: bracket.exponent * power }))
  );
}

function evaluateConstant(expr: Expr, refusalKey: MessageKey): Value {
  if (expr.kind === 'number') return expr.value;
  if (collectSymbolNames(expr).length > 0) throw createRefusal(refusalKey);
  return evaluateExpr(expr);
}

function validateDegree(degree: number): void {
  if (degree > MAX_DEGREE) throw createRefusal('polynomial.degreeTooHigh');
}

function createRefusal(key: MessageKey): ReadError {
  return new ReadError({ message: createMessage(key) });
}

function convertTermToExpr(term: Term, index: number): Expr {
  if (isConstantTerm(term))
    return index === 0 ? createNumber(term.coefficient) : convertAddend(term.coefficient);
  const powers = convertLettersToPowers(term.letters);
  const brackets = term.brackets.map(convertBracketToExpr);
  const factors = areBracketsFirst(term) ? brackets.concat(powers) : powers.concat(brackets);
  return createWeightedTerm([term.coefficient, createProduct(factors)]);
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

import { createPower } from '../expression/builders';
import { evaluateTypedExpr } from '../expression/evaluate';
import { collectSymbolNames } from '../expression/traversal';
import type { Expr } from '../expression/types';
import type { MessageKey } from '../message';
import { addValues, divideValues } from '../number/arithmetic';
import { getSign } from '../number/comparison';
import { getInteger, PI, ZERO, type Value } from '../number/value';
import { createReadError } from '../reader/readError';
import {
  createBracketTerm,
  createLetterTerm,
  createTerm,
  getTermDegree,
  isConstantTerm,
  multiplyTerms,
  negateTerm,
  removeZeroTerms,
  type Bracket,
  type Sum,
  type Term,
} from './terms';

/** Above 2, because high powers can cancel: (x + 1)³ = x³. */
const MAX_DEGREE = 6;

/** Bounds the work of expanding. Terms are counted before like ones are combined. */
const MAX_EXPANDED_TERM_COUNT = 300;

/**
 * The terms of `expr` as written, with the arithmetic within each term worked out. Symbols must be
 * single letters. Throws ReadError if `expr` is not a polynomial, and MathError if it has no value.
 */
export function convertExprToTerms(expr: Expr): Sum {
  const terms = convertSumToTerms(expr);
  if (countExpandedTerms(terms) <= MAX_EXPANDED_TERM_COUNT) return terms;
  throw createReadError('polynomial.tooManyTerms', { limit: MAX_EXPANDED_TERM_COUNT });
}

function convertSumToTerms(expr: Expr): Sum {
  return removeZeroTerms((expr.kind === 'sum' ? expr.terms : [expr]).map(convertExprToTerm));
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
      return encloseTerms(convertSumToTerms(expr));
    case 'negation':
      return negateTerm(convertExprToTerm(expr.operand));
    case 'product': {
      const product = expr.factors.map(convertExprToTerm).reduce(multiplyTerms);
      validateDegree(getTermDegree(product));
      return product;
    }
    case 'quotient': {
      const divisor = requireConstant(expr.denominator, 'polynomial.unknownInDenominator');
      const { coefficient, letters, brackets } = convertExprToTerm(expr.numerator);
      return createTerm(divideValues(coefficient, divisor), letters, brackets);
    }
    case 'power':
      return raiseTerm(
        convertExprToTerm(expr.base),
        requireConstant(expr.exponent, 'polynomial.unknownInExponent')
      );
    default:
      return createTerm(requireConstant(expr, 'polynomial.unknownUnderRoot'));
  }
}

function encloseTerms(terms: Sum): Term {
  if (terms.every(isConstantTerm)) {
    return createTerm(terms.map((term) => term.coefficient).reduce(addValues, ZERO));
  }
  return terms.length === 1 ? terms[0] : createBracketTerm(terms);
}

function raiseTerm(base: Term, exponent: Value): Term {
  if (isConstantTerm(base)) return createTerm(raiseCoefficient(base, exponent));
  if (getSign(exponent) < 0) throw createReadError('polynomial.unknownInDenominator');
  if (getInteger(exponent) === null) throw createReadError('polynomial.unknownUnderRoot');
  const power = exponent.double;
  if (power === 0) throw createReadError('polynomial.zeroExponent');
  validateDegree(getTermDegree(base) * power);
  return createTerm(
    raiseCoefficient(base, exponent),
    Array.from(base.letters, (letter) => letter.repeat(power)).join(''),
    base.brackets.map((bracket) => ({ terms: bracket.terms, exponent: bracket.exponent * power }))
  );
}

function raiseCoefficient({ coefficient }: Term, exponent: Value): Value {
  return evaluateTypedExpr(createPower(coefficient, exponent));
}

function requireConstant(expr: Expr, refusalKey: MessageKey): Value {
  if (expr.kind === 'number') return expr.value;
  if (collectSymbolNames(expr).length > 0) throw createReadError(refusalKey);
  return evaluateTypedExpr(expr);
}

function countExpandedTerms(terms: Sum): number {
  return terms.reduce((count, term) => count + countTermsOfProduct(term.brackets), 0);
}

function countTermsOfProduct(brackets: readonly Bracket[]): number {
  return brackets.reduce(
    (count, { terms, exponent }) => count * countExpandedTerms(terms) ** exponent,
    1
  );
}

function validateDegree(degree: number): void {
  if (degree > MAX_DEGREE) throw createReadError('polynomial.degreeTooHigh');
}

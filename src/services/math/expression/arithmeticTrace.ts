import { computeRoot, multiplyValues, negateValue } from '../number/arithmetic';
import { getSign, isZero } from '../number/comparison';
import { findConjugate } from '../number/exact';
import { hasShortExactForm } from '../number/shortForm';
import type { AngleUnit } from '../number/trigonometry';
import {
  createExactValue,
  createValue,
  getRational,
  setNumberStyle,
  type Value,
} from '../number/value';
import { createAngle, createNumber, createQuotient, createSum } from './builders';
import { evaluateExpr } from './evaluate';
import { getChildren, mapChildren } from './traversal';
import type { Expr, NumberExpr } from './types';

/** Longer working keeps its first line and its last ones. */
const MAX_LINE_COUNT = 3;

/**
 * The lines that a student writes between `expr`, which has no unbound symbol, and its value:
 * √(6² + 6²) gives √(36 + 36) and √72. Neither `expr` nor the value is among them.
 */
export function traceArithmetic(expr: Expr, angleUnit: AngleUnit = 'deg'): Expr[] {
  const lines: Expr[] = [];
  let line = reduceInnermost(expr, angleUnit);
  while (line.kind !== 'number') {
    lines.push(line);
    line = reduceInnermost(line, angleUnit);
  }
  return lines.length > MAX_LINE_COUNT ? [lines[0], ...lines.slice(1 - MAX_LINE_COUNT)] : lines;
}

/** Carries out every operation whose operands are already numbers. */
function reduceInnermost(expr: Expr, angleUnit: AngleUnit): Expr {
  if (expr.kind === 'group') return reduceInnermost(expr.operand, angleUnit);
  if (isMonomial(expr)) return evaluateToNumber(expr, angleUnit);
  if (getChildren(expr).every(isSignedNumber)) {
    return rationalizeDenominator(expr) ?? evaluateToNumber(expr, angleUnit);
  }
  const reduced = mapChildren(expr, (child) => reduceInnermost(child, angleUnit));
  if (reduced.kind === 'negation' && reduced.operand.kind === 'number') {
    return evaluateToNumber(reduced, angleUnit);
  }
  if (reduced.kind !== 'sum') return reduced;
  return createSum(reduced.terms.filter((term) => term.kind !== 'number' || !isZero(term.value)));
}

function isSignedNumber(expr: Expr): boolean {
  if (expr.kind === 'negation') return isSignedNumber(expr.operand);
  return expr.kind === 'number' || expr.kind === 'symbol';
}

/** Products and powers of numbers, such as π·3²·4, are worked out in one line. */
function isMonomial(expr: Expr): boolean {
  if (expr.kind === 'product' || expr.kind === 'power' || expr.kind === 'negation') {
    return getChildren(expr).every(isMonomial);
  }
  return isSignedNumber(expr);
}

function evaluateToNumber(expr: Expr, angleUnit: AngleUnit): NumberExpr {
  const value = evaluateExpr(expr, {}, angleUnit);
  if (evaluatesToAngle(expr)) return createAngle(value, angleUnit);
  // Textbooks write sin 30° and the factor of ½ah as 1/2, also among decimals.
  const isUnitFraction = expr.kind === 'quotient' && evaluateExpr(expr.numerator).double === 1;
  return createNumber(
    expr.kind === 'call' || isUnitFraction ? setNumberStyle(value, 'fraction') : value
  );
}

function evaluatesToAngle(expr: Expr): boolean {
  if (expr.kind === 'number') return expr.hasDegreeSign === true;
  if (expr.kind === 'call') return expr.name.startsWith('arc');
  if (expr.kind === 'quotient')
    return evaluatesToAngle(expr.numerator) && !evaluatesToAngle(expr.denominator);
  return getChildren(expr).some(evaluatesToAngle);
}

/** 6/√3 gives 6√3/3. Null if `expr` is no quotient with a root to remove from its denominator. */
function rationalizeDenominator(expr: Expr): Expr | null {
  if (expr.kind !== 'quotient') return null;
  const denominator = evaluateExpr(expr.denominator);
  const multiplier = findRationalizingFactor(denominator);
  if (multiplier === null) return null;
  const quotient = evaluateExpr(expr);
  const isPrintedExactly = hasShortExactForm(denominator) && hasShortExactForm(quotient);
  if (!isPrintedExactly || getRational(quotient) !== null) return null;
  return createQuotient(
    createNumber(multiplyValues(evaluateExpr(expr.numerator), multiplier)),
    createNumber(multiplyValues(denominator, multiplier))
  );
}

function findRationalizingFactor(denominator: Value): Value | null {
  const { exact } = denominator;
  if (exact === null || exact.some((term) => term.coefficient.d > 1n)) return null;
  if (exact.length === 1 && exact[0].radicand > 1n)
    return computeRoot(createValue(exact[0].radicand));
  if (exact.length === 2 && exact[0].piPower === 0 && exact[1].piPower === 0) {
    const conjugate = createExactValue(findConjugate(exact));
    return getSign(conjugate) === getSign(denominator) ? conjugate : negateValue(conjugate);
  }
  return null;
}

import {
  areValuesEqual,
  collectSymbolNames,
  isZero,
  type Expr,
  type RelationExpr,
} from '@/services/math';
import {
  convertExprToTerms,
  expandDifference,
  getCoefficient,
  getDegree,
  hasLetter,
  type Polynomial,
  type Sum,
} from '@/services/math/polynomial';
import type { SolverId } from '../../catalog/sections';
import { isEquation } from '../moves/relation';
import type { Axes } from '../shared/axes';
import { findPlaneEquation, type PlaneEquation } from './planeEquation';

/** The solvers that take one typed equation, inequality or function. */
export type TextSolverId = Extract<
  SolverId,
  | `${'linear' | 'quadratic'}-${'equation' | 'inequality' | 'parameter' | 'standard-form'}`
  | 'circle-general-form'
>;

/** The solver that fits `expr`, or null. Throws like `convertExprToTerms`. */
export function findFittingSolver(expr: Expr): TextSolverId | null {
  const letterCount = collectSymbolNames(expr).length;
  if (letterCount === 0) return null;
  if (letterCount === 1 && expr.kind === 'relation') return classifyRelation(expr);
  const planeEquation = findPlaneEquation(expr);
  return planeEquation && classifyPlaneEquation(planeEquation);
}

/** A single or a double inequality. */
export function isInequality({ operators }: RelationExpr): boolean {
  return operators.length <= 2 && !operators.includes('=');
}

/** The highest degree that is left when neighboring sides are subtracted, but at least 1. */
export function getRelationDegree(sides: readonly Sum[]): number {
  if (sides.every((side) => getDegree(side) <= 1)) return 1;
  const differences = sides.slice(1).map((side, index) => expandDifference(sides[index], side));
  return Math.max(1, ...differences.map((difference) => getDegree(difference)));
}

/** True if `polynomial` = 0 can be written as y = ax² + bx + c. */
export function isParabola(polynomial: Polynomial, [x, y]: Axes): boolean {
  const termsWithY = polynomial.filter((term) => hasLetter(term, y));
  return getDegree(polynomial, x) === 2 && termsWithY.length === 1 && termsWithY[0].letters === y;
}

function classifyRelation(expr: RelationExpr): TextSolverId | null {
  const degree = getRelationDegree(expr.operands.map(convertExprToTerms));
  if (degree > 2) return null;
  if (isEquation(expr)) return degree === 2 ? 'quadratic-equation' : 'linear-equation';
  if (!isInequality(expr)) return null;
  if (degree < 2) return 'linear-inequality';
  return expr.operators.length === 1 ? 'quadratic-inequality' : null;
}

function classifyPlaneEquation({ equation, axes }: PlaneEquation): TextSolverId | null {
  const [left, right] = equation.operands.map(convertExprToTerms);
  const polynomial = expandDifference(left, right);
  const [horizontal, vertical] = axes;
  if (horizontal === 'x' && vertical !== 'y') {
    const degree = getDegree(polynomial, 'x');
    if (degree > 2) return null;
    return degree === 2 ? 'quadratic-parameter' : 'linear-parameter';
  }
  if (getDegree(polynomial) === 1) return 'linear-standard-form';
  if (isParabola(polynomial, axes)) return 'quadratic-standard-form';
  return isCircle(polynomial) ? 'circle-general-form' : null;
}

function isCircle(polynomial: Polynomial): boolean {
  return (
    getDegree(polynomial) === 2 &&
    isZero(getCoefficient(polynomial, 'xy')) &&
    !isZero(getCoefficient(polynomial, 'xx')) &&
    areValuesEqual(getCoefficient(polynomial, 'xx'), getCoefficient(polynomial, 'yy'))
  );
}

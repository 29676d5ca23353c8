import {
  divideValues,
  isZero,
  multiplyValues,
  negateValue,
  type RelationExpr,
  type Value,
} from '@/services/math';
import {
  createPolynomial,
  createTerm,
  expandDifference,
  findWholeNumberScale,
  getCoefficient,
  removeZeroTerms,
} from '@/services/math/polynomial';
import type { LineCoefficients } from '../../core';
import {
  convertRelationToExpr,
  createEquation,
  createSolvedEquation,
  type Relation,
} from '../moves/relation';
import { DEFAULT_AXES, type Axes } from '../shared/axes';

/** The same line with the smallest whole coefficients, where there are such. */
export function normalizeLine(line: LineCoefficients): LineCoefficients {
  const scale = findWholeNumberScale(line);
  const [a, b, c] = line.map((coefficient) => multiplyValues(coefficient, scale));
  return [a, b, c];
}

/** `equation` is of at most first degree. */
export function convertEquationToLine({ sides }: Relation, [x, y]: Axes): LineCoefficients {
  const difference = expandDifference(sides[0], sides[1]);
  const [a, b, c] = [x, y, ''].map((letters) => getCoefficient(difference, letters));
  return [a, b, c];
}

/** Null for a vertical line. */
export function getSlope([a, b]: LineCoefficients): Value | null {
  return isZero(b) ? null : divideOpposite(a, b);
}

/** Null for a horizontal line. */
export function getXIntercept([a, , c]: LineCoefficients): Value | null {
  return isZero(a) ? null : divideOpposite(c, a);
}

/** Null for a vertical line. */
export function getYIntercept([, b, c]: LineCoefficients): Value | null {
  return isZero(b) ? null : divideOpposite(c, b);
}

/** y = mx + b, or x = k for a vertical line. */
export function createSlopeForm(line: LineCoefficients, axes: Axes = DEFAULT_AXES): RelationExpr {
  return convertRelationToExpr(createSlopeEquation(line, axes));
}

/** Ax + By + C = 0, with the coefficients as given. */
export function createGeneralForm([a, b, c]: LineCoefficients): RelationExpr {
  const terms = removeZeroTerms([createTerm(a, 'x'), createTerm(b, 'y'), createTerm(c)]);
  return convertRelationToExpr(createEquation(terms, []));
}

/** ax + by = c. */
export function createStandardEquation(
  a: Value,
  b: Value,
  c: Value,
  [x, y]: Axes = DEFAULT_AXES
): Relation {
  return createEquation(
    removeZeroTerms([createTerm(a, x), createTerm(b, y)]),
    removeZeroTerms([createTerm(c)])
  );
}

/** x = 0 and y = 0 look the same in every form. */
export function isCoordinateAxis(line: LineCoefficients): boolean {
  return line.filter(isZero).length === 2;
}

export function createSlopeEquation([a, b, c]: LineCoefficients, [x, y]: Axes): Relation {
  const [subject, coefficients] = isZero(b)
    ? [x, [divideOpposite(c, a)]]
    : [y, [divideOpposite(a, b), divideOpposite(c, b)]];
  return createSolvedEquation(subject, createPolynomial(x, coefficients));
}

function divideOpposite(dividend: Value, divisor: Value): Value {
  return divideValues(negateValue(dividend), divisor);
}

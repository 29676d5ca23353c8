import {
  createMessage,
  createSymbol,
  divideValues,
  isZero,
  multiplyValues,
  negateValue,
  type RelationExpr,
  type Value,
} from '@/services/math';
import {
  createLetterTerm,
  createPolynomial,
  createTerm,
  expandDifference,
  findWholeNumberScale,
  getCoefficient,
  removeZeroTerms,
} from '@/services/math/polynomial';
import {
  createNumberAnswer,
  createUndefinedAnswer,
  type Answer,
  type AnswerHeading,
  type LineCoefficients,
} from '../../core';
import { convertRelationToExpr, createEquation, type Relation } from '../moves/rewriting';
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
export function createSlopeForm(
  [a, b, c]: LineCoefficients,
  [x, y]: Axes = DEFAULT_AXES
): RelationExpr {
  const [subject, coefficients] = isZero(b)
    ? [x, [divideOpposite(c, a)]]
    : [y, [divideOpposite(a, b), divideOpposite(c, b)]];
  return convertRelationToExpr(
    createEquation([createLetterTerm(subject)], createPolynomial(x, coefficients))
  );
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

/** Shows the line in slope form and in general form. */
export function createLineAnswer(heading: AnswerHeading, line: LineCoefficients): Answer {
  const coefficients = normalizeLine(line);
  const slopeForm = createSlopeForm(line);
  return {
    ...heading,
    data: { kind: 'line', coefficients },
    lines: isCoordinateAxis(line) ? [slopeForm] : [slopeForm, createGeneralForm(coefficients)],
  };
}

export function createSlopeAnswer(line: LineCoefficients): Answer {
  const label = createMessage('equations.label.slope');
  const heading = { key: 'slope', label, symbol: createSymbol('m') };
  const slope = getSlope(line);
  return slope
    ? createNumberAnswer(heading, slope)
    : createUndefinedAnswer(heading, createMessage('equations.value.verticalSlope'));
}

function divideOpposite(dividend: Value, divisor: Value): Value {
  return divideValues(negateValue(dividend), divisor);
}

import {
  createInexactValue,
  createMessage,
  createSymbol,
  divideValues,
  getInteger,
  getRational,
  hasShortExactForm,
  isZero,
  multiplyValues,
  negateValue,
  type Expr,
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
  mapCoefficients,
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

/** Shows the line in slope form and in general form. */
export function createLineAnswer(heading: AnswerHeading, line: LineCoefficients): Answer {
  const generalForms = isCoordinateAxis(line) ? [] : [createGeneralForm(normalizeLine(line))];
  return createSlopeFormAnswer(heading, line, DEFAULT_AXES, generalForms);
}

/** Shows the slope form, then `otherForms`, and last the slope form in decimals if it has roots. */
export function createSlopeFormAnswer(
  heading: AnswerHeading,
  line: LineCoefficients,
  axes: Axes,
  otherForms: readonly Expr[] = []
): Answer {
  const slopeForm = createSlopeEquation(line, axes);
  const [subject, rule] = slopeForm.sides;
  const showsRoots = rule.some(
    ({ coefficient }) => getRational(coefficient) === null && hasShortExactForm(coefficient)
  );
  const decimalForms = showsRoots
    ? [createEquation(subject, mapCoefficients(rule, convertToDecimal))]
    : [];
  return {
    ...heading,
    data: { kind: 'line', coefficients: normalizeLine(line) },
    lines: [
      convertRelationToExpr(slopeForm),
      ...otherForms,
      ...decimalForms.map(convertRelationToExpr),
    ],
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

function createSlopeEquation([a, b, c]: LineCoefficients, [x, y]: Axes): Relation {
  const [subject, coefficients] = isZero(b)
    ? [x, [divideOpposite(c, a)]]
    : [y, [divideOpposite(a, b), divideOpposite(c, b)]];
  return createEquation([createLetterTerm(subject)], createPolynomial(x, coefficients));
}

function convertToDecimal(value: Value): Value {
  return getInteger(value) === null ? createInexactValue(value.double) : value;
}

function divideOpposite(dividend: Value, divisor: Value): Value {
  return divideValues(negateValue(dividend), divisor);
}

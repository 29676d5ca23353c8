import {
  collectSymbolNames,
  createList,
  createMessage,
  createRelation,
  createSymbol,
  getChildren,
  isZero,
  negateValue,
  ONE,
  type Expr,
  type Value,
} from '@/services/math';
import { getCoefficient, getDegree } from '@/services/math/polynomial';
import {
  createStep,
  getEquationInput,
  getNumbersInput,
  isEquationInput,
  type Derivation,
  type LineCoefficients,
  type Problem,
} from '../../core';
import { expandPlaneEquation } from '../../equations/input/planeEquation';
import { createGeneralForm, createSlopeForm, getSlope } from '../../equations/line/lineForms';
import { createQuantity, stateQuantity } from '../../vectors/quantity';
import { createTuple, stateTuple, type Tuple } from '../../vectors/tuple';
import { prependSteps } from '../../vectors/working';
import {
  deriveCollectedForm,
  deriveGeneralForm,
  deriveSlopeForm,
  isVertical,
  type Line,
} from '../constructions/lineForms';
import { deriveLineWithSlope, deriveSlopeBetween, type Slope } from '../constructions/lines';
import { nameIndexedPoint } from '../constructions/points';
import { countNonZero, isCollected, isInGeneralForm } from './equationShape';
import { createFieldError, validateDistinctPoints } from './validation';

/**
 * A line input with the working from the form it was entered in to each other form. The
 * derivations share their steps, so a solver that uses several shows each step once.
 */
export interface GivenLine extends Line {
  readonly statement: Expr;
  /** The two points that the line was entered as, or none. */
  readonly points: readonly Tuple[];
  /** True if the slope form takes fewer steps than the general form. */
  readonly prefersSlopeForm: boolean;
  readonly slope: Derivation<Slope>;
  readonly slopeForm: Derivation<Line>;
  readonly generalForm: Derivation<Line>;
  /** The equation that enters a system. A system rearranges a typed equation by itself. */
  readonly systemRow: Derivation<Line>;
}

/** The field's `key` is also the name of the line. Throws InputError if the input is no line. */
export function readLine(problem: Problem, key: string): GivenLine {
  if (isEquationInput(problem, key)) return readTypedLine(problem, key);
  const symbol = createSymbol(key);
  const values = getNumbersInput(problem, key);
  if (problem.mode.id === 'points') return createLineFromPoints(key, values);
  if (problem.mode.id === 'slope') {
    const [slope, intercept] = values;
    const coefficients: LineCoefficients = [negateValue(slope), ONE, negateValue(intercept)];
    return createLineFromSlopeForm({ symbol, coefficients }, createSlopeForm(coefficients));
  }
  const [a, b, c] = values;
  if (isZero(a) && isZero(b)) throw createFieldError(key, 'analytic.error.zeroCoefficients');
  const line: Line = { symbol, coefficients: [a, b, c] };
  return createLineFromGeneralForm(line, createGeneralForm(line.coefficients));
}

function readTypedLine(problem: Problem, key: string): GivenLine {
  const polynomial = expandPlaneEquation(problem, key);
  const degree = getDegree(polynomial);
  if (degree > 1) throw createFieldError(key, 'analytic.error.notLinear');
  if (degree < 1) throw createFieldError(key, 'analytic.error.noUnknown');
  const [a, b, c] = ['x', 'y', ''].map((monomial) => getCoefficient(polynomial, monomial));
  const line: Line = { symbol: createSymbol(key), coefficients: [a, b, c] };

  const equation = getEquationInput(problem, key);
  if (isInSlopeForm(equation, line)) return createLineFromSlopeForm(line, equation);
  const givenLine = createLineFromGeneralForm(line, equation);
  if (isInGeneralForm(equation, line.coefficients)) return givenLine;
  return { ...givenLine, generalForm: deriveCollectedForm(line) };
}

function isInSlopeForm(equation: Expr, line: Line): boolean {
  const [left, right] = getChildren(equation);
  const isolatedName = isVertical(line) ? 'x' : 'y';
  if (left.kind !== 'symbol' || left.name.toLowerCase() !== isolatedName) return false;
  return (
    !collectSymbolNames(right).includes(left.name) &&
    isCollected(right, countNonZero(line.coefficients) - 1)
  );
}

function createLineFromGeneralForm(line: Line, equation: Expr): GivenLine {
  const slopeForm = deriveSlopeForm(line);
  return {
    ...line,
    statement: createRelation(line.symbol, ':', equation),
    points: [],
    prefersSlopeForm: false,
    slope: prependSteps([slopeForm], readOffSlope(line)),
    slopeForm,
    generalForm: { result: line, steps: [] },
    systemRow: { result: line, steps: [] },
  };
}

function createLineFromSlopeForm(line: Line, equation: Expr): GivenLine {
  const generalForm = deriveGeneralForm(line);
  return {
    ...line,
    statement: createRelation(line.symbol, ':', equation),
    points: [],
    prefersSlopeForm: true,
    slope: readOffSlope(line),
    slopeForm: { result: line, steps: [] },
    generalForm,
    systemRow: generalForm,
  };
}

function createLineFromPoints(key: string, [x1, y1, x2, y2]: readonly Value[]): GivenLine {
  const start = createTuple(nameIndexedPoint(key.toUpperCase(), 1), [x1, y1]);
  const end = createTuple(nameIndexedPoint(key.toUpperCase(), 2), [x2, y2]);
  validateDistinctPoints(start, end, key, 'analytic.error.samePointsOfLine');
  const symbol = createSymbol(key);
  const slope = deriveSlopeBetween(start, end, `m_${key}`);
  const slopeForm = deriveLineWithSlope(symbol, start, slope);
  const generalForm = prependSteps([slopeForm], deriveGeneralForm(slopeForm.result));
  return {
    ...slopeForm.result,
    statement: createRelation(symbol, ':', createList('plain', [start, end].map(stateTuple))),
    points: [start, end],
    prefersSlopeForm: true,
    slope,
    slopeForm,
    generalForm,
    systemRow: generalForm,
  };
}

function readOffSlope({ symbol, coefficients }: Line): Derivation<Slope> {
  const params = { line: symbol };
  const value = getSlope(coefficients);
  if (value === null) {
    return { result: null, steps: [createStep(createMessage('analytic.step.noSlope', params))] };
  }
  const slope = createQuantity(`m_${symbol.name}`, value);
  const explanation = createMessage('analytic.step.readSlope', params);
  return { result: slope, steps: [createStep(explanation, stateQuantity(slope))] };
}

import {
  createList,
  createMessage,
  createRelation,
  createSymbol,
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
import {
  createQuantity,
  createTuple,
  prependDerivations,
  stateQuantity,
  stateTuple,
  type Tuple,
} from '../../core/coordinates';
import { expandPlaneEquation } from '../../equations/input/planeEquation';
import { createGeneralForm, createSlopeForm, getSlope } from '../../equations/line/lineForms';
import {
  deriveCollectedForm,
  deriveGeneralForm,
  deriveSlopeForm,
  type Line,
} from '../constructions/lineForms';
import { deriveLineWithSlope, deriveSlopeBetween, type Slope } from '../constructions/lines';
import { nameIndexedPoint } from '../constructions/points';
import { isInGeneralForm, isInSlopeForm } from './equationShape';
import { createFieldError, validateDistinctPoints } from './validation';

/**
 * A line input with the working from the form it was entered in to each other form. The
 * derivations share their steps, so a solver that uses several shows each step once.
 */
export interface GivenLine extends Line {
  readonly statement: Expr;
  /** The two points that the line was entered as, or none. */
  readonly points: readonly Tuple[];
  /** The first equation of the line. Only a line that was entered as points has steps here. */
  readonly enteredForm: Derivation<Line>;
  readonly slope: Derivation<Slope>;
  readonly slopeForm: Derivation<Line>;
  readonly generalForm: Derivation<Line>;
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
  if (isInSlopeForm(equation)) return createLineFromSlopeForm(line, equation);
  const givenLine = createLineFromGeneralForm(line, equation);
  if (isInGeneralForm(equation)) return givenLine;
  return { ...givenLine, generalForm: deriveCollectedForm(line) };
}

function createLineFromGeneralForm(line: Line, equation: Expr): GivenLine {
  const enteredForm = { result: line, steps: [] };
  const slopeForm = deriveSlopeForm(line);
  return {
    ...line,
    statement: createRelation(line.symbol, ':', equation),
    points: [],
    enteredForm,
    slope: prependDerivations([slopeForm], readOffSlope(line)),
    slopeForm,
    generalForm: enteredForm,
  };
}

function createLineFromSlopeForm(line: Line, equation: Expr): GivenLine {
  const enteredForm = { result: { ...line, isInSlopeForm: true }, steps: [] };
  return {
    ...enteredForm.result,
    statement: createRelation(line.symbol, ':', equation),
    points: [],
    enteredForm,
    slope: readOffSlope(line),
    slopeForm: enteredForm,
    generalForm: deriveGeneralForm(line),
  };
}

function createLineFromPoints(key: string, [x1, y1, x2, y2]: readonly Value[]): GivenLine {
  const start = createTuple(nameIndexedPoint(key.toUpperCase(), 1), [x1, y1]);
  const end = createTuple(nameIndexedPoint(key.toUpperCase(), 2), [x2, y2]);
  validateDistinctPoints(start, end, key, 'analytic.error.samePointsOfLine');
  const symbol = createSymbol(key);
  const slope = deriveSlopeBetween(start, end, `m_${key}`);
  const enteredForm = deriveLineWithSlope(symbol, start, slope);
  return {
    ...enteredForm.result,
    statement: createRelation(symbol, ':', createList('plain', [start, end].map(stateTuple))),
    points: [start, end],
    enteredForm,
    slope,
    slopeForm: enteredForm,
    generalForm: prependDerivations([enteredForm], deriveGeneralForm(enteredForm.result)),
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

import {
  addValues,
  compute,
  computeRoot,
  createLinearCombination,
  createList,
  createMessage,
  createRelation,
  createSum,
  createSymbol,
  formula,
  isZero,
  MathError,
  negateValue,
  ONE,
  substituteSymbols,
  subtractValues,
  type Expr,
  type Value,
} from '@/services/math';
import { createStep, type Derivation } from '../../core';
import {
  collectSteps,
  createQuantity,
  createTuple,
  deriveTuple,
  namePoint,
  prependDerivations,
  stateTuple,
  type Tuple,
  type TupleNotation,
} from '../../core/coordinates';
import { createGeneralForm, createSlopeForm } from '../../equations/line/lineForms';
import { deriveQuadraticRoots } from '../../equations/quadratic/discriminantMethod';
import { createRootSymbol } from '../../equations/shared/roots';
import {
  createCircleGeneralForm,
  createShiftedSquare,
  createStandardForm,
  getCircleCoefficients,
  type Circle,
} from './circleForms';
import { deriveSlopeForm, isVertical, type Line } from './lineForms';
import { nameIndexedPoint } from './points';

/** A circle, and a line as `isolated = slope · unknown + intercept`. */
interface Substitution {
  readonly circle: Circle;
  readonly line: Line;
  readonly unknown: 'x' | 'y';
  readonly slope: Value;
  readonly intercept: Value;
  /** The coordinates of the center on the axis of the unknown and on the other axis. */
  readonly unknownCenter: Value;
  readonly isolatedCenter: Value;
}

/** In y = mx + b, a steeper slope would multiply the rounding error of an inexact x too much. */
const MAX_SUBSTITUTED_SLOPE = 20;

/**
 * The common points of `circle` and a tangent or a secant, named with `letter`. Throws MathError if
 * cancellation leaves another number of them than `pointCount`, which their position implies.
 */
export function deriveCircleLinePoints(
  circle: Circle,
  slopeForm: Derivation<Line>,
  pointCount: number,
  letter: string
): Derivation<Tuple[]> {
  const line = slopeForm.result;
  const [a, b, c] = line.coefficients;
  const isSteep = Math.abs(a.double) > MAX_SUBSTITUTED_SLOPE * Math.abs(b.double);
  const [unknown, isolated] = isSteep ? (['y', 'x'] as const) : (['x', 'y'] as const);
  const [unknownCoefficient, divisor] = swapIfUnknownIsY(unknown, a, b);
  const lineEquation = createSlopeForm([unknownCoefficient, divisor, c], [unknown, isolated]);

  const steps = [...slopeForm.steps];
  if (isSteep && !isVertical(line)) {
    steps.push(createStep(createMessage('analytic.step.steepLine'), lineEquation));
  }
  const params = { equation: lineEquation, center: circle.center.symbol };
  const circleEquation = substituteSymbols(createStandardForm(circle), {
    [isolated]: lineEquation.operands[1],
  });
  steps.push(createStep(createMessage('analytic.step.substituteLine', params), circleEquation));

  const slope = compute`-${unknownCoefficient} / ${divisor}`;
  const intercept = compute`-${c} / ${divisor}`;
  const [centerX, centerY] = circle.center.values;
  const [unknownCenter, isolatedCenter] = swapIfUnknownIsY(unknown, centerX, centerY);
  const substitution = { circle, line, unknown, slope, intercept, unknownCenter, isolatedCenter };
  const solveEquation = isZero(slope) ? solveBySquareRoot : solveByQuadraticFormula;
  const points = solveEquation(substitution, letter);
  if (points.result.length !== pointCount) throw new MathError('cancellation');
  return prependDerivations([{ steps }], points);
}

/** The common points of two circles that touch or cross, named with `letter`. */
export function deriveCircleCirclePoints(
  first: Circle,
  second: Circle,
  pointCount: number,
  letter: string
): Derivation<Tuple[]> {
  const [firstRow, secondRow] = [first, second].map(getCircleCoefficients);
  const [a, b, c] = firstRow.map((value, index) => subtractValues(value, secondRow[index]));
  const line: Line = { symbol: createSymbol('k'), coefficients: [a, b, c] };
  const equations = [createCircleGeneralForm(firstRow), createCircleGeneralForm(secondRow)];
  const steps = [
    createStep(createMessage('analytic.step.circleSystem'), createList('system', equations)),
    createStep(
      createMessage('analytic.step.subtractCircles', { line: line.symbol }),
      createGeneralForm(line.coefficients)
    ),
  ];
  return prependDerivations(
    [{ steps }],
    deriveCircleLinePoints(first, deriveSlopeForm(line), pointCount, letter)
  );
}

function solveByQuadraticFormula(
  { circle, line, unknown, slope, intercept, unknownCenter, isolatedCenter }: Substitution,
  letter: string
): Derivation<Tuple[]> {
  const symbol = createSymbol(unknown);
  const squares = swapIfUnknownIsY(
    unknown,
    createShiftedSquare([ONE, symbol], unknownCenter),
    createShiftedSquare([slope, symbol], subtractValues(isolatedCenter, intercept))
  );
  const equation = createRelation(createSum(squares), '=', circle.radiusSquared);
  const hasTwoConstants = !isZero(intercept) && !isZero(isolatedCenter);
  const steps = hasTwoConstants
    ? [createStep(createMessage('analytic.step.combineInBracket'), equation)]
    : [];

  const roots = deriveQuadraticRoots(equation, unknown);
  const rootCount = roots.result.length;
  const points = roots.result.map((value, index) => {
    const root = createQuantity(createRootSymbol(unknown, index, rootCount), value);
    return deriveTuple(
      createMessage('analytic.step.otherCoordinate', { root, line: line.symbol }),
      nameCommonPoint(letter, index, rootCount),
      swapIfUnknownIsY<Expr>(unknown, root, createLinearCombination([[slope, root], [intercept]]))
    );
  });
  return {
    result: points.map((point) => point.result),
    steps: [...steps, ...collectSteps(roots, ...points)],
  };
}

/** For a line that is parallel to an axis, so that only one square contains the unknown. */
function solveBySquareRoot(
  { circle, line, unknown, intercept, unknownCenter, isolatedCenter }: Substitution,
  letter: string
): Derivation<Tuple[]> {
  const symbol = createSymbol(unknown);
  const remainder = compute`${circle.radiusSquared} - (${intercept} - ${isolatedCenter})^2`;
  const offset = computeRoot(remainder);
  const offsets = isZero(offset) ? [offset] : [negateValue(offset), offset];
  const points = offsets.map((signedOffset, index) =>
    createTuple(
      nameCommonPoint(letter, index, offsets.length),
      swapIfUnknownIsY(unknown, addValues(unknownCenter, signedOffset), intercept)
    )
  );

  const bracket = createLinearCombination([[ONE, symbol], [negateValue(unknownCenter)]]);
  const steps = [
    createStep(createMessage('analytic.step.isolateSquare'), formula`${bracket}^2 = ${remainder}`),
    isZero(offset)
      ? createStep(createMessage('analytic.step.zeroSquare'), formula`${bracket} = 0`)
      : createStep(createMessage('analytic.step.squareRoot'), formula`${bracket} = ±${offset}`),
    createStep(
      createMessage('analytic.step.pairCoordinates', { unknown: symbol, line: line.symbol }),
      createList('plain', points.map(stateTuple))
    ),
  ];
  return { result: points, steps };
}

/** Converts between the orders (x, y) and (unknown, isolated). */
function swapIfUnknownIsY<Item>(unknown: string, first: Item, second: Item): Item[] {
  return unknown === 'y' ? [second, first] : [first, second];
}

function nameCommonPoint(letter: string, index: number, count: number): TupleNotation {
  return count === 1 ? namePoint(letter) : nameIndexedPoint(letter, index + 1);
}

import {
  createLinearCombination,
  createList,
  createMessage,
  createRelation,
  createSymbol,
  formula,
  ONE,
  subtractValues,
  ZERO,
  type Expr,
} from '@/services/math';
import { createStep, type Derivation } from '../../core';
import { createGeneralForm, createSlopeForm, getSlope } from '../../equations/line/lineForms';
import { solveQuadratic } from '../../equations/quadratic/discriminantMethod';
import { createQuantity } from '../../vectors/quantity';
import { deriveTuple, namePoint, type Tuple } from '../../vectors/tuple';
import { collectSteps, prependSteps } from '../../vectors/working';
import {
  createCircleGeneralForm,
  createShiftedSquare,
  getCircleCoefficients,
  type Circle,
} from './circleForms';
import { deriveSlopeForm, getIntercept, isVertical, type Line } from './lineForms';
import { nameIndexedPoint } from './points';

/** Puts `slopeForm` into the equation of `circle`. The points are named with `letter`. */
export function deriveCircleLinePoints(
  circle: Circle,
  slopeForm: Derivation<Line>,
  letter: string
): Derivation<Tuple[]> {
  const line = slopeForm.result;
  // A vertical line is x = 0·y + intercept, so x and y exchange their roles.
  const orderAxes = <Item>(first: Item, second: Item): Item[] =>
    isVertical(line) ? [second, first] : [first, second];
  const [unknownName] = orderAxes('x', 'y');
  const unknown = createSymbol(unknownName);
  const [unknownCenter, isolatedCenter] = orderAxes(circle.center.x.value, circle.center.y.value);
  const slope = getSlope(line.coefficients) ?? ZERO;
  const intercept = getIntercept(line);

  const [xSquare, ySquare] = orderAxes(
    createShiftedSquare([[ONE, unknown]], unknownCenter),
    createShiftedSquare([[slope, unknown]], subtractValues(isolatedCenter, intercept))
  );
  const equation = createRelation(formula`${xSquare} + ${ySquare}`, '=', circle.radiusSquared);
  const explanation = createMessage('analytic.step.substituteLine', {
    equation: createSlopeForm(line.coefficients),
  });
  const roots = solveQuadratic(equation, unknownName);

  const hasOneRoot = roots.result.length === 1;
  const points = roots.result.map((value, index) => {
    const notation = hasOneRoot ? namePoint(letter) : nameIndexedPoint(letter, index + 1);
    const root = createQuantity(hasOneRoot ? unknownName : `${unknownName}${index + 1}`, value);
    return deriveTuple(
      createMessage('analytic.step.otherCoordinate', { root, line: line.symbol }),
      notation,
      orderAxes<Expr>(root, createLinearCombination([[slope, root], [intercept]]))
    );
  });
  return {
    result: points.map((point) => point.result),
    steps: [
      ...slopeForm.steps,
      createStep(explanation, equation),
      ...collectSteps(roots, ...points),
    ],
  };
}

/** The common points of two circles with different centers, named with `letter`. */
export function deriveCircleCirclePoints(
  first: Circle,
  second: Circle,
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
  return prependSteps([{ steps }], deriveCircleLinePoints(first, deriveSlopeForm(line), letter));
}

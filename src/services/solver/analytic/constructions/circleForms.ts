import {
  compute,
  createLinearCombination,
  createMessage,
  createSymbol,
  formula,
  isZero,
  negateValue,
  ONE,
  type Expr,
  type Value,
  type WeightedTerm,
} from '@/services/math';
import { createStep, type Coordinates, type Step } from '../../core';
import {
  substituteValues,
  type Quantity,
  type Tuple,
  type TupleNotation,
} from '../../core/coordinates';

export interface Circle {
  readonly center: Tuple;
  readonly radius: Quantity;
  /** Exact also where the radius is a nested root, so every decision uses it. */
  readonly radiusSquared: Value;
}

/** D, E and F of x² + y² + Dx + Ey + F = 0. */
export type CircleCoefficients = readonly [d: Value, e: Value, f: Value];

/** The center S = (a, b). `suffix` is a digit or a prime that tells two circles apart. */
export function nameCenter(letter: string = 'S', suffix: string = ''): TupleNotation {
  const symbol = createSymbol(letter + suffix);
  return { symbol, style: 'point', componentNames: [`a${suffix}`, `b${suffix}`] };
}

export function createCircle(center: Tuple, radius: Quantity): Circle {
  return { center, radius, radiusSquared: compute`${radius.value}^2` };
}

export function getCircleCoefficients({ center, radiusSquared }: Circle): CircleCoefficients {
  const [a, b] = center.values;
  return [compute`-2 ${a}`, compute`-2 ${b}`, compute`${a}^2 + ${b}^2 - ${radiusSquared}`];
}

export function createStandardForm({ center, radiusSquared }: Circle): Expr {
  return createSumOfSquares(center.values, radiusSquared);
}

export function createCircleGeneralForm(
  [d, e, f]: CircleCoefficients,
  leadingCoefficient: Value = ONE
): Expr {
  const leftSide = createLinearCombination([
    [leadingCoefficient, formula`x^2`],
    [leadingCoefficient, formula`y^2`],
    [d, formula`x`],
    [e, formula`y`],
    [f],
  ]);
  return formula`${leftSide} = 0`;
}

/** From the center and the radius to the standard form. */
export function createStandardFormSteps(circle: Circle): Step[] {
  const { center, radius } = circle;
  const template = formula`(x - ${center.x})^2 + (y - ${center.y})^2 = ${radius}^2`;
  return [
    createStep(createMessage('analytic.step.standardForm'), template, substituteValues(template)),
    createStep(createMessage('analytic.step.simplifyStandardForm'), createStandardForm(circle)),
  ];
}

/** From the standard form to the general form. */
export function createExpansionSteps(circle: Circle): Step[] {
  const { center, radiusSquared } = circle;
  const collectStep = createStep(
    createMessage('analytic.step.circleGeneralForm'),
    createCircleGeneralForm(getCircleCoefficients(circle))
  );
  if (center.values.every(isZero)) return [collectStep];
  const expandStep = createStep(
    createMessage('analytic.step.expandSquares'),
    formula`${createExpandedSquares(center.values)} = ${radiusSquared}`
  );
  return [expandStep, collectStep];
}

/** The square of `term` − `offset`, such as (x + 2)² or x². */
export function createShiftedSquare(term: WeightedTerm, offset: Value): Expr {
  return formula`${createLinearCombination([term, [negateValue(offset)]])}^2`;
}

/** (x − a)² + (y − b)² = `rightSide`. */
export function createSumOfSquares([a, b]: Coordinates, rightSide: Value): Expr {
  const xSquare = createShiftedSquare([ONE, formula`x`], a);
  const ySquare = createShiftedSquare([ONE, formula`y`], b);
  return formula`${xSquare} + ${ySquare} = ${rightSide}`;
}

/** x² − 2ax + a² + y² − 2by + b², in numbers. */
export function createExpandedSquares(center: Coordinates): Expr {
  const terms = [formula`x`, formula`y`].flatMap((unknown, index): WeightedTerm[] => [
    [ONE, formula`${unknown}^2`],
    [compute`-2 ${center[index]}`, unknown],
    [compute`${center[index]}^2`],
  ]);
  return createLinearCombination(terms);
}
